import { addDays } from '@/lib/dates/calendarDate';
import { getLocalDate } from '@/lib/dates/timeZone';

import { listNearbyDoses, NEARBY_DAY_COUNT } from './currentDose';
import { listScheduledDoses } from './scheduledDoses';
import type { PillData, ScheduledDose } from './types';

/** At an hour a day, this covers an edit of 24 hours together with a trip of 26. */
const MAX_SHIFT_DAY_COUNT = 50;

function isShiftStep(dose: ScheduledDose): boolean {
  return dose.dueAt < dose.targetAt;
}

/** Returns the doses left in a stepped shift, through the first at the new time, or none. */
export function listShiftSteps(pillData: PillData, now: number, timeZone: string): ScheduledDose[] {
  if (!listNearbyDoses(pillData, now, timeZone).some(isShiftStep)) return [];
  const today = getLocalDate(now, timeZone);
  const doses = listScheduledDoses(pillData, {
    startDate: addDays(today, -NEARBY_DAY_COUNT),
    endDate: addDays(today, MAX_SHIFT_DAY_COUNT),
  }).filter((dose) => dose.takenAt === null && dose.missedAt >= now);
  const firstIndex = doses.findIndex(isShiftStep);
  const lastIndex = doses.findLastIndex(isShiftStep);
  return firstIndex === -1 ? [] : doses.slice(firstIndex, lastIndex + 2);
}
