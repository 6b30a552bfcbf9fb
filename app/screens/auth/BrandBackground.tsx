import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radius } from '@/constants/spacing';

export function BrandBackground(): ReactElement {
  return (
    <LinearGradient
      colors={[colors.brandGradientStart, colors.background]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.5, y: 0.55 }}
      style={styles.gradient}
    >
      <View style={styles.circle} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: { flex: 1, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    top: -92,
    right: -124,
    width: 344,
    height: 344,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
    opacity: 0.09,
  },
});
