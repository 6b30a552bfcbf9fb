import { addDays } from '@/lib/dates/calendarDate';
import { toTimestamp } from '@/lib/dates/timeZone';
import type { GuidanceTable } from '@/lib/guidance/tableSchema';
import { memoizeByObject } from '@/lib/memoize/memoizeByObject';
import { getNextPackId } from '@/lib/records/ids';
import type { ScheduleSegment, Timestamp } from '@/lib/records/types';

import { getSegment, listDueTimes } from './dueTimes';
import { getRegimenLength } from './regimen';
import type { ScheduledPack } from './types';

/** Returns the segments that apply after the pack's last day, indexed from the next pack's start. */
function carrySegments({ scheduleSegments, dayCount }: ScheduledPack): ScheduleSegment[] {
  return [
    { ...getSegment(scheduleSegments, dayCount), firstDayIndex: 0, changedAt: null },
    ...scheduleSegments
      .filter((segment) => segment.firstDayIndex > dayCount)
      .map((segment) => ({ ...segment, firstDayIndex: segment.firstDayIndex - dayCount })),
  ];
}

export function getLastDueAt(pack: ScheduledPack, guidanceTable: GuidanceTable): Timestamp | null {
  const lastDueTime = listDueTimes(pack, pack.dayCount, guidanceTable).at(-1);
  return lastDueTime ? toTimestamp(lastDueTime.dueAt) : null;
}

export const projectNextPack = memoizeByObject(
  (pack: ScheduledPack, guidanceTable: GuidanceTable): ScheduledPack => {
    const startDate = addDays(pack.lastDate, 1);
    const dayCount = getRegimenLength(pack.pillType);
    return {
      id: getNextPackId(pack.id, startDate),
      pillTypeId: pack.pillTypeId,
      pillType: pack.pillType,
      startDate,
      reminderTimes: pack.reminderTimes,
      packsOnHand: Math.max(0, pack.packsOnHand - 1),
      refillAlertDaysBefore: pack.refillAlertDaysBefore,
      status: 'active',
      scheduleSegments: carrySegments(pack),
      trackingStartDate:
        pack.trackingStartDate !== null && pack.trackingStartDate > startDate
          ? pack.trackingStartDate
          : null,
      endDate: null,
      previousPackId: pack.id,
      previousDueAt: getLastDueAt(pack, guidanceTable),
      startedAt: pack.startedAt,
      isProjected: true,
      dayCount,
      lastDate: addDays(startDate, dayCount - 1),
    };
  },
);
