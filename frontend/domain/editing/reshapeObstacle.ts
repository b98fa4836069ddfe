import { findObstacle } from '@/domain/course/findObstacles';
import type { Course, Obstacle } from '@/domain/course/types';
import { roundAngle, roundRotation } from '@/domain/geometry/angle';
import { clamp } from '@/domain/geometry/clamp';
import { roundPoint } from '@/domain/geometry/roundPoint';
import { TUNNEL_CURVE_RANGE, TUNNEL_LENGTH_RANGE } from '@/domain/obstacles/tunnel';
import {
  getWeaveLength,
  getWeavePoleCount,
  WEAVE_POLE_COUNT_RANGE,
} from '@/domain/obstacles/weaves';
import { roundToMillimetre } from '@/domain/units/conversion';

import { clampToRing } from './clampToRing';
import { replaceObstacles } from './replaceObstacles';

type ShapeChanges = Partial<Record<'x' | 'y' | 'rotation' | 'length' | 'curve', number>>;

function constrainLength(obstacle: Obstacle, length: number): number | null {
  if (obstacle.kind === 'tunnel') {
    return roundToMillimetre(clamp(length, TUNNEL_LENGTH_RANGE.min, TUNNEL_LENGTH_RANGE.max));
  }
  if (obstacle.kind === 'weaves') {
    const poleCount = getWeavePoleCount({ ...obstacle, length });
    return getWeaveLength(clamp(poleCount, WEAVE_POLE_COUNT_RANGE.min, WEAVE_POLE_COUNT_RANGE.max));
  }
  return obstacle.length;
}

function constrainCurve(obstacle: Obstacle, curve: number): number | null {
  if (obstacle.kind !== 'tunnel') return obstacle.curve;
  return roundAngle(clamp(curve, TUNNEL_CURVE_RANGE.min, TUNNEL_CURVE_RANGE.max));
}

/** Applies `changes` within the ranges of the obstacle's kind, and keeps its footprint in the ring. */
export function reshapeObstacle(course: Course, obstacleId: string, changes: ShapeChanges): Course {
  const obstacle = findObstacle(course, obstacleId);
  if (!obstacle) return course;

  const { x = obstacle.x, y = obstacle.y, rotation = obstacle.rotation, length, curve } = changes;
  const reshapedObstacle = {
    ...obstacle,
    ...roundPoint({ x, y }),
    rotation: roundRotation(rotation),
    length: length === undefined ? obstacle.length : constrainLength(obstacle, length),
    curve: curve === undefined ? obstacle.curve : constrainCurve(obstacle, curve),
  };
  return replaceObstacles(course, clampToRing([reshapedObstacle], course));
}
