import { foldText } from './foldText';

const PADDED_DIGIT_COUNT = 8;

/** Returns a key that ignores case and accents, and orders "Round 2" before "Round 10". */
export function createSortKey(text: string): string {
  return foldText(text).replace(/\d+/g, (digits) => digits.padStart(PADDED_DIGIT_COUNT, '0'));
}

/** Compares by code unit. `localeCompare` is too slow on Hermes for a large library. */
export function compareSortKeys(firstKey: string, secondKey: string): number {
  if (firstKey === secondKey) return 0;
  return firstKey < secondKey ? -1 : 1;
}
