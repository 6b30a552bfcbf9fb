import { addDays, type ClockTime } from '@/lib/dates/calendarDate';
import { getInstant, getLocalDate, toTimestamp } from '@/lib/dates/timeZone';
import type { PackFields, ScheduleSegment } from '@/lib/records/types';

import { NEARBY_DAY_COUNT } from './currentDose';
import { getLatestSegment, isSameTarget, listDueTimes, type Target } from './dueTimes';
import { planProjectedPackWrites } from './projectedPackWrites';
import { getLastDueAt } from './projectNextPack';
import { sortReminderTimes } from './reminderTimes';
import { getSavedPacks } from './savedPacks';
import { hasMarkedDose, listPackDoses } from './scheduledDoses';
import { listProjectedPacks } from './scheduledPacks';
import type { PackWrite, PillData, ScheduledPack } from './types';

export interface ScheduleChange {
  /** Present for a zone change. */
  scheduleTimeZone?: string;
  /** Present for an edit. */
  reminderTimes?: ClockTime[];
}

/** The segment starts at the first unmarked dose whose old and new times are both after `now`. */
function appendSegment(
  pillData: PillData,
  pack: ScheduledPack,
  target: Target,
  now: number,
): ScheduleSegment[] {
  if (isSameTarget(getLatestSegment(pack), target)) return pack.scheduleSegments;
  const lastMarkedIndex = listPackDoses(pillData, pack).findLastIndex(
    (dose) => dose.takenAt !== null,
  );
  const dayCount = pack.dayCount + NEARBY_DAY_COUNT + 1;
  const firstDayIndex = listDueTimes(pack, dayCount, pillData.guidanceTable).findIndex(
    ({ date, dueAt }, dayIndex) =>
      dayIndex > lastMarkedIndex &&
      dueAt > now &&
      getInstant(date, target.reminderTime, target.timeZone) > now,
  );
  if (firstDayIndex === -1) return pack.scheduleSegments;

  const keptSegments = pack.scheduleSegments.filter(
    (segment) => segment.firstDayIndex < firstDayIndex,
  );
  const lastKeptSegment = keptSegments.at(-1);
  if (lastKeptSegment !== undefined && isSameTarget(lastKeptSegment, target)) return keptSegments;
  return [...keptSegments, { ...target, firstDayIndex, changedAt: toTimestamp(now) }];
}

/** Returns the writes that move every dose still ahead to the new time or zone. */
export function planRescheduleWrites(
  pillData: PillData,
  change: ScheduleChange,
  now: number,
  timeZone: string,
): PackWrite[] {
  const { timeline, followedPack } = getSavedPacks(pillData);
  if (followedPack === null) return [];
  const today = getLocalDate(now, timeZone);
  const packs = [...timeline, ...listProjectedPacks(pillData, today)];
  const reminderTimes = change.reminderTimes && sortReminderTimes(change.reminderTimes);
  const rewritesSchedule =
    reminderTimes !== undefined && packs.length === 1 && !hasMarkedDose(pillData, followedPack);

  const writes = planProjectedPackWrites(pillData, today);
  let previousPack: ScheduledPack | null = null;
  for (const pack of packs.filter(
    ({ lastDate }) => lastDate >= addDays(today, -NEARBY_DAY_COUNT),
  )) {
    const latestSegment = getLatestSegment(pack);
    const target = {
      reminderTime: reminderTimes?.[0] ?? latestSegment.reminderTime,
      timeZone: change.scheduleTimeZone ?? latestSegment.timeZone,
    };
    const changes: Partial<PackFields> = {
      ...(reminderTimes && { reminderTimes }),
      scheduleSegments:
        rewritesSchedule && !isSameTarget(latestSegment, target)
          ? [{ ...target, firstDayIndex: 0, changedAt: null }]
          : appendSegment(pillData, pack, target, now),
    };
    const isPreviousDoseAhead = pack.previousDueAt !== null && Date.parse(pack.previousDueAt) > now;
    if (previousPack?.id === pack.previousPackId && isPreviousDoseAhead) {
      changes.previousDueAt = getLastDueAt(previousPack, pillData.guidanceTable);
    }
    writes.push({ id: pack.id, changes, origin: 'user' });
    previousPack = { ...pack, ...changes };
  }
  return writes;
}
