import type { Point } from '@/domain/course/types';

import { convertToRadians, getAngleDifference } from './angle';
import { countArcChords } from './arc';
import { getDistance, getHeading, movePoint } from './vector';

/** Degrees. A span that turns less than this is one straight segment. */
const STRAIGHT_SWEEP = 0.5;

/** Approximates the heading at `point` of the circle through it and its two neighbours. */
function getTangentHeading(previous: Point, point: Point, next: Point): number {
  const incomingLength = getDistance(previous, point);
  const outgoingLength = getDistance(point, next);
  if (incomingLength === 0 || outgoingLength === 0) return getHeading(previous, next);
  const incomingHeading = getHeading(previous, point);
  const turn = getAngleDifference(incomingHeading, getHeading(point, next));
  return incomingHeading + (turn * incomingLength) / (incomingLength + outgoingLength);
}

function getBezierPoint(controls: Point[], fraction: number): Point {
  const remainder = 1 - fraction;
  const weight0 = remainder * remainder * remainder;
  const weight1 = 3 * remainder * remainder * fraction;
  const weight2 = 3 * remainder * fraction * fraction;
  const weight3 = fraction * fraction * fraction;
  return {
    x:
      weight0 * controls[0].x +
      weight1 * controls[1].x +
      weight2 * controls[2].x +
      weight3 * controls[3].x,
    y:
      weight0 * controls[0].y +
      weight1 * controls[1].y +
      weight2 * controls[2].y +
      weight3 * controls[3].y,
  };
}

/**
 * Samples the span from `start` to `end` of a smooth curve through a sequence of points. A span
 * depends only on its ends and on the points just before and after them, so edits stay local.
 */
export function sampleSplineSpan(
  start: Point,
  end: Point,
  previous: Point = start,
  next: Point = end,
): Point[] {
  const chordLength = getDistance(start, end);
  const chordHeading = getHeading(start, end);
  const startHeading = getTangentHeading(previous, start, end);
  const endHeading = getTangentHeading(start, end, next);
  const sweep =
    Math.abs(getAngleDifference(startHeading, chordHeading)) +
    Math.abs(getAngleDifference(chordHeading, endHeading));
  if (chordLength === 0 || sweep < STRAIGHT_SWEEP) return [start, end];

  // With this handle length, a cubic Bézier curve follows a circular arc of up to 180°.
  const handleLength =
    chordLength / (3 * Math.cos(convertToRadians(Math.min(sweep, 180) / 4)) ** 2);
  const controls = [
    start,
    movePoint(start, startHeading, handleLength),
    movePoint(end, endHeading, -handleLength),
    end,
  ];
  const chordCount = countArcChords(chordLength, sweep);
  const points = [start];
  for (let index = 1; index < chordCount; index++)
    points.push(getBezierPoint(controls, index / chordCount));
  points.push(end);
  return points;
}
