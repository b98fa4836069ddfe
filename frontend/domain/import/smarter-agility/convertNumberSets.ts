import { COURSE_LIMITS } from '@/domain/course/limits';
import type { EntryPosition, NumberEntry, NumberSet, Obstacle } from '@/domain/course/types';

import { createExcerpt } from '../createExcerpt';
import { ImportRefusedError } from '../ImportRefusedError';
import type { CourseWarning } from '../types';
import type { SourceNumber, SourceSettings } from './sourceSchemas';

const SET_KEY_PATTERN = /^n([1-9])$/;

const POSITIONS_BY_CONTROL_POINT = new Map<string, EntryPosition>([
  ['cp1', 'entry'],
  ['cp2', 'exit'],
]);

type ConvertedNumberSet = { numberSet: NumberSet; warnings: CourseWarning[] };
type ConvertedNumberSets = { numberSets: NumberSet[]; warnings: CourseWarning[] };

/** Returns 5 for "5" and "5b", and Infinity for a label that starts with no digit. */
function parseOrdinal({ text }: SourceNumber): number {
  const ordinal = parseInt(text, 10);
  return Number.isNaN(ordinal) ? Infinity : ordinal;
}

function compareNumbers(first: SourceNumber, second: SourceNumber): number {
  if (first.text === second.text) return 0;
  return parseOrdinal(first) - parseOrdinal(second) || (first.text < second.text ? -1 : 1);
}

function convertNumberSet(
  setNo: number,
  sourceNumbers: SourceNumber[],
  obstaclesBySourceId: Map<string, Obstacle>,
): ConvertedNumberSet {
  const entries: NumberEntry[] = [];
  const warnings: CourseWarning[] = [];
  const omittedLabels: string[] = [];
  let isRenumbered = false;

  for (const sourceNumber of [...sourceNumbers].sort(compareNumbers)) {
    const obstacle = obstaclesBySourceId.get(sourceNumber.oid);
    if (!obstacle || parseOrdinal(sourceNumber) === Infinity) {
      omittedLabels.push(createExcerpt(sourceNumber.text));
      continue;
    }
    const number = entries.length + 1;
    const position = POSITIONS_BY_CONTROL_POINT.get(sourceNumber.ocp);
    if (!position) warnings.push({ code: 'uncertainDirection', setNo, number });
    isRenumbered ||= Number(sourceNumber.text) !== number;
    entries.push({
      number,
      obstacleId: obstacle.id,
      position: position ?? 'entry',
      turnDirection: 'auto',
    });
  }

  if (omittedLabels.length > 0)
    warnings.push({ code: 'numbersOmitted', setNo, numberLabels: omittedLabels });
  if (isRenumbered) warnings.push({ code: 'setRenumbered', setNo });
  return { numberSet: { setNo, entries }, warnings };
}

/** Returns the sets that hold numbers, in `setNo` order. */
export function convertNumberSets(
  sourceSets: SourceSettings['numbers'],
  obstaclesBySourceId: Map<string, Obstacle>,
): ConvertedNumberSets {
  const numberSets: NumberSet[] = [];
  const warnings: CourseWarning[] = [];
  let omittedSetCount = 0;

  for (const setKey of Object.keys(sourceSets).sort()) {
    const sourceNumbers = Object.values(sourceSets[setKey]);
    if (sourceNumbers.length === 0) continue;
    const setKeyMatch = SET_KEY_PATTERN.exec(setKey);
    if (!setKeyMatch) {
      omittedSetCount += 1;
      continue;
    }
    if (sourceNumbers.length > COURSE_LIMITS.entriesPerSet) {
      throw new ImportRefusedError({ code: 'tooManyNumbers', limit: COURSE_LIMITS.entriesPerSet });
    }
    const converted = convertNumberSet(Number(setKeyMatch[1]), sourceNumbers, obstaclesBySourceId);
    numberSets.push(converted.numberSet);
    warnings.push(...converted.warnings);
  }

  if (omittedSetCount > 0) warnings.push({ code: 'numberSetsOmitted', count: omittedSetCount });
  return { numberSets, warnings };
}
