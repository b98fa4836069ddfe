import { createFixtureId } from '@/dev/testing/courseFixtures';
import { getEntries } from '@/domain/course/getEntries';
import type { Course, CourseType, Units } from '@/domain/course/types';
import { findWarnedObstacleIds } from '@/domain/obstacles/findWarnedObstacleIds';
import { checkCourse } from '@/domain/rules/checkCourse';

import { createExampleCourse } from './createExampleCourse';

function createExample(type: CourseType, units: Units = 'm'): Course {
  let idCount = 0;
  return createExampleCourse(type, {
    title: 'Example',
    units,
    createId: () => createFixtureId(++idCount),
  });
}

describe.each([
  ['agility', 'fciAgility', 20],
  ['jumping', 'fciJumping', 19],
  ['hooper', 'fciHoopersH1', 14],
] as const)('the %s example', (type, expectedRuleSet, expectedNumberCount) => {
  test.each(['m', 'ft'] as const)('passes its checks in %s', (units) => {
    const course = createExample(type, units);

    expect(course.rules.ruleSet).toBe(expectedRuleSet);
    expect(checkCourse(course, 1)).toEqual([]);
  });

  test('has no overlap or overhang', () => {
    expect(findWarnedObstacleIds(createExample(type)).size).toBe(0);
  });

  test('is numbered without gaps', () => {
    const numbers = getEntries(createExample(type), 1).map(({ number }) => number);

    expect(numbers).toEqual(Array.from({ length: expectedNumberCount }, (_, index) => index + 1));
  });
});
