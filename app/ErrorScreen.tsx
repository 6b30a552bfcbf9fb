import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';

/** Uses no context, because the error can come from a provider. */
export function ErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon="alert-circle-outline"
        color={colors.warning}
        title="Something went wrong"
        message="Daypearl couldn’t show this screen. What you saved is still here, and your reminders are still scheduled."
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: 64,
  },
});
