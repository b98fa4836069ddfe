import { memoizeByFirstArgument } from '@/domain/cache/memoizeByFirstArgument';
import { COURSE_LIMITS } from '@/domain/course/limits';
import type { Course, CoursePath, Point } from '@/domain/course/types';
import { assertWithinLimit } from '@/domain/editing/EditRefusedError';
import { clampPointToRing } from '@/domain/geometry/clampPointToRing';
import { getDistanceToPolyline, simplifyPolyline } from '@/domain/geometry/polyline';
import { roundPoint } from '@/domain/geometry/roundPoint';
import { createPose, getDistance, getHeading } from '@/domain/geometry/vector';

import { buildAutomaticDogPath, interleaveSections } from './buildAutomaticDogPath';
import { buildLeg } from './buildLeg';
import { COURSE_CACHE_CAPACITY } from './cacheCapacities';
import { fitControlPoints } from './fitControlPoints';
import { getPassages } from './getPassages';
import { getSplineSpans } from './splineSpans';
import type { CourseLayout, Leg, Passage } from './types';

export const MIN_CONTROL_POINT_COUNT = 2;
const MAX_CONTROL_POINT_COUNT = COURSE_LIMITS.pointsPerPathKind;

/** Metres. A manual path that ends this near the last obstacle's exit still leaves it in line. */
const EXIT_TOLERANCE = 0.1;

/** Metres. Doubles until a path that has outgrown the point limit fits it again. */
const INITIAL_THINNING_TOLERANCE = 0.005;

function isDogPathOfSet(path: CoursePath, setNo: number): boolean {
  return path.kind === 'dog' && path.setNo === setNo;
}

/** Returns the control points of the set's hand-edited dog path, or null if it is automatic. */
export function findStoredControlPoints(
  course: Pick<Course, 'paths'>,
  setNo: number,
): Point[] | null {
  const path = course.paths.find(
    (candidate) => isDogPathOfSet(candidate, setNo) && candidate.isManual,
  );
  return path && path.points.length >= MIN_CONTROL_POINT_COUNT ? path.points : null;
}

export function hasManualDogPath(course: Pick<Course, 'paths'>, setNo: number): boolean {
  return findStoredControlPoints(course, setNo) !== null;
}

const fitAutomaticPath = memoizeByFirstArgument(
  COURSE_CACHE_CAPACITY,
  (passages: Passage[], legs: Leg[]): Point[] => {
    const polylines = interleaveSections(passages, legs).map((section) => section.points);
    return fitControlPoints(polylines, MAX_CONTROL_POINT_COUNT).map(roundPoint);
  },
);

/** Returns the stored control points or, for an automatic path, points that reproduce it. */
export function getDogPathControlPoints(course: CourseLayout, setNo: number): Point[] {
  const storedPoints = findStoredControlPoints(course, setNo);
  if (storedPoints) return storedPoints;
  const passages = getPassages(course, setNo);
  return fitAutomaticPath(passages, buildAutomaticDogPath(passages, course).legs);
}

function storeControlPoints(course: Course, setNo: number, points: Point[]): Course {
  const previousPath = course.paths.find((path) => isDogPathOfSet(path, setNo));
  const otherPaths = course.paths.filter((path) => !isDogPathOfSet(path, setNo));
  const dogPath: CoursePath = {
    ...previousPath,
    setNo,
    kind: 'dog',
    points,
    isManual: points.length > 0,
  };
  return { ...course, paths: [...otherPaths, dogPath] };
}

/** Makes the path manual. Only the two spans on each side of `pointIndex` change. */
export function moveControlPoint(
  course: Course,
  setNo: number,
  pointIndex: number,
  point: Point,
): Course {
  const points = [...getDogPathControlPoints(course, setNo)];
  if (!points[pointIndex]) return course;
  points[pointIndex] = clampPointToRing(point, course);
  return storeControlPoints(course, setNo, points);
}

/** Returns the index that `insertControlPoint` gives a control point at `point`. */
export function findControlPointInsertionIndex(
  course: CourseLayout,
  setNo: number,
  point: Point,
): number {
  const spans = getSplineSpans(getDogPathControlPoints(course, setNo));
  const distances = spans.map((span) => getDistanceToPolyline(point, span.points));
  return distances.indexOf(Math.min(...distances)) + 1;
}

/** Adds a control point at `point` to the nearest span, which makes the path manual. */
export function insertControlPoint(course: Course, setNo: number, point: Point): Course {
  const points = [...getDogPathControlPoints(course, setNo)];
  if (points.length < MIN_CONTROL_POINT_COUNT) return course;
  assertWithinLimit('pointsPerPathKind', points.length + 1);
  points.splice(
    findControlPointInsertionIndex(course, setNo, point),
    0,
    clampPointToRing(point, course),
  );
  return storeControlPoints(course, setNo, points);
}

/** Makes the path manual. The last two control points cannot be removed. */
export function removeControlPoint(course: Course, setNo: number, pointIndex: number): Course {
  const points = getDogPathControlPoints(course, setNo);
  if (!points[pointIndex] || points.length <= MIN_CONTROL_POINT_COUNT) return course;
  return storeControlPoints(
    course,
    setNo,
    points.filter((_, index) => index !== pointIndex),
  );
}

export function resetDogPath(course: Course, setNo: number): Course {
  return hasManualDogPath(course, setNo) ? storeControlPoints(course, setNo, []) : course;
}

/** Returns `passage` with its exit where the manual path ends, which may be elsewhere after edits. */
function moveExitToPathEnd(passage: Passage, controlPoints: Point[]): Passage {
  const [previous, end] = controlPoints.slice(-2);
  if (getDistance(end, passage.exit) <= EXIT_TOLERANCE) return passage;
  return { ...passage, exit: createPose(end, getHeading(previous, end)), requiredExitTurn: 0 };
}

/** Continues a manual path to the set's last number, which the caller has just appended. */
export function extendManualDogPath(course: Course, setNo: number): Course {
  const storedPoints = findStoredControlPoints(course, setNo);
  if (!storedPoints) return course;
  const [from, to] = getPassages(course, setNo).slice(-2);
  if (!to) return course;

  const leg = buildLeg(moveExitToPathEnd(from, storedPoints), to, course);
  const addedPoints = fitControlPoints([leg.points, to.points], MAX_CONTROL_POINT_COUNT);
  let points = storedPoints.concat(addedPoints.slice(1).map(roundPoint));
  for (
    let tolerance = INITIAL_THINNING_TOLERANCE;
    points.length > MAX_CONTROL_POINT_COUNT;
    tolerance *= 2
  ) {
    points = simplifyPolyline(points, tolerance);
  }
  return storeControlPoints(course, setNo, points);
}
