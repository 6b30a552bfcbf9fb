import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { PillData } from '@/lib/pill/types';
import { selectNow, selectTimeZone, selectToday } from '@/store/clock/selectors';
import { refreshClock } from '@/store/clock/thunks';
import type { AppThunk } from '@/store/types';

import { selectPillData } from './selectors';

interface PillContext {
  pillData: PillData;
  now: number;
  timeZone: string;
  today: CalendarDate;
}

/** Refreshes the clock first, which also records a zone change that the app has not yet seen. */
export function readPillContext(): AppThunk<PillContext> {
  return (dispatch, getState) => {
    dispatch(refreshClock());
    const state = getState();
    return {
      pillData: selectPillData(state),
      now: selectNow(state),
      timeZone: selectTimeZone(state),
      today: selectToday(state),
    };
  };
}
