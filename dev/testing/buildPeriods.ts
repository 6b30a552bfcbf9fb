import type { Period } from '@/lib/cycle/periods';
import { addDays, type CalendarDate } from '@/lib/dates/calendarDate';

/** Returns four-day periods separated by `cycleLengths` (oldest first), ending at `lastStartDate`. */
export function buildPeriods(cycleLengths: number[], lastStartDate: CalendarDate): Period[] {
  const startDates = cycleLengths.reduceRight(
    (dates, length) => [addDays(dates[0] ?? lastStartDate, -length), ...dates],
    [lastStartDate],
  );
  return startDates.map((startDate) => ({
    startDate,
    endDate: addDays(startDate, 3),
    bleedingDayCount: 4,
  }));
}
