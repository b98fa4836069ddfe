import { createNumberedCourse } from '@/dev/testing/courseFixtures';
import { overrideObstacle, replaceSequence } from '@/dev/testing/courseOverrides';
import { sumTurns } from '@/dev/testing/pathGeometry';
import type { Course, Point } from '@/domain/course/types';
import { EditRefusedError } from '@/domain/editing/EditRefusedError';
import { isPointInPolygon } from '@/domain/geometry/polygon';
import { getDistanceToPolyline } from '@/domain/geometry/polyline';
import { getDistance } from '@/domain/geometry/vector';

import { buildDogPath } from './buildDogPath';
import {
  extendManualDogPath,
  getDogPathControlPoints,
  hasManualDogPath,
  insertControlPoint,
  moveControlPoint,
  removeControlPoint,
  resetDogPath,
} from './manualDogPath';

const STRAIGHT_COURSE = createNumberedCourse([{ x: 5 }, { x: 11 }, { x: 17 }]);

/** Runs the same lap twice, so every obstacle lies on the path twice. */
const TWO_LAP_COURSE = replaceSequence(
  createNumberedCourse([
    { x: 8, y: 5 },
    { x: 16, y: 5 },
    { kind: 'tunnel', x: 24, y: 9, rotation: 90, curve: 120 },
    { x: 16, y: 14, rotation: 180 },
    { x: 8, y: 13, rotation: 140 },
  ]),
  [0, 1, 2, 3, 4, 0, 1, 2, 3, 4].map((obstacleIndex) => ({ obstacleIndex })),
);

function addManualPath(course: Course, points: Point[]): Course {
  return { ...course, paths: [{ setNo: 1, kind: 'dog', isManual: true, points }] };
}

function createLinePoints(xValues: number[]): Point[] {
  return xValues.map((x) => ({ x, y: 10 }));
}

const THOUSAND_POINTS = createLinePoints(
  Array.from({ length: 1000 }, (_, index) => 5 + index * 0.006),
);

test('the first drag changes only the part near the point', () => {
  const automaticPoints = buildDogPath(TWO_LAP_COURSE, 1).points;
  const target = { x: 8, y: 3 };

  const { points } = buildDogPath(moveControlPoint(TWO_LAP_COURSE, 1, 0, target), 1);

  const deviations = points
    .filter((point) => getDistance(point, target) > 12)
    .map((point) => getDistanceToPolyline(point, automaticPoints));
  expect(points[0]).toEqual(target);
  expect(Math.max(...deviations)).toBeLessThan(0.12);
});

test('a manual path that repeats obstacles is split into legs in running order', () => {
  const automaticLegs = buildDogPath(TWO_LAP_COURSE, 1).legs;

  const { legs } = buildDogPath(moveControlPoint(TWO_LAP_COURSE, 1, 0, { x: 8, y: 5 }), 1);

  const differences = legs.map((leg, index) => Math.abs(leg.length - automaticLegs[index].length));
  expect(legs).toHaveLength(9);
  expect(Math.max(...differences)).toBeLessThan(0.15);
});

test('a drag pulls a close neighbour along, but not a point on an obstacle', () => {
  const course = addManualPath(STRAIGHT_COURSE, createLinePoints([5, 7, 9, 11, 17]));

  const updatedCourse = moveControlPoint(course, 1, 2, { x: 9, y: 12 });

  expect(getDogPathControlPoints(updatedCourse, 1).map(({ y }) => y)).toEqual([10, 11, 12, 10, 10]);
});

test('a dragged control point is clamped to the ring', () => {
  const course = moveControlPoint(STRAIGHT_COURSE, 1, 0, { x: -3, y: 30 });

  expect(getDogPathControlPoints(course, 1)[0]).toEqual({ x: 0, y: 24 });
});

test('moving an obstacle keeps a manual path', () => {
  const course = moveControlPoint(STRAIGHT_COURSE, 1, 1, { x: 11, y: 12 });

  const updatedCourse = overrideObstacle(course, 2, { y: 20 });

  expect(buildDogPath(updatedCourse, 1).points).toEqual(buildDogPath(course, 1).points);
});

