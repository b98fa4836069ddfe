import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/Button';
import FieldMessage from '@/components/FieldMessage';
import FormScrollView from '@/components/FormScrollView';
import { getFieldProps } from '@/components/getFieldProps';
import Notice from '@/components/Notice';
import Screen from '@/components/Screen';
import ScreenHeader from '@/components/ScreenHeader';
import Section from '@/components/Section';
import TextField from '@/components/TextField';
import { useGoBack } from '@/components/useGoBack';
import { useLayout } from '@/components/useLayout';
import { SIZES, SPACING } from '@/constants/theme';
import type { StoredValue } from '@/context/useStoredValue';
import type { Course } from '@/domain/course/types';
import { listFacetValues } from '@/domain/library/listFacetValues';

import { useCourseRecords } from '../store/hooks';
import CourseTypeControl from './CourseTypeControl';
import EventDateField from './EventDateField';
import HeightField from './HeightField';
import LabelsField from './LabelsField';
import type { PropertyDraft } from './propertyDraft';
import RingSection from './RingSection';
import UnsavedChangesGuard from './UnsavedChangesGuard';
import { usePropertiesForm } from './usePropertiesForm';

const TWO_COLUMN_MIN_WIDTH = 780;
const TWO_COLUMN_MAX_WIDTH = 1040;

type Props = { course: Course; storedDraft: StoredValue<PropertyDraft | null> };

export default function PropertiesForm({ course, storedDraft }: Props): ReactElement {
  const { t } = useTranslation();
  const hasTwoColumns = useLayout().width >= TWO_COLUMN_MIN_WIDTH;
  const libraryCourses = useCourseRecords()
    .map((record) => record.course)
    .filter(({ deletedAt }) => !deletedAt);
  const knownLabels = listFacetValues(libraryCourses, 'label');
  const { form, hasUnsavedChanges, isSaved } = usePropertiesForm(course, storedDraft, knownLabels);
  const [isDraftResumed] = useState(hasUnsavedChanges);

  // Leaving waits for the render in which the guard below is lifted.
  const leaveScreen = useEffectEvent(useGoBack());
  useEffect(() => {
    if (isSaved) leaveScreen();
  }, [isSaved]);

  const footer = (
    <>
      {form.submitCount > 0 && !form.isValid && (
        <FieldMessage error={t('courses.errors.checkFields')} />
      )}
      <Button
        label={t('common.save')}
        onPress={form.submitForm}
        style={hasTwoColumns && styles.wideSaveButton}
      />
    </>
  );

  return (
    <Screen maxWidth={hasTwoColumns ? TWO_COLUMN_MAX_WIDTH : SIZES.formMaxWidth}>
      <ScreenHeader title={t('courses.properties.title')} subtitle={course.title} />
      <FormScrollView footer={footer}>
        {isDraftResumed && hasUnsavedChanges && (
          <Notice tone="selection" message={t('courses.discard.message')} />
        )}
        <View style={[styles.columns, hasTwoColumns && styles.twoColumns]}>
          <View style={[styles.column, hasTwoColumns && styles.halfColumn]}>
            <Section title={t('courses.properties.courseSection')}>
              <TextField {...getFieldProps(form, 'title')} label={t('courses.fields.title')} />
              <CourseTypeControl
                value={form.values.type}
                onChange={(type) => form.setFieldValue('type', type)}
              />
              <TextField {...getFieldProps(form, 'grade')} label={t('courses.fields.grade')} />
              <HeightField form={form} />
              <LabelsField form={form} knownLabels={knownLabels} />
            </Section>
          </View>
          <View style={[styles.column, hasTwoColumns && styles.halfColumn]}>
            <Section title={t('courses.properties.eventSection')}>
              <TextField
                {...getFieldProps(form, 'club')}
                label={t('courses.fields.club')}
                autoCapitalize="words"
              />
              <TextField {...getFieldProps(form, 'event')} label={t('courses.fields.event')} />
              <EventDateField
                value={form.values.eventDate}
                onChange={(date) => form.setFieldValue('eventDate', date)}
              />
              <TextField
                {...getFieldProps(form, 'judge')}
                label={t('courses.fields.judge')}
                autoCapitalize="words"
              />
            </Section>
            <RingSection form={form} course={course} />
          </View>
        </View>
      </FormScrollView>
      <UnsavedChangesGuard
        hasUnsavedChanges={hasUnsavedChanges}
        onDiscard={() => storedDraft.setValue(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { gap: SPACING.xl },
  twoColumns: { flexDirection: 'row', gap: SPACING.xxl },
  column: { gap: SPACING.xl },
  halfColumn: { flex: 1 },
  wideSaveButton: { alignSelf: 'flex-end', minWidth: 220 },
});
