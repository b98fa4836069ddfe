import type { Course } from '@/domain/course/types';

import { EditRefusedError } from './EditRefusedError';

const MAX_REQUEST_MEGABYTES = 1;
/** Covers the request's sync fields, multi-byte characters and later changes to the properties. */
const RESERVED_BYTES = 64 * 1024;
const MAX_JSON_LENGTH = MAX_REQUEST_MEGABYTES * 1024 * 1024 - RESERVED_BYTES;

/** Refuses an edit that grows a course beyond the server's request size limit. */
export function assertCourseSize(editedCourse: Course, previousCourse: Course): void {
  const jsonLength = JSON.stringify(editedCourse).length;
  if (jsonLength > MAX_JSON_LENGTH && jsonLength > JSON.stringify(previousCourse).length) {
    throw new EditRefusedError('courseSize', MAX_REQUEST_MEGABYTES);
  }
}
