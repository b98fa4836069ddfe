import type { Course } from '@/domain/course/types';
import { compareSortKeys } from '@/domain/text/sortKey';

import { getIndexEntry } from './courseIndex';

export const SORT_ORDERS = ['lastEdit', 'eventDate', 'title'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

/** Returns the ISO date that `sortOrder` uses, or '' where there is none. */
function getDateSortKey(course: Course, sortOrder: SortOrder): string {
  if (sortOrder === 'title') return '';
  return (sortOrder === 'lastEdit' ? course.editedAt : course.eventDate) ?? '';
}

/** Dates run from latest to earliest, with undated courses last. Ties are ordered by title. */
export function sortCourses(courses: Course[], sortOrder: SortOrder): Course[] {
  return courses
    .map((course) => ({
      course,
      dateKey: getDateSortKey(course, sortOrder),
      titleKey: getIndexEntry(course).titleSortKey,
    }))
    .sort(
      (first, second) =>
        compareSortKeys(second.dateKey, first.dateKey) ||
        compareSortKeys(first.titleKey, second.titleKey),
    )
    .map(({ course }) => course);
}
