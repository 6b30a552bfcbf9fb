import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { EntitlementCache } from '@/lib/entitlement/access';
import type { Entitlement } from '@/lib/entitlement/types';

interface EntitlementState extends EntitlementCache {
  transient: {
    /** The one check whose result still applies. A newer answer or a wipe clears it. */
    latestCheckId: string | null;
  };
}

const initialState: EntitlementState = {
  entitlement: null,
  checkedAt: null,
  hasCheckFailed: false,
  transient: { latestCheckId: null },
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementCheckStarted(state, { payload }: PayloadAction<{ checkId: string }>) {
      state.transient.latestCheckId = payload.checkId;
    },
    entitlementCheckFailed(state, { payload }: PayloadAction<{ now: number }>) {
      state.checkedAt = payload.now;
      state.hasCheckFailed = true;
    },
    entitlementReceived(
      state,
      { payload }: PayloadAction<{ entitlement: Entitlement; now: number }>,
    ) {
      state.entitlement = payload.entitlement;
      state.checkedAt = payload.now;
      state.hasCheckFailed = false;
      state.transient.latestCheckId = null;
    },
  },
});

export const { entitlementCheckStarted, entitlementCheckFailed, entitlementReceived } =
  entitlementSlice.actions;
