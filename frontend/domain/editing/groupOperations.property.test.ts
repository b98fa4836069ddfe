import fc from 'fast-check';

import { courseArbitrary } from '@/dev/testing/courseArbitrary';
import { findObstacles } from '@/domain/course/findObstacles';
import type { Course } from '@/domain/course/types';
import { getAngleDifference } from '@/domain/geometry/angle';
import { getDistance } from '@/domain/geometry/vector';

import { getGroupBounds } from './clampToRing';
import { EditRefusedError } from './EditRefusedError';
import { flipObstacles } from './mirroring';
import { getSelectionCentroid, moveObstacles, rotateObstacles } from './transformObstacles';

type GroupOperation = (course: Course, ids: string[]) => Course;

const RUN_OPTIONS = { seed: 3, numRuns: 300 };

const selectionArbitrary = courseArbitrary
  .filter((course) => course.obstacles.length > 0)
  .chain((course) =>
    fc
      .subarray(
        course.obstacles.map(({ id }) => id),
        { minLength: 1 },
      )
      .map((ids) => ({ course, ids })),
  );

const axisArbitrary = fc.constantFrom('x', 'y');
const amountArbitrary = fc.integer({ min: -4e6, max: 4e6 }).map((value) => value / 1e4);

const operationArbitrary = fc.oneof(
  fc.record({ x: amountArbitrary, y: amountArbitrary }).map(
    (delta): GroupOperation =>
      (course, ids) =>
        moveObstacles(course, ids, delta),
  ),
  amountArbitrary.map(
    (degrees): GroupOperation =>
      (course, ids) =>
        rotateObstacles(course, ids, degrees),
  ),
  axisArbitrary.map(
    (axis): GroupOperation =>
      (course, ids) =>
        flipObstacles(course, ids, axis),
  ),
);

/** Skips the generated case if `edit` is refused. */
function applyOrSkip(edit: () => Course): Course {
  try {
    return edit();
  } catch (error) {
    fc.pre(!(error instanceof EditRefusedError));
    throw error;
  }
}

test('a group operation keeps the distances within the group', () => {
  const property = fc.property(
    selectionArbitrary,
    operationArbitrary,
    ({ course, ids }, operation) => {
      const before = findObstacles(course, ids);

      const after = findObstacles(
        applyOrSkip(() => operation(course, ids)),
        ids,
      );

      const errors = before.flatMap((first, firstIndex) =>
        before.map((second, secondIndex) =>
          Math.abs(getDistance(first, second) - getDistance(after[firstIndex], after[secondIndex])),
        ),
      );
      expect(Math.max(...errors)).toBeLessThan(0.0015);
    },
  );
  fc.assert(property, RUN_OPTIONS);
});

test('a group operation leaves every footprint of the group inside the ring', () => {
  const property = fc.property(
    selectionArbitrary,
    operationArbitrary,
    ({ course, ids }, operation) => {
      const editedCourse = applyOrSkip(() => operation(course, ids));

      const { minX, minY, maxX, maxY } = getGroupBounds(findObstacles(editedCourse, ids));
      expect(Math.max(-minX, -minY, maxX - course.width, maxY - course.length)).toBeLessThanOrEqual(
        0.001,
      );
    },
  );
  fc.assert(property, RUN_OPTIONS);
});

test('two unclamped flips restore the course within 1 mm', () => {
  const property = fc.property(selectionArbitrary, axisArbitrary, ({ course, ids }, axis) => {
    const flippedCourse = applyOrSkip(() => flipObstacles(course, ids, axis));
    const restoredCourse = applyOrSkip(() => flipObstacles(flippedCourse, ids, axis));
    const centroid = getSelectionCentroid(course, ids);
    const isUnclamped = (result: Course): boolean =>
      getDistance(centroid, getSelectionCentroid(result, ids)) < 0.0009;
    fc.pre(isUnclamped(flippedCourse) && moveObstacles(course, ids, { x: 0, y: 0 }) === course);

    expect(restoredCourse.numberSets).toEqual(course.numberSets);
    restoredCourse.obstacles.forEach((restored, index) => {
      const original = course.obstacles[index];
      expect(getDistance(restored, original)).toBeLessThan(0.00101);
      expect(getAngleDifference(restored.rotation, original.rotation)).toBeCloseTo(0, 1);
      expect(restored.curve).toBe(original.curve);
    });
  });
  fc.assert(property, { ...RUN_OPTIONS, numRuns: 100 });
});
