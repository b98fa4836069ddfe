import type { TurnDirection } from '@/domain/course/types';

/** 1 turns left (anticlockwise) and -1 turns right. */
export type TurnSign = 1 | -1;

export const BOTH_TURN_SIGNS: TurnSign[] = [1, -1];

export const TURN_SIGNS: Record<TurnDirection, TurnSign | null> = {
  auto: null,
  left: 1,
  right: -1,
};

/** Within this many degrees of straight ahead, either side can be taken without a loop. */
export const STRAIGHT_AHEAD_TOLERANCE = 30;

/** Returns the signed `turn`, taken the long way round if `turnSign` asks for the other side. */
export function applyTurnSign(turn: number, turnSign: TurnSign | null): number {
  const isOtherSide = turnSign !== null && turn * turnSign < -STRAIGHT_AHEAD_TOLERANCE;
  return isOtherSide ? turn + 360 * turnSign : turn;
}
