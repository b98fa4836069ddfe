import { getTouchRadius } from '@/components/course-map/camera/touchMetrics';
import type { Obstacle, Point } from '@/domain/course/types';
import { findNearestIndex } from '@/domain/geometry/findNearestIndex';
import { getDistanceToPolygon } from '@/domain/geometry/polygon';
import { getDistance } from '@/domain/geometry/vector';
import { findObstaclesNearPoint } from '@/domain/obstacles/findObstaclesNearPoint';
import { getFootprint } from '@/domain/obstacles/footprint';

import { getSelectionHandles, HANDLE_RADIUS, type SelectionHandle } from '../selectionHandles';
import type { GestureContext } from './types';

/** A touch within this many points of an obstacle is on it, not just near it. */
const DIRECT_HIT_RADIUS = 8;

export function findNearestObstacle(
  { editor, projection }: GestureContext,
  point: Point,
): Obstacle | undefined {
  return findObstaclesNearPoint(editor.course.obstacles, point, getTouchRadius(projection))[0];
}

/** Returns the obstacles directly under the finger, the best pick first. */
export function findStackedObstacles(
  { editor, projection }: GestureContext,
  point: Point,
): Obstacle[] {
  return findObstaclesNearPoint(
    editor.course.obstacles,
    point,
    DIRECT_HIT_RADIUS / projection.scale,
  );
}

/** Returns the metres to the nearest obstacle within reach, or Infinity. */
function getObstacleDistance(context: GestureContext, point: Point): number {
  const obstacle = findNearestObstacle(context, point);
  return obstacle ? getDistanceToPolygon(point, getFootprint(obstacle)) : Infinity;
}

/** Returns the nearest handle within reach, unless an obstacle is nearer than its edge. */
export function findHandle(context: GestureContext, point: Point): SelectionHandle | undefined {
  const { editor, projection } = context;
  const handles = getSelectionHandles(editor, projection);
  const index = findNearestIndex(
    handles.map((handle) => handle.point),
    point,
    getTouchRadius(projection),
  );
  if (index < 0) return undefined;
  const edgeDistance = getDistance(handles[index].point, point) - HANDLE_RADIUS / projection.scale;
  return edgeDistance <= getObstacleDistance(context, point) ? handles[index] : undefined;
}
