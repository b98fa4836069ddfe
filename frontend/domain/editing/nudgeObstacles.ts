import { findObstacles } from '@/domain/course/findObstacles';
import type { Course, Point } from '@/domain/course/types';
import { roundPoint } from '@/domain/geometry/roundPoint';
import { convertFromMetres, convertToMetres } from '@/domain/units/conversion';

import { clampTranslation, getGroupBounds, translateObstacles } from './clampToRing';
import { replaceObstacles } from './replaceObstacles';

/** Half a foot is not a whole number of millimetres, so repeated steps would drift without this. */
function alignToHundredthFoot(coordinate: number, offset: number): number {
  if (offset === 0) return 0;
  const targetFeet = Math.round(convertFromMetres(coordinate + offset, 'ft') * 100) / 100;
  return convertToMetres(targetFeet, 'ft') - coordinate;
}

/**
 * Moves the obstacles by `step` until a footprint reaches the edge. Unlike `moveObstacles`, it never
 * moves them in another direction to remove an overhang from typed or imported coordinates.
 */
export function nudgeObstacles(
  course: Course,
  obstacleIds: readonly string[],
  step: Point,
): Course {
  const obstacles = findObstacles(course, obstacleIds);
  if (obstacles.length === 0) return course;

  const { x, y } = roundPoint(step);
  const delta =
    course.units === 'ft'
      ? { x: alignToHundredthFoot(obstacles[0].x, x), y: alignToHundredthFoot(obstacles[0].y, y) }
      : { x, y };
  const { minX, minY, maxX, maxY } = getGroupBounds(obstacles);
  const boundsInRing = {
    minX: Math.max(minX, 0),
    minY: Math.max(minY, 0),
    maxX: Math.min(maxX, course.width),
    maxY: Math.min(maxY, course.length),
  };
  const translation = clampTranslation(boundsInRing, delta, course);
  return replaceObstacles(course, translateObstacles(obstacles, translation));
}
