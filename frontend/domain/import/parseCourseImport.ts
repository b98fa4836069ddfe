import { createRandomUuid } from '@/domain/course/createRandomUuid';

import { parseCoursesIncrementally } from './parseCoursesIncrementally';
import type { CourseImport, ImportOptions } from './types';

const DEFAULT_OPTIONS: ImportOptions = {
  createId: createRandomUuid,
  fallbackTitle: 'Imported course',
};

/**
 * Reads a Pawcours course file or a Smarter Agility text export. Every course gets a new id.
 * Throws `ImportRefusedError` if `text` holds no readable course.
 */
export function parseCourseImport(
  text: string,
  options: ImportOptions = DEFAULT_OPTIONS,
): CourseImport {
  const parser = parseCoursesIncrementally(text, options);
  let step = parser.next();
  while (!step.done) step = parser.next();
  return step.value;
}
