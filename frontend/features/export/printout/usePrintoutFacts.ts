import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/components/useFormatters';
import { getEntries } from '@/domain/course/getEntries';
import { hasPath } from '@/domain/course/pathKinds';
import type { Course, Units } from '@/domain/course/types';
import { listSetNumbers } from '@/domain/numbering/numberSets';
import { buildDogPath } from '@/domain/path/buildDogPath';
import { calculateCourseTimes } from '@/domain/rules/calculateCourseTimes';

import type { ExportOptions } from '../exportOptions';

type PrintoutFact = { label: string; value: string };

/** Returns the labelled values above the map, without those that `course` lacks. */
export function usePrintoutFacts(
  course: Course,
  { printoutType, setNo, showCourseTimes, showLabels }: ExportOptions,
  units: Units,
): PrintoutFact[] {
  const { t } = useTranslation();
  const { formatDistance, formatHeight, formatRingSize } = useFormatters();
  const facts: PrintoutFact[] = [];

  function addFact(label: string, value: string): void {
    facts.push({ label, value });
  }

  function addTime(label: string, seconds: number | null): void {
    if (seconds !== null) addFact(label, t('common.seconds', { seconds }));
  }

  if (course.judge) addFact(t('courses.fields.judge'), course.judge);
  if (course.height !== null) addFact(t('common.facts.height'), formatHeight(course.height, units));
  addFact(t('common.facts.ringSize'), formatRingSize(course, units));
  if (printoutType === 'crew') return facts;

  if (showLabels) addFact(t('courses.fields.labels'), course.labels.join(', '));
  const entryCount = getEntries(course, setNo).length;
  if (listSetNumbers(course).length > 1) addFact(t('common.numberSet'), String(setNo));
  if (entryCount > 0) addFact(t('common.facts.numberCount'), String(entryCount));
  if (!hasPath(course, setNo, 'dog')) return facts;

  const { totalLength } = buildDogPath(course, setNo);
  addFact(t('export.printout.pathLength'), formatDistance(totalLength, units));
  if (showCourseTimes) {
    const { standardSeconds, maximumSeconds } = calculateCourseTimes(course, setNo);
    addTime(t('export.printout.standardTime'), standardSeconds);
    addTime(t('export.printout.maximumTime'), maximumSeconds);
  }
  return facts;
}
