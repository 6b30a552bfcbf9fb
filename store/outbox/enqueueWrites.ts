import type { RecordWrite } from '@/store/records/actions';

import { getRecordKey, type OutboxItem } from './OutboxItem';

/** Skips the tables that `writes` do not touch, since an import can queue thousands of items. */
function findLastIndexes(items: OutboxItem[], writes: RecordWrite[]): Map<string, number> {
  const writtenTables = new Set(writes.map(({ table }) => table));
  const lastIndexByRecord = new Map<string, number>();
  items.forEach((item, index) => {
    if (writtenTables.has(item.table)) lastIndexByRecord.set(getRecordKey(item), index);
  });
  return lastIndexByRecord;
}

/**
 * Appends `writes`, coalescing each into the last item of its record. A payload is the whole
 * record after the edit, so it already contains the merge of every earlier payload.
 */
export function enqueueWrites(
  items: OutboxItem[],
  writes: RecordWrite[],
  inFlightIds: string[],
): OutboxItem[] {
  const nextItems = [...items];
  const lastIndexByRecord = findLastIndexes(items, writes);
  const inFlightIdSet = new Set(inFlightIds);

  for (const write of writes) {
    const recordKey = getRecordKey(write);
    const lastIndex = lastIndexByRecord.get(recordKey) ?? -1;
    const lastItem = nextItems[lastIndex];
    if (lastItem?.op === 'upsert' && write.op === 'upsert' && !inFlightIdSet.has(lastItem.id)) {
      // The edit may correct the value that was refused, so the item rejoins the queue.
      nextItems[lastIndex] = { ...lastItem, ...write, id: lastItem.id, refusal: null };
    } else {
      const sequence = (nextItems.at(-1)?.sequence ?? -1) + 1;
      lastIndexByRecord.set(recordKey, nextItems.length);
      nextItems.push({ ...write, sequence, attempts: 0, refusal: null });
    }
  }
  return nextItems;
}
