import type { Obstacle } from '@/domain/course/types';
import { getObstacleCurve, getObstacleLength } from '@/domain/obstacles/centerLine';

/** Identifies an obstacle as it stands. The key changes when it is moved, turned or reshaped. */
export function getPlacementKey(obstacle: Obstacle): string {
  const { id, x, y, rotation } = obstacle;
  return [id, x, y, rotation, getObstacleLength(obstacle), getObstacleCurve(obstacle)].join(':');
}
