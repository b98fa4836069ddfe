import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import Card from '@/components/Card';
import CourseSummary from '@/components/course/CourseSummary';
import EmptyState from '@/components/EmptyState';
import Screen from '@/components/Screen';
import ScreenHeader from '@/components/ScreenHeader';
import ToolButton from '@/components/ToolButton';
import { useFormatters } from '@/components/useFormatters';
import { useToast } from '@/components/useToast';
import type { ScreenProps } from '@/config/routes';
import { SIZES, SPACING } from '@/constants/theme';
import type { Course } from '@/domain/course/types';
import { compareSortKeys } from '@/domain/text/sortKey';

import { useCourseActions, useCourseRecords } from '../store/hooks';

export default function RecentlyDeletedScreen({
  navigation,
}: ScreenProps<'RecentlyDeleted'>): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const showToast = useToast();
  const { restoreCourse } = useCourseActions();
  const deletions = useCourseRecords()
    .flatMap(({ course, syncState }) =>
      course.deletedAt && syncState !== 'conflict' ? [{ course, deletedAt: course.deletedAt }] : [],
    )
    .sort((first, second) => compareSortKeys(second.deletedAt, first.deletedAt));

  function handleRestore(course: Course): void {
    restoreCourse(course.id);
    showToast(t('courses.deleted.restored', { title: course.title }));
  }

  return (
    <Screen maxWidth={SIZES.formMaxWidth}>
      <ScreenHeader title={t('courses.deleted.title')} />
      <FlatList
        data={deletions}
        keyExtractor={({ course }) => course.id}
        contentContainerStyle={styles.list}
        renderItem={({ item: { course, deletedAt } }) => (
          <Card style={styles.card}>
            <CourseSummary
              course={course}
              description={formatDateTime(deletedAt)}
              trailing={
                <ToolButton
                  icon="arrow-undo"
                  label={t('courses.deleted.restore')}
                  accessibilityLabel={t('courses.deleted.restoreCourse', { title: course.title })}
                  onPress={() => handleRestore(course)}
                />
              }
            />
          </Card>
        )}
        ListEmptyComponent={
          <EmptyState
            title={t('courses.deleted.emptyTitle')}
            message={t('courses.deleted.emptyMessage')}
            action={{
              label: t('courses.list.title'),
              onPress: () => navigation.popTo('CourseList'),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
  card: { padding: SPACING.sm },
});
