import { convertToDegrees, convertToRadians } from '@/domain/geometry/angle';
import { advancePose, sampleArc } from '@/domain/geometry/arc';
import { clamp } from '@/domain/geometry/clamp';
import { getDistanceToRingEdge } from '@/domain/geometry/getDistanceToRingEdge';
import { createPose, getDistance, movePoint } from '@/domain/geometry/vector';
import { OBSTACLE_SPECS } from '@/domain/obstacles/obstacleSpecs';

import { getCenterTurn } from './getCenterTurn';
import type { PassageContext } from './passageContext';
import { applyTurnSign, STRAIGHT_AHEAD_TOLERANCE, TURN_SIGNS, type TurnSign } from './turnSigns';
import type { PassageShape } from './types';

/** Metres between the dog's line and a barrel or gate. It shrinks near the ring's edge. */
const CLEARANCE_RANGE = { min: 0.4, max: 0.7 };
const RING_MARGIN = 0.2;

/** Degrees at each end of the turn that are left to the adjoining leg, which rounds them off. */
const LEG_SWEEP = 25;
const MIN_SWEEP = 10;

function chooseRadius({ obstacle, ring }: PassageContext): number {
  const halfLength = OBSTACLE_SPECS[obstacle.kind].along / 2;
  const maxClearance = getDistanceToRingEdge(obstacle, ring) - RING_MARGIN - halfLength;
  return halfLength + clamp(maxClearance, CLEARANCE_RANGE.min, CLEARANCE_RANGE.max);
}

/** Follows the course's own turn, except that a nearly straight pass avoids the ring's edge. */
function chooseTurnSign(context: PassageContext, radius: number): TurnSign {
  const { heading, turn, turnSign } = getCenterTurn(context);
  const passingPoint = movePoint(context.obstacle, heading - 90 * turnSign, radius);
  const isSideBlocked =
    Math.abs(turn) <= STRAIGHT_AHEAD_TOLERANCE &&
    getDistanceToRingEdge(passingPoint, context.ring) < 0;
  if (!isSideBlocked) return turnSign;
  return turnSign === 1 ? -1 : 1;
}

/** Follows a circle around a barrel or gate, which stays on the inside of the turn. */
export function createAroundShape(context: PassageContext): PassageShape {
  const { obstacle, origin, target } = context;
  const { heading, turn } = getCenterTurn(context);
  const radius = chooseRadius(context);
  const turnSign = TURN_SIGNS[context.entry.turnDirection] ?? chooseTurnSign(context, radius);

  // The dog aims at the circle's tangent, not at the centre, which widens the turn at both ends.
  const [entryWidening, exitWidening] = [origin, target].map((point) =>
    point ? convertToDegrees(Math.atan2(radius, getDistance(point, obstacle))) : LEG_SWEEP,
  );
  const fullSweep = applyTurnSign(turn, turnSign) * turnSign + entryWidening + exitWidening;
  const sweep = Math.max(MIN_SWEEP, fullSweep - 2 * LEG_SWEEP);
  const entryHeading = heading + turnSign * ((fullSweep - sweep) / 2 - entryWidening);

  const entry = createPose(movePoint(obstacle, entryHeading - 90 * turnSign, radius), entryHeading);
  const length = radius * convertToRadians(sweep);
  return {
    entry,
    exit: advancePose(entry, length, sweep * turnSign),
    points: sampleArc(entry, length, sweep * turnSign),
    requiredExitTurn: 0,
  };
}
