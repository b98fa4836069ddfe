import { createStore } from 'zustand/vanilla';

import type { Account } from '@/features/auth/session/Session';
import type { CourseStore } from '@/features/courses/store/CourseStore';
import type { Services, Unsubscribe } from '@/platform/services';

import { LiveUpdates } from './LiveUpdates';
import { needsUpload } from './pushCourses';
import { SyncEngine, type SyncProgress } from './SyncEngine';
import { SyncScheduler } from './SyncScheduler';
import { ThumbnailQueue } from './ThumbnailQueue';

export type SyncStatus = {
  isOnline: boolean;
  isSyncing: boolean;
  /** True until the first sync after the app's start has ended, in success or failure. */
  isAwaitingFirstSync: boolean;
  progress: SyncProgress | null;
  /** Why the last sync failed, or null. */
  error: unknown;
};

type StartOptions = {
  account: Account;
  services: Pick<Services, 'server' | 'connectivity'>;
  subscribeToForeground: (listener: (isForeground: boolean) => void) => Unsubscribe;
  syncPreferences: () => Promise<void>;
};

/** Connects one user's course store to the sync engine, its triggers and the thumbnail queue. */
export class LibrarySync {
  readonly status = createStore<SyncStatus>(() => ({
    isOnline: true,
    isSyncing: false,
    isAwaitingFirstSync: true,
    progress: null,
    error: null,
  }));
  readonly thumbnailQueue: ThumbnailQueue;
  private syncEverything: (() => Promise<boolean>) | null = null;

  constructor(readonly store: CourseStore) {
    this.thumbnailQueue = new ThumbnailQueue(store);
  }

  /** Syncs now and on every trigger. The returned function stops all timers and the socket. */
  start({ account, services, subscribeToForeground, syncPreferences }: StartOptions): Unsubscribe {
    const engine = new SyncEngine({
      ...account,
      store: this.store,
      onProgress: (progress) => this.status.setState({ progress }),
    });
    const scheduler: SyncScheduler = new SyncScheduler(async () => {
      if (!(await this.runEngine(engine)) || this.syncEverything !== syncEverything) return false;
      // A restored backup makes courses pending without an edit.
      if (!scheduler.hasScheduledSync() && this.store.getRecords().some(needsUpload)) {
        scheduler.requestDebouncedSync();
      }
      this.thumbnailQueue.start(account.client);
      return this.store.waitForWrites();
    });
    const liveUpdates = new LiveUpdates({
      server: services.server,
      client: account.client,
      onConnected: () => void syncEverything(),
      onChanged: () => void scheduler.requestSync(),
    });

    function syncEverything(): Promise<boolean> {
      void syncPreferences();
      return scheduler.requestSync();
    }

    function reconnect(): void {
      liveUpdates.connect();
      void syncEverything();
    }

    const subscriptions = [
      this.store.subscribe(({ isEdit }) => {
        if (isEdit) scheduler.requestDebouncedSync();
      }),
      // Requests are also tried while offline, because the system's report can be wrong.
      services.connectivity.subscribe((isOnline) => {
        if (isOnline && !this.status.getState().isOnline) {
          this.status.setState({ error: null });
          reconnect();
        }
        this.status.setState({ isOnline });
      }),
      subscribeToForeground((isForeground) => {
        if (isForeground) reconnect();
        // A phone suspends timers in the background, so a scheduled sync runs now.
        else if (scheduler.hasScheduledSync()) void scheduler.requestSync();
      }),
    ];
    this.syncEverything = syncEverything;
    // An expired sign-in leaves its last error behind.
    this.status.setState({ error: null });
    reconnect();

    return () => {
      this.syncEverything = null;
      for (const unsubscribe of subscriptions) unsubscribe();
      scheduler.stop();
      liveUpdates.disconnect();
      this.thumbnailQueue.stop();
    };
  }

  /** A sync that the user asks for. It also resends refused courses. Resolves with its success. */
  syncNow = async (): Promise<boolean> => {
    const refusedRecords = this.store.getRecords().filter((record) => record.refusal);
    this.store.putRecords(refusedRecords.map((record) => ({ ...record, refusal: null })));
    return (await this.syncEverything?.()) ?? false;
  };

  private async runEngine(engine: SyncEngine): Promise<boolean> {
    this.status.setState({ isSyncing: true });
    const error = await engine.sync().then(
      () => null,
      (reason: unknown) => reason,
    );
    this.status.setState({ isSyncing: false, isAwaitingFirstSync: false, progress: null, error });
    return error === null;
  }
}
