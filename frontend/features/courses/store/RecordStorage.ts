import { splitIntoBatches } from '@/domain/arrays/splitIntoBatches';
import type { KeyValueStorage } from '@/platform/services';
import { StorageWriteError } from '@/platform/StorageWriteError';

import type { CourseRecord } from './courseRecord';
import { parseRecord, serializeRecord } from './recordFormat';

const RECORD_PREFIX = 'course/';
const ARCHIVE_PREFIX = 'unreadable/';
const READ_BATCH_SIZE = 250;

/** Reads and writes one user's course records, one key per course. */
export class RecordStorage {
  /** Courses whose key still holds an unreadable value. */
  private readonly unreadableIds = new Set<string>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly createId: () => string,
  ) {}

  async readRecords(): Promise<{ records: CourseRecord[]; unreadableIds: string[] }> {
    const records: CourseRecord[] = [];
    const allKeys = await this.storage.listKeys(RECORD_PREFIX);
    for (const keys of splitIntoBatches(allKeys, READ_BATCH_SIZE)) {
      const values = await this.readValues(keys);
      keys.forEach((key, index) => {
        const courseId = key.slice(RECORD_PREFIX.length);
        const record = parseRecord(courseId, values[index] ?? '');
        if (record) records.push(record);
        else this.unreadableIds.add(courseId);
      });
    }
    return { records, unreadableIds: [...this.unreadableIds] };
  }

  /** Rejects with a StorageWriteError. An unreadable value is archived before it is replaced. */
  async writeRecords(records: CourseRecord[]): Promise<void> {
    if (records.length === 0) return;
    try {
      for (const { course } of records) {
        if (this.unreadableIds.has(course.id)) await this.archiveValue(course.id);
      }
      await this.storage.setItems(
        records.map((record) => [RECORD_PREFIX + record.course.id, serializeRecord(record)]),
      );
    } catch (error) {
      throw new StorageWriteError(records.length, error);
    }
  }

  async archiveUnreadableValues(): Promise<void> {
    for (const courseId of [...this.unreadableIds]) await this.archiveValue(courseId);
  }

  private async archiveValue(courseId: string): Promise<void> {
    const key = RECORD_PREFIX + courseId;
    const value = await this.storage.getItem(key);
    if (value) await this.storage.setItem(`${ARCHIVE_PREFIX}${courseId}/${this.createId()}`, value);
    await this.storage.removeItems([key]);
    this.unreadableIds.delete(courseId);
  }

  private async readValues(keys: string[]): Promise<(string | null)[]> {
    try {
      return await this.storage.getItems(keys);
    } catch {
      // One row that cannot be read fails its whole batch.
      return Promise.all(keys.map((key) => this.storage.getItem(key).catch(() => null)));
    }
  }
}
