import { memoizeByFirstArgument } from '@/domain/cache/memoizeByFirstArgument';
import { memoizeWeakly } from '@/domain/cache/memoizeWeakly';
import type { Obstacle, Point } from '@/domain/course/types';
import { doBoundsIntersect, getBounds, type Bounds } from '@/domain/geometry/bounds';
import { doSegmentsCross } from '@/domain/geometry/segment';
import { getFootprint, getObstacleBounds } from '@/domain/obstacles/footprint';
import { isNumberable } from '@/domain/obstacles/obstacleSpecs';

import { COURSE_CACHE_CAPACITY } from './cacheCapacities';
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

/** Lists the old and new bounds of the obstacles that differ between the two arrays. */
const listChangedBounds = memoizeByFirstArgument(
  COURSE_CACHE_CAPACITY,
  (previousObstacles: Obstacle[], obstacles: Obstacle[]): Bounds[] =>
    [
      ...previousObstacles.filter((obstacle, index) => obstacle !== obstacles[index]),
      ...obstacles.filter((obstacle, index) => obstacle !== previousObstacles[index]),
    ].map(getObstacleBounds),
);

/** Lets a leg skip the search unless an obstacle near it changed, which keeps a drag step cheap. */
const latestSearches = new WeakMap<Leg, { obstacles: Obstacle[]; obstructions: Obstacle[] }>();

/** Returns the equipment through which `leg` runs, other than that at its ends `from` and `to`. */
export function findObstructions(
  leg: Leg,
  from: Passage,
  to: Passage,
  obstacles: Obstacle[],
): Obstacle[] {
  const legBounds = getLegBounds(leg);
  const isNearLeg = (bounds: Bounds): boolean => doBoundsIntersect(legBounds, bounds);
  const latestSearch = latestSearches.get(leg);
  if (latestSearch && !listChangedBounds(latestSearch.obstacles, obstacles).some(isNearLeg)) {
    latestSearch.obstacles = obstacles;
    return latestSearch.obstructions;
  }

  const obstacleBounds = listObstacleBounds(obstacles);
  const obstructions = obstacles.filter(
    (obstacle, index) =>
      doBoundsIntersect(legBounds, obstacleBounds[index]) &&
      obstacle !== from.obstacle &&
      obstacle !== to.obstacle &&
      isNumberable(obstacle.kind) &&
      crossesFootprint(leg, obstacle),
  );
  latestSearches.set(leg, { obstacles, obstructions });
  return obstructions;
}
