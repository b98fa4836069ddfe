import { countCharacters } from '@/domain/text/countCharacters';
import { truncateText } from '@/domain/text/truncateText';

import { COURSE_LIMITS } from './limits';
import type { Course } from './types';

function appendSuffix(title: string, suffix: string): string {
  if (suffix === '') return title;
  const maxTitleLength = COURSE_LIMITS.textLength - countCharacters(suffix) - 1;
  return `${truncateText(title, maxTitleLength).trimEnd()} ${suffix}`;
}

/**
 * Copies `course` under `id`. Obstacle ids are kept, because Compare matches by them.
 * `titleSuffix`, such as "(copy)", follows a space, and the title is shortened so that it fits.
 */
export function duplicateCourse(course: Course, id: string, titleSuffix: string): Course {
  return { ...course, id, title: appendSuffix(course.title, titleSuffix.trim()), deletedAt: null };
}
