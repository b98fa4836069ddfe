import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import Chip from '@/components/Chip';
import { SPACING } from '@/constants/theme';
import { FACETS } from '@/domain/library/courseIndex';

import CourseSearchField from '../CourseSearchField';
import FacetChip from './FacetChip';
import SortButton from './SortButton';
import type { CourseQuery } from './useCourseQuery';
import { useListLayout } from './useListLayout';

type Props = { query: CourseQuery };

export default function CourseSearchBar({ query }: Props): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useListLayout();
  return (
    <View style={[styles.bar, isWide && styles.wideBar]}>
      <View style={[styles.searchRow, isWide && styles.wideSearchRow]}>
        <CourseSearchField
          value={query.searchText}
          onChange={query.setSearchText}
          style={styles.searchField}
        />
        <SortButton value={query.sortOrder} onChange={query.setSortOrder} />
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {query.hasFacetSelection && (
          <Chip
            icon="close"
            label={t('courses.filters.clear')}
            accessibilityLabel={t('courses.filters.clearAll')}
            tone="selection"
            onPress={query.clearFilters}
          />
        )}
        {FACETS.map((facet) => (
          <FacetChip
            key={facet}
            facet={facet}
            courses={query.allCourses}
            selectedKeys={query.facetSelection[facet]}
            onChange={(keys) => query.setFacetSelection({ ...query.facetSelection, [facet]: keys })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.xs },
  wideBar: { flexDirection: 'row', alignItems: 'center', paddingBottom: SPACING.xs },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  wideSearchRow: { width: '44%', paddingRight: 0 },
  searchField: { flex: 1 },
  chips: { gap: 6, paddingHorizontal: SPACING.lg },
});
