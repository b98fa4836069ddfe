import type { Course, EntryPosition, NumberEntry } from '@/domain/course/types';
import { roundRotation } from '@/domain/geometry/angle';
import { OBSTACLE_SPECS } from '@/domain/obstacles/obstacleSpecs';

import type { CourseWarning, ParsedCourse } from '../types';

/**
 * Rotates a one-way obstacle by 180° if its first number takes it in reverse, so that all its
 * entries are forward. A later number from the opposite side gets a warning.
 */
export function orientOneWayObstacles(course: Course): ParsedCourse {
  const oneWayIds = new Set(
    course.obstacles
      .filter(({ kind }) => OBSTACLE_SPECS[kind].traversal === 'oneWay')
      .map(({ id }) => id),
  );
  const firstPositionsById = new Map<string, EntryPosition>();
  const warnings: CourseWarning[] = [];

  function orientEntry(entry: NumberEntry, setNo: number): NumberEntry {
    const { obstacleId, position, number } = entry;
    if (!oneWayIds.has(obstacleId)) return entry;
    const firstPosition = firstPositionsById.get(obstacleId) ?? position;
    firstPositionsById.set(obstacleId, firstPosition);
    if (position !== firstPosition) warnings.push({ code: 'uncertainDirection', setNo, number });
    return { ...entry, position: 'entry' };
  }

  const numberSets = course.numberSets.map(({ setNo, entries }) => ({
    setNo,
    entries: entries.map((entry) => orientEntry(entry, setNo)),
  }));
  const obstacles = course.obstacles.map((obstacle) =>
    firstPositionsById.get(obstacle.id) === 'exit'
      ? { ...obstacle, rotation: roundRotation(obstacle.rotation + 180) }
      : obstacle,
  );
  return { course: { ...course, obstacles, numberSets }, warnings };
}
