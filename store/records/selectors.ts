import { getMonth, type CalendarDate } from '@/lib/dates/calendarDate';
import { EMPTY_ENTRY_FIELDS } from '@/lib/records/entryFields';
import type {
  DosesByPack,
  EntriesByMonth,
  Entry,
  EntryFields,
  Pack,
  Profile,
} from '@/lib/records/types';
import type { RootState } from '@/store/types';

export function selectProfile(state: RootState): Profile {
  return state.records.profile;
}

export function selectPacks(state: RootState): Record<string, Pack> {
  return state.records.packs;
}

export function selectDosesByPack(state: RootState): DosesByPack {
  return state.records.dosesByPack;
}

/** Includes the empty tombstones of deleted entries. */
export function selectEntriesByMonth(state: RootState): EntriesByMonth {
  return state.records.entriesByMonth;
}

export function selectStoredEntry(state: RootState, date: CalendarDate): Entry | undefined {
  return state.records.entriesByMonth[getMonth(date)]?.[date];
}

export function selectEntry(state: RootState, date: CalendarDate): EntryFields {
  return selectStoredEntry(state, date) ?? EMPTY_ENTRY_FIELDS;
}
