import { findObstacle, findObstacles } from '@/domain/course/findObstacles';
import type { Course, Point } from '@/domain/course/types';
import { roundRotation } from '@/domain/geometry/angle';
import { clampPointToRing } from '@/domain/geometry/clampPointToRing';
import { roundPoint } from '@/domain/geometry/roundPoint';
import { getCentroid, rotatePoint } from '@/domain/geometry/vector';

import { clampToRing, translateWithinRing } from './clampToRing';
import { replaceObstacles } from './replaceObstacles';

/** Returns the mean of the obstacles' centres. `obstacleIds` must name at least one obstacle. */
export function getSelectionCentroid(course: Course, obstacleIds: readonly string[]): Point {
  return getCentroid(findObstacles(course, obstacleIds));
}

export function moveObstacles(
  course: Course,
  obstacleIds: readonly string[],
  delta: Point,
): Course {
  const obstacles = findObstacles(course, obstacleIds);
  return replaceObstacles(course, translateWithinRing(obstacles, delta, course));
}

/** Rotates the obstacles anticlockwise around their centroid. */
export function rotateObstacles(
  course: Course,
  obstacleIds: readonly string[],
  degrees: number,
): Course {
  const obstacles = findObstacles(course, obstacleIds);
  const centroid = getCentroid(obstacles);
  const rotatedObstacles = obstacles.map((obstacle) => ({
    ...obstacle,
    ...roundPoint(rotatePoint(obstacle, centroid, degrees)),
    rotation: roundRotation(obstacle.rotation + degrees),
  }));
  return replaceObstacles(course, clampToRing(rotatedObstacles, course));
}

/** Sets typed coordinates. Only the centre must be inside the ring, so the footprint may overhang. */
export function setObstacleCenter(
  course: Course,
  obstacleId: string,
  center: Partial<Point>,
): Course {
  const obstacle = findObstacle(course, obstacleId);
  if (!obstacle) return course;
  const clampedCenter = clampPointToRing({ ...obstacle, ...center }, course);
  return replaceObstacles(course, [{ ...obstacle, ...clampedCenter }]);
}
