import { memoizeByFirstArgument } from '@/domain/cache/memoizeByFirstArgument';
import { COURSE_LIMITS } from '@/domain/course/limits';
import type { Point } from '@/domain/course/types';
import { getPolylineLength } from '@/domain/geometry/polyline';
import { sampleSplineSpan } from '@/domain/geometry/spline';

/** The part of a manual dog path between two consecutive control points. */
export type SplineSpan = { points: Point[]; length: number };

const getSpan = memoizeByFirstArgument(
  2 * COURSE_LIMITS.pointsPerPathKind,
  (start: Point, end: Point, previous?: Point, next?: Point): SplineSpan => {
    const points = sampleSplineSpan(start, end, previous, next);
    return { points, length: getPolylineLength(points) };
  },
);

/** Span `index` starts at control point `index`. Unchanged spans keep their object identity. */
export function getSplineSpans(controlPoints: Point[]): SplineSpan[] {
  return controlPoints
    .slice(1)
    .map((end, index) =>
      getSpan(controlPoints[index], end, controlPoints[index - 1], controlPoints[index + 2]),
    );
}
