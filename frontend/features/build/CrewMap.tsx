import type { ComponentProps, ReactElement } from 'react';

import ZoomableCourseMap from '@/components/course-map/ZoomableCourseMap';

import { useMeasuring } from './measuring/useMeasuring';

const NO_PATHS = { dog: false, handler: false, judge: false };

type Props = Omit<ComponentProps<typeof ZoomableCourseMap>, 'rulerOrigin' | 'visiblePaths'>;

/** A map without paths, whose grid and rulers follow the crew's origin and units. */
export default function CrewMap({ course, ...mapProps }: Props): ReactElement {
  const { origin, units } = useMeasuring();
  return (
    <ZoomableCourseMap
      course={{ ...course, units }}
      rulerOrigin={origin}
      visiblePaths={NO_PATHS}
      {...mapProps}
    />
  );
}
