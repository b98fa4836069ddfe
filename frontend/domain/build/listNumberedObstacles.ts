import { getEntries } from '@/domain/course/getEntries';
import type { Course, EntryPosition, Obstacle } from '@/domain/course/types';
import { getDistance } from '@/domain/geometry/vector';
import { buildDogPath } from '@/domain/path/buildDogPath';
import { getPassages } from '@/domain/path/getPassages';

export type NumberedObstacle = {
  number: number;
  obstacle: Obstacle;
  position: EntryPosition;
  /** Metres from the previous number, or null for number 1. */
  leg: { centerDistance: number; pathLength: number } | null;
};

/** Returns one element per number of set `setNo`, so a repeated obstacle appears more than once. */
export function listNumberedObstacles(course: Course, setNo: number): NumberedObstacle[] {
  const entries = getEntries(course, setNo);
  const passages = getPassages(course, setNo);
  const { legs } = buildDogPath(course, setNo);

  return passages.map(({ number, obstacle }, index) => ({
    number,
    obstacle,
    position: entries[number - 1].position,
    leg:
      index === 0
        ? null
        : {
            centerDistance: getDistance(passages[index - 1].obstacle, obstacle),
            pathLength: legs[index - 1].length,
          },
  }));
}
