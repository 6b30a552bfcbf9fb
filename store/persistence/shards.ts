import isEqual from 'fast-deep-equal';
import type { PersistState } from 'redux-persist';

import { EMPTY_RECORDS, type Records } from '@/lib/records/mergeRecords';
import type { OutboxItem } from '@/store/outbox/OutboxItem';

/** The persisted slices, without their `transient` keys. Any other slice is one row. */
export interface StoredState {
  _persist: PersistState;
  session?: { user: unknown };
  outbox: { items: OutboxItem[] };
  records: Records;
}

/**
 * A row's name is `<group>/<key>`. The groups are in write order: the owner before her data, the
 * outbox before the records that it can restore, and the records before the cursor in `slices`.
 */
const GROUP_NAMES = ['owner', 'outbox', 'profile', 'packs', 'doses', 'entries', 'slices'] as const;
const OUTBOX_SHARD_SIZE = 20;

export type Shards = Record<(typeof GROUP_NAMES)[number], Record<string, unknown>>;

export function createEmptyShards(): Shards {
  return { owner: {}, outbox: {}, profile: {}, packs: {}, doses: {}, entries: {}, slices: {} };
}

function splitOutbox(items: OutboxItem[]): Record<string, OutboxItem[]> {
  const shards: Record<string, OutboxItem[]> = {};
  for (const item of items) {
    (shards[Math.floor(item.sequence / OUTBOX_SHARD_SIZE)] ??= []).push(item);
  }
  return shards;
}

/** A state without a user has no shards, so nothing is stored while signed out. */
export function splitState({ session, outbox, records, ...slices }: StoredState): Shards {
  if (!session?.user) return createEmptyShards();
  return {
    owner: { session },
    outbox: splitOutbox(outbox.items),
    profile: { profile: records.profile },
    packs: records.packs,
    doses: records.dosesByPack,
    entries: records.entriesByMonth,
    slices,
  };
}

export function joinShards(shards: Shards): StoredState {
  return {
    ...shards.slices,
    ...shards.owner,
    // Integer keys enumerate in ascending order, which is the queue's order.
    outbox: { items: Object.values(shards.outbox).flat() },
    records: {
      profile: shards.profile.profile ?? EMPTY_RECORDS.profile,
      packs: shards.packs,
      dosesByPack: shards.doses,
      entriesByMonth: shards.entries,
    },
  } as StoredState;
}

function parseRowName(rowName: string): { groupName: keyof Shards; key: string } {
  const [groupName, key] = rowName.split('/') as [keyof Shards, string];
  if (!GROUP_NAMES.includes(groupName)) throw new Error(`Row ${rowName} has an unknown group`);
  return { groupName, key };
}

export function groupRows(rows: Map<string, unknown>): Shards {
  const shards = createEmptyShards();
  for (const [rowName, value] of rows) {
    const { groupName, key } = parseRowName(rowName);
    shards[groupName][key] = value;
  }
  return shards;
}

/** Returns the rows that differ. The value of a removed row is undefined. */
export function listChangedRows(previous: Shards, next: Shards): [string, unknown][] {
  const rows: [string, unknown][] = [];
  for (const groupName of GROUP_NAMES) {
    const previousGroup = previous[groupName];
    const nextGroup = next[groupName];
    if (previousGroup === nextGroup) continue;
    for (const key in nextGroup) {
      const value = nextGroup[key];
      const previousValue = previousGroup[key];
      if (previousValue === value) continue;
      if (!isEqual(previousValue, value)) rows.push([`${groupName}/${key}`, value]);
    }
    for (const key in previousGroup) {
      if (nextGroup[key] === undefined) rows.push([`${groupName}/${key}`, undefined]);
    }
  }
  return rows;
}

/** The format version goes last, so that an interrupted migration runs again. */
function getWriteRank(rowName: string): number {
  const { groupName, key } = parseRowName(rowName);
  return key === '_persist' ? GROUP_NAMES.length : GROUP_NAMES.indexOf(groupName);
}

export function sortInWriteOrder(rows: Map<string, unknown>): [string, unknown][] {
  return [...rows].sort(([left], [right]) => getWriteRank(left) - getWriteRank(right));
}
