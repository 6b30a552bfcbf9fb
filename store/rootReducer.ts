import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { clockSlice } from './clock/clockSlice';
import { entitlementSlice } from './entitlement/entitlementSlice';
import { localDataWiped } from './lifecycle/actions';
import { loggingSlice } from './logging/loggingSlice';
import { outboxReducer } from './outbox/outboxReducer';
import { pillSlice } from './pill/pillSlice';
import { privacySlice } from './privacy/privacySlice';
import { recordsReducer } from './records/recordsReducer';
import { remindersSlice } from './reminders/remindersSlice';
import { sessionSlice } from './session/sessionSlice';
import { smartCaseSlice } from './smartCase/smartCaseSlice';
import { storageSlice } from './storageStatus/storageSlice';
import { syncSlice } from './sync/syncSlice';
import type { RootState } from './types';

export const combinedReducer = combineSlices(
  { records: recordsReducer, outbox: outboxReducer },
  clockSlice,
  storageSlice,
  sessionSlice,
  syncSlice,
  entitlementSlice,
  loggingSlice,
  pillSlice,
  privacySlice,
  remindersSlice,
  smartCaseSlice,
);

export function rootReducer(
  state: Partial<RootState> | undefined,
  action: UnknownAction,
): RootState {
  const keptState = localDataWiped.match(action)
    ? { clock: state?.clock, storage: state?.storage }
    : state;
  return combinedReducer(keptState, action);
}
