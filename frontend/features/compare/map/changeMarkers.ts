import type { ObstacleChange } from '@/domain/compare/compareCourses';
import { getPairingKey, type ObstaclePairing } from '@/domain/compare/obstaclePairing';
import type { ChangeoverStep } from '@/domain/compare/planChangeover';
import { exceedsPositionTolerance } from '@/domain/compare/tolerances';

import { STEP_SYMBOLS, type ChangeSymbol } from '../changeStyles';

/** A change or a step as the map shows it. Its row in the list has the same `key`. */
export type Marker<Pairing extends ObstaclePairing = ObstaclePairing> = {
  key: string;
  symbol: ChangeSymbol;
  pairing: Pairing;
};

/** Unchanged obstacles get no marker. */
export function createChangeMarkers(changes: ObstacleChange[]): Marker<ObstacleChange>[] {
  return changes.flatMap((change) => {
    if (change.status === 'unchanged') return [];
    const isOnlyTurned = change.status === 'moved' && !exceedsPositionTolerance(change.distance);
    return [
      {
        key: getPairingKey(change),
        symbol: isOnlyTurned ? 'turned' : change.status,
        pairing: change,
      },
    ];
  });
}

export function createStepMarkers(
  steps: ChangeoverStep[],
  tickedKeys: ReadonlySet<string>,
): Marker[] {
  return steps.map((step) => {
    const key = getPairingKey(step);
    return { key, symbol: tickedKeys.has(key) ? 'done' : STEP_SYMBOLS[step.action], pairing: step };
  });
}
