import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, tabColors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';

import { Caption } from './Caption';

/** At the default text size, two tiles share a row on a 320 dp screen. */
const MIN_TILE_WIDTH = 130;

interface InsightTileProps {
  title: string;
  headline: string;
  /** The content of the sheet that the tile opens. */
  children: ReactNode;
}

export function InsightTile({ title, headline, children }: InsightTileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${title}, ${headline}`}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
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
    flexGrow: 1,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.row,
    backgroundColor: colors.inset,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
