import type { Course, Obstacle } from '@/domain/course/types';
import { getAngleDifference } from '@/domain/geometry/angle';
import { getDistance, subtractVectors } from '@/domain/geometry/vector';

import { findObstacles } from './findObstacles';
import { reshapeObstacle } from './reshapeObstacle';
import { moveObstacles } from './transformObstacles';

const ROTATION_SNAP_DEGREES = 7;
const PLACEMENT_SNAP_RADIUS = 1;

type SnapPair = { obstacle: Obstacle; target: Obstacle };

function findNearestPair(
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
      if (distance > minDistance) continue;
      minDistance = distance;
      nearestPair = { obstacle, target };
    }
  }
  return nearestPair;
}

/**
 * Moves the obstacles rigidly onto the nearest underlay obstacle of the same kind within `radius`
 * metres. A single obstacle also takes that obstacle's rotation if it is already close to it.
 */
export function snapToUnderlay(
  course: Course,
  obstacleIds: readonly string[],
  underlayCourse: Course | null,
  radius: number,
): Course {
  const pair = findNearestPair(findObstacles(course, obstacleIds), underlayCourse, radius);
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
export function alignWithUnderlay(obstacle: Obstacle, underlayCourse: Course | null): Obstacle {
  const pair = findNearestPair([obstacle], underlayCourse, PLACEMENT_SNAP_RADIUS);
  return pair ? { ...pair.target, id: obstacle.id } : obstacle;
}
