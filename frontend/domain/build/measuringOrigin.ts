import type { Point, RingSize } from '@/domain/course/types';

/** 'centerBaseline' is a tape along the middle of the ring, starting at its left edge. */
export const MEASURING_ORIGINS = [
  'bottomLeft',
  'bottomRight',
  'topLeft',
  'topRight',
  'centerBaseline',
] as const;

export type MeasuringOrigin = (typeof MEASURING_ORIGINS)[number];

export const DEFAULT_MEASURING_ORIGIN: MeasuringOrigin = 'bottomLeft';

type MeasuringAxes = {
  /** The ring point that is measured as (0, 0). */
  zeroPoint: Point;
  /** 1 if the measured value grows with the ring coordinate, otherwise -1. */
  xSign: 1 | -1;
  ySign: 1 | -1;
};

export function getMeasuringAxes(
  { width, length }: RingSize,
  origin: MeasuringOrigin,
): MeasuringAxes {
  switch (origin) {
    case 'bottomLeft':
      return { zeroPoint: { x: 0, y: 0 }, xSign: 1, ySign: 1 };
    case 'bottomRight':
      return { zeroPoint: { x: width, y: 0 }, xSign: -1, ySign: 1 };
    case 'topLeft':
      return { zeroPoint: { x: 0, y: length }, xSign: 1, ySign: -1 };
    case 'topRight':
      return { zeroPoint: { x: width, y: length }, xSign: -1, ySign: -1 };
    case 'centerBaseline':
      return { zeroPoint: { x: 0, y: length / 2 }, xSign: 1, ySign: 1 };
  }
}

/**
 * Converts a ring point to metres from `origin`. For 'centerBaseline', x runs along the tape and
 * y is positive to its left and negative to its right.
 */
export function convertToMeasuredPoint(
  point: Point,
  ringSize: RingSize,
  origin: MeasuringOrigin,
): Point {
  const { zeroPoint, xSign, ySign } = getMeasuringAxes(ringSize, origin);
  // Adding 0 turns -0 into 0.
  return { x: (point.x - zeroPoint.x) * xSign + 0, y: (point.y - zeroPoint.y) * ySign + 0 };
}
