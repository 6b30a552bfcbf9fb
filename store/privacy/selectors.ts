import type { RootState } from '@/store/types';

export function selectHasDiscreetNotifications(state: RootState): boolean {
  return state.privacy.hasDiscreetNotifications;
}

export function selectIsAppLockEnabled(state: RootState): boolean {
  return state.privacy.isAppLockEnabled;
}

export function selectIsLocked({ privacy }: RootState): boolean {
  return privacy.isAppLockEnabled && !privacy.transient.isAuthenticated;
}

export function selectIsUnlockPromptDue(state: RootState): boolean {
  return selectIsLocked(state) && !state.privacy.transient.hasPrompted;
}

export function selectHasAuthenticationFailed(state: RootState): boolean {
  return state.privacy.transient.hasAuthenticationFailed;
}
