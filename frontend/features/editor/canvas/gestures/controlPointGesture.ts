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

/** `course` contains the control point at `index`, which may have just been inserted. */
type ControlPointTarget = { course: Course; index: number };

/** Picks the control point within reach of `point`, or else inserts one if the path is in reach. */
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
  if (index >= 0) return { course, index };

  const nearest = projectOntoPolyline(point, buildDogPath(course, setNo).points);
  if (nearest.distance > touchRadius) return null;
  const extendedCourse = insertControlPoint(course, setNo, nearest.point);
  if (extendedCourse === course) return null;
  return {
    course: extendedCourse,
    index: findControlPointInsertionIndex(course, setNo, nearest.point),
  };
}

/** Selects the control point at `point`, or adds one to the path there. */
export function tapDogPath(context: GestureContext, point: Point): void {
  const { editor, playHaptic } = context;
  const target = pickControlPoint(context, point);
  if (target && editor.applyEdit(() => target.course)) playHaptic();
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
  const { course, index } = target;
  const grabOffset = subtractVectors(
    getDogPathControlPoints(course, course.activeSet)[index],
    startPoint,
  );
  editor.setSelectedControlPointIndex(index);

  return {
    update: (point) => {
      editor.previewGesture(() =>
        moveControlPoint(course, course.activeSet, index, addVectors(point, grabOffset)),
      );
      return {};
    },
    // A commit that makes the path manual or adds a point clears the selection.
    finish: () => editor.setSelectedControlPointIndex(index),
  };
}
