import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { tabColors } from '@/constants/colors';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { describeDose } from '@/lib/journal/describeDose';
import { formatDoseTitle, getDoseStatusLabel } from '@/lib/pill/doseText';
import { findDoseOnDate } from '@/lib/pill/scheduledDoses';
import { selectNow } from '@/store/clock/selectors';
import { selectPillData } from '@/store/pill/selectors';

export function EntryDoseBanner({ date }: { date: CalendarDate }): ReactElement | null {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const now = useAppSelector(selectNow);
  const dose = findDoseOnDate(useAppSelector(selectPillData), date);
  if (dose === null) return null;

  const { packId, dayIndex } = dose;
  const status =
    describeDose(dose, now, formatters)?.text ?? getDoseStatusLabel(dose, now).toLowerCase();
  return (
    <Banner
      icon="pill"
      color={tabColors.pill}
      title={`${formatDoseTitle(dose)}: ${status}`}
      onPress={() => navigation.navigate('DoseDetail', { packId, dayIndex })}
    />
  );
}
