import { ImportRefusedError } from './ImportRefusedError';

export function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new ImportRefusedError({ code: 'corruptData' });
  }
}
