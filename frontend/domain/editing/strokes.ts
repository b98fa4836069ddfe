import type { StrokeKind } from '@/domain/course/pathKinds';
import type { Course, Point } from '@/domain/course/types';
import { clampPointToRing } from '@/domain/geometry/clampPointToRing';
import { getDistanceToPolyline, getPolylineLength } from '@/domain/geometry/polyline';
import { roundPoint } from '@/domain/geometry/roundPoint';
import { doSegmentsCross } from '@/domain/geometry/segment';

import { assertWithinLimit } from './EditRefusedError';
import { smoothStroke } from './smoothStroke';

/** Metres. A shorter stroke is an accidental touch. */
const MIN_STROKE_LENGTH = 0.3;

/** Appends a smoothed stroke through `rawPoints`, clamped to the ring. */
export function addStroke(
  course: Course,
  setNo: number,
  kind: StrokeKind,
  rawPoints: readonly Point[],
): Course {
  const clampedPoints = rawPoints.map((point) => clampPointToRing(point, course));
  if (getPolylineLength(clampedPoints) < MIN_STROKE_LENGTH) return course;

  const points = smoothStroke(clampedPoints).map(roundPoint);
  const existingPointCount = course.paths
    .filter((path) => path.setNo === setNo && path.kind === kind)
    .reduce((count, path) => count + path.points.length, 0);
  assertWithinLimit('pointsPerPathKind', existingPointCount + points.length);
  return { ...course, paths: [...course.paths, { setNo, kind, points, isManual: true }] };
}

function isStrokeHit(points: Point[], eraserPoints: readonly Point[], radius: number): boolean {
  return eraserPoints.some((eraserEnd, eraserIndex) => {
    if (getDistanceToPolyline(eraserEnd, points) <= radius) return true;
    // A fast swipe can cross a stroke between two samples.
    const eraserStart = eraserPoints[Math.max(0, eraserIndex - 1)];
    return points.some(
      (end, index) => index > 0 && doSegmentsCross(eraserStart, eraserEnd, points[index - 1], end),
    );
  });
}

/** Removes each whole stroke of `kinds` that the eraser crosses or comes within `radius` metres of. */
export function eraseStrokes(
  course: Course,
  setNo: number,
  kinds: readonly StrokeKind[],
  eraserPoints: readonly Point[],
  radius: number,
): Course {
  const paths = course.paths.filter((path) => {
    const isErasable = path.setNo === setNo && kinds.some((kind) => kind === path.kind);
    return !isErasable || !isStrokeHit(path.points, eraserPoints, radius);
  });
  return paths.length === course.paths.length ? course : { ...course, paths };
}
