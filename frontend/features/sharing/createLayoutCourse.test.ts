import { createFixtureId, createNumberedCourse } from '@/dev/testing/courseFixtures';

import { createLayoutCourse } from './createLayoutCourse';

test.each([
  ['hoop', 'hooper'],
  ['seesaw', 'agility'],
  ['tunnel', 'jumping'],
] as const)('a layout with a %s gets type %s', (kind, expectedType) => {
  const layout = createNumberedCourse([{ kind }]);

  expect(createLayoutCourse(createFixtureId(1), layout).type).toBe(expectedType);
});
