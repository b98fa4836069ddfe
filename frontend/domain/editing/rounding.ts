import type { Point } from '@/domain/course/types';
import { normalizeAngle } from '@/domain/geometry/angle';
import { roundToMillimetre } from '@/domain/units/conversion';

export function roundPoint({ x, y }: Point): Point {
  return { x: roundToMillimetre(x), y: roundToMillimetre(y) };
}

/** Rounds to 0.01°, which is about a millimetre at the end of a dog walk. Never returns -0. */
export function roundAngle(degrees: number): number {
  return Math.round(degrees * 100) / 100 + 0;
}

/** Returns the rounded equivalent in [0, 360). */
export function roundRotation(degrees: number): number {
  return roundAngle(normalizeAngle(degrees)) % 360;
}
