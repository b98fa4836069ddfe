import type { Point } from '@/domain/course/types';
import { convertToDegrees, convertToRadians, normalizeAngle } from '@/domain/geometry/angle';
import { advancePose, sampleArc } from '@/domain/geometry/arc';
import { joinPolylines } from '@/domain/geometry/polyline';
import { movePoint, type Pose } from '@/domain/geometry/vector';

import type { TurnSign } from './turnSigns';

/** An arc that turns by `sweep` degrees, left positive, or a straight line if `sweep` is 0. */
export type RouteSegment = { length: number; sweep: number };

/** Segments that follow each other without a change of heading between them. */
export type Route = RouteSegment[];

type TurnCircle = { center: Point; radius: number; turnSign: TurnSign };

/** Degrees. Keeps rounding error from turning a straight line into a full circle. */
const SWEEP_EPSILON = 1e-6;

/** Returns the circle that a dog at `pose` follows when it turns with `radius`. */
export function createTurnCircle(pose: Pose, turnSign: TurnSign, radius: number): TurnCircle {
  return { center: movePoint(pose, pose.heading + 90 * turnSign, radius), radius, turnSign };
}

function createArc(
  { radius, turnSign }: TurnCircle,
  startHeading: number,
  endHeading: number,
): RouteSegment {
  const sweep = normalizeAngle((endHeading - startHeading) * turnSign);
  if (sweep < SWEEP_EPSILON || sweep > 360 - SWEEP_EPSILON) return { length: 0, sweep: 0 };
  return { length: radius * convertToRadians(sweep), sweep: sweep * turnSign };
}

/**
 * Joins `circles` by their common tangents, giving arc, line, arc and so on. Returns null if two
 * consecutive circles are too close to have a tangent that suits both turn directions.
 */
export function connectCircles(
  startHeading: number,
  circles: TurnCircle[],
  endHeading: number,
): Route | null {
  const route: Route = [];
  let heading = startHeading;
  for (let index = 1; index < circles.length; index++) {
    const from = circles[index - 1];
    const to = circles[index];
    const deltaX = to.center.x - from.center.x;
    const deltaY = to.center.y - from.center.y;
    const lateralOffset = to.radius * to.turnSign - from.radius * from.turnSign;
    const squaredLength = deltaX * deltaX + deltaY * deltaY - lateralOffset * lateralOffset;
    if (squaredLength < 0) return null;

    const length = Math.sqrt(squaredLength);
    const tangentHeading = convertToDegrees(
      Math.atan2(deltaY, deltaX) - Math.atan2(lateralOffset, length),
    );
    route.push(createArc(from, heading, tangentHeading), { length, sweep: 0 });
    heading = tangentHeading;
  }
  route.push(createArc(circles[circles.length - 1], heading, endHeading));
  return route;
}

/** Returns the sum of all turns in degrees, regardless of side. */
export function getTotalSweep(route: Route): number {
  return route.reduce((total, { sweep }) => total + Math.abs(sweep), 0);
}

export function sampleRoute(start: Pose, route: Route): Point[] {
  const polylines = [[{ x: start.x, y: start.y }]];
  let pose = start;
  for (const { length, sweep } of route) {
    if (length === 0) continue;
    polylines.push(sampleArc(pose, length, sweep));
    pose = advancePose(pose, length, sweep);
  }
  return joinPolylines(polylines);
}
