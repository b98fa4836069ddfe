import {
  createCourseFixture,
  createNumberedCourse,
  createObstacleFixture,
} from '@/dev/testing/courseFixtures';

import { addObstacle } from './addObstacle';
import { EditRefusedError } from './EditRefusedError';

test('an obstacle placed in a corner is shifted until its footprint is inside', () => {
  const course = addObstacle(createCourseFixture(), createObstacleFixture({ x: 0, y: 24 }));

  expect(course.obstacles).toMatchObject([{ x: 0.2, y: 22.85 }]);
});

test('a dog walk that is longer than the ring is placed along the diagonal', () => {
  const dogWalk = createObstacleFixture({ kind: 'dogWalk', x: 5, y: 5 });

  const course = addObstacle(createCourseFixture({ width: 10, length: 10 }), dogWalk);

  expect(course.obstacles).toMatchObject([{ x: 5, y: 5, rotation: 45 }]);
});

test('obstacle 201 is refused', () => {
  const course = createNumberedCourse(Array(200).fill({}), { numberSets: [] });

  expect(() => addObstacle(course, createObstacleFixture())).toThrow(
    new EditRefusedError('obstacleCount', 200),
  );
});
