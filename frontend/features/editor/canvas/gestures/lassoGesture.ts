import type { Point } from '@/domain/course/types';
import { isPointInPolygon } from '@/domain/geometry/polygon';
import { getDistanceToSegment } from '@/domain/geometry/segment';
import { getDistance } from '@/domain/geometry/vector';

import type { DragFeedback, DragGesture, GestureContext } from './types';

/** A drag that deviates from a straight line by less than this fraction of its length is straight. */
const STRAIGHTNESS_TOLERANCE = 0.12;

/** A straight drag encloses nothing, so it is taken as the diagonal of a rectangle. */
function getSelectionPolygon(points: Point[]): Point[] {
  const start = points[0];
  const end = points[points.length - 1];
  const tolerance = getDistance(start, end) * STRAIGHTNESS_TOLERANCE;
  const isStraight = points.every((point) => getDistanceToSegment(point, start, end) <= tolerance);
  return isStraight ? [start, { x: end.x, y: start.y }, end, { x: start.x, y: end.y }] : points;
}

/** Selects the obstacles whose centres the finger encloses. Multi-select adds them to the selection. */
export function createLassoGesture(
  { editor, extendsSelection, playHaptic }: GestureContext,
  startPoint: Point,
): DragGesture {
  let points = [startPoint];

  function update(point: Point): DragFeedback {
    points = [...points, point];
    return { trace: { type: 'lasso', points: getSelectionPolygon(points) } };
  }

  function finish(): void {
    const polygon = getSelectionPolygon(points);
    const enclosedIds = editor.course.obstacles
      .filter((obstacle) => isPointInPolygon(obstacle, polygon))
      .map(({ id }) => id);
    const keptIds = extendsSelection ? editor.selectedIds : [];
    editor.setSelectedIds([...new Set([...keptIds, ...enclosedIds])]);
    if (enclosedIds.length > 0) playHaptic();
  }

  return { update, finish, needsEveryPoint: true };
}
