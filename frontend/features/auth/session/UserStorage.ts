import type { KeyValueStorage, StorageEntry } from '@/platform/services';

/** The part of `storage` under `user/<userId>/`. Keys are passed and returned without that prefix. */
export class UserStorage implements KeyValueStorage {
  private readonly prefix: string;
  private isErased = false;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.prefix = `user/${userId}/`;
  }

  getItem(key: string): Promise<string | null> {
    return this.storage.getItem(this.prefix + key);
  }

  getItems(keys: string[]): Promise<(string | null)[]> {
    return this.storage.getItems(keys.map((key) => this.prefix + key));
  }

  setItem(key: string, value: string): Promise<void> {
    return this.setItems([[key, value]]);
  }

  async setItems(entries: StorageEntry[]): Promise<void> {
    if (this.isErased) return;
    await this.storage.setItems(entries.map(([key, value]) => [this.prefix + key, value]));
  }

  removeItems(keys: string[]): Promise<void> {
    return this.storage.removeItems(keys.map((key) => this.prefix + key));
  }

  async listKeys(prefix: string): Promise<string[]> {
    const keys = await this.storage.listKeys(this.prefix + prefix);
    return keys.map((key) => key.slice(this.prefix.length));
  }

  /** Removes every key and ignores later writes, so that a queued write cannot restore one. */
  async erase(): Promise<void> {
    this.isErased = true;
    await this.removeItems(await this.listKeys(''));
  }
}
