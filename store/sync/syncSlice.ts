import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SyncState {
  cursor: number;
  /** When the last pull completed; null before the first. */
  lastSyncedAt: number | null;
  transient: {
    isOnline: boolean;
    hasFailed: boolean;
    /** How many records the current run has pulled. */
    downloadedCount: number;
  };
}

const initialState: SyncState = {
  cursor: 0,
  lastSyncedAt: null,
  transient: {
    isOnline: true,
    hasFailed: false,
    downloadedCount: 0,
  },
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    networkChanged({ transient }, action: PayloadAction<boolean>) {
      transient.isOnline = action.payload;
    },
    syncStarted({ transient }) {
      transient.downloadedCount = 0;
    },
    pagePulled(state, action: PayloadAction<{ cursor: number; recordCount: number }>) {
      state.cursor = action.payload.cursor;
      state.transient.downloadedCount += action.payload.recordCount;
    },
    /** The last page has been merged. The payload is the current instant. */
    pullCompleted(state, action: PayloadAction<number>) {
      state.lastSyncedAt = action.payload;
    },
    syncFinished({ transient }, action: PayloadAction<{ hasFailed: boolean }>) {
      transient.hasFailed = action.payload.hasFailed;
    },
  },
});

export const { networkChanged, syncStarted, pagePulled, pullCompleted, syncFinished } =
  syncSlice.actions;
