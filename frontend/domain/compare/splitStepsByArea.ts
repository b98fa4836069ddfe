import type { RingSize } from '@/domain/course/types';
import { getBounds, type Bounds } from '@/domain/geometry/bounds';

import { getLatestObstacle } from './obstaclePairing';
import type { ChangeoverStep } from './planChangeover';

export const MAX_PERSON_COUNT = 6;

/** One person's rectangle of the ring and the steps that end in it. */
export type WorkArea = { bounds: Bounds; steps: ChangeoverStep[] };

/** Cuts across the steps' longer extent, leaving `lowerStepCount` steps left of or below the cut. */
function bisectArea({ bounds, steps }: WorkArea, lowerStepCount: number): [WorkArea, WorkArea] {
  const { minX, minY, maxX, maxY } = getBounds(steps.map(getLatestObstacle));
  const axis = maxX - minX >= maxY - minY ? 'x' : 'y';
  const getCoordinate = (step: ChangeoverStep): number => getLatestObstacle(step)[axis];

  const sortedSteps = [...steps].sort(
    (first, second) => getCoordinate(first) - getCoordinate(second),
  );
  const lowerSteps = new Set(sortedSteps.slice(0, lowerStepCount));
  const boundary =
    (getCoordinate(sortedSteps[lowerStepCount - 1]) + getCoordinate(sortedSteps[lowerStepCount])) /
    2;

  return [
    {
      bounds: axis === 'x' ? { ...bounds, maxX: boundary } : { ...bounds, maxY: boundary },
      steps: steps.filter((step) => lowerSteps.has(step)),
    },
    {
      bounds: axis === 'x' ? { ...bounds, minX: boundary } : { ...bounds, minY: boundary },
      steps: steps.filter((step) => !lowerSteps.has(step)),
    },
  ];
}

function partitionArea(area: WorkArea, areaCount: number): WorkArea[] {
  if (areaCount <= 1) return [area];
  const lowerAreaCount = Math.floor(areaCount / 2);
  const lowerStepCount = Math.round((area.steps.length * lowerAreaCount) / areaCount);
  const [lowerArea, upperArea] = bisectArea(area, lowerStepCount);
  return [
    ...partitionArea(lowerArea, lowerAreaCount),
    ...partitionArea(upperArea, areaCount - lowerAreaCount),
  ];
}

/**
 * Divides the ring into one rectangle per person, with step counts that differ by at most one.
 * Each area keeps the order of `steps`. With fewer steps than people, there is one area per step.
 */
export function splitStepsByArea(
  steps: ChangeoverStep[],
  { width, length }: RingSize,
  personCount: number,
): WorkArea[] {
  const bounds = { minX: 0, minY: 0, maxX: width, maxY: length };
  return partitionArea({ bounds, steps }, Math.min(personCount, steps.length));
}
