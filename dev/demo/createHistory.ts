import { addDays, getDaysBetween, listDates, type CalendarDate } from '@/lib/dates/calendarDate';
import { DAY_MS, MINUTE_MS } from '@/lib/dates/durations';
import { getInstant, getLocalDate, toTimestamp } from '@/lib/dates/timeZone';
import { createPack } from '@/lib/pill/createPack';
import { getDoseId, getEntryId, getNextPackId } from '@/lib/records/ids';
import type { Dose, Entry, Pack, PillType, ProfileFields, SyncMetadata } from '@/lib/records/types';

import { createDemoEntryFields } from './createDemoEntryFields';
import { createRandom, type Random } from './createRandom';

export interface History {
  profile: ProfileFields;
  packs: Pack[];
  doses: Dose[];
  entries: Entry[];
}

interface HistoryOptions {
  now: number;
  timeZone: string;
  /** The history covers this many days before today. */
  dayCount: number;
  userId?: string;
  seed?: number;
}

const DEFAULT_USER_ID = '00000000-0000-4000-8000-000000000001';
const PILL_TYPE: PillType = {
  id: 'us-yaz',
  name: 'Yaz',
  kind: 'combination',
  activeDays: 24,
  placeboDays: 4,
  isCustom: false,
  breakType: 'placebo',
  ruleSet: 'combined',
};
const PACK_LENGTH = 28;
const REMINDER_TIME = '21:00';
const TODAY_DAY_INDEX = 11;

function stampFields<Fields extends object>(
  fields: Fields,
  instant: number,
): Fields & SyncMetadata {
  const updatedAt = toTimestamp(instant);
  const fieldNames = Object.keys(fields).filter((fieldName) => fieldName !== 'source');
  const fieldUpdatedAt = Object.fromEntries(fieldNames.map((fieldName) => [fieldName, updatedAt]));
  return { ...fields, updatedAt, fieldUpdatedAt };
}

function createPacks(
  firstDate: CalendarDate,
  today: CalendarDate,
  timeZone: string,
  userId: string,
): Pack[] {
  const currentStartDate = addDays(today, -TODAY_DAY_INDEX);
  const earlierPackCount = Math.max(
    0,
    Math.ceil(getDaysBetween(firstDate, currentStartDate) / PACK_LENGTH),
  );
  const firstStartDate = addDays(currentStartDate, -earlierPackCount * PACK_LENGTH);
  const packs: Pack[] = [];
  for (let packIndex = 0; packIndex <= earlierPackCount; packIndex += 1) {
    const startDate = addDays(firstStartDate, packIndex * PACK_LENGTH);
    const startedAt = getInstant(startDate, '08:00', timeZone);
    const previousPackId = packs.at(-1)?.id ?? null;
    const settings = {
      pillType: PILL_TYPE,
      startDate,
      reminderTimes: [REMINDER_TIME, '21:30'],
      scheduleTimeZone: timeZone,
      packsOnHand: 2,
      refillAlertDaysBefore: 7,
      hasTakenEarlierPills: false,
    };
    const fields = {
      ...createPack(settings, startedAt, timeZone),
      status: packIndex === earlierPackCount ? ('active' as const) : ('finished' as const),
      previousPackId,
      previousDueAt:
        previousPackId && toTimestamp(getInstant(addDays(startDate, -1), REMINDER_TIME, timeZone)),
    };
    packs.push({
      id: getNextPackId(previousPackId ?? userId, startDate),
      ...stampFields(fields, startedAt),
    });
  }
  return packs;
}

function getDelayMinutes(random: Random): number {
  return random.isBelow(0.07) ? random.getInteger(125, 170) : random.getInteger(0, 40);
}

function createDoses(pack: Pack, today: CalendarDate, timeZone: string, random: Random): Dose[] {
  const dayCount = Math.min(PACK_LENGTH, getDaysBetween(pack.startDate, today));
  const missedDayIndex =
    pack.status === 'finished' && random.isBelow(0.25) ? random.getInteger(8, 14) : null;
  const dayIndexes = Array.from({ length: dayCount }, (_, dayIndex) => dayIndex);
  return dayIndexes
    .filter((dayIndex) => dayIndex !== missedDayIndex)
    .map((dayIndex) => {
      const dueAt = getInstant(addDays(pack.startDate, dayIndex), REMINDER_TIME, timeZone);
      const takenAt = dueAt + getDelayMinutes(random) * MINUTE_MS;
      const fields = {
        dueAt: toTimestamp(dueAt),
        takenAt: toTimestamp(takenAt),
        source: 'manual' as const,
      };
      return {
        id: getDoseId(pack.id, dayIndex),
        packId: pack.id,
        dayIndex,
        ...stampFields(fields, takenAt),
      };
    });
}

/** Returns a believable history that ends yesterday. Today is pill 12 of a 24/4 pack, unmarked. */
export function createHistory({
  now,
  timeZone,
  dayCount,
  userId = DEFAULT_USER_ID,
  seed = 1,
}: HistoryOptions): History {
  const random = createRandom(seed);
  const today = getLocalDate(now, timeZone);
  const firstDate = addDays(today, -dayCount);
  const packs = createPacks(firstDate, today, timeZone, userId);
  // A withdrawal bleed starts one or two days before each pack.
  const periodStarts = new Set(
    packs.map((pack) => addDays(pack.startDate, -random.getInteger(1, 2))),
  );

  const entries: Entry[] = [];
  let cycleDay = 10;
  for (const date of listDates({ startDate: firstDate, endDate: addDays(today, -1) })) {
    cycleDay = periodStarts.has(date) ? 1 : cycleDay + 1;
    const fields = createDemoEntryFields(cycleDay, random);
    const loggedAt = now - getDaysBetween(date, today) * DAY_MS;
    if (fields)
      entries.push({ id: getEntryId(userId, date), date, ...stampFields(fields, loggedAt) });
  }

  return {
    profile: { homeTimeZone: timeZone, travelMode: 'local', enabledConditions: ['migraine'] },
    packs,
    doses: packs.flatMap((pack) => createDoses(pack, today, timeZone, random)),
    entries,
  };
}
