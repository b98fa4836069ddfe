import { AxiosError, type AxiosAdapter } from 'axios';

import type { StorageEntry } from '@/platform/services';

import type { InMemoryServices } from '../../createInMemoryServices';
import { startLibrary, type RunningLibrary } from '../startLibrary';

/** A request on its way to the server, or a response on its way back. */
type Message = {
  direction: 'request' | 'response';
  deliver: () => void;
  /** Makes the client give up. The message itself may still be delivered later. */
  timeOut: () => void;
};

/** Runs the app's sync code on a device whose messages and storage writes wait for the simulation. */
export class SimulatedDevice {
  library!: RunningLibrary;
  messages: Message[] = [];
  /** One element per key, in order, so that a restart can interrupt a batch. */
  storageWrites: (() => void)[] = [];
  private startCount = 0;

  constructor(
    readonly services: InMemoryServices,
    readonly clockSkewMs: number,
  ) {}

  /** Kills the app, if it runs, and starts it. Requests that it had sent may still arrive. */
  async restart(): Promise<void> {
    const { services } = this;
    if (this.startCount > 0) this.library.stop();
    this.startCount += 1;
    this.storageWrites = [];
    const { startCount } = this;
    const isRunning = (): boolean => this.startCount === startCount;

    const setItems = (entries: StorageEntry[]): Promise<void> =>
      this.writeEntries(entries, isRunning);
    this.library = await startLibrary({
      ...services,
      storage: { ...services.storage, setItems, setItem: (key, value) => setItems([[key, value]]) },
      server: { ...services.server, httpAdapter: this.createHttpAdapter(isRunning) },
    });
  }

  hasUnfinishedWrites(): boolean {
    return this.storageWrites.length + this.library.store.status.getState().unsavedIds.length > 0;
  }

  private async writeEntries(entries: StorageEntry[], isRunning: () => boolean): Promise<void> {
    for (const [key, value] of entries) {
      await new Promise((resolve) => {
        if (!isRunning()) return;
        this.storageWrites.push(() => resolve(this.services.storage.setItem(key, value)));
      });
    }
  }

  private createHttpAdapter(isRunning: () => boolean): AxiosAdapter {
    return (config) =>
      new Promise((resolve, reject) => {
        const timeOut = (): void => reject(new AxiosError('timeout', AxiosError.ETIMEDOUT));
        const deliverRequest = (): void => {
          const response = this.services.server.httpAdapter(config);
          // An error response that is dropped has no other handler.
          response.catch(() => undefined);
          this.messages.push({ direction: 'response', deliver: () => resolve(response), timeOut });
        };
        if (isRunning())
          this.messages.push({ direction: 'request', deliver: deliverRequest, timeOut });
      });
  }
}
