import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { storeRehydrated } from '@/store/lifecycle/actions';

export type StorageStatus = 'loading' | 'ready' | 'failed';

interface StorageState {
  status: StorageStatus;
  hasWriteFailed: boolean;
}

const initialState: StorageState = { status: 'loading', hasWriteFailed: false };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storageFailed(state) {
      state.status = 'failed';
    },
    storageRecovered(state) {
      state.status = 'ready';
    },
    writeStatusChanged(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasWriteFailed = action.payload.hasFailed;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(storeRehydrated, (state) => {
      state.status = 'ready';
    }),
});

export const { storageFailed, storageRecovered, writeStatusChanged } = storageSlice.actions;
