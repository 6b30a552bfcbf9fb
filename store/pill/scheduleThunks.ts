import type { ClockTime } from '@/lib/dates/calendarDate';
import { planRescheduleWrites, type ScheduleChange } from '@/lib/pill/rescheduleWrites';
import { findUnappliedScheduleChange } from '@/lib/pill/unappliedScheduleChange';
import type { TravelMode } from '@/lib/records/types';
import { selectTimeZone } from '@/store/clock/selectors';
import { refreshClock } from '@/store/clock/thunks';
import { saveProfile } from '@/store/records/thunks';
import type { AppThunk } from '@/store/types';

import { applyPackWrites } from './applyPackWrites';
import { timeZoneObserved } from './pillSlice';
import { readPillContext } from './readPillContext';
import { selectPillData, selectScheduleTimeZone, selectTravelMode } from './selectors';

export function applyScheduleChange(change: ScheduleChange): AppThunk {
  return (dispatch) => {
    const { pillData, now, timeZone } = dispatch(readPillContext());
    dispatch(applyPackWrites(planRescheduleWrites(pillData, change, now, timeZone)));
  };
}

/** Moves the doses still ahead to this device's schedule zone. */
export function rescheduleDoses(): AppThunk {
  return (dispatch, getState) => {
    dispatch(refreshClock());
    dispatch(applyScheduleChange({ scheduleTimeZone: selectScheduleTimeZone(getState()) }));
  };
}

/** `reminderTimes` are on the clock that the schedule already follows. */
export function changeReminderTimes(reminderTimes: ClockTime[]): AppThunk {
  return applyScheduleChange({ reminderTimes });
}

export function repairMergedSchedule(): AppThunk {
  return (dispatch, getState) => {
    const change = findUnappliedScheduleChange(selectPillData(getState()));
    if (change !== null) dispatch(applyScheduleChange(change));
  };
}

export function changeTravelMode(travelMode: TravelMode): AppThunk {
  return (dispatch) => {
    dispatch(saveProfile({ travelMode }));
    dispatch(rescheduleDoses());
  };
}

export function changeHomeTimeZone(homeTimeZone: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(saveProfile({ homeTimeZone }));
    if (selectTravelMode(getState()) === 'home') dispatch(rescheduleDoses());
  };
}

/** A device that stays in its zone writes nothing, so it cannot undo another device's trip. */
export function recordTimeZoneChange(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const { lastTimeZone } = state.pill;
    const timeZone = selectTimeZone(state);
    if (timeZone === lastTimeZone) return;
    dispatch(timeZoneObserved(timeZone));
    if (lastTimeZone !== null && selectTravelMode(state) === 'local') dispatch(rescheduleDoses());
  };
}
