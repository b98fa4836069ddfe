import isEqual from 'fast-deep-equal';

import type { ServerCourse } from '@/api/types';
import type { Course } from '@/domain/course/types';
import { createRecord, type CourseRecord } from '@/features/courses/store/courseRecord';

/** Bounds a record's size. A backup that is more uploads old than this causes a conflict. */
const MAX_ANCESTOR_COUNT = 200;

/** Removes the sync fields and keeps all others, including any that this app does not know. */
export function extractCourse(serverCourse: ServerCourse): Course {
  const { ownerId, version, updatedAt, revisionId, ...course } = serverCourse;
  return course;
}

/** Returns the `ancestorRevisionIds` of the record that follows `record`. */
function listAncestorRevisionIds(record: CourseRecord): string[] {
  const revisionIds = new Set([
    ...record.ancestorRevisionIds,
    ...(record.base ? [record.base.revisionId] : []),
    ...record.unacknowledgedRevisionIds,
  ]);
  return [...revisionIds].slice(-MAX_ANCESTOR_COUNT);
}

/** Makes `serverCourse` the version that the next upload of `record` replaces. */
export function rebaseRecord(record: CourseRecord, serverCourse: ServerCourse): CourseRecord {
  const { version, revisionId, updatedAt } = serverCourse;
  return {
    ...record,
    syncState: revisionId === record.revisionId ? 'synced' : 'pending',
    base: { version, revisionId, updatedAt },
    ancestorRevisionIds: listAncestorRevisionIds(record),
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
 * Returns the records to store when the server holds a version other than the base of
 * `record`. It is a conflict only if the user has something to choose.
 */
export function reconcileVersions(
  record: CourseRecord,
  serverCourse: ServerCourse,
  createId: () => string,
): CourseRecord[] {
  // A restored backup holds an ancestor. Versions and timestamps cannot show that, because each
  // restore starts another branch of the course's history.
  if (record.ancestorRevisionIds.includes(serverCourse.revisionId)) {
    return [rebaseRecord(record, serverCourse)];
  }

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
    if (isCurrentRevision) return [];
    const ancestorRevisionIds = listAncestorRevisionIds(record);
    return [{ ...createSyncedRecord(serverCourse), ancestorRevisionIds }];
  }
  if (isCurrentRevision || record.unacknowledgedRevisionIds.includes(serverCourse.revisionId)) {
    return [acknowledgeRevision(record, serverCourse)];
  }
  // A pending record is left alone: its next upload gets this version in a 409.
  return record.syncState === 'conflict' ? reconcileVersions(record, serverCourse, createId) : [];
}
