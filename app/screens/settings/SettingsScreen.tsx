import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { SignOutDialog } from '@/app/screens/auth/SignOutDialog';
import { Footnote } from '@/components/Footnote';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { colors, tabColors } from '@/constants/colors';
import { useAppSelector } from '@/hooks/useStore';
import { selectHasAccess } from '@/store/entitlement/selectors';
import { selectIsAppLockEnabled } from '@/store/privacy/selectors';
import { selectUser } from '@/store/session/selectors';

import { DataSection } from './DataSection';
import { DeleteAccountRow } from './DeleteAccountRow';
import { TrackingSection } from './TrackingSection';
import { useEntitlementDescription } from './useEntitlementDescription';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  const hasAccess = useAppSelector(selectHasAccess);
  const isAppLockEnabled = useAppSelector(selectIsAppLockEnabled);
  const subscription = useEntitlementDescription();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen title="Settings" subtitle={user?.email}>
      <SectionCard color={colors.primary} title="Account" icon="account-outline">
        <RowGroup>
          <ListRow
            icon="check-decagram-outline"
            title="Subscription"
            subtitle={`${subscription.label} · ${subscription.detail}`}
            iconColor={hasAccess ? colors.primary : colors.warning}
            onPress={() => navigation.navigate('Subscription')}
          />
          <ListRow
            icon="shield-lock-outline"
            iconColor={colors.primary}
            title="Privacy"
            subtitle={isAppLockEnabled ? 'App lock is on' : 'App lock and discreet notifications'}
            onPress={() => navigation.navigate('Privacy')}
          />
        </RowGroup>
      </SectionCard>
      <TrackingSection />
      <DataSection />
      <SectionCard color={tabColors.settings}>
        <RowGroup>
          <ListRow
            icon="information-outline"
            title="About"
            onPress={() => navigation.navigate('About')}
          />
          <ListRow
            icon="logout"
            title="Sign out"
            accessory={null}
            onPress={() => setIsConfirmingSignOut(true)}
          />
          <DeleteAccountRow />
        </RowGroup>
      </SectionCard>
      <Footnote>No ads. No analytics. Your data is never sold.</Footnote>
      {isConfirmingSignOut && <SignOutDialog onClose={() => setIsConfirmingSignOut(false)} />}
    </Screen>
  );
}
