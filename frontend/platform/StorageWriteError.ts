/** The device's storage refused a write, usually because it is full. */
export class StorageWriteError extends Error {
  constructor(recordCount: number, cause: unknown) {
    super(`failed to write ${recordCount} course records`, { cause });
    this.name = 'StorageWriteError';
  }
}
