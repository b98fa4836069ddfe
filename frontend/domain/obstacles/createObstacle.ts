import type { Obstacle, ObstacleKind, Point } from '@/domain/course/types';
import { roundPoint } from '@/domain/geometry/roundPoint';

import { hasAdjustableLength, OBSTACLE_SPECS } from './obstacleSpecs';

/** Creates an unbent obstacle of default length that faces +x. */
export function createObstacle(id: string, kind: ObstacleKind, point: Point): Obstacle {
  return {
    id,
    kind,
    ...roundPoint(point),
    rotation: 0,
    length: hasAdjustableLength(kind) ? OBSTACLE_SPECS[kind].along : null,
    curve: kind === 'tunnel' ? 0 : null,
  };
}
