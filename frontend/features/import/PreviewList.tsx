import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import Notice from '@/components/Notice';
import { SPACING } from '@/constants/theme';
import type { CourseType } from '@/domain/course/types';
import type { CourseImport, ImportWarning } from '@/domain/import/types';

import PreviewCard from './PreviewCard';
import { useImportMessages } from './useImportMessages';

const MAX_LISTED_SKIPPED_COURSES = 20;

type Props = {
  courseImport: CourseImport;
  selectedIndex: number;
  /** By course index. */
  chosenTypes: Partial<Record<number, CourseType>>;
  onSelect: (courseIndex: number) => void;
  onChooseType: (courseIndex: number, type: CourseType) => void;
};

export default function PreviewList({
  courseImport: { courses, warnings },
  selectedIndex,
  chosenTypes,
  onSelect,
  onChooseType,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { describeWarning } = useImportMessages();
  const skippedCourses = warnings.filter((warning) => warning.code === 'courseSkipped');
  const unlistedCount = skippedCourses.length - MAX_LISTED_SKIPPED_COURSES;

  function getCourseWarnings(courseIndex: number): ImportWarning[] {
    return warnings.filter(
      (warning) => warning.code !== 'courseSkipped' && warning.courseIndex === courseIndex,
    );
  }

  const skippedCourseNotices = (
    <View style={styles.notices}>
      {skippedCourses.slice(0, MAX_LISTED_SKIPPED_COURSES).map((warning) => (
        <Notice key={warning.courseNumber} tone="danger" message={describeWarning(warning)} />
      ))}
      {unlistedCount > 0 && (
        <Notice tone="danger" message={t('import.preview.moreSkipped', { count: unlistedCount })} />
      )}
    </View>
  );

  return (
    <FlatList
      data={courses}
      // Each row builds a dog path for its thumbnail, so few rows are rendered ahead.
      windowSize={5}
      tabIndex={0}
      contentContainerStyle={styles.list}
      ListHeaderComponent={skippedCourses.length > 0 ? skippedCourseNotices : null}
      renderItem={({ item: course, index }) => (
        <PreviewCard
          course={course}
          warnings={getCourseWarnings(index)}
          chosenType={chosenTypes[index] ?? null}
          isSelected={index === selectedIndex}
          isOnlyCourse={courses.length === 1}
          onSelect={() => onSelect(index)}
          onChooseType={(type) => onChooseType(index, type)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  notices: { gap: SPACING.sm },
});
