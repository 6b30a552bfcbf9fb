import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { colors, tabColors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';

export function AboutScreen(): ReactElement {
  const version = Constants.expoConfig?.version;

  return (
    <Screen title="About">
      <View style={styles.brand}>
        <BrandMark size={80} />
        <AppText variant="title">Daypearl</AppText>
        {version !== undefined && (
          <AppText variant="caption" color={colors.secondaryText}>
            Version {version}
          </AppText>
        )}
      </View>
      <SectionCard color={colors.warning} title="Health information" icon="stethoscope">
        <AppText variant="bodyStrong">Not medical advice; ask your clinician.</AppText>
        <AppText color={colors.secondaryText}>
          Missed-pill guidance draws on CDC and FSRH recommendations and product labels. No
          clinician has reviewed it. Cycle predictions are estimates, not contraception.
        </AppText>
      </SectionCard>
      <SectionCard color={tabColors.pill} title="Pill catalog" icon="pill">
        <AppText color={colors.secondaryText}>
          US products come from RxNorm, courtesy of the U.S. National Library of Medicine (NLM). NLM
          is not responsible for Daypearl and does not endorse it. UK products come from NHS
          formularies.
        </AppText>
        <AppText color={colors.secondaryText}>
          The data may not be current, so check it against your own pack.
        </AppText>
      </SectionCard>
      <SectionCard color={tabColors.settings} title="Type and icons" icon="format-font">
        <AppText color={colors.secondaryText}>
          Nunito, under the SIL Open Font License. Material Design Icons by Pictogrammers, under the
          Apache License 2.0.
        </AppText>
      </SectionCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.lg },
});
