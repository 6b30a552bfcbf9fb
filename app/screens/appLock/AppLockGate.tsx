import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { PrivacyCover, PrivacyCoverContext } from '@/components/PrivacyCover';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  selectIsAppLockEnabled,
  selectIsLocked,
  selectIsUnlockPromptDue,
} from '@/store/privacy/selectors';
import { unlockApp } from '@/store/privacy/thunks';

import { LockScreen } from './LockScreen';
import { useLifecycleState } from './useLifecycleState';

export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const isAppLockEnabled = useAppSelector(selectIsAppLockEnabled);
  const isLocked = useAppSelector(selectIsLocked);
  const isPromptDue = useAppSelector(selectIsUnlockPromptDue);
  const isActive = useLifecycleState() === 'active';
  // The iOS app switcher shows the app while it is `inactive`, which covers without locking.
  const isCovered = isLocked || (isAppLockEnabled && !isActive);

  useEffect(() => {
    if (isPromptDue && isActive) void dispatch(unlockApp());
  }, [dispatch, isPromptDue, isActive]);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  useEffect(() => {
    if (!isLocked || Platform.OS !== 'android') return;
    // The back button must not navigate the covered screens.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isLocked]);

  return (
    <PrivacyCoverContext value={isCovered ? <LockScreen /> : null}>
      <PrivacyCover>{children}</PrivacyCover>
    </PrivacyCoverContext>
  );
}
