import type { RingSize } from '@/domain/course/types';

/** Returns the smallest size that holds both rings when they share their bottom-left corner. */
export function getEnclosingRingSize(first: RingSize, second: RingSize): RingSize {
  return {
    width: Math.max(first.width, second.width),
    length: Math.max(first.length, second.length),
  };
}

export function areRingSizesEqual(first: RingSize, second: RingSize): boolean {
  return first.width === second.width && first.length === second.length;
}
