/** Metres. */
const POSITION_TOLERANCE = 0.1;
/** Degrees. */
const ANGLE_TOLERANCE = 5;
/** Keeps a value that is exactly at a limit within it, despite binary floating-point error. */
const FLOATING_POINT_EPSILON = 1e-9;

export function exceedsLimit(value: number, limit: number): boolean {
  return Math.abs(value) > limit + FLOATING_POINT_EPSILON;
}

export function exceedsPositionTolerance(distance: number): boolean {
  return exceedsLimit(distance, POSITION_TOLERANCE);
}

export function exceedsAngleTolerance(degrees: number): boolean {
  return exceedsLimit(degrees, ANGLE_TOLERANCE);
}
