import { useFormik, type FormikProps } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useFormatters } from '@/components/useFormatters';
import type { Course } from '@/domain/course/types';

import { useCourseActions } from '../store/hooks';
import { createTextSchema, createTitleSchema } from './courseSchemas';
import { findPropertyErrors } from './findPropertyErrors';
import {
  createPropertyValues,
  getChangedProperties,
  parseMeasurements,
  type PropertyValues,
} from './propertyValues';

type PropertiesForm = { form: FormikProps<PropertyValues>; isSaved: boolean };

/** Saves only what the user changed, so an edit that syncs in while the form is open survives. */
export function usePropertiesForm(course: Course, knownLabels: string[]): PropertiesForm {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { saveCourse } = useCourseActions();
  const [initialCourse] = useState(course);
  const [isSaved, setIsSaved] = useState(false);
  const textSchema = createTextSchema(t);

  function saveChanges(values: PropertyValues): void {
    const changes = getChangedProperties(values, initialCourse, knownLabels);
    // The two sides were validated as a pair, so a resize saves both.
    const { width, length } =
      changes.width || changes.length ? parseMeasurements(values, initialCourse) : course;
    if (Object.keys(changes).length > 0) saveCourse({ ...course, ...changes, width, length });
    setIsSaved(true);
  }

  const form = useFormik({
    initialValues: createPropertyValues(initialCourse, formatters),
    validationSchema: object({
      title: createTitleSchema(t),
      grade: textSchema,
      club: textSchema,
      event: textSchema,
      judge: textSchema,
    }),
    validate: (values) =>
      findPropertyErrors(values, {
        course: { ...initialCourse, obstacles: course.obstacles },
        t,
        formatters,
      }),
    onSubmit: saveChanges,
  });

  return { form, isSaved };
}
