import { normalizeAngle } from '@/domain/geometry/angle';

/** Rounds to 0.01°, which is about a millimetre at the end of a dog walk. Never returns -0. */
export function roundAngle(degrees: number): number {
  return Math.round(degrees * 100) / 100 + 0;
}

/** Returns the rounded equivalent in [0, 360). */
export function roundRotation(degrees: number): number {
  return roundAngle(normalizeAngle(degrees)) % 360;
}
