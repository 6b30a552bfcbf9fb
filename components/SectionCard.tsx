import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_TARGET, SECTION_STRIPE_WIDTH, spacing } from '@/constants/spacing';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SectionCardProps extends Pick<ViewProps, 'children' | 'style' | 'onLayout' | 'testID'> {
  /** Colors the stripe, the icon and the title. */
  color: string;
  title?: string;
  icon?: IconName;
  /** Shown at the end of the header. A string is set as a caption. */
  accessory?: ReactNode;
  /** Makes the header a button with a chevron. */
  onHeaderPress?: () => void;
  headerAccessibilityLabel?: string;
}

export function SectionCard({
  color,
  title,
  icon,
  accessory,
  onHeaderPress,
  headerAccessibilityLabel = title,
  children,
  style,
  ...viewProps
}: SectionCardProps): ReactElement {
  const isCaption = typeof accessory === 'string';
  const headerContent = (
    <>
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.titleLine}>
        <AppText
          role={onHeaderPress ? undefined : 'heading'}
          variant="heading"
          color={color}
          style={styles.shrinkable}
        >
          {title}
        </AppText>
        {isCaption && (
          <AppText variant="caption" color={colors.secondaryText} style={styles.shrinkable}>
            {accessory}
          </AppText>
        )}
      </View>
      {!isCaption && accessory}
    </>
  );

  return (
    <View {...viewProps} style={[styles.section, { borderLeftColor: color }, style]}>
      {title !== undefined &&
        (onHeaderPress ? (
          <Touchable
            aria-label={headerAccessibilityLabel}
            onPress={() => onHeaderPress()}
            style={styles.header}
          >
            {headerContent}
            <Icon name="chevron-right" size={22} />
          </Touchable>
        ) : (
          <View style={styles.header}>{headerContent}</View>
        ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.md,
    padding: spacing.lg,
    borderLeftWidth: SECTION_STRIPE_WIDTH,
    backgroundColor: colors.surface,
  },
  // The negative margins let the header's touch target overlap the section's padding and gap.
  header: {
    minHeight: MIN_TOUCH_TARGET,
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  titleLine: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  shrinkable: { flexShrink: 1 },
});
