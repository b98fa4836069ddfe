import type { RingSize } from '@/domain/course/types';
import { advancePose } from '@/domain/geometry/arc';
import { getDistance } from '@/domain/geometry/vector';

import { getKeepOut } from './keepOut';
import { getPassageSpec } from './passageSpecs';
import { getTotalSweep, type Route } from './route';
import {
  listDetourRoutes,
  listDirectRoutes,
  listRoutesWithRadii,
  OTHER_WING_RADII,
  TIGHT_DETOUR,
  TIGHT_RADII,
  USUAL_DETOUR,
  type RouteEnds,
} from './routeCandidates';
import { getShapeCost, getViolationCost, type RouteConstraints } from './routeCost';
import type { Passage } from './types';

type Candidate = { route: Route; shapeCost: number };

/** `cost` adds the violations to `shapeCost`. */
type ScoredCandidate = Candidate & { cost: number };

/** Metres of straight lead that remain where there is no room for an obstacle's usual lead. */
const SHORT_LEAD_LENGTH = 0.15;

/** A route that turns more than this many degrees in total probably has a needless loop. */
const MAX_PLAUSIBLE_SWEEP = 400;

/** The most extra cost, in metres, at which the way round the other wing is still an alternative. */
const MAX_ALTERNATIVE_COST = 10;

/** Runs `listRoutes` between the ends of the straight leads, and adds the leads to each result. */
function listCandidates(
  from: Passage,
  to: Passage,
  maxLeadLength: number,
  listRoutes: (ends: RouteEnds) => Route[],
): Candidate[] {
  const [startLead, endLead] = [from, to].map(({ obstacle }) => ({
    length: Math.min(maxLeadLength, getPassageSpec(obstacle.kind).leadLength),
    sweep: 0,
  }));
  const start = advancePose(from.exit, startLead.length, 0);
  const end = advancePose(to.entry, -endLead.length, 0);
  return listRoutes({ start, end })
    .map((innerRoute) => {
      const route = [startLead, ...innerRoute, endLead];
      return { route, shapeCost: getShapeCost(route) };
    })
    .sort((first, second) => first.shapeCost - second.shapeCost);
}

/** Violations are slow to measure, so the sorted `candidates` are tried only until none can win. */
function findCheapestCandidate(
  candidates: Candidate[],
  constraints: RouteConstraints,
  maxCost: number,
): ScoredCandidate | null {
  let best: ScoredCandidate | null = null;
  let bestCost = maxCost;
  for (const { route, shapeCost } of candidates) {
    const maxViolationCost = bestCost - shapeCost;
    if (maxViolationCost <= 0) break;
    const violationCost = getViolationCost(route, constraints, maxViolationCost);
    if (violationCost < maxViolationCost) {
      bestCost = shapeCost + violationCost;
      best = { route, shapeCost, cost: bestCost };
    }
  }
  return best;
}

function isAcceptable({ route, shapeCost, cost }: ScoredCandidate): boolean {
  return cost === shapeCost && getTotalSweep(route) <= MAX_PLAUSIBLE_SWEEP;
}

function createConstraints(from: Passage, to: Passage, ring: RingSize): RouteConstraints {
  return {
    start: from.exit,
    requiredExitTurn: from.requiredExitTurn,
    ring,
    startKeepOut: getKeepOut(from.obstacle),
    endKeepOut: getKeepOut(to.obstacle),
  };
}

/** Between close obstacles, the two leads take at most half of the gap. */
function getMaxLeadLength(from: Passage, to: Passage): number {
  return Math.max(SHORT_LEAD_LENGTH, getDistance(from.exit, to.entry) / 4);
}

/**
 * Returns the cheapest route from the exit of `from` to the entry of `to`. Tight turns, and then
 * detours, are tried only if no usual shape fits.
 */
export function findBestRoute(from: Passage, to: Passage, ring: RingSize): Route {
  const constraints = createConstraints(from, to, ring);
  const leadLength = getMaxLeadLength(from, to);
  const keepOuts = [constraints.startKeepOut, constraints.endKeepOut];
  const fallbacks: [number, (ends: RouteEnds) => Route[]][] = [
    [SHORT_LEAD_LENGTH, (ends) => listRoutesWithRadii(ends, TIGHT_RADII)],
    [leadLength, (ends) => listDetourRoutes(ends, keepOuts, USUAL_DETOUR)],
    [SHORT_LEAD_LENGTH, (ends) => listDetourRoutes(ends, keepOuts, TIGHT_DETOUR)],
  ];

  const directCandidates = listCandidates(from, to, leadLength, listDirectRoutes);
  let best = { ...directCandidates[0], cost: Infinity };
  best = findCheapestCandidate(directCandidates, constraints, best.cost) ?? best;
  for (const [maxLeadLength, listRoutes] of fallbacks) {
    if (isAcceptable(best)) break;
    const candidates = listCandidates(from, to, maxLeadLength, listRoutes);
    best = findCheapestCandidate(candidates, constraints, best.cost) ?? best;
  }
  return best.route;
}

/** Lists routes without violations that turn another way than `bestRoute`, cheapest first. */
export function findAlternativeRoutes(
  from: Passage,
  to: Passage,
  ring: RingSize,
  bestRoute: Route,
): Route[] {
  const constraints = createConstraints(from, to, ring);
  const maxCost = getShapeCost(bestRoute) + MAX_ALTERNATIVE_COST;
  const candidates = listCandidates(from, to, getMaxLeadLength(from, to), (ends) =>
    listRoutesWithRadii(ends, OTHER_WING_RADII),
  );

  const routes = [bestRoute];
  for (const { route, shapeCost } of candidates) {
    if (shapeCost > maxCost) break;
    const isNew = routes.every((otherRoute) => turnsAnotherWay(route, otherRoute));
    if (isNew && getViolationCost(route, constraints, Number.MIN_VALUE) === 0) routes.push(route);
  }
  return routes.slice(1);
}

function turnsAnotherWay(route: Route, otherRoute: Route): boolean {
  return route.some(({ sweep }, index) => Math.abs(sweep - otherRoute[index].sweep) > 180);
}
