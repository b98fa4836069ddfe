import { calculateRetryDelayMs } from '@/api/calculateRetryDelayMs';

const EDIT_DEBOUNCE_MS = 1_000;

/** Runs one sync at a time, merges the requests that arrive during one, and retries failures. */
export class SyncScheduler {
  private lastRun: Promise<boolean> = Promise.resolve(true);
  private queuedRun: Promise<boolean> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStopped = false;

  /** `sync` resolves with false if it should be retried, and never rejects. */
  constructor(private readonly sync: () => Promise<boolean>) {}

  /** Resolves with the result of a sync that starts after this call. */
  requestSync(): Promise<boolean> {
    this.queuedRun ??= this.lastRun.then(() => this.runSync());
    this.lastRun = this.queuedRun;
    return this.queuedRun;
  }

  /** Requests a sync once no further call has come for a second. */
  requestDebouncedSync(): void {
    this.startTimer(EDIT_DEBOUNCE_MS);
  }

  hasScheduledSync(): boolean {
    return this.timer !== undefined || this.queuedRun !== null;
  }

  stop(): void {
    this.isStopped = true;
    this.clearTimer();
  }

  private async runSync(): Promise<boolean> {
    this.queuedRun = null;
    if (this.isStopped) return false;
    this.clearTimer();
    const hasSucceeded = await this.sync();
    this.failureCount = hasSucceeded ? 0 : this.failureCount + 1;
    if (!hasSucceeded && !this.hasScheduledSync()) {
      this.startTimer(calculateRetryDelayMs(this.failureCount));
    }
    return hasSucceeded;
  }

  private startTimer(delayMs: number): void {
    this.clearTimer();
    if (!this.isStopped) this.timer = setTimeout(() => void this.requestSync(), delayMs);
  }

  private clearTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }
}
