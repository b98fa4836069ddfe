import type { Course } from '@/domain/course/types';
import type { DogPath, Passage } from '@/domain/path/types';

import type { RuleSet } from './ruleSets';
import type { Finding, FindingCode } from './types';

/** What every check reads: a course, its rule set and one numbered set that is not empty. */
export type CheckContext = {
  course: Course;
  ruleSet: RuleSet;
  passages: Passage[];
  dogPath: DogPath;
  isManualPath: boolean;
};

/** Creates a finding that highlights the obstacles of `passages`. */
export function createFinding(
  code: FindingCode,
  passages: Passage[],
  details: Partial<Finding> = {},
): Finding {
  const obstacleIds = [...new Set(passages.map(({ obstacle }) => obstacle.id))];
  return { code, obstacleIds, legFromNumbers: [], ...details };
}
