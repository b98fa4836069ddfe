import type { Course, CourseType, Units } from '@/domain/course/types';
import { addLabels } from '@/domain/library/labels';
import { cleanText } from '@/domain/text/cleanText';
import { convertToFieldValue, convertToMetres, roundToMillimetre } from '@/domain/units/conversion';
import type { Formatters } from '@/domain/units/createFormatters';
import { convertHeightFromCentimetres, convertHeightToCentimetres } from '@/domain/units/height';
import { parseDecimal } from '@/domain/units/parseDecimal';

import type { RingSizeValues } from './ringSizeValues';

/** The properties form, as typed. */
export type PropertyValues = RingSizeValues & {
  title: string;
  type: CourseType;
  grade: string;
  height: string;
  club: string;
  event: string;
  eventDate: string | null;
  judge: string;
  labels: string[];
  /** Text in the label field that has not been added yet. Saving adds it. */
  labelDraft: string;
};

type Measurements = Pick<Course, 'width' | 'length' | 'height'>;
type MeasurementValues = Pick<PropertyValues, 'units' | keyof Measurements>;

function parseSide(text: string, units: Units, storedMetres: number): number {
  const side = parseDecimal(text);
  if (side === null || side === convertToFieldValue(storedMetres, units)) return storedMetres;
  return roundToMillimetre(convertToMetres(side, units));
}

function parseHeight(text: string, units: Units, storedHeightCm: number | null): number | null {
  const height = parseDecimal(text);
  if (height === null) return null;
  const isUnchanged =
    storedHeightCm !== null && height === convertHeightFromCentimetres(storedHeightCm, units);
  return isUnchanged ? storedHeightCm : convertHeightToCentimetres(height, units);
}

/** A field that still shows the rounded value of `course` yields the exact stored value. */
export function parseMeasurements(values: MeasurementValues, course: Course): Measurements {
  return {
    width: parseSide(values.width, values.units, course.width),
    length: parseSide(values.length, values.units, course.length),
    height: parseHeight(values.height, values.units, course.height),
  };
}

export function formatMeasurements(
  { width, length, height }: Measurements,
  units: Units,
  { formatNumber }: Formatters,
): MeasurementValues {
  return {
    units,
    width: formatNumber(convertToFieldValue(width, units)),
    length: formatNumber(convertToFieldValue(length, units)),
    height: height === null ? '' : formatNumber(convertHeightFromCentimetres(height, units)),
  };
}

export function createPropertyValues(course: Course, formatters: Formatters): PropertyValues {
  const { title, type, grade, club, event, eventDate, judge, labels } = course;
  const measurements = formatMeasurements(course, course.units, formatters);
  return {
    title,
    type,
    grade,
    club,
    event,
    eventDate,
    judge,
    labels,
    labelDraft: '',
    ...measurements,
  };
}

export function parseProperties(
  values: PropertyValues,
  course: Course,
  knownLabels: string[],
): Partial<Course> {
  return {
    ...parseMeasurements(values, course),
    title: cleanText(values.title),
    type: values.type,
    units: values.units,
    grade: cleanText(values.grade),
    club: cleanText(values.club),
    event: cleanText(values.event),
    eventDate: values.eventDate,
    judge: cleanText(values.judge),
    labels: addLabels(values.labels, values.labelDraft, knownLabels),
  };
}
