import { findObstacles } from '@/domain/course/findObstacles';
import type { Course, Obstacle } from '@/domain/course/types';
import { getAngleDifference } from '@/domain/geometry/angle';
import { getDistance, subtractVectors } from '@/domain/geometry/vector';

import { reshapeObstacle } from './reshapeObstacle';
import { moveObstacles } from './transformObstacles';

const ROTATION_SNAP_DEGREES = 7;
/** Both in metres. */
const PLACEMENT_SNAP_RADIUS = 1;
const OCCUPIED_RADIUS = 0.1;

type SnapPair = { obstacle: Obstacle; target: Obstacle };

/** True if an obstacle of `course` other than `movedObstacles` already stands on `target`. */
function isOccupied(target: Obstacle, course: Course, movedObstacles: Obstacle[]): boolean {
  return course.obstacles.some(
    (obstacle) =>
      obstacle.kind === target.kind &&
      getDistance(obstacle, target) <= OCCUPIED_RADIUS &&
      !movedObstacles.includes(obstacle),
  );
}

function findNearestPair(
  course: Course,
  obstacles: Obstacle[],
  underlayCourse: Course | null,
  radius: number,
): SnapPair | null {
  let nearestPair: SnapPair | null = null;
  let minDistance = radius;
  for (const obstacle of obstacles) {
    for (const target of underlayCourse?.obstacles ?? []) {
      if (target.kind !== obstacle.kind) continue;
      const distance = getDistance(obstacle, target);
      if (distance > minDistance || isOccupied(target, course, obstacles)) continue;
      minDistance = distance;
      nearestPair = { obstacle, target };
    }
  }
  return nearestPair;
}

/**
 * Moves the obstacles rigidly onto the nearest unoccupied underlay obstacle of the same kind within
 * `radius` metres. A single obstacle also takes its rotation if it is already close to it.
 */
export function snapToUnderlay(
  course: Course,
  obstacleIds: readonly string[],
  underlayCourse: Course | null,
  radius: number,
): Course {
  const pair = findNearestPair(course, findObstacles(course, obstacleIds), underlayCourse, radius);
  if (!pair) return course;

  const { obstacle, target } = pair;
  const rotationDifference = Math.abs(getAngleDifference(obstacle.rotation, target.rotation));
  if (obstacleIds.length === 1 && rotationDifference <= ROTATION_SNAP_DEGREES) {
    const { x, y, rotation } = target;
    return reshapeObstacle(course, obstacle.id, { x, y, rotation });
  }
  return moveObstacles(course, obstacleIds, subtractVectors(target, obstacle));
}

/** Gives a new obstacle the position and shape of a nearby underlay obstacle of its kind. */
export function alignWithUnderlay(
  course: Course,
  obstacle: Obstacle,
  underlayCourse: Course | null,
): Obstacle {
  const pair = findNearestPair(course, [obstacle], underlayCourse, PLACEMENT_SNAP_RADIUS);
  return pair ? { ...pair.target, id: obstacle.id } : obstacle;
}
