import { toTimestamp } from '@/lib/dates/timeZone';
import { planProjectedPackWrites } from '@/lib/pill/projectedPackWrites';
import { findDose } from '@/lib/pill/scheduledDoses';
import type { WriteOrigin } from '@/lib/records/stampChanges';
import type { DoseSource } from '@/lib/records/types';
import { saveDose } from '@/store/records/thunks';
import type { AppThunk } from '@/store/types';

import { applyPackWrites } from './applyPackWrites';
import { readPillContext } from './readPillContext';

interface MarkOptions {
  /** Replaces an existing time. When omitted, an unmarked dose takes the current time. */
  takenAt?: number;
  source?: DoseSource;
  origin?: WriteOrigin;
}

/** Returns false and writes nothing when the day has no tablet or `takenAt` is in the future. */
export function markDoseTaken(
  packId: string,
  dayIndex: number,
  { takenAt, source = 'manual', origin = 'user' }: MarkOptions = {},
): AppThunk<boolean> {
  return (dispatch) => {
    const { pillData, now, today } = dispatch(readPillContext());
    const dose = findDose(pillData, { packId, dayIndex }, today);
    if (dose === null || !dose.hasTablet || (takenAt ?? now) > now) return false;
    if (dose.takenAt !== null && takenAt === undefined) return true;

    dispatch(applyPackWrites(planProjectedPackWrites(pillData, dose.date)));
    const fields = { dueAt: toTimestamp(dose.dueAt), takenAt: toTimestamp(takenAt ?? now), source };
    dispatch(saveDose({ packId, dayIndex, ...fields }, origin));
    return true;
  };
}

export function unmarkDose(packId: string, dayIndex: number): AppThunk {
  return (dispatch) => {
    const record = dispatch(readPillContext()).pillData.dosesByPack[packId]?.[dayIndex];
    if (record === undefined) return;
    dispatch(saveDose({ packId, dayIndex, dueAt: record.dueAt, takenAt: null, source: 'manual' }));
  };
}
