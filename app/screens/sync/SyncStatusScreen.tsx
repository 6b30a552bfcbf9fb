import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { Footnote } from '@/components/Footnote';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { tabColors } from '@/constants/colors';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { formatCount } from '@/lib/format/text';
import { selectTimeZone } from '@/store/clock/selectors';
import {
  selectLastSyncedAt,
  selectPendingChangeCount,
  selectSyncStatus,
} from '@/store/sync/selectors';

import { RefusedChangesSection } from './RefusedChangesSection';
import { SYNC_APPEARANCES } from './syncAppearances';
import { SyncButton } from './SyncButton';
import { UploadProgress } from './UploadProgress';
import { useStorageWriteNotice } from './useStorageWriteNotice';

export function SyncStatusScreen(): ReactElement {
  const { formatInstant } = useFormatters();
  const status = useAppSelector(selectSyncStatus);
  const pendingCount = useAppSelector(selectPendingChangeCount);
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);
  const timeZone = useAppSelector(selectTimeZone);
  const storageWriteNotice = useStorageWriteNotice();
  const appearance = SYNC_APPEARANCES[status];
  const hasProblem = status === 'failed' || status === 'refused';

  return (
    <Screen title="Sync">
      {storageWriteNotice && <Banner {...storageWriteNotice} />}
      <SectionCard color={appearance.color}>
        <EmptyState {...appearance}>
          <UploadProgress />
          <SyncButton label={hasProblem ? 'Try again' : 'Sync now'} />
        </EmptyState>
      </SectionCard>
      <RefusedChangesSection />
      <SectionCard color={tabColors.journal} icon="cellphone" title="This device">
        <RowGroup>
          <ListRow
            title="Last synced"
            value={lastSyncedAt === null ? 'Not yet' : formatInstant(lastSyncedAt, timeZone)}
          />
          <ListRow
            title="Waiting to sync"
            value={pendingCount === 0 ? 'Nothing' : formatCount(pendingCount, 'change')}
          />
        </RowGroup>
      </SectionCard>
      <Footnote>
        Daypearl syncs by itself. If you change the same detail on two devices, the later change is
        kept.
      </Footnote>
    </Screen>
  );
}
