import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandBackground } from '@/app/screens/auth/BrandBackground';
import { PaywallPillCard } from '@/app/screens/pill/PaywallPillCard';
import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typography';
import { useAppSelector } from '@/hooks/useStore';
import { selectPaywallReason, type PaywallReason } from '@/store/entitlement/selectors';

import { CheckoutPanel } from './CheckoutPanel';
import { PlanBenefits } from './PlanBenefits';
import { RenewalTerms } from './RenewalTerms';

const HEADINGS: Record<PaywallReason, { title: string; message: string }> = {
  neverSubscribed: {
    title: 'One plan for all of Daypearl',
    message: 'Take your pill on time and get to know your cycle.',
  },
  lapsed: {
    title: 'Your subscription has ended',
    message:
      'Your records are safe and your reminders continue. You can download your data in Settings.',
  },
  unconfirmed: {
    title: 'We couldn’t check your subscription',
    message: 'If you already subscribe, connect to the internet and tap Restore.',
  },
};

export function PaywallScreen(): ReactElement {
  const navigation = useNavigation();
  const reason = useAppSelector(selectPaywallReason);
  const { title, message } = HEADINGS[reason];

  return (
    <Screen background={<BrandBackground />} footer={<CheckoutPanel />}>
      <View style={styles.heading}>
        <View style={styles.topLine}>
          <BrandMark size={reason === 'neverSubscribed' ? 72 : 44} />
          <IconButton
            icon="cog-outline"
            label="Settings"
            color={colors.text}
            onPress={() => navigation.navigate('AccountSettings')}
          />
        </View>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}>
          {title}
        </AppText>
        <AppText color={colors.secondaryText}>{message}</AppText>
      </View>
      <PaywallPillCard />
      <PlanBenefits />
      <RenewalTerms />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingHorizontal: 20, paddingVertical: spacing.lg },
  topLine: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginRight: -spacing.md,
    marginBottom: spacing.sm,
  },
});
