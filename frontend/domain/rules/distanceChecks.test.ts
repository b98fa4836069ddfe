import { createFixtureId, createNumberedCourse } from '@/dev/testing/courseFixtures';
import { addUnnumberedObstacle, overrideRules } from '@/dev/testing/courseOverrides';
import type { Course, CourseRules } from '@/domain/course/types';

import { checkCourse } from './checkCourse';
import type { Finding } from './types';

function createGapCourse(gap: number): Course {
  return createNumberedCourse([{ x: 5 }, { x: 5 + gap }]);
}

function listDistanceFindings(course: Course, rules: Partial<CourseRules>): Finding[] {
  return checkCourse(overrideRules(course, rules), 1).filter(
    ({ distance }) => distance !== undefined,
  );
}

describe('gaps', () => {
  test('a leg under 5 m is reported with its two obstacles', () => {
    expect(listDistanceFindings(createGapCourse(4.2), { ruleSet: 'fciAgility' })).toEqual([
      {
        code: 'legTooShort',
        obstacleIds: [createFixtureId(1), createFixtureId(2)],
        legFromNumbers: [1],
        number: 2,
        distance: expect.closeTo(4.2),
        limit: 5,
      },
    ]);
  });

  test('a leg that is shown as 5.0 m passes', () => {
    expect(listDistanceFindings(createGapCourse(4.96), { ruleSet: 'fciAgility' })).toEqual([]);
  });

  test('an agility gap is measured along the path', () => {
    const backsideCourse = createNumberedCourse([{ x: 5 }, { x: 9, rotation: 180 }]);

    expect(listDistanceFindings(backsideCourse, { ruleSet: 'fciAgility' })).toEqual([]);
  });

  test('agility has no maximum gap by default', () => {
    expect(listDistanceFindings(createGapCourse(15), { ruleSet: 'fciAgility' })).toEqual([]);
  });

  test("the user's maximum gap applies with no rule set", () => {
    expect(listDistanceFindings(createGapCourse(10), { maxGap: 9 })).toMatchObject([
      { code: 'legTooLong', limit: 9 },
    ]);
  });

  test("the user's minimum gap replaces the rule set's", () => {
    expect(
      listDistanceFindings(createGapCourse(4.2), { ruleSet: 'fciAgility', minGap: 4 }),
    ).toEqual([]);
  });
});

describe.each([
  { ruleSet: 'fciHoopersH1', minGap: 5, maxGap: 8, small: 12, large: 15 },
  { ruleSet: 'fciHoopersH2', minGap: 6, maxGap: 10, small: 18, large: 20 },
  { ruleSet: 'fciHoopersH3', minGap: 7, maxGap: 12, small: 25, large: 30 },
] as const)('$ruleSet', ({ ruleSet, minGap, maxGap, ...handlerLimits }) => {
  test.each([minGap, maxGap])('centres %d m apart pass', (gap) => {
    const course = createNumberedCourse([
      { kind: 'hoop', x: 5 },
      { kind: 'hooperTunnel', x: 5 + gap },
    ]);

    expect(listDistanceFindings(course, { ruleSet })).toEqual([]);
  });

  test.each([
    { gap: minGap - 0.1, code: 'centersTooClose', limit: minGap },
    { gap: maxGap + 0.1, code: 'centersTooFar', limit: maxGap },
  ])('centres $gap m apart give $code', ({ gap, code, limit }) => {
    expect(listDistanceFindings(createGapCourse(gap), { ruleSet })).toMatchObject([
      { code, limit },
    ]);
  });

  describe.each(['small', 'large'] as const)('with %s dogs', (dogSize) => {
    const limit = handlerLimits[dogSize];

    function createHandlerCourse(distanceFromEdge: number): Course {
      return addUnnumberedObstacle(
        createNumberedCourse([{ kind: 'hoop', x: 3 + distanceFromEdge }]),
        { kind: 'handlerArea', x: 2 },
      );
    }

    test("a hoop at the limit from the handler area's edge passes", () => {
      expect(listDistanceFindings(createHandlerCourse(limit), { ruleSet, dogSize })).toEqual([]);
    });

    test('a hoop beyond the limit is reported', () => {
      expect(
        listDistanceFindings(createHandlerCourse(limit + 0.1), { ruleSet, dogSize }),
      ).toMatchObject([{ code: 'tooFarFromHandlerArea', number: 1, limit }]);
    });
  });
});

test.each([
  ['handlerArea', false],
  ['barrel', true],
] as const)('with an unnumbered %s, missingHandlerArea is %s', (kind, isExpected) => {
  const course = addUnnumberedObstacle(createGapCourse(6), { kind, y: 15 });

  const findings = checkCourse(overrideRules(course, { ruleSet: 'fciHoopersH1' }), 1);

  expect(findings.some(({ code }) => code === 'missingHandlerArea')).toBe(isExpected);
});

test.each([
  [{ minLength: 20, maxLength: 20 }, []],
  [{ minLength: 100 }, [{ code: 'courseTooShort', limit: 100 }]],
  [{ maxLength: 19 }, [{ code: 'courseTooLong', limit: 19 }]],
])('a 20 m course with limits %j gives %j', (rules, expectedFindings) => {
  expect(listDistanceFindings(createGapCourse(20), rules)).toMatchObject(expectedFindings);
});
