import type { SecureStorage } from '@/services/storage/Storage';

export interface MemorySecureStorage extends SecureStorage {
  items: Map<string, string>;
  /** While locked, every call rejects, as the iOS keychain does before the first unlock. */
  setLocked(isLocked: boolean): void;
}

export function createMemorySecureStorage(): MemorySecureStorage {
  const items = new Map<string, string>();
  let isLocked = false;

  function getUnlockedItems(): Map<string, string> {
    if (isLocked) throw new Error('Secure storage is locked');
    return items;
  }

  return {
    items,
    setLocked: (value) => void (isLocked = value),
    getItem: async (key) => getUnlockedItems().get(key) ?? null,
    setItem: async (key, value) => void getUnlockedItems().set(key, value),
    removeItem: async (key) => void getUnlockedItems().delete(key),
  };
}
