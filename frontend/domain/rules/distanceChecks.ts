import type { Units } from '@/domain/course/types';
import { getDistanceToPolygon } from '@/domain/geometry/polygon';
import { getDistance } from '@/domain/geometry/vector';
import { getFootprint } from '@/domain/obstacles/footprint';
import { roundDistance } from '@/domain/units/conversion';

import { createFinding, type CheckContext } from './checkContext';
import type { Range } from './ruleSets';
import type { Finding } from './types';

const GAP_CODES = {
  alongPath: { min: 'legTooShort', max: 'legTooLong' },
  betweenCenters: { min: 'centersTooClose', max: 'centersTooFar' },
} as const;

const LENGTH_CODES = { min: 'courseTooShort', max: 'courseTooLong' } as const;

/** Compares the values as they are shown, so that no finding reads "5.0 m; the minimum is 5.0 m". */
function findViolation(
  distance: number,
  { min, max }: Range,
  units: Units,
): { bound: keyof Range; limit: number } | null {
  const shownDistance = roundDistance(distance, units);
  if (min !== null && shownDistance < roundDistance(min, units))
    return { bound: 'min', limit: min };
  if (max !== null && shownDistance > roundDistance(max, units))
    return { bound: 'max', limit: max };
  return null;
}

export function checkCourseLength({ course, dogPath }: CheckContext): Finding[] {
  const distance = dogPath.totalLength;
  const range = { min: course.rules.minLength, max: course.rules.maxLength };
  const violation = findViolation(distance, range, course.units);
  if (!violation) return [];
  return [createFinding(LENGTH_CODES[violation.bound], [], { distance, limit: violation.limit })];
}

export function checkGaps({ course, ruleSet, passages, dogPath }: CheckContext): Finding[] {
  const { gap, gapMeasurement } = ruleSet;
  const range = { min: course.rules.minGap ?? gap.min, max: course.rules.maxGap ?? gap.max };
  return dogPath.legs.flatMap((leg, index) => {
    const from = passages[index];
    const to = passages[index + 1];
    const distance =
      gapMeasurement === 'alongPath' ? leg.length : getDistance(from.obstacle, to.obstacle);
    const violation = findViolation(distance, range, course.units);
    if (!violation) return [];
    return createFinding(GAP_CODES[gapMeasurement][violation.bound], [from, to], {
      legFromNumbers: [leg.fromNumber],
      number: to.number,
      distance,
      limit: violation.limit,
    });
  });
}

export function checkHandlerArea({ course, ruleSet, passages }: CheckContext): Finding[] {
  if (!ruleSet.maxHandlerDistance) return [];
  const areas = course.obstacles.filter(({ kind }) => kind === 'handlerArea');
  if (areas.length === 0) return [createFinding('missingHandlerArea', [])];

  const limit = ruleSet.maxHandlerDistance[course.rules.dogSize];
  const firstPassages = passages.filter(
    (passage) => passage === passages.find(({ obstacle }) => obstacle === passage.obstacle),
  );
  return firstPassages.flatMap((passage) => {
    const distance = Math.min(
      ...areas.map((area) => getDistanceToPolygon(passage.obstacle, getFootprint(area))),
    );
    if (!findViolation(distance, { min: null, max: limit }, course.units)) return [];
    return createFinding('tooFarFromHandlerArea', [passage], {
      number: passage.number,
      distance,
      limit,
    });
  });
}
