import type { Obstacle, ObstacleKind, Point } from '@/domain/course/types';
import { roundToMillimetre } from '@/domain/units/conversion';

import { hasAdjustableLength, OBSTACLE_SPECS } from './obstacleSpecs';

/** Creates an unbent obstacle of default length that faces +x. */
export function createObstacle(id: string, kind: ObstacleKind, point: Point): Obstacle {
  return {
    id,
    kind,
    x: roundToMillimetre(point.x),
    y: roundToMillimetre(point.y),
    rotation: 0,
    length: hasAdjustableLength(kind) ? OBSTACLE_SPECS[kind].along : null,
    curve: kind === 'tunnel' ? 0 : null,
  };
}
