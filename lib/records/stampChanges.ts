import isEqual from 'fast-deep-equal';

import { toTimestamp } from '@/lib/dates/timeZone';

import type { FieldGroups } from './tables';
import type { SyncMetadata, Timestamp } from './types';

/** An `automatic` write (import, case event, projected pack) loses to a concurrent user edit. */
export type WriteOrigin = 'user' | 'automatic';

export interface WriteContext {
  now: number;
  origin: WriteOrigin;
}

const EPOCH_TIMESTAMP = toTimestamp(0);

export const UNWRITTEN_METADATA: SyncMetadata = { updatedAt: EPOCH_TIMESTAMP, fieldUpdatedAt: {} };

/** Returns a timestamp after `replacedTimestamp`, even when this device's clock is behind. */
export function getWriteTimestamp(
  replacedTimestamp: Timestamp | undefined,
  { now, origin }: WriteContext,
): Timestamp {
  const earliestInstant = replacedTimestamp === undefined ? 0 : Date.parse(replacedTimestamp) + 1;
  return toTimestamp(origin === 'user' ? Math.max(now, earliestInstant) : earliestInstant);
}

/**
 * Applies `changes` and stamps the fields whose value differs from `stored`. A property that
 * `stored` lacks counts as different. Returns null when no field differs.
 */
export function stampChanges<Fields, Stored extends Partial<Fields> & SyncMetadata>(
  fieldGroups: FieldGroups<Fields>,
  stored: Stored,
  changes: Partial<Fields>,
  context: WriteContext,
): Stored | null {
  const stamped = { ...stored, fieldUpdatedAt: { ...stored.fieldUpdatedAt } };
  let hasChanged = false;
  for (const [groupName, propertyNames] of Object.entries(fieldGroups)) {
    const changedNames = propertyNames.filter(
      (name) => changes[name] !== undefined && !isEqual(changes[name], stored[name]),
    );
    if (changedNames.length === 0) continue;

    hasChanged = true;
    for (const name of changedNames) Object.assign(stamped, { [name]: changes[name] });
    const timestamp = getWriteTimestamp(stored.fieldUpdatedAt[groupName], context);
    stamped.fieldUpdatedAt[groupName] = timestamp;
    if (timestamp > stamped.updatedAt) stamped.updatedAt = timestamp;
  }
  return hasChanged ? stamped : null;
}
