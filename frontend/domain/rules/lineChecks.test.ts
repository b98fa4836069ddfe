import { createCourseFixture, createNumberedCourse } from '@/dev/testing/courseFixtures';
import { addUnnumberedObstacle, overrideRules } from '@/dev/testing/courseOverrides';
import type { Obstacle } from '@/domain/course/types';
import { insertControlPoint } from '@/domain/path/manualDogPath';

import { checkCourse } from './checkCourse';
import type { Finding } from './types';

test('a set with no numbers has no findings', () => {
  expect(checkCourse(overrideRules(createCourseFixture(), { ruleSet: 'fciAgility' }), 1)).toEqual(
    [],
  );
});

describe.each(['oxer', 'tyre', 'longJump'] as const)('the approach to a %s', (kind) => {
  function listApproachFindings(previousJump: Partial<Obstacle>): Finding[] {
    const course = createNumberedCourse([previousJump, { kind, x: 15, y: 10 }]);
    return checkCourse(overrideRules(course, { ruleSet: 'fciJumping' }), 1).filter(
      ({ code }) => code === 'angledApproach',
    );
  }

  test('passes from 16° off its axis', () => {
    expect(listApproachFindings({ x: 8, y: 8, rotation: 15 })).toEqual([]);
  });

  test('is reported from 45° off its axis', () => {
    expect(listApproachFindings({ x: 10, y: 5, rotation: 45 })).toMatchObject([
      { number: 2, kind, limit: 25 },
    ]);
  });
});

describe('obstructed legs', () => {
  const course = createNumberedCourse([{ x: 5 }, { x: 15 }]);

  test('a leg through another obstacle is reported with no rule set', () => {
    expect(checkCourse(addUnnumberedObstacle(course, { kind: 'table', x: 10 }), 1)).toEqual([
      {
        code: 'legObstructed',
        obstacleIds: ['unnumbered'],
        legFromNumbers: [1],
        number: 2,
        kind: 'table',
      },
    ]);
  });

  test('a leg beside another obstacle passes', () => {
    expect(checkCourse(addUnnumberedObstacle(course, { kind: 'table', x: 10, y: 11 }), 1)).toEqual(
      [],
    );
  });

  test('a leg across the start line passes', () => {
    expect(checkCourse(addUnnumberedObstacle(course, { kind: 'start', x: 10 }), 1)).toEqual([]);
  });

  test('a manual path around the obstacle passes', () => {
    const obstructedCourse = addUnnumberedObstacle(course, { kind: 'table', x: 10 });

    expect(checkCourse(insertControlPoint(obstructedCourse, 1, { x: 10, y: 12 }), 1)).toEqual([]);
  });
});
