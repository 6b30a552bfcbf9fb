import { appForegrounded } from '@/store/lifecycle/actions';
import type { AppStartListening } from '@/store/types';

import { selectIsAppLockEnabled } from './selectors';

export function registerPrivacyListeners(startListening: AppStartListening): void {
  startListening({
    // Screen protection needs a window, so every foreground applies it again.
    predicate: (action, state, previousState) =>
      appForegrounded.match(action) ||
      selectIsAppLockEnabled(state) !== selectIsAppLockEnabled(previousState),
    effect: async (_action, { getState, extra: { deviceSecurity, lifecycle } }) => {
      if (lifecycle.getState() === 'background') return;
      await deviceSecurity.setScreenProtection(selectIsAppLockEnabled(getState()));
    },
  });
}
