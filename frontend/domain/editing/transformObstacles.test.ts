import { createFixtureId, createNumberedCourse } from '@/dev/testing/courseFixtures';

import { EditRefusedError } from './EditRefusedError';
import { moveObstacles, rotateObstacles, setObstacleCenter } from './transformObstacles';

const [FIRST_ID, SECOND_ID] = [1, 2].map(createFixtureId);

describe('moveObstacles', () => {
  test('rounds to the millimetre', () => {
    const course = moveObstacles(createNumberedCourse([{ x: 10, y: 10 }]), [FIRST_ID], {
      x: 1.23456,
      y: -0.1,
    });

    expect(course.obstacles).toMatchObject([{ x: 11.235, y: 9.9 }]);
  });

  test('stops a group rigidly where the first wing reaches the edge', () => {
    const course = createNumberedCourse([
      { x: 10, y: 10 },
      { x: 15, y: 20 },
    ]);

    const movedCourse = moveObstacles(course, [FIRST_ID, SECOND_ID], { x: 1, y: 50 });

    expect(movedCourse.obstacles).toMatchObject([
      { x: 11, y: 12.85 },
      { x: 16, y: 22.85 },
    ]);
  });

  test('keeps the identity of the other obstacles', () => {
    const course = createNumberedCourse([{ x: 10 }, { x: 15 }]);

    expect(moveObstacles(course, [FIRST_ID], { x: 1, y: 0 }).obstacles[1]).toBe(
      course.obstacles[1],
    );
  });

  test('returns the same course when the edge blocks the whole move', () => {
    const course = createNumberedCourse([{ x: 0.2 }]);

    expect(moveObstacles(course, [FIRST_ID], { x: -1, y: 0 })).toBe(course);
  });

  test('keeps unknown fields', () => {
    const obstacle = { x: 10, futureField: 'red' };

    const course = moveObstacles(createNumberedCourse([obstacle]), [FIRST_ID], { x: 1, y: 0 });

    expect(course.obstacles).toMatchObject([{ x: 11, futureField: 'red' }]);
  });
});

describe('rotateObstacles', () => {
  test('turns positions and directions around the centroid', () => {
    const course = createNumberedCourse([
      { x: 10, y: 10 },
      { x: 16, y: 10, rotation: 300 },
    ]);

    expect(rotateObstacles(course, [FIRST_ID, SECOND_ID], 90).obstacles).toMatchObject([
      { x: 13, y: 7, rotation: 90 },
      { x: 13, y: 13, rotation: 30 },
    ]);
  });

  test('never stores a rotation of 360', () => {
    const course = createNumberedCourse([{ rotation: 10 }]);

    expect(rotateObstacles(course, [FIRST_ID], -10.001).obstacles[0].rotation).toBe(0);
  });

  test('refuses a group that would be taller than the ring', () => {
    const course = createNumberedCourse([{ x: 2 }, { x: 38 }]);

    expect(() => rotateObstacles(course, [FIRST_ID, SECOND_ID], 90)).toThrow(
      new EditRefusedError('doesNotFit'),
    );
  });
});

test('setObstacleCenter allows a centre on the edge of the ring', () => {
  const course = setObstacleCenter(createNumberedCourse([{ x: 10, y: 10 }]), FIRST_ID, { y: 0 });

  expect(course.obstacles).toMatchObject([{ x: 10, y: 0 }]);
});
