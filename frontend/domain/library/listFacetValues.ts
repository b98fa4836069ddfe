import type { Course } from '@/domain/course/types';
import { removeDuplicateTexts } from '@/domain/text/removeDuplicateTexts';
import { compareSortKeys, createSortKey } from '@/domain/text/sortKey';

import { getFacetValues, type Facet } from './courseIndex';

/** Lists the values that `courses` use for `facet`, sorted and unique regardless of case. */
export function listFacetValues(courses: Course[], facet: Facet): string[] {
  return removeDuplicateTexts(courses.flatMap((course) => getFacetValues(course, facet)))
    .map((value) => ({ value, sortKey: createSortKey(value) }))
    .sort((first, second) => compareSortKeys(first.sortKey, second.sortKey))
    .map(({ value }) => value);
}
