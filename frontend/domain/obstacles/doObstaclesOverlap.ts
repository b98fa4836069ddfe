import { memoizeWeakly } from '@/domain/cache/memoizeWeakly';
import type { Obstacle, ObstacleKind, Point } from '@/domain/course/types';
import { doConvexPolygonsOverlap } from '@/domain/geometry/polygon';

import { getCenterLine, getCenterLinePose, getObstacleCurve } from './centerLine';
import { getFootprint, getStripOutline } from './footprint';
import { OBSTACLE_SPECS } from './obstacleSpecs';

/** Metres from each end within which a ramp is too low for a tunnel to fit beneath it. */
const LOW_RAMP_LENGTHS: Partial<Record<ObstacleKind, number>> = { aFrame: 0.8, dogWalk: 1.2 };

export function canSpanTunnel(kind: ObstacleKind): boolean {
  return kind in LOW_RAMP_LENGTHS;
}

const getConvexParts = memoizeWeakly((obstacle: Obstacle): Point[][] => {
  if (getObstacleCurve(obstacle) === 0) return [getFootprint(obstacle)];
  const centerLine = getCenterLine(obstacle);
  const { across } = OBSTACLE_SPECS[obstacle.kind];
  return centerLine
    .slice(1)
    .map((pose, index) => getStripOutline([centerLine[index], pose], across));
});

/** Returns the convex parts of `obstacle` with which an obstacle of `otherKind` can collide. */
function getCollisionParts(obstacle: Obstacle, otherKind: ObstacleKind): Point[][] {
  const lowRampLength = LOW_RAMP_LENGTHS[obstacle.kind];
  if (otherKind !== 'tunnel' || lowRampLength === undefined) return getConvexParts(obstacle);

  const { across, along } = OBSTACLE_SPECS[obstacle.kind];
  const rampFraction = lowRampLength / along;
  return [0, 1 - rampFraction].map((startFraction) => {
    const start = getCenterLinePose(obstacle, startFraction);
    const end = getCenterLinePose(obstacle, startFraction + rampFraction);
    return getStripOutline([start, end], across);
  });
}

/** Compares real footprints. A tunnel under the raised span of a dog walk or A-frame is no overlap. */
export function doObstaclesOverlap(first: Obstacle, second: Obstacle): boolean {
  const secondParts = getCollisionParts(second, first.kind);
  return getCollisionParts(first, second.kind).some((firstPart) =>
    secondParts.some((secondPart) => doConvexPolygonsOverlap(firstPart, secondPart)),
  );
}
