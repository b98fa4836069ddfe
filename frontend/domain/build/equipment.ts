import type { Obstacle } from '@/domain/course/types';
import { getObstacleLength } from '@/domain/obstacles/centerLine';
import { isNumberable, OBSTACLE_KINDS, OBSTACLE_SPECS } from '@/domain/obstacles/obstacleSpecs';
import { roundDistance } from '@/domain/units/conversion';

export function isHeavyObstacle({ kind }: Obstacle): boolean {
  return OBSTACLE_SPECS[kind].isHeavy;
}

/** Lengths that read the same, to 0.1 m, belong to the same piece of equipment. */
function getNominalLength(obstacle: Obstacle): number {
  return roundDistance(getObstacleLength(obstacle), 'm');
}

/** Groups interchangeable obstacles: those of the same kind and length. The order is kept. */
export function groupByEquipment(obstacles: Obstacle[]): Map<string, Obstacle[]> {
  const groups = new Map<string, Obstacle[]>();
  for (const obstacle of obstacles) {
    const equipmentKey = `${obstacle.kind}:${getNominalLength(obstacle)}`;
    const group = groups.get(equipmentKey);
    if (group) group.push(obstacle);
    else groups.set(equipmentKey, [obstacle]);
  }
  return groups;
}

/** Sorts heavy obstacles before light ones. */
export function compareByWeight(first: Obstacle, second: Obstacle): number {
  return Number(isHeavyObstacle(second)) - Number(isHeavyObstacle(first));
}

/** Sorts heavy obstacles first, ground markings last, and interchangeable ones together. */
export function compareByEquipment(first: Obstacle, second: Obstacle): number {
  return (
    compareByWeight(first, second) ||
    Number(isNumberable(second.kind)) - Number(isNumberable(first.kind)) ||
    OBSTACLE_KINDS.indexOf(first.kind) - OBSTACLE_KINDS.indexOf(second.kind) ||
    getNominalLength(second) - getNominalLength(first)
  );
}
