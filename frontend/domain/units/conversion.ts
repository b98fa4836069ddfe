import type { Units } from '@/domain/course/types';

const METRES_PER_UNIT: Record<Units, number> = { m: 1, ft: 0.3048 };
/** Distances are shown to 0.1 m or 0.5 ft. */
const DISPLAY_STEPS_PER_UNIT: Record<Units, number> = { m: 10, ft: 2 };
/** Makes an exact half step round up despite binary floating-point error. */
const ROUNDING_EPSILON = 1e-9;

export function convertToMetres(value: number, units: Units): number {
  return value * METRES_PER_UNIT[units];
}

export function convertFromMetres(metres: number, units: Units): number {
  return metres / METRES_PER_UNIT[units];
}

/** Never returns -0, which does not survive a JSON round trip. */
export function roundToMillimetre(metres: number): number {
  return Math.round(metres * 1000) / 1000 + 0;
}

/** Converts `metres` to `units`, rounded to 0.1 m or 0.5 ft. Never returns -0. */
export function roundDistance(metres: number, units: Units): number {
  const stepsPerUnit = DISPLAY_STEPS_PER_UNIT[units];
  const stepCount = convertFromMetres(Math.abs(metres), units) * stepsPerUnit;
  return (Math.sign(metres) * Math.round(stepCount + ROUNDING_EPSILON)) / stepsPerUnit + 0;
}

/** Converts metres, or metres per second, to `units` with the two decimals that a field shows. */
export function convertToFieldValue(metres: number, units: Units): number {
  return Number(convertFromMetres(metres, units).toFixed(2));
}
