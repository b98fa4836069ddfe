import { memoizeByFirstArgument } from '@/domain/cache/memoizeByFirstArgument';
import { memoizeWeakly } from '@/domain/cache/memoizeWeakly';
import type { Obstacle, Point } from '@/domain/course/types';
import { doBoundsIntersect, getBounds, type Bounds } from '@/domain/geometry/bounds';
import { doSegmentsCross } from '@/domain/geometry/segment';
import { getFootprint, getObstacleBounds } from '@/domain/obstacles/footprint';
import { isNumberable } from '@/domain/obstacles/obstacleSpecs';

import { COURSE_CACHE_CAPACITY, ENTRY_CACHE_CAPACITY } from './cacheCapacities';
import type { Leg, Passage } from './types';

const getLegBounds = memoizeWeakly((leg: Leg): Bounds => getBounds(leg.points));

function isSegmentBesideBounds(start: Point, end: Point, bounds: Bounds): boolean {
  return (
    (start.x < bounds.minX && end.x < bounds.minX) ||
    (start.x > bounds.maxX && end.x > bounds.maxX) ||
    (start.y < bounds.minY && end.y < bounds.minY) ||
    (start.y > bounds.maxY && end.y > bounds.maxY)
  );
}

function crossesFootprint({ points }: Leg, obstacle: Obstacle): boolean {
  const footprint = getFootprint(obstacle);
  const bounds = getObstacleBounds(obstacle);
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1];
    const end = points[index];
    if (isSegmentBesideBounds(start, end, bounds)) continue;
    const crossesEdge = footprint.some((corner, cornerIndex) =>
      doSegmentsCross(start, end, corner, footprint[(cornerIndex + 1) % footprint.length]),
    );
    if (crossesEdge) return true;
  }
  return false;
}

const listObstacleBounds = memoizeByFirstArgument(
  COURSE_CACHE_CAPACITY,
  (obstacles: Obstacle[]): Bounds[] => obstacles.map(getObstacleBounds),
);

const findCrossedObstacles = memoizeByFirstArgument(
  ENTRY_CACHE_CAPACITY,
  (leg: Leg, from: Passage, to: Passage, ...obstacles: Obstacle[]): Obstacle[] =>
    obstacles.filter(
      (obstacle) =>
        obstacle !== from.obstacle &&
        obstacle !== to.obstacle &&
        isNumberable(obstacle.kind) &&
        crossesFootprint(leg, obstacle),
    ),
);

/** Returns the equipment, other than that of `from` and `to`, through which `leg` runs. */
export function findObstructions(
  leg: Leg,
  from: Passage,
  to: Passage,
  obstacles: Obstacle[],
): Obstacle[] {
  const legBounds = getLegBounds(leg);
  const obstacleBounds = listObstacleBounds(obstacles);
  const nearbyObstacles: Obstacle[] = [];
  for (let index = 0; index < obstacles.length; index++) {
    if (doBoundsIntersect(legBounds, obstacleBounds[index])) nearbyObstacles.push(obstacles[index]);
  }
  return findCrossedObstacles(leg, from, to, ...nearbyObstacles);
}
