import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BackupAdvice } from '@/lib/guidance/BackupAdvice';
import type { GuidanceTable } from '@/lib/guidance/tableSchema';

const MAX_BACKUP_ADVICE_COUNT = 200;

interface PillState {
  isOnboardingSkipped: boolean;
  isSetupCardDismissed: boolean;
  /** The device zone at the last check, so that only this device's own changes are recorded. */
  lastTimeZone: string | null;
  /** The pack during which the user last said that she still takes the pill. */
  confirmedPackId: string | null;
  downloadedGuidanceTable: GuidanceTable | null;
  /** Oldest first. */
  backupAdviceRecords: BackupAdvice[];
}

const initialState: PillState = {
  isOnboardingSkipped: false,
  isSetupCardDismissed: false,
  lastTimeZone: null,
  confirmedPackId: null,
  downloadedGuidanceTable: null,
  backupAdviceRecords: [],
};

/** Dispatched after the user sets up a pack on this device. */
export const packSetUp = createAction('pill/packSetUp');

export const pillSlice = createSlice({
  name: 'pill',
  initialState,
  reducers: {
    onboardingSkipped(state) {
      state.isOnboardingSkipped = true;
    },
    setupCardDismissed(state) {
      state.isSetupCardDismissed = true;
    },
    timeZoneObserved(state, { payload }: PayloadAction<string>) {
      state.lastTimeZone = payload;
    },
    pillUseConfirmed(state, { payload }: PayloadAction<{ packId: string }>) {
      state.confirmedPackId = payload.packId;
    },
    guidanceTableDownloaded(state, { payload }: PayloadAction<GuidanceTable>) {
      state.downloadedGuidanceTable = payload;
    },
    backupAdviceRecorded(state, { payload }: PayloadAction<BackupAdvice>) {
      state.backupAdviceRecords = [...state.backupAdviceRecords, payload].slice(
        -MAX_BACKUP_ADVICE_COUNT,
      );
    },
  },
});

export const {
  onboardingSkipped,
  setupCardDismissed,
  timeZoneObserved,
  pillUseConfirmed,
  guidanceTableDownloaded,
  backupAdviceRecorded,
} = pillSlice.actions;
