import type { ReactElement } from 'react';

import { DeviceRemindersRow } from '@/app/screens/reminders/DeviceRemindersRow';
import { ListRow } from '@/components/ListRow';
import { SectionCard } from '@/components/SectionCard';
import { tabColors } from '@/constants/colors';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { getUtcOffsetMinutes } from '@/lib/dates/timeZone';
import { formatTimeZone } from '@/lib/format/text';
import { getLatestSegment } from '@/lib/pill/dueTimes';
import { getReminderTimes } from '@/lib/pill/reminderTimes';
import type { ScheduledPack } from '@/lib/pill/types';
import { selectNow } from '@/store/clock/selectors';
import {
  changeReminderTimes,
  changeTravelMode,
  rescheduleDoses,
} from '@/store/pill/scheduleThunks';
import { selectScheduleTimeZone, selectTravelMode } from '@/store/pill/selectors';

import { ReminderTimesEditor } from './ReminderTimesEditor';
import { TravelModeSection } from './TravelModeSection';

export function ScheduleSections({ pack }: { pack: ScheduledPack }): ReactElement {
  const dispatch = useAppDispatch();
  const travelMode = useAppSelector(selectTravelMode);
  const packTimeZone = getLatestSegment(pack).timeZone;
  const expectedTimeZone = useAppSelector(selectScheduleTimeZone);
  // A phone that first signs in after a trip has seen no zone change of its own.
  const followsOtherClock = useAppSelector((state) => {
    const now = selectNow(state);
    return getUtcOffsetMinutes(now, packTimeZone) !== getUtcOffsetMinutes(now, expectedTimeZone);
  });

  return (
    <>
      <SectionCard color={tabColors.today} icon="bell-outline" title="Reminders">
        <ReminderTimesEditor
          times={getReminderTimes(pack)}
          pillType={pack.pillType}
          scheduleTimeZone={packTimeZone}
          onChange={(times) => dispatch(changeReminderTimes(times))}
        />
        <DeviceRemindersRow />
      </SectionCard>
      <TravelModeSection
        travelMode={travelMode}
        pillKind={pack.pillType.kind}
        onChange={(mode) => dispatch(changeTravelMode(mode))}
      >
        {followsOtherClock && (
          <ListRow
            icon="earth"
            iconColor={tabColors.calendar}
            title={`Switch to ${formatTimeZone(expectedTimeZone)} time`}
            subtitle={`Your reminders follow ${formatTimeZone(packTimeZone)} time, set on another device.`}
            onPress={() => dispatch(rescheduleDoses())}
          />
        )}
      </TravelModeSection>
    </>
  );
}
