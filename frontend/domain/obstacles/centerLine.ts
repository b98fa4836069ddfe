import { memoizeWeakly } from '@/domain/cache/memoizeWeakly';
import type { Obstacle } from '@/domain/course/types';
import { advancePose, countArcChords } from '@/domain/geometry/arc';
import { createPose, type Pose } from '@/domain/geometry/vector';

import { hasAdjustableLength, OBSTACLE_SPECS } from './obstacleSpecs';

/** Returns the obstacle's size along its centre line, in metres. */
export function getObstacleLength({ kind, length }: Obstacle): number {
  return (hasAdjustableLength(kind) ? length : null) ?? OBSTACLE_SPECS[kind].along;
}

/** Returns the signed total bend in degrees, left positive. Only a tunnel bends. */
export function getObstacleCurve({ kind, curve }: Obstacle): number {
  return kind === 'tunnel' ? (curve ?? 0) : 0;
}

/** Returns the forward pose on the centre line: `fraction` 0 is the entry and 1 is the exit. */
export function getCenterLinePose(obstacle: Obstacle, fraction: number): Pose {
  const offset = fraction - 0.5;
  return advancePose(
    createPose(obstacle, obstacle.rotation),
    getObstacleLength(obstacle) * offset,
    getObstacleCurve(obstacle) * offset,
  );
}

/** Returns evenly spaced poses from the entry to the exit: two, or more for a bent tunnel. */
export const getCenterLine = memoizeWeakly((obstacle: Obstacle): Pose[] => {
  const chordCount = countArcChords(getObstacleLength(obstacle), getObstacleCurve(obstacle));
  return Array.from({ length: chordCount + 1 }, (_, index) =>
    getCenterLinePose(obstacle, index / chordCount),
  );
});
