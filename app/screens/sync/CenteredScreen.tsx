import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/Screen';
import { spacing } from '@/constants/spacing';

export function CenteredScreen({ children }: { children: ReactNode }): ReactElement {
  return <Screen contentStyle={styles.content}>{children}</Screen>;
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingHorizontal: spacing.xl, paddingTop: spacing.xl },
});
