import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { describeAccountFailure, type AccountFailure } from './describeAccountFailure';

interface FailureMessageProps {
  failure: AccountFailure | null;
  /** Repeats the request that failed. */
  onRetry?: () => void;
}

export function FailureMessage({ failure, onRetry }: FailureMessageProps): ReactElement | null {
  const isRow = !useHasLargeText();
  if (failure === null) return null;
  const isRetryable = failure.status === 'unreachable' || failure.status === 'serverError';
  return (
    <View style={isRow && styles.row}>
      <View style={isRow && styles.message}>
        <InlineMessage message={describeAccountFailure(failure)} />
      </View>
      {isRetryable && onRetry && <Button label="Try again" variant="text" onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1 },
});
