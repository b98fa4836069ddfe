import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/components/useFormatters';
import type { Course } from '@/domain/course/types';

import type { ConflictChoice } from '../engine/resolveConflict';

export type PropertyDifference = { label: string } & Record<ConflictChoice, string>;

/** Lists the properties that differ, with each version's value as display text. */
export function usePropertyDifferences(mine: Course, server: Course): PropertyDifference[] {
  const { t } = useTranslation();
  const { formatDate, formatHeight, formatRingSize } = useFormatters();
  // Both versions use one unit, so that a change of units does not look like a change of size.
  const { units } = mine;

  const properties: [label: string, formatValue: (course: Course) => string | null][] = [
    [t('courses.fields.title'), (course) => course.title],
    [t('courses.fields.type'), (course) => t(`common.courseTypes.${course.type}`)],
    [t('common.unitsLabel'), (course) => t(`common.units.${course.units}`)],
    [t('sync.conflict.ringSize'), (course) => formatRingSize(course, units)],
    [t('courses.fields.grade'), (course) => course.grade],
    [
      t('courses.filters.facets.height'),
      ({ height }) => (height === null ? null : formatHeight(height, units)),
    ],
    [t('courses.fields.club'), (course) => course.club],
    [t('courses.fields.event'), (course) => course.event],
    [t('courses.fields.eventDate'), ({ eventDate }) => eventDate && formatDate(eventDate)],
    [t('courses.fields.judge'), (course) => course.judge],
    [t('courses.fields.labels'), (course) => course.labels.join(', ')],
  ];

  return properties
    .map(([label, formatValue]) => ({
      label,
      mine: formatValue(mine) || t('sync.conflict.notSet'),
      server: formatValue(server) || t('sync.conflict.notSet'),
    }))
    .filter((difference) => difference.mine !== difference.server);
}
