import type { Obstacle, Point } from '@/domain/course/types';
import { reshapeObstacle } from '@/domain/editing/reshapeObstacle';
import { clamp } from '@/domain/geometry/clamp';
import { addVectors, rotatePoint, subtractVectors } from '@/domain/geometry/vector';
import { getCenterLinePose, getObstacleLength } from '@/domain/obstacles/centerLine';
import { TUNNEL_LENGTH_RANGE, TUNNEL_LENGTH_STEP } from '@/domain/obstacles/tunnel';

import { createSnapReporter } from './snapping';
import type { DragFeedback, DragGesture, GestureContext } from './types';

/** Lengthens or shortens `tunnel` at its exit, while its entry stays in position. */
export function createResizeTunnelGesture(
  { editor, playHaptic }: GestureContext,
  startPoint: Point,
  tunnel: Obstacle,
): DragGesture {
  const exitHeading = getCenterLinePose(tunnel, 1).heading;
  const reportSnap = createSnapReporter(playHaptic);

  function update(point: Point): DragFeedback {
    const forwardDistance = rotatePoint(point, startPoint, -exitHeading).x - startPoint.x;
    const stepCount = Math.round(
      (getObstacleLength(tunnel) + forwardDistance) / TUNNEL_LENGTH_STEP,
    );
    const length = clamp(
      stepCount * TUNNEL_LENGTH_STEP,
      TUNNEL_LENGTH_RANGE.min,
      TUNNEL_LENGTH_RANGE.max,
    );
    reportSnap(length);
    const offset = subtractVectors(
      getCenterLinePose(tunnel, 0),
      getCenterLinePose({ ...tunnel, length }, 0),
    );
    editor.previewGesture((course) =>
      reshapeObstacle(course, tunnel.id, { length, ...addVectors(tunnel, offset) }),
    );
    return { readout: { type: 'length', metres: length }, handle: { type: 'length', point } };
  }

  return { update };
}
