import type { UnknownAction } from '@reduxjs/toolkit';

import { EMPTY_RECORDS, mergeRecords, type Records } from '@/lib/records/mergeRecords';

import { recordsReceived, recordsWritten } from './actions';

/** A plain reducer, because Immer would traverse and freeze years of records after each launch. */
export function recordsReducer(state: Records = EMPTY_RECORDS, action: UnknownAction): Records {
  if (recordsWritten.match(action)) return mergeRecords(state, action.payload, 'stored');
  if (recordsReceived.match(action)) return mergeRecords(state, action.payload, 'incoming');
  return state;
}
