import { findObstacles } from '@/domain/course/findObstacles';
import type { Point } from '@/domain/course/types';

import type { SelectionHandle } from '../selectionHandles';
import { createBendTunnelGesture } from './bendTunnelGesture';
import { createControlPointGesture } from './controlPointGesture';
import { createDrawStrokeGesture } from './drawStrokeGesture';
import { createEraseGesture } from './eraseGesture';
import { findHandle, findNearestObstacle, findStackedObstacles } from './hitTesting';
import { createLassoGesture } from './lassoGesture';
import { createMoveGesture } from './moveGesture';
import { createResizeTunnelGesture } from './resizeTunnelGesture';
import { createRotateGesture } from './rotateGesture';
import type { DragGesture, GestureContext } from './types';

function createHandleGesture(
  context: GestureContext,
  point: Point,
  handle: SelectionHandle,
): DragGesture {
  const { course, selectedIds } = context.editor;
  const [obstacle] = findObstacles(course, selectedIds);
  switch (handle.type) {
    case 'move':
      return createMoveGesture(context, point, selectedIds);
    case 'rotate':
      return createRotateGesture(context, point, handle);
    case 'bend':
      return createBendTunnelGesture(context, point, obstacle);
    case 'length':
      return createResizeTunnelGesture(context, point, obstacle);
  }
}

function createObstacleGesture(context: GestureContext, point: Point): DragGesture | null {
  const handle = findHandle(context, point);
  if (handle) return createHandleGesture(context, point, handle);

  const { editor } = context;
  const { selectedIds } = editor;
  const obstacle =
    findStackedObstacles(context, point).find(({ id }) => selectedIds.includes(id)) ??
    findNearestObstacle(context, point);
  if (!obstacle) return null;
  if (selectedIds.includes(obstacle.id)) return createMoveGesture(context, point, selectedIds);

  const obstacleIds = context.extendsSelection ? [...selectedIds, obstacle.id] : [obstacle.id];
  editor.setSelectedIds(obstacleIds);
  return createMoveGesture(context, point, obstacleIds);
}

/** Returns the edit for a one-finger drag from `point`, or null if the drag pans the view. */
export function createDragGesture(context: GestureContext, point: Point): DragGesture | null {
  const { mode, pathTool } = context.editor;
  if (mode === 'select')
    return createObstacleGesture(context, point) ?? createLassoGesture(context, point);
  if (mode === 'place') return createObstacleGesture(context, point);
  if (mode === 'number') return null;
  if (pathTool === 'dog') return createControlPointGesture(context, point);
  if (pathTool === 'erase') return createEraseGesture(context, point);
  return createDrawStrokeGesture(context, point, pathTool);
}
