import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createDeviceSecurity } from './createDeviceSecurity';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

const { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } = LocalAuthentication;

beforeEach(() => {
  jest.resetAllMocks();
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
});

describe('authenticate', () => {
  test('prompts with the passcode fallback left on', async () => {
    authenticateAsync.mockResolvedValue({ success: true });

    expect(await createDeviceSecurity().authenticate('Unlock')).toBe('authenticated');
    expect(authenticateAsync).toHaveBeenCalledWith({
      promptMessage: 'Unlock',
      requireConfirmation: false,
    });
  });

  test.each([
    ['user_cancel', 'cancelled'],
    ['system_cancel', 'cancelled'],
    ['app_cancel', 'cancelled'],
    ['authentication_failed', 'failed'],
    ['lockout', 'failed'],
    ['not_available', 'failed'],
    ['not_enrolled', 'failed'],
  ])('maps %s to %s on a device with a passcode', async (error, expected) => {
    authenticateAsync.mockResolvedValue({ success: false, error });

    expect(await createDeviceSecurity().authenticate('Unlock')).toBe(expected);
  });

  test('reports a device without a passcode', async () => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

    expect(await createDeviceSecurity().authenticate('Unlock')).toBe('notEnrolled');
  });

  test('treats a native exception as a failure', async () => {
    authenticateAsync.mockRejectedValue(new Error('MissingActivity'));

    expect(await createDeviceSecurity().authenticate('Unlock')).toBe('failed');
  });
});

describe('setScreenProtection', () => {
  const expectedSwitcherCallCount = Platform.OS === 'ios' ? 1 : 0;

  test('enabling blocks capture and, on iOS only, blurs the app switcher', async () => {
    await createDeviceSecurity().setScreenProtection(true);

    expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
    expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(
      expectedSwitcherCallCount,
    );
  });

  test('disabling allows capture and, on iOS only, removes the blur', async () => {
    await createDeviceSecurity().setScreenProtection(false);

    expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalledTimes(1);
    expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(
      expectedSwitcherCallCount,
    );
  });
});
