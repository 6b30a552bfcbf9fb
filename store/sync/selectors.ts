import { createSelector } from '@reduxjs/toolkit';

import type { OutboxItem } from '@/store/outbox/OutboxItem';
import type { RootState } from '@/store/types';

export type SyncStatus = 'synced' | 'syncing' | 'offline' | 'failed' | 'refused';

export interface UploadProgress {
  uploadedCount: number;
  totalCount: number;
}

/** Smaller uploads finish too soon for a progress bar to be readable. */
const MIN_PROGRESS_ITEM_COUNT = 50;

function selectOutboxItems(state: RootState): OutboxItem[] {
  return state.outbox.items;
}

export const selectQueuedItems = createSelector([selectOutboxItems], (items) =>
  items.filter((item) => item.refusal === null),
);

export const selectRefusedItems = createSelector([selectOutboxItems], (items) =>
  items.filter((item) => item.refusal !== null),
);

export function selectRefusedChangeCount(state: RootState): number {
  return selectRefusedItems(state).length;
}

/** Counts the changes that the server lacks, queued or refused. */
export function selectPendingChangeCount(state: RootState): number {
  return state.outbox.items.length;
}

export function selectIsOnline(state: RootState): boolean {
  return state.sync.transient.isOnline;
}

export function selectLastSyncedAt(state: RootState): number | null {
  return state.sync.lastSyncedAt;
}

export function selectDownloadedCount(state: RootState): number {
  return state.sync.transient.downloadedCount;
}

export function selectSyncStatus(state: RootState): SyncStatus {
  if (!selectIsOnline(state)) return 'offline';
  if (state.sync.transient.hasFailed) return 'failed';
  if (selectQueuedItems(state).length > 0 || selectLastSyncedAt(state) === null) return 'syncing';
  return selectRefusedItems(state).length > 0 ? 'refused' : 'synced';
}

/** Null unless a large upload, such as an import, is queued. */
export const selectUploadProgress = createSelector(
  [selectQueuedItems, (state: RootState) => state.outbox.transient.uploadedCount],
  (queuedItems, uploadedCount): UploadProgress | null => {
    const totalCount = uploadedCount + queuedItems.length;
    return totalCount < MIN_PROGRESS_ITEM_COUNT ? null : { uploadedCount, totalCount };
  },
);
