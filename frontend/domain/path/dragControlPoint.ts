import type { Point, RingSize } from '@/domain/course/types';
import { clampPointToRing } from '@/domain/geometry/clampPointToRing';
import {
  addVectors,
  getDistance,
  interpolatePoints,
  subtractVectors,
} from '@/domain/geometry/vector';

import type { Passage } from './types';

/** Neighbours follow within this many metres of path per metre dragged, up to the maximum. */
const FALLOFF_PER_METRE = 2.5;
const MAX_FALLOFF_LENGTH = 4;

/** Metres. A control point this near an entry or exit belongs to that obstacle. */
const ANCHOR_TOLERANCE = 0.05;

function isAnchored(point: Point, passages: Passage[]): boolean {
  return passages.some(
    ({ entry, exit }) =>
      Math.min(getDistance(point, entry), getDistance(point, exit)) <= ANCHOR_TOLERANCE,
  );
}

/**
 * Moves the control point at `pointIndex` to `target`. Close neighbours follow part of the way, up to
 * the nearest obstacle on each side, so that a long drag gives a curve and not a spike.
 */
export function dragControlPoint(
  points: Point[],
  pointIndex: number,
  target: Point,
  passages: Passage[],
  ring: RingSize,
): Point[] {
  const movedPoints = [...points];
  movedPoints[pointIndex] = clampPointToRing(target, ring);
  const offset = subtractVectors(movedPoints[pointIndex], points[pointIndex]);
  const falloffLength = Math.min(
    MAX_FALLOFF_LENGTH,
    FALLOFF_PER_METRE * Math.hypot(offset.x, offset.y),
  );

  for (const step of [-1, 1]) {
    let distanceAlong = 0;
    for (let index = pointIndex + step; index >= 0 && index < points.length; index += step) {
      const point = points[index];
      distanceAlong += getDistance(points[index - step], point);
      if (distanceAlong >= falloffLength || isAnchored(point, passages)) break;
      const weight = (1 + Math.cos((Math.PI * distanceAlong) / falloffLength)) / 2;
      movedPoints[index] = clampPointToRing(
        interpolatePoints(point, addVectors(point, offset), weight),
        ring,
      );
    }
  }
  return movedPoints;
}
