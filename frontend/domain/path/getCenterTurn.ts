import { getAngleDifference } from '@/domain/geometry/angle';
import { getHeading } from '@/domain/geometry/vector';

import type { PassageContext } from './passageContext';
import { applyTurnSign, type TurnSign } from './turnSigns';

type CenterTurn = {
  /** The heading of the straight line into the obstacle's centre. */
  heading: number;
  /** Degrees, left positive, from `heading` to the straight line that leaves the centre. */
  turn: number;
  turnSign: TurnSign;
};

/** Degrees. A turn this close to straight ahead or straight back has no side. */
const SIDE_TOLERANCE = 1;

/**
 * Returns the turn at a barrel, gate or table. Where the straight lines have no side, as from a hoop
 * round a barrel and back to that hoop, the directions in which the neighbours are taken decide.
 */
export function getCenterTurn({ obstacle, origin, target }: PassageContext): CenterTurn {
  const targetHeading = target && getHeading(obstacle, target);
  const heading = origin ? getHeading(origin, obstacle) : (targetHeading ?? obstacle.rotation);
  const outgoingHeading = targetHeading ?? heading;
  const turn = getAngleDifference(heading, outgoingHeading);

  const hasSide = Math.abs(turn) > SIDE_TOLERANCE && Math.abs(turn) < 180 - SIDE_TOLERANCE;
  const neighborTurn =
    getAngleDifference(origin?.heading ?? heading, heading) +
    getAngleDifference(outgoingHeading, target?.heading ?? outgoingHeading);
  const turnSign = (hasSide ? turn : neighborTurn) < -SIDE_TOLERANCE ? -1 : 1;
  return { heading, turn: applyTurnSign(turn, turnSign), turnSign };
}
