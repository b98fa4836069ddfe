import { COURSE_LIMITS } from '@/domain/course/limits';
import type { Course, CourseType } from '@/domain/course/types';
import { cleanText } from '@/domain/text/cleanText';
import { removeDuplicateTexts } from '@/domain/text/removeDuplicateTexts';
import { truncateText } from '@/domain/text/truncateText';
import { isCalendarDate } from '@/domain/units/calendarDate';

import { createExcerpt } from '../createExcerpt';
import type { CourseWarning } from '../types';
import type { SourceCourse } from './sourceSchemas';

const COURSE_TYPES_BY_CODE = new Map<string, CourseType>([
  ['A_A', 'agility'],
  ['A_J', 'jumping'],
]);

type ConvertedProperties = {
  properties: Pick<Course, 'title' | 'type' | 'grade' | 'judge' | 'club' | 'eventDate' | 'labels'>;
  warnings: CourseWarning[];
};

export function convertProperties(
  source: SourceCourse,
  fallbackTitle: string,
): ConvertedProperties {
  const warnings: CourseWarning[] = [];

  function convertText(sourceText: string, limit: number = COURSE_LIMITS.textLength): string {
    const fullText = cleanText(sourceText);
    const text = truncateText(fullText, limit).trimEnd();
    if (text !== fullText) warnings.push({ code: 'textTruncated', text, limit });
    return text;
  }

  const type = COURSE_TYPES_BY_CODE.get(source.settings.course_type);
  if (!type) warnings.push({ code: 'unknownCourseType' });

  const date = createExcerpt(source.date);
  const eventDate = isCalendarDate(date) ? date : null;
  if (date !== '' && eventDate === null) warnings.push({ code: 'dateOmitted', value: date });

  const labels = [source.type, source.category]
    .map((sourceText) => convertText(sourceText, COURSE_LIMITS.labelLength))
    .filter((label) => label !== '');

  const properties = {
    title: convertText(source.title) || fallbackTitle,
    type: type ?? 'agility',
    grade: convertText(source.grade),
    judge: convertText(source.designer),
    club: convertText(source.location),
    eventDate,
    labels: removeDuplicateTexts(labels),
  };
  return { properties, warnings };
}
