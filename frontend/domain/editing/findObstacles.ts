import type { Course, Obstacle } from '@/domain/course/types';

export function findObstacle(course: Course, obstacleId: string): Obstacle | undefined {
  return course.obstacles.find(({ id }) => id === obstacleId);
}

/** Returns the obstacles in course order, and skips unknown ids. */
export function findObstacles(course: Course, obstacleIds: readonly string[]): Obstacle[] {
  const idSet = new Set(obstacleIds);
  return course.obstacles.filter(({ id }) => idSet.has(id));
}
