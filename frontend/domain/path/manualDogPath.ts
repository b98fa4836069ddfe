import { memoizeByFirstArgument } from '@/domain/cache/memoizeByFirstArgument';
import { COURSE_LIMITS } from '@/domain/course/limits';
import type { Course, CoursePath, Point } from '@/domain/course/types';
import { assertWithinLimit } from '@/domain/editing/EditRefusedError';
import { clampPointToRing } from '@/domain/geometry/clampPointToRing';
import { getDistanceToPolyline } from '@/domain/geometry/polyline';
import { roundPoint } from '@/domain/geometry/roundPoint';

import { buildAutomaticDogPath, interleaveSections } from './buildAutomaticDogPath';
import { COURSE_CACHE_CAPACITY } from './cacheCapacities';
import { dragControlPoint } from './dragControlPoint';
import { extendControlPoints } from './extendControlPoints';
import { fitControlPoints } from './fitControlPoints';
import { getPassages } from './getPassages';
import { getSplineSpans } from './splineSpans';
import type { DogPathInput, Leg, Passage } from './types';

const MIN_CONTROL_POINT_COUNT = 2;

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
    return fitControlPoints(polylines, COURSE_LIMITS.pointsPerPathKind).map(roundPoint);
  },
);

/** Returns the stored control points or, for an automatic path, points that reproduce it. */
export function getDogPathControlPoints(course: DogPathInput, setNo: number): Point[] {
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

/** Makes the path manual. Only the part near the control point at `pointIndex` changes. */
export function moveControlPoint(
  course: Course,
  setNo: number,
  pointIndex: number,
  point: Point,
): Course {
  const points = getDogPathControlPoints(course, setNo);
  if (!points[pointIndex]) return course;
  const passages = getPassages(course, setNo);
  const movedPoints = dragControlPoint(points, pointIndex, point, passages, course);
  return storeControlPoints(course, setNo, movedPoints);
}

/** Returns the index that `insertControlPoint` gives a control point at `point`. */
export function findControlPointInsertionIndex(
  course: DogPathInput,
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

/** Continues a manual path to the set's last number, which the caller has just appended. */
export function extendManualDogPath(course: Course, setNo: number): Course {
  const storedPoints = findStoredControlPoints(course, setNo);
  const passages = getPassages(course, setNo);
  if (!storedPoints || passages.length < 2) return course;
  const points = extendControlPoints(storedPoints, passages, course);
  return points === storedPoints ? course : storeControlPoints(course, setNo, points);
}
