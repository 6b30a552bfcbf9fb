import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NoteDraft } from '@/lib/symptoms/noteDraft';

interface LoggingState {
  /** Persisted, so that typed text survives the process ending before it is saved. */
  noteDraft: NoteDraft | null;
}

const initialState: LoggingState = { noteDraft: null };

export const loggingSlice = createSlice({
  name: 'logging',
  initialState,
  reducers: {
    noteDraftEdited: (_state, action: PayloadAction<NoteDraft>) => ({ noteDraft: action.payload }),
    noteDraftRebased: (_state, action: PayloadAction<NoteDraft>) => ({ noteDraft: action.payload }),
    noteDraftClosed: () => initialState,
  },
  selectors: {
    selectNoteDraft: (state) => state.noteDraft,
  },
});

export const { noteDraftEdited, noteDraftRebased, noteDraftClosed } = loggingSlice.actions;
export const { selectNoteDraft } = loggingSlice.selectors;
