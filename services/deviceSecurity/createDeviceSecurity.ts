import {
  authenticateAsync,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
  SecurityLevel,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AuthenticationResult, DeviceSecurity } from './DeviceSecurity';

const CANCELLATION_ERRORS: LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];
const MAX_BLUR_INTENSITY = 1;

async function authenticate(promptMessage: string): Promise<AuthenticationResult> {
  try {
    // The error `not_enrolled` is ambiguous: iOS also reports it when only biometrics are missing.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'notEnrolled';
    const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
    if (result.success) return 'authenticated';
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  } catch {
    return 'failed';
  }
}

async function setScreenProtection(isEnabled: boolean): Promise<void> {
  // These calls throw on Android, where preventing capture also hides the app in the switcher.
  if (Platform.OS === 'ios') {
    await (isEnabled
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync());
  }
  await (isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
}

export function createDeviceSecurity(): DeviceSecurity {
  return { authenticate, setScreenProtection };
}
