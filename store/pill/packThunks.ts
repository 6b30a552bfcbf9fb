import type { CalendarDate } from '@/lib/dates/calendarDate';
import { createPack, type PackSettings } from '@/lib/pill/createPack';
import { getPacksOnHandAfter } from '@/lib/pill/nextPackDefaults';
import {
  findFirstSkippableDose,
  planConfirmWrites,
  planCorrectionWrites,
  planSkipBreakWrites,
  planStartWrites,
  planStopWrites,
} from '@/lib/pill/packWrites';
import { planProjectedPackWrites } from '@/lib/pill/projectedPackWrites';
import { getSavedPacks } from '@/lib/pill/savedPacks';
import { findDoseOnDate, listPackDoses } from '@/lib/pill/scheduledDoses';
import { findPackById, getLatestPack } from '@/lib/pill/scheduledPacks';
import { findSegmentToKeep } from '@/lib/pill/segmentToKeep';
import type { PackWrite, PillData, ScheduledDose } from '@/lib/pill/types';
import type { PackFields, TravelMode } from '@/lib/records/types';
import { savePack, saveProfile } from '@/store/records/thunks';
import type { AppThunk } from '@/store/types';

import { applyPackWrites } from './applyPackWrites';
import { markDoseTaken } from './doseThunks';
import { packSetUp } from './pillSlice';
import { readPillContext } from './readPillContext';
import { applyScheduleChange } from './scheduleThunks';
import { selectHomeTimeZone, selectPillData, selectScheduleTimeZone } from './selectors';

export type NewPackSettings = Omit<PackSettings, 'scheduleTimeZone'>;
export type RefillSettings = Pick<PackFields, 'packsOnHand' | 'refillAlertDaysBefore'>;

/** Applies `writes`, then copies the marks of the days that they replace to the pack that remains. */
function replacePackDays(
  pillData: PillData,
  writes: PackWrite[],
  startDate: CalendarDate,
): AppThunk {
  return (dispatch, getState) => {
    const { timeline, conflictingPacks } = getSavedPacks(pillData);
    const replacedDoses = [...timeline, ...conflictingPacks]
      .filter((pack) => pack.lastDate >= startDate)
      .flatMap((pack) => listPackDoses(pillData, pack))
      .filter((dose) => dose.isActive && dose.date >= startDate);
    dispatch(applyPackWrites(writes));

    for (const { date, takenAt, source } of replacedDoses) {
      const dose = findDoseOnDate(selectPillData(getState()), date);
      if (takenAt !== null && dose?.isActive && dose.takenAt === null) {
        dispatch(markDoseTaken(dose.packId, dose.dayIndex, { takenAt, source }));
      }
    }
  };
}

function startPack(settings: NewPackSettings): AppThunk {
  return (dispatch, getState, { createUuid }) => {
    const { pillData, now, timeZone } = dispatch(readPillContext());
    const scheduleTimeZone = selectScheduleTimeZone(getState());
    const fields = createPack({ ...settings, scheduleTimeZone }, now, timeZone);
    const keptSegment = findSegmentToKeep(pillData, fields, now, timeZone);
    const scheduleSegments = keptSegment ? [keptSegment] : fields.scheduleSegments;
    const writes = planStartWrites(pillData, createUuid(), { ...fields, scheduleSegments });
    dispatch(replacePackDays(pillData, writes, fields.startDate));
    if (keptSegment !== null) {
      dispatch(applyScheduleChange({ reminderTimes: fields.reminderTimes, scheduleTimeZone }));
    }
  };
}

export function setUpPack(settings: NewPackSettings, travelMode: TravelMode): AppThunk {
  return (dispatch, getState) => {
    dispatch(saveProfile({ travelMode, homeTimeZone: selectHomeTimeZone(getState()) }));
    const { pillData, today } = dispatch(readPillContext());
    dispatch(applyPackWrites(planCorrectionWrites(pillData, settings, today)));
    dispatch(startPack(settings));
    dispatch(packSetUp());
  };
}

/** Starts another pack of the current pill with the same settings. */
export function startNextPack(
  start: Pick<NewPackSettings, 'startDate' | 'hasTakenEarlierPills'>,
): AppThunk {
  return (dispatch) => {
    const { pillData, today } = dispatch(readPillContext());
    const pack = getLatestPack(pillData, today);
    if (pack === null) return;
    const { pillType, reminderTimes, refillAlertDaysBefore } = pack;
    const packsOnHand = getPacksOnHandAfter(pillData, pack, today);
    dispatch(startPack({ ...start, pillType, reminderTimes, packsOnHand, refillAlertDaysBefore }));
  };
}

export function stopTakingPill(): AppThunk {
  return (dispatch) => {
    const { pillData, now, timeZone } = dispatch(readPillContext());
    dispatch(applyPackWrites(planStopWrites(pillData, now, timeZone)));
  };
}

/** Resolves a sync conflict in favor of `packId`. */
export function confirmActivePack(packId: string): AppThunk {
  return (dispatch) => {
    const { pillData, now } = dispatch(readPillContext());
    const { followedPack, conflictingPacks } = getSavedPacks(pillData);
    const pack = [followedPack, ...conflictingPacks].find((candidate) => candidate?.id === packId);
    if (!pack) return;
    dispatch(replacePackDays(pillData, planConfirmWrites(pillData, pack, now), pack.startDate));
  };
}

/** Returns the first skipped day, on which the next pack now starts, or null if none was left. */
export function skipBreak(packId: string): AppThunk<ScheduledDose | null> {
  return (dispatch) => {
    const { pillData, now, timeZone, today } = dispatch(readPillContext());
    const pack = findPackById(pillData, packId, today);
    const dose = pack && findFirstSkippableDose(pillData, pack, now, timeZone);
    if (dose !== null) dispatch(applyPackWrites(planSkipBreakWrites(pillData, dose)));
    return dose;
  };
}

/** Undoes `skipBreak` until the next pack is saved. */
export function restoreBreak(packId: string): AppThunk {
  return (dispatch) => {
    const { followedPack } = getSavedPacks(dispatch(readPillContext()).pillData);
    if (followedPack?.id === packId) dispatch(savePack(packId, { endDate: null }));
  };
}

export function changeRefillSettings(changes: Partial<RefillSettings>): AppThunk {
  return (dispatch) => {
    const { pillData, today } = dispatch(readPillContext());
    const pack = getLatestPack(pillData, today);
    if (pack === null) return;
    dispatch(applyPackWrites(planProjectedPackWrites(pillData, today)));
    dispatch(savePack(pack.id, changes));
  };
}
