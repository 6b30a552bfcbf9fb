import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SectionCard } from '@/components/SectionCard';
import { colors, tabColors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';

import { CaseIllustration } from './CaseIllustration';

interface PairingIntroProps {
  isScanning: boolean;
  onPair: () => void;
}

export function PairingIntro({ isScanning, onPair }: PairingIntroProps): ReactElement {
  return (
    <SectionCard color={tabColors.pill}>
      <View style={styles.intro}>
        <CaseIllustration width={180} isConnected />
        <AppText role="heading" variant="headingLarge" align="center">
          Let your case log it
        </AppText>
        <AppText color={colors.secondaryText} align="center">
          Hold the case’s button until its light blinks, then tap Pair. Daypearl asks for Bluetooth
          to find it.
        </AppText>
      </View>
      <Button
        label={isScanning ? 'Looking for your case…' : 'Pair'}
        icon="bluetooth"
        isBusy={isScanning}
        onPress={onPair}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
