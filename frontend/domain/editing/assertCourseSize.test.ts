import { createCourseFixture } from '@/dev/testing/courseFixtures';
import type { Course } from '@/domain/course/types';

import { assertCourseSize } from './assertCourseSize';
import { EditRefusedError } from './EditRefusedError';

/** Each stroke takes 104 bytes of JSON. */
function createCourseWithStrokes(strokeCount: number): Course {
  const point = { x: 12.345, y: 12.345 };
  const stroke = { setNo: 1, kind: 'handler', points: [point, point], isManual: true };
  return createCourseFixture({ paths: Array(strokeCount).fill(stroke) });
}

test('an edit that grows a course to about 1 MB is refused', () => {
  expect(() =>
    assertCourseSize(createCourseWithStrokes(10_000), createCourseWithStrokes(9999)),
  ).toThrow(new EditRefusedError('courseSize', 1));
});

test('an edit that shrinks an oversized course is allowed', () => {
  expect(() =>
    assertCourseSize(createCourseWithStrokes(9999), createCourseWithStrokes(10_000)),
  ).not.toThrow();
});
