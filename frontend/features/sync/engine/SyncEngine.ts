import isEqual from 'fast-deep-equal';

import { ApiError } from '@/api/ApiError';
import { listChangedCourses } from '@/api/courses';
import type { ApiClient } from '@/api/createApiClient';
import type { Schemas } from '@/api/types';
import type { CourseStore } from '@/features/courses/store/CourseStore';
import type { KeyValueStorage } from '@/platform/services';

import { pushCourses } from './pushCourses';
import { applyPulledCourse, reconcileVersions } from './recordTransitions';

const CURSOR_KEY = 'syncCursor';
const MAX_PAGE_SIZE = 100;

/** `since` is the last `updatedAt` that a pull received from the database of `databaseEpoch`. */
type Cursor = { databaseEpoch?: string; since?: string };

/** The server does not announce the size of a download. */
export type SyncProgress =
  | { direction: 'upload'; completedCount: number; totalCount: number }
  | { direction: 'download'; completedCount: number };

type Options = {
  client: ApiClient;
  store: CourseStore;
  /** The user's part of the device's storage. */
  storage: KeyValueStorage;
  onProgress?: (progress: SyncProgress) => void;
};

/** Runs the sync protocol for one account. It has no timers: SyncScheduler decides when it runs. */
export class SyncEngine {
  private cursor: Cursor = {};
  /** Null until the cursor has been read. Behind `cursor` while writes fail. */
  private storedCursor: Cursor | null = null;
  private pageSize = MAX_PAGE_SIZE;
  private hasLastSyncSucceeded = false;

  constructor(private readonly options: Options) {}

  /** Pushes, then pulls. Calls must not overlap. It may be interrupted at any point. */
  async sync(): Promise<void> {
    const { client, store, onProgress } = this.options;
    await store.load();
    await store.retryFailedWrites();
    if (!this.storedCursor) await this.loadCursor();
    this.recheckConflicts();

    if (!this.hasLastSyncSucceeded) await this.probeServer();
    this.hasLastSyncSucceeded = false;
    const serverErrors = await pushCourses(client, store, (completedCount, totalCount) =>
      onProgress?.({ direction: 'upload', completedCount, totalCount }),
    );
    await this.pullCourses();
    if (serverErrors.length > 0) throw serverErrors[0];
    this.hasLastSyncSucceeded = true;
  }

  /** An edit can end a conflict, for example by deleting a course that is deleted on the server. */
  private recheckConflicts(): void {
    const { store } = this.options;
    for (const record of store.getRecords()) {
      if (!record.serverCourse) continue;
      store.putRecords(reconcileVersions(record, record.serverCourse, store.createId));
    }
  }

  /**
   * Learns the database epoch before anything is uploaded to it. Offline, this request fails first,
   * so a day of editing adds nothing to `unacknowledgedRevisionIds`.
   */
  private async probeServer(): Promise<void> {
    const page = await listChangedCourses(this.options.client, {
      since: this.cursor.since,
      limit: 1,
    });
    if (page.databaseEpoch !== this.cursor.databaseEpoch) await this.adoptEpoch(page.databaseEpoch);
  }

  private async pullCourses(): Promise<void> {
    const { store, onProgress } = this.options;
    let completedCount = 0;
    for (let hasMore = true; hasMore;) {
      const page = await this.fetchPage();
      if (page.databaseEpoch !== this.cursor.databaseEpoch) {
        await this.adoptEpoch(page.databaseEpoch);
        continue;
      }
      store.putRecords(
        page.courses.flatMap((course) =>
          applyPulledCourse(store.getRecord(course.id), course, store.createId),
        ),
      );
      await this.saveCursor({
        ...this.cursor,
        since: page.courses.at(-1)?.updatedAt ?? this.cursor.since,
      });
      completedCount += page.courses.length;
      hasMore = page.hasMore;
      if (hasMore) onProgress?.({ direction: 'download', completedCount });
    }
  }

  /** Adapts the page size, so that a large library also arrives over a weak signal. */
  private async fetchPage(): Promise<Schemas['CoursePage']> {
    try {
      const page = await listChangedCourses(this.options.client, {
        since: this.cursor.since,
        limit: this.pageSize,
      });
      if (!page.hasMore) this.pageSize = MAX_PAGE_SIZE;
      return page;
    } catch (error) {
      // Android reports a timeout as a network error, so any missing response counts.
      if (error instanceof ApiError && error.status === null) {
        this.pageSize = Math.ceil(this.pageSize / 4);
      }
      throw error;
    }
  }

  /** A database with another epoch may lack any acknowledged write, so all are sent again. */
  private async adoptEpoch(databaseEpoch: string): Promise<void> {
    const { store } = this.options;
    store.putRecords(
      store.getRecords().map((record) => ({ ...record, syncState: 'pending', serverCourse: null })),
    );
    await this.saveCursor({ databaseEpoch });
  }

  private async loadCursor(): Promise<void> {
    const { storage, store } = this.options;
    const storedCursor = await storage
      .getItem(CURSOR_KEY)
      .then((value): Cursor => ({ ...JSON.parse(value ?? '{}') }))
      .catch((): Cursor => ({}));
    this.storedCursor = storedCursor;
    this.cursor = storedCursor;
    // Pulling everything again brings back the server's version of an unreadable record.
    if (store.status.getState().unreadableIds.length > 0) {
      await this.saveCursor({ databaseEpoch: storedCursor.databaseEpoch });
    }
  }

  /** The stored cursor never gets ahead of the stored records. An old one only repeats work. */
  private async saveCursor(cursor: Cursor): Promise<void> {
    const { storage, store } = this.options;
    this.cursor = cursor;
    if (!(await store.waitForWrites()) || isEqual(cursor, this.storedCursor)) return;
    this.storedCursor = await storage.setItem(CURSOR_KEY, JSON.stringify(cursor)).then(
      () => cursor,
      () => this.storedCursor,
    );
  }
}
