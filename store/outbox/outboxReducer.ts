import type { UnknownAction } from '@reduxjs/toolkit';

import { recordsWritten } from '@/store/records/actions';

import { refusedItemsRequeued, uploadFailed, uploadFinished, uploadStarted } from './actions';
import { enqueueWrites } from './enqueueWrites';
import { getRecordKey, type OutboxItem, type Refusal } from './OutboxItem';

export interface OutboxState {
  items: OutboxItem[];
  transient: {
    inFlightIds: string[];
    /** How many items have left the queue since it was last empty. */
    uploadedCount: number;
  };
}

const INITIAL_STATE: OutboxState = { items: [], transient: { inFlightIds: [], uploadedCount: 0 } };

function finishUpload(state: OutboxState, refusals: Record<string, Refusal>): OutboxState {
  const inFlightIds = new Set(state.transient.inFlightIds);
  const answeredItems = state.items.filter((item) => inFlightIds.has(item.id));
  const answeredSequences = new Map(
    answeredItems.map((item) => [getRecordKey(item), item.sequence]),
  );

  const items = state.items.flatMap((item) => {
    const answeredSequence = answeredSequences.get(getRecordKey(item)) ?? -1;
    // A later version of a record contains the earlier ones, so it replaces their refusals.
    if (item.sequence < answeredSequence && (item.refusal || inFlightIds.has(item.id))) return [];
    if (!inFlightIds.has(item.id)) return [item];
    const refusal = refusals[item.id];
    return refusal ? [{ ...item, attempts: item.attempts + 1, refusal }] : [];
  });
  const isQueueEmpty = items.every((item) => item.refusal !== null);
  const uploadedCount = isQueueEmpty ? 0 : state.transient.uploadedCount + inFlightIds.size;
  return { items, transient: { inFlightIds: [], uploadedCount } };
}

function failUpload({ items, transient }: OutboxState): OutboxState {
  const inFlightIds = new Set(transient.inFlightIds);
  return {
    items: items.map((item) =>
      inFlightIds.has(item.id) ? { ...item, attempts: item.attempts + 1 } : item,
    ),
    transient: { ...transient, inFlightIds: [] },
  };
}

/** A plain reducer, because Immer would traverse and freeze every item of a large import. */
export function outboxReducer(
  state: OutboxState = INITIAL_STATE,
  action: UnknownAction,
): OutboxState {
  const { items, transient } = state;
  if (recordsWritten.match(action)) {
    return { transient, items: enqueueWrites(items, action.payload, transient.inFlightIds) };
  }
  if (uploadStarted.match(action)) {
    return { items, transient: { ...transient, inFlightIds: action.payload } };
  }
  if (uploadFinished.match(action)) return finishUpload(state, action.payload);
  if (uploadFailed.match(action)) return failUpload(state);
  if (refusedItemsRequeued.match(action)) {
    const requeuedItems = items.map((item) => (item.refusal ? { ...item, refusal: null } : item));
    return { transient, items: requeuedItems };
  }
  return state;
}
