import type { ImportRefusal } from './types';

export class ImportRefusedError extends Error {
  readonly refusal: ImportRefusal;

  constructor(refusal: ImportRefusal) {
    super(`Import refused: ${JSON.stringify(refusal)}`);
    this.name = 'ImportRefusedError';
    this.refusal = refusal;
  }
}
