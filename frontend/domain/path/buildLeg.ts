import type { RingSize } from '@/domain/course/types';
import { advancePose } from '@/domain/geometry/arc';
import { getPolylineLength } from '@/domain/geometry/polyline';
import { getDistance } from '@/domain/geometry/vector';

import { getKeepOut } from './keepOut';
import { getPassageSpec } from './passageSpecs';
import { getTotalSweep, sampleRoute, type Route } from './route';
import {
  BOTH_TURN_SIGNS,
  listDetourRoutes,
  listDirectRoutes,
  listTightRoutes,
  listTurnaroundRoutes,
  type RouteEnds,
} from './routeCandidates';
import { getShapeCost, getViolationCost, type RouteConstraints } from './routeCost';
import type { Leg, Passage } from './types';

type ScoredRoute = { route: Route; cost: number; isClear: boolean };

/** Metres of straight lead that remain where there is no room for an obstacle's usual lead. */
const SHORT_LEAD_LENGTH = 0.15;

/** A route that turns more than this many degrees in total probably has a needless loop. */
const MAX_PLAUSIBLE_SWEEP = 400;

/** Runs `listRoutes` between the ends of the straight leads, and adds the leads to each result. */
function listRoutesWithLeads(
  from: Passage,
  to: Passage,
  maxLeadLength: number,
  listRoutes: (ends: RouteEnds) => Route[],
): Route[] {
  const [startLead, endLead] = [from, to].map(({ obstacle }) => ({
    length: Math.min(maxLeadLength, getPassageSpec(obstacle.kind).leadLength),
    sweep: 0,
  }));
  const routes = listRoutes({
    start: advancePose(from.exit, startLead.length, 0),
    end: advancePose(to.entry, -endLead.length, 0),
    startTurnSigns: from.exitTurnSign === null ? BOTH_TURN_SIGNS : [from.exitTurnSign],
  });
  return routes.map((route) => [startLead].concat(route, endLead));
}

/** Violations are costly to measure, so routes are tried in order of shape cost until none can win. */
function findCheapestRoute(
  routes: Route[],
  constraints: RouteConstraints,
  initialBest: ScoredRoute,
): ScoredRoute {
  const candidates = routes
    .map((route) => ({ route, shapeCost: getShapeCost(route) }))
    .sort((first, second) => first.shapeCost - second.shapeCost);
  let best = initialBest;
  for (const { route, shapeCost } of candidates) {
    if (shapeCost >= best.cost) break;
    const maxViolationCost = best.cost - shapeCost;
    const violationCost = getViolationCost(route, constraints, maxViolationCost);
    if (violationCost < maxViolationCost) {
      best = { route, cost: shapeCost + violationCost, isClear: violationCost === 0 };
    }
  }
  return best;
}

/** Tries the usual shapes first, and the rarer ones only while the best route is unsatisfactory. */
function findRoute(from: Passage, to: Passage, ring: RingSize): Route {
  const startKeepOut = getKeepOut(from.obstacle);
  const endKeepOut = getKeepOut(to.obstacle);
  const constraints = { start: from.exit, ring, startKeepOut, endKeepOut };
  const fullLeadLength = Math.max(SHORT_LEAD_LENGTH, getDistance(from.exit, to.entry) / 4);

  const stages: { maxLeadLength: number; listRoutes: (ends: RouteEnds) => Route[] }[] = [
    { maxLeadLength: fullLeadLength, listRoutes: listDirectRoutes },
    {
      maxLeadLength: SHORT_LEAD_LENGTH,
      listRoutes: (ends) => [...listDirectRoutes(ends), ...listTightRoutes(ends)],
    },
    {
      maxLeadLength: fullLeadLength,
      listRoutes: (ends) => [
        ...listTurnaroundRoutes(ends),
        ...listDetourRoutes(ends, startKeepOut),
        ...listDetourRoutes(ends, endKeepOut),
      ],
    },
  ];

  let best: ScoredRoute = { route: [], cost: Infinity, isClear: false };
  for (const { maxLeadLength, listRoutes } of stages) {
    best = findCheapestRoute(
      listRoutesWithLeads(from, to, maxLeadLength, listRoutes),
      constraints,
      best,
    );
    if (best.isClear && getTotalSweep(best.route) <= MAX_PLAUSIBLE_SWEEP) break;
  }
  return best.route;
}

/** Builds the smooth line from the exit of `from` to the entry of `to` that clears both obstacles. */
export function buildLeg(from: Passage, to: Passage, ring: RingSize): Leg {
  const sampledPoints = sampleRoute(from.exit, findRoute(from, to, ring));
  // The exact entry point replaces the last sample, which carries rounding error.
  const points = [sampledPoints[0]].concat(sampledPoints.slice(1, -1), to.points[0]);
  return { fromNumber: from.number, points, length: getPolylineLength(points) };
}
