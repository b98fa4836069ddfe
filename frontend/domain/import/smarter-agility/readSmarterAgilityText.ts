import { ImportRefusedError } from '../ImportRefusedError';
import { parseJson } from '../parseJson';
import { parseWithSchema } from '../parseWithSchema';
import { assertCourseByteCount } from '../sizeLimits';
import type { CourseSource, ImportOptions, ImportRefusal, ParsedCourse } from '../types';
import { convertCourse } from './convertCourse';
import { SOURCE_COURSE_SCHEMA } from './sourceSchemas';

const START_MARKER = '+++++++SAD';
const END_MARKER = 'SAD+++++++';

/**
 * What mail and messengers insert, also inside a marker: line breaks, reply quotes, invisible
 * characters and quoted-printable escapes. Base64 padding goes too, and is restored for decoding.
 */
const TRANSPORT_ARTIFACT_PATTERN = /[\s\0>|\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069]+|=(3D)?/g;

/** The Base64 text of one export, or the refusal of an export that lacks a marker. */
type Payload = string | ImportRefusal;

function decodeBase64(base64: string): string {
  try {
    const binaryString = atob(base64.padEnd(Math.ceil(base64.length / 4) * 4, '='));
    const bytes = Uint8Array.from(binaryString, (character) => character.charCodeAt(0));
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportRefusedError({ code: 'corruptData' });
  }
}

function parsePayload(payload: Payload, options: ImportOptions): ParsedCourse {
  if (typeof payload !== 'string') throw new ImportRefusedError(payload);
  assertCourseByteCount(payload.length);
  const source = parseWithSchema(SOURCE_COURSE_SCHEMA, parseJson(decodeBase64(payload)));
  return convertCourse(source, options);
}

/** `segment` ends at a start marker or at the end of the text. Each end marker ends one export. */
function listPayloads(segment: string, followsStartMarker: boolean): Payload[] {
  const terminatedParts = segment.split(END_MARKER).slice(0, -1);
  if (followsStartMarker && terminatedParts.length === 0) return [{ code: 'missingEnd' }];
  return terminatedParts.map((part, index) =>
    followsStartMarker && index === 0 ? part : { code: 'missingStart' },
  );
}

/** Returns one source for each export in `text`. An export that a reply repeats counts once. */
export function readSmarterAgilityText(text: string, options: ImportOptions): CourseSource[] {
  const payloads = text
    .replace(TRANSPORT_ARTIFACT_PATTERN, '')
    .split(START_MARKER)
    .flatMap((segment, index) => listPayloads(segment, index > 0));
  return Array.from(new Set(payloads), (payload) => ({
    getTitle: () => '',
    parseCourse: () => parsePayload(payload, options),
  }));
}
