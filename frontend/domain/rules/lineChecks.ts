import { getAngleDifference } from '@/domain/geometry/angle';
import { getPoseAtDistance } from '@/domain/geometry/polyline';
import { getHeading } from '@/domain/geometry/vector';
import { findObstructions } from '@/domain/path/findObstructions';
import { getAxisHeading } from '@/domain/path/getAxisHeading';

import { createFinding, type CheckContext } from './checkContext';
import type { Finding } from './types';

/** Metres of path before an obstacle over which its approach angle is measured. */
const APPROACH_LENGTH = 5;

export function checkStraightApproaches({ ruleSet, passages, dogPath }: CheckContext): Finding[] {
  if (!ruleSet.straightApproach) return [];
  const { kinds, maxAngle } = ruleSet.straightApproach;
  return dogPath.legs.flatMap((leg, index) => {
    const to = passages[index + 1];
    if (!kinds.includes(to.obstacle.kind)) return [];
    const approachStart = getPoseAtDistance(leg.points, leg.length - APPROACH_LENGTH);
    const approachHeading = getHeading(approachStart, to.entry);
    const axisHeading = getAxisHeading(to, 'entry');
    const angle = Math.round(Math.abs(getAngleDifference(approachHeading, axisHeading)));
    if (angle <= maxAngle) return [];
    return createFinding('angledApproach', [to], {
      legFromNumbers: [leg.fromNumber],
      number: to.number,
      kind: to.obstacle.kind,
      angle,
      limit: maxAngle,
    });
  });
}

export function checkObstructions({ course, passages, dogPath }: CheckContext): Finding[] {
  return dogPath.legs.flatMap((leg, index) => {
    const to = passages[index + 1];
    return findObstructions(leg, passages[index], to, course.obstacles).map(({ id, kind }) => ({
      code: 'legObstructed',
      obstacleIds: [id],
      legFromNumbers: [leg.fromNumber],
      number: to.number,
      kind,
    }));
  });
}
