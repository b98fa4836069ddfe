import { createStore, get, getMany, promisifyRequest } from 'idb-keyval';

import { createRandomUuid } from '@/domain/course/createRandomUuid';

import type { KeyValueStorage } from '../services';

const OWNER_ID_KEY = 'browser/ownerId';

export type ClaimedStorage = KeyValueStorage & {
  /** Resolves when no write is running, including writes that finished writes have started. */
  waitForWrites: () => Promise<void>;
};

/**
 * Opens IndexedDB and makes every write through an earlier claim fail, in any tab. A suspended tab
 * that resumes before it learns that it lost the tab lock therefore cannot overwrite newer data.
 */
export function claimStorage(): ClaimedStorage {
  const runTransaction = createStore('pawcours', 'entries');
  const ownerId = createRandomUuid();
  const runningWrites = new Set<Promise<void>>();
  let isOwnerIdStored = false;

  function runWrite(applyChanges: (store: IDBObjectStore) => void): Promise<void> {
    const runningWrite = runTransaction('readwrite', async (store) => {
      if (!isOwnerIdStored) {
        store.put(ownerId, OWNER_ID_KEY);
      } else if ((await promisifyRequest(store.get(OWNER_ID_KEY))) !== ownerId) {
        throw new Error(`Storage claim ${ownerId} was replaced by a newer claim`);
      }
      applyChanges(store);
      await promisifyRequest(store.transaction);
      isOwnerIdStored = true;
    });
    runningWrites.add(runningWrite);
    return runningWrite.finally(() => runningWrites.delete(runningWrite));
  }

  // If storage is full, the owner id is stored by the first write that succeeds.
  runWrite(() => undefined).catch(() => undefined);

  return {
    getItem: async (key) => (await get<string>(key, runTransaction)) ?? null,
    async getItems(keys) {
      const values = await getMany<string | undefined>(keys, runTransaction);
      return values.map((value) => value ?? null);
    },
    setItem: (key, value) => runWrite((store) => store.put(value, key)),
    setItems: (entries) =>
      runWrite((store) => entries.forEach(([key, value]) => store.put(value, key))),
    removeItems: (keys) => runWrite((store) => keys.forEach((key) => store.delete(key))),
    async listKeys(prefix) {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const keys = await runTransaction('readonly', (store) =>
        promisifyRequest(store.getAllKeys(range)),
      );
      return keys.map(String);
    },
    async waitForWrites() {
      do {
        await Promise.allSettled(runningWrites);
        await new Promise((resolve) => setTimeout(resolve));
      } while (runningWrites.size > 0);
    },
  };
}
