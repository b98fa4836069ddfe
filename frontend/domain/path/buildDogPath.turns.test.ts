import { createNumberedCourse } from '@/dev/testing/courseFixtures';
import { overrideEntry, replaceSequence } from '@/dev/testing/courseOverrides';
import { crossesJump, sumTurns } from '@/dev/testing/pathGeometry';
import type { Course, ObstacleKind } from '@/domain/course/types';
import { getBounds } from '@/domain/geometry/bounds';
import { getDistanceToPolyline } from '@/domain/geometry/polyline';

import { buildDogPath } from './buildDogPath';

describe('wraps and backsides', () => {
  const wrapCourse = createNumberedCourse([
    { x: 10, y: 4, rotation: 90 },
    { x: 10, y: 10, rotation: 90 },
    { x: 13, y: 4, rotation: 90 },
  ]);

  test('the path goes round the wing of a jump after which it turns back', () => {
    const wrap = buildDogPath(wrapCourse, 1).legs[1];

    expect(crossesJump(wrap, wrapCourse.obstacles[1])).toBe(false);
    expect(getBounds(wrap.points).maxY).toBeGreaterThan(10.5);
    expect(getDistanceToPolyline({ x: 11.15, y: 10 }, wrap.points)).toBeGreaterThan(0.3);
  });

  test('a backside takes the other wing if a third jump blocks the nearer one', () => {
    const backside = buildDogPath(wrapCourse, 1).legs[1];

    expect(crossesJump(backside, wrapCourse.obstacles[0])).toBe(false);
    expect(getBounds(backside.points).maxX).toBeGreaterThan(14.45);
  });

  test.each([
    ['left', 1],
    ['right', -1],
  ] as const)('turnDirection %s chooses that wing', (turnDirection, expectedSign) => {
    const course = overrideEntry(overrideEntry(wrapCourse, 3, { position: 'exit' }), 2, {
      turnDirection,
    });

    const wrap = buildDogPath(course, 1).legs[1];

    expect(Math.sign(sumTurns(wrap.points))).toBe(expectedSign);
  });

  test('a turn away from the next obstacle wraps the wing all the way', () => {
    const course = createNumberedCourse([
      { x: 3, y: 4 },
      { x: 11, y: 6, rotation: 90 },
      { x: 5, y: 10, rotation: 180 },
    ]);

    const wrap = buildDogPath(overrideEntry(course, 2, { turnDirection: 'right' }), 1).legs[1];

    expect(sumTurns(wrap.points)).toBeLessThan(-240);
  });

  test('a wrap after the tyre clears its feet', () => {
    const course = createNumberedCourse([
      { kind: 'tyre', x: 10, y: 10 },
      { x: 12, y: 20, rotation: 90 },
    ]);

    const wrap = buildDogPath(overrideEntry(course, 1, { turnDirection: 'right' }), 1).legs[0];

    const leftRearCorner = { x: 9.5, y: 10.75 };
    expect(getDistanceToPolyline(leftRearCorner, wrap.points)).toBeGreaterThan(0.15);
  });

  test('a turn side applies to a table', () => {
    const course = createNumberedCourse([
      { x: 4 },
      { kind: 'table', x: 10 },
      { x: 10, y: 17, rotation: 90 },
    ]);

    const { points } = buildDogPath(overrideEntry(course, 2, { turnDirection: 'right' }), 1);

    expect(sumTurns(points)).toBeCloseTo(-270);
  });

  test('a turn side adds no loop to a straight line', () => {
    const course = createNumberedCourse([{ x: 5 }, { x: 11 }, { x: 17, y: 9 }]);

    const leg = buildDogPath(overrideEntry(course, 2, { turnDirection: 'left' }), 1).legs[1];

    expect(leg.length).toBeLessThan(6.2);
  });
});

