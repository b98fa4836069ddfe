import { useMemo, useState } from 'react';

import type { Course } from '@/domain/course/types';
import { FACETS } from '@/domain/library/courseIndex';
import {
  EMPTY_FACET_SELECTION,
  filterCourses,
  type FacetSelection,
} from '@/domain/library/filterCourses';
import { sortCourses, type SortOrder } from '@/domain/library/sortCourses';
import { useStoredValue } from '@/context/useStoredValue';

import { useCourseRecords } from '../store/hooks';

const SORT_ORDER_STORAGE_KEY = 'device/courseSortOrder';

export type CourseQuery = {
  allCourses: Course[];
  matchingCourses: Course[];
  searchText: string;
  facetSelection: FacetSelection;
  sortOrder: SortOrder;
  hasFacetSelection: boolean;
  setSearchText: (searchText: string) => void;
  setFacetSelection: (facetSelection: FacetSelection) => void;
  setSortOrder: (sortOrder: SortOrder) => void;
  clearFilters: () => void;
};

/** The list's search, filter and sort state, with the courses that it selects. */
export function useCourseQuery(): CourseQuery {
  const records = useCourseRecords();
  const [searchText, setSearchText] = useState('');
  const [facetSelection, setFacetSelection] = useState(EMPTY_FACET_SELECTION);
  const { value: sortOrder, setValue: setSortOrder } = useStoredValue<SortOrder>(
    SORT_ORDER_STORAGE_KEY,
    'lastEdit',
  );

  const allCourses = useMemo(() => {
    // A deletion that conflicts with another device's edit stays listed until it is resolved.
    const listedRecords = records.filter(
      (record) => !record.course.deletedAt || record.syncState === 'conflict',
    );
    return sortCourses(
      listedRecords.map((record) => record.course),
      sortOrder,
    );
  }, [records, sortOrder]);

  return {
    allCourses,
    matchingCourses: filterCourses(allCourses, searchText, facetSelection),
    searchText,
    facetSelection,
    sortOrder,
    hasFacetSelection: FACETS.some((facet) => facetSelection[facet].length > 0),
    setSearchText,
    setFacetSelection,
    setSortOrder,
    clearFilters: () => {
      setSearchText('');
      setFacetSelection(EMPTY_FACET_SELECTION);
    },
  };
}
