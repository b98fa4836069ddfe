import type { StrokeKind } from '@/domain/course/pathKinds';
import type { Point } from '@/domain/course/types';
import { addStroke } from '@/domain/editing/strokes';

import type { DragGesture, GestureContext } from './types';

/** Draws one stroke of the judge or handler path. It is smoothed when the finger lifts. */
export function createDrawStrokeGesture(
  { editor }: GestureContext,
  startPoint: Point,
  kind: StrokeKind,
): DragGesture {
  let points = [startPoint];
  return {
    needsEveryPoint: true,
    update: (point) => {
      points = [...points, point];
      return { trace: { type: kind, points } };
    },
    finish: () => {
      editor.applyEdit((course) => addStroke(course, course.activeSet, kind, points));
      if (!editor.visiblePaths[kind]) editor.togglePathVisibility(kind);
    },
  };
}
