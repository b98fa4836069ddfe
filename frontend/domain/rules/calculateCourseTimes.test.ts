import { createNumberedCourse } from '@/dev/testing/courseFixtures';
import { overrideRules } from '@/dev/testing/courseOverrides';

import { calculateCourseTimes } from './calculateCourseTimes';

const THIRTY_METRE_COURSE = createNumberedCourse([{ x: 5 }, { x: 35 }]);

test.each([
  [3, 10],
  [4.2, 8],
  [null, null],
])('30 m at speed %s has a standard time of %s', (speed, expectedSeconds) => {
  expect(
    calculateCourseTimes(overrideRules(THIRTY_METRE_COURSE, { speed }), 1).standardSeconds,
  ).toBe(expectedSeconds);
});

test.each([
  ['agility', 12],
  ['jumping', 10],
  ['hooper', 180],
] as const)('30 m of %s has a maximum time of %d s', (type, expectedSeconds) => {
  expect(calculateCourseTimes({ ...THIRTY_METRE_COURSE, type }, 1).maximumSeconds).toBe(
    expectedSeconds,
  );
});

test('the rule set decides the maximum time before the course type', () => {
  const course = overrideRules(THIRTY_METRE_COURSE, { ruleSet: 'fciJumping' });

  expect(calculateCourseTimes(course, 1).maximumSeconds).toBe(10);
});

test('100 ft at 10 ft/s has a standard time of 10 s', () => {
  const course = createNumberedCourse([{ x: 5 }, { x: 35.48 }], { units: 'ft' });

  expect(calculateCourseTimes(overrideRules(course, { speed: 3.048 }), 1).standardSeconds).toBe(10);
});

test('the maximum time is never below the standard time', () => {
  expect(calculateCourseTimes(overrideRules(THIRTY_METRE_COURSE, { speed: 2 }), 1)).toEqual({
    standardSeconds: 15,
    maximumSeconds: 15,
  });
});

test('a set with no path has no times', () => {
  const course = overrideRules(createNumberedCourse([{}]), { speed: 3 });

  expect(calculateCourseTimes(course, 1)).toEqual({ standardSeconds: null, maximumSeconds: null });
});
