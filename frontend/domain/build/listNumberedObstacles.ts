import { getEntries } from '@/domain/course/getEntries';
import type { Course, EntryPosition, Obstacle } from '@/domain/course/types';
import { getDistance } from '@/domain/geometry/vector';
import { buildDogPath } from '@/domain/path/buildDogPath';

export type NumberedObstacle = {
  number: number;
  obstacle: Obstacle;
  position: EntryPosition;
  /** Metres from the previous number, or null for number 1. */
  leg: { centerDistance: number; pathLength: number } | null;
};

/** Returns one element per number of set `setNo`, so a repeated obstacle appears more than once. */
export function listNumberedObstacles(course: Course, setNo: number): NumberedObstacle[] {
  const obstaclesById = new Map(course.obstacles.map((obstacle) => [obstacle.id, obstacle]));
  const { legs } = buildDogPath(course, setNo);
  const entries = getEntries(course, setNo);

  return entries.flatMap(({ number, obstacleId, position }, index) => {
    const obstacle = obstaclesById.get(obstacleId);
    if (!obstacle) return [];
    const previousObstacle = obstaclesById.get(entries[index - 1]?.obstacleId);
    const leg = previousObstacle
      ? {
          centerDistance: getDistance(previousObstacle, obstacle),
          pathLength: legs[index - 1].length,
        }
      : null;
    return [{ number, obstacle, position, leg }];
  });
}
