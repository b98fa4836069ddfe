import type { Schemas } from '@/api/types';
import { createCourse } from '@/domain/course/createCourse';
import type { Course, CourseType, Obstacle } from '@/domain/course/types';
import { CONTACT_KINDS } from '@/domain/rules/ruleSets';

function inferCourseType(obstacles: Obstacle[]): CourseType {
  if (obstacles.some(({ kind }) => kind === 'hoop')) return 'hooper';
  return obstacles.some(({ kind }) => CONTACT_KINDS.includes(kind)) ? 'agility' : 'jumping';
}

/** Returns a course with only what a crew link shows. A layout has no type, so it is inferred. */
export function createLayoutCourse(id: string, layout: Schemas['CrewLayout']): Course {
  const { title, units, width, length, obstacles } = layout;
  const type = inferCourseType(obstacles);
  return { ...createCourse({ id, title, units, width, length, type }), obstacles };
}
