import type { FormikErrors } from 'formik';
import type { TFunction } from 'i18next';

import { getMinimumRingSize } from '@/domain/course/getMinimumRingSize';
import { COURSE_LIMITS } from '@/domain/course/limits';
import type { Course } from '@/domain/course/types';
import { addLabels } from '@/domain/library/labels';
import { countCharacters } from '@/domain/text/countCharacters';
import { convertFromMetres } from '@/domain/units/conversion';
import type { Formatters } from '@/domain/units/createFormatters';
import { parseDecimal } from '@/domain/units/parseDecimal';
import type { RingSide } from '@/domain/units/ringSize';

import { omitEmptyErrors } from './omitEmptyErrors';
import { parseMeasurements, type PropertyValues } from './propertyValues';
import { findRingSizeErrors } from './ringSizeValues';

type ValidationContext = { course: Course; t: TFunction; formatters: Formatters };

function findResizeError(
  values: PropertyValues,
  side: RingSide,
  { course, t, formatters }: ValidationContext,
): string | undefined {
  const ringSize = parseMeasurements(values, course);
  // An unchanged side is valid in either unit, although 60 m is over the limit in feet.
  if (parseDecimal(values[side]) !== null && ringSize[side] === course[side]) return undefined;
  if (ringSize.length > ringSize.width) return t('courses.errors.sidesSwapped');

  const rangeError = findRingSizeErrors(values, t)[side];
  const minimumMetres = getMinimumRingSize(course.obstacles)[side];
  if (rangeError || ringSize[side] >= minimumMetres) return rangeError;

  const minimumSide = Math.ceil(convertFromMetres(minimumMetres, values.units) * 10) / 10;
  return t('courses.errors.obstacleOutside', {
    minimum: `${formatters.formatNumber(minimumSide)} ${values.units}`,
  });
}

function findHeightError(
  values: PropertyValues,
  { course, t, formatters }: ValidationContext,
): string | undefined {
  if (values.height.trim() === '') return undefined;
  const { height } = parseMeasurements(values, course);
  if (height !== null && height >= 0 && height <= COURSE_LIMITS.heightCm) return undefined;
  return t('courses.errors.invalidHeight', {
    maximum: formatters.formatHeight(COURSE_LIMITS.heightCm, values.units),
  });
}

export function findLabelError(
  { labels, labelDraft }: PropertyValues,
  t: TFunction,
): string | undefined {
  const allLabels = addLabels(labels, labelDraft, []);
  if (allLabels.length > COURSE_LIMITS.labelCount)
    return t('courses.errors.tooManyLabels', { max: COURSE_LIMITS.labelCount });
  if (allLabels.some((label) => countCharacters(label) > COURSE_LIMITS.labelLength))
    return t('common.textTooLong', { max: COURSE_LIMITS.labelLength });
  return undefined;
}

/** Checks the fields whose rules depend on other fields or on the course's layout. */
export function findPropertyErrors(
  values: PropertyValues,
  context: ValidationContext,
): FormikErrors<PropertyValues> {
  return omitEmptyErrors({
    width: findResizeError(values, 'width', context),
    length: findResizeError(values, 'length', context),
    height: findHeightError(values, context),
    labelDraft: findLabelError(values, context.t),
  });
}
