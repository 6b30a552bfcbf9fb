import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Footnote } from '@/components/Footnote';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { categoryColors, colors, tabColors } from '@/constants/colors';
import { useAppSelector } from '@/hooks/useStore';
import { formatNumber } from '@/lib/format/text';
import { selectAccountRecords } from '@/store/import/exportSelectors';
import { shareJournalCsv, shareJsonExport } from '@/store/import/exportThunks';
import { selectHasCompletedFirstPull } from '@/store/session/selectors';
import { selectSyncStatus } from '@/store/sync/selectors';

import { ShareButton } from './ShareButton';

export function DownloadDataScreen(): ReactElement {
  const { packs, doses, entries } = useAppSelector(selectAccountRecords);
  const hasCompletedFirstPull = useAppSelector(selectHasCompletedFirstPull);
  const syncStatus = useAppSelector(selectSyncStatus);
  const takenDoseCount = doses.filter((dose) => dose.takenAt !== null).length;

  return (
    <Screen title="Download my data">
      {!hasCompletedFirstPull && (
        <Banner
          icon="cloud-download-outline"
          color={colors.warning}
          title="Your data is still arriving"
          message="This phone hasn’t finished its first sync, so a download now would be incomplete."
        />
      )}
      {hasCompletedFirstPull && (syncStatus === 'offline' || syncStatus === 'failed') && (
        <Banner
          icon="cloud-off-outline"
          color={colors.warning}
          title="Not synced right now"
          message="You can still download everything on this phone. Recent changes from another device may be missing."
        />
      )}

      <SectionCard
        color={tabColors.journal}
        icon="archive-outline"
        title="Complete copy"
        accessory="JSON"
      >
        <AppText color={colors.secondaryText}>
          Everything in your account, with your settings. Keep it as a backup, or import it later.
        </AppText>
        <RowGroup>
          <ListRow
            icon="book-open-page-variant-outline"
            iconColor={tabColors.journal}
            title="Journal days"
            value={formatNumber(entries.length)}
          />
          <ListRow
            icon="pill"
            iconColor={tabColors.pill}
            title="Pill packs"
            value={formatNumber(packs.length)}
          />
          <ListRow
            icon="check-circle-outline"
            iconColor={colors.primary}
            title="Pills taken"
            value={formatNumber(takenDoseCount)}
          />
        </RowGroup>
        <ShareButton
          label="Save complete copy"
          color={tabColors.journal}
          createShareThunk={shareJsonExport}
        />
      </SectionCard>

      <SectionCard
        color={categoryColors.body}
        icon="table"
        title="Journal spreadsheet"
        accessory="CSV"
      >
        <AppText color={colors.secondaryText}>
          One row for each day you logged, for Excel, Numbers or Google Sheets.
        </AppText>
        <ShareButton
          label="Save spreadsheet"
          variant="outlined"
          color={categoryColors.body}
          createShareThunk={shareJournalCsv}
          unavailableMessage={
            entries.length === 0 ? 'Your journal is empty. Log a day first.' : undefined
          }
        />
      </SectionCard>

      <Footnote>
        These files include your notes and sex log, and have no password. Keep them somewhere
        private.
      </Footnote>
    </Screen>
  );
}
