import type { Point } from '@/domain/course/types';
import { simplifyPolyline } from '@/domain/geometry/polyline';
import { getDistance, interpolatePoints } from '@/domain/geometry/vector';

/** All in metres. */
const JITTER_TOLERANCE = 0.12;
const OUTPUT_TOLERANCE = 0.02;
const MAX_CUT_DISTANCES = [0.6, 0.3, 0.15];

/** One pass of Chaikin's algorithm. `maxCutDistance` keeps long straight segments in position. */
function cutCorners(points: Point[], maxCutDistance: number): Point[] {
  const innerPoints = points.slice(1).flatMap((end, index) => {
    const start = points[index];
    const fraction = Math.min(0.25, maxCutDistance / getDistance(start, end));
    return [interpolatePoints(start, end, fraction), interpolatePoints(start, end, 1 - fraction)];
  });
  return [points[0], ...innerPoints, points[points.length - 1]];
}

/** Removes jitter, rounds corners and drops redundant points. Both end points are kept. */
export function smoothStroke(points: readonly Point[]): Point[] {
  const vertices = simplifyPolyline(points, JITTER_TOLERANCE);
  return simplifyPolyline(MAX_CUT_DISTANCES.reduce(cutCorners, vertices), OUTPUT_TOLERANCE);
}
