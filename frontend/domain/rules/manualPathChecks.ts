import { getAngleDifference } from '@/domain/geometry/angle';
import { getPoseAtDistance } from '@/domain/geometry/polyline';
import { getDistance } from '@/domain/geometry/vector';
import { OBSTACLE_SPECS } from '@/domain/obstacles/obstacleSpecs';
import { getAxisHeading } from '@/domain/path/getAxisHeading';
import type { Leg, Passage } from '@/domain/path/types';

import { createFinding, type CheckContext } from './checkContext';
import type { Finding } from './types';

/** Metres beside an obstacle within which a hand-edited path still counts as taking it. */
const EDITING_TOLERANCE = 0.3;

/** Metres from the centre of a barrel, gate or table, which have no fixed entry or exit. */
const MAX_CENTER_DISTANCE = { around: 2.5, anySide: 1 };

/** Metres of path before the first number and after the last that a run-in and run-out explain. */
const MAX_SURPLUS_LENGTH = 5;

/** `leg` ends at the entry of `passage`, or starts at its exit. */
function doesLegMeetPassage(leg: Leg, passage: Passage, end: 'entry' | 'exit'): boolean {
  const pose = getPoseAtDistance(leg.points, end === 'entry' ? leg.length : 0);
  const { across, traversal } = OBSTACLE_SPECS[passage.obstacle.kind];
  if (traversal === 'around' || traversal === 'anySide') {
    return getDistance(pose, passage.obstacle) <= MAX_CENTER_DISTANCE[traversal];
  }
  return (
    getDistance(pose, passage[end]) <= across / 2 + EDITING_TOLERANCE &&
    Math.abs(getAngleDifference(pose.heading, getAxisHeading(passage, end))) <= 90
  );
}

/** A manual path is kept when obstacles or numbers change, which can make its lengths wrong. */
export function checkManualPath({ passages, dogPath, isManualPath }: CheckContext): Finding[] {
  if (!isManualPath) return [];
  const { legs, totalLength } = dogPath;

  const missedPassages = passages.filter(
    (passage, index) =>
      (index > 0 && !doesLegMeetPassage(legs[index - 1], passage, 'entry')) ||
      (index < legs.length && !doesLegMeetPassage(legs[index], passage, 'exit')),
  );
  if (missedPassages.length > 0) {
    return missedPassages.map((passage) =>
      createFinding('manualPathMissesObstacle', [passage], {
        number: passage.number,
        kind: passage.obstacle.kind,
      }),
    );
  }

  const numberedLength = [...passages, ...legs].reduce((total, { length }) => total + length, 0);
  const distance = totalLength - numberedLength;
  return distance > MAX_SURPLUS_LENGTH
    ? [createFinding('manualPathOverrunsNumbers', [], { distance })]
    : [];
}
