import { createFixtureId, createNumberedCourse } from '@/dev/testing/courseFixtures';
import type { Course } from '@/domain/course/types';

import { copyObstacles } from './copyObstacles';
import { EditRefusedError } from './EditRefusedError';

function copyFirstObstacle(course: Course): Course {
  return copyObstacles(course, [createFixtureId(1)], () => 'copy');
}

test('a copy has a new id and lies 1 m from the original', () => {
  const course = copyFirstObstacle(createNumberedCourse([{ x: 10, y: 10 }]));

  expect(course.obstacles[1]).toMatchObject({ id: 'copy', x: 11, y: 10 });
});

test('a copy carries no number', () => {
  const course = createNumberedCourse([{}]);

  expect(copyFirstObstacle(course).numberSets).toBe(course.numberSets);
});

test('the copy of a plank lies beside it', () => {
  const course = copyFirstObstacle(createNumberedCourse([{ kind: 'seesaw', x: 10, y: 10 }]));

  expect(course.obstacles[1]).toMatchObject({ x: 10, y: 11 });
});

test('the copy of an obstacle at the edge is offset towards the inside', () => {
  const course = copyFirstObstacle(createNumberedCourse([{ x: 39.8, y: 10 }]));

  expect(course.obstacles[1]).toMatchObject({ x: 38.8, y: 10 });
});

test('a copy beyond 200 obstacles is refused', () => {
  const course = createNumberedCourse(Array(200).fill({}), { numberSets: [] });

  expect(() => copyFirstObstacle(course)).toThrow(new EditRefusedError('obstacleCount', 200));
});
