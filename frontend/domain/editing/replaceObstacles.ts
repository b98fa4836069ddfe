import type { Course, Obstacle } from '@/domain/course/types';

const GEOMETRY_FIELDS = ['x', 'y', 'rotation', 'length', 'curve'] as const;

/** Replaces obstacles by id. An unchanged obstacle, or a wholly unchanged course, keeps its identity. */
export function replaceObstacles(course: Course, replacements: readonly Obstacle[]): Course {
  const replacementsById = new Map(replacements.map((obstacle) => [obstacle.id, obstacle]));
  let hasChanged = false;
  const obstacles = course.obstacles.map((obstacle) => {
    const replacement = replacementsById.get(obstacle.id);
    if (!replacement || GEOMETRY_FIELDS.every((field) => replacement[field] === obstacle[field])) {
      return obstacle;
    }
    hasChanged = true;
    return replacement;
  });
  return hasChanged ? { ...course, obstacles } : course;
}
