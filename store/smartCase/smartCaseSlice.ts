import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { MAX_LOG_RECORDS } from '@/lib/smartCase/packets';
import type { SmartCaseFailure } from '@/lib/smartCase/SmartCaseError';
import type { CaseDevice, CaseEvent } from '@/lib/smartCase/types';

/** Enough to deduplicate a full log that the case sends again. */
const MAX_CONSUMED_EVENTS = 2 * MAX_LOG_RECORDS;

export interface PairedCase extends CaseDevice {
  pairedAt: number;
  lastSyncAt: number | null;
  batteryPct: number | null;
}

export interface StoredCaseEvent extends CaseEvent {
  /** False while the event awaits confirmation. */
  consumed: boolean;
}

export type ConnectionStatus = 'disconnected' | 'connecting' | 'connected';

export interface SmartCaseState {
  pairedCase: PairedCase | null;
  /** In the order of their arrival. */
  events: StoredCaseEvent[];
  transient: {
    connectionStatus: ConnectionStatus;
    failure: SmartCaseFailure | null;
  };
}

const initialState: SmartCaseState = {
  pairedCase: null,
  events: [],
  transient: { connectionStatus: 'disconnected', failure: null },
};

export function isSameEvent(first: CaseEvent, second: CaseEvent): boolean {
  return first.deviceId === second.deviceId && first.openedAt === second.openedAt;
}

export const caseSyncRequested = createAction('smartCase/caseSyncRequested');

export const smartCaseSlice = createSlice({
  name: 'smartCase',
  initialState,
  reducers: {
    casePaired(state, { payload }: PayloadAction<CaseDevice & { pairedAt: number }>) {
      state.pairedCase = { ...payload, lastSyncAt: null, batteryPct: null };
    },
    caseUnpaired(state) {
      state.pairedCase = null;
      state.transient = initialState.transient;
    },
    connectionStatusChanged(state, { payload }: PayloadAction<ConnectionStatus>) {
      state.transient.connectionStatus = payload;
    },
    caseSyncSucceeded(state, { payload }: PayloadAction<{ syncedAt: number; batteryPct: number }>) {
      if (state.pairedCase === null) return;
      state.pairedCase.lastSyncAt = payload.syncedAt;
      state.pairedCase.batteryPct = payload.batteryPct;
      state.transient.failure = null;
    },
    caseSyncFailed(state, { payload }: PayloadAction<SmartCaseFailure>) {
      state.transient.failure = payload;
    },
    caseEventReceived(state, { payload }: PayloadAction<StoredCaseEvent>) {
      state.events.push(payload);
      const expiredEvents = state.events
        .filter(({ consumed }) => consumed)
        .slice(0, -MAX_CONSUMED_EVENTS);
      state.events = state.events.filter((event) => !expiredEvents.includes(event));
    },
    caseEventsUpdated(
      state,
      { payload }: PayloadAction<{ events: CaseEvent[]; consumed: boolean }>,
    ) {
      for (const storedEvent of state.events) {
        if (payload.events.some((event) => isSameEvent(event, storedEvent))) {
          storedEvent.consumed = payload.consumed;
        }
      }
    },
  },
});

export const {
  casePaired,
  caseUnpaired,
  connectionStatusChanged,
  caseSyncSucceeded,
  caseSyncFailed,
  caseEventReceived,
  caseEventsUpdated,
} = smartCaseSlice.actions;
