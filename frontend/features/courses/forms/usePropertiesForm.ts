import isEqual from 'fast-deep-equal';
import { useFormik, type FormikProps } from 'formik';
import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useFormatters } from '@/components/useFormatters';
import type { StoredValue } from '@/context/useStoredValue';
import type { Course } from '@/domain/course/types';

import { useCourseStore } from '../store/hooks';
import { createTextSchema, createTitleSchema } from './courseSchemas';
import { findPropertyErrors } from './findPropertyErrors';
import { applyPropertyDraft, createPropertyDraft, type PropertyDraft } from './propertyDraft';
import { parseProperties, type PropertyValues } from './propertyValues';

type PropertiesForm = {
  form: FormikProps<PropertyValues>;
  hasUnsavedChanges: boolean;
  isSaved: boolean;
};

/** A version that syncs in while the form is open updates every field that the user left alone. */
export function usePropertiesForm(
  initialCourse: Course,
  storedDraft: StoredValue<PropertyDraft | null>,
  knownLabels: string[],
): PropertiesForm {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const store = useCourseStore();
  // `course` changes only together with the form's values, which are compared with it.
  const [course, setCourse] = useState(initialCourse);
  const [isSaved, setIsSaved] = useState(false);
  const textSchema = createTextSchema(t);

  function saveChanges(values: PropertyValues): void {
    const editedCourse = {
      ...course,
      ...parseProperties(values, course, knownLabels),
      deletedAt: null,
    };
    if (!isEqual(editedCourse, course)) store.saveCourse(editedCourse);
    setIsSaved(true);
  }

  const form = useFormik({
    initialValues: applyPropertyDraft(storedDraft.value, course, formatters),
    validationSchema: object({
      title: createTitleSchema(t),
      grade: textSchema,
      club: textSchema,
      event: textSchema,
      judge: textSchema,
    }),
    validate: (values) => findPropertyErrors(values, { course, t, formatters }),
    onSubmit: saveChanges,
  });
  const draft = isSaved ? null : createPropertyDraft(form.values, course, formatters);

  const rebaseForm = useEffectEvent(() => {
    const latestCourse = store.getRecord(course.id)?.course;
    if (!latestCourse || latestCourse === course) return;
    setCourse(latestCourse);
    void form.setValues(applyPropertyDraft(draft, latestCourse, formatters), false);
  });
  useLayoutEffect(() => store.subscribe(() => rebaseForm()), [store]);

  const storeDraft = useEffectEvent(() => storedDraft.setValue(draft));
  useEffect(() => storeDraft(), [form.values, isSaved]);

  return { form, hasUnsavedChanges: draft !== null, isSaved };
}
