import { getBackoffDelayMs } from '@/store/getBackoffDelayMs';

import type { EncryptedRows } from './createEncryptedRows';
import {
  createEmptyShards,
  groupRows,
  joinShards,
  listChangedRows,
  sortInWriteOrder,
  splitState,
  type StoredState,
} from './shards';

/** A redux-persist storage engine that takes the state unserialized and writes changed rows. */
export interface ShardedStorage {
  getItem(): Promise<StoredState | undefined>;
  /** Never rejects: a failed write is reported and retried. */
  setItem(key: string, state: StoredState): Promise<void>;
  removeItem(): Promise<void>;
  /** Writes the pending rows now. Rejects when a write fails. */
  flush(): Promise<void>;
  /** Drops the pending rows and ignores later writes. */
  close(): void;
}

export function createShardedStorage(
  rows: EncryptedRows,
  onWriteStatusChange: (hasFailed: boolean) => void,
): ShardedStorage {
  let latestShards = createEmptyShards();
  const pendingRows = new Map<string, unknown>();
  let lastOperation: Promise<unknown> = Promise.resolve();
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  function setFailureCount(count: number): void {
    clearTimeout(retryTimer);
    if (isClosed) return;
    const hadFailed = failureCount > 0;
    const hasFailed = count > 0;
    failureCount = count;
    if (hasFailed) retryTimer = setTimeout(flushWithoutRejecting, getBackoffDelayMs(count));
    if (hasFailed !== hadFailed) onWriteStatusChange(hasFailed);
  }

  async function writePendingRows(): Promise<void> {
    try {
      // The sorted copy is one consistent state; rows that change meanwhile stay pending.
      for (const [rowName, value] of sortInWriteOrder(pendingRows)) {
        // A wipe or a close has dropped the pending rows.
        if (!pendingRows.has(rowName)) break;
        await (value === undefined ? rows.remove(rowName) : rows.write(rowName, value));
        if (pendingRows.get(rowName) === value) pendingRows.delete(rowName);
      }
    } catch (error) {
      setFailureCount(failureCount + 1);
      throw error;
    }
    setFailureCount(0);
  }

  function flush(): Promise<void> {
    return runExclusively(writePendingRows);
  }

  function flushWithoutRejecting(): Promise<void> {
    return flush().catch(() => undefined);
  }

  return {
    flush,

    getItem: () =>
      runExclusively(async () => {
        const storedRows = await rows.readAll();
        latestShards = groupRows(storedRows);
        return storedRows.size === 0 ? undefined : joinShards(latestShards);
      }),

    async setItem(_key, state) {
      if (isClosed) return;
      const shards = splitState(state);
      for (const [name, value] of listChangedRows(latestShards, shards)) {
        pendingRows.set(name, value);
      }
      latestShards = shards;
      if (pendingRows.size > 0) await flushWithoutRejecting();
    },

    removeItem() {
      latestShards = createEmptyShards();
      pendingRows.clear();
      return runExclusively(() => {
        setFailureCount(0);
        return rows.erase();
      });
    },

    close() {
      isClosed = true;
      pendingRows.clear();
      clearTimeout(retryTimer);
    },
  };
}
