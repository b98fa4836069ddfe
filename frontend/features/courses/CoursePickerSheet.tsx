import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import Card from '@/components/Card';
import CourseSummary from '@/components/course/CourseSummary';
import { describeCourseClass } from '@/components/course/describeCourseClass';
import EmptyState from '@/components/EmptyState';
import Sheet from '@/components/Sheet';
import { SPACING } from '@/constants/theme';
import type { Course } from '@/domain/course/types';
import { EMPTY_FACET_SELECTION, filterCourses } from '@/domain/library/filterCourses';
import { sortCourses } from '@/domain/library/sortCourses';

import CourseSearchField from './CourseSearchField';
import { listUndeletedCourses } from './store/courseRecord';
import { useCourseRecords } from './store/hooks';

type Props = {
  title: string;
  excludedCourseId: string;
  onSelect: (course: Course) => void;
  onClose: () => void;
};

export default function CoursePickerSheet({
  title,
  excludedCourseId,
  onSelect,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const courses = listUndeletedCourses(useCourseRecords()).filter(
    ({ id }) => id !== excludedCourseId,
  );
  const sortedCourses = sortCourses(courses, 'lastEdit');

  return (
    <Sheet title={title} onClose={onClose} isScrollable={false}>
      {courses.length > 0 && (
        <CourseSearchField value={searchText} onChange={setSearchText} style={styles.searchField} />
      )}
      <FlatList
        data={filterCourses(sortedCourses, searchText, EMPTY_FACET_SELECTION)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item: course }) => (
          <Card onPress={() => onSelect(course)} style={styles.card}>
            <CourseSummary course={course} description={describeCourseClass(course, t)} />
          </Card>
        )}
        ListEmptyComponent={
          <EmptyState
            isCompact
            isError
            title={courses.length > 0 ? t('courses.search.noMatch') : t('courses.noOtherCourses')}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  searchField: { margin: SPACING.lg, marginBottom: 0 },
  list: { gap: SPACING.sm, padding: SPACING.lg },
  card: { padding: SPACING.sm },
});
