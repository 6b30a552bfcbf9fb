import type { CalendarDate, ClockTime } from '@/lib/dates/calendarDate';
import { getLocalDate, toTimestamp } from '@/lib/dates/timeZone';
import type { PackFields, PillType } from '@/lib/records/types';

import { sortReminderTimes } from './reminderTimes';

export interface PackSettings {
  pillType: PillType;
  startDate: CalendarDate;
  reminderTimes: ClockTime[];
  /** The device zone in local mode and the home zone in home mode. */
  scheduleTimeZone: string;
  packsOnHand: number;
  refillAlertDaysBefore: number;
  /** Applies only to a start date in the past. */
  hasTakenEarlierPills: boolean;
}

/** Returns the fields of a pack that follows no other. `timeZone` is the device zone. */
export function createPack(settings: PackSettings, now: number, timeZone: string): PackFields {
  const { pillType, startDate } = settings;
  const reminderTimes = sortReminderTimes(settings.reminderTimes);
  const [reminderTime] = reminderTimes;
  if (reminderTime === undefined) throw new RangeError('reminderTimes must not be empty');
  const today = getLocalDate(now, timeZone);
  return {
    pillTypeId: pillType.id,
    pillType,
    startDate,
    reminderTimes,
    packsOnHand: settings.packsOnHand,
    refillAlertDaysBefore: settings.refillAlertDaysBefore,
    status: 'active',
    scheduleSegments: [
      { firstDayIndex: 0, reminderTime, timeZone: settings.scheduleTimeZone, changedAt: null },
    ],
    trackingStartDate: settings.hasTakenEarlierPills && startDate < today ? today : null,
    endDate: null,
    previousPackId: null,
    previousDueAt: null,
    startedAt: toTimestamp(now),
  };
}
