import { createMigrate, type MigrationManifest } from 'redux-persist';

import type { StoredState } from './shards';

export const STORAGE_VERSION = 1;

/**
 * The migration under key n converts format n - 1 to format n. Each must be idempotent, because
 * a crash can leave rows of both formats. A slice that only gains a key needs no migration.
 */
const MIGRATIONS: MigrationManifest = {};

export async function migrateStoredState(state: StoredState): Promise<StoredState> {
  // A crash during the first write leaves no version row.
  const storedVersion = state._persist?.version ?? STORAGE_VERSION;
  if (storedVersion > STORAGE_VERSION) {
    throw new RangeError(`Stored format ${storedVersion} is newer than ${STORAGE_VERSION}`);
  }
  return (await createMigrate(MIGRATIONS)(state, STORAGE_VERSION)) as StoredState;
}
