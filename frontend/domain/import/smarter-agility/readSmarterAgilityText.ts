import { ImportRefusedError } from '@/domain/import/ImportRefusedError';
import { parseJson } from '@/domain/import/parseJson';
import { parseWithSchema } from '@/domain/import/parseWithSchema';
import { assertCourseSize } from '@/domain/import/sizeLimits';
import type { CourseSource, ImportOptions, ParsedCourse } from '@/domain/import/types';

import { convertCourse } from './convertCourse';
import { SOURCE_COURSE_SCHEMA } from './sourceSchemas';

const START_MARKER = '+++++++SAD';
const END_MARKER = 'SAD+++++++';

/**
 * What mail and messengers insert, also inside a marker: line breaks, reply quotes, invisible
 * characters and quoted-printable escapes. Base64 padding goes too, and is restored for decoding.
 */
const TRANSPORT_ARTIFACT_PATTERN = /[\s\0>\u00AD\u200B-\u200F\u2060]+|=(3D)?/g;

function decodeBase64(base64: string): string {
  try {
    const binaryString = atob(base64.padEnd(Math.ceil(base64.length / 4) * 4, '='));
    const bytes = Uint8Array.from(binaryString, (character) => character.charCodeAt(0));
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportRefusedError({ code: 'corruptData' });
  }
}

/** `segment` is the text from one start marker to the next. */
function parseSegment(segment: string, options: ImportOptions): ParsedCourse {
  const base64Length = segment.indexOf(END_MARKER);
  if (base64Length === -1) throw new ImportRefusedError({ code: 'missingEnd' });
  assertCourseSize(base64Length);

  const json = decodeBase64(segment.slice(0, base64Length));
  return convertCourse(parseWithSchema(SOURCE_COURSE_SCHEMA, parseJson(json)), options);
}

/** Returns one source for each export in `text`, or none if `text` has no marker. */
export function readSmarterAgilityText(text: string, options: ImportOptions): CourseSource[] {
  const [preamble, ...segments] = text.replace(TRANSPORT_ARTIFACT_PATTERN, '').split(START_MARKER);
  if (segments.length === 0 && preamble.includes(END_MARKER)) {
    throw new ImportRefusedError({ code: 'missingStart' });
  }
  return segments.map((segment) => ({
    getTitle: () => '',
    parseCourse: () => parseSegment(segment, options),
  }));
}
