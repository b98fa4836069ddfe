import type { Obstacle, RingSize } from './types';

/** Returns the smallest ring that still holds the centre of every obstacle. */
export function getMinimumRingSize(obstacles: Obstacle[]): RingSize {
  return {
    width: Math.max(0, ...obstacles.map((obstacle) => obstacle.x)),
    length: Math.max(0, ...obstacles.map((obstacle) => obstacle.y)),
  };
}
