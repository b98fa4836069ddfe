import { getTouchRadius } from '@/components/course-map/camera/touchMetrics';
import { STROKE_KINDS } from '@/domain/course/pathKinds';
import type { Course, Point } from '@/domain/course/types';
import { eraseStrokes } from '@/domain/editing/strokes';

import type { DragGesture, GestureContext } from './types';

/** The number of recent finger positions that the eraser's trace shows. */
const TRACE_POINT_COUNT = 8;

function eraseVisibleStrokes(
  { editor, projection }: GestureContext,
  course: Course,
  points: Point[],
): Course {
  const kinds = STROKE_KINDS.filter((kind) => editor.visiblePaths[kind]);
  return eraseStrokes(course, course.activeSet, kinds, points, getTouchRadius(projection));
}

export function tapEraser(context: GestureContext, point: Point): void {
  const { editor, playHaptic } = context;
  if (editor.applyEdit((course) => eraseVisibleStrokes(context, course, [point]))) playHaptic();
}

/** Erases the visible judge and handler strokes that the finger passes over. */
export function createEraseGesture(context: GestureContext, startPoint: Point): DragGesture {
  let { course } = context.editor;
  let points = [startPoint];
  return {
    needsEveryPoint: true,
    update: (point) => {
      points = [...points, point].slice(-TRACE_POINT_COUNT);
      course = eraseVisibleStrokes(context, course, points.slice(-2));
      context.editor.previewGesture(() => course);
      return { trace: { type: 'erase', points } };
    },
  };
}
