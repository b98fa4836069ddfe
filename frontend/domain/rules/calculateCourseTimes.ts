import type { Course } from '@/domain/course/types';
import { buildDogPath } from '@/domain/path/buildDogPath';
import { roundDistance } from '@/domain/units/conversion';

import { RULE_SETS } from './ruleSets';

/** Whole seconds. Null if the set has no path or, for the standard time, the course has no speed. */
type CourseTimes = { standardSeconds: number | null; maximumSeconds: number | null };

const MAXIMUM_TIME_SPEEDS = { agility: 2.5, jumping: 3, hooper: null } as const;

const HOOPERS_MAXIMUM_SECONDS = 180;

/** Keeps floating-point error from rounding an exact number of seconds up. */
const ROUNDING_EPSILON = 1e-9;

function calculateSeconds(length: number, speed: number): number {
  return Math.ceil(length / speed - ROUNDING_EPSILON);
}

/** Returns the speed in metres per second that gives the maximum time, or null if that is fixed. */
export function getMaximumTimeSpeed(course: Course): number | null {
  return MAXIMUM_TIME_SPEEDS[RULE_SETS[course.rules.ruleSet].courseType ?? course.type];
}

/** Divides the path length, to 0.1 m, by a speed and rounds up, as a judge would. */
export function calculateCourseTimes(course: Course, setNo: number): CourseTimes {
  const length = roundDistance(buildDogPath(course, setNo).totalLength, 'm');
  if (length === 0) return { standardSeconds: null, maximumSeconds: null };

  const { speed } = course.rules;
  const maximumTimeSpeed = getMaximumTimeSpeed(course);
  return {
    standardSeconds: speed === null ? null : calculateSeconds(length, speed),
    maximumSeconds:
      maximumTimeSpeed === null
        ? HOOPERS_MAXIMUM_SECONDS
        : calculateSeconds(length, maximumTimeSpeed),
  };
}
