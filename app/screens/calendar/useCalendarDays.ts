import { useAppSelector } from '@/hooks/useStore';
import { listCalendarDays, type CalendarDay } from '@/lib/cycle/calendarDays';
import type { CalendarMonth } from '@/lib/dates/calendarDate';
import { selectNow, selectToday } from '@/store/clock/selectors';
import { selectForecast } from '@/store/cycle/forecastSelectors';
import { selectPillData } from '@/store/pill/selectors';
import { selectEntriesByMonth } from '@/store/records/selectors';

export function useCalendarDays(month: CalendarMonth): CalendarDay[] {
  const entriesByDate = useAppSelector((state) => selectEntriesByMonth(state)[month]);
  const pillData = useAppSelector(selectPillData);
  const forecast = useAppSelector(selectForecast);
  const today = useAppSelector(selectToday);
  const now = useAppSelector(selectNow);
  return listCalendarDays(month, { entriesByDate, pillData, forecast, today, now });
}
