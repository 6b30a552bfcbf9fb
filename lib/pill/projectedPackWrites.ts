import type { CalendarDate } from '@/lib/dates/calendarDate';

import { listProjectedPacks } from './scheduledPacks';
import type { PackWrite, PillData } from './types';

/** Returns the writes that save the projected packs through `date` and finish all but the last. */
export function planProjectedPackWrites(pillData: PillData, date: CalendarDate): PackWrite[] {
  return listProjectedPacks(pillData, date).flatMap((pack): PackWrite[] => {
    const { id, isProjected, dayCount, lastDate, ...fields } = pack;
    const creation: PackWrite = { id, changes: fields, origin: 'automatic' };
    if (pack.previousPackId === null) return [creation];
    // The new pack comes first, so that an interrupted run never leaves the user on no pill.
    return [
      creation,
      { id: pack.previousPackId, changes: { status: 'finished' }, origin: 'automatic' },
    ];
  });
}
