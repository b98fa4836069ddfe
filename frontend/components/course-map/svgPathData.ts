import type { Projection } from '@/domain/camera/projection';
import type { Point } from '@/domain/course/types';

/** The six values of an SVG `matrix()` transform. */
export type Matrix = [number, number, number, number, number, number];

export const IDENTITY_MATRIX: Matrix = [1, 0, 0, 1, 0, 0];

// Path data is in whole ring millimetres, so that it stays valid at every zoom and can be cached.
const UNITS_PER_METRE = 1000;

export function convertToPathUnits(metres: number): number {
  return Math.round(metres * UNITS_PER_METRE);
}

/** Returns the length of one screen point in the units of path data. */
export function getPathUnitsPerPoint(projection: Projection): number {
  return UNITS_PER_METRE / projection.scale;
}

/** Returns the `transform` that projects path data. */
export function getPathTransform({ scale, origin, isRotated }: Projection): Matrix {
  const factor = scale / UNITS_PER_METRE;
  return isRotated
    ? [0, -factor, -factor, 0, origin.screenX, origin.screenY]
    : [factor, 0, 0, -factor, origin.screenX, origin.screenY];
}

export function formatPolyline(points: Point[]): string {
  let pathData = '';
  for (const { x, y } of points) {
    pathData += `${pathData ? 'L' : 'M'}${convertToPathUnits(x)} ${convertToPathUnits(y)}`;
  }
  return pathData;
}

export function formatPolygon(points: Point[]): string {
  return `${formatPolyline(points)}Z`;
}

export function formatCircle(center: Point, radius: number): string {
  const pathRadius = convertToPathUnits(radius);
  const halfCircle = `a${pathRadius} ${pathRadius} 0 1 1 `;
  const start = formatPolyline([{ x: center.x - radius, y: center.y }]);
  return `${start}${halfCircle}${2 * pathRadius} 0${halfCircle}${-2 * pathRadius} 0Z`;
}
