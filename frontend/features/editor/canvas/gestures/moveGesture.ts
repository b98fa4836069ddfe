import type { Point } from '@/domain/course/types';
import { snapToUnderlay } from '@/domain/editing/snapToUnderlay';
import { moveObstacles } from '@/domain/editing/transformObstacles';
import { subtractVectors } from '@/domain/geometry/vector';

import { createSnapReporter } from './snapping';
import type { DragFeedback, DragGesture, GestureContext } from './types';

/** In points. */
const UNDERLAY_SNAP_RADIUS = 10;

/** Moves `obstacleIds` with the finger, snapping them to their positions in the underlay. */
export function createMoveGesture(
  { editor, projection, playHaptic }: GestureContext,
  startPoint: Point,
  obstacleIds: string[],
): DragGesture {
  const { underlayCourse } = editor;
  const snapRadius = UNDERLAY_SNAP_RADIUS / projection.scale;
  const reportSnap = createSnapReporter(playHaptic);
  const firstIndex = editor.course.obstacles.findIndex(({ id }) => id === obstacleIds[0]);

  function update(point: Point): DragFeedback {
    const feedback: DragFeedback = {};
    editor.previewGesture((course) => {
      const movedCourse = moveObstacles(course, obstacleIds, subtractVectors(point, startPoint));
      const snappedCourse = snapToUnderlay(movedCourse, obstacleIds, underlayCourse, snapRadius);
      // The commit runs this edit again, which reports the same snap and so plays no haptic.
      reportSnap(snappedCourse !== movedCourse);
      feedback.readout = { type: 'position', position: snappedCourse.obstacles[firstIndex] };
      return snappedCourse;
    });
    return obstacleIds.length === 1 ? feedback : {};
  }

  return { update };
}
