import { isDeepStrictEqual } from 'node:util';

import type { Records } from '@/lib/records/mergeRecords';
import type { SyncMetadata } from '@/lib/records/types';

/** The value of one field of one record, with the timestamp of its write. */
export interface FieldVersion {
  path: string;
  timestamp: string;
  value: string;
}

function listRecordVersions(recordPath: string, record: SyncMetadata): FieldVersion[] {
  const values: Record<string, unknown> = { ...record };
  return Object.entries(record.fieldUpdatedAt).map(([name, timestamp]) => ({
    path: `${recordPath}.${name}`,
    timestamp,
    value: JSON.stringify(name === 'takenAt' ? [values.takenAt, values.source] : values[name]),
  }));
}

function listFieldVersions(records: Records): FieldVersion[] {
  const identifiedRecords = [
    ...Object.values(records.packs),
    ...Object.values(records.dosesByPack).flatMap((doses) => Object.values(doses)),
    ...Object.values(records.entriesByMonth).flatMap((entries) => Object.values(entries)),
  ];
  return [
    ...listRecordVersions('profile', records.profile),
    ...identifiedRecords.flatMap((record) => listRecordVersions(record.id, record)),
  ];
}

export function listNewVersions(previous: Records, next: Records): FieldVersion[] {
  const previousByPath = new Map(listFieldVersions(previous).map((item) => [item.path, item]));
  return listFieldVersions(next).filter(
    (version) => !isDeepStrictEqual(version, previousByPath.get(version.path)),
  );
}

/**
 * Returns the saved writes that the final records neither hold nor supersede. Only another write
 * of the same field, with the same or a later timestamp, supersedes one.
 */
export function listLostWrites(
  finalRecords: Records,
  savedWrites: FieldVersion[],
  allWrites: FieldVersion[],
): FieldVersion[] {
  const finalByPath = new Map(listFieldVersions(finalRecords).map((item) => [item.path, item]));
  return savedWrites.filter(({ path, timestamp }) => {
    const finalVersion = finalByPath.get(path);
    if (finalVersion === undefined || finalVersion.timestamp < timestamp) return true;
    return !allWrites.some((write) => isDeepStrictEqual(write, finalVersion));
  });
}
