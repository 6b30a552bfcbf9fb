import type { Schema } from 'yup';

import { toTimestamp } from '@/lib/dates/timeZone';

import type { RecordInput, RecordLog, Table } from './createRecordLog';
import { HttpError } from './HttpError';
import {
  cursorSchema,
  doseSchema,
  entrySchema,
  packSchema,
  profileSchema,
  validateInput,
} from './schemas';
import type { Routes } from './types';

const MAX_BATCH_BYTES = 512_000;

function createPutHandler(table: Table, schema: Schema): Routes[string] {
  return ({ authenticate, id, body }) => {
    const { records } = authenticate();
    return { status: 200, body: records.saveRecord(table, id, validateInput(schema, body)) };
  };
}

function saveEntry(records: RecordLog, id: string, input: unknown): object {
  return records.saveRecord('entries', id, validateInput(entrySchema, input) as RecordInput);
}

function saveBatchEntry(records: RecordLog, input: { id: string }): object {
  try {
    return { id: input.id, status: 200, entry: saveEntry(records, input.id, input), error: null };
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    return { id: input.id, status: error.status, entry: null, error: error.toBody() };
  }
}

export const recordRoutes: Routes = {
  'PUT /profile': createPutHandler('profile', profileSchema),
  'PUT /packs/{id}': createPutHandler('packs', packSchema),
  'PUT /doses/{id}': createPutHandler('doses', doseSchema),
  'PUT /entries/{id}': createPutHandler('entries', entrySchema),

  'DELETE /entries/{id}'({ authenticate, id, query }, { clock }) {
    const { records } = authenticate();
    const date = query.get('date') ?? records.findRecord('entries', id)?.date;
    if (date === undefined) throw new HttpError(404, 'Entry not found');
    const updatedAt = query.get('updatedAt') ?? toTimestamp(clock.getNow());
    return { status: 200, body: saveEntry(records, id, { date, updatedAt }) };
  },

  'POST /entries/batch'({ authenticate, body, bodyByteCount }) {
    const { records } = authenticate();
    if (bodyByteCount > MAX_BATCH_BYTES) throw new HttpError(413, 'Request body is too large');
    const { entries } = body as { entries: { id: string }[] };
    const results = entries.map((input) => saveBatchEntry(records, input));
    return { status: 200, body: { results } };
  },

  'GET /changes'({ authenticate, query }, { pageSize }) {
    const { records } = authenticate();
    const { since } = validateInput(cursorSchema, { since: Number(query.get('since')) });
    return { status: 200, body: records.getChangesPage(since, pageSize) };
  },
};
