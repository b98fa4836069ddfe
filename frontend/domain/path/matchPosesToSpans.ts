import { memoizeByFirstArgument } from '@/domain/cache/memoizeByFirstArgument';
import type { Point } from '@/domain/course/types';
import { getAngleDifference } from '@/domain/geometry/angle';
import { getDistanceToSegment, projectOntoSegment } from '@/domain/geometry/segment';
import { getHeading, type Pose } from '@/domain/geometry/vector';

import { ENTRY_CACHE_CAPACITY } from './cacheCapacities';

/** `position` is a span index plus the fraction along that span's chord. */
type Candidate = { position: number; cost: number };

/** A match for one pose, linked to the matches for the earlier poses. `cost` is their total. */
type Match = Candidate & { previous: Match | null };

/** Metres of distance that weigh as much as running in the opposite direction. */
const REVERSAL_COST = 3;

/** The cost, in metres, of a pose that the path does not pass in order. */
const UNMATCHED_COST = 30;

/** Metres. A position this much worse than a pose's best one is not considered. */
const MAX_EXTRA_CANDIDATE_COST = 8;

/** Lists the positions at which the control polygon is locally nearest to `pose`, in path order. */
function listCandidates(pose: Pose, controlPoints: Point[]): Candidate[] {
  const candidates: Candidate[] = [];
  let previousDistance = Infinity;
  let distance = getDistanceToSegment(pose, controlPoints[0], controlPoints[1]);
  for (let index = 0; index < controlPoints.length - 1; index++) {
    const start = controlPoints[index];
    const end = controlPoints[index + 1];
    const isLastSpan = index + 2 === controlPoints.length;
    const nextDistance = isLastSpan
      ? Infinity
      : getDistanceToSegment(pose, end, controlPoints[index + 2]);
    if (distance < previousDistance && distance <= nextDistance) {
      const headingError = Math.abs(getAngleDifference(pose.heading, getHeading(start, end)));
      candidates.push({
        position: index + projectOntoSegment(pose, start, end),
        cost: distance + (REVERSAL_COST * headingError) / 180,
      });
    }
    previousDistance = distance;
    distance = nextDistance;
  }
  const minCost = Math.min(...candidates.map(({ cost }) => cost));
  return candidates.filter(({ cost }) => cost <= minCost + MAX_EXTRA_CANDIDATE_COST);
}

const getCandidates = memoizeByFirstArgument(ENTRY_CACHE_CAPACITY, listCandidates);

/** `matches` and the result are in order of increasing position and decreasing cost. */
function extendMatches(matches: Match[], candidates: Candidate[]): Match[] {
  const extendedMatches: Match[] = matches.map((previous) => ({
    position: previous.position,
    cost: previous.cost + UNMATCHED_COST,
    previous,
  }));
  let earlierCount = 0;
  for (const { position, cost } of candidates) {
    while (earlierCount < matches.length && matches[earlierCount].position < position)
      earlierCount++;
    if (earlierCount === 0) continue;
    const previous = matches[earlierCount - 1];
    extendedMatches.push({ position, cost: previous.cost + cost, previous });
  }
  extendedMatches.sort(
    (first, second) => first.position - second.position || first.cost - second.cost,
  );

  // A match that is further along than another and no cheaper can never be part of the best result.
  let minCost = Infinity;
  return extendedMatches.filter(({ cost }) => {
    if (cost >= minCost) return false;
    minCost = cost;
    return true;
  });
}

/**
 * Returns, for each of `poses`, the index of the span of a hand-edited path that passes it. The
 * indexes never decrease and minimise the total distance, so a path that crosses itself or repeats
 * an obstacle is still split in running order. `controlPoints` must hold at least two points.
 */
export function matchPosesToSpans(poses: Pose[], controlPoints: Point[]): number[] {
  let matches: Match[] = [{ position: -1, cost: 0, previous: null }];
  for (const pose of poses) matches = extendMatches(matches, getCandidates(pose, controlPoints));

  const spanIndexes: number[] = [];
  for (let match = matches[matches.length - 1]; match.previous; match = match.previous) {
    spanIndexes.push(Math.max(0, Math.ceil(match.position) - 1));
  }
  return spanIndexes.reverse();
}
