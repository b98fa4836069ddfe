import type { Obstacle, Point } from '@/domain/course/types';
import { getAngleDifference } from '@/domain/geometry/angle';
import { doSegmentsCross } from '@/domain/geometry/segment';
import { getHeading } from '@/domain/geometry/vector';
import { getWingTips } from '@/domain/obstacles/footprint';
import type { Leg } from '@/domain/path/types';

/** Returns the signed turn in degrees, left positive, at each inner point of a polyline. */
export function listTurns(points: Point[]): number[] {
  const headings = points.slice(1).map((point, index) => getHeading(points[index], point));
  return headings.slice(1).map((heading, index) => getAngleDifference(headings[index], heading));
}

export function sumTurns(points: Point[]): number {
  return listTurns(points).reduce((total, turn) => total + turn, 0);
}

/** Ignores the leg's first and last segment, which end on a bar. */
export function crossesJump(leg: Leg, jump: Obstacle): boolean {
  const points = leg.points.slice(1, -1);
  return points
    .slice(1)
    .some((point, index) => doSegmentsCross(points[index], point, ...getWingTips(jump)));
}
