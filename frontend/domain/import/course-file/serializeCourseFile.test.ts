import { createCourseFixture } from '@/dev/testing/courseFixtures';

import { serializeCourseFile } from './serializeCourseFile';

test('a library of more than 100 MB is refused, since it could not be imported again', () => {
  const megabyteCourse = createCourseFixture({ title: 'é'.repeat(500_000) });

  expect(() => serializeCourseFile(Array(100).fill(megabyteCourse))).toThrow('fileTooLarge');
});
