import type { ObstacleKind } from '@/domain/course/types';

export type FindingCode =
  | 'tooFewObstacles'
  | 'tooManyObstacles'
  | 'tooFewJumps'
  | 'missingWeaves'
  | 'repeatedWeaves'
  | 'repeatedTyre'
  | 'repeatedWall'
  | 'tooManyTunnels'
  | 'collapsedTunnelUsed'
  | 'contactsUsed'
  | 'tooFewContactKinds'
  | 'tooFewHoops'
  | 'firstNotJump'
  | 'lastNotJump'
  | 'firstNotHoop'
  | 'lastNotHoop'
  | 'missingHandlerArea'
  | 'tooFarFromHandlerArea'
  | 'courseTooShort'
  | 'courseTooLong'
  | 'legTooShort'
  | 'legTooLong'
  | 'centersTooClose'
  | 'centersTooFar'
  | 'angledApproach'
  | 'legObstructed'
  | 'manualPathMissesObstacle'
  | 'manualPathOverrunsNumbers';

/** One piece of advice about a course. Which optional fields it has depends on `code`. */
export type Finding = {
  code: FindingCode;
  /** What to highlight on the map. Both are empty for a finding about the whole course. */
  obstacleIds: string[];
  legFromNumbers: number[];
  /** The obstacle number concerned. For a leg, the number at which it ends. */
  number?: number;
  kind?: ObstacleKind;
  /** The measured value: a count, a distance in metres or an angle in degrees. */
  count?: number;
  distance?: number;
  angle?: number;
  /** In the unit of the measured value. */
  limit?: number;
};

/** A finding that the map marks, with its translated message. */
export type HighlightedFinding = Pick<Finding, 'obstacleIds' | 'legFromNumbers'> & {
  message: string;
};
