import type { Obstacle, ObstacleKind, Point } from '@/domain/course/types';
import { doBoundsIntersect, expandBounds, getBounds } from '@/domain/geometry/bounds';
import { getDistanceToPolygon } from '@/domain/geometry/polygon';
import { getDistance } from '@/domain/geometry/vector';

import { getFootprint, getObstacleBounds } from './footprint';
import { isNumberable } from './obstacleSpecs';

function getLayerIndex(kind: ObstacleKind): number {
  return isNumberable(kind) ? 1 : 0;
}

/**
 * Returns the obstacles whose footprint is within `radius` metres of `point`, nearest first.
 * Where footprints overlap, equipment precedes ground markings and then the nearer centre wins,
 * so a tunnel under a dog walk can be picked.
 */
export function findObstaclesNearPoint(
  obstacles: readonly Obstacle[],
  point: Point,
  radius: number,
): Obstacle[] {
  const searchBounds = expandBounds(getBounds([point]), radius);
  return obstacles
    .filter((obstacle) => doBoundsIntersect(getObstacleBounds(obstacle), searchBounds))
    .map((obstacle) => ({
      obstacle,
      distance: getDistanceToPolygon(point, getFootprint(obstacle)),
    }))
    .filter(({ distance }) => distance <= radius)
    .sort(
      (first, second) =>
        first.distance - second.distance ||
        getLayerIndex(second.obstacle.kind) - getLayerIndex(first.obstacle.kind) ||
        getDistance(point, first.obstacle) - getDistance(point, second.obstacle),
    )
    .map(({ obstacle }) => obstacle);
}
