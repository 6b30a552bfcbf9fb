import type { BackupAdvice } from '@/lib/guidance/BackupAdvice';
import type {
  Dose,
  Entry,
  Pack,
  ProfileFields,
  SyncMetadata,
  Timestamp,
} from '@/lib/records/types';

export const JSON_EXPORT_FORMAT = 'daypearl';
/** Increment it when a change would make an earlier release misread the file. */
export const JSON_EXPORT_VERSION = 1;

export interface ExportedProfile extends ProfileFields {
  email: string;
  createdAt: Timestamp;
}

export interface AccountRecords {
  packs: Pack[];
  doses: Dose[];
  entries: Entry[];
}

export interface AccountData extends AccountRecords {
  profile: ExportedProfile;
  backupAdvice: BackupAdvice[];
}

/** Per-field timestamps matter only to sync. */
function omitFieldTimestamps<Value extends SyncMetadata>({
  fieldUpdatedAt,
  ...record
}: Value): Omit<Value, 'fieldUpdatedAt'> {
  return record;
}

export function createJsonExport(data: AccountData, exportedAt: Timestamp): string {
  const jsonExport = {
    format: JSON_EXPORT_FORMAT,
    version: JSON_EXPORT_VERSION,
    exportedAt,
    profile: data.profile,
    packs: data.packs.map(omitFieldTimestamps),
    doses: data.doses.map(omitFieldTimestamps),
    entries: data.entries.map(omitFieldTimestamps),
    backupAdvice: data.backupAdvice,
  };
  return `${JSON.stringify(jsonExport, null, 2)}\n`;
}
