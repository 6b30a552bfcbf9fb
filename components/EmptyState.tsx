import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { radius, spacing } from '@/constants/spacing';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  color: string;
  title: string;
  message: string;
  /** The buttons that offer the next step. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  color,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={36} color={color} />
      </View>
      <AppText role="heading" variant="headingLarge" align="center">
        {title}
      </AppText>
      <AppText color={colors.secondaryText} align="center" style={styles.message}>
        {message}
      </AppText>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  iconCircle: {
    width: 76,
    height: 76,
    marginBottom: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.recess,
  },
  message: { maxWidth: 320 },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.sm },
});
