import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';

import { SignOutDialog } from './SignOutDialog';

/** Signing out is the only way to erase the data of an account that another device deleted. */
export function ExpiredSessionNotice(): ReactElement {
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <View style={styles.notice}>
      <InlineMessage
        tone="warning"
        message="Your session has ended, so please sign in again. Your records and reminders are still on this device."
      />
      <Button
        label="Erase them from this device"
        variant="text"
        color={colors.text}
        onPress={() => setIsConfirmingSignOut(true)}
      />
      {isConfirmingSignOut && <SignOutDialog onClose={() => setIsConfirmingSignOut(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    borderRadius: radius.row,
    backgroundColor: colors.surface,
  },
});
