import { type DateRange, listDates } from '@/lib/dates/calendarDate';

const CYCLE_LENGTH = 28;
const PERIOD_LENGTH = 4;

/** Returns a `measurements.json` with three measurements a day, and a period every 28 days. */
export function buildClueExport(range: DateRange): string {
  const measurements = listDates(range).flatMap((date, dayIndex) => {
    const isPeriodDay = dayIndex % CYCLE_LENGTH < PERIOD_LENGTH;
    return [
      isPeriodDay
        ? { date, type: 'period', value: { option: 'medium' } }
        : { date, type: 'bbt', value: { celsius: 36.5 } },
      { date, type: 'feelings', value: [{ option: isPeriodDay ? 'sad' : 'happy' }] },
      { date, type: 'pain', value: [{ option: isPeriodDay ? 'period_cramps' : 'pain_free' }] },
    ];
  });
  return JSON.stringify(measurements);
}
