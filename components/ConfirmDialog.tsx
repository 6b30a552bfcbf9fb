import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';

import { AppText } from './AppText';
import { Button } from './Button';
import { InlineMessage } from './InlineMessage';
import { ModalLayer } from './ModalLayer';

export interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: string;
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  isDestructive = false,
  isBusy = false,
  error,
  children,
}: ConfirmDialogProps): ReactElement {
  return (
    <ModalLayer label={title} isVisible={isVisible} onClose={onCancel} position="center">
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <AppText role="heading" variant="headingLarge" maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
          <AppText color={colors.secondaryText}>{message}</AppText>
          {children}
          {error !== undefined && <InlineMessage message={error} />}
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              color={isDestructive ? colors.error : colors.primary}
              isBusy={isBusy}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="text" color={colors.text} onPress={onCancel} />
          </View>
        </ScrollView>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '88%',
    maxWidth: 380,
    marginBottom: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md },
  actions: { gap: spacing.xs, marginTop: spacing.sm },
});
