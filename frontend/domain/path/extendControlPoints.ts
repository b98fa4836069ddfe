import { COURSE_LIMITS } from '@/domain/course/limits';
import type { Point } from '@/domain/course/types';
import { getPolylineLength, simplifyPolyline } from '@/domain/geometry/polyline';
import { roundPoint } from '@/domain/geometry/roundPoint';
import { getDistanceToSegment } from '@/domain/geometry/segment';
import { createPose, getDistance, getHeading } from '@/domain/geometry/vector';
import { OBSTACLE_SPECS } from '@/domain/obstacles/obstacleSpecs';

import { buildLeg } from './buildLeg';
import { fitControlPoints } from './fitControlPoints';
import { matchPosesToSpans } from './matchPosesToSpans';
import type { DogPathInput, Passage } from './types';

/** Metres. A path that ends this near an obstacle's exit ends on that obstacle. */
const EXIT_TOLERANCE = 0.3;

/** Metres. A longer part after the last number led to a number that has been removed. */
const MAX_RUN_OUT_LENGTH = 3;

/** Metres from a barrel or gate within which the line depends on the number that follows it. */
const TURN_AREA_RADIUS = 3.5;

/** Metres. Doubles until a path that has outgrown the point limit fits it again. */
const INITIAL_SIMPLIFY_TOLERANCE = 0.005;

/** Counts the control points up to the start of the span that leaves the last of `passages`. */
function countPointsBeforeLastExit(points: Point[], passages: Passage[]): number {
  const exits = passages.map(({ exit }) => exit);
  return matchPosesToSpans(exits, points)[exits.length - 1] + 1;
}

function removeObsoleteEnd(points: Point[], passages: Passage[]): Point[] {
  const lastExit = roundPoint(passages[passages.length - 1].exit);
  const keptCount = countPointsBeforeLastExit(points, passages);
  const runOutLength = getPolylineLength([lastExit, ...points.slice(keptCount)]);
  const passesExit =
    getDistanceToSegment(lastExit, points[keptCount - 1], points[keptCount]) <= EXIT_TOLERANCE;
  return passesExit && runOutLength > MAX_RUN_OUT_LENGTH
    ? [...points.slice(0, keptCount), lastExit]
    : points;
}

/** Returns `passage` with its exit where the path ends, which may be elsewhere after edits. */
function moveExitToPathEnd(passage: Passage, points: Point[]): Passage {
  const end = points[points.length - 1];
  if (getDistance(end, passage.exit) <= EXIT_TOLERANCE) return passage;
  const heading =
    points.length > 1 ? getHeading(points[points.length - 2], end) : passage.exit.heading;
  return { ...passage, exit: createPose(end, heading), requiredExitTurn: 0 };
}

/** Adds the leg from the end of `points`, which follows `from`, and the travel on `to`. */
function appendPassage(points: Point[], from: Passage, to: Passage, course: DogPathInput): Point[] {
  const leg = buildLeg(moveExitToPathEnd(from, points), to, course);
  const addedPoints = fitControlPoints([leg.points, to.points], COURSE_LIMITS.pointsPerPathKind);
  return points.concat(addedPoints.slice(1).map(roundPoint));
}

/** If the last of `passages` is a barrel or gate, its side and sweep have only now become known. */
function rebuildLastTurn(points: Point[], passages: Passage[], course: DogPathInput): Point[] {
  if (passages.length < 2) return points;
  const [previous, last] = passages.slice(-2);
  if (OBSTACLE_SPECS[last.obstacle.kind].traversal !== 'around') return points;

  const legStartIndex = countPointsBeforeLastExit(points, passages.slice(0, -1));
  const turnStartIndex = points.findIndex(
    (point, index) =>
      index >= legStartIndex &&
      getDistance(point, previous.exit) > EXIT_TOLERANCE &&
      getDistance(point, last.obstacle) <= TURN_AREA_RADIUS,
  );
  if (turnStartIndex < 0) return points;
  return appendPassage(points.slice(0, turnStartIndex), previous, last, course);
}

function simplifyToPointLimit(points: Point[], tolerance: number): Point[] {
  if (points.length <= COURSE_LIMITS.pointsPerPathKind) return points;
  return simplifyToPointLimit(simplifyPolyline(points, tolerance), tolerance * 2);
}

/** Continues the control `points` of a manual path to the last of at least two `passages`. */
export function extendControlPoints(
  points: Point[],
  passages: Passage[],
  course: DogPathInput,
): Point[] {
  const [from, to] = passages.slice(-2);
  const earlierPassages = passages.slice(0, -1);
  const keptPoints = removeObsoleteEnd(points, earlierPassages);
  const endsAtLastNumber = getDistance(points[points.length - 1], to.exit) <= EXIT_TOLERANCE;
  if (keptPoints !== points && endsAtLastNumber) return points;

  const leadingPoints = rebuildLastTurn(keptPoints, earlierPassages, course);
  return simplifyToPointLimit(
    appendPassage(leadingPoints, from, to, course),
    INITIAL_SIMPLIFY_TOLERANCE,
  );
}
