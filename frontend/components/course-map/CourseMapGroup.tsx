import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import type { ViewSize } from '@/domain/camera/projection';

import RulerLayer from './layers/RulerLayer';
import MapContent, { type MapContentProps } from './MapContent';
import { fitMap } from './mapLayout';
import { useMapScene } from './scene/useMapScene';

type Props = MapContentProps & ViewSize;

/** A fitted map with rulers, from (0, 0) to (`width`, `height`) of an enclosing Svg. */
export default function CourseMapGroup({ width, height, ...contentProps }: Props): ReactElement {
  const { course, symbolScale, rulerOrigin } = contentProps;
  const projection = fitMap(course, { width, height }, { symbolScale });
  const scene = useMapScene(contentProps, projection);

  return (
    <G>
      <RulerLayer
        width={course.width}
        length={course.length}
        units={course.units}
        rulerOrigin={rulerOrigin}
        projection={projection}
        symbolScale={symbolScale}
      />
      <MapContent {...contentProps} scene={scene} />
    </G>
  );
}
