import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { DEFAULT_MEASURING_ORIGIN } from '@/domain/build/measuringOrigin';
import type { ViewSize } from '@/domain/camera/projection';

import RulerLayer from './layers/RulerLayer';
import MapContent, { type MapContentProps } from './MapContent';
import { fitMap } from './mapLayout';

type Props = MapContentProps & ViewSize;

/** A fitted map with rulers, from (0, 0) to (`width`, `height`) of an enclosing Svg. */
export default function CourseMapGroup({ width, height, ...contentProps }: Props): ReactElement {
  const { course, symbolScale, rulerOrigin = DEFAULT_MEASURING_ORIGIN } = contentProps;
  const viewSize = { width, height };
  const projection = fitMap(course, viewSize, { symbolScale });

  return (
    <G>
      <RulerLayer
        width={course.width}
        length={course.length}
        units={course.units}
        rulerOrigin={rulerOrigin}
        projection={projection}
        viewSize={viewSize}
        symbolScale={symbolScale}
      />
      <MapContent {...contentProps} projection={projection} />
    </G>
  );
}
