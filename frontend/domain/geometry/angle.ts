/** Angles are in degrees, anticlockwise from +x, unless a name says radians. */

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the equivalent angle in [0, 360). Never returns -0. */
export function normalizeAngle(degrees: number): number {
  const remainder = degrees % 360;
  return remainder < 0 ? (remainder + 360) % 360 : remainder + 0;
}

/** Returns the shortest signed turn from `fromDegrees` to `toDegrees`, in (-180, 180], left positive. */
export function getAngleDifference(fromDegrees: number, toDegrees: number): number {
  const difference = normalizeAngle(toDegrees - fromDegrees);
  return difference > 180 ? difference - 360 : difference;
}

/** Rounds to 0.01°, which is about a millimetre at the end of a dog walk. Never returns -0. */
export function roundAngle(degrees: number): number {
  return Math.round(degrees * 100) / 100 + 0;
}

/** Returns the rounded equivalent in [0, 360). */
export function roundRotation(degrees: number): number {
  return roundAngle(normalizeAngle(degrees)) % 360;
}
