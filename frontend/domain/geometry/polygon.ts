import type { Point } from '@/domain/course/types';

import { getDistanceToPolyline } from './polyline';
import { getDistance } from './vector';

/** Coordinates are stored to the millimetre, so a smaller penetration is rounding error. */
const CONTACT_TOLERANCE = 0.002;

/** Even-odd rule. The polygon closes implicitly and may be concave or self-intersecting. */
export function isPointInPolygon(point: Point, polygon: readonly Point[]): boolean {
  let isInside = false;
  for (let index = 0; index < polygon.length; index++) {
    const start = polygon[index];
    const end = polygon[(index + 1) % polygon.length];
    if (start.y > point.y === end.y > point.y) continue;
    const crossingX = start.x + ((point.y - start.y) / (end.y - start.y)) * (end.x - start.x);
    if (point.x < crossingX) isInside = !isInside;
  }
  return isInside;
}

/** Returns 0 for a point inside `polygon`. */
export function getDistanceToPolygon(point: Point, polygon: readonly Point[]): number {
  return isPointInPolygon(point, polygon)
    ? 0
    : getDistanceToPolyline(point, [...polygon, polygon[0]]);
}

function hasSeparatingEdge(polygon: readonly Point[], otherPolygon: readonly Point[]): boolean {
  return polygon.some((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    const edgeLength = getDistance(start, end);
    if (edgeLength === 0) return false;
    return otherPolygon.every(({ x, y }) => {
      const crossProduct = (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x);
      return crossProduct / edgeLength <= CONTACT_TOLERANCE;
    });
  });
}

/** Both polygons must be convex and anticlockwise. Polygons that only touch do not overlap. */
export function doConvexPolygonsOverlap(
  first: readonly Point[],
  second: readonly Point[],
): boolean {
  return !hasSeparatingEdge(first, second) && !hasSeparatingEdge(second, first);
}
