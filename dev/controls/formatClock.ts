import { getLocalDate, getLocalTime } from '@/lib/dates/timeZone';

export function formatClock(instant: number, timeZone: string): string {
  return `${getLocalDate(instant, timeZone)} ${getLocalTime(instant, timeZone)}`;
}
