import { isHeavyObstacle } from '@/domain/build/equipment';

import type { ChangeoverPlan } from './planChangeover';

type ChangeoverSummary = {
  /** Obstacles that stay in the ring and are carried, turned or bent. */
  movedCount: number;
  heavyMovedCount: number;
  totalMoveDistance: number;
};

export function summarizeChangeover({
  steps,
  totalMoveDistance,
}: ChangeoverPlan): ChangeoverSummary {
  const movedObstacles = steps.flatMap(({ source, target }) => (source && target ? [target] : []));
  return {
    movedCount: movedObstacles.length,
    heavyMovedCount: movedObstacles.filter(isHeavyObstacle).length,
    totalMoveDistance,
  };
}
