import { COURSE_LIMITS } from '@/domain/course/limits';
import type { Point } from '@/domain/course/types';
import { getPolylineLength, simplifyPolyline } from '@/domain/geometry/polyline';
import { roundPoint } from '@/domain/geometry/roundPoint';
import { getDistanceToSegment } from '@/domain/geometry/segment';
import { createPose, getDistance, getHeading } from '@/domain/geometry/vector';

import { buildLeg } from './buildLeg';
import { fitControlPoints } from './fitControlPoints';
import { matchPosesToSpans } from './matchPosesToSpans';
import type { CourseLayout, Passage } from './types';

/** Metres. A path that ends this near an obstacle's exit ends on that obstacle. */
const EXIT_TOLERANCE = 0.3;

/** Metres. A longer part after the last number led to a number that has been removed. */
const MAX_RUN_OUT_LENGTH = 3;

/** Metres. Doubles until a path that has outgrown the point limit fits it again. */
const INITIAL_SIMPLIFY_TOLERANCE = 0.005;

function removeObsoleteEnd(points: Point[], passages: Passage[]): Point[] {
  const exits = passages.map(({ exit }) => exit);
  const lastExit = roundPoint(exits[exits.length - 1]);
  const keptCount = matchPosesToSpans(exits, points)[exits.length - 1] + 1;
  const runOutLength = getPolylineLength([lastExit, ...points.slice(keptCount)]);
  const passesExit =
    getDistanceToSegment(lastExit, points[keptCount - 1], points[keptCount]) <= EXIT_TOLERANCE;
  return passesExit && runOutLength > MAX_RUN_OUT_LENGTH
    ? [...points.slice(0, keptCount), lastExit]
    : points;
}

/** Returns `passage` with its exit where the path ends, which may be elsewhere after edits. */
function moveExitToPathEnd(passage: Passage, points: Point[]): Passage {
  const [previous, end] = points.slice(-2);
  if (getDistance(end, passage.exit) <= EXIT_TOLERANCE) return passage;
  return { ...passage, exit: createPose(end, getHeading(previous, end)), requiredExitTurn: 0 };
}

function simplifyToPointLimit(points: Point[], tolerance: number): Point[] {
  if (points.length <= COURSE_LIMITS.pointsPerPathKind) return points;
  return simplifyToPointLimit(simplifyPolyline(points, tolerance), tolerance * 2);
}

/** Continues the control `points` of a manual path to the last of at least two `passages`. */
export function extendControlPoints(
  points: Point[],
  passages: Passage[],
  course: CourseLayout,
): Point[] {
  const [from, to] = passages.slice(-2);
  const keptPoints = removeObsoleteEnd(points, passages.slice(0, -1));
  const endsAtLastNumber = getDistance(points[points.length - 1], to.exit) <= EXIT_TOLERANCE;
  if (keptPoints !== points && endsAtLastNumber) return points;

  const leg = buildLeg(moveExitToPathEnd(from, keptPoints), to, course);
  const addedPoints = fitControlPoints([leg.points, to.points], COURSE_LIMITS.pointsPerPathKind);
  return simplifyToPointLimit(
    keptPoints.concat(addedPoints.slice(1).map(roundPoint)),
    INITIAL_SIMPLIFY_TOLERANCE,
  );
}
