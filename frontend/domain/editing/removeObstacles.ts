import type { Course } from '@/domain/course/types';
import { removeEntries } from '@/domain/numbering/entries';

/** Removes the obstacles and their entries, and renumbers every set. */
export function removeObstacles(course: Course, obstacleIds: readonly string[]): Course {
  const removedIds = new Set(obstacleIds);
  const obstacles = course.obstacles.filter(({ id }) => !removedIds.has(id));
  if (obstacles.length === course.obstacles.length) return course;

  let updatedCourse = { ...course, obstacles };
  for (const { setNo } of course.numberSets) {
    updatedCourse = removeEntries(updatedCourse, setNo, (entry) =>
      removedIds.has(entry.obstacleId),
    );
  }
  return updatedCourse;
}
