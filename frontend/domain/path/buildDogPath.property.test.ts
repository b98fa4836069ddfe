import fc from 'fast-check';

import { createNumberedCourse } from '@/dev/testing/courseFixtures';
import { replaceSequence } from '@/dev/testing/courseOverrides';
import { crossesJump, listTurns } from '@/dev/testing/pathGeometry';
import type { Course, ObstacleKind } from '@/domain/course/types';
import { getDistanceToRingEdge } from '@/domain/geometry/getDistanceToRingEdge';
import { getPolylineLength } from '@/domain/geometry/polyline';
import { getDistance } from '@/domain/geometry/vector';
import { isNumberable, OBSTACLE_KINDS } from '@/domain/obstacles/obstacleSpecs';

import { buildDogPath } from './buildDogPath';
import { moveControlPoint } from './manualDogPath';

const RING_SIDE = 20;
const NUMBERABLE_KINDS = OBSTACLE_KINDS.filter(isNumberable);

/** Generates numbered courses whose centres lie at least `margin` metres inside a square ring. */
function createCourseArbitrary(kinds: ObstacleKind[], margin: number): fc.Arbitrary<Course> {
  const coordinate = fc
    .integer({ min: margin * 10, max: (RING_SIDE - margin) * 10 })
    .map((decimetres) => decimetres / 10);
  const step = fc.record({
    obstacle: fc.record({
      kind: fc.constantFrom(...kinds),
      x: coordinate,
      y: coordinate,
      rotation: fc.oneof(fc.nat(359), fc.constantFrom(0, 90, 180, 270)),
      curve: fc.integer({ min: -180, max: 180 }),
    }),
    entry: fc.record({
      position: fc.constantFrom('entry', 'exit', 'center'),
      turnDirection: fc.constantFrom('auto', 'left', 'right'),
    }),
  });
  return fc.array(step, { minLength: 2, maxLength: 5 }).map((steps) =>
    replaceSequence(
      createNumberedCourse(
        steps.map(({ obstacle }) => obstacle),
        { width: RING_SIDE, length: RING_SIDE },
      ),
      steps.map(({ entry }, obstacleIndex) => ({ ...entry, obstacleIndex })),
    ),
  );
}

function areThreeMetresApart({ obstacles }: Course): boolean {
  return obstacles.every((first, index) =>
    obstacles.slice(index + 1).every((second) => getDistance(first, second) >= 3),
  );
}

function assertForAll(
  courses: fc.Arbitrary<Course>,
  assertProperty: (course: Course) => void,
): void {
  fc.assert(fc.property(courses, assertProperty), { seed: 2027, numRuns: 200 });
}

test('no leg recrosses its own jumps where obstacles are 3 m or more apart', () => {
  const courses = createCourseArbitrary(['jump', 'oxer', 'wall', 'tyre', 'hoop'], 0);

  assertForAll(courses.filter(areThreeMetresApart), (course) => {
    buildDogPath(course, 1).legs.forEach((leg, index) => {
      expect(crossesJump(leg, course.obstacles[index])).toBe(false);
      expect(crossesJump(leg, course.obstacles[index + 1])).toBe(false);
    });
  });
});

test('the path has no corner sharper than 15°', () => {
  assertForAll(createCourseArbitrary(NUMBERABLE_KINDS, 0).filter(areThreeMetresApart), (course) => {
    const turns = listTurns(buildDogPath(course, 1).points);

    expect(Math.max(...turns.map(Math.abs))).toBeLessThan(15);
  });
});

test('the path stays in the ring where jumps and barrels are 3 m inside it', () => {
  assertForAll(
    createCourseArbitrary(['jump', 'barrel'], 3).filter(areThreeMetresApart),
    (course) => {
      const distances = buildDogPath(course, 1).points.map((point) =>
        getDistanceToRingEdge(point, course),
      );

      expect(Math.min(...distances)).toBeGreaterThanOrEqual(0);
    },
  );
});

test('the total length is the sum of the lengths of the path segments', () => {
  assertForAll(createCourseArbitrary(NUMBERABLE_KINDS, 0), (course) => {
    const { points, totalLength } = buildDogPath(course, 1);

    expect(totalLength).toBeCloseTo(getPolylineLength(points), 6);
  });
});

test.each([
  ['an automatic', (course: Course) => course],
  ['a manual', (course: Course) => moveControlPoint(course, 1, 1, { x: 10, y: 10 })],
])('coincident obstacles give no NaN in %s path', (_name, editCourse) => {
  assertForAll(createCourseArbitrary(NUMBERABLE_KINDS, RING_SIDE / 2), (course) => {
    const { points, totalLength, legs } = buildDogPath(editCourse(course), 1);

    const values = [
      totalLength,
      ...legs.map((leg) => leg.length),
      ...points.flatMap(({ x, y }) => [x, y]),
    ];
    expect(values.every(Number.isFinite)).toBe(true);
    expect(legs).toHaveLength(course.obstacles.length - 1);
  });
});
