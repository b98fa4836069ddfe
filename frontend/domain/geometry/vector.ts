import type { Point } from '@/domain/course/types';

import { convertToDegrees, convertToRadians, normalizeAngle } from './angle';

/** A point with a direction of travel in degrees. */
export type Pose = Point & { heading: number };

export function addVectors(first: Point, second: Point): Point {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractVectors(first: Point, second: Point): Point {
  return { x: first.x - second.x, y: first.y - second.y };
}

export function getDistance(from: Point, to: Point): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** Returns the direction from `from` to `to` in [0, 360), or 0 for coincident points. */
export function getHeading(from: Point, to: Point): number {
  return normalizeAngle(convertToDegrees(Math.atan2(to.y - from.y, to.x - from.x)));
}

/** Returns the point `distance` away in direction `heading`. A negative `distance` goes backwards. */
export function movePoint(point: Point, heading: number, distance: number): Point {
  const radians = convertToRadians(heading);
  return { x: point.x + Math.cos(radians) * distance, y: point.y + Math.sin(radians) * distance };
}

/** Rotates `point` anticlockwise around `pivot`. */
export function rotatePoint(point: Point, pivot: Point, degrees: number): Point {
  const radians = convertToRadians(degrees);
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  const { x, y } = subtractVectors(point, pivot);
  return { x: pivot.x + x * cosine - y * sine, y: pivot.y + x * sine + y * cosine };
}

export function interpolatePoints(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Returns the mean of `points`, which must not be empty. */
export function getCentroid(points: readonly Point[]): Point {
  const sum = points.reduce(addVectors, { x: 0, y: 0 });
  return { x: sum.x / points.length, y: sum.y / points.length };
}

export function createPose(point: Point, heading: number): Pose {
  return { x: point.x, y: point.y, heading: normalizeAngle(heading) };
}
