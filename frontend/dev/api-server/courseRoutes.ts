import { ApiError } from '@/api/ApiError';
import type { Schemas, ServerCourse } from '@/api/types';
import type { Course } from '@/domain/course/types';
import { validateCourse } from '@/domain/import/course-file/validateCourse';
import { ImportRefusedError } from '@/domain/import/ImportRefusedError';

import { requireSignIn, type Routes } from './routing';

const DEFAULT_PAGE_SIZE = 200;
const MAX_THUMBNAIL_BYTES = 512 * 1024;
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

function parseCourse(writeRequest: Schemas['CourseWriteRequest']): Course {
  const { baseVersion, baseRevisionId, unacknowledgedRevisionIds, ...pulledFields } = writeRequest;
  const { ownerId, version, updatedAt, revisionId, ...course } = pulledFields;
  try {
    return validateCourse(course);
  } catch (error) {
    if (!(error instanceof ImportRefusedError)) throw error;
    const { refusal, message } = error;
    throw refusal.code === 'fieldLimitExceeded'
      ? new ApiError('limit_exceeded', 422, { message, limit: refusal.limit })
      : new ApiError('validation_failed', 422, { message });
  }
}

function isBasedOn(writeRequest: Schemas['CourseWriteRequest'], stored: ServerCourse): boolean {
  const { baseVersion, baseRevisionId, unacknowledgedRevisionIds = [] } = writeRequest;
  if (unacknowledgedRevisionIds.includes(stored.revisionId)) return true;
  return (
    baseVersion === stored.version && (!baseRevisionId || baseRevisionId === stored.revisionId)
  );
}

export const COURSE_ROUTES: Routes = {
  'GET /courses': (request) => {
    const { account } = requireSignIn(request);
    const since = String(request.query.since ?? '');
    const limit = Number(request.query.limit ?? DEFAULT_PAGE_SIZE);
    const courses = [...account.courses.values()].filter((course) => course.updatedAt > since);
    const body: Schemas['CoursePage'] = {
      courses: courses.slice(0, limit),
      hasMore: courses.length > limit,
      databaseEpoch: request.database.epoch,
    };
    return { status: 200, body };
  },

  'PUT /courses/*': (request) => {
    const { database } = request;
    const { account } = requireSignIn(request);
    const writeRequest = request.body as Schemas['CourseWriteRequest'];
    const course = parseCourse(writeRequest);
    const revisionId = writeRequest.revisionId ?? database.createId();
    const stored = account.courses.get(course.id);
    if (stored?.revisionId === revisionId) return { status: 200, body: stored };
    if (stored && !isBasedOn(writeRequest, stored)) {
      throw new ApiError('version_conflict', 409, { serverCourse: stored });
    }
    return { status: 200, body: database.writeCourse(account, course, revisionId) };
  },

  'PUT /courses/*/thumbnail': (request) => {
    const { account } = requireSignIn(request);
    const [courseId] = request.pathParams;
    const png = new Uint8Array(request.body as ArrayBuffer);
    if (png.length > MAX_THUMBNAIL_BYTES) throw new ApiError('request_too_large', 413);
    if (PNG_SIGNATURE.some((byte, index) => png[index] !== byte)) {
      throw new ApiError('invalid_thumbnail', 422);
    }
    if (!account.courses.has(courseId)) throw new ApiError('course_not_found', 404);
    account.thumbnails.set(courseId, png);
    return { status: 204 };
  },
};
