import { findObstacles } from '@/domain/course/findObstacles';
import { COORDINATE_RANGE } from '@/domain/course/limits';
import type { Course, Obstacle, Point } from '@/domain/course/types';
import { roundRotation } from '@/domain/geometry/angle';
import { clampPointToRing } from '@/domain/geometry/clampPointToRing';
import { getCentroid } from '@/domain/geometry/vector';
import { mirrorTurnDirections } from '@/domain/numbering/passageOptions';
import { roundToMillimetre } from '@/domain/units/conversion';

import { clampToRing } from './clampToRing';
import { replaceObstacles } from './replaceObstacles';

/** The ring coordinate that a reflection reverses. */
export type MirrorAxis = 'x' | 'y';

/** `coordinateSum` is the sum of a coordinate and its image: twice that of the mirror line. */
function mirrorPoint(point: Point, axis: MirrorAxis, coordinateSum: number): Point {
  const coordinate = Math.max(COORDINATE_RANGE.min, roundToMillimetre(coordinateSum - point[axis]));
  return { ...point, [axis]: coordinate };
}

function mirrorObstacle(obstacle: Obstacle, axis: MirrorAxis, coordinateSum: number): Obstacle {
  return {
    ...obstacle,
    ...mirrorPoint(obstacle, axis, coordinateSum),
    rotation: roundRotation((axis === 'x' ? 180 : 0) - obstacle.rotation),
    curve: obstacle.curve ? -obstacle.curve : obstacle.curve,
  };
}

/** Mirrors position, direction, tunnel bend and turn side around the obstacles' centroid. */
export function flipObstacles(
  course: Course,
  obstacleIds: readonly string[],
  axis: MirrorAxis,
): Course {
  const obstacles = findObstacles(course, obstacleIds);
  const coordinateSum = roundToMillimetre(2 * getCentroid(obstacles)[axis]);
  const mirroredObstacles = obstacles.map((obstacle) =>
    mirrorObstacle(obstacle, axis, coordinateSum),
  );
  const flippedCourse = replaceObstacles(course, clampToRing(mirroredObstacles, course));
  return mirrorTurnDirections(flippedCourse, obstacleIds);
}

/** Mirrors every obstacle, turn side and drawn path around the middle of the ring. */
export function mirrorCourse(course: Course, axis: MirrorAxis): Course {
  const coordinateSum = axis === 'x' ? course.width : course.length;
  const obstacles = course.obstacles
    .map((obstacle) => mirrorObstacle(obstacle, axis, coordinateSum))
    .map((obstacle) => ({ ...obstacle, ...clampPointToRing(obstacle, course) }));
  const paths = course.paths.map((path) => ({
    ...path,
    points: path.points.map((point) => mirrorPoint(point, axis, coordinateSum)),
  }));
  const obstacleIds = obstacles.map(({ id }) => id);
  return mirrorTurnDirections({ ...course, obstacles, paths }, obstacleIds);
}
