import type { Point } from '@/domain/course/types';
import { findNearestIndex } from '@/domain/geometry/findNearestIndex';
import { getDistanceToPolygon } from '@/domain/geometry/polygon';
import { getDistance } from '@/domain/geometry/vector';
import { findObstaclesNearPoint } from '@/domain/obstacles/findObstaclesNearPoint';
import { getFootprint } from '@/domain/obstacles/footprint';

import { getTouchRadius } from '../camera/touchMetrics';
import { measureLabel } from './labelMetrics';
import type { MapScene } from './types';

/** `number` is set if the tap was on one of the obstacle's numbers. */
type TapTarget = { obstacleId: string; number?: number };

/** Returns the obstacle or number within reach of `point` whose edge is nearest, or null. */
export function findTapTarget(
  { obstacles, passages, labels, options }: MapScene,
  point: Point,
): TapTarget | null {
  const touchRadius = getTouchRadius(options.projection);
  const [obstacle] = findObstaclesNearPoint(obstacles, point, touchRadius);
  const obstacleTarget = obstacle ? { obstacleId: obstacle.id } : null;

  const numberCenters = labels.filter(({ type }) => type === 'number').map(({ center }) => center);
  const index = findNearestIndex(numberCenters, point, touchRadius);
  if (index < 0) return obstacleTarget;

  const numberRadius = measureLabel('number', '', options.symbolScale).height / 2;
  const numberDistance =
    getDistance(numberCenters[index], point) - numberRadius / options.projection.scale;
  const isObstacleNearer =
    obstacle && getDistanceToPolygon(point, getFootprint(obstacle)) <= numberDistance;
  return isObstacleNearer
    ? obstacleTarget
    : { obstacleId: passages[index].obstacle.id, number: passages[index].number };
}
