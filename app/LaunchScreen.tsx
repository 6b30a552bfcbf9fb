import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/BrandMark';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';

export function LaunchScreen(): ReactElement {
  return (
    <View style={styles.screen}>
      <BrandMark size={120} />
      <ActivityIndicator accessible accessibilityLabel="Opening Daypearl" color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    backgroundColor: colors.background,
  },
});
