import type { ReactElement } from 'react';

import { PatternHints } from '@/app/screens/calendar/PatternHints';
import { PredictionBanner } from '@/app/screens/calendar/PredictionBanner';
import { QuickLogSections } from '@/app/screens/entry/QuickLogSections';
import { MissedPillBanner } from '@/app/screens/guidance/MissedPillBanner';
import { TodayPillCard } from '@/app/screens/pill/TodayPillCard';
import { NotificationsDeniedBanner } from '@/app/screens/reminders/NotificationsDeniedBanner';
import { SyncIndicator } from '@/app/screens/sync/SyncIndicator';
import { Screen } from '@/components/Screen';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { getLocalTime } from '@/lib/dates/timeZone';
import { selectNow, selectTimeZone, selectToday } from '@/store/clock/selectors';
import { selectCycleDay } from '@/store/cycle/selectors';
import type { RootState } from '@/store/types';

import { MostUrgentNotice } from './MostUrgentNotice';

function selectGreeting(state: RootState): string {
  const time = getLocalTime(selectNow(state), selectTimeZone(state));
  if (time < '04:00' || time >= '17:00') return 'Good evening';
  return time < '12:00' ? 'Good morning' : 'Good afternoon';
}

export function TodayScreen(): ReactElement {
  const { formatDate } = useFormatters();
  const greeting = useAppSelector(selectGreeting);
  const today = formatDate(useAppSelector(selectToday), 'full');
  const cycleDay = useAppSelector(selectCycleDay);

  return (
    <Screen
      title={greeting}
      subtitle={cycleDay === null ? today : `${today} · Cycle day ${cycleDay}`}
      headerAccessory={<SyncIndicator />}
    >
      <MissedPillBanner />
      <NotificationsDeniedBanner />
      <MostUrgentNotice />
      <TodayPillCard />
      <PredictionBanner />
      <QuickLogSections>
        <PatternHints />
      </QuickLogSections>
    </Screen>
  );
}
