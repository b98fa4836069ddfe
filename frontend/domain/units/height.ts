import type { Units } from '@/domain/course/types';

const CENTIMETRES_PER_HEIGHT_UNIT: Record<Units, number> = { m: 1, ft: 2.54 };

export const HEIGHT_UNIT_SYMBOLS: Record<Units, string> = { m: 'cm', ft: 'in' };

/** Converts a jump height typed in centimetres (`units` m) or inches (`units` ft). */
export function convertHeightToCentimetres(height: number, units: Units): number {
  return Math.round(height * CENTIMETRES_PER_HEIGHT_UNIT[units] * 100) / 100;
}

/** Returns centimetres (`units` m) or inches (`units` ft), rounded to 0.1. */
export function convertHeightFromCentimetres(heightCm: number, units: Units): number {
  return Math.round((heightCm / CENTIMETRES_PER_HEIGHT_UNIT[units]) * 10) / 10;
}
