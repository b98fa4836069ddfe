import type { CourseType, DogSize, ObstacleKind, RuleSetId } from '@/domain/course/types';

import type { FindingCode } from './types';

/** Null means no limit. */
export type Range = { min: number | null; max: number | null };

/** Limits how often obstacles of `kinds` are taken in total. It has either `min` or `max`. */
type PassageCountRule = { code: FindingCode; kinds: ObstacleKind[]; min?: number; max?: number };

/** Distances are in metres. A rule that is absent does not apply. */
export type RuleSet = {
  /** The year of the rulebook's edition. */
  edition?: number;
  courseType?: CourseType;
  obstacleCount?: { min: number; max: number };
  passageCounts?: PassageCountRule[];
  /** The kinds with which a course may start and finish. */
  endObstacles?: { kinds: ObstacleKind[]; firstCode: FindingCode; lastCode: FindingCode };
  straightApproach?: { kinds: ObstacleKind[]; maxAngle: number };
  minContactKindCount?: number;
  minHoopShare?: number;
  /** From the handler area's edge to the centre of any numbered obstacle. */
  maxHandlerDistance?: Record<DogSize, number>;
  gap: Range;
  gapMeasurement: 'alongPath' | 'betweenCenters';
};

export const CONTACT_KINDS: ObstacleKind[] = ['aFrame', 'dogWalk', 'seesaw'];

const FCI_PASSAGE_COUNTS: PassageCountRule[] = [
  { code: 'tooFewJumps', kinds: ['jump', 'oxer'], min: 7 },
  { code: 'missingWeaves', kinds: ['weaves'], min: 1 },
  { code: 'repeatedWeaves', kinds: ['weaves'], max: 1 },
  { code: 'repeatedTyre', kinds: ['tyre'], max: 1 },
  { code: 'repeatedWall', kinds: ['wall'], max: 1 },
  { code: 'tooManyTunnels', kinds: ['tunnel'], max: 5 },
  { code: 'collapsedTunnelUsed', kinds: ['collapsedTunnel'], max: 0 },
];

const FCI_SHARED_RULES: RuleSet = {
  edition: 2023,
  obstacleCount: { min: 15, max: 22 },
  passageCounts: FCI_PASSAGE_COUNTS,
  endObstacles: {
    kinds: ['jump', 'oxer', 'wall', 'tyre', 'longJump'],
    firstCode: 'firstNotJump',
    lastCode: 'lastNotJump',
  },
  // The rulebook gives no angle. This one accepts the approaches seen in competition courses.
  straightApproach: { kinds: ['oxer', 'tyre', 'longJump'], maxAngle: 25 },
  gap: { min: 5, max: null },
  gapMeasurement: 'alongPath',
};

const FCI_HOOPERS_SHARED_RULES: Omit<RuleSet, 'gap'> = {
  edition: 2026,
  courseType: 'hooper',
  endObstacles: { kinds: ['hoop'], firstCode: 'firstNotHoop', lastCode: 'lastNotHoop' },
  minHoopShare: 0.5,
  gapMeasurement: 'betweenCenters',
};

export const RULE_SETS: Record<RuleSetId, RuleSet> = {
  none: { gap: { min: null, max: null }, gapMeasurement: 'alongPath' },
  fciAgility: { ...FCI_SHARED_RULES, courseType: 'agility', minContactKindCount: 3 },
  fciJumping: {
    ...FCI_SHARED_RULES,
    courseType: 'jumping',
    passageCounts: [...FCI_PASSAGE_COUNTS, { code: 'contactsUsed', kinds: CONTACT_KINDS, max: 0 }],
  },
  fciHoopersH1: {
    ...FCI_HOOPERS_SHARED_RULES,
    obstacleCount: { min: 12, max: 18 },
    gap: { min: 5, max: 8 },
    maxHandlerDistance: { small: 12, large: 15 },
  },
  fciHoopersH2: {
    ...FCI_HOOPERS_SHARED_RULES,
    obstacleCount: { min: 16, max: 22 },
    gap: { min: 6, max: 10 },
    maxHandlerDistance: { small: 18, large: 20 },
  },
  fciHoopersH3: {
    ...FCI_HOOPERS_SHARED_RULES,
    obstacleCount: { min: 20, max: 26 },
    gap: { min: 7, max: 12 },
    maxHandlerDistance: { small: 25, large: 30 },
  },
};

export const RULE_SET_IDS = Object.keys(RULE_SETS) as RuleSetId[];
