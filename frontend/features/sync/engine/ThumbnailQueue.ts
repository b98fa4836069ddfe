import { isBodyRefused } from '@/api/ApiError';
import { putThumbnail } from '@/api/courses';
import type { ApiClient } from '@/api/createApiClient';
import type { Course } from '@/domain/course/types';
import type { CourseRecord } from '@/features/courses/store/courseRecord';
import type { CourseStore } from '@/features/courses/store/CourseStore';
import type { Unsubscribe } from '@/platform/services';

import { findLastEditedRecord } from './findLastEditedRecord';

const CAPTURE_DELAY_MS = 500;
/** A capture occupies the UI thread, so a long queue, as after an import, drains slowly. */
const BACKLOG_CAPTURE_DELAY_MS = 10_000;
const MIN_BACKLOG_SIZE = 10;

export type CaptureThumbnail = (course: Course) => Promise<Uint8Array>;

function needsThumbnail(record: CourseRecord): boolean {
  return record.isThumbnailStale && record.syncState === 'synced' && !record.course.deletedAt;
}

/** Captures and uploads stale thumbnails, one at a time and apart from the sync of courses. */
export class ThumbnailQueue {
  /** Set from a successful sync until `stop`, or until an upload fails. */
  private client: ApiClient | null = null;
  private capture: CaptureThumbnail | null = null;
  private pauseCount = 0;
  private priorityCourseId: string | null = null;
  private isUploading = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly failedCaptureIds = new Set<string>();

  constructor(private readonly store: CourseStore) {}

  /** Call after each successful sync. It also retries whatever has failed. */
  start(client: ApiClient): void {
    this.client = client;
    this.failedCaptureIds.clear();
    this.scheduleUpload(CAPTURE_DELAY_MS);
  }

  stop(): void {
    this.client = null;
    clearTimeout(this.timer);
  }

  registerCapture(capture: CaptureThumbnail): Unsubscribe {
    this.capture = capture;
    this.scheduleUpload(CAPTURE_DELAY_MS);
    return () => {
      this.capture = null;
    };
  }

  /** Starts no capture until the returned function is called. */
  pause(): Unsubscribe {
    this.pauseCount += 1;
    return () => {
      this.pauseCount -= 1;
      this.scheduleUpload(CAPTURE_DELAY_MS);
    };
  }

  /** Until the returned function is called, `courseId` goes first and ignores a pause. */
  prioritizeCourse(courseId: string): Unsubscribe {
    this.priorityCourseId = courseId;
    this.scheduleUpload(CAPTURE_DELAY_MS);
    return () => {
      this.priorityCourseId = null;
    };
  }

  private scheduleUpload(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.client) this.timer = setTimeout(() => void this.uploadNextThumbnail(), delayMs);
  }

  private listQueuedRecords(): CourseRecord[] {
    return this.store
      .getRecords()
      .filter((record) => needsThumbnail(record) && !this.failedCaptureIds.has(record.course.id));
  }

  private findNextRecord(): CourseRecord | undefined {
    const records = this.listQueuedRecords();
    const priorityRecord = records.find(({ course }) => course.id === this.priorityCourseId);
    if (priorityRecord || this.pauseCount > 0) return priorityRecord;
    return findLastEditedRecord(records);
  }

  private async uploadNextThumbnail(): Promise<void> {
    const { client, capture } = this;
    const record = this.findNextRecord();
    if (!client || !capture || !record || this.isUploading) return;

    this.isUploading = true;
    const png = await capture(record.course).catch(() => null);
    if (!png) this.failedCaptureIds.add(record.course.id);
    else if (this.isCurrent(record)) await this.uploadThumbnail(client, record, png);
    this.isUploading = false;
    const hasBacklog = this.listQueuedRecords().length >= MIN_BACKLOG_SIZE;
    this.scheduleUpload(hasBacklog ? BACKLOG_CAPTURE_DELAY_MS : CAPTURE_DELAY_MS);
  }

  private async uploadThumbnail(
    client: ApiClient,
    record: CourseRecord,
    png: Uint8Array,
  ): Promise<void> {
    try {
      await putThumbnail(client, record.course.id, png);
    } catch (error) {
      // A refused picture would be refused again, so its mark is cleared like an accepted one's.
      if (!isBodyRefused(error)) return this.stop();
    }
    const currentRecord = this.store.getRecord(record.course.id);
    if (currentRecord && this.isCurrent(record)) {
      this.store.putRecords([{ ...currentRecord, isThumbnailStale: false }]);
    }
  }

  private isCurrent(record: CourseRecord): boolean {
    return this.store.getRecord(record.course.id)?.revisionId === record.revisionId;
  }
}
