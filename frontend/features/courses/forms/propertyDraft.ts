import type { Course } from '@/domain/course/types';
import { removeDuplicateTexts } from '@/domain/text/removeDuplicateTexts';
import type { Formatters } from '@/domain/units/createFormatters';

import { createPropertyValues, type PropertyValues } from './propertyValues';

type FieldValues = Omit<PropertyValues, 'labels'>;

/** What the user has changed in the properties form. It applies to any version of the course. */
export type PropertyDraft = {
  fields: Partial<FieldValues>;
  addedLabels: string[];
  removedLabels: string[];
};

/** Returns null if `values` show `course` unchanged. */
export function createPropertyDraft(
  { labels, ...fieldValues }: PropertyValues,
  course: Course,
  formatters: Formatters,
): PropertyDraft | null {
  const { units } = fieldValues;
  const courseValues = createPropertyValues({ ...course, units }, formatters);
  const fields: Partial<FieldValues> = Object.fromEntries(
    Object.entries(fieldValues).filter(
      ([name, value]) => value !== courseValues[name as keyof FieldValues],
    ),
  );
  // A typed measurement keeps the units in which it was typed.
  const hasMeasurement = 'width' in fields || 'length' in fields || 'height' in fields;
  if (hasMeasurement || units !== course.units) fields.units = units;

  const addedLabels = labels.filter((label) => !course.labels.includes(label));
  const removedLabels = course.labels.filter((label) => !labels.includes(label));
  const changeCount = Object.keys(fields).length + addedLabels.length + removedLabels.length;
  return changeCount > 0 ? { fields, addedLabels, removedLabels } : null;
}

export function applyPropertyDraft(
  draft: PropertyDraft | null,
  course: Course,
  formatters: Formatters,
): PropertyValues {
  if (!draft) return createPropertyValues(course, formatters);
  const { fields, addedLabels, removedLabels } = draft;
  const keptLabels = course.labels.filter((label) => !removedLabels.includes(label));
  return {
    ...createPropertyValues({ ...course, units: fields.units ?? course.units }, formatters),
    ...fields,
    labels: removeDuplicateTexts([...keptLabels, ...addedLabels]),
  };
}
