import { getMonth } from '@/lib/dates/calendarDate';

import { mergeRecord, type TieWinner } from './mergeRecord';
import { UNWRITTEN_METADATA } from './stampChanges';
import {
  DOSE_FIELD_GROUPS,
  ENTRY_FIELD_GROUPS,
  PACK_FIELD_GROUPS,
  PROFILE_FIELD_GROUPS,
  type TableRecord,
} from './tables';
import type { DosesByPack, EntriesByMonth, Pack, Profile } from './types';

/** All of one user's records. */
export interface Records {
  profile: Profile;
  packs: Record<string, Pack>;
  dosesByPack: DosesByPack;
  entriesByMonth: EntriesByMonth;
}

export const EMPTY_RECORDS: Records = {
  profile: {
    homeTimeZone: 'UTC',
    travelMode: 'local',
    enabledConditions: [],
    ...UNWRITTEN_METADATA,
  },
  packs: {},
  dosesByPack: {},
  entriesByMonth: {},
};

/** Merges `incoming` in order. Every object that does not change keeps its identity. */
export function mergeRecords(
  records: Records,
  incoming: readonly TableRecord[],
  tieWinner: TieWinner,
): Records {
  // Each object is copied at most once per call, so the cost is linear in `incoming`.
  const copies = new Set<object>();
  function setProperty<Target extends object, Key extends keyof Target>(
    target: Target,
    key: Key,
    value: Target[Key],
  ): Target {
    if (target[key] === value) return target;
    const copy = copies.has(target) ? target : { ...target };
    copies.add(copy);
    copy[key] = value;
    return copy;
  }

  function mergeOne(current: Records, { table, payload }: TableRecord): Records {
    switch (table) {
      case 'profile': {
        const profile = mergeRecord(PROFILE_FIELD_GROUPS, current.profile, payload, tieWinner);
        return setProperty(current, 'profile', profile);
      }
      case 'packs': {
        const pack = mergeRecord(PACK_FIELD_GROUPS, current.packs[payload.id], payload, tieWinner);
        return setProperty(current, 'packs', setProperty(current.packs, payload.id, pack));
      }
      case 'doses': {
        const { packId, dayIndex } = payload;
        const doses = current.dosesByPack[packId] ?? {};
        const dose = mergeRecord(DOSE_FIELD_GROUPS, doses[dayIndex], payload, tieWinner);
        const shard = setProperty(doses, dayIndex, dose);
        return setProperty(current, 'dosesByPack', setProperty(current.dosesByPack, packId, shard));
      }
      case 'entries': {
        const month = getMonth(payload.date);
        const entries = current.entriesByMonth[month] ?? {};
        const entry = mergeRecord(ENTRY_FIELD_GROUPS, entries[payload.date], payload, tieWinner);
        const shard = setProperty(entries, payload.date, entry);
        const entriesByMonth = setProperty(current.entriesByMonth, month, shard);
        return setProperty(current, 'entriesByMonth', entriesByMonth);
      }
    }
  }

  return incoming.reduce(mergeOne, records);
}
