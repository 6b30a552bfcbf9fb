import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from './Storage';

export function createSecureStorage(): SecureStorage {
  // Notification actions run while the phone is locked. The items stay out of other devices'
  // restored backups, like the AsyncStorage rows that they protect.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getItem: (key) => SecureStore.getItemAsync(key, options),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
    removeItem: (key) => SecureStore.deleteItemAsync(key, options),
  };
}
