import { findObstacles } from '@/domain/course/findObstacles';
import type { Course, Obstacle, Point, RingSize } from '@/domain/course/types';

import { clampTranslation, getGroupBounds, translateWithinRing } from './clampToRing';
import { assertWithinLimit } from './EditRefusedError';

const X_OFFSETS = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
];
const Y_OFFSETS = [
  { x: 0, y: 1 },
  { x: 0, y: -1 },
];

/** Prefers the group's narrower axis, so that the copy of a plank lies beside the original. */
function chooseOffset(obstacles: Obstacle[], ring: RingSize): Point {
  const bounds = getGroupBounds(obstacles);
  const isNarrowerInX = bounds.maxX - bounds.minX <= bounds.maxY - bounds.minY;
  const offsets = isNarrowerInX ? [...X_OFFSETS, ...Y_OFFSETS] : [...Y_OFFSETS, ...X_OFFSETS];
  const unclampedOffset = offsets.find((offset) => {
    const { x, y } = clampTranslation(bounds, offset, ring);
    return x === offset.x && y === offset.y;
  });
  return unclampedOffset ?? offsets[0];
}

/** Appends unnumbered copies 1 m from the originals, on a side where the ring has room. */
export function copyObstacles(
  course: Course,
  obstacleIds: readonly string[],
  createId: () => string,
): Course {
  const originals = findObstacles(course, obstacleIds);
  if (originals.length === 0) return course;
  assertWithinLimit('obstacleCount', course.obstacles.length + originals.length);

  const copies = originals.map((obstacle) => ({ ...obstacle, id: createId() }));
  const movedCopies = translateWithinRing(copies, chooseOffset(originals, course), course);
  return { ...course, obstacles: [...course.obstacles, ...movedCopies] };
}
