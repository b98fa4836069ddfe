import * as v from 'valibot';

import { COURSE_SCHEMA_VERSION } from '@/domain/course/createCourse';

import { createExcerpt } from '../createExcerpt';
import { ImportRefusedError } from '../ImportRefusedError';
import { parseJson } from '../parseJson';
import { parseWithSchema } from '../parseWithSchema';
import type { CourseSource } from '../types';
import { validateCourse } from './validateCourse';

/** Also matches typographic quotes, so that such a file is reported as damaged, not as unknown. */
const SIGNATURE_PATTERN = /["“”]format["“”]\s*:\s*["“”]pawcours["“”]/;
/** Reply quotes and indentation. No JSON string holds a literal line break, so none is changed. */
const LINE_PREFIX_PATTERN = /\n[>\s]+/g;
const OBJECT_START_PATTERN = /\{\s*"/;

const VERSION_SCHEMA = v.object({ schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)) });
const COURSE_LIST_SCHEMA = v.object({ courses: v.array(v.unknown()) });
const TITLE_SCHEMA = v.object({ title: v.string() });

/** Drops a BOM, reply quotes and any words before and after the JSON object. */
function extractJson(text: string): string {
  const unquotedText = text.replace(LINE_PREFIX_PATTERN, '\n');
  const startIndex = unquotedText.search(OBJECT_START_PATTERN);
  return unquotedText.slice(startIndex, unquotedText.lastIndexOf('}') + 1);
}

export function isCourseFile(text: string): boolean {
  return SIGNATURE_PATTERN.test(text);
}

export function readCourseFile(text: string): CourseSource[] {
  const json = extractJson(text);
  if (json.includes('\uFFFD')) throw new ImportRefusedError({ code: 'unsupportedEncoding' });
  const file = parseJson(json);

  const { schemaVersion } = parseWithSchema(VERSION_SCHEMA, file);
  if (schemaVersion > COURSE_SCHEMA_VERSION) {
    throw new ImportRefusedError({ code: 'newerSchemaVersion', schemaVersion });
  }

  return parseWithSchema(COURSE_LIST_SCHEMA, file).courses.map((input) => ({
    getTitle: () => (v.is(TITLE_SCHEMA, input) ? createExcerpt(input.title) : ''),
    parseCourse: () => ({ course: { ...validateCourse(input), deletedAt: null }, warnings: [] }),
  }));
}