test('a control point is inserted into the nearest span', () => {
  const course = addManualPath(STRAIGHT_COURSE, createLinePoints([5, 11, 17]));

  const updatedCourse = insertControlPoint(course, 1, { x: 15, y: 10 });

  expect(getDogPathControlPoints(updatedCourse, 1)).toEqual(createLinePoints([5, 11, 15, 17]));
});

test('inserting control point 1,001 is refused', () => {
  const course = addManualPath(STRAIGHT_COURSE, THOUSAND_POINTS);

  expect(() => insertControlPoint(course, 1, { x: 8, y: 11 })).toThrow(EditRefusedError);
});

test('control points can be removed down to the last two', () => {
  const course = addManualPath(STRAIGHT_COURSE, createLinePoints([5, 11, 17]));

  const updatedCourse = removeControlPoint(removeControlPoint(course, 1, 1), 1, 1);

  expect(getDogPathControlPoints(updatedCourse, 1)).toEqual(createLinePoints([5, 17]));
});

test('a reset restores the automatic path', () => {
  const course = resetDogPath(moveControlPoint(STRAIGHT_COURSE, 1, 1, { x: 11, y: 15 }), 1);

  expect(hasManualDogPath(course, 1)).toBe(false);
  expect(buildDogPath(course, 1).totalLength).toBeCloseTo(12);
});

test('an appended number extends a manual path and keeps its points', () => {
  const storedPoints = [
    { x: 5, y: 10 },
    { x: 8, y: 12 },
    { x: 11, y: 10 },
  ];

  const course = extendManualDogPath(addManualPath(STRAIGHT_COURSE, storedPoints), 1);

  expect(getDogPathControlPoints(course, 1)).toEqual([...storedPoints, { x: 17, y: 10 }]);
});

test.each([
  ['left', 14],
  ['right', 6],
])('an extension to the %s goes round the barrel at which a manual path ended', (_side, y) => {
  const course = createNumberedCourse([
    { kind: 'hoop', x: 5 },
    { kind: 'barrel', x: 12 },
    { kind: 'hoop', x: 5, y, rotation: 180 },
  ]);
  const storedPoints = [
    { x: 5, y: 10 },
    { x: 12, y: 9 },
  ];

  const { points } = buildDogPath(extendManualDogPath(addManualPath(course, storedPoints), 1), 1);

  expect(isPointInPolygon({ x: 12, y: 10 }, points)).toBe(true);
  expect(Math.abs(sumTurns(points))).toBeLessThan(220);
});

test('a manual path that already reaches the appended number is not extended', () => {
  const course = addManualPath(STRAIGHT_COURSE, createLinePoints([5, 11, 17]));

  expect(extendManualDogPath(course, 1)).toBe(course);
});

test('the part that led to a removed number is replaced by the leg to the appended one', () => {
  const course = addManualPath(STRAIGHT_COURSE, [
    ...createLinePoints([5, 11]),
    { x: 14, y: 12 },
    { x: 15, y: 18 },
  ]);

  expect(getDogPathControlPoints(extendManualDogPath(course, 1), 1)).toEqual(
    createLinePoints([5, 11, 17]),
  );
});

test('extending a full path stays within 1,000 points', () => {
  const course = extendManualDogPath(addManualPath(STRAIGHT_COURSE, THOUSAND_POINTS), 1);

  const points = getDogPathControlPoints(course, 1);

  expect(points.length).toBeLessThanOrEqual(1000);
  expect(points.at(-1)).toEqual({ x: 17, y: 10 });
});

test('100 numbers with long loops give at most 1,000 control points', () => {
  const course = replaceSequence(
    createNumberedCourse([
      { kind: 'dogWalk', x: 9, y: 4, rotation: 180 },
      { kind: 'dogWalk', x: 31, y: 20 },
    ]),
    Array.from({ length: 100 }, (_, index) => ({ obstacleIndex: index % 2 })),
  );

  expect(getDogPathControlPoints(course, 1).length).toBeLessThanOrEqual(1000);
});
