import type { Course } from '@/domain/course/types';

import { isCourseFile, readCourseFile } from './course-file/readCourseFile';
import { ImportRefusedError } from './ImportRefusedError';
import { assertFileByteCount } from './sizeLimits';
import { readSmarterAgilityText } from './smarter-agility/readSmarterAgilityText';
import type { CourseImport, CourseSource, ImportOptions, ImportWarning } from './types';

export type ImportProgress = { completedCount: number; totalCount: number };

function findCourseSources(text: string, options: ImportOptions): CourseSource[] {
  assertFileByteCount(text.length);
  if (text.trim() === '') throw new ImportRefusedError({ code: 'emptyText' });
  if (isCourseFile(text)) return readCourseFile(text);

  const sources = readSmarterAgilityText(text, options);
  if (sources.length > 0) return sources;

  const isBinary = text.includes('\0');
  throw new ImportRefusedError({ code: isBinary ? 'unsupportedEncoding' : 'unrecognizedFormat' });
}

/** An underlay reference follows its course to the new id, or is cleared if that is absent. */
function assignNewIds(courses: Course[], createId: () => string): Course[] {
  const newIds = courses.map(() => createId());
  const newIdsBySourceId = new Map(courses.map((course, index) => [course.id, newIds[index]]));
  return courses.map((course, index) => ({
    ...course,
    id: newIds[index],
    underlayCourseId: newIdsBySourceId.get(course.underlayCourseId ?? '') ?? null,
  }));
}

/** `parseCourseImport` as a generator that yields after each course, so that the UI can render. */
export function* parseCoursesIncrementally(
  text: string,
  options: ImportOptions,
): Generator<ImportProgress, CourseImport> {
  const sources = findCourseSources(text, options);
  const courses: Course[] = [];
  const warnings: ImportWarning[] = [];
  let firstError: ImportRefusedError | undefined;

  for (const [index, source] of sources.entries()) {
    const courseNumber = index + 1;
    try {
      const { course, warnings: courseWarnings } = source.parseCourse();
      courses.push(course);
      courseWarnings.forEach((warning) => {
        warnings.push({ ...warning, courseIndex: courses.length - 1 });
      });
    } catch (error) {
      if (!(error instanceof ImportRefusedError)) throw error;
      firstError ??= error;
      const title = source.getTitle();
      warnings.push({ code: 'courseSkipped', courseNumber, title, refusal: error.refusal });
    }
    yield { completedCount: courseNumber, totalCount: sources.length };
  }

  if (courses.length === 0) throw firstError ?? new ImportRefusedError({ code: 'noCourses' });
  return { courses: assignNewIds(courses, options.createId), warnings };
}
