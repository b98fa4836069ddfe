import { memoizeByFirstArgument } from '@/domain/cache/memoizeByFirstArgument';
import type { RingLayout } from '@/domain/course/types';
import { getPolylineLength } from '@/domain/geometry/polyline';

import { ENTRY_CACHE_CAPACITY } from './cacheCapacities';
import { findObstructions } from './findObstructions';
import { findAlternativeRoutes, findBestRoute } from './findRoutes';
import { sampleRoute, type Route } from './route';
import type { Leg, Passage } from './types';

/** Degrees. From this turn upwards, the way round the other wing is a real choice. */
const MIN_WRAP_SWEEP = 110;

function createLeg(from: Passage, to: Passage, route: Route): Leg {
  // The exact entry point replaces the last sample, which carries rounding error.
  const points = sampleRoute(from.exit, route).slice(0, -1).concat(to.points[0]);
  return { fromNumber: from.number, points, length: getPolylineLength(points) };
}

const getBestLeg = memoizeByFirstArgument(
  ENTRY_CACHE_CAPACITY,
  (from: Passage, to: Passage, width: number, length: number): { route: Route; leg: Leg } => {
    const route = findBestRoute(from, to, { width, length });
    return { route, leg: createLeg(from, to, route) };
  },
);

const getAlternativeLegs = memoizeByFirstArgument(
  ENTRY_CACHE_CAPACITY,
  (bestRoute: Route, from: Passage, to: Passage, width: number, length: number): Leg[] =>
    findAlternativeRoutes(from, to, { width, length }, bestRoute).map((route) =>
      createLeg(from, to, route),
    ),
);

/**
 * Builds the smooth line from the exit of `from` to the entry of `to`, clear of both obstacles. If a
 * third obstacle blocks a wrap or backside, the leg goes round the other wing where that helps. Any
 * other blocked line is a design fault, which the course checks report.
 */
export function buildLeg(
  from: Passage,
  to: Passage,
  { width, length, obstacles }: RingLayout,
): Leg {
  const { route, leg } = getBestLeg(from, to, width, length);
  const isClear = (candidate: Leg): boolean =>
    findObstructions(candidate, from, to, obstacles).length === 0;
  const hasWrap = route.some(({ sweep }) => Math.abs(sweep) >= MIN_WRAP_SWEEP);
  if (!hasWrap || isClear(leg)) return leg;
  return getAlternativeLegs(route, from, to, width, length).find(isClear) ?? leg;
}
