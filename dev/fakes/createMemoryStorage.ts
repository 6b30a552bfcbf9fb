import type { KeyValueStorage } from '@/services/storage/Storage';

export interface MemoryStorage extends KeyValueStorage {
  rows: Map<string, string>;
  setReadsFailing(isFailing: boolean): void;
  /** Lets `writeCount` more writes succeed and rejects the rest. `Infinity` ends the fault. */
  failWritesAfter(writeCount: number): void;
}

/** Android cannot read a row that is larger than its cursor window. */
const MAX_ROW_LENGTH = 2 * 1024 * 1024;

export function createMemoryStorage(): MemoryStorage {
  const rows = new Map<string, string>();
  let areReadsFailing = false;
  let remainingWriteCount = Infinity;

  function countWrite(): void {
    if (remainingWriteCount <= 0) throw new Error('Simulated storage write failure');
    remainingWriteCount -= 1;
  }

  return {
    rows,
    setReadsFailing: (isFailing) => void (areReadsFailing = isFailing),
    failWritesAfter: (writeCount) => void (remainingWriteCount = writeCount),
    getAllKeys: async () => [...rows.keys()],
    async multiGet(keys) {
      if (areReadsFailing) throw new Error('Simulated storage read failure');
      return keys.map((key) => [key, rows.get(key) ?? null]);
    },
    async setItem(key, value) {
      if (value.length > MAX_ROW_LENGTH) {
        throw new RangeError(`Row ${key} has length ${value.length}, above ${MAX_ROW_LENGTH}`);
      }
      countWrite();
      rows.set(key, value);
    },
    async multiRemove(keys) {
      countWrite();
      keys.forEach((key) => rows.delete(key));
    },
  };
}
