import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MissedPillBanner } from '@/app/screens/guidance/MissedPillBanner';
import { PillHelpBanner } from '@/app/screens/guidance/PillHelpBanner';
import { Banner } from '@/components/Banner';
import { Screen } from '@/components/Screen';
import { tabColors } from '@/constants/colors';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { formatRegimen } from '@/lib/pill/regimen';
import { selectToday } from '@/store/clock/selectors';
import { selectCurrentPack, selectLatestPack } from '@/store/pill/selectors';

import { EarlierPacksSection } from './EarlierPacksSection';
import { PackActionsSection } from './PackActionsSection';
import { PackNotices } from './PackNotices';
import { PackRefillSection } from './PackRefillSection';
import { PackSection } from './PackSection';
import { PackSetupCard } from './PackSetupCard';
import { ScheduleSections } from './ScheduleSections';
import { ShiftSteps } from './ShiftSteps';

export function PillScreen(): ReactElement {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);
  const pack = useAppSelector(selectCurrentPack);
  const latestPack = useAppSelector(selectLatestPack);

  if (pack === null || latestPack === null) {
    return (
      <Screen title="Pill" subtitle="No pack in use">
        <PackSetupCard />
        <EarlierPacksSection />
        <PillHelpBanner />
      </Screen>
    );
  }
  return (
    <Screen title="Pill" subtitle={`${pack.pillType.name} · ${formatRegimen(pack.pillType)}`}>
      <MissedPillBanner />
      <PackNotices />
      <ShiftSteps />
      <PackSection pack={pack} title={pack.startDate > today ? 'Upcoming pack' : 'This pack'} />
      {latestPack.id !== pack.id && (
        <Banner
          icon="calendar-start-outline"
          color={tabColors.pill}
          title={`Next: ${latestPack.pillType.name} from ${formatDate(latestPack.startDate, 'medium')}`}
          message="The settings below are for that pack."
          onPress={() => navigation.navigate('PackDetail', { packId: latestPack.id })}
        />
      )}
      <ScheduleSections pack={latestPack} />
      <PackRefillSection pack={latestPack} />
      <PackActionsSection pack={latestPack} />
      <EarlierPacksSection />
      <PillHelpBanner />
    </Screen>
  );
}
