import type { Obstacle } from '@/domain/course/types';
import { getAngleDifference } from '@/domain/geometry/angle';
import { getObstacleCurve } from '@/domain/obstacles/centerLine';
import { OBSTACLE_SPECS } from '@/domain/obstacles/obstacleSpecs';

import { exceedsAngleTolerance } from './tolerances';

export type Adjustment = {
  /** Signed degrees, left positive, or 0 if no turn is needed. */
  turnAngle: number;
  needsBending: boolean;
};

export function countOperations({ turnAngle, needsBending }: Adjustment): number {
  return Number(turnAngle !== 0) + Number(needsBending);
}

/**
 * Returns the fewest operations, then the smallest turn, that give `source` the direction and bend
 * of `target`. Orientations that the obstacle's symmetry makes equal need no work.
 */
export function findLeastAdjustment(source: Obstacle, target: Obstacle): Adjustment {
  const { symmetry } = OBSTACLE_SPECS[source.kind];
  if (symmetry === 0) return { turnAngle: 0, needsBending: false };

  const adjustments: Adjustment[] = [];
  for (let rotationOffset = 0; rotationOffset < 360; rotationOffset += symmetry) {
    const turnAngle = getAngleDifference(source.rotation + rotationOffset, target.rotation);
    // Entered from its other end, a tunnel that bends left bends right.
    const sourceCurve = getObstacleCurve(source) * (rotationOffset === 180 ? -1 : 1);
    adjustments.push({
      turnAngle: exceedsAngleTolerance(turnAngle) ? turnAngle : 0,
      needsBending: exceedsAngleTolerance(getObstacleCurve(target) - sourceCurve),
    });
  }
  adjustments.sort(
    (first, second) =>
      countOperations(first) - countOperations(second) ||
      Math.abs(first.turnAngle) - Math.abs(second.turnAngle),
  );
  return adjustments[0];
}
