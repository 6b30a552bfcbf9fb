import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSyncStatusLabel } from '@/app/screens/sync/useSyncStatusLabel';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionCard } from '@/components/SectionCard';
import { tabColors } from '@/constants/colors';

import { FeatureRow } from './FeatureRow';

export function DataSection(): ReactElement {
  const navigation = useNavigation();
  const syncStatus = useSyncStatusLabel();

  return (
    <SectionCard color={tabColors.journal} title="Your data" icon="folder-heart-outline">
      <RowGroup>
        <ListRow
          icon="cloud-sync-outline"
          iconColor={tabColors.journal}
          title="Sync"
          subtitle={syncStatus}
          onPress={() => navigation.navigate('SyncStatus')}
        />
        <ListRow
          icon="stethoscope"
          iconColor={tabColors.journal}
          title="Report for your clinician"
          subtitle="A PDF or text summary"
          onPress={() => navigation.navigate('ExportReport')}
        />
        <ListRow
          icon="tray-arrow-down"
          iconColor={tabColors.journal}
          title="Download my data"
          subtitle="Everything, as JSON or CSV"
          onPress={() => navigation.navigate('DownloadData')}
        />
        <FeatureRow
          routeName="ImportData"
          icon="tray-arrow-up"
          iconColor={tabColors.journal}
          title="Import data"
          subtitle="From Clue, Flo, drip or Daypearl"
        />
      </RowGroup>
    </SectionCard>
  );
}
