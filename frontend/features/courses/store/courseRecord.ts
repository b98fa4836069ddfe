import type { ApiErrorCode } from '@/api/ApiError';
import type { ServerCourse } from '@/api/types';
import type { Course } from '@/domain/course/types';

export const SYNC_STATES = ['synced', 'pending', 'conflict'] as const;

type SyncState = (typeof SYNC_STATES)[number];

/** A course on this device with its sync state. Records are immutable. */
export type CourseRecord = {
  course: Course;
  syncState: SyncState;
  /** Identifies the content of `course`. Every edit gets a new one. */
  revisionId: string;
  /** The server's version from which `course` derives. Null before the first upload. */
  base: Pick<ServerCourse, 'version' | 'revisionId' | 'updatedAt'> | null;
  /** The latest revisions that `course` is known to supersede, oldest first. */
  ancestorRevisionIds: string[];
  /** Revisions that were sent without a response. The server may hold any of them. */
  unacknowledgedRevisionIds: string[];
  /** The other version, while `syncState` is 'conflict'. */
  serverCourse: ServerCourse | null;
  /** Why the server refused this revision with 413 or 422. */
  refusal: { code: ApiErrorCode; limit?: number } | null;
  /** True from an upload of the course until the upload of its thumbnail. */
  isThumbnailStale: boolean;
};

export function createRecord(course: Course, revisionId: string): CourseRecord {
  return {
    course,
    syncState: 'pending',
    revisionId,
    base: null,
    ancestorRevisionIds: [],
    unacknowledgedRevisionIds: [],
    serverCourse: null,
    refusal: null,
    isThumbnailStale: false,
  };
}

/** An edit makes a record pending, except that a conflict lasts until the user resolves it. */
export function editRecord(record: CourseRecord, course: Course, revisionId: string): CourseRecord {
  const syncState = record.syncState === 'conflict' ? 'conflict' : 'pending';
  return { ...record, course, revisionId, syncState, refusal: null };
}

export function listUndeletedCourses(records: CourseRecord[]): Course[] {
  return records.map(({ course }) => course).filter(({ deletedAt }) => !deletedAt);
}
