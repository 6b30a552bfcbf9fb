import type { SecureStorage } from '@/services/storage/Storage';

const KEY_PREFIX = 'secureStorage:';

/** A browser has no keychain. This keeps secrets in plain `localStorage`, for the preview only. */
export function createBrowserSecureStorage(): SecureStorage {
  return {
    getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
    removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
  };
}
