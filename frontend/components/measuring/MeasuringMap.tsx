import type { ComponentProps, ReactElement } from 'react';

import ZoomableCourseMap from '@/components/course-map/ZoomableCourseMap';
import { useLayout } from '@/components/useLayout';

import { useMeasuring } from './useMeasuring';

const NO_PATHS = { dog: false, handler: false, judge: false };
const TABLET_SYMBOL_SCALE = 1.25;

type Props = Omit<ComponentProps<typeof ZoomableCourseMap>, 'rulerOrigin' | 'visiblePaths'>;

/** A map without paths, whose grid and rulers follow the crew's origin and units. */
export default function MeasuringMap({ course, ...mapProps }: Props): ReactElement {
  const { origin, units } = useMeasuring();
  const { isTablet } = useLayout();
  return (
    <ZoomableCourseMap
      course={{ ...course, units }}
      rulerOrigin={origin}
      visiblePaths={NO_PATHS}
      symbolScale={isTablet ? TABLET_SYMBOL_SCALE : 1}
      {...mapProps}
    />
  );
}
