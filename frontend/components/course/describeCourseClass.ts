import type { TFunction } from 'i18next';

import type { Course } from '@/domain/course/types';

/** A bare number reads "Grade 2". Any other grade, such as "A2" or "Open", stays as typed. */
export function describeGrade(grade: string, t: TFunction): string {
  return /^\d+$/.test(grade) ? t('courses.numberedGrade', { grade }) : grade;
}

/** Returns the course's type and grade, such as "Agility · Grade 2". */
export function describeCourseClass(course: Course, t: TFunction): string {
  return [t(`common.courseTypes.${course.type}`), describeGrade(course.grade, t)]
    .filter(Boolean)
    .join(' · ');
}
