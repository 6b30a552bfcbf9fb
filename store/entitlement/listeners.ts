import { isAnyOf } from '@reduxjs/toolkit';

import { isCheckDue } from '@/lib/entitlement/access';
import { selectNow } from '@/store/clock/selectors';
import { appForegrounded, runtimeStopped, storeRehydrated } from '@/store/lifecycle/actions';
import { selectIsSignedIn } from '@/store/session/selectors';
import { signedIn } from '@/store/session/sessionSlice';
import { selectIsOnline } from '@/store/sync/selectors';
import type { AppStartListening, AppThunk, RootState } from '@/store/types';

import { checkEntitlement } from './checkEntitlement';
import { selectHasEntitlementCheckFailed } from './selectors';

const isForegroundOrSignIn = isAnyOf(appForegrounded, signedIn);

function selectIsCheckDue(state: RootState): boolean {
  return isCheckDue(state.entitlement, selectNow(state));
}

function hasBecomeDue(state: RootState, previousState: RootState): boolean {
  return selectIsCheckDue(state) && !selectIsCheckDue(previousState);
}

function hasReconnectedAfterFailure(state: RootState, previousState: RootState): boolean {
  return (
    selectHasEntitlementCheckFailed(state) &&
    selectIsOnline(state) &&
    !selectIsOnline(previousState)
  );
}

function checkIfSignedIn(): AppThunk {
  return (dispatch, getState, { lifecycle }) => {
    // A headless run shows nothing, and its failed check could cause a Paywall flash at launch.
    if (lifecycle.getState() === 'background' || !selectIsSignedIn(getState())) return;
    // Not awaited: a slow store must not delay `Runtime.flush`.
    void dispatch(checkEntitlement());
  };
}

export function registerEntitlementListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      isForegroundOrSignIn(action) ||
      hasBecomeDue(state, previousState) ||
      hasReconnectedAfterFailure(state, previousState),
    effect: (_action, { dispatch }) => dispatch(checkIfSignedIn()),
  });

  let unsubscribeFromBilling: (() => void) | undefined;

  startListening({
    actionCreator: storeRehydrated,
    effect: (_action, { dispatch, extra }) => {
      unsubscribeFromBilling ??= extra.billing.subscribe(() => dispatch(checkIfSignedIn()));
    },
  });

  startListening({ actionCreator: runtimeStopped, effect: () => unsubscribeFromBilling?.() });
}
