import type { Course } from '@/domain/course/types';
import { replaceEntries } from '@/domain/numbering/replaceEntries';

/** Removes the obstacles and their entries, and renumbers every set. */
export function removeObstacles(course: Course, obstacleIds: readonly string[]): Course {
  const removedIds = new Set(obstacleIds);
  const obstacles = course.obstacles.filter(({ id }) => !removedIds.has(id));
  if (obstacles.length === course.obstacles.length) return course;

  let updatedCourse = { ...course, obstacles };
  for (const { setNo, entries } of course.numberSets) {
    const remainingEntries = entries.filter(({ obstacleId }) => !removedIds.has(obstacleId));
    updatedCourse = replaceEntries(updatedCourse, setNo, remainingEntries);
  }
  return updatedCourse;
}
