import { createAction } from '@reduxjs/toolkit';

import type { TableRecord } from '@/lib/records/tables';

export type RecordWrite = TableRecord & {
  /** The id of the outbox item that this write creates, unless it coalesces. */
  id: string;
  op: 'upsert' | 'delete';
};

/** Local writes. One action updates both the records and the outbox. */
export const recordsWritten = createAction<RecordWrite[]>('records/written');

/** Records from the server. They never enter the outbox. */
export const recordsReceived = createAction<TableRecord[]>('records/received');
