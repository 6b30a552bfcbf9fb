import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, tabColors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';

import { Caption } from './Caption';

interface InsightTileProps {
  title: string;
  headline: string;
  /** The content of the sheet that the tile opens. */
  children: ReactNode;
}

export function InsightTile({ title, headline, children }: InsightTileProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${title}, ${headline}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.tile}
      >
        <View style={styles.titleLine}>
          <AppText color={tabColors.journal} style={styles.title}>
            {title}
          </AppText>
          <Icon name="chevron-right" size={18} />
        </View>
        <Caption>{headline}</Caption>
      </Touchable>
      <BottomSheet title={title} isVisible={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        {children}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.row,
    backgroundColor: colors.inset,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
