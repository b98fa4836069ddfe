import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import MapText from '@/components/course-map/layers/MapText';
import { COLORS } from '@/constants/theme';
import { projectPoint, type Projection } from '@/domain/camera/projection';
import { getLatestObstacle } from '@/domain/compare/obstaclePairing';
import type { WorkArea } from '@/domain/compare/splitStepsByArea';
import type { Point } from '@/domain/course/types';
import { getDistance } from '@/domain/geometry/vector';

const LABEL_WIDTH = 32;
const LABEL_HEIGHT = 20;
const PERSON_PATH_DATA = 'M7 7a3 3 0 1 0 6 0a3 3 0 1 0 -6 0M5 16a5 5 0 0 1 10 0Z';

type Props = { personNumber: number; workArea: WorkArea; projection: Projection };

/** Returns the corner of `bounds` that is farthest from its nearest step. */
function findLabelCorner({ bounds, steps }: WorkArea): Point {
  const getClearance = (corner: Point): number =>
    Math.min(...steps.map((step) => getDistance(corner, getLatestObstacle(step))));
  return [bounds.maxY, bounds.minY]
    .flatMap((y) => [bounds.minX, bounds.maxX].map((x) => ({ x, y })))
    .reduce((best, corner) => (getClearance(corner) > getClearance(best) ? corner : best));
}

export default function WorkAreaOutline({
  personNumber,
  workArea,
  projection,
}: Props): ReactElement {
  const { minX, minY, maxX, maxY } = workArea.bounds;
  const topLeft = projectPoint(projection, { x: minX, y: maxY });
  const labelCorner = findLabelCorner(workArea);
  const { screenX, screenY } = projectPoint(projection, labelCorner);
  const labelLeft = labelCorner.x === minX ? screenX : screenX - LABEL_WIDTH;
  const labelTop = labelCorner.y === maxY ? screenY : screenY - LABEL_HEIGHT;

  return (
    <>
      <Rect
        testID="work-area"
        x={topLeft.screenX}
        y={topLeft.screenY}
        width={(maxX - minX) * projection.scale}
        height={(maxY - minY) * projection.scale}
        fill="none"
        stroke={COLORS.text}
        strokeWidth={2}
      />
      <G transform={[1, 0, 0, 1, labelLeft, labelTop]}>
        <Rect width={LABEL_WIDTH} height={LABEL_HEIGHT} rx={3} fill={COLORS.text} />
        <Path d={PERSON_PATH_DATA} fill={COLORS.textInverse} />
        <MapText
          screenX={23}
          screenY={LABEL_HEIGHT / 2}
          text={String(personNumber)}
          fontSize={14}
          color={COLORS.textInverse}
        />
      </G>
    </>
  );
}
