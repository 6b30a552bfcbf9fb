import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './Storage';

export function createAsyncStorage(): KeyValueStorage {
  return {
    getAllKeys: () => AsyncStorage.getAllKeys(),
    // AsyncStorage's argument check rejects an empty list of keys.
    multiGet: async (keys) => (keys.length === 0 ? [] : AsyncStorage.multiGet(keys)),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    multiRemove: async (keys) => (keys.length === 0 ? undefined : AsyncStorage.multiRemove(keys)),
  };
}
