import type { Obstacle } from '@/domain/course/types';

import { OBSTACLE_SPECS } from './obstacleSpecs';

/** Returns the same shape with a rotation that does not reveal which way the dog takes it. */
export function hideDirectionOfTravel(obstacle: Obstacle): Obstacle {
  const { symmetry } = OBSTACLE_SPECS[obstacle.kind];
  const rotation = symmetry === 0 ? 0 : obstacle.rotation % symmetry;
  if (rotation === obstacle.rotation) return obstacle;
  // A left bend is a right bend when seen from the other mouth.
  return { ...obstacle, rotation, curve: obstacle.curve && -obstacle.curve };
}
