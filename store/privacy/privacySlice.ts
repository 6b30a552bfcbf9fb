import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AuthenticationResult } from '@/services/deviceSecurity/DeviceSecurity';
import { appBackgrounded } from '@/store/lifecycle/actions';

interface PrivacyState {
  isAppLockEnabled: boolean;
  hasDiscreetNotifications: boolean;
  transient: {
    /** True from a successful device authentication until the app goes to the background. */
    isAuthenticated: boolean;
    hasAuthenticationFailed: boolean;
    isPromptOpen: boolean;
    /** Limits the automatic prompt to one for each visit to the foreground. */
    hasPrompted: boolean;
  };
}

const initialState: PrivacyState = {
  isAppLockEnabled: false,
  hasDiscreetNotifications: false,
  transient: {
    isAuthenticated: false,
    hasAuthenticationFailed: false,
    isPromptOpen: false,
    hasPrompted: false,
  },
};

export const privacySlice = createSlice({
  name: 'privacy',
  initialState,
  reducers: {
    appLockSet(state, { payload: isEnabled }: PayloadAction<boolean>) {
      state.isAppLockEnabled = isEnabled;
    },
    discreetNotificationsSet(state, { payload: isEnabled }: PayloadAction<boolean>) {
      state.hasDiscreetNotifications = isEnabled;
    },
    promptOpened({ transient }) {
      transient.isPromptOpen = true;
      transient.hasPrompted = true;
      transient.hasAuthenticationFailed = false;
    },
    promptClosed({ transient }, { payload: result }: PayloadAction<AuthenticationResult>) {
      transient.isPromptOpen = false;
      transient.hasAuthenticationFailed = result === 'failed';
      if (result === 'authenticated') transient.isAuthenticated = true;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(appBackgrounded, ({ transient }) => {
      transient.isAuthenticated = false;
      // Android's passcode prompt is an activity, which itself sends the app to the background.
      if (!transient.isPromptOpen) transient.hasPrompted = false;
    });
  },
});

export const { appLockSet, discreetNotificationsSet, promptOpened, promptClosed } =
  privacySlice.actions;
