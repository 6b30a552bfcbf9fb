import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { categoryColors, colors } from '@/constants/colors';
import { ENTRY_CATEGORIES } from '@/constants/entryOptions';
import { radius, spacing } from '@/constants/spacing';
import { formatCount } from '@/lib/format/text';
import type { ImportPreview } from '@/lib/import/createImportPreview';

/** At the default text size, two tiles share a row on every phone. */
const MIN_TILE_WIDTH = 135;

export function CategoryTiles({ categories }: Pick<ImportPreview, 'categories'>): ReactElement {
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={styles.grid}>
      {categories.map(({ category, dayCount }) => (
        <View key={category} accessible style={[styles.tile, { flexBasis }]}>
          <Icon name={ENTRY_CATEGORIES[category].icon} size={22} color={categoryColors[category]} />
          <View style={styles.texts}>
            <AppText variant="caption" color={colors.secondaryText}>
              {ENTRY_CATEGORIES[category].label}
            </AppText>
            <AppText variant="bodyStrong">{formatCount(dayCount, 'day')}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.row,
    backgroundColor: colors.inset,
  },
  texts: { flex: 1 },
});
