import type { Obstacle, Point } from '@/domain/course/types';
import { reshapeObstacle } from '@/domain/editing/reshapeObstacle';
import { clamp } from '@/domain/geometry/clamp';
import { addVectors, getCentroid, rotatePoint, subtractVectors } from '@/domain/geometry/vector';
import {
  getCenterLinePose,
  getObstacleCurve,
  getObstacleLength,
} from '@/domain/obstacles/centerLine';
import { TUNNEL_CURVE_RANGE } from '@/domain/obstacles/tunnel';

import { createSnapReporter, findSnapValue } from './snapping';
import type { DragFeedback, DragGesture, GestureContext } from './types';

/** The least finger movement in points from straight to a U, which keeps a small map controllable. */
const MIN_FULL_BEND_DISTANCE = 56;
const SNAP_STEP_DEGREES = 90;
const SNAP_TOLERANCE_DEGREES = 10;

function getMouthMidpoint(tunnel: Obstacle): Point {
  return getCentroid([getCenterLinePose(tunnel, 0), getCenterLinePose(tunnel, 1)]);
}

/** Pulls the middle of `tunnel` sideways, while its mouths stay on the line between them. */
export function createBendTunnelGesture(
  { editor, projection, playHaptic }: GestureContext,
  startPoint: Point,
  tunnel: Obstacle,
): DragGesture {
  const semicircleRadius = getObstacleLength(tunnel) / Math.PI;
  const fullBendDistance = Math.max(semicircleRadius, MIN_FULL_BEND_DISTANCE / projection.scale);
  const reportSnap = createSnapReporter(playHaptic);

  function update(point: Point): DragFeedback {
    const leftwardDistance = rotatePoint(point, startPoint, -tunnel.rotation).y - startPoint.y;
    const freeCurve = clamp(
      getObstacleCurve(tunnel) - (180 * leftwardDistance) / fullBendDistance,
      TUNNEL_CURVE_RANGE.min,
      TUNNEL_CURVE_RANGE.max,
    );
    const snappedCurve = findSnapValue(freeCurve, SNAP_STEP_DEGREES, SNAP_TOLERANCE_DEGREES);
    reportSnap(snappedCurve);
    const curve = snappedCurve ?? Math.round(freeCurve);
    const offset = subtractVectors(
      getMouthMidpoint(tunnel),
      getMouthMidpoint({ ...tunnel, curve }),
    );
    editor.previewGesture((course) =>
      reshapeObstacle(course, tunnel.id, { curve, ...addVectors(tunnel, offset) }),
    );
    return {
      readout: { type: 'angle', degrees: Math.abs(curve) },
      handle: { type: 'bend', point },
    };
  }

  return { update };
}
