import { addDays, getDaysBetween, type CalendarDate } from '@/lib/dates/calendarDate';
import { memoizeByObject } from '@/lib/memoize/memoizeByObject';
import type { Pack } from '@/lib/records/types';

import { getRegimenLength } from './regimen';
import type { PillData, ScheduledPack } from './types';

export interface SavedPacks {
  /** Oldest first and without overlaps. A pack that has no days is left out. */
  timeline: ScheduledPack[];
  /** The active pack that the schedule follows. It is the last of `timeline`. */
  followedPack: ScheduledPack | null;
  /** Active packs that another device started before `followedPack`. */
  conflictingPacks: ScheduledPack[];
}

function compareNewestFirst(first: Pack, second: Pack): number {
  const getKey = (pack: Pack): string => `${pack.startedAt ?? ''} ${pack.startDate} ${pack.id}`;
  return getKey(first) < getKey(second) ? 1 : -1;
}

/** A merge can leave a pack marked active although the pack projected from it is saved. */
function hasSavedProjection(pack: Pack, packs: Pack[]): boolean {
  return packs.some(
    (other) => other.previousPackId === pack.id && other.startedAt === pack.startedAt,
  );
}

function getDayCount(pack: Pack, nextStartDate: CalendarDate | undefined): number {
  return Math.min(
    getRegimenLength(pack.pillType),
    pack.endDate === null ? Infinity : getDaysBetween(pack.startDate, pack.endDate) + 1,
    nextStartDate === undefined ? Infinity : getDaysBetween(pack.startDate, nextStartDate),
  );
}

function toScheduledPack(pack: Pack, dayCount: number, homeTimeZone: string): ScheduledPack {
  const fallbackSegments = pack.reminderTimes.slice(0, 1).map((reminderTime) => ({
    firstDayIndex: 0,
    reminderTime,
    timeZone: homeTimeZone,
    changedAt: null,
  }));
  return {
    ...pack,
    scheduleSegments: pack.scheduleSegments.length > 0 ? pack.scheduleSegments : fallbackSegments,
    isProjected: false,
    dayCount,
    lastDate: addDays(pack.startDate, dayCount - 1),
  };
}

const arrangePacks = memoizeByObject(
  (packsById: PillData['packs'], homeTimeZone: string): SavedPacks => {
    const packs = Object.values(packsById).sort(compareNewestFirst);
    const [followed, ...otherActivePacks] = packs.filter(
      (pack) =>
        pack.status === 'active' &&
        getDayCount(pack, undefined) > 0 &&
        !hasSavedProjection(pack, packs),
    );

    // Each pack ends where a pack that the user started later begins.
    const timeline: ScheduledPack[] = [];
    for (const pack of followed ? [followed, ...packs] : packs) {
      const dayCount = getDayCount(pack, timeline[0]?.startDate);
      if (dayCount > 0) timeline.unshift(toScheduledPack(pack, dayCount, homeTimeZone));
    }
    const followedPack = (followed && timeline.at(-1)) ?? null;
    const conflictingPacks = otherActivePacks.map((pack) =>
      toScheduledPack(pack, getDayCount(pack, undefined), homeTimeZone),
    );
    return { timeline, followedPack, conflictingPacks };
  },
);

export function getSavedPacks({ packs, homeTimeZone }: PillData): SavedPacks {
  return arrangePacks(packs, homeTimeZone);
}
