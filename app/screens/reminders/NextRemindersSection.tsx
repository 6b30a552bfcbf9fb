import type { ReactElement } from 'react';

import { useDoseText } from '@/app/screens/pill/useDoseText';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionCard } from '@/components/SectionCard';
import { tabColors } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useAppSelector } from '@/hooks/useStore';
import { capitalizeFirstLetter } from '@/lib/format/text';
import type { NotificationKind } from '@/lib/reminders/types';
import { selectNow } from '@/store/clock/selectors';
import {
  selectNotificationPermission,
  selectPendingNotifications,
} from '@/store/reminders/selectors';

const MAX_ROW_COUNT = 5;

const APPEARANCE_BY_KIND: Record<NotificationKind, { icon: IconName; label: string }> = {
  reminder: { icon: 'pill', label: 'Pill reminder' },
  snooze: { icon: 'alarm-snooze', label: 'Snoozed reminder' },
  takeNow: { icon: 'pill', label: 'Pill reminder' },
  missedPill: { icon: 'alert-circle-outline', label: 'Missed-pill alert, only if not taken' },
  refill: { icon: 'package-variant', label: 'Refill reminder' },
  scheduleExpiry: { icon: 'calendar-refresh-outline', label: 'Reminder to open Daypearl' },
  test: { icon: 'bell-ring-outline', label: 'Test reminder' },
};

/** Lists what the OS reports as pending, rather than the plan. */
export function NextRemindersSection(): ReactElement | null {
  const doseText = useDoseText();
  const now = useAppSelector(selectNow);
  const permission = useAppSelector(selectNotificationPermission);
  const upcoming = useAppSelector(selectPendingNotifications)
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => first.fireAt - second.fireAt);
  if (permission !== 'granted' || upcoming.length === 0) return null;

  return (
    <SectionCard
      color={tabColors.pill}
      icon="clock-outline"
      title="Coming up"
      accessory={`${upcoming.length} scheduled`}
    >
      <RowGroup>
        {upcoming.slice(0, MAX_ROW_COUNT).map(({ id, kind, fireAt }) => (
          <ListRow
            key={id}
            icon={APPEARANCE_BY_KIND[kind].icon}
            title={capitalizeFirstLetter(doseText.formatDayAndTime(fireAt))}
            subtitle={APPEARANCE_BY_KIND[kind].label}
          />
        ))}
      </RowGroup>
    </SectionCard>
  );
}
