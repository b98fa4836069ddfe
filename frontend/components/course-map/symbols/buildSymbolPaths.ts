import { memoizeWeakly } from '@/domain/cache/memoizeWeakly';
import type { Obstacle, Point } from '@/domain/course/types';
import { addVectors, rotatePoint } from '@/domain/geometry/vector';

import { formatCircle, formatPolygon, formatPolyline } from '../svgPathData';
import { getSymbolShapes } from './obstacleSymbols';
import { PAINT_NAMES, type PaintName } from './paints';
import type { SymbolShape } from './symbolShapes';

type SymbolPath = { paintName: PaintName; pathData: string };

function formatShape(shape: SymbolShape, obstacle: Obstacle): string {
  const convertToRing = (point: Point): Point =>
    rotatePoint(addVectors(obstacle, point), obstacle, obstacle.rotation);
  if (shape.type === 'circle') return formatCircle(convertToRing(shape.center), shape.radius);
  const points = shape.points.map(convertToRing);
  return shape.type === 'polygon' ? formatPolygon(points) : formatPolyline(points);
}

const formatObstacle = memoizeWeakly((obstacle: Obstacle): SymbolPath[] =>
  getSymbolShapes(obstacle).map((shape) => ({
    paintName: shape.paint,
    pathData: formatShape(shape, obstacle),
  })),
);

/** Merges the symbols of `obstacles` into one path per paint, in drawing order. */
export function buildSymbolPaths(obstacles: readonly Obstacle[]): SymbolPath[] {
  const pathDataByPaint: Partial<Record<PaintName, string>> = {};
  for (const { paintName, pathData } of obstacles.flatMap(formatObstacle)) {
    pathDataByPaint[paintName] = (pathDataByPaint[paintName] ?? '') + pathData;
  }
  return PAINT_NAMES.flatMap((paintName) => {
    const pathData = pathDataByPaint[paintName];
    return pathData ? [{ paintName, pathData }] : [];
  });
}
