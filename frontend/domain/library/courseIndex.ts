import { memoizeWeakly } from '@/domain/cache/memoizeWeakly';
import type { Course } from '@/domain/course/types';
import { foldText } from '@/domain/text/foldText';
import { createSortKey } from '@/domain/text/sortKey';

export const FACETS = ['type', 'grade', 'height', 'label'] as const;
export type Facet = (typeof FACETS)[number];

type IndexEntry = {
  searchText: string;
  titleSortKey: string;
  /** The course's values for each facet, in lower case. */
  facetKeys: Record<Facet, string[]>;
};

/** Returns the values of `course` for `facet`, as typed. A height is in centimetres. */
export function getFacetValues(course: Course, facet: Facet): string[] {
  if (facet === 'label') return course.labels;
  const value = course[facet];
  return value === null || value === '' ? [] : [String(value)];
}

function createIndexEntry(course: Course): IndexEntry {
  const getFacetKeys = (facet: Facet): string[] =>
    getFacetValues(course, facet).map((value) => value.toLowerCase());
  return {
    searchText: foldText([course.title, course.club, course.event, course.judge].join(' ')),
    titleSortKey: createSortKey(course.title),
    facetKeys: {
      type: getFacetKeys('type'),
      grade: getFacetKeys('grade'),
      height: getFacetKeys('height'),
      label: getFacetKeys('label'),
    },
  };
}

export const getIndexEntry = memoizeWeakly(createIndexEntry);
