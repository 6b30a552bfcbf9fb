import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { categoryColors, colors, tabColors } from '@/constants/colors';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import type { CalendarDay } from '@/lib/cycle/calendarDays';
import { CYCLE_MARKER_DESCRIPTIONS } from '@/lib/cycle/describeCalendarDay';
import { NOT_CONTRACEPTION_NOTICE } from '@/lib/cycle/describePrediction';
import { formatDoseTitle, getDoseStatusLabel } from '@/lib/pill/doseText';
import { selectNow, selectTimeZone } from '@/store/clock/selectors';

interface FutureDaySheetProps {
  day: CalendarDay;
  isVisible: boolean;
  onClose: () => void;
}

/** A future day cannot be logged, so a tap shows what is expected on it. */
export function FutureDaySheet({ day, isVisible, onClose }: FutureDaySheetProps): ReactElement {
  const { formatDate, formatInstantTime } = useFormatters();
  const now = useAppSelector(selectNow);
  const timeZone = useAppSelector(selectTimeZone);
  const { cycleMarker, dose } = day;

  return (
    <BottomSheet title={formatDate(day.date, 'full')} isVisible={isVisible} onClose={onClose}>
      {(cycleMarker !== null || dose !== null) && (
        <RowGroup>
          {cycleMarker && (
            <ListRow
              title={CYCLE_MARKER_DESCRIPTIONS[cycleMarker]}
              {...(cycleMarker === 'fertile'
                ? {
                    icon: 'sprout-outline',
                    iconColor: categoryColors.body,
                    subtitle: NOT_CONTRACEPTION_NOTICE,
                  }
                : { icon: 'water-outline', iconColor: categoryColors.flow })}
            />
          )}
          {dose && (
            <ListRow
              icon="pill"
              iconColor={tabColors.pill}
              title={formatDoseTitle(dose)}
              subtitle={dose.pack.pillType.name}
              value={
                day.doseStatus === 'pending'
                  ? `Due at ${formatInstantTime(dose.dueAt, timeZone)}`
                  : getDoseStatusLabel(dose, now)
              }
            />
          )}
        </RowGroup>
      )}
      <AppText color={colors.secondaryText}>You can log this day when it comes.</AppText>
    </BottomSheet>
  );
}
