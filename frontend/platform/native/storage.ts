import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../services';

// AsyncStorage rejects an empty array in multiSet and multiRemove.
export const storage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  async getItems(keys) {
    if (keys.length === 0) return [];
    const entries = await AsyncStorage.multiGet(keys);
    return entries.map(([, value]) => value ?? null);
  },
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  async setItems(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async removeItems(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  async listKeys(prefix) {
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix));
  },
};