describe('barrels and gates', () => {
  function createTurnCourse(kind: ObstacleKind): Course {
    return createNumberedCourse([
      { kind: 'hoop', x: 5, y: 5 },
      { kind, x: 11, y: 7 },
      { kind: 'hoop', x: 5, y: 9, rotation: 180 },
    ]);
  }

  test.each([
    ['barrel', 0.6],
    ['gate', 0.9],
  ] as const)('the path goes round the far side of a %s', (kind, minDistance) => {
    const { points } = buildDogPath(createTurnCourse(kind), 1);

    expect(getBounds(points).maxX).toBeGreaterThan(11 + minDistance);
    expect(getDistanceToPolyline({ x: 11, y: 7 }, points)).toBeGreaterThan(minDistance);
  });

  test('turnDirection right goes round a barrel clockwise', () => {
    const course = overrideEntry(createTurnCourse('barrel'), 2, { turnDirection: 'right' });

    expect(sumTurns(buildDogPath(course, 1).points)).toBeLessThan(-180);
  });

  test.each([
    ['barrel', 16, 1],
    ['barrel', 4, -1],
    ['table', 16, 1],
    ['table', 4, -1],
  ] as const)(
    'from a hoop round a %s at y = %d and back through that hoop is one loop',
    (kind, y, expectedSign) => {
      const course = replaceSequence(
        createNumberedCourse([{ kind: 'hoop' }, { kind, y }]),
        [0, 1, 0].map((obstacleIndex) => ({ obstacleIndex })),
      );

      expect(sumTurns(buildDogPath(course, 1).points) * expectedSign).toBeGreaterThan(270);
    },
  );

  test('a barrel numbered twice in a row gets one extra full circle', () => {
    const course = createTurnCourse('barrel');
    const repeatedCourse = replaceSequence(
      course,
      [0, 1, 1, 2].map((obstacleIndex) => ({ obstacleIndex })),
    );

    const extraTurn =
      sumTurns(buildDogPath(repeatedCourse, 1).points) - sumTurns(buildDogPath(course, 1).points);

    expect(extraTurn).toBeCloseTo(360);
  });
});

describe('one obstacle twice in a row', () => {
  test.each(['jump', 'dogWalk'] as const)('a %s taken the same way gives one loop', (kind) => {
    const course = replaceSequence(createNumberedCourse([{ kind }]), [
      { obstacleIndex: 0 },
      { obstacleIndex: 0 },
    ]);

    expect(Math.abs(sumTurns(buildDogPath(course, 1).points))).toBeCloseTo(360);
  });

  test.each([
    ['left', 'entry', 1],
    ['right', 'entry', -1],
    ['left', 'exit', 1],
    ['right', 'exit', -1],
  ] as const)(
    'turnDirection %s chooses the side of the loop to position %s',
    (turnDirection, position, expectedSign) => {
      const course = replaceSequence(
        createNumberedCourse([{ x: 4 }, { x: 10 }, { x: 14, y: 15 }]),
        [
          { obstacleIndex: 0 },
          { obstacleIndex: 1, turnDirection },
          { obstacleIndex: 1, position },
          { obstacleIndex: 2 },
        ],
      );

      const loop = buildDogPath(course, 1).legs[1];

      expect(Math.sign(sumTurns(loop.points))).toBe(expectedSign);
      expect(loop.length).toBeLessThan(9);
    },
  );

  test('a jump taken back gives a turn on the landing side', () => {
    const course = replaceSequence(createNumberedCourse([{ x: 10 }]), [
      { obstacleIndex: 0 },
      { obstacleIndex: 0, position: 'exit' },
    ]);

    const { minX, maxX } = getBounds(buildDogPath(course, 1).points);

    expect(minX).toBe(10);
    expect(maxX).toBeGreaterThan(11.5);
  });
});

describe('the ring edge', () => {
  test('a wrap takes the inner wing if the outer one touches the edge', () => {
    const course = createNumberedCourse([
      { x: 9, y: 4 },
      { x: 16, y: 1.2 },
      { x: 8, y: 1.15, rotation: 180 },
    ]);

    expect(getBounds(buildDogPath(course, 1).points).minY).toBeGreaterThan(0);
  });

  test('the turn after a plank tightens to stay inside', () => {
    const course = createNumberedCourse([
      { kind: 'aFrame', x: 36.8, y: 3 },
      { x: 32, y: 10, rotation: 180 },
    ]);

    expect(getBounds(buildDogPath(course, 1).points).maxX).toBeLessThan(40);
  });

  test('the turn back into a tunnel tightens to stay inside', () => {
    const course = replaceSequence(createNumberedCourse([{ kind: 'tunnel', x: 35.5 }]), [
      { obstacleIndex: 0 },
      { obstacleIndex: 0, position: 'exit' },
    ]);

    const { minX, maxX } = getBounds(buildDogPath(course, 1).legs[0].points);

    expect(minX).toBeCloseTo(38);
    expect(maxX).toBeLessThan(40);
  });

  test('a gate along the edge is passed on the inside', () => {
    const course = createNumberedCourse([
      { kind: 'hoop', x: 5, y: 1 },
      { kind: 'gate', x: 11, y: 0.5 },
      { kind: 'hoop', x: 17, y: 1 },
    ]);

    expect(getBounds(buildDogPath(course, 1).points).minY).toBeGreaterThan(0);
  });
});
