import type { CourseRecord } from './courseRecord';
import type { RecordStorage } from './RecordStorage';

/** A full device fails every write, so a retry gives up after this many failures. */
const MAX_FAILURES_PER_RETRY = 10;

/** `Map.set` alone would keep the position of the course's previous record. */
function appendRecord(recordsById: Map<string, CourseRecord>, record: CourseRecord): void {
  recordsById.delete(record.course.id);
  recordsById.set(record.course.id, record);
}

/** Writes records in order, keeps only the latest per course, and remembers failed writes. */
export class RecordWriteQueue {
  private readonly queuedRecords = new Map<string, CourseRecord>();
  private readonly failedRecords = new Map<string, CourseRecord>();
  private lastTask: Promise<void> = Promise.resolve();

  constructor(
    private readonly recordStorage: RecordStorage,
    private readonly onFailuresChanged: (courseIds: string[]) => void,
  ) {}

  enqueueRecords(records: CourseRecord[]): void {
    for (const record of records) appendRecord(this.queuedRecords, record);
    void this.enqueueTask(() => this.writeQueuedRecords());
  }

  /** Runs `task` after every write that is already queued, and before every later one. */
  enqueueTask(task: () => Promise<void>): Promise<void> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  /** Resolves with true once every record queued so far is stored, or false if one failed. */
  async waitForWrites(): Promise<boolean> {
    await this.lastTask;
    return this.failedRecords.size === 0;
  }

  /** Writes one record at a time, so that one that always fails does not block the others. */
  retryFailedWrites(): Promise<void> {
    return this.enqueueTask(async () => {
      let failureCount = 0;
      for (const record of [...this.failedRecords.values()]) {
        if (!(await this.writeRecords([record]))) failureCount += 1;
        if (failureCount === MAX_FAILURES_PER_RETRY) break;
      }
    });
  }

  private async writeQueuedRecords(): Promise<void> {
    const records = [...this.queuedRecords.values()];
    this.queuedRecords.clear();
    await this.writeRecords(records);
  }

  private async writeRecords(records: CourseRecord[]): Promise<boolean> {
    const previousFailureCount = this.failedRecords.size;
    const isWritten = await this.recordStorage.writeRecords(records).then(
      () => true,
      () => false,
    );
    for (const record of records) {
      if (isWritten) this.failedRecords.delete(record.course.id);
      else appendRecord(this.failedRecords, record);
    }
    if (this.failedRecords.size !== previousFailureCount) {
      this.onFailuresChanged([...this.failedRecords.keys()]);
    }
    return isWritten;
  }
}
