import type { Point } from '@/domain/course/types';

import { convertToRadians } from './angle';
import { createPose, movePoint, type Pose } from './vector';

const MAX_DEGREES_PER_CHORD = 12;

/** Metres. A wide arc needs more chords than its angle alone suggests to look round. */
const MAX_CHORD_LENGTH = 0.6;

/**
 * Returns the point reached by travelling `length` along a circular arc that turns by `sweep`
 * degrees, left positive. A `sweep` of 0 is a straight line; a negative `length` goes backwards.
 */
export function getArcEnd(start: Pose, length: number, sweep: number): Point {
  const halfSweepRadians = convertToRadians(sweep / 2);
  const chordRatio = halfSweepRadians === 0 ? 1 : Math.sin(halfSweepRadians) / halfSweepRadians;
  return movePoint(start, start.heading + sweep / 2, length * chordRatio);
}

/** Returns the end of the arc, as for `getArcEnd`, with the heading there. */
export function advancePose(start: Pose, length: number, sweep: number): Pose {
  return createPose(getArcEnd(start, length, sweep), start.heading + sweep);
}

/** Returns how many equal chords approximate an arc well enough to draw and measure it. */
export function countArcChords(length: number, sweep: number): number {
  if (sweep === 0) return 1;
  return Math.ceil(Math.max(Math.abs(sweep) / MAX_DEGREES_PER_CHORD, length / MAX_CHORD_LENGTH));
}

/** Returns the arc as a polyline that includes both ends. */
export function sampleArc(start: Pose, length: number, sweep: number): Point[] {
  const chordCount = countArcChords(length, sweep);
  const points = [{ x: start.x, y: start.y }];
  for (let index = 1; index <= chordCount; index++) {
    points.push(getArcEnd(start, (length * index) / chordCount, (sweep * index) / chordCount));
  }
  return points;
}
