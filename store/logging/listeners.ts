import { isAnyOf } from '@reduxjs/toolkit';

import { appBackgrounded, appForegrounded } from '@/store/lifecycle/actions';
import type { AppStartListening } from '@/store/types';

import { noteDraftClosed, noteDraftEdited } from './loggingSlice';
import { closeNoteDraft, saveNoteDraft } from './thunks';

const NOTE_SAVE_DELAY_MS = 1000;

export function registerLoggingListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(noteDraftEdited, noteDraftClosed),
    effect: async (action, { cancelActiveListeners, delay, dispatch }) => {
      cancelActiveListeners();
      if (noteDraftClosed.match(action)) return;
      await delay(NOTE_SAVE_DELAY_MS);
      dispatch(saveNoteDraft());
    },
  });

  // appForegrounded also fires at launch, which saves a draft that an earlier process left.
  startListening({
    matcher: isAnyOf(appBackgrounded, appForegrounded),
    effect: (_action, { dispatch }) => dispatch(closeNoteDraft()),
  });
}
