import { createStore } from 'zustand/vanilla';

import { splitIntoBatches } from '@/domain/arrays/splitIntoBatches';
import type { Course } from '@/domain/course/types';
import type { KeyValueStorage, Unsubscribe } from '@/platform/services';

import { createRecord, editRecord, type CourseRecord } from './courseRecord';
import { RecordStorage } from './RecordStorage';
import { RecordWriteQueue } from './RecordWriteQueue';

const ADD_BATCH_SIZE = 100;

type StorageStatus = {
  loadState: 'loading' | 'loaded' | 'failed';
  /** Courses whose latest record is in memory only, because its write failed. */
  unsavedIds: string[];
  /** Courses whose stored record could not be read at start-up. */
  unreadableIds: string[];
};

/** `isEdit` is true for a change by the user, which needs a sync. */
type Change = { isEdit: boolean };

/**
 * One user's courses. Memory is updated synchronously and storage follows. Saving a course does no
 * work that grows with the library. The arrow functions are the actions that screens destructure.
 */
export class CourseStore {
  readonly status = createStore<StorageStatus>(() => ({
    loadState: 'loading',
    unsavedIds: [],
    unreadableIds: [],
  }));
  private readonly recordsById = new Map<string, CourseRecord>();
  private readonly listeners = new Set<(change: Change) => void>();
  private readonly recordStorage: RecordStorage;
  private readonly writeQueue: RecordWriteQueue;
  private cachedRecords: CourseRecord[] | null = null;

  constructor(
    storage: KeyValueStorage,
    readonly createId: () => string,
  ) {
    this.recordStorage = new RecordStorage(storage, createId);
    this.writeQueue = new RecordWriteQueue(this.recordStorage, (unsavedIds) =>
      this.status.setState({ unsavedIds }),
    );
  }

  /** Reads the stored records, unless an earlier call has succeeded. */
  load(): Promise<void> {
    return this.writeQueue.enqueueTask(async () => {
      if (this.status.getState().loadState === 'loaded') return;
      try {
        const { records, unreadableIds } = await this.recordStorage.readRecords();
        const missingRecords = records.filter(({ course }) => !this.recordsById.has(course.id));
        this.publishRecords(missingRecords, { isEdit: false });
        this.status.setState({ loadState: 'loaded', unreadableIds });
      } catch (error) {
        this.status.setState({ loadState: 'failed' });
        throw error;
      }
    });
  }

  subscribe = (listener: (change: Change) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  getRecord = (courseId: string): CourseRecord | undefined => this.recordsById.get(courseId);

  /** Includes deleted courses. Returns the same array until a record changes. */
  getRecords = (): CourseRecord[] => (this.cachedRecords ??= [...this.recordsById.values()]);

  /** Creates or edits a course. The returned course keeps its identity through its own sync. */
  saveCourse = (course: Course): Course => {
    const storedCourse = { ...course, editedAt: new Date().toISOString() };
    const record = this.getRecord(course.id);
    const revisionId = this.createId();
    this.putRecords(
      [
        record
          ? editRecord(record, storedCourse, revisionId)
          : createRecord(storedCourse, revisionId),
      ],
      { isEdit: true },
    );
    return storedCourse;
  };

  /**
   * Adds courses batch by batch, each only once it is stored. If storage fails, it rejects with a
   * StorageWriteError and earlier batches stay. A course whose id exists is skipped.
   */
  addCourses = async (
    courses: Course[],
    onProgress?: (addedCount: number) => void,
  ): Promise<void> => {
    const now = new Date().toISOString();
    let addedCount = 0;
    for (const batch of splitIntoBatches(courses, ADD_BATCH_SIZE)) {
      const records = batch
        .filter((course) => !this.recordsById.has(course.id))
        .map((course) =>
          createRecord({ ...course, editedAt: course.editedAt ?? now }, this.createId()),
        );
      await this.writeQueue.enqueueTask(() => this.recordStorage.writeRecords(records));
      this.publishRecords(records, { isEdit: true });
      addedCount += batch.length;
      onProgress?.(addedCount);
    }
  };

  deleteCourse = (courseId: string): void => this.setDeletedAt(courseId, new Date().toISOString());

  restoreCourse = (courseId: string): void => this.setDeletedAt(courseId, null);

  /** Not an edit: the course keeps its sync state, and `setNo` is uploaded with the next edit. */
  setActiveSet = (courseId: string, setNo: number): Course | undefined => {
    const record = this.getRecord(courseId);
    if (!record || record.course.activeSet === setNo) return record?.course;
    const course = { ...record.course, activeSet: setNo };
    this.putRecords([{ ...record, course }]);
    return course;
  };

  /** Stops reporting the unreadable records. Their values move to archive keys. */
  dismissUnreadableRecords = async (): Promise<void> => {
    this.status.setState({ unreadableIds: [] });
    // A value that cannot be archived stays in place and is reported again at the next start.
    await this.writeQueue
      .enqueueTask(() => this.recordStorage.archiveUnreadableValues())
      .catch(() => undefined);
  };

  /** Each of `records` must derive from the current record, with no `await` in between. */
  putRecords(records: CourseRecord[], change: Change = { isEdit: false }): void {
    const changedRecords = records.filter((record) => record !== this.getRecord(record.course.id));
    if (changedRecords.length === 0) return;
    this.writeQueue.enqueueRecords(changedRecords);
    this.publishRecords(changedRecords, change);
  }

  /** Resolves with true once every change so far is in storage, or false if a write failed. */
  waitForWrites(): Promise<boolean> {
    return this.writeQueue.waitForWrites();
  }

  retryFailedWrites(): Promise<void> {
    return this.writeQueue.retryFailedWrites();
  }

  private setDeletedAt(courseId: string, deletedAt: string | null): void {
    const record = this.getRecord(courseId);
    if (record) this.saveCourse({ ...record.course, deletedAt });
  }

  private publishRecords(records: CourseRecord[], change: Change): void {
    for (const record of records) this.recordsById.set(record.course.id, record);
    this.cachedRecords = null;
    for (const listener of [...this.listeners]) listener(change);
  }
}
