import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/Button';
import CourseTypeControl from '@/components/course/CourseTypeControl';
import FieldMessage from '@/components/FieldMessage';
import FormColumns from '@/components/FormColumns';
import FormScrollView from '@/components/FormScrollView';
import { getFieldProps } from '@/components/getFieldProps';
import Notice from '@/components/Notice';
import Screen from '@/components/Screen';
import ScreenHeader from '@/components/ScreenHeader';
import Section from '@/components/Section';
import TextField from '@/components/TextField';
import { useFormLayout } from '@/components/useFormLayout';
import { useGoBack } from '@/components/useGoBack';
import { SPACING } from '@/constants/theme';
import type { StoredValue } from '@/context/useStoredValue';
import type { Course } from '@/domain/course/types';
import { listFacetValues } from '@/domain/library/listFacetValues';

import { listUndeletedCourses } from '../store/courseRecord';
import { useCourseRecords } from '../store/hooks';
import EventDateField from './EventDateField';
import HeightField from './HeightField';
import LabelsField from './LabelsField';
import type { PropertyDraft } from './propertyDraft';
import RingSection from './RingSection';
import UnsavedChangesGuard from './UnsavedChangesGuard';
import { usePropertiesForm } from './usePropertiesForm';

type Props = { course: Course; storedDraft: StoredValue<PropertyDraft | null> };

export default function PropertiesForm({ course, storedDraft }: Props): ReactElement {
  const { t } = useTranslation();
  const { hasTwoColumns, maxWidth } = useFormLayout();
  const libraryCourses = listUndeletedCourses(useCourseRecords());
  const knownLabels = listFacetValues(libraryCourses, 'label');
  const { form, hasUnsavedChanges, isSaved } = usePropertiesForm(course, storedDraft, knownLabels);
  const [isDraftResumed] = useState(hasUnsavedChanges);

  // Navigation must follow the render that disables UnsavedChangesGuard.
  const leaveScreen = useEffectEvent(useGoBack());
  useEffect(() => {
    if (isSaved) leaveScreen();
  }, [isSaved]);

  const footer = (
    <View style={[styles.footer, hasTwoColumns && styles.wideFooter]}>
      {form.submitCount > 0 && !form.isValid && (
        <View style={hasTwoColumns && styles.wideError}>
          <FieldMessage error={t('courses.errors.checkFields')} />
        </View>
      )}
      <Button label={t('common.save')} onPress={form.submitForm} style={styles.saveButton} />
    </View>
  );

  return (
    <Screen maxWidth={maxWidth}>
      <ScreenHeader title={t('courses.properties.title')} subtitle={course.title} />
      <FormScrollView footer={footer}>
        {isDraftResumed && hasUnsavedChanges && (
          <Notice tone="selection" message={t('courses.discard.message')} />
        )}
        <FormColumns
          left={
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
          }
          right={
            <>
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
            </>
          }
        />
      </FormScrollView>
      <UnsavedChangesGuard
        hasUnsavedChanges={hasUnsavedChanges}
        message={t('courses.discard.message')}
        onDiscard={() => storedDraft.setValue(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm },
  wideFooter: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  wideError: { width: 260 },
  saveButton: { minWidth: 220 },
});
