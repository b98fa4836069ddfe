import { convertToRadians } from '@/domain/geometry/angle';
import { clamp } from '@/domain/geometry/clamp';
import { movePoint, type Pose } from '@/domain/geometry/vector';

import type { KeepOut } from './keepOut';
import { connectCircles, createTurnCircle, type Route, type RouteSegment } from './route';
import { BOTH_TURN_SIGNS, type TurnSign } from './turnSigns';

export type RouteEnds = { start: Pose; end: Pose };

/** Turn radii in metres. */
const WRAP_RADIUS = 0.95;
const MAX_RADIUS = 12;

/** For a wrap that has no room. */
export const TIGHT_RADII = [WRAP_RADIUS, 0.7, 0.4];

/** The wider one clears a wing even when the dog crosses the bar leaning away from it. */
export const OTHER_WING_RADII = [WRAP_RADIUS, 1.45];

/** A turn of 180° gets the wrap radius, 90° about 2.7 m and 45° about 7.6 m. */
const RADIUS_GROWTH_EXPONENT = 1.5;

/** The share of the straight line that widening the two turns may use up. */
const MAX_LINE_SHARE = 0.75;

/** Fractions of the full widening to try at the start and at the end. */
const WIDENING_FRACTIONS = [
  { start: 1, end: 1 },
  { start: 0.5, end: 0.5 },
  { start: 1, end: 0 },
  { start: 0, end: 1 },
];

/** The dimensions, in metres, of a route with a third turn. */
type DetourSize = {
  turnRadius: number;
  /** The distance by which the route passes outside a keep-out area. */
  margin: number;
};

export const USUAL_DETOUR: DetourSize = { turnRadius: WRAP_RADIUS, margin: 0.55 };
export const TIGHT_DETOUR: DetourSize = { turnRadius: 0.45, margin: 0.1 };

/** The distance, in turn radii, from an obstacle to the centre of the loop that leads back to it. */
const TURNAROUND_DISTANCE_RATIO = 1.9;

function connectEnds(
  { start, end }: RouteEnds,
  startSign: TurnSign,
  startRadius: number,
  endSign: TurnSign,
  endRadius: number,
): Route | null {
  const circles = [
    createTurnCircle(start, startSign, startRadius),
    createTurnCircle(end, endSign, endRadius),
  ];
  return connectCircles(start.heading, circles, end.heading);
}

/** Returns the radius that a running dog adds to a wrap-radius `arc`, and the line length it uses. */
function getWidening(arc: RouteSegment): { extraRadius: number; lineLength: number } {
  const sweep = Math.abs(arc.sweep);
  const radius = clamp(
    WRAP_RADIUS * (180 / sweep) ** RADIUS_GROWTH_EXPONENT,
    WRAP_RADIUS,
    MAX_RADIUS,
  );
  const extraRadius = radius - WRAP_RADIUS;
  return { extraRadius, lineLength: extraRadius * Math.sin(convertToRadians(Math.min(sweep, 90))) };
}

/** The radii vary continuously with the poses, which keeps the path steady during a drag. */
function listWidenedRoutes(
  ends: RouteEnds,
  startSign: TurnSign,
  endSign: TurnSign,
): (Route | null)[] {
  const wrapRoute = connectEnds(ends, startSign, WRAP_RADIUS, endSign, WRAP_RADIUS);
  if (!wrapRoute) return [];

  const [startArc, line, endArc] = wrapRoute;
  const startWidening = getWidening(startArc);
  const endWidening = getWidening(endArc);
  const neededLength = startWidening.lineLength + endWidening.lineLength;
  if (neededLength === 0) return [wrapRoute];

  const scale = Math.min(1, (MAX_LINE_SHARE * line.length) / neededLength);
  const widenedRoutes = WIDENING_FRACTIONS.map((fractions) => {
    const startRadius = WRAP_RADIUS + startWidening.extraRadius * scale * fractions.start;
    const endRadius = WRAP_RADIUS + endWidening.extraRadius * scale * fractions.end;
    return connectEnds(ends, startSign, startRadius, endSign, endRadius);
  });
  return [wrapRoute, ...widenedRoutes];
}

function collectRoutes(
  listRoutes: (startSign: TurnSign, endSign: TurnSign) => (Route | null)[],
): Route[] {
  return BOTH_TURN_SIGNS.flatMap((startSign) =>
    BOTH_TURN_SIGNS.flatMap((endSign) => listRoutes(startSign, endSign)),
  ).filter((route) => route !== null);
}

/** Lists arc-line-arc routes with radii that suit a running dog. Never empty. */
export function listDirectRoutes(ends: RouteEnds): Route[] {
  return collectRoutes((startSign, endSign) => listWidenedRoutes(ends, startSign, endSign));
}

/** Lists arc-line-arc routes with every combination of `radii` at the two ends. */
export function listRoutesWithRadii(ends: RouteEnds, radii: number[]): Route[] {
  return collectRoutes((startSign, endSign) =>
    radii.flatMap((startRadius) =>
      radii.map((endRadius) => connectEnds(ends, startSign, startRadius, endSign, endRadius)),
    ),
  );
}

/**
 * Lists routes with a third turn: around a wing tip, the end of a plank or the bend of a tunnel, or
 * in a loop ahead of the start, as for one jump taken in both directions.
 */
export function listDetourRoutes(
  { start, end }: RouteEnds,
  keepOuts: KeepOut[],
  { turnRadius, margin }: DetourSize,
): Route[] {
  const turnaroundCircle = {
    center: movePoint(start, start.heading, TURNAROUND_DISTANCE_RATIO * turnRadius),
    radius: turnRadius,
  };
  const obstacleCircles = keepOuts.flatMap(({ axis, radius }) =>
    axis.map((center) => ({ center, radius: radius + margin })),
  );
  const viaCircles = [turnaroundCircle, ...obstacleCircles].flatMap(({ center, radius }) =>
    BOTH_TURN_SIGNS.map((turnSign) => ({ center, radius, turnSign })),
  );
  return collectRoutes((startSign, endSign) => {
    const startCircle = createTurnCircle(start, startSign, turnRadius);
    const endCircle = createTurnCircle(end, endSign, turnRadius);
    return viaCircles.map((viaCircle) =>
      connectCircles(start.heading, [startCircle, viaCircle, endCircle], end.heading),
    );
  });
}
