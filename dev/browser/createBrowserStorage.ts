import { delMany, getMany, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from '@/services/storage/Storage';

/** Uses IndexedDB, because AsyncStorage's `localStorage` is too small for a ten-year import. */
export function createBrowserStorage(): KeyValueStorage {
  return {
    getAllKeys: () => keys<string>(),
    async multiGet(rowKeys) {
      const values = await getMany<string>(rowKeys);
      return rowKeys.map((rowKey, index) => [rowKey, values[index] ?? null]);
    },
    setItem: (rowKey, value) => set(rowKey, value),
    multiRemove: (rowKeys) => delMany(rowKeys),
  };
}
