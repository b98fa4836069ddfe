import type { Clipboard } from '../services';

/** Both methods reject if the user denies access, or if the page is served over plain HTTP. */
export const clipboard: Clipboard = {
  readText: async () => navigator.clipboard.readText(),
  writeText: async (text) => navigator.clipboard.writeText(text),
};
