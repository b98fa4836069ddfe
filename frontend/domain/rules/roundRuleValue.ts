import type { Units } from '@/domain/course/types';
import { convertFromMetres } from '@/domain/units/conversion';

/** Converts a limit in metres, or a speed in metres per second, to `units` with two decimals. */
export function roundRuleValue(value: number, units: Units): number {
  return Number(convertFromMetres(value, units).toFixed(2));
}
