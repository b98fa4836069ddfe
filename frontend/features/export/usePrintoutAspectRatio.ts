import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { RingSize } from '@/domain/course/types';
import { clamp } from '@/domain/geometry/clamp';

import type { ExportOptions } from './exportOptions';
import { estimatePrintoutAspectRatio } from './printout/printoutLayout';

/** Bounds the correction where a browser's minimum font size stops text from scaling down. */
const MIN_CORRECTION_FACTOR = 0.6;

type PrintoutAspectRatio = {
  aspectRatio: number;
  measurePrintout: (event: LayoutChangeEvent) => void;
};

/**
 * Returns the estimated aspect ratio, lowered once `measurePrintout` reports a taller layout.
 * A measurement never raises it, so text that wraps differently at each width cannot cause a loop.
 */
export function usePrintoutAspectRatio(
  ring: RingSize,
  { printoutType, showLabels }: ExportOptions,
): PrintoutAspectRatio {
  const [measuredRatios, setMeasuredRatios] = useState<Partial<Record<string, number>>>({});
  const contentKey = `${printoutType}/${showLabels}`;
  const estimatedRatio = estimatePrintoutAspectRatio(ring, printoutType);
  const aspectRatio = clamp(
    measuredRatios[contentKey] ?? estimatedRatio,
    estimatedRatio * MIN_CORRECTION_FACTOR,
    estimatedRatio,
  );

  function measurePrintout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const ratio = layout.width / layout.height;
    if (ratio > 0 && ratio < aspectRatio) {
      setMeasuredRatios({ ...measuredRatios, [contentKey]: ratio });
    }
  }

  return { aspectRatio, measurePrintout };
}
