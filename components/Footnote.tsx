import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/constants/colors';
import { SECTION_STRIPE_WIDTH, spacing } from '@/constants/spacing';

import { AppText } from './AppText';

/** Small print between or below a screen's sections, aligned with their content. */
export function Footnote({ children }: { children: ReactNode }): ReactElement {
  return (
    <AppText variant="caption" color={colors.secondaryText} style={styles.footnote}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.lg + SECTION_STRIPE_WIDTH, paddingVertical: spacing.sm },
});
