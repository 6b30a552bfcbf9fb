import { toTimestamp } from '@/lib/dates/timeZone';
import { EMPTY_ENTRY_FIELDS } from '@/lib/records/entryFields';
import { mergeRecord } from '@/lib/records/mergeRecord';
import { EMPTY_RECORDS } from '@/lib/records/mergeRecords';
import {
  DOSE_FIELD_GROUPS,
  ENTRY_FIELD_GROUPS,
  PACK_FIELD_GROUPS,
  PROFILE_FIELD_GROUPS,
  type TableRecord,
} from '@/lib/records/tables';
import type { Profile, SyncMetadata } from '@/lib/records/types';

export type Table = TableRecord['table'];
export type RecordInput = Partial<SyncMetadata> & { updatedAt: string };
type StoredRecord = Record<string, unknown> & SyncMetadata;

/** The field groups of each table, and the defaults of its optional fields. */
const TABLES: Record<Table, { groups: Record<string, string[]>; defaults: object }> = {
  profile: { groups: PROFILE_FIELD_GROUPS, defaults: EMPTY_RECORDS.profile },
  entries: { groups: ENTRY_FIELD_GROUPS, defaults: EMPTY_ENTRY_FIELDS },
  doses: { groups: DOSE_FIELD_GROUPS, defaults: { takenAt: null, source: 'manual' } },
  packs: {
    groups: PACK_FIELD_GROUPS,
    defaults: {
      scheduleSegments: [],
      trackingStartDate: null,
      endDate: null,
      previousPackId: null,
      previousDueAt: null,
      startedAt: null,
    },
  },
};

/** One user's records, in the order of their last change. */
export interface RecordLog {
  findRecord(table: Table, id: string): StoredRecord | undefined;
  getProfile(): Profile;
  /** Merges `input` and returns the stored result. The profile's `id` is ''. */
  saveRecord(table: Table, id: string, input: RecordInput): StoredRecord;
  getChangesPage(since: number, pageSize: number): object;
}

export function createRecordLog(): RecordLog {
  const rows = new Map<string, { table: Table; sequence: number; record: StoredRecord }>();
  let lastSequence = 0;

  const findRecord: RecordLog['findRecord'] = (table, id) => rows.get(`${table}/${id}`)?.record;
  const getProfile = (): Profile => ({ ...EMPTY_RECORDS.profile, ...findRecord('profile', '') });

  return {
    findRecord,
    getProfile,

    saveRecord(table, id, input) {
      const { groups, defaults } = TABLES[table];
      const updatedAt = toTimestamp(Date.parse(input.updatedAt));
      const fieldUpdatedAt =
        input.fieldUpdatedAt ??
        Object.fromEntries(Object.keys(groups).map((groupName) => [groupName, updatedAt]));
      const incoming = { ...defaults, ...input, ...(id && { id }), updatedAt, fieldUpdatedAt };
      const stored = findRecord(table, id);
      const base: StoredRecord = stored ?? {
        ...incoming,
        ...defaults,
        updatedAt,
        fieldUpdatedAt: {},
      };

      const record = mergeRecord<Record<string, unknown>, StoredRecord>(
        groups,
        base,
        incoming,
        'stored',
      );
      if (record !== stored) {
        rows.delete(`${table}/${id}`);
        rows.set(`${table}/${id}`, { table, sequence: ++lastSequence, record });
      }
      return record;
    },

    getChangesPage(since, pageSize) {
      const changedRows = [...rows.values()].filter((row) => row.sequence > since);
      const pageRows = changedRows.slice(0, pageSize);
      const listRecords = (table: Table): StoredRecord[] =>
        pageRows.filter((row) => row.table === table).map((row) => row.record);
      return {
        profile: since === 0 ? getProfile() : (listRecords('profile')[0] ?? null),
        packs: listRecords('packs'),
        doses: listRecords('doses'),
        entries: listRecords('entries'),
        cursor: pageRows.at(-1)?.sequence ?? since,
        hasMore: changedRows.length > pageSize,
      };
    },
  };
}
