import type { AccountSeed } from '@/dev/demo/createSeededAccount';
import { buildPack, buildPillData, type PackOptions } from '@/dev/testing/buildPack';
import type { PillData } from '@/lib/pill/types';
import type { SyncMetadata } from '@/lib/records/types';

import { DEFAULT_TIME_ZONE } from './environment';

/** A pack from January 1, so that the default day of the scenes is its day 12. */
export function buildScenePillData(options: PackOptions = {}): PillData {
  return buildPillData([
    buildPack({ startDate: '2027-01-01', timeZone: DEFAULT_TIME_ZONE, ...options }),
  ]);
}

/** The server writes only the fields that `fieldUpdatedAt` lists, unless it is absent. */
function omitFieldTimestamps<Value extends SyncMetadata>(record: Value): Value {
  return { ...record, fieldUpdatedAt: undefined };
}

export function toAccountSeed({ packs, dosesByPack }: PillData): Partial<AccountSeed> {
  return {
    packs: Object.values(packs).map(omitFieldTimestamps),
    doses: Object.values(dosesByPack)
      .flatMap((doses) => Object.values(doses))
      .map(omitFieldTimestamps),
  };
}
