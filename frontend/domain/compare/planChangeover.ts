import { munkres } from 'munkres';

import { compareByEquipment, compareByWeight, groupByEquipment } from '@/domain/build/equipment';
import type { Course, Obstacle } from '@/domain/course/types';
import { getDistance } from '@/domain/geometry/vector';

import { countOperations, findLeastAdjustment, type Adjustment } from './findLeastAdjustment';
import {
  findUnpairedObstacles,
  getLatestObstacle,
  type ObstaclePair,
  type SourceOnly,
  type TargetOnly,
} from './obstaclePairing';
import { exceedsPositionTolerance } from './tolerances';

type PairedStep = ObstaclePair &
  Adjustment & {
    /** A 'move' may include a bend and a turn, and a 'bend' may include a turn. */
    action: 'move' | 'bend' | 'turn';
    /** Metres carried. It is 0 unless `action` is 'move'. */
    distance: number;
  };

/** All the work on one piece of equipment. */
export type ChangeoverStep =
  PairedStep | (TargetOnly & { action: 'bringIn' }) | (SourceOnly & { action: 'takeOut' });

export type StepAction = ChangeoverStep['action'];

export type ChangeoverPlan = { steps: ChangeoverStep[]; totalMoveDistance: number };

/** Removals come first, so that later steps find their target positions free. */
const ACTION_ORDER: StepAction[] = ['takeOut', 'move', 'bend', 'turn', 'bringIn'];

// Tie-breakers, in metres: far below any measurable distance and far above floating-point error.
// The operation penalties of a full course sum to less than one move penalty.
const MOVE_PENALTY = 1e-7;
const OPERATION_PENALTY = 1e-10;

function getPairingCost(source: Obstacle, target: Obstacle): number {
  const distance = getDistance(source, target);
  if (exceedsPositionTolerance(distance)) return distance + MOVE_PENALTY;
  return countOperations(findLeastAdjustment(source, target)) * OPERATION_PENALTY;
}

function pairEquipment(allSources: Obstacle[], allTargets: Obstacle[]): ObstaclePair[] {
  const targetGroups = groupByEquipment(allTargets);
  return [...groupByEquipment(allSources)].flatMap(([equipmentKey, sources]) => {
    const targets = targetGroups.get(equipmentKey) ?? [];
    const costMatrix = sources.map((source) =>
      targets.map((target) => getPairingCost(source, target)),
    );
    return munkres(costMatrix).map(([sourceIndex, targetIndex]) => ({
      source: sources[sourceIndex],
      target: targets[targetIndex],
    }));
  });
}

function createPairedStep(pair: ObstaclePair): PairedStep | null {
  const distance = getDistance(pair.source, pair.target);
  const step = { ...pair, ...findLeastAdjustment(pair.source, pair.target), distance: 0 };
  if (exceedsPositionTolerance(distance)) return { ...step, action: 'move', distance };
  if (step.needsBending) return { ...step, action: 'bend' };
  if (step.turnAngle !== 0) return { ...step, action: 'turn' };
  return null;
}

function compareSteps(firstStep: ChangeoverStep, secondStep: ChangeoverStep): number {
  const first = getLatestObstacle(firstStep);
  const second = getLatestObstacle(secondStep);
  return (
    compareByWeight(first, second) ||
    ACTION_ORDER.indexOf(firstStep.action) - ACTION_ORDER.indexOf(secondStep.action) ||
    compareByEquipment(first, second) ||
    first.x - second.x ||
    first.y - second.y
  );
}

/**
 * Plans the least carrying that turns `sourceCourse` into `targetCourse`, heavy equipment first.
 * Ids are ignored: obstacles of the same kind and length are paired for the least total distance,
 * then the fewest moves, then the fewest turns and bends on the spot. A shift of 0.1 m or less is
 * no move and adds nothing to `totalMoveDistance`.
 */
export function planChangeover(
  sourceCourse: Pick<Course, 'obstacles'>,
  targetCourse: Pick<Course, 'obstacles'>,
): ChangeoverPlan {
  const pairs = pairEquipment(sourceCourse.obstacles, targetCourse.obstacles);
  const pairedSteps = pairs.map(createPairedStep).filter((step) => step !== null);

  const steps: ChangeoverStep[] = [...pairedSteps];
  for (const source of findUnpairedObstacles(sourceCourse.obstacles, pairs, 'source')) {
    steps.push({ action: 'takeOut', source, target: null });
  }
  for (const target of findUnpairedObstacles(targetCourse.obstacles, pairs, 'target')) {
    steps.push({ action: 'bringIn', source: null, target });
  }

  return {
    steps: steps.sort(compareSteps),
    totalMoveDistance: pairedSteps.reduce((sum, step) => sum + step.distance, 0),
  };
}
