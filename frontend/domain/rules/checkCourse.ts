import type { Course } from '@/domain/course/types';
import { buildDogPath } from '@/domain/path/buildDogPath';
import { getPassages } from '@/domain/path/getPassages';
import { hasManualDogPath } from '@/domain/path/manualDogPath';

import { checkCourseLength, checkGaps, checkHandlerArea } from './distanceChecks';
import {
  checkContactKinds,
  checkEndObstacles,
  checkHoopShare,
  checkObstacleCount,
  checkPassageCounts,
} from './equipmentChecks';
import { checkObstructions, checkStraightApproaches } from './lineChecks';
import { checkManualPath } from './manualPathChecks';
import { RULE_SETS } from './ruleSets';
import type { Finding } from './types';

const CHECKS = [
  checkManualPath,
  checkObstacleCount,
  checkPassageCounts,
  checkContactKinds,
  checkHoopShare,
  checkEndObstacles,
  checkHandlerArea,
  checkCourseLength,
  checkObstructions,
  checkStraightApproaches,
  checkGaps,
];

/**
 * Checks set `setNo` against the course's rule set and the user's own limits. Those limits,
 * obstructed legs and a manual path are checked with no rule set too. A set with no numbers has no
 * findings.
 */
export function checkCourse(course: Course, setNo: number): Finding[] {
  const passages = getPassages(course, setNo);
  if (passages.length === 0) return [];
  const ruleSet = RULE_SETS[course.rules.ruleSet];
  const context = {
    course,
    ruleSet,
    passages,
    dogPath: buildDogPath(course, setNo),
    isManualPath: hasManualDogPath(course, setNo),
  };
  return CHECKS.flatMap((check) => check(context));
}
