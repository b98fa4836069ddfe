import type { NumberEntry, Obstacle, Point, RingSize } from '@/domain/course/types';
import { createPose, getDistance, movePoint, type Pose } from '@/domain/geometry/vector';
import { getCenterLine } from '@/domain/obstacles/centerLine';
import { OBSTACLE_SPECS } from '@/domain/obstacles/obstacleSpecs';

import { getPassageSpec } from './passageSpecs';

export type ResolvedEntry = { entry: NumberEntry; obstacle: Obstacle };

/**
 * For an obstacle that is taken several times in a row: how the next number takes it again, or
 * `last` for the final time.
 */
export type Repetition = 'sameDirection' | 'oppositeDirection' | 'last';

/** A point at a neighbouring obstacle, with the direction of travel there if that is fixed. */
type AimPoint = Point & { heading?: number };

/** A numbered obstacle with the points from which the dog comes and to which it goes. */
export type PassageContext = ResolvedEntry & {
  origin: AimPoint | null;
  target: AimPoint | null;
  ring: RingSize;
  repetition: Repetition | null;
};

/** Metres in front of a plank or tunnel mouth at which a dog from a neighbouring obstacle aims. */
const MAX_AIM_OFFSET = 1.5;

/** Returns the outward pose at the end of the centre line that `position` names. */
function getEndPose(obstacle: Obstacle, position: 'entry' | 'exit'): Pose {
  const centerLine = getCenterLine(obstacle);
  if (position === 'exit') return centerLine[centerLine.length - 1];
  return createPose(centerLine[0], centerLine[0].heading + 180);
}

/** Returns the point of `neighbor` that the leg between it and `obstacle` aims at. */
function getAimPoint(
  neighbor: ResolvedEntry,
  role: 'previous' | 'next',
  obstacle: Obstacle,
): AimPoint {
  const { kind } = neighbor.obstacle;
  const { traversal } = OBSTACLE_SPECS[kind];
  const position = traversal === 'oneWay' ? 'entry' : neighbor.entry.position;
  const hasEnds = traversal === 'oneWay' || traversal === 'eitherWay';
  if (!hasEnds || position === 'center') return neighbor.obstacle;

  const isEntryEnd = (role === 'next') === (position === 'entry');
  const end = getEndPose(neighbor.obstacle, isEntryEnd ? 'entry' : 'exit');
  const point = getPassageSpec(kind).isCrossed
    ? neighbor.obstacle
    : movePoint(end, end.heading, Math.min(MAX_AIM_OFFSET, getDistance(end, obstacle) / 3));
  return createPose(point, role === 'next' ? end.heading + 180 : end.heading);
}

export function createPassageContext(
  current: ResolvedEntry,
  previous: ResolvedEntry | undefined,
  next: ResolvedEntry | undefined,
  repetition: Repetition | null,
  ring: RingSize,
): PassageContext {
  return {
    ...current,
    repetition,
    ring,
    origin: previous ? getAimPoint(previous, 'previous', current.obstacle) : null,
    target: next ? getAimPoint(next, 'next', current.obstacle) : null,
  };
}

/** An entry with no fixed end is taken in the direction that gives the shorter straight lines. */
export function isPassageReversed({ entry, obstacle, origin, target }: PassageContext): boolean {
  if (OBSTACLE_SPECS[obstacle.kind].traversal !== 'eitherWay') return false;
  if (entry.position !== 'center') return entry.position === 'exit';

  const measureLine = (start: Point, end: Point): number =>
    (origin ? getDistance(origin, start) : 0) + (target ? getDistance(end, target) : 0);
  const entryEnd = getEndPose(obstacle, 'entry');
  const exitEnd = getEndPose(obstacle, 'exit');
  return measureLine(exitEnd, entryEnd) < measureLine(entryEnd, exitEnd);
}
