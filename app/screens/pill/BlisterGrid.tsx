import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { PACK_PAGE_SIZE } from '@/components/PackRing';
import { colors, tabColors } from '@/constants/colors';
import { MIN_TOUCH_TARGET, radius, SECTION_STRIPE_WIDTH, spacing } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typography';
import { useFormatters } from '@/hooks/useFormatters';
import type { ScheduledDose } from '@/lib/pill/types';

import { BLISTER_COLUMN_COUNT, BLISTER_COLUMN_WIDTH, BlisterCell } from './BlisterCell';

/** A 35-day pack fits on one page. */
const MAX_UNPAGED_DAY_COUNT = 35;
const SECTION_INSETS = 2 * spacing.lg + SECTION_STRIPE_WIDTH;

interface BlisterGridProps {
  doses: ScheduledDose[];
  /** Selects the page that shows first. */
  initialDayIndex: number;
}

export function BlisterGrid({ doses, initialDayIndex }: BlisterGridProps): ReactElement {
  const { formatDate } = useFormatters();
  const [chosenPageIndex, setChosenPageIndex] = useState<number | null>(null);
  const pageSize = doses.length > MAX_UNPAGED_DAY_COUNT ? PACK_PAGE_SIZE : doses.length;
  const pageCount = Math.ceil(doses.length / pageSize);
  const pageIndex = Math.min(
    chosenPageIndex ?? Math.floor(initialDayIndex / pageSize),
    pageCount - 1,
  );
  const firstIndex = pageIndex * pageSize;
  const pageDoses = doses.slice(firstIndex, firstIndex + pageSize);
  const turnPage = (step: number): void =>
    setChosenPageIndex((pageIndex + step + pageCount) % pageCount);

  // On a narrow phone the grid extends into the section's padding to keep full touch targets.
  const contentWidth = useWindowDimensions().width - SECTION_INSETS;
  const overflow = Math.max(0, BLISTER_COLUMN_COUNT * MIN_TOUCH_TARGET - contentWidth);

  return (
    <View style={[styles.blister, { marginHorizontal: -overflow / 2 }]}>
      <View aria-hidden style={styles.grid}>
        {pageDoses.slice(0, BLISTER_COLUMN_COUNT).map(({ id, date }) => (
          <AppText
            key={id}
            variant="caption"
            color={colors.secondaryText}
            align="center"
            maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {formatDate(date, 'weekdayShort')}
          </AppText>
        ))}
      </View>
      <View style={styles.grid}>
        {pageDoses.map((dose) => (
          <BlisterCell key={dose.id} dose={dose} />
        ))}
      </View>
      {pageCount > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-left"
            label="Earlier days"
            color={tabColors.pill}
            onPress={() => turnPage(-1)}
          />
          <AppText aria-live="polite" align="center" style={styles.pageLabel}>
            {`Days ${firstIndex + 1} to ${firstIndex + pageDoses.length} of ${doses.length}`}
          </AppText>
          <IconButton
            icon="chevron-right"
            label="Later days"
            color={tabColors.pill}
            onPress={() => turnPage(1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  blister: {
    paddingVertical: spacing.sm,
    borderRadius: radius.row,
    backgroundColor: colors.recess,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: BLISTER_COLUMN_WIDTH, marginBottom: spacing.xs },
  pager: { flexDirection: 'row', alignItems: 'center', marginBottom: -spacing.xs },
  pageLabel: { flex: 1 },
});
