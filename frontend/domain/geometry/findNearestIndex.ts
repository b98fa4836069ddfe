import type { Point } from '@/domain/course/types';

import { getDistance } from './vector';

/** Returns the index of the nearest of `candidates` within `radius` of `point`, or -1. */
export function findNearestIndex(
  candidates: readonly Point[],
  point: Point,
  radius: number,
): number {
  const distances = candidates.map((candidate) => getDistance(candidate, point));
  return distances.indexOf(Math.min(radius, ...distances));
}
