import { getEntries } from './getEntries';
import type { Course } from './types';

export function getObstacleNumbers(course: Course, setNo: number, obstacleId: string): number[] {
  return getEntries(course, setNo)
    .filter((entry) => entry.obstacleId === obstacleId)
    .map((entry) => entry.number);
}
