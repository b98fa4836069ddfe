import { getTouchRadius } from '@/components/course-map/camera/touchMetrics';
import type { Course, Point } from '@/domain/course/types';
import { findNearestIndex } from '@/domain/geometry/findNearestIndex';
import { projectOntoPolyline } from '@/domain/geometry/polyline';
import { addVectors, subtractVectors } from '@/domain/geometry/vector';
import { buildDogPath } from '@/domain/path/buildDogPath';
import {
  findControlPointInsertionIndex,
  getDogPathControlPoints,
  insertControlPoint,
  moveControlPoint,
} from '@/domain/path/manualDogPath';

import type { DragGesture, GestureContext } from './types';

/** A control point, or with `isNew` the position and index at which to insert one. */
type ControlPointTarget = { point: Point; index: number; isNew: boolean };

/** Picks the control point within reach of `point`, or else the nearest position on the path. */
function pickControlPoint(
  { editor, projection }: GestureContext,
  point: Point,
): ControlPointTarget | null {
  const { course, visiblePaths } = editor;
  const setNo = course.activeSet;
  const controlPoints = getDogPathControlPoints(course, setNo);
  if (!visiblePaths.dog || controlPoints.length === 0) return null;

  const touchRadius = getTouchRadius(projection);
  const index = findNearestIndex(controlPoints, point, touchRadius);
  if (index >= 0) return { point: controlPoints[index], index, isNew: false };

  const nearest = projectOntoPolyline(point, buildDogPath(course, setNo).points);
  if (nearest.distance > touchRadius) return null;
  return {
    point: nearest.point,
    index: findControlPointInsertionIndex(course, setNo, nearest.point),
    isNew: true,
  };
}

function ensureControlPoint(course: Course, { point, isNew }: ControlPointTarget): Course {
  return isNew ? insertControlPoint(course, course.activeSet, point) : course;
}

/** Selects the control point at `point`, or adds one to the path there. */
export function tapDogPath(context: GestureContext, point: Point): void {
  const { editor, playHaptic } = context;
  const target = pickControlPoint(context, point);
  if (target?.isNew) {
    if (!editor.applyEdit((course) => ensureControlPoint(course, target))) return;
    playHaptic();
  }
  editor.setSelectedControlPointIndex(target?.index ?? null);
}

/** Returns null if `startPoint` is not on the dog path. */
export function createControlPointGesture(
  context: GestureContext,
  startPoint: Point,
): DragGesture | null {
  const target = pickControlPoint(context, startPoint);
  if (!target) return null;
  const { editor } = context;
  const grabOffset = subtractVectors(target.point, startPoint);
  editor.setSelectedControlPointIndex(target.index);

  return {
    update: (point) => {
      const position = addVectors(point, grabOffset);
      editor.previewGesture((course) =>
        moveControlPoint(
          ensureControlPoint(course, target),
          course.activeSet,
          target.index,
          position,
        ),
      );
      return {};
    },
    // A commit that makes the path manual or adds a point clears the selection.
    finish: (hasChanged) => editor.setSelectedControlPointIndex(hasChanged ? target.index : null),
  };
}
