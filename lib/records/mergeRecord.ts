import isEqual from 'fast-deep-equal';

import type { FieldGroups } from './tables';
import type { SyncMetadata } from './types';

/** Which side keeps a field whose two timestamps are equal. It is always the server's side. */
export type TieWinner = 'stored' | 'incoming';

/** Merges per field, the later timestamp winning. Returns `stored` itself when nothing changes. */
export function mergeRecord<Fields, Merged extends Fields & SyncMetadata>(
  fieldGroups: FieldGroups<Fields>,
  stored: Merged | undefined,
  incoming: Merged,
  tieWinner: TieWinner,
): Merged {
  if (stored === undefined) return incoming;

  const merged = { ...stored, fieldUpdatedAt: { ...stored.fieldUpdatedAt } };
  for (const [groupName, propertyNames] of Object.entries(fieldGroups)) {
    const incomingTimestamp = incoming.fieldUpdatedAt[groupName];
    // Timestamps have one fixed-width format, so string order is chronological order.
    const storedTimestamp = stored.fieldUpdatedAt[groupName] ?? '';
    if (incomingTimestamp === undefined || incomingTimestamp < storedTimestamp) continue;
    if (incomingTimestamp === storedTimestamp && tieWinner === 'stored') continue;

    merged.fieldUpdatedAt[groupName] = incomingTimestamp;
    for (const name of propertyNames) {
      if (!isEqual(stored[name], incoming[name])) Object.assign(merged, { [name]: incoming[name] });
    }
  }
  if (incoming.updatedAt > stored.updatedAt) merged.updatedAt = incoming.updatedAt;
  return isEqual(merged, stored) ? stored : merged;
}
