import type { Point } from '@/domain/course/types';
import { roundToMillimetre } from '@/domain/units/conversion';

/** Returns a plain point at the precision at which coordinates are stored. */
export function roundPoint({ x, y }: Point): Point {
  return { x: roundToMillimetre(x), y: roundToMillimetre(y) };
}
