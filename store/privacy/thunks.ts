import type { AuthenticationResult } from '@/services/deviceSecurity/DeviceSecurity';
import type { AppThunk } from '@/store/types';

import { appLockSet, promptClosed, promptOpened } from './privacySlice';

type AuthenticationThunk = AppThunk<Promise<AuthenticationResult>>;

function requestAuthentication(promptMessage: string): AuthenticationThunk {
  return async (dispatch, getState, { deviceSecurity }) => {
    if (getState().privacy.transient.isPromptOpen) return 'cancelled';
    dispatch(promptOpened());
    const result = await deviceSecurity.authenticate(promptMessage);
    dispatch(promptClosed(result));
    // Removing a device's passcode requires that passcode, and no later prompt could succeed.
    if (result === 'notEnrolled') dispatch(appLockSet(false));
    return result;
  };
}

export function unlockApp(): AuthenticationThunk {
  return requestAuthentication('Unlock Daypearl');
}

export function setAppLock(isEnabled: boolean): AuthenticationThunk {
  return async (dispatch) => {
    const result = await dispatch(
      requestAuthentication(`Turn ${isEnabled ? 'on' : 'off'} app lock`),
    );
    if (result === 'authenticated') dispatch(appLockSet(isEnabled));
    return result;
  };
}
