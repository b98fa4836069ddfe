import { useFormik } from 'formik';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';

import Button from '@/components/Button';
import Chip from '@/components/Chip';
import ChipGroup from '@/components/ChipGroup';
import CourseTypeControl from '@/components/course/CourseTypeControl';
import FormScrollView from '@/components/FormScrollView';
import { getFieldProps } from '@/components/getFieldProps';
import Screen from '@/components/Screen';
import ScreenHeader from '@/components/ScreenHeader';
import TextField from '@/components/TextField';
import UnitsControl from '@/components/UnitsControl';
import { useFormLayout } from '@/components/useFormLayout';
import { useLayout } from '@/components/useLayout';
import type { ScreenProps } from '@/config/routes';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { createCourse } from '@/domain/course/createCourse';
import type { Course, CourseType, Units } from '@/domain/course/types';
import { cleanText } from '@/domain/text/cleanText';
import { useCurrentUser } from '@/features/auth/session/hooks';

import { useCourseActions } from '../store/hooks';
import { createTitleSchema } from './courseSchemas';
import RingPreview from './RingPreview';
import RingSizeFields from './RingSizeFields';
import { findRingSizeErrors, parseRingSize, type RingSizeValues } from './ringSizeValues';
import UnsavedChangesGuard from './UnsavedChangesGuard';

type FormValues = RingSizeValues & { title: string; type: CourseType };

/** The first preset of each unit is the default. */
const RING_PRESETS: Record<Units, { width: string; length: string }[]> = {
  m: [
    { width: '40', length: '24' },
    { width: '40', length: '20' },
    { width: '30', length: '20' },
  ],
  ft: [
    { width: '120', length: '80' },
    { width: '100', length: '100' },
    { width: '100', length: '70' },
  ],
};

function createCourseFromValues(id: string, values: FormValues): Course {
  return createCourse({
    id,
    title: cleanText(values.title),
    type: values.type,
    units: values.units,
    ...parseRingSize(values),
  });
}

export default function NewCourseScreen({ navigation }: ScreenProps<'NewCourse'>): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const user = useCurrentUser();
  const { saveCourse } = useCourseActions();
  const [courseId] = useState(createId);
  const [isCreated, setIsCreated] = useState(false);
  const { isLandscape, isTablet } = useLayout();
  const { hasTwoColumns, maxWidth } = useFormLayout();
  const hasSidePreview = hasTwoColumns && isLandscape;

  const form = useFormik<FormValues>({
    initialValues: {
      title: '',
      type: 'agility',
      units: user.units,
      ...RING_PRESETS[user.units][0],
    },
    validationSchema: object({ title: createTitleSchema(t) }),
    validate: (values) => findRingSizeErrors(values, t),
    onSubmit: (values) => {
      saveCourse(createCourseFromValues(courseId, values));
      setIsCreated(true);
    },
  });
  const { values } = form;
  const isSizeValid = Object.keys(findRingSizeErrors(values, t)).length === 0;
  const selectedPreset = RING_PRESETS[values.units].find(
    (preset) => preset.width === values.width && preset.length === values.length,
  );

  // Navigation must follow the render that disables UnsavedChangesGuard.
  useEffect(() => {
    if (isCreated) navigation.replace('Editor', { courseId });
  }, [isCreated, navigation, courseId]);

  /** A size that the user typed is kept. A preset is replaced by the other unit's default. */
  function changeUnits(units: Units): void {
    void form.setValues({ ...values, units, ...(selectedPreset && RING_PRESETS[units][0]) });
  }

  return (
    <Screen maxWidth={maxWidth}>
      <ScreenHeader title={t('courses.newCourse')} />
      <FormScrollView
        footer={
          <Button
            label={t('courses.create')}
            isDisabled={!isSizeValid}
            onPress={form.submitForm}
            style={hasTwoColumns && styles.wideCreateButton}
          />
        }
      >
        <View style={[styles.columns, hasSidePreview && styles.twoColumns]}>
          <View style={[styles.fields, hasSidePreview && styles.fieldColumn]}>
            <TextField
              {...getFieldProps(form, 'title')}
              label={t('courses.fields.title')}
              placeholder={t('courses.fields.titlePlaceholder')}
              enterKeyHint="done"
            />
            <CourseTypeControl
              value={values.type}
              onChange={(type) => form.setFieldValue('type', type)}
            />
            <UnitsControl value={values.units} onChange={changeUnits} />
            <View style={styles.ringSize}>
              <RingSizeFields form={form} />
              <ChipGroup role="radiogroup" aria-label={t('courses.fields.ringPresets')}>
                {RING_PRESETS[values.units].map((preset, index) => (
                  <Chip
                    key={index}
                    role="radio"
                    label={`${preset.width} × ${preset.length} ${values.units}`}
                    isSelected={preset === selectedPreset}
                    onPress={() => form.setValues({ ...values, ...preset })}
                  />
                ))}
              </ChipGroup>
            </View>
          </View>
          <RingPreview
            course={isSizeValid ? createCourseFromValues(courseId, values) : null}
            style={[
              styles.preview,
              isTablet && styles.tabletPreview,
              hasSidePreview && styles.previewColumn,
            ]}
          />
        </View>
      </FormScrollView>
      <UnsavedChangesGuard
        hasUnsavedChanges={!isCreated && cleanText(values.title) !== ''}
        message={t('courses.discard.newCourseMessage')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { gap: SPACING.lg },
  twoColumns: { flexDirection: 'row', gap: SPACING.xl },
  fields: { gap: SPACING.lg },
  fieldColumn: { width: 340 },
  preview: { height: 230 },
  tabletPreview: { height: 440 },
  previewColumn: { flex: 1 },
  wideCreateButton: { alignSelf: 'flex-end', minWidth: 220 },
  ringSize: { gap: SPACING.xs },
});
