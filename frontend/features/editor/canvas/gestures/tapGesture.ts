import { getTouchRadius } from '@/components/course-map/camera/touchMetrics';
import { findTapTarget } from '@/components/course-map/scene/findTapTarget';
import type { MapScene } from '@/components/course-map/scene/types';
import type { Point } from '@/domain/course/types';
import { getDistanceToRingEdge } from '@/domain/geometry/getDistanceToRingEdge';
import { getDistance } from '@/domain/geometry/vector';
import { canSpanTunnel } from '@/domain/obstacles/doObstaclesOverlap';

import { HANDLE_RADIUS } from '../selectionHandles';
import { tapDogPath } from './controlPointGesture';
import { tapEraser } from './eraseGesture';
import { findHandle, findNearestObstacle, findStackedObstacles } from './hitTesting';
import type { GestureContext } from './types';

/** A tap on a drawn handle does nothing. Around it, a tap still places or deselects. */
function isOnHandle(context: GestureContext, point: Point): boolean {
  const handle = findHandle(context, point);
  return !!handle && getDistance(handle.point, point) <= HANDLE_RADIUS / context.projection.scale;
}

function tapToSelect(context: GestureContext, point: Point): void {
  const { editor } = context;
  const { selectedIds } = editor;
  const stackedIds = findStackedObstacles(context, point).map(({ id }) => id);
  if (stackedIds.length === 0 && isOnHandle(context, point)) return;

  const nearestId = findNearestObstacle(context, point)?.id;
  if (nearestId === undefined) {
    if (!context.extendsSelection) editor.clearSelection();
  } else if (context.extendsSelection) {
    editor.toggleSelectedId(nearestId);
  } else {
    const selectedIndex = selectedIds.length === 1 ? stackedIds.indexOf(selectedIds[0]) : -1;
    const nextStackedId = stackedIds[(selectedIndex + 1) % stackedIds.length];
    editor.setSelectedIds([selectedIndex >= 0 ? nextStackedId : nearestId]);
  }
}

/** A tap directly on an obstacle selects it, except that a tunnel goes under a raised plank. */
function tapToPlace(context: GestureContext, point: Point): void {
  const { editor, projection } = context;
  const obstacle = findStackedObstacles(context, point).find(
    ({ kind }) => editor.paletteKind !== 'tunnel' || !canSpanTunnel(kind),
  );
  const distanceOutsideRing = -getDistanceToRingEdge(point, editor.course);

  if (obstacle) editor.setSelectedIds([obstacle.id]);
  else if (distanceOutsideRing > getTouchRadius(projection)) editor.clearSelection();
  else if (!isOnHandle(context, point)) editor.placeObstacle(point);
}

/** Numbers the tapped obstacle or selects the tapped number, whichever is nearer. */
function tapToNumber({ editor }: GestureContext, point: Point, scene: MapScene): void {
  const target = findTapTarget(scene, point);
  if (!target) editor.clearSelection();
  else if (target.number === undefined) editor.numberObstacle(target.obstacleId);
  else editor.setSelectedNumber(target.number);
}

/** Applies a tap at `point` according to the editor's mode. */
export function applyTap(context: GestureContext, point: Point, scene: MapScene): void {
  const { mode, pathTool } = context.editor;
  if (mode === 'select') tapToSelect(context, point);
  else if (mode === 'place') tapToPlace(context, point);
  else if (mode === 'number') tapToNumber(context, point, scene);
  else if (pathTool === 'dog') tapDogPath(context, point);
  else if (pathTool === 'erase') tapEraser(context, point);
}
