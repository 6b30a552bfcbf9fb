import type { CalendarDate } from '@/lib/dates/calendarDate';
import { saveEntries } from '@/store/records/thunks';

import { buildPeriodEntries } from './buildEntry';
import type { TestDevice } from './createTestDevice';

/** Logs a four-day period from each of `startDates`. */
export function seedPeriods(device: TestDevice, startDates: CalendarDate[]): void {
  const entries = buildPeriodEntries(startDates);
  device.dispatch(saveEntries(entries.map(({ date, flow }) => ({ date, changes: { flow } }))));
}
