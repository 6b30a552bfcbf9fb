import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { SectionCard } from '@/components/SectionCard';
import { colors, tabColors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useFormatters } from '@/hooks/useFormatters';
import { formatCount } from '@/lib/format/text';
import { hasChanges, type ImportPreview } from '@/lib/import/createImportPreview';

import { SOURCE_TITLES } from './importText';

interface ImportSummaryProps {
  fileName: string;
  preview: ImportPreview;
}

function getHeadline({ changedDayCount, packCount, fileDayCount }: ImportPreview): string {
  if (changedDayCount > 0) return `${formatCount(changedDayCount, 'day')} to add`;
  if (packCount > 0) return `${formatCount(packCount, 'pack')} to add`;
  return fileDayCount > 0 ? 'Nothing new to add' : 'Nothing to import';
}

function getExplanation(preview: ImportPreview): string | null {
  if (preview.fileDayCount === 0) {
    return hasChanges(preview) ? null : 'This file has no logged days that Daypearl can use.';
  }
  const unchangedDayCount = preview.fileDayCount - preview.changedDayCount;
  if (unchangedDayCount === 0) return null;
  return `Your journal already covers ${formatCount(unchangedDayCount, 'day')} in this file.`;
}

export function ImportSummary({ fileName, preview }: ImportSummaryProps): ReactElement {
  const { formatDateRange } = useFormatters();
  const explanation = getExplanation(preview);
  return (
    <SectionCard color={tabColors.journal} style={styles.section}>
      <AppText variant="caption" color={colors.secondaryText}>
        {SOURCE_TITLES[preview.source]} · {fileName}
      </AppText>
      <AppText role="heading" variant="title" aria-live="polite">
        {getHeadline(preview)}
      </AppText>
      {preview.dateRange && (
        <AppText>{formatDateRange(preview.dateRange, 'shortWithYear')}</AppText>
      )}
      {explanation !== null && <AppText color={colors.secondaryText}>{explanation}</AppText>}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
