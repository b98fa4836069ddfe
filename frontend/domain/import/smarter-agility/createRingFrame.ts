import type { Point, RingSize } from '@/domain/course/types';
import { createRingSize, RING_SIZE_LIMITS } from '@/domain/units/ringSize';

import { createExcerpt } from '../createExcerpt';
import { ImportRefusedError } from '../ImportRefusedError';
import type { SourceCourse } from './sourceSchemas';

const SOURCE_UNITS_PER_METRE = 20;

/** Converts from the source's frame (origin top-left, y down) to ring coordinates. */
export type RingFrame = {
  ringSize: RingSize;
  isRotated: boolean;
  convertPoint: (sourcePoint: Point) => Point;
  convertAngle: (sourceAngle: number) => number;
};

function assertKnownFrame({ units, origin, padding }: SourceCourse): void {
  if (units !== 'M') {
    throw new ImportRefusedError({ code: 'unsupportedUnits', value: createExcerpt(units) });
  }
  if (origin !== 'LT') {
    throw new ImportRefusedError({ code: 'unsupportedOrigin', value: createExcerpt(origin) });
  }
  // No known export shows whether padding shifts the origin.
  if (Object.values(padding).some((size) => size !== 0)) {
    throw new ImportRefusedError({ code: 'unsupportedPadding' });
  }
}

function assertSupportedRingSize({ width, length }: RingSize): void {
  const limits = RING_SIZE_LIMITS.m;
  if (width > limits.width.max || length > limits.length.max || length < limits.length.min) {
    throw new ImportRefusedError({ code: 'unsupportedRingSize', width, length });
  }
}

/** A ring that is taller than wide is rotated 90° anticlockwise, so that x is its longer side. */
export function createRingFrame(source: SourceCourse): RingFrame {
  assertKnownFrame(source);
  const ringSize = createRingSize(source.length, source.width, 'm');
  assertSupportedRingSize(ringSize);
  const isRotated = source.width > source.length;

  function convertPoint(sourcePoint: Point): Point {
    const metresFromLeft = sourcePoint.x / SOURCE_UNITS_PER_METRE;
    const metresFromTop = sourcePoint.y / SOURCE_UNITS_PER_METRE;
    return isRotated
      ? { x: metresFromTop, y: metresFromLeft }
      : { x: metresFromLeft, y: ringSize.length - metresFromTop };
  }

  return {
    ringSize,
    isRotated,
    convertPoint,
    convertAngle: (sourceAngle) => (isRotated ? 90 : 0) - sourceAngle,
  };
}
