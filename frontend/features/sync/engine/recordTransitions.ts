import isEqual from 'fast-deep-equal';

import type { ServerCourse } from '@/api/types';
import type { Course } from '@/domain/course/types';
import { createRecord, type CourseRecord } from '@/features/courses/store/courseRecord';

/** Removes the sync fields and keeps all others, including any that this app does not know. */
export function extractCourse(serverCourse: ServerCourse): Course {
  const { ownerId, version, updatedAt, revisionId, ...course } = serverCourse;
  return course;
}

/** Makes `serverCourse` the version that the next upload of `record` replaces. */
export function rebaseRecord(record: CourseRecord, serverCourse: ServerCourse): CourseRecord {
  const { version, revisionId, updatedAt } = serverCourse;
  return {
    ...record,
    syncState: revisionId === record.revisionId ? 'synced' : 'pending',
    base: { version, revisionId, updatedAt },
    unacknowledgedRevisionIds: [],
    serverCourse: null,
  };
}

export function createSyncedRecord(serverCourse: ServerCourse): CourseRecord {
  return rebaseRecord(
    createRecord(extractCourse(serverCourse), serverCourse.revisionId),
    serverCourse,
  );
}

/** The server holds a revision that this device sent. A later edit stays pending. */
export function acknowledgeRevision(
  record: CourseRecord,
  serverCourse: ServerCourse,
): CourseRecord {
  const wasWritten = serverCourse.updatedAt !== record.base?.updatedAt;
  return {
    ...rebaseRecord(record, serverCourse),
    isThumbnailStale: record.isThumbnailStale || wasWritten,
  };
}

function hasSameContent(course: Course, otherCourse: Course): boolean {
  const ignoredFields = { activeSet: 1, editedAt: null, deletedAt: null };
  return isEqual({ ...course, ...ignoredFields }, { ...otherCourse, ...ignoredFields });
}

/**
 * True if the server went back to an ancestor of the record's base, as a restored backup does.
 * Both timestamps come from the server's clock. A write after the restore has a later one.
 */
function isOlderThanBase(serverCourse: ServerCourse, { base }: CourseRecord): boolean {
  return (
    base !== null && serverCourse.version < base.version && serverCourse.updatedAt < base.updatedAt
  );
}

/**
 * Returns the records to store when the server holds a version from which `record` does not
 * derive. It is a conflict only if the user has something to choose.
 */
export function reconcileVersions(
  record: CourseRecord,
  serverCourse: ServerCourse,
  createId: () => string,
): CourseRecord[] {
  if (isOlderThanBase(serverCourse, record)) return [rebaseRecord(record, serverCourse)];

  const serverRecord = createSyncedRecord(serverCourse);
  const isDeletedHere = record.course.deletedAt !== null;
  const isDeletedOnServer = serverCourse.deletedAt !== null;
  if (isDeletedHere === isDeletedOnServer && hasSameContent(record.course, serverRecord.course)) {
    return [serverRecord];
  }
  if (isDeletedHere && isDeletedOnServer) {
    // Two deletes agree. The contents differ, so both stay restorable.
    return [createRecord({ ...record.course, id: createId() }, createId()), serverRecord];
  }
  return record.serverCourse === serverCourse
    ? []
    : [{ ...record, syncState: 'conflict', serverCourse }];
}

/** Returns the records to store for a pulled course. */
export function applyPulledCourse(
  record: CourseRecord | undefined,
  serverCourse: ServerCourse,
  createId: () => string,
): CourseRecord[] {
  if (!record) return [createSyncedRecord(serverCourse)];

  const isCurrentRevision = serverCourse.revisionId === record.revisionId;
  if (record.syncState === 'synced') {
    return isCurrentRevision ? [] : [createSyncedRecord(serverCourse)];
  }
  if (isCurrentRevision || record.unacknowledgedRevisionIds.includes(serverCourse.revisionId)) {
    return [acknowledgeRevision(record, serverCourse)];
  }
  // A pending record is left alone: its next upload gets this version in a 409.
  return record.syncState === 'conflict' ? reconcileVersions(record, serverCourse, createId) : [];
}
