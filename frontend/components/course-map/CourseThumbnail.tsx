import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { MAP_COLORS } from '@/constants/theme';
import { memoizeWeakly } from '@/domain/cache/memoizeWeakly';
import { fitRing, projectRing, type ViewSize } from '@/domain/camera/projection';
import type { Course, Point } from '@/domain/course/types';
import { buildDogPath } from '@/domain/path/buildDogPath';

import ObstacleLayer from './layers/ObstacleLayer';
import PathLayer from './layers/PathLayer';
import MapSvg from './MapSvg';

/** The width in points at which lines are as thick as on a full map. */
const FULL_SIZE_WIDTH = 360;
const MIN_SYMBOL_SCALE = 0.5;

type Props = ViewSize & { course: Course };

const getDogLines = memoizeWeakly((course: Course): Point[][] => {
  const { points } = buildDogPath(course, course.activeSet);
  return points.length > 1 ? [points] : [];
});

/** The ring, obstacles and dog path, without grid or text. */
export default function CourseThumbnail({ course, width, height }: Props): ReactElement {
  const symbolScale = Math.max(MIN_SYMBOL_SCALE, width / FULL_SIZE_WIDTH);
  const edgeWidth = 2 * symbolScale;
  const innerRect = {
    left: edgeWidth,
    top: edgeWidth,
    right: width - edgeWidth,
    bottom: height - edgeWidth,
  };
  const projection = fitRing(course, innerRect, false);
  const { left, top, right, bottom } = projectRing(projection, course);

  return (
    <MapSvg width={width} height={height}>
      <Rect
        x={left}
        y={top}
        width={right - left}
        height={bottom - top}
        rx={edgeWidth * 2}
        fill={MAP_COLORS.ring}
        stroke={MAP_COLORS.ringEdge}
        strokeWidth={edgeWidth}
      />
      <PathLayer
        kind="dog"
        lines={getDogLines(course)}
        projection={projection}
        symbolScale={symbolScale}
      />
      <ObstacleLayer
        obstacles={course.obstacles}
        projection={projection}
        symbolScale={symbolScale}
      />
    </MapSvg>
  );
}
