import { memoizeWeakly } from '@/domain/cache/memoizeWeakly';
import type { Obstacle, Point } from '@/domain/course/types';
import { getBounds, type Bounds } from '@/domain/geometry/bounds';
import { movePoint, type Pose } from '@/domain/geometry/vector';

import { getCenterLine } from './centerLine';
import { OBSTACLE_SPECS } from './obstacleSpecs';

const CIRCLE_VERTEX_COUNT = 16;

/** Returns the anticlockwise outline of a strip of `width` around `centerLine`. */
export function getStripOutline(centerLine: readonly Pose[], width: number): Point[] {
  const rightSide = centerLine.map((pose) => movePoint(pose, pose.heading - 90, width / 2));
  const leftSide = centerLine.map((pose) => movePoint(pose, pose.heading + 90, width / 2));
  return rightSide.concat(leftSide.reverse());
}

/** Returns the anticlockwise outline from above, in ring coordinates. A bent tunnel's is concave. */
export const getFootprint = memoizeWeakly((obstacle: Obstacle): Point[] => {
  const { across } = OBSTACLE_SPECS[obstacle.kind];
  if (obstacle.kind !== 'barrel') return getStripOutline(getCenterLine(obstacle), across);
  return Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) =>
    movePoint(obstacle, (360 * index) / CIRCLE_VERTEX_COUNT, across / 2),
  );
});

export const getObstacleBounds = memoizeWeakly((obstacle: Obstacle): Bounds =>
  getBounds(getFootprint(obstacle)),
);

/** Returns the outer ends of a jump's wings: left, then right, as seen in the forward direction. */
export function getWingTips(obstacle: Obstacle): [Point, Point] {
  const halfWidth = OBSTACLE_SPECS[obstacle.kind].across / 2;
  return [
    movePoint(obstacle, obstacle.rotation + 90, halfWidth),
    movePoint(obstacle, obstacle.rotation - 90, halfWidth),
  ];
}
