import type {
  AuthenticationResult,
  DeviceSecurity,
} from '@/services/deviceSecurity/DeviceSecurity';

export interface FakeDeviceSecurity extends DeviceSecurity {
  /** Sets the result of later prompts. With a promise, a prompt stays open until it resolves. */
  setAuthenticationResult(result: AuthenticationResult | Promise<AuthenticationResult>): void;
  getPromptCount(): number;
  isScreenProtected(): boolean;
}

export function createFakeDeviceSecurity(): FakeDeviceSecurity {
  let authenticationResult: AuthenticationResult | Promise<AuthenticationResult> = 'authenticated';
  let promptCount = 0;
  let isScreenProtected = false;

  return {
    async authenticate() {
      promptCount += 1;
      return authenticationResult;
    },
    async setScreenProtection(isEnabled) {
      isScreenProtected = isEnabled;
    },
    setAuthenticationResult(result) {
      authenticationResult = result;
    },
    getPromptCount: () => promptCount,
    isScreenProtected: () => isScreenProtected,
  };
}
