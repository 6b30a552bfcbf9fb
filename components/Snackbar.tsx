import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { SnackbarContext, type SnackbarMessage } from '@/hooks/useSnackbar';

import { AppText } from './AppText';
import { Button } from './Button';

const DISPLAY_DURATION_MS = 6000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 88;

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);

  useEffect(() => {
    if (message === null) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => setMessage(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <SnackbarContext value={setMessage}>
      {children}
      {message && <Snackbar {...message} onClose={() => setMessage(null)} />}
    </SnackbarContext>
  );
}

function Snackbar({
  text,
  action,
  onClose,
}: SnackbarMessage & { onClose: () => void }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View role="status" style={[styles.snackbar, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <AppText color={colors.textOnFill} style={styles.text}>
        {text}
      </AppText>
      {action && (
        <Button
          label={action.label}
          variant="text"
          color={colors.textOnFill}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.text,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
  text: { flex: 1, paddingVertical: 14, paddingRight: spacing.sm },
});
