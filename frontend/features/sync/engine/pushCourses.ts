import { hasStatus, isBodyRefused } from '@/api/ApiError';
import { putCourse } from '@/api/courses';
import type { ApiClient } from '@/api/createApiClient';
import type { Schemas, ServerCourse } from '@/api/types';
import type { CourseRecord } from '@/features/courses/store/courseRecord';
import type { CourseStore } from '@/features/courses/store/CourseStore';

import { findLastEditedRecord } from './findLastEditedRecord';
import { acknowledgeRevision, reconcileVersions } from './recordTransitions';

/** Android runs five requests per host at once, and a queued request uses up its timeout. */
const PARALLEL_REQUEST_COUNT = 5;
/** The server's limit for `unacknowledgedRevisionIds`. */
export const MAX_UNACKNOWLEDGED_REVISIONS = 1000;
/** One course's content can cause these, in the server or in a firewall in front of it. */
const COURSE_SPECIFIC_STATUSES = [400, 403, 500];

export function needsUpload(record: CourseRecord): boolean {
  return record.syncState === 'pending' && record.refusal === null;
}

function markUnacknowledged(record: CourseRecord): CourseRecord {
  if (record.unacknowledgedRevisionIds.includes(record.revisionId)) return record;
  const revisionIds = [...record.unacknowledgedRevisionIds, record.revisionId];
  return { ...record, unacknowledgedRevisionIds: revisionIds.slice(-MAX_UNACKNOWLEDGED_REVISIONS) };
}

function buildWriteRequest(record: CourseRecord): Schemas['CourseWriteRequest'] {
  return {
    ...record.course,
    revisionId: record.revisionId,
    baseVersion: record.base?.version ?? 0,
    baseRevisionId: record.base?.revisionId,
    unacknowledgedRevisionIds: record.unacknowledgedRevisionIds,
  };
}

/** Returns the records to store for the result of a PUT, or null if its outcome is unknown. */
function applyResult(
  store: CourseStore,
  sentRecord: CourseRecord,
  result: PromiseSettledResult<ServerCourse>,
): CourseRecord[] | null {
  // The user may have edited the course during the request.
  const record = store.getRecord(sentRecord.course.id) ?? sentRecord;
  if (result.status === 'fulfilled') return [acknowledgeRevision(record, result.value)];

  const error: unknown = result.reason;
  if (isBodyRefused(error)) {
    const refusal = { code: error.code, limit: error.body.limit };
    return record.revisionId === sentRecord.revisionId ? [{ ...record, refusal }] : [];
  }
  if (hasStatus(error, 409) && error.body.serverCourse) {
    return reconcileVersions(record, error.body.serverCourse, store.createId);
  }
  return null;
}

/** Resolves with the errors of the requests whose outcome is unknown. */
async function pushBatch(
  client: ApiClient,
  store: CourseStore,
  records: CourseRecord[],
): Promise<unknown[]> {
  const sentRecords = records.map(markUnacknowledged);
  store.putRecords(sentRecords);
  // If this write fails, the upload still goes ahead: the server is then the only safe copy.
  await store.waitForWrites();

  const results = await Promise.allSettled(
    sentRecords.map((record) => putCourse(client, buildWriteRequest(record))),
  );

  const updates = results.map((result, index) => applyResult(store, sentRecords[index], result));
  store.putRecords(updates.flatMap((records) => records ?? []));
  return results.flatMap((result, index): unknown[] =>
    result.status === 'rejected' && !updates[index] ? [result.reason] : [],
  );
}

/** The last edited course goes first, so that an edit does not wait for a long upload to end. */
function selectBatch(
  store: CourseStore,
  remainingIds: Set<string>,
  sentRevisionIds: Set<string>,
): CourseRecord[] {
  const unsentRecords = store
    .getRecords()
    .filter((record) => needsUpload(record) && !sentRevisionIds.has(record.revisionId));
  const remainingRecords = unsentRecords.filter(({ course }) => remainingIds.has(course.id));
  const lastEditedRecord = findLastEditedRecord(unsentRecords);
  if (!lastEditedRecord || remainingRecords.length === 0) return [];
  const otherRecords = remainingRecords.filter((record) => record !== lastEditedRecord);
  return [lastEditedRecord, ...otherRecords.slice(0, PARALLEL_REQUEST_COUNT - 1)];
}

/**
 * Uploads every course that is pending at the call. After one of COURSE_SPECIFIC_STATUSES the others
 * are still sent, and the function resolves with those errors. It rejects on any other failure.
 */
export async function pushCourses(
  client: ApiClient,
  store: CourseStore,
  onProgress: (completedCount: number, totalCount: number) => void,
): Promise<unknown[]> {
  const pendingRecords = store.getRecords().filter(needsUpload);
  const remainingIds = new Set(pendingRecords.map((record) => record.course.id));
  const sentRevisionIds = new Set<string>();
  const serverErrors: unknown[] = [];
  let batch = selectBatch(store, remainingIds, sentRevisionIds);
  while (batch.length > 0) {
    onProgress(pendingRecords.length - remainingIds.size, pendingRecords.length);
    for (const error of await pushBatch(client, store, batch)) {
      if (!hasStatus(error, ...COURSE_SPECIFIC_STATUSES)) throw error;
      serverErrors.push(error);
    }
    for (const { course, revisionId } of batch) {
      remainingIds.delete(course.id);
      sentRevisionIds.add(revisionId);
    }
    batch = selectBatch(store, remainingIds, sentRevisionIds);
  }
  return serverErrors;
}
