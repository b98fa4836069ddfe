import type { Obstacle, Point, RingSize } from '@/domain/course/types';
import { type Bounds, doBoundsIntersect, expandBounds, getBounds } from '@/domain/geometry/bounds';
import { getDistanceToRingEdge } from '@/domain/geometry/getDistanceToRingEdge';
import { getDistanceToSegment } from '@/domain/geometry/segment';
import { addVectors, interpolatePoints, subtractVectors } from '@/domain/geometry/vector';

import {
  BLOCKER_WEIGHTS,
  createBlocker,
  listLineBlockers,
  listObstacleBlockers,
  type Blocker,
} from './blockers';
import type { LabelRequest, LabelShape } from './types';

type LabelSurroundings = { ring: RingSize; obstacles: Obstacle[]; lines: Point[][] };

/** The free space that a label keeps around it, as a factor of its radius. */
const CLEARANCE_FACTOR = 1.1;
const RING_EDGE_WEIGHT = 1.5;

/** Approximates a label by circles along its axis, and returns their offsets from its centre. */
function listCircleOffsets({ halfAxis, radius }: LabelShape): Point[] {
  const origin = { x: 0, y: 0 };
  const countPerSide = Math.ceil(Math.hypot(halfAxis.x, halfAxis.y) / (radius * 1.5));
  if (countPerSide === 0) return [origin];
  return Array.from({ length: 2 * countPerSide + 1 }, (_, index) =>
    interpolatePoints(origin, halfAxis, index / countPerSide - 1),
  );
}

function getOverlapCost(
  center: Point,
  radius: number,
  blockers: Blocker[],
  ring: RingSize,
): number {
  const edgeDistance = getDistanceToRingEdge(center, ring);
  let cost = RING_EDGE_WEIGHT * Math.max(0, 1 - edgeDistance / radius) ** 2;
  const { minX, minY, maxX, maxY } = expandBounds(getBounds([center]), radius);
  for (const blocker of blockers) {
    // `doBoundsIntersect` inlined: without a JIT, a call costs as much as the test.
    if (blocker.minX > maxX || blocker.maxX < minX) continue;
    if (blocker.minY > maxY || blocker.maxY < minY) continue;
    const distance = getDistanceToSegment(center, blocker.start, blocker.end) - blocker.radius;
    if (distance < radius) cost += blocker.weight * (1 - distance / radius);
  }
  return cost;
}

function getSearchBounds(centers: Point[], { halfAxis, radius }: LabelShape): Bounds {
  const margin = Math.hypot(halfAxis.x, halfAxis.y) + radius * CLEARANCE_FACTOR;
  return expandBounds(getBounds(centers), margin);
}

function chooseCenter(request: LabelRequest, blockers: Blocker[], ring: RingSize): Point {
  const { shape, ownLine, avoidedCircles = [] } = request;
  const candidates = request.listCandidates();
  const searchBounds = getSearchBounds(
    candidates.map(({ center }) => center),
    shape,
  );
  const ignoredBlockers = ownLine ? listLineBlockers(ownLine) : [];
  const nearbyBlockers = blockers.filter(
    (blocker) => doBoundsIntersect(blocker, searchBounds) && !ignoredBlockers.includes(blocker),
  );
  for (const { center, radius } of avoidedCircles) {
    nearbyBlockers.push(createBlocker(center, center, radius, BLOCKER_WEIGHTS.label));
  }
  const circleOffsets = listCircleOffsets(shape);
  const radius = shape.radius * CLEARANCE_FACTOR;

  let best = { center: candidates[0].center, cost: Infinity };
  for (const { center, cost: positionCost } of candidates) {
    if (positionCost >= best.cost) continue;
    const overlapCosts = circleOffsets.map((offset) =>
      getOverlapCost(addVectors(center, offset), radius, nearbyBlockers, ring),
    );
    const cost = positionCost + Math.max(...overlapCosts);
    if (cost < best.cost) best = { center, cost };
  }
  return best.center;
}

/**
 * Returns a centre for each request that covers as little as possible of the obstacles, the lines
 * and the earlier labels. Earlier requests have priority.
 */
export function placeLabels(
  requests: LabelRequest[],
  { ring, obstacles, lines }: LabelSurroundings,
): Point[] {
  const blockers = [...obstacles.flatMap(listObstacleBlockers), ...lines.flatMap(listLineBlockers)];
  return requests.map((request) => {
    const center = chooseCenter(request, blockers, ring);
    const { halfAxis, radius } = request.shape;
    const [start, end] = [subtractVectors(center, halfAxis), addVectors(center, halfAxis)];
    blockers.push(createBlocker(start, end, radius, BLOCKER_WEIGHTS.label));
    return center;
  });
}
