import type { AuthTokens, KeyValueStorage, TokenStorage } from '../services';

const TOKENS_KEY = 'browser/tokens';

/** A browser has no keychain, so the tokens are stored beside the courses. */
export function createTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    async readTokens() {
      const storedTokens = await storage.getItem(TOKENS_KEY);
      return storedTokens ? (JSON.parse(storedTokens) as AuthTokens) : null;
    },
    writeTokens: (tokens) => storage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
    clearTokens: () => storage.removeItems([TOKENS_KEY]),
  };
}
