import type { TFunction } from 'i18next';

import type { RingSize, Units } from '@/domain/course/types';
import { parseDecimal } from '@/domain/units/parseDecimal';
import { createRingSize, getSideRanges, type RingSide } from '@/domain/units/ringSize';

import { omitEmptyErrors } from './omitEmptyErrors';

/** The ring size fields of a form, as typed. */
export type RingSizeValues = { units: Units; width: string; length: string };

function findRingSideError(
  values: RingSizeValues,
  side: RingSide,
  t: TFunction,
): string | undefined {
  const typedSides = { width: parseDecimal(values.width), length: parseDecimal(values.length) };
  const typedSide = typedSides[side];
  if (typedSide === null) return t('common.numberField.notANumber');

  const { min, max } = getSideRanges(typedSides, values.units)[side];
  return typedSide < min || typedSide > max ? `${min}–${max} ${values.units}` : undefined;
}

/** Returns a message for each side that is not a number within its allowed range. */
export function findRingSizeErrors(
  values: RingSizeValues,
  t: TFunction,
): Partial<Record<RingSide, string>> {
  return omitEmptyErrors({
    width: findRingSideError(values, 'width', t),
    length: findRingSideError(values, 'length', t),
  });
}

/** Converts values for which `findRingSizeErrors` finds nothing. */
export function parseRingSize({ width, length, units }: RingSizeValues): RingSize {
  return createRingSize(Number(parseDecimal(width)), Number(parseDecimal(length)), units);
}
