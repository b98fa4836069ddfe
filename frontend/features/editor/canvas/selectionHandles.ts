import type { Projection } from '@/domain/camera/projection';
import { findObstacles } from '@/domain/course/findObstacles';
import type { Obstacle, Point, RingSize } from '@/domain/course/types';
import { getGroupBounds } from '@/domain/editing/clampToRing';
import { clampPointToRing } from '@/domain/geometry/clampPointToRing';
import { getDistanceToRingEdge } from '@/domain/geometry/getDistanceToRingEdge';
import { movePoint } from '@/domain/geometry/vector';
import {
  getCenterLinePose,
  getObstacleCurve,
  getObstacleLength,
} from '@/domain/obstacles/centerLine';
import { OBSTACLE_SPECS } from '@/domain/obstacles/obstacleSpecs';

import type { EditorState } from '../store/editorState';

export type HandleType = 'move' | 'rotate' | 'bend' | 'length';

export type SelectionHandle = { type: HandleType; point: Point };

/** The drawn radius in points. The touch target is larger. */
export const HANDLE_RADIUS = 13;

/** Points from the selection's edge to a handle's centre. */
const HANDLE_GAP = 32;

/** Returns a position beyond each of the four sides of `obstacle`. */
function getSidePositions(
  obstacle: Obstacle,
  gap: number,
): Record<'front' | 'back' | 'left' | 'right', Point> {
  const entry = getCenterLinePose(obstacle, 0);
  const exit = getCenterLinePose(obstacle, 1);
  const sideDistance = OBSTACLE_SPECS[obstacle.kind].across / 2 + gap;
  return {
    front: movePoint(exit, exit.heading, gap),
    back: movePoint(entry, entry.heading, -gap),
    left: movePoint(obstacle, obstacle.rotation + 90, sideDistance),
    right: movePoint(obstacle, obstacle.rotation - 90, sideDistance),
  };
}

function listTunnelHandles(tunnel: Obstacle, gap: number): SelectionHandle[] {
  const { front, back, left, right } = getSidePositions(tunnel, gap);
  const [outer, inner] = getObstacleCurve(tunnel) > 0 ? [right, left] : [left, right];
  return [
    { type: 'rotate', point: back },
    { type: 'length', point: front },
    { type: 'bend', point: outer },
    { type: 'move', point: inner },
  ];
}

/** Returns positions around `obstacles`, the most suitable for the rotate handle first. */
function listHandlePositions(obstacles: Obstacle[], gap: number): Point[] {
  if (obstacles.length === 1) {
    const [obstacle] = obstacles;
    const { front, back, left, right } = getSidePositions(obstacle, gap);
    const isLong = getObstacleLength(obstacle) > OBSTACLE_SPECS[obstacle.kind].across;
    return isLong ? [front, left, right, back] : [right, left, front, back];
  }
  const { minX, minY, maxX, maxY } = getGroupBounds(obstacles);
  return [
    { x: maxX + gap, y: (minY + maxY) / 2 },
    { x: minX - gap, y: (minY + maxY) / 2 },
    { x: (minX + maxX) / 2, y: maxY + gap },
    { x: (minX + maxX) / 2, y: minY - gap },
  ];
}

function listHandles(obstacles: Obstacle[], ring: RingSize, gap: number): SelectionHandle[] {
  if (obstacles.length === 0) return [];
  if (obstacles.length === 1 && obstacles[0].kind === 'tunnel')
    return listTunnelHandles(obstacles[0], gap);

  const getOverhang = (point: Point): number => Math.max(0, -getDistanceToRingEdge(point, ring));
  const [rotatePosition, movePosition] = listHandlePositions(obstacles, gap).sort(
    (first, second) => getOverhang(first) - getOverhang(second),
  );
  return [
    { type: 'rotate', point: rotatePosition },
    { type: 'move', point: movePosition },
  ];
}

/** Returns the handles of the selection. They stay in the ring, so that a fitted view shows them. */
export function getSelectionHandles(
  { course, selectedIds, mode }: Pick<EditorState, 'course' | 'selectedIds' | 'mode'>,
  projection: Projection,
): SelectionHandle[] {
  if (mode !== 'select' && mode !== 'place') return [];
  const obstacles = findObstacles(course, selectedIds);
  return listHandles(obstacles, course, HANDLE_GAP / projection.scale).map(({ type, point }) => ({
    type,
    point: clampPointToRing(point, course),
  }));
}
