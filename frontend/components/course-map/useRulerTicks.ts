import { useFormatters } from '@/components/useFormatters';
import {
  DEFAULT_MEASURING_ORIGIN,
  getMeasuringAxes,
  type MeasuringOrigin,
} from '@/domain/build/measuringOrigin';
import { listRulerTicks } from '@/domain/camera/axisTicks';
import { projectPoint, type Projection, type ScreenPoint } from '@/domain/camera/projection';
import type { RingSize, Units } from '@/domain/course/types';

import { RULER_METRICS } from './mapLayout';

export type RulerProps = RingSize & { units: Units; rulerOrigin?: MeasuringOrigin };

/** `gap` is the distance from the ring's edge to the text's end (left) or centre (bottom). */
export type RulerTick = ScreenPoint & { key: number; text: string; gap: number };

/** Returns the ticks of both rulers, at least `minSpacing` points apart in `projection`. */
export function useRulerTicks(
  { width, length, units, rulerOrigin = DEFAULT_MEASURING_ORIGIN }: RulerProps,
  projection: Projection,
  minSpacing: number,
): Record<'left' | 'bottom', RulerTick[]> {
  const { formatNumber } = useFormatters();
  const { zeroPoint } = getMeasuringAxes({ width, length }, rulerOrigin);
  const axes = {
    x: { length: width, zero: zeroPoint.x },
    y: { length, zero: zeroPoint.y },
  };

  function listAxisTicks(axisName: 'x' | 'y', gap: number, zeroGap: number): RulerTick[] {
    return listRulerTicks(axes[axisName], minSpacing / projection.scale, units).map(
      ({ coordinate, value }) => ({
        ...projectPoint(projection, { x: 0, y: 0, [axisName]: coordinate }),
        key: coordinate,
        text: value === 0 ? `0 ${units}` : formatNumber(value, 1),
        gap: value === 0 ? zeroGap : gap,
      }),
    );
  }

  const { leftGap, leftZeroGap, bottomGap } = RULER_METRICS;
  return {
    left: listAxisTicks(projection.isRotated ? 'x' : 'y', leftGap, leftZeroGap),
    bottom: listAxisTicks(projection.isRotated ? 'y' : 'x', bottomGap, bottomGap),
  };
}
