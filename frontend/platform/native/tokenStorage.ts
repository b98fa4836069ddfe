import * as SecureStore from 'expo-secure-store';

import type { AuthTokens, TokenStorage } from '../services';

const TOKENS_KEY = 'pawcours.tokens';

// A sync that is running when the screen locks must still be able to store a renewed token.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  async readTokens() {
    const storedTokens = await SecureStore.getItemAsync(TOKENS_KEY, OPTIONS);
    return storedTokens ? (JSON.parse(storedTokens) as AuthTokens) : null;
  },
  writeTokens: (tokens) => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
  clearTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS),
};
