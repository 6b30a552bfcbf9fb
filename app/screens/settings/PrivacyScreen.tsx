import { useState, type ReactElement } from 'react';

import { InlineMessage } from '@/components/InlineMessage';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { SwitchRow } from '@/components/SwitchRow';
import { categoryColors, colors, tabColors } from '@/constants/colors';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { AuthenticationResult } from '@/services/deviceSecurity/DeviceSecurity';
import { discreetNotificationsSet } from '@/store/privacy/privacySlice';
import { selectHasDiscreetNotifications, selectIsAppLockEnabled } from '@/store/privacy/selectors';
import { setAppLock } from '@/store/privacy/thunks';

import { StatementList, type Statement } from './StatementList';

const APP_LOCK_ERRORS: Partial<Record<AuthenticationResult, string>> = {
  notEnrolled: 'App lock needs a passcode. Set one in your device’s settings, then try again.',
  failed: 'We couldn’t confirm it’s you, so nothing changed. Try again.',
};

const PRIVACY_STATEMENTS: Statement[] = [
  {
    icon: 'advertisements-off',
    color: categoryColors.body,
    title: 'No ads, no analytics, never sold',
    text: 'Daypearl shows no ads and has no analytics or tracking. Your data is never sold.',
  },
  {
    icon: 'cellphone-lock',
    color: tabColors.journal,
    title: 'Encrypted on this device',
    text: 'Your records are stored with a key that stays on this device.',
  },
  {
    icon: 'cloud-outline',
    color: tabColors.calendar,
    title: 'What our server keeps',
    text: 'Your email, journal, pill records and preferences, so that your devices stay in sync, and a one-way hash of your password. They are encrypted in transit, but not end to end.',
  },
  {
    icon: 'tray-arrow-down',
    color: categoryColors.note,
    title: 'Yours to take or erase',
    text: 'Download your data or delete your account in Settings, with or without a subscription.',
  },
];

export function PrivacyScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const isAppLockEnabled = useAppSelector(selectIsAppLockEnabled);
  const hasDiscreetNotifications = useAppSelector(selectHasDiscreetNotifications);
  const [appLockError, setAppLockError] = useState<string>();

  async function changeAppLock(isEnabled: boolean): Promise<void> {
    setAppLockError(APP_LOCK_ERRORS[await dispatch(setAppLock(isEnabled))]);
  }

  return (
    <Screen title="Privacy">
      <SectionCard color={colors.primary} title="On this device" icon="cellphone">
        <RowGroup>
          <SwitchRow
            title="App lock"
            subtitle="Asks for your face, fingerprint or passcode. Also blocks screenshots and hides Daypearl in the app switcher."
            isOn={isAppLockEnabled}
            onChange={changeAppLock}
          />
          {appLockError !== undefined && <InlineMessage message={appLockError} />}
          <SwitchRow
            title="Discreet notifications"
            subtitle="Reminders leave out even the word “pill”."
            isOn={hasDiscreetNotifications}
            onChange={(isEnabled) => dispatch(discreetNotificationsSet(isEnabled))}
          />
        </RowGroup>
      </SectionCard>
      <SectionCard color={categoryColors.body} title="Your data" icon="shield-lock-outline">
        <StatementList statements={PRIVACY_STATEMENTS} />
      </SectionCard>
    </Screen>
  );
}
