import type { ReactElement } from 'react';

import { SYNC_APPEARANCES } from '@/app/screens/sync/syncAppearances';
import { UploadProgress } from '@/app/screens/sync/UploadProgress';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { SectionCard } from '@/components/SectionCard';
import { colors } from '@/constants/colors';
import { useAppSelector } from '@/hooks/useStore';
import { formatCount, formatList } from '@/lib/format/text';
import type { ImportPreview } from '@/lib/import/createImportPreview';
import { selectSyncStatus } from '@/store/sync/selectors';

interface ImportResultProps {
  preview: ImportPreview;
  /** False when writing to the device's storage failed. */
  isStored: boolean;
}

export function ImportResult({ preview, isStored }: ImportResultProps): ReactElement {
  const sync = SYNC_APPEARANCES[useAppSelector(selectSyncStatus)];
  const additions = [
    preview.changedDayCount > 0 ? formatCount(preview.changedDayCount, 'day') : '',
    preview.packCount > 0 ? formatCount(preview.packCount, 'pill pack') : '',
  ].filter(Boolean);

  return (
    <>
      <SectionCard color={colors.primary}>
        <EmptyState
          icon="check-circle-outline"
          color={colors.primary}
          title="Your history is in"
          message={`Daypearl added ${formatList(additions)}. Your calendar and predictions are up to date.`}
        />
      </SectionCard>
      {!isStored && (
        <Banner
          icon="alert-outline"
          color={colors.error}
          title="This phone couldn’t store it"
          message="Free up some space, and keep Daypearl open until it has synced. Importing the file again is safe."
        />
      )}
      <SectionCard color={sync.color} icon={sync.icon} title={sync.title}>
        <AppText color={colors.secondaryText}>{sync.message}</AppText>
        <UploadProgress />
      </SectionCard>
    </>
  );
}
