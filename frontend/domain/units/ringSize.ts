import type { RingSize, Units } from '@/domain/course/types';

import { convertToMetres, roundToMillimetre } from './conversion';

type SideRange = { min: number; max: number };
export type RingSide = keyof RingSize;

/** In the unit of the key. `width` is the longer side. */
export const RING_SIZE_LIMITS: Record<Units, Record<RingSide, SideRange>> = {
  m: { width: { min: 10, max: 60 }, length: { min: 10, max: 40 } },
  ft: { width: { min: 30, max: 180 }, length: { min: 30, max: 120 } },
};

/** Returns the range for each typed side. The longer one is the width, whichever field holds it. */
export function getSideRanges(
  typedSides: Record<RingSide, number | null>,
  units: Units,
): Record<RingSide, SideRange> {
  const limits = RING_SIZE_LIMITS[units];
  const areSidesSwapped = (typedSides.length ?? 0) > (typedSides.width ?? 0);
  return areSidesSwapped ? { width: limits.length, length: limits.width } : limits;
}

/** Converts two sides given in `units` to metres, with the longer one as the width. */
export function createRingSize(firstSide: number, secondSide: number, units: Units): RingSize {
  return {
    width: roundToMillimetre(convertToMetres(Math.max(firstSide, secondSide), units)),
    length: roundToMillimetre(convertToMetres(Math.min(firstSide, secondSide), units)),
  };
}
