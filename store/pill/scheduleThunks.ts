import type { ClockTime } from '@/lib/dates/calendarDate';
import { planRescheduleWrites } from '@/lib/pill/rescheduleWrites';
import type { TravelMode } from '@/lib/records/types';
import { selectTimeZone } from '@/store/clock/selectors';
import { saveProfile } from '@/store/records/thunks';
import type { AppThunk } from '@/store/types';

import { applyPackWrites } from './applyPackWrites';
import { timeZoneObserved } from './pillSlice';
import { readPillContext } from './readPillContext';
import { selectScheduleTimeZone, selectTravelMode } from './selectors';

/** Moves the doses still ahead to this device's schedule zone. */
export function rescheduleDoses(): AppThunk {
  return (dispatch, getState) => {
    const { pillData, now, timeZone } = dispatch(readPillContext());
    const change = { scheduleTimeZone: selectScheduleTimeZone(getState()) };
    dispatch(applyPackWrites(planRescheduleWrites(pillData, change, now, timeZone)));
  };
}

/** `reminderTimes` are on the clock that the schedule already follows. */
export function changeReminderTimes(reminderTimes: ClockTime[]): AppThunk {
  return (dispatch) => {
    const { pillData, now, timeZone } = dispatch(readPillContext());
    dispatch(applyPackWrites(planRescheduleWrites(pillData, { reminderTimes }, now, timeZone)));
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
