import type { Course, Obstacle, RingSize } from '@/domain/course/types';
import { getHeading } from '@/domain/geometry/vector';
import { getObstacleBounds } from '@/domain/obstacles/footprint';

import { clampToRing } from './clampToRing';
import { assertWithinLimit } from './EditRefusedError';

/** A dog walk is longer than the sides of the smallest rings, but fits along their diagonal. */
function rotateToFit(obstacle: Obstacle, ring: RingSize): Obstacle {
  const { minX, minY, maxX, maxY } = getObstacleBounds(obstacle);
  if (maxX - minX <= ring.width && maxY - minY <= ring.length) return obstacle;
  const diagonalHeading = getHeading({ x: 0, y: 0 }, { x: ring.width, y: ring.length });
  return { ...obstacle, rotation: Math.round(diagonalHeading) };
}

/** Appends `obstacle` with its whole footprint inside the ring. */
export function addObstacle(course: Course, obstacle: Obstacle): Course {
  assertWithinLimit('obstacleCount', course.obstacles.length + 1);
  const addedObstacles = clampToRing([rotateToFit(obstacle, course)], course);
  return { ...course, obstacles: [...course.obstacles, ...addedObstacles] };
}
