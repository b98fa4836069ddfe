import type { Point } from '@/domain/course/types';

/** Returns the position in [0, 1] of the segment's nearest point to `point`. */
export function projectOntoSegment(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const dotProduct = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  if (dotProduct <= 0) return 0;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  return dotProduct >= squaredLength ? 1 : dotProduct / squaredLength;
}

export function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const fraction = projectOntoSegment(point, start, end);
  const deltaX = start.x + (end.x - start.x) * fraction - point.x;
  const deltaY = start.y + (end.y - start.y) * fraction - point.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

function isLeftOfLine(point: Point, start: Point, end: Point): boolean {
  return (end.x - start.x) * (point.y - start.y) > (end.y - start.y) * (point.x - start.x);
}

/** Collinear segments do not count as crossing. */
export function doSegmentsCross(
  firstStart: Point,
  firstEnd: Point,
  secondStart: Point,
  secondEnd: Point,
): boolean {
  return (
    isLeftOfLine(firstStart, secondStart, secondEnd) !==
      isLeftOfLine(firstEnd, secondStart, secondEnd) &&
    isLeftOfLine(secondStart, firstStart, firstEnd) !==
      isLeftOfLine(secondEnd, firstStart, firstEnd)
  );
}
