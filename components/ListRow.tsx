import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { radius, spacing } from '@/constants/spacing';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Shown at the end of the row. */
  value?: string;
  /** Left out with large text, which needs the width. */
  icon?: IconName;
  iconColor?: string;
  titleColor?: string;
  valueColor?: string;
  /** Replaces the chevron that a pressable row shows. `null` shows nothing. */
  accessory?: ReactNode;
  onPress?: () => void;
  role?: 'button' | 'switch' | 'radio' | 'checkbox';
  isChecked?: boolean;
  accessibilityLabel?: string;
}

/** An inset row inside a `SectionCard` or a `BottomSheet`. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  iconColor,
  titleColor,
  valueColor = colors.secondaryText,
  onPress,
  accessory = onPress && <Icon name="chevron-right" size={22} />,
  role,
  isChecked,
  accessibilityLabel = [title, value, subtitle].filter(Boolean).join(', '),
}: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {icon && !hasLargeText && <Icon name={icon} size={22} color={iconColor} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText color={titleColor} style={styles.shrinkable}>
            {title}
          </AppText>
          {value !== undefined && (
            <AppText color={valueColor} style={styles.shrinkable}>
              {value}
            </AppText>
          )}
        </View>
        {subtitle !== undefined && (
          <AppText variant="caption" color={colors.secondaryText}>
            {subtitle}
          </AppText>
        )}
      </View>
      {accessory}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.row,
    backgroundColor: colors.inset,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  shrinkable: { flexShrink: 1 },
});
