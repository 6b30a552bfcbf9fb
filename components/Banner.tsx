import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/spacing';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { SectionCard } from './SectionCard';
import { Touchable } from './Touchable';

export interface BannerProps {
  icon: IconName;
  color: string;
  title: string;
  message?: string;
  /** Makes the banner a button with a chevron. */
  onPress?: () => void;
  /** Buttons under the text. The first one is the main action. */
  actions?: { label: string; onPress: () => void }[];
  onDismiss?: () => void;
}

export function Banner({
  icon,
  color,
  title,
  message,
  onPress,
  actions,
  onDismiss,
}: BannerProps): ReactElement {
  const content = (
    <>
      <Icon name={icon} size={26} color={color} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {message !== undefined && (
          <AppText variant="caption" color={colors.secondaryText}>
            {message}
          </AppText>
        )}
      </View>
    </>
  );

  return (
    <SectionCard color={color} style={styles.banner}>
      <View style={styles.line}>
        {onPress ? (
          <Touchable onPress={() => onPress()} style={styles.content}>
            {content}
            {!onDismiss && <Icon name="chevron-right" size={22} />}
          </Touchable>
        ) : (
          <View accessible style={styles.content}>
            {content}
          </View>
        )}
        {onDismiss && (
          <View style={styles.dismiss}>
            <IconButton icon="close" size={20} label={`Dismiss: ${title}`} onPress={onDismiss} />
          </View>
        )}
      </View>
      {actions && (
        <View style={styles.actions}>
          {actions.map((action, actionIndex) => (
            <Button
              key={action.label}
              {...action}
              isCompact
              color={color}
              variant={actionIndex === 0 ? 'filled' : 'outlined'}
              style={styles.action}
            />
          ))}
        </View>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: 0, gap: 0 },
  line: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  dismiss: { marginRight: -spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingBottom: spacing.md },
  action: { flexGrow: 1 },
});
