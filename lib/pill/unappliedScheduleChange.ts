import type { Pack } from '@/lib/records/types';

import { getLatestSegment, isSameTarget } from './dueTimes';
import type { ScheduleChange } from './rescheduleWrites';
import { getSavedPacks } from './savedPacks';
import type { PillData } from './types';

function getScheduleUpdatedAt({ fieldUpdatedAt }: Pack): number {
  const timestamps = [fieldUpdatedAt.scheduleSegments, fieldUpdatedAt.reminderTimes];
  return Math.max(...timestamps.map((timestamp) => (timestamp ? Date.parse(timestamp) : 0)));
}

/**
 * A device that has not pulled an edit or a zone change saves the next pack with the old schedule.
 * Returns the change that the followed pack lacks for that reason, or null.
 */
export function findUnappliedScheduleChange(pillData: PillData): ScheduleChange | null {
  const { followedPack } = getSavedPacks(pillData);
  if (!followedPack?.previousPackId) return null;
  const pack = pillData.packs[followedPack.id];
  const previousPack = pillData.packs[followedPack.previousPackId];
  const previousSegment = previousPack?.scheduleSegments.at(-1);
  if (!pack || !previousPack || !previousSegment) return null;

  const isProjection = pack.startedAt === previousPack.startedAt;
  const isOlder = getScheduleUpdatedAt(pack) < getScheduleUpdatedAt(previousPack);
  const isSameSchedule =
    isSameTarget(getLatestSegment(followedPack), previousSegment) &&
    pack.reminderTimes.join() === previousPack.reminderTimes.join();
  return isProjection && isOlder && !isSameSchedule
    ? { reminderTimes: previousPack.reminderTimes, scheduleTimeZone: previousSegment.timeZone }
    : null;
}
