import type { Obstacle, Point, RingSize } from '@/domain/course/types';
import { getBounds, type Bounds } from '@/domain/geometry/bounds';
import { clamp } from '@/domain/geometry/clamp';
import { roundPoint } from '@/domain/geometry/roundPoint';
import { addVectors } from '@/domain/geometry/vector';
import { getFootprint } from '@/domain/obstacles/footprint';

import { EditRefusedError } from './EditRefusedError';

/** Absorbs the millimetre rounding of a group that touches two opposite edges. */
const FIT_TOLERANCE = 0.001;

export function getGroupBounds(obstacles: readonly Obstacle[]): Bounds {
  return getBounds(obstacles.flatMap((obstacle) => getFootprint(obstacle)));
}

function clampOffset(offset: number, minOffset: number, maxOffset: number): number {
  if (minOffset - maxOffset > FIT_TOLERANCE) throw new EditRefusedError('doesNotFit');
  return minOffset > maxOffset ? (minOffset + maxOffset) / 2 : clamp(offset, minOffset, maxOffset);
}

/** Returns the translation nearest to `delta` that puts `bounds` inside the ring. */
export function clampTranslation(bounds: Bounds, delta: Point, ring: RingSize): Point {
  return roundPoint({
    x: clampOffset(delta.x, -bounds.minX, ring.width - bounds.maxX),
    y: clampOffset(delta.y, -bounds.minY, ring.length - bounds.maxY),
  });
}

export function translateObstacles(obstacles: Obstacle[], translation: Point): Obstacle[] {
  if (translation.x === 0 && translation.y === 0) return obstacles;
  return obstacles.map((obstacle) => ({
    ...obstacle,
    ...roundPoint(addVectors(obstacle, translation)),
  }));
}

/** Translates `obstacles` rigidly by the vector nearest to `delta` that keeps every footprint inside. */
export function translateWithinRing(
  obstacles: Obstacle[],
  delta: Point,
  ring: RingSize,
): Obstacle[] {
  return translateObstacles(obstacles, clampTranslation(getGroupBounds(obstacles), delta, ring));
}

/** Shifts `obstacles` rigidly by the least distance that puts every footprint inside the ring. */
export function clampToRing(obstacles: Obstacle[], ring: RingSize): Obstacle[] {
  return translateWithinRing(obstacles, { x: 0, y: 0 }, ring);
}
