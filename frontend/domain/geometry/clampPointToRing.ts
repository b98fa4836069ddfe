import type { Point, RingSize } from '@/domain/course/types';

import { clamp } from './clamp';
import { roundPoint } from './roundPoint';

/** Returns the nearest point inside the ring, rounded to the millimetre. */
export function clampPointToRing({ x, y }: Point, ring: RingSize): Point {
  return roundPoint({ x: clamp(x, 0, ring.width), y: clamp(y, 0, ring.length) });
}
