import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { InlineMessage } from '@/components/InlineMessage';
import { SectionCard } from '@/components/SectionCard';
import { colors, tabColors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useFormatters } from '@/hooks/useFormatters';
import { formatCount } from '@/lib/format/text';
import { hasChanges, type ImportPreview } from '@/lib/import/createImportPreview';

import { SOURCE_TITLES } from './importText';

export function ImportSummary({ preview }: { preview: ImportPreview }): ReactElement {
  const { formatDateRange } = useFormatters();
  const { source, dateRange, fileDayCount, changedDayCount, packCount, skipped } = preview;
  const dates = dateRange && formatDateRange(dateRange, 'shortWithYear');
  const skippedCount = skipped.reduce((total, { count }) => total + count, 0);

  if (!hasChanges(preview)) {
    return (
      <SectionCard color={tabColors.journal}>
        <EmptyState
          icon={dates ? 'book-check-outline' : 'file-outline'}
          color={tabColors.journal}
          title={dates ? 'Nothing new to add' : 'Nothing to import'}
          message={
            dates
              ? `Your journal already covers this file:\n${dates}`
              : 'This file has no logged days that Daypearl can use.'
          }
        />
      </SectionCard>
    );
  }

  return (
    <SectionCard color={tabColors.journal} style={styles.section}>
      <AppText variant="caption" color={colors.secondaryText}>
        {SOURCE_TITLES[source]}
      </AppText>
      <AppText role="heading" variant="title" aria-live="polite">
        {changedDayCount > 0 ? formatCount(changedDayCount, 'day') : formatCount(packCount, 'pack')}{' '}
        to add
      </AppText>
      {dates && <AppText>{dates}</AppText>}
      {fileDayCount > changedDayCount && (
        <InlineMessage
          tone="info"
          message={`Your journal already covers ${formatCount(fileDayCount - changedDayCount, 'day')}.`}
        />
      )}
      {skippedCount > 0 && (
        <InlineMessage
          tone="warning"
          message={`${formatCount(skippedCount, 'item')} can’t be imported. See why below.`}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
