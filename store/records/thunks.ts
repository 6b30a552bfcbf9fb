import type { CalendarDate } from '@/lib/dates/calendarDate';
import { createEntryTombstone } from '@/lib/records/createEntryTombstone';
import { EMPTY_ENTRY_FIELDS } from '@/lib/records/entryFields';
import { getDoseId, getEntryId } from '@/lib/records/ids';
import {
  getWriteTimestamp,
  stampChanges,
  UNWRITTEN_METADATA,
  type WriteOrigin,
} from '@/lib/records/stampChanges';
import {
  DOSE_FIELD_GROUPS,
  ENTRY_FIELD_GROUPS,
  PACK_FIELD_GROUPS,
  PROFILE_FIELD_GROUPS,
  type TableRecord,
} from '@/lib/records/tables';
import type {
  Dose,
  DoseFields,
  Entry,
  EntryFields,
  Pack,
  PackFields,
  Profile,
  ProfileFields,
} from '@/lib/records/types';
import { selectUser } from '@/store/session/selectors';
import type { AppThunk } from '@/store/types';

import { recordsWritten, type RecordWrite } from './actions';
import { selectDosesByPack, selectPacks, selectProfile, selectStoredEntry } from './selectors';

export interface EntryChanges {
  date: CalendarDate;
  changes: Partial<EntryFields>;
}

export type DoseChanges = DoseFields & Pick<Dose, 'packId' | 'dayIndex'>;

/** Ignores a write without a user, such as a pending autosave that runs after sign-out. */
function writeRecords(records: TableRecord[], op: RecordWrite['op'] = 'upsert'): AppThunk {
  return (dispatch, getState, { createUuid }) => {
    if (records.length === 0 || selectUser(getState()) === null) return;
    dispatch(recordsWritten(records.map((record) => ({ ...record, id: createUuid(), op }))));
  };
}

/** Saves any number of entries in one action. */
export function saveEntries(items: EntryChanges[], origin: WriteOrigin = 'user'): AppThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const user = selectUser(state);
    if (user === null) return;

    const context = { now: clock.getNow(), origin };
    const changedEntries = new Map<CalendarDate, Entry>();
    for (const { date, changes } of items) {
      const stored = changedEntries.get(date) ??
        selectStoredEntry(state, date) ?? {
          id: getEntryId(user.id, date),
          date,
          ...EMPTY_ENTRY_FIELDS,
          ...UNWRITTEN_METADATA,
        };
      const entry = stampChanges(ENTRY_FIELD_GROUPS, stored, changes, context);
      if (entry !== null) changedEntries.set(date, entry);
    }
    const entries = [...changedEntries.values()];
    dispatch(writeRecords(entries.map((payload) => ({ table: 'entries', payload }))));
  };
}

export function saveEntry(
  date: CalendarDate,
  changes: Partial<EntryFields>,
  origin: WriteOrigin = 'user',
): AppThunk {
  return saveEntries([{ date, changes }], origin);
}

export function deleteEntry(date: CalendarDate): AppThunk {
  return (dispatch, getState, { clock }) => {
    const stored = selectStoredEntry(getState(), date);
    if (stored === undefined) return;
    const deletedAt = getWriteTimestamp(stored.updatedAt, { now: clock.getNow(), origin: 'user' });
    const payload = createEntryTombstone(stored, deletedAt);
    dispatch(writeRecords([{ table: 'entries', payload }], 'delete'));
  };
}

/** Saves any number of doses in one action. */
export function saveDoses(items: DoseChanges[], origin: WriteOrigin = 'user'): AppThunk {
  return (dispatch, getState, { clock }) => {
    const dosesByPack = selectDosesByPack(getState());
    const context = { now: clock.getNow(), origin };
    const changedDoses = new Map<string, Dose>();
    for (const { packId, dayIndex, ...fields } of items) {
      const key = `${packId}/${dayIndex}`;
      const stored = changedDoses.get(key) ??
        dosesByPack[packId]?.[dayIndex] ?? {
          id: getDoseId(packId, dayIndex),
          packId,
          dayIndex,
          ...UNWRITTEN_METADATA,
        };
      const dose = stampChanges(DOSE_FIELD_GROUPS, stored, fields, context);
      if (dose !== null) changedDoses.set(key, dose as Dose);
    }
    const doses = [...changedDoses.values()];
    dispatch(writeRecords(doses.map((payload) => ({ table: 'doses', payload }))));
  };
}

export function saveDose(changes: DoseChanges, origin: WriteOrigin = 'user'): AppThunk {
  return saveDoses([changes], origin);
}

/** `changes` must hold every field when no pack is stored under `id`. */
export function savePack(
  id: string,
  changes: Partial<PackFields>,
  origin: WriteOrigin = 'user',
): AppThunk {
  return (dispatch, getState, { clock }) => {
    const stored = selectPacks(getState())[id] ?? { id, ...UNWRITTEN_METADATA };
    const pack = stampChanges(PACK_FIELD_GROUPS, stored, changes, { now: clock.getNow(), origin });
    if (pack === null) return;
    const missingNames = Object.keys(PACK_FIELD_GROUPS).filter((name) => !(name in pack));
    if (missingNames.length > 0) {
      throw new TypeError(`changes for new pack ${id} must include ${missingNames.join(', ')}`);
    }
    dispatch(writeRecords([{ table: 'packs', payload: pack as Pack }]));
  };
}

export function saveProfile(
  changes: Partial<ProfileFields>,
  origin: WriteOrigin = 'user',
): AppThunk {
  return (dispatch, getState, { clock }) => {
    const profile = selectProfile(getState());
    // An unwritten homeTimeZone is a placeholder, so saving the same value must still stamp it.
    const { homeTimeZone, ...otherFields } = profile;
    const stored = 'homeTimeZone' in profile.fieldUpdatedAt ? profile : otherFields;
    const context = { now: clock.getNow(), origin };
    const stamped = stampChanges(PROFILE_FIELD_GROUPS, stored, changes, context);
    if (stamped === null) return;
    const payload: Profile = { homeTimeZone, ...stamped };
    dispatch(writeRecords([{ table: 'profile', payload }]));
  };
}
