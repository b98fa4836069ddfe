import { duplicateCourse } from '@/domain/course/duplicateCourse';
import type { CourseStore } from '@/features/courses/store/CourseStore';

import { createSyncedRecord, extractCourse, rebaseRecord } from './recordTransitions';

export type ConflictChoice = 'mine' | 'server';

/**
 * Keeps the chosen version under `courseId` and the other as a new course whose title ends in
 * `copySuffix`. A copy of a deleted version is deleted too. If the copy cannot be stored, this
 * rejects with a StorageWriteError and the conflict stays.
 */
export async function resolveConflict(
  store: CourseStore,
  courseId: string,
  choice: ConflictChoice,
  copySuffix: string,
): Promise<void> {
  const record = store.getRecord(courseId);
  if (!record?.serverCourse) return;
  const { serverCourse } = record;

  const losingCourse = choice === 'mine' ? extractCourse(serverCourse) : record.course;
  const copy = duplicateCourse(losingCourse, store.createId(), copySuffix);
  await store.addCourses([{ ...copy, deletedAt: losingCourse.deletedAt }]);

  // A pull or an edit during the write may have produced a version that the copy does not hold.
  if (store.getRecord(courseId) !== record)
    return resolveConflict(store, courseId, choice, copySuffix);

  const resolvedRecord =
    choice === 'mine'
      ? rebaseRecord({ ...record, revisionId: store.createId() }, serverCourse)
      : createSyncedRecord(serverCourse);
  store.putRecords([resolvedRecord], { isEdit: true });
}
