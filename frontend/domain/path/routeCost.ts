import type { RingSize } from '@/domain/course/types';
import { convertToRadians } from '@/domain/geometry/angle';
import { advancePose, getArcEnd } from '@/domain/geometry/arc';
import { getDistanceToRingEdge } from '@/domain/geometry/getDistanceToRingEdge';
import { getDistanceToPolyline } from '@/domain/geometry/polyline';
import type { Pose } from '@/domain/geometry/vector';

import type { KeepOut } from './keepOut';
import type { Route } from './route';

/** Where a leg starts, and what it must stay inside of and away from. */
export type RouteConstraints = {
  start: Pose;
  requiredExitTurn: number;
  ring: RingSize;
  startKeepOut: KeepOut;
  endKeepOut: KeepOut;
};

/** Metres of extra length that a dog accepts to avoid turning one radian at a radius of 1 m. */
const BENDING_WEIGHT = 2;

/** Costs per square metre of violation. Hitting an obstacle is far worse than leaving the ring. */
const OBSTACLE_WEIGHT = 50000;
const RING_WEIGHT = 150;

/** Outweighs any detour, but not a route through an obstacle. */
const WRONG_TURN_COST = 300;

const RING_MARGIN = 0.15;

/**
 * A leg starts and ends on its obstacles, so the required clearance grows from zero by this many
 * metres per metre of travel.
 */
const CLEARANCE_GROWTH = 0.45;

const MIN_SAMPLE_STEP = 0.25;

/** Returns the length of `route` in metres plus a penalty for tight turns. */
export function getShapeCost(route: Route): number {
  let cost = 0;
  for (let index = 0; index < route.length; index++) {
    const { length, sweep } = route[index];
    cost +=
      sweep === 0 ? length : length + (BENDING_WEIGHT * convertToRadians(sweep) ** 2) / length;
  }
  return cost;
}

function makesTurnFirst(route: Route, turn: number): boolean {
  // `route[0]` is the straight lead.
  return turn === 0 || route[1].sweep / turn >= 1;
}

/**
 * Returns the penalty for turning to the wrong side, entering a keep-out area or leaving the ring:
 * 0 for a clear route. Stops early once the penalty reaches `maxCost`.
 */
export function getViolationCost(
  route: Route,
  constraints: RouteConstraints,
  maxCost: number,
): number {
  const { ring, startKeepOut, endKeepOut } = constraints;
  const routeLength = route.reduce((total, { length }) => total + length, 0);
  let cost = makesTurnFirst(route, constraints.requiredExitTurn) ? 0 : WRONG_TURN_COST;
  let segmentStart = constraints.start;
  let segmentStartDistance = 0;
  let distance = MIN_SAMPLE_STEP;

  for (const { length, sweep } of route) {
    while (distance < segmentStartDistance + length) {
      const offset = distance - segmentStartDistance;
      const point = getArcEnd(segmentStart, offset, (sweep * offset) / length);
      const distanceFromEnd = Math.min(distance, routeLength - distance);
      const ringGap = getDistanceToRingEdge(point, ring) - RING_MARGIN;
      const startGap = getDistanceToPolyline(point, startKeepOut.axis) - startKeepOut.radius;
      const endGap = getDistanceToPolyline(point, endKeepOut.axis) - endKeepOut.radius;

      if (ringGap < 0) cost -= RING_WEIGHT * ringGap * MIN_SAMPLE_STEP;
      if (startGap < 0) cost += getKeepOutCost(startKeepOut, startGap, distanceFromEnd);
      if (endGap < 0) cost += getKeepOutCost(endKeepOut, endGap, distanceFromEnd);
      if (cost >= maxCost) return cost;

      // No violation can begin within the smallest gap, so that stretch needs no samples.
      distance += Math.max(MIN_SAMPLE_STEP, Math.min(ringGap, startGap, endGap));
    }
    segmentStart = advancePose(segmentStart, length, sweep);
    segmentStartDistance += length;
  }
  return cost;
}

/** The sample is `-gap` metres inside `keepOut` and `distanceFromEnd` from the leg's nearer end. */
function getKeepOutCost(keepOut: KeepOut, gap: number, distanceFromEnd: number): number {
  const allowedDepth = Math.max(0, keepOut.radius - CLEARANCE_GROWTH * distanceFromEnd);
  return OBSTACLE_WEIGHT * Math.max(0, -gap - allowedDepth) * MIN_SAMPLE_STEP;
}
