import { createFixtureId, createNumberedCourse } from '@/dev/testing/courseFixtures';
import { overrideRules, replaceSequence } from '@/dev/testing/courseOverrides';
import type { ObstacleKind, RuleSetId } from '@/domain/course/types';

import { checkCourse } from './checkCourse';
import type { Finding, FindingCode } from './types';

type Case = {
  ruleSet: RuleSetId;
  code: FindingCode;
  passingKinds: ObstacleKind[];
  failingKinds: ObstacleKind[];
  expected: Partial<Finding>;
};

function repeatKind(kind: ObstacleKind, count: number): ObstacleKind[] {
  return Array<ObstacleKind>(count).fill(kind);
}

function listFindings(ruleSet: RuleSetId, code: FindingCode, kinds: ObstacleKind[]): Finding[] {
  const course = createNumberedCourse(
    kinds.map((kind, index) => ({ kind, x: 6 + index * 12 })),
    { width: 400 },
  );
  return checkCourse(overrideRules(course, { ruleSet }), 1).filter(
    (finding) => finding.code === code,
  );
}

function createCountCases(ruleSet: RuleSetId, min: number, max: number): Case[] {
  return [
    {
      ruleSet,
      code: 'tooFewObstacles',
      passingKinds: repeatKind('hoop', min),
      failingKinds: repeatKind('hoop', min - 1),
      expected: { count: min - 1, limit: min },
    },
    {
      ruleSet,
      code: 'tooManyObstacles',
      passingKinds: repeatKind('hoop', max),
      failingKinds: repeatKind('hoop', max + 1),
      expected: { count: max + 1, limit: max },
    },
  ];
}

describe.each<Case>([
  ...createCountCases('fciAgility', 15, 22),
  ...createCountCases('fciJumping', 15, 22),
  ...createCountCases('fciHoopersH1', 12, 18),
  ...createCountCases('fciHoopersH2', 16, 22),
  ...createCountCases('fciHoopersH3', 20, 26),
  {
    ruleSet: 'fciAgility',
    code: 'tooFewJumps',
    passingKinds: [...repeatKind('jump', 6), 'oxer'],
    failingKinds: [...repeatKind('jump', 6), 'wall'],
    expected: { count: 6, limit: 7 },
  },
  {
    ruleSet: 'fciAgility',
    code: 'missingWeaves',
    passingKinds: ['weaves'],
    failingKinds: ['jump'],
    expected: { count: 0, limit: 1 },
  },
  {
    ruleSet: 'fciJumping',
    code: 'repeatedWeaves',
    passingKinds: ['weaves'],
    failingKinds: ['weaves', 'weaves'],
    expected: { count: 2, limit: 1 },
  },
  {
    ruleSet: 'fciAgility',
    code: 'repeatedTyre',
    passingKinds: ['tyre'],
    failingKinds: ['tyre', 'tyre'],
    expected: { count: 2, limit: 1 },
  },
  {
    ruleSet: 'fciAgility',
    code: 'repeatedWall',
    passingKinds: ['wall'],
    failingKinds: ['wall', 'wall'],
    expected: { count: 2, limit: 1 },
  },
  {
    ruleSet: 'fciJumping',
    code: 'tooManyTunnels',
    passingKinds: repeatKind('tunnel', 5),
    failingKinds: repeatKind('tunnel', 6),
    expected: { count: 6, limit: 5 },
  },
  {
    ruleSet: 'fciAgility',
    code: 'collapsedTunnelUsed',
    passingKinds: ['tunnel'],
    failingKinds: ['collapsedTunnel'],
    expected: { count: 1, limit: 0 },
  },
  {
    ruleSet: 'fciJumping',
    code: 'contactsUsed',
    passingKinds: ['jump'],
    failingKinds: ['jump', 'seesaw'],
    expected: { count: 1, obstacleIds: [createFixtureId(2)] },
  },
  {
    ruleSet: 'fciAgility',
    code: 'tooFewContactKinds',
    passingKinds: ['aFrame', 'dogWalk', 'seesaw'],
    failingKinds: ['aFrame', 'dogWalk', 'aFrame'],
    expected: { count: 2, limit: 3 },
  },
  {
    ruleSet: 'fciAgility',
    code: 'firstNotJump',
    passingKinds: ['tyre', 'tunnel'],
    failingKinds: ['tunnel', 'jump'],
    expected: { kind: 'tunnel' },
  },
  {
    ruleSet: 'fciAgility',
    code: 'lastNotJump',
    passingKinds: ['tunnel', 'longJump'],
    failingKinds: ['jump', 'weaves'],
    expected: { kind: 'weaves' },
  },
  {
    ruleSet: 'fciHoopersH1',
    code: 'firstNotHoop',
    passingKinds: ['hoop', 'gate'],
    failingKinds: ['gate', 'hoop'],
    expected: { kind: 'gate' },
  },
  {
    ruleSet: 'fciHoopersH1',
    code: 'lastNotHoop',
    passingKinds: ['barrel', 'hoop'],
    failingKinds: ['hoop', 'barrel'],
    expected: { kind: 'barrel' },
  },
  {
    ruleSet: 'fciHoopersH2',
    code: 'tooFewHoops',
    passingKinds: ['hoop', 'barrel'],
    failingKinds: ['hoop', 'barrel', 'gate'],
    expected: { count: 1, limit: 2 },
  },
])('$ruleSet $code', ({ ruleSet, code, passingKinds, failingKinds, expected }) => {
  test('is not reported for a course that meets the rule', () => {
    expect(listFindings(ruleSet, code, passingKinds)).toEqual([]);
  });

  test('is reported with its values for a course that breaks the rule', () => {
    expect(listFindings(ruleSet, code, failingKinds)).toMatchObject([expected]);
  });
});

test('one obstacle numbered twice counts as two passages', () => {
  const course = replaceSequence(createNumberedCourse([{ kind: 'tyre' }]), [
    { obstacleIndex: 0 },
    { obstacleIndex: 0 },
  ]);

  expect(checkCourse(overrideRules(course, { ruleSet: 'fciAgility' }), 1)).toContainEqual(
    expect.objectContaining({ code: 'repeatedTyre', count: 2, obstacleIds: [createFixtureId(1)] }),
  );
});
