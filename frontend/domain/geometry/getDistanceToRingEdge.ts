import type { Point, RingSize } from '@/domain/course/types';

/** Returns a negative distance for a point outside the ring. */
export function getDistanceToRingEdge({ x, y }: Point, ring: RingSize): number {
  return Math.min(x, y, ring.width - x, ring.length - y);
}
