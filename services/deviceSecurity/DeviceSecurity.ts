/** `notEnrolled` means that the device has no passcode, and therefore no biometrics. */
export type AuthenticationResult = 'authenticated' | 'cancelled' | 'failed' | 'notEnrolled';

export interface DeviceSecurity {
  /** Shows the system's biometric or passcode prompt. Never rejects. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
  /** Blocks screenshots and hides the app in the app switcher. Needs a visible window. */
  setScreenProtection(isEnabled: boolean): Promise<void>;
}
