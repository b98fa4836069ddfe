import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import CourseFacts from '@/components/course/CourseFacts';
import CourseSummary from '@/components/course/CourseSummary';
import CourseTypeControl from '@/components/course/CourseTypeControl';
import { describeCourseClass } from '@/components/course/describeCourseClass';
import Notice from '@/components/Notice';
import PressableSurface from '@/components/PressableSurface';
import { SPACING } from '@/constants/theme';
import type { Course, CourseType } from '@/domain/course/types';
import type { ImportWarning } from '@/domain/import/types';

import { useImportMessages } from './useImportMessages';

type Props = {
  course: Course;
  warnings: ImportWarning[];
  chosenType: CourseType | null;
  isSelected: boolean;
  /** The only course of an import shows its details and needs no selection. */
  isOnlyCourse: boolean;
  onSelect: () => void;
  onChooseType: (type: CourseType) => void;
};

export default function PreviewCard({
  course,
  warnings,
  chosenType,
  isSelected,
  isOnlyCourse,
  onSelect,
  onChooseType,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { describeWarning } = useImportMessages();
  const adjustments = warnings.filter(({ code }) => code !== 'unknownCourseType');
  const isTypeUnknown = adjustments.length < warnings.length;

  const description = isTypeUnknown
    ? t('import.preview.typeQuestion')
    : describeCourseClass(course, t);
  const summary = <CourseSummary course={course} description={description} />;

  return (
    <Card isSelected={isSelected && !isOnlyCourse} style={styles.card}>
      {isOnlyCourse ? summary : <PressableSurface onPress={onSelect}>{summary}</PressableSurface>}
      {isTypeUnknown && <CourseTypeControl value={chosenType} onChange={onChooseType} />}
      {adjustments.length > 0 && (
        <AppText role="heading" variant="label" style={styles.heading}>
          {t('import.preview.adjustments')}
        </AppText>
      )}
      {adjustments.map((warning, index) => (
        <Notice key={index} message={describeWarning(warning)} />
      ))}
      {isOnlyCourse && adjustments.length === 0 && (
        <Notice tone="success" icon="checkmark-circle" message={t('import.preview.complete')} />
      )}
      {isOnlyCourse && <CourseFacts course={course} setNo={course.activeSet} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  heading: { marginTop: SPACING.xs, marginHorizontal: SPACING.xs },
});
