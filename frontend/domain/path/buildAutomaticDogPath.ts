import { memoizeByFirstArgument } from '@/domain/cache/memoizeByFirstArgument';
import type { Obstacle } from '@/domain/course/types';
import { joinPolylines } from '@/domain/geometry/polyline';

import { buildLeg } from './buildLeg';
import { COURSE_CACHE_CAPACITY } from './cacheCapacities';
import type { DogPathInput, DogPath, Leg, Passage } from './types';

/** Returns passage, leg, passage and so on, in running order. */
export function interleaveSections(passages: Passage[], legs: Leg[]): (Passage | Leg)[] {
  return passages.flatMap((passage, index) =>
    index < legs.length ? [passage, legs[index]] : [passage],
  );
}

const getDogPath = memoizeByFirstArgument(
  COURSE_CACHE_CAPACITY,
  (passages: Passage[], width: number, length: number, obstacles: Obstacle[]): DogPath => {
    const legs = passages
      .slice(1)
      .map((to, index) => buildLeg(passages[index], to, { width, length, obstacles }));
    const sections = interleaveSections(passages, legs);
    return {
      points: joinPolylines(sections.map((section) => section.points)),
      totalLength: sections.reduce((total, section) => total + section.length, 0),
      legs,
    };
  },
);

export function buildAutomaticDogPath(passages: Passage[], course: DogPathInput): DogPath {
  return getDogPath(passages, course.width, course.length, course.obstacles);
}
