import type { KeyValueStorage, StorageEntry } from '@/platform/services';

export function createInMemoryStorage(
  storedItems: Map<string, string>,
  isFull: () => boolean,
): KeyValueStorage {
  async function setItems(entries: StorageEntry[]): Promise<void> {
    if (isFull()) throw new Error(`Storage is full: cannot write ${entries.length} entries`);
    entries.forEach(([key, value]) => storedItems.set(key, value));
  }

  return {
    getItem: async (key) => storedItems.get(key) ?? null,
    getItems: async (keys) => keys.map((key) => storedItems.get(key) ?? null),
    setItem: (key, value) => setItems([[key, value]]),
    setItems,
    removeItems: async (keys) => keys.forEach((key) => storedItems.delete(key)),
    listKeys: async (prefix) => [...storedItems.keys()].filter((key) => key.startsWith(prefix)),
  };
}
