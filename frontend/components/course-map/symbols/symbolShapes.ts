import type { Point } from '@/domain/course/types';

import type { PaintName } from './paints';

/** In metres from the obstacle's centre: x is along the direction of travel, and y is to its left. */
export type SymbolShape = { paint: PaintName } & (
  | { type: 'polygon' | 'polyline'; points: Point[] }
  | { type: 'circle'; center: Point; radius: number }
);

type Coordinates = [along: number, across: number];

function convertToPoints(coordinates: Coordinates[]): Point[] {
  return coordinates.map(([x, y]) => ({ x, y }));
}

/** `vertices` must be anticlockwise, or two overlapping shapes of one paint leave a hole. */
export function createPolygon(paint: PaintName, ...vertices: Coordinates[]): SymbolShape {
  return { paint, type: 'polygon', points: convertToPoints(vertices) };
}

export function createLine(paint: PaintName, ...vertices: Coordinates[]): SymbolShape {
  return { paint, type: 'polyline', points: convertToPoints(vertices) };
}

/** A line of `width` across the direction of travel. */
export function createCrossLine(paint: PaintName, along: number, width: number): SymbolShape {
  return createLine(paint, [along, -width / 2], [along, width / 2]);
}

export function createCircle(paint: PaintName, [x, y]: Coordinates, radius: number): SymbolShape {
  return { paint, type: 'circle', center: { x, y }, radius };
}

export function createRectangle(
  paint: PaintName,
  center: Coordinates,
  size: Coordinates,
): SymbolShape {
  const [minX, maxX] = [center[0] - size[0] / 2, center[0] + size[0] / 2];
  const [minY, maxY] = [center[1] - size[1] / 2, center[1] + size[1] / 2];
  return createPolygon(paint, [minX, minY], [maxX, minY], [maxX, maxY], [minX, maxY]);
}

/** A triangle that points in the direction of travel. */
export function createArrowhead(along: number, length: number, width: number): SymbolShape {
  const base = along - length / 2;
  return createPolygon('solid', [base, -width / 2], [base + length, 0], [base, width / 2]);
}

/** Returns `shape` and its copy turned by 180° around the obstacle's centre. */
export function createOppositePair(shape: SymbolShape): SymbolShape[] {
  const negatePoint = ({ x, y }: Point): Point => ({ x: -x, y: -y });
  return shape.type === 'circle'
    ? [shape, { ...shape, center: negatePoint(shape.center) }]
    : [shape, { ...shape, points: shape.points.map(negatePoint) }];
}
