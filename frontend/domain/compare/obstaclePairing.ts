import { getPlacementKey } from '@/domain/build/getPlacementKey';
import type { Obstacle } from '@/domain/course/types';

export type ObstaclePair = { source: Obstacle; target: Obstacle };
export type SourceOnly = { source: Obstacle; target: null };
export type TargetOnly = { source: null; target: Obstacle };

/** One obstacle across two courses. It is missing from at most one of them. */
export type ObstaclePairing = ObstaclePair | SourceOnly | TargetOnly;

/** Returns the obstacle in the target course, or in the source course if it was removed. */
export function getLatestObstacle(pairing: ObstaclePairing): Obstacle {
  return pairing.target === null ? pairing.source : pairing.target;
}

/** Identifies a pairing. The key changes when either obstacle is moved, turned or reshaped. */
export function getPairingKey({ source, target }: ObstaclePairing): string {
  return [source && getPlacementKey(source), target && getPlacementKey(target)].join('>');
}

/** Returns the `obstacles` that are not the `side` of any of `pairs`. */
export function findUnpairedObstacles(
  obstacles: Obstacle[],
  pairs: ObstaclePair[],
  side: keyof ObstaclePair,
): Obstacle[] {
  const pairedObstacles = new Set(pairs.map((pair) => pair[side]));
  return obstacles.filter((obstacle) => !pairedObstacles.has(obstacle));
}
