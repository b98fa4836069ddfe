import { COURSE_SCHEMA_VERSION } from '@/domain/course/createCourse';
import type { Course } from '@/domain/course/types';

import { assertFileByteCount } from '../sizeLimits';

/**
 * Returns the JSON text of a course file, with one course on each line. Throws
 * `ImportRefusedError` if the file would be too large to import again.
 */
export function serializeCourseFile(courses: Course[]): string {
  // A course synced from a newer release keeps its version and the fields unknown to this one.
  const schemaVersion = courses.reduce(
    (maxVersion, course) => Math.max(maxVersion, course.schemaVersion),
    COURSE_SCHEMA_VERSION,
  );
  // U+FFFD is escaped, because the reader takes a literal one for a decoding error.
  const courseLines = courses.map((course) => JSON.stringify(course).replace(/\uFFFD/g, '\\ufffd'));
  const text = [
    `{"format":"pawcours","schemaVersion":${schemaVersion},"courses":[`,
    courseLines.join(',\n'),
    ']}\n',
  ].join('\n');
  assertFileByteCount(new TextEncoder().encode(text).length);
  return text;
}
