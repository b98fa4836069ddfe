import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import EmptyState from '@/components/EmptyState';
import ScreenFlashList from '@/components/ScreenFlashList';
import { SPACING } from '@/constants/theme';
import type { Course } from '@/domain/course/types';
import { useManualSync } from '@/features/sync/useManualSync';

import type { CourseRecord } from '../store/courseRecord';
import CourseCard, { CARD_MARGIN } from './CourseCard';
import type { CourseQuery } from './useCourseQuery';
import { useListLayout } from './useListLayout';

const FLOATING_ACTIONS_CLEARANCE = 88;

type Props = {
  query: CourseQuery;
  isPicking: boolean;
  pickedCourseId: string | null;
  onPressCourse: (record: CourseRecord) => void;
  onOpenMenu: (courseId: string) => void;
};

export default function CourseGrid({
  query,
  isPicking,
  pickedCourseId,
  onPressCourse,
  onOpenMenu,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { cardShape, columnCount } = useListLayout();
  const { startSync, isSyncing } = useManualSync();
  const listRef = useRef<FlashListRef<Course>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query.searchText, query.facetSelection, query.sortOrder]);

  return (
    <ScreenFlashList
      // FlashList keeps the row heights of the previous grid when its column count changes.
      key={`${cardShape}-${columnCount}`}
      ref={listRef}
      data={query.matchingCourses}
      keyExtractor={(course) => course.id}
      numColumns={columnCount}
      // An edited course moves to the top, where it has to come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshing={isSyncing}
      onRefresh={startSync}
      contentContainerStyle={styles.content}
      renderItem={({ item: course }) => (
        <CourseCard
          courseId={course.id}
          shape={cardShape}
          isPicking={isPicking}
          isPicked={course.id === pickedCourseId}
          onPress={onPressCourse}
          onOpenMenu={onOpenMenu}
        />
      )}
      ListEmptyComponent={
        <View style={styles.noMatch}>
          <EmptyState
            isError
            title={t('courses.search.noMatch')}
            action={{ label: t('courses.search.showAll'), onPress: query.clearFilters }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  noMatch: { paddingTop: SPACING.xl },
  content: {
    paddingHorizontal: SPACING.lg - CARD_MARGIN,
    paddingBottom: FLOATING_ACTIONS_CLEARANCE,
  },
});
