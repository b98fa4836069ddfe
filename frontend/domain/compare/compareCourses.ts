import type { Obstacle, RingLayout } from '@/domain/course/types';
import { getAngleDifference } from '@/domain/geometry/angle';
import { getDistance } from '@/domain/geometry/vector';
import { getObstacleCurve, getObstacleLength } from '@/domain/obstacles/centerLine';

import {
  findUnpairedObstacles,
  type ObstaclePair,
  type SourceOnly,
  type TargetOnly,
} from './obstaclePairing';
import { areRingSizesEqual } from './ringSizes';
import { exceedsAngleTolerance, exceedsLimit, exceedsPositionTolerance } from './tolerances';

/** Metres. */
const MAX_PAIRING_DISTANCE = 2;

export const CHANGE_STATUSES = ['moved', 'changed', 'added', 'removed', 'unchanged'] as const;

export type ChangeStatus = (typeof CHANGE_STATUSES)[number];

type PairedChange = ObstaclePair & {
  /** 'changed' is an obstacle that was reshaped without being moved. */
  status: 'moved' | 'changed' | 'unchanged';
  /** Metres between the two centres. */
  distance: number;
  /** The shortest signed turn in degrees, left positive. */
  turnAngle: number;
  isBendChanged: boolean;
  isLengthChanged: boolean;
};

export type ObstacleChange =
  PairedChange | (TargetOnly & { status: 'added' }) | (SourceOnly & { status: 'removed' });

export type CourseComparison = {
  /** Every obstacle of both courses, unchanged ones included, in `CHANGE_STATUSES` order. */
  changes: ObstacleChange[];
  counts: Record<ChangeStatus, number>;
  hasObstacleDifferences: boolean;
  isRingResized: boolean;
};

/** An obstacle never changes kind, so an id shared by two kinds is a coincidence of two files. */
function pairById(sources: Obstacle[], targets: Obstacle[]): ObstaclePair[] {
  const sourcesById = new Map(sources.map((source) => [source.id, source]));
  return targets.flatMap((target) => {
    const source = sourcesById.get(target.id);
    return source?.kind === target.kind ? [{ source, target }] : [];
  });
}

/** Pairs obstacles of one kind, nearest first. Equal distances keep the order of the arrays. */
function pairByProximity(sources: Obstacle[], targets: Obstacle[]): ObstaclePair[] {
  const candidates = sources
    .flatMap((source) =>
      targets
        .filter((target) => target.kind === source.kind)
        .map((target) => ({ source, target, distance: getDistance(source, target) }))
        .filter(({ distance }) => !exceedsLimit(distance, MAX_PAIRING_DISTANCE)),
    )
    .sort((first, second) => first.distance - second.distance);

  const pairedSources = new Set<Obstacle>();
  const pairedTargets = new Set<Obstacle>();
  const pairs: ObstaclePair[] = [];
  for (const { source, target } of candidates) {
    if (pairedSources.has(source) || pairedTargets.has(target)) continue;
    pairedSources.add(source);
    pairedTargets.add(target);
    pairs.push({ source, target });
  }
  return pairs;
}

function comparePair({ source, target }: ObstaclePair): PairedChange {
  const distance = getDistance(source, target);
  const turnAngle = getAngleDifference(source.rotation, target.rotation);
  const isBendChanged = getObstacleCurve(source) !== getObstacleCurve(target);
  const isLengthChanged = getObstacleLength(source) !== getObstacleLength(target);
  const measurements = { source, target, distance, turnAngle, isBendChanged, isLengthChanged };

  if (exceedsPositionTolerance(distance) || exceedsAngleTolerance(turnAngle)) {
    return { ...measurements, status: 'moved' };
  }
  return { ...measurements, status: isBendChanged || isLengthChanged ? 'changed' : 'unchanged' };
}

/**
 * Matches obstacles by id, then the rest by kind within 2 m. A pair is moved if it shifted by more
 * than 0.1 m or turned by more than 5°. Rings of different sizes share their bottom-left corner.
 */
export function compareCourses(
  sourceCourse: RingLayout,
  targetCourse: RingLayout,
): CourseComparison {
  const sources = sourceCourse.obstacles;
  const targets = targetCourse.obstacles;
  const idPairs = pairById(sources, targets);
  const proximityPairs = pairByProximity(
    findUnpairedObstacles(sources, idPairs, 'source'),
    findUnpairedObstacles(targets, idPairs, 'target'),
  );
  const pairs = [...idPairs, ...proximityPairs];

  const changes: ObstacleChange[] = pairs.map(comparePair);
  for (const target of findUnpairedObstacles(targets, pairs, 'target')) {
    changes.push({ status: 'added', source: null, target });
  }
  for (const source of findUnpairedObstacles(sources, pairs, 'source')) {
    changes.push({ status: 'removed', source, target: null });
  }
  changes.sort(
    (first, second) =>
      CHANGE_STATUSES.indexOf(first.status) - CHANGE_STATUSES.indexOf(second.status),
  );

  const counts = { moved: 0, changed: 0, added: 0, removed: 0, unchanged: 0 };
  for (const { status } of changes) counts[status] += 1;

  return {
    changes,
    counts,
    hasObstacleDifferences: counts.unchanged < changes.length,
    isRingResized: !areRingSizesEqual(sourceCourse, targetCourse),
  };
}
