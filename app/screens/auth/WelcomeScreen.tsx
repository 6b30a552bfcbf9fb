import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useAppSelector } from '@/hooks/useStore';
import { selectUser } from '@/store/session/selectors';

import { BrandBackground } from './BrandBackground';
import { CredentialsForm } from './CredentialsForm';
import { ExpiredSessionNotice } from './ExpiredSessionNotice';
import { WelcomeHeader } from './WelcomeHeader';

export function WelcomeScreen(): ReactElement {
  // A user who is stored but not signed in has an expired session.
  const expiredUser = useAppSelector(selectUser);

  return (
    <Screen background={<BrandBackground />} contentStyle={styles.content}>
      <WelcomeHeader hasNotice={expiredUser !== null} />
      {expiredUser && <ExpiredSessionNotice />}
      <CredentialsForm initialEmail={expiredUser?.email ?? ''} />
      <View style={styles.privacyNote}>
        <Icon name="shield-lock-outline" size={16} />
        <AppText variant="caption" color={colors.secondaryText} style={styles.privacyText}>
          No ads. Your data is never sold.
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
  },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  privacyText: { flexShrink: 1 },
});
