import type { Point } from '@/domain/course/types';

import { getDistanceToSegment, projectOntoSegment } from './segment';
import { createPose, getDistance, getHeading, interpolatePoints, type Pose } from './vector';

type PolylineProjection = {
  point: Point;
  /** From the projected point to `point`. */
  distance: number;
  /** From the polyline's start to `point`, along the polyline. */
  distanceAlong: number;
};

export function getPolylineLength(points: readonly Point[]): number {
  let length = 0;
  for (let index = 1; index < points.length; index++) {
    length += getDistance(points[index - 1], points[index]);
  }
  return length;
}

/** Returns the point and heading at `distanceAlong`, clamped to the ends. `points` must not be empty. */
export function getPoseAtDistance(points: readonly Point[], distanceAlong: number): Pose {
  let remainingDistance = Math.max(0, distanceAlong);
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1];
    const end = points[index];
    const segmentLength = getDistance(start, end);
    if (remainingDistance < segmentLength || index === points.length - 1) {
      const fraction = remainingDistance < segmentLength ? remainingDistance / segmentLength : 1;
      return createPose(interpolatePoints(start, end, fraction), getHeading(start, end));
    }
    remainingDistance -= segmentLength;
  }
  return createPose(points[0], 0);
}

/** Returns Infinity for an empty polyline. */
export function getDistanceToPolyline(point: Point, points: readonly Point[]): number {
  if (points.length === 1) return getDistance(point, points[0]);
  let minDistance = Infinity;
  for (let index = 1; index < points.length; index++) {
    const distance = getDistanceToSegment(point, points[index - 1], points[index]);
    if (distance < minDistance) minDistance = distance;
  }
  return minDistance;
}

/** Finds the polyline's nearest point to `point`. `points` must not be empty. */
export function projectOntoPolyline(point: Point, points: readonly Point[]): PolylineProjection {
  let nearest = { point: points[0], distance: getDistance(point, points[0]), distanceAlong: 0 };
  let startDistance = 0;
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1];
    const end = points[index];
    const candidate = interpolatePoints(start, end, projectOntoSegment(point, start, end));
    const distance = getDistance(point, candidate);
    if (distance < nearest.distance) {
      const distanceAlong = startDistance + getDistance(start, candidate);
      nearest = { point: candidate, distance, distanceAlong };
    }
    startDistance += getDistance(start, end);
  }
  return nearest;
}

/** Returns the part between two distances along the polyline. `points` must not be empty. */
export function slicePolyline(
  points: readonly Point[],
  startDistance: number,
  endDistance: number,
): Point[] {
  const start = getPoseAtDistance(points, startDistance);
  const end = getPoseAtDistance(points, endDistance);
  const innerPoints: Point[] = [];
  let distanceAlong = 0;
  for (let index = 1; index < points.length - 1; index++) {
    distanceAlong += getDistance(points[index - 1], points[index]);
    if (distanceAlong >= endDistance) break;
    if (distanceAlong > startDistance) innerPoints.push(points[index]);
  }
  return [{ x: start.x, y: start.y }, ...innerPoints, { x: end.x, y: end.y }];
}

/** Concatenates polylines of which each starts at the previous one's last point. */
export function joinPolylines(polylines: readonly (readonly Point[])[]): Point[] {
  const joinedPoints = polylines[0]?.slice(0, 1) ?? [];
  return joinedPoints.concat(...polylines.map((points) => points.slice(1)));
}

/** Ramer-Douglas-Peucker: drops the points that lie within `tolerance` of the result. */
export function simplifyPolyline(points: readonly Point[], tolerance: number): Point[] {
  if (points.length <= 2) return [...points];
  const start = points[0];
  const end = points[points.length - 1];
  let splitIndex = 0;
  let maxDistance = tolerance;
  for (let index = 1; index < points.length - 1; index++) {
    const distance = getDistanceToSegment(points[index], start, end);
    if (distance > maxDistance) {
      maxDistance = distance;
      splitIndex = index;
    }
  }
  if (splitIndex === 0) return [start, end];
  return joinPolylines([
    simplifyPolyline(points.slice(0, splitIndex + 1), tolerance),
    simplifyPolyline(points.slice(splitIndex), tolerance),
  ]);
}
