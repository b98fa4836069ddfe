import { createCourseFixture, createNumberedCourse } from '@/dev/testing/courseFixtures';
import { overrideEntry, overrideObstacle } from '@/dev/testing/courseOverrides';
import { getDistanceToPolyline, getPoseAtDistance } from '@/domain/geometry/polyline';
import { roundPoint } from '@/domain/geometry/roundPoint';

import { buildDogPath } from './buildDogPath';

test('a set with no numbers has an empty path', () => {
  expect(buildDogPath(createCourseFixture(), 1)).toEqual({ points: [], totalLength: 0, legs: [] });
});

test('jumps in a line give straight legs from bar to bar', () => {
  const { legs } = buildDogPath(createNumberedCourse([{ x: 5 }, { x: 11 }, { x: 18 }]), 1);

  expect(legs).toMatchObject([
    { fromNumber: 1, length: expect.closeTo(6) },
    { fromNumber: 2, length: expect.closeTo(7) },
  ]);
});

test('travel on a plank counts in the total length and in no leg', () => {
  const course = createNumberedCourse([{ x: 5 }, { kind: 'aFrame', x: 13 }, { x: 21 }]);

  const { legs, totalLength } = buildDogPath(course, 1);

  expect(legs.map((leg) => leg.length)).toEqual([expect.closeTo(5.9), expect.closeTo(5.9)]);
  expect(totalLength).toBeCloseTo(16);
});

test.each([
  'aFrame',
  'dogWalk',
  'seesaw',
  'weaves',
  'tunnel',
  'tyre',
  'longJump',
  'hooperTunnel',
] as const)('the path enters and leaves a %s in line', (kind) => {
  const course = createNumberedCourse([
    { x: 10, y: 4 },
    { kind, x: 20, y: 10 },
    { x: 30, y: 18 },
  ]);

  const [approach, departure] = buildDogPath(course, 1).legs;

  expect(getPoseAtDistance(approach.points, approach.length - 0.3).y).toBeCloseTo(10);
  expect(getPoseAtDistance(departure.points, 0.3).y).toBeCloseTo(10);
});

test('a jump that stands 30° off the line is crossed without a bend', () => {
  const course = createNumberedCourse([{ x: 5 }, { x: 11, rotation: 30 }, { x: 17 }]);

  expect(buildDogPath(course, 1).totalLength).toBeCloseTo(12);
});

test('the path follows the bend of a tunnel', () => {
  const course = createNumberedCourse([{ kind: 'tunnel', length: 6, curve: 180 }]);

  const { points, totalLength } = buildDogPath(course, 1);

  expect(totalLength).toBeCloseTo(6, 1);
  expect(getDistanceToPolyline({ x: 10, y: 10 }, points)).toBeLessThan(0.02);
});

test.each([
  ['tunnel', { x: 17.5, y: 10 }],
  ['seesaw', { x: 13.15, y: 10 }],
] as const)('with position exit, a %s is entered at %j', (kind, expectedEntry) => {
  const course = overrideEntry(createNumberedCourse([{ kind, x: 15 }]), 1, { position: 'exit' });

  expect(roundPoint(buildDogPath(course, 1).points[0])).toEqual(expectedEntry);
});

test('a jump with no fixed end is taken towards the next number', () => {
  const course = createNumberedCourse([{ x: 15 }, { x: 9, rotation: 180 }]);

  expect(buildDogPath(overrideEntry(course, 1, { position: 'center' }), 1).totalLength).toBeCloseTo(
    6,
  );
});

test('a table is crossed from any side', () => {
  const course = createNumberedCourse([
    { x: 5 },
    { kind: 'table', x: 11, rotation: 135 },
    { x: 17 },
  ]);

  expect(buildDogPath(course, 1).totalLength).toBeCloseTo(12);
});

test('a jump grid with gaps of 1.5 m has no loops', () => {
  const course = createNumberedCourse([{ x: 5 }, { x: 6.5, y: 10.3 }, { x: 8 }]);

  expect(buildDogPath(course, 1).totalLength).toBeLessThan(3.2);
});

test('moving an obstacle rebuilds only the legs that change', () => {
  const course = createNumberedCourse([
    { x: 2 },
    { kind: 'tyre', x: 8 },
    { x: 14 },
    { x: 20 },
    { x: 26 },
    { x: 32 },
  ]);
  const previousLegs = buildDogPath(course, 1).legs;

  const { legs } = buildDogPath(overrideObstacle(course, 2, { y: 12 }), 1);

  expect(legs.map((leg, index) => leg === previousLegs[index])).toEqual([
    true,
    false,
    false,
    false,
    true,
  ]);
});
