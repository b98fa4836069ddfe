import { createCourseFixture, createObstacleFixture } from '@/dev/testing/courseFixtures';

import { duplicateCourse } from './duplicateCourse';

test('a duplicate has a new course id and the same obstacle ids', () => {
  const course = createCourseFixture({ obstacles: [createObstacleFixture({ id: 'a' })] });

  expect(duplicateCourse(course, 'new-id', '(copy)')).toMatchObject({
    id: 'new-id',
    obstacles: [{ id: 'a' }],
  });
});

test('a long title is shortened by code points so that the suffix fits in 80', () => {
  const course = createCourseFixture({ title: '🐕'.repeat(80) });

  expect(duplicateCourse(course, 'new-id', '(copy)').title).toBe(`${'🐕'.repeat(73)} (copy)`);
});
