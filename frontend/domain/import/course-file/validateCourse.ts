import { COURSE_LIMITS } from '@/domain/course/limits';
import type { Course } from '@/domain/course/types';
import { getDistanceToRingEdge } from '@/domain/geometry/getDistanceToRingEdge';
import { isNumberable } from '@/domain/obstacles/obstacleSpecs';

import { ImportRefusedError } from '../ImportRefusedError';
import { parseWithSchema } from '../parseWithSchema';
import { assertCourseByteCount } from '../sizeLimits';
import { COURSE_SCHEMA } from './courseSchema';

/** The server's 1 mm, plus floating-point error. */
const RING_TOLERANCE_METRES = 0.001 + 1e-10;

function assertValidField(isValid: boolean, field: string): void {
  if (!isValid) throw new ImportRefusedError({ code: 'invalidField', field });
}

function validateObstacles(course: Course): void {
  const obstacleIds = new Set<string>();
  course.obstacles.forEach(({ id, x, y }, index) => {
    assertValidField(!obstacleIds.has(id), `obstacles.${index}.id`);
    obstacleIds.add(id);
    if (getDistanceToRingEdge({ x, y }, course) < -RING_TOLERANCE_METRES) {
      throw new ImportRefusedError({ code: 'obstacleOutsideRing', field: `obstacles.${index}` });
    }
  });
}

function validateNumberSets({ numberSets, obstacles }: Course): void {
  const numberableIds = new Set(
    obstacles.filter(({ kind }) => isNumberable(kind)).map(({ id }) => id),
  );
  const setNumbers = new Set<number>();
  numberSets.forEach(({ setNo, entries }, setIndex) => {
    assertValidField(!setNumbers.has(setNo), `numberSets.${setIndex}.setNo`);
    setNumbers.add(setNo);
    entries.forEach(({ number, obstacleId }, entryIndex) => {
      const entryPath = `numberSets.${setIndex}.entries.${entryIndex}`;
      assertValidField(number === entryIndex + 1, `${entryPath}.number`);
      assertValidField(numberableIds.has(obstacleId), `${entryPath}.obstacleId`);
    });
  });
}

function validatePointCounts({ paths }: Course): void {
  const limit = COURSE_LIMITS.pointsPerPathKind;
  const pointCounts = new Map<string, number>();
  paths.forEach(({ setNo, kind, points }, index) => {
    const key = `${setNo}/${kind}`;
    const pointCount = (pointCounts.get(key) ?? 0) + points.length;
    if (pointCount > limit) {
      const field = `paths.${index}.points`;
      throw new ImportRefusedError({ code: 'fieldLimitExceeded', field, limit });
    }
    pointCounts.set(key, pointCount);
  });
}

/** Returns `input` as a course that the server accepts, or throws `ImportRefusedError`. */
export function validateCourse(input: unknown): Course {
  const course = parseWithSchema(COURSE_SCHEMA, input);
  validateObstacles(course);
  validateNumberSets(course);
  validatePointCounts(course);
  assertCourseByteCount(new TextEncoder().encode(JSON.stringify(course)).length);
  return course;
}
