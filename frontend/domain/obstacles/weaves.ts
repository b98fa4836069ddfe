import type { Obstacle, Point } from '@/domain/course/types';
import { roundToMillimetre } from '@/domain/units/conversion';

import { getCenterLinePose, getObstacleLength } from './centerLine';

const WEAVE_POLE_SPACING = 0.6;

export const WEAVE_POLE_COUNT_RANGE = { min: 2, max: 12 } as const;

export function getWeavePoleCount(weaves: Obstacle): number {
  return Math.round(getObstacleLength(weaves) / WEAVE_POLE_SPACING) + 1;
}

/** Returns the `length` to store for weaves of `poleCount` poles. */
export function getWeaveLength(poleCount: number): number {
  return roundToMillimetre((poleCount - 1) * WEAVE_POLE_SPACING);
}

export function getWeavePoles(weaves: Obstacle): Point[] {
  const poleCount = getWeavePoleCount(weaves);
  return Array.from({ length: poleCount }, (_, index) =>
    getCenterLinePose(weaves, index / (poleCount - 1)),
  );
}
