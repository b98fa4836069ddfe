import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import SegmentedControl from '@/components/SegmentedControl';
import { SPACING } from '@/constants/theme';
import type { Course } from '@/domain/course/types';

import CourseMapOptions from './CourseMapOptions';
import CrewCopyOptions from './CrewCopyOptions';
import type { ExportOptions } from './exportOptions';

const PRINTOUT_TYPES = ['course', 'crew'] as const;

type Props = {
  course: Course;
  options: ExportOptions;
  onChange: (changes: Partial<ExportOptions>) => void;
};

export default function ExportOptionsPanel({ course, options, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <SegmentedControl
        label={t('export.options.printoutType')}
        options={PRINTOUT_TYPES.map((value) => ({
          value,
          label: t(`export.options.printoutTypes.${value}`),
        }))}
        value={options.printoutType}
        onChange={(printoutType) => onChange({ printoutType })}
      />
      {options.printoutType === 'crew' ? (
        <CrewCopyOptions />
      ) : (
        <CourseMapOptions course={course} options={options} onChange={onChange} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
});
