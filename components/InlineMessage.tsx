import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';

import { AppText } from './AppText';
import { Icon } from './Icon';

const TONES = {
  error: { icon: 'alert-circle-outline', color: colors.error },
  warning: { icon: 'alert-outline', color: colors.warning },
  info: { icon: 'information-outline', color: colors.secondaryText },
  success: { icon: 'check-circle-outline', color: colors.primary },
} as const;

interface InlineMessageProps {
  message: string;
  tone?: keyof typeof TONES;
}

/** A short message beside the field or button that it concerns. */
export function InlineMessage({ message, tone = 'error' }: InlineMessageProps): ReactElement {
  const { icon, color } = TONES[tone];

  useEffect(() => {
    if (tone === 'error') AccessibilityInfo.announceForAccessibility(message);
  }, [tone, message]);

  return (
    <View accessible role={tone === 'error' ? 'alert' : undefined} style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  text: { flex: 1 },
});
