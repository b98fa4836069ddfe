import type { Obstacle, RingLayout } from './types';

export function findObstacle(layout: RingLayout, obstacleId: string): Obstacle | undefined {
  return layout.obstacles.find(({ id }) => id === obstacleId);
}

/** Returns the obstacles in the order of `layout`, and skips unknown ids. */
export function findObstacles(layout: RingLayout, obstacleIds: readonly string[]): Obstacle[] {
  const idSet = new Set(obstacleIds);
  return layout.obstacles.filter(({ id }) => idSet.has(id));
}
