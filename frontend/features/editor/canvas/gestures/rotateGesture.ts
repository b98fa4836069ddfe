import { findObstacles } from '@/domain/course/findObstacles';
import type { Course, Obstacle, Point } from '@/domain/course/types';
import { getSelectionCentroid, rotateObstacles } from '@/domain/editing/transformObstacles';
import { getAngleDifference, normalizeAngle } from '@/domain/geometry/angle';
import { getDistance, getHeading, rotatePoint } from '@/domain/geometry/vector';

import type { SelectionHandle } from '../selectionHandles';
import { createSnapReporter, findSnapValue } from './snapping';
import type { DragFeedback, DragGesture, GestureContext } from './types';

const SNAP_STEP_DEGREES = 15;
const SNAP_TOLERANCE_DEGREES = 3;
/** In metres. */
const UNDERLAY_MATCH_DISTANCE = 0.5;

/** Returns the rotation of the underlay obstacle on which `obstacle` stands. */
function findUnderlayRotation(
  obstacle: Obstacle,
  underlayCourse: Course | null,
): number | undefined {
  return underlayCourse?.obstacles.find(
    (other) =>
      other.kind === obstacle.kind && getDistance(other, obstacle) <= UNDERLAY_MATCH_DISTANCE,
  )?.rotation;
}

function findSnapAngle(angle: number, underlayRotation: number | undefined): number | null {
  const isNearUnderlay =
    underlayRotation !== undefined &&
    Math.abs(getAngleDifference(angle, underlayRotation)) <= SNAP_TOLERANCE_DEGREES;
  return isNearUnderlay
    ? underlayRotation
    : findSnapValue(angle, SNAP_STEP_DEGREES, SNAP_TOLERANCE_DEGREES);
}

/** Turns the selection around its centroid. One obstacle snaps by its heading, a group by its turn. */
export function createRotateGesture(
  { editor, playHaptic }: GestureContext,
  startPoint: Point,
  handle: SelectionHandle,
): DragGesture {
  const { selectedIds } = editor;
  const obstacles = findObstacles(editor.course, selectedIds);
  const pivot = getSelectionCentroid(editor.course, selectedIds);
  const startAngle = obstacles.length === 1 ? obstacles[0].rotation : 0;
  const underlayRotation =
    obstacles.length === 1 ? findUnderlayRotation(obstacles[0], editor.underlayCourse) : undefined;
  const reportSnap = createSnapReporter(playHaptic);
  let previewedTurn: number | null = null;

  function update(point: Point): DragFeedback {
    const freeAngle =
      startAngle + getAngleDifference(getHeading(pivot, startPoint), getHeading(pivot, point));
    const snappedAngle = findSnapAngle(freeAngle, underlayRotation);
    reportSnap(snappedAngle);
    const angle = snappedAngle ?? Math.round(freeAngle);
    const turn = angle - startAngle;
    if (turn !== previewedTurn) {
      editor.previewGesture((course) => rotateObstacles(course, selectedIds, turn));
      previewedTurn = turn;
    }
    return {
      readout: {
        type: 'angle',
        degrees: obstacles.length === 1 ? normalizeAngle(angle) : Math.abs(turn),
      },
      handle: { ...handle, point: rotatePoint(handle.point, pivot, turn) },
    };
  }

  return { update };
}
