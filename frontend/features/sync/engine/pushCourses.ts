import { hasStatus, isBodyRefused } from '@/api/ApiError';
import { putCourse } from '@/api/courses';
import type { ApiClient } from '@/api/createApiClient';
import type { Schemas, ServerCourse } from '@/api/types';
import type { CourseRecord } from '@/features/courses/store/courseRecord';
import type { CourseStore } from '@/features/courses/store/CourseStore';
import { splitIntoBatches } from '@/features/courses/store/splitIntoBatches';

import { acknowledgeRevision, reconcileVersions } from './recordTransitions';

/** Android runs five requests per host at once, and a queued request uses up its timeout. */
const PARALLEL_REQUEST_COUNT = 5;
/** The server's limit for `unacknowledgedRevisionIds`. */
export const MAX_UNACKNOWLEDGED_REVISIONS = 1000;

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
  courseIds: string[],
): Promise<unknown[]> {
  const sentRecords = courseIds
    .flatMap((courseId) => store.getRecord(courseId) ?? [])
    .filter(needsUpload)
    .map(markUnacknowledged);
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

/**
 * Uploads every pending course. A 500 may be specific to one course, so the others are still sent
 * and the function resolves with those errors. It rejects at once on any other failure.
 */
export async function pushCourses(
  client: ApiClient,
  store: CourseStore,
  onProgress: (completedCount: number, totalCount: number) => void,
): Promise<unknown[]> {
  const courseIds = store
    .getRecords()
    .filter(needsUpload)
    .map((record) => record.course.id);
  const serverErrors: unknown[] = [];
  let completedCount = 0;
  for (const batch of splitIntoBatches(courseIds, PARALLEL_REQUEST_COUNT)) {
    onProgress(completedCount, courseIds.length);
    for (const error of await pushBatch(client, store, batch)) {
      if (!hasStatus(error, 500)) throw error;
      serverErrors.push(error);
    }
    completedCount += batch.length;
  }
  return serverErrors;
}
