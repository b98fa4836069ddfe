import type { Course } from '@/domain/course/types';
import { foldText } from '@/domain/text/foldText';

import { FACETS, getIndexEntry, type Facet } from './courseIndex';

/** The chosen values of each facet, in lower case. An empty list matches every course. */
export type FacetSelection = Record<Facet, string[]>;

export const EMPTY_FACET_SELECTION: FacetSelection = { type: [], grade: [], height: [], label: [] };

/** Keeps the courses that contain every word of `query` and one chosen value of each facet. */
export function filterCourses(
  courses: Course[],
  query: string,
  selection: FacetSelection,
): Course[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  const activeFacets = FACETS.filter((facet) => selection[facet].length > 0);

  return courses.filter((course) => {
    const { searchText, facetKeys } = getIndexEntry(course);
    return (
      words.every((word) => searchText.includes(word)) &&
      activeFacets.every((facet) => facetKeys[facet].some((key) => selection[facet].includes(key)))
    );
  });
}
