import type { Course } from '@/domain/course/types';
import { buildDogPath } from '@/domain/path/buildDogPath';
import { roundDistance, convertToFieldValue } from '@/domain/units/conversion';

import { RULE_SETS } from './ruleSets';

/** Whole seconds. Null if the set has no path or, for the standard time, the course has no speed. */
type CourseTimes = { standardSeconds: number | null; maximumSeconds: number | null };

const MAXIMUM_TIME_SPEEDS = { agility: 2.5, jumping: 3, hooper: null } as const;

const HOOPERS_MAXIMUM_SECONDS = 180;

/** Keeps floating-point error from rounding an exact number of seconds up. */
const ROUNDING_EPSILON = 1e-9;

/**
 * Returns the speed in metres per second that gives the maximum time, or null if that is fixed. It
 * never exceeds the judge's speed, so the maximum time is at least the standard time.
 */
export function getMaximumTimeSpeed({ rules, type }: Course): number | null {
  const usualSpeed = MAXIMUM_TIME_SPEEDS[RULE_SETS[rules.ruleSet].courseType ?? type];
  return usualSpeed === null ? null : Math.min(usualSpeed, rules.speed ?? usualSpeed);
}

/** Divides the path length by a speed, both as shown in the course's units, and rounds up. */
export function calculateCourseTimes(course: Course, setNo: number): CourseTimes {
  const { rules, units } = course;
  const length = roundDistance(buildDogPath(course, setNo).totalLength, units);
  if (length === 0) return { standardSeconds: null, maximumSeconds: null };

  const calculateSeconds = (speed: number): number =>
    Math.ceil(length / convertToFieldValue(speed, units) - ROUNDING_EPSILON);
  const maximumTimeSpeed = getMaximumTimeSpeed(course);
  return {
    standardSeconds: rules.speed === null ? null : calculateSeconds(rules.speed),
    maximumSeconds:
      maximumTimeSpeed === null ? HOOPERS_MAXIMUM_SECONDS : calculateSeconds(maximumTimeSpeed),
  };
}
