import type { OutboxItem } from './OutboxItem';

export const MAX_BATCH_BYTES = 500_000;
/** Bounds the time that merging one response takes on the JavaScript thread. */
const MAX_BATCH_ITEM_COUNT = 500;
const EMPTY_BATCH_BYTES = '{"entries":[]}'.length;

function isEntryUpsert(item: OutboxItem): boolean {
  return item.table === 'entries' && item.op === 'upsert';
}

/** Returns the items of the next request: the first one, or consecutive entries for a batch. */
export function getNextUpload(queuedItems: OutboxItem[]): OutboxItem[] {
  const encoder = new TextEncoder();
  let byteCount = EMPTY_BATCH_BYTES;
  let itemCount = 0;
  for (const item of queuedItems.slice(0, MAX_BATCH_ITEM_COUNT)) {
    byteCount += encoder.encode(`${JSON.stringify(item.payload)},`).length;
    if (!isEntryUpsert(item) || byteCount > MAX_BATCH_BYTES) break;
    itemCount += 1;
  }
  return queuedItems.slice(0, Math.max(itemCount, 1));
}
