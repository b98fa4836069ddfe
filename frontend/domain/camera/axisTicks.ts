import type { Units } from '@/domain/course/types';
import { convertFromMetres, convertToMetres } from '@/domain/units/conversion';

/** One side of the ring. `zero` is the coordinate that is measured as 0. Both are in metres. */
type Axis = { length: number; zero: number };

/** `coordinate` is in metres along the axis, and `value` is its distance from zero in display units. */
type AxisTick = { coordinate: number; value: number };

/** In display units. */
export const GRID_STEPS: Record<Units, { minor: number; major: number }> = {
  m: { minor: 1, major: 5 },
  ft: { minor: 5, major: 10 },
};

const RULER_STEPS: Record<Units, number[]> = { m: [1, 5, 10, 20], ft: [5, 10, 20, 50] };
/** Ring sides are stored to the millimetre. */
const TOLERANCE = 0.001;

/** Returns a tick every `step` display units, counted from the axis's zero in both directions. */
export function listTicks({ length, zero }: Axis, step: number, units: Units): AxisTick[] {
  const stepLength = convertToMetres(step, units);
  const firstIndex = Math.ceil((-zero - TOLERANCE) / stepLength);
  const lastIndex = Math.floor((length - zero + TOLERANCE) / stepLength);
  const ticks: AxisTick[] = [];
  for (let index = firstIndex; index <= lastIndex; index++) {
    ticks.push({ coordinate: zero + index * stepLength, value: Math.abs(index) * step });
  }
  return ticks;
}

/** Returns round ticks at least `minSpacing` metres apart, and each end of the axis that has room. */
export function listRulerTicks(axis: Axis, minSpacing: number, units: Units): AxisTick[] {
  const steps = RULER_STEPS[units];
  const step = steps.find((candidate) => convertToMetres(candidate, units) >= minSpacing);
  const ticks = listTicks(axis, step ?? steps[steps.length - 1], units);
  const endTicks = [0, axis.length]
    .map((end) => ({
      coordinate: end,
      value: Number(convertFromMetres(Math.abs(end - axis.zero), units).toFixed(1)),
    }))
    .filter(({ coordinate, value }) => {
      const requiredSpacing = minSpacing * (Number.isInteger(value) ? 0.7 : 1);
      return ticks.every((tick) => Math.abs(tick.coordinate - coordinate) >= requiredSpacing);
    });
  return [...ticks, ...endTicks];
}
