import { memoizeByFirstArgument } from '@/domain/cache/memoizeByFirstArgument';
import type { RingSize } from '@/domain/course/types';
import { joinPolylines } from '@/domain/geometry/polyline';

import { buildLeg } from './buildLeg';
import { COURSE_CACHE_CAPACITY, ENTRY_CACHE_CAPACITY } from './cacheCapacities';
import type { DogPath, Leg, Passage } from './types';

const getLeg = memoizeByFirstArgument(
  ENTRY_CACHE_CAPACITY,
  (from: Passage, to: Passage, width: number, length: number): Leg =>
    buildLeg(from, to, { width, length }),
);

/** Returns passage, leg, passage and so on, in running order. */
export function interleaveSections(passages: Passage[], legs: Leg[]): (Passage | Leg)[] {
  return passages.flatMap((passage, index) =>
    index < legs.length ? [passage, legs[index]] : [passage],
  );
}

const getDogPath = memoizeByFirstArgument(
  COURSE_CACHE_CAPACITY,
  (passages: Passage[], width: number, length: number): DogPath => {
    const legs = passages.slice(1).map((to, index) => getLeg(passages[index], to, width, length));
    const sections = interleaveSections(passages, legs);
    return {
      points: joinPolylines(sections.map((section) => section.points)),
      totalLength: sections.reduce((total, section) => total + section.length, 0),
      legs,
    };
  },
);

export function buildAutomaticDogPath(passages: Passage[], ring: RingSize): DogPath {
  return getDogPath(passages, ring.width, ring.length);
}
