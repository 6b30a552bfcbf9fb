import { MINUTE_MS } from '@/lib/dates/durations';
import { ACTION_FAILED_NOTIFICATION_ID, SNOOZE_MINUTES } from '@/lib/reminders/constants';
import { ACTION_FAILED_MESSAGE } from '@/lib/reminders/messages';
import { isSameDose } from '@/lib/reminders/planDoseNotifications';
import type { DoseReference, NotificationAction } from '@/lib/reminders/types';
import { persistState } from '@/store/persistence/thunks';
import { markDoseTaken } from '@/store/pill/doseThunks';
import { selectStorageStatus } from '@/store/storageStatus/selectors';
import type { AppThunk } from '@/store/types';

import { alertAboutLateMark } from './alertAboutLateMark';
import { snoozesChanged } from './remindersSlice';
import { selectSnoozes } from './selectors';

/** A snooze that has yet to fire is kept, so that a repeated event changes nothing. */
function snoozeDose(dose: DoseReference): AppThunk {
  return (dispatch, getState, { clock }) => {
    const now = clock.getNow();
    const snoozes = selectSnoozes(getState());
    if (snoozes.some((snooze) => isSameDose(snooze, dose) && snooze.snoozedUntil > now)) return;
    const otherSnoozes = snoozes.filter((snooze) => !isSameDose(snooze, dose));
    const snoozedUntil = now + SNOOZE_MINUTES * MINUTE_MS;
    dispatch(snoozesChanged([...otherSnoozes, { ...dose, snoozedUntil }]));
  };
}

/** Resolves to whether the action took effect and is stored. */
function saveAction(action: NotificationAction, dose: DoseReference): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (selectStorageStatus(getState()) !== 'ready') return false;
    if (action === 'snooze') dispatch(snoozeDose(dose));
    else if (!dispatch(markDoseTaken(dose.packId, dose.dayIndex))) return false;
    return dispatch(persistState()).then(
      () => true,
      () => false,
    );
  };
}

/** The OS dismisses a notification when its action is pressed, so a failure needs a new one. */
export function handleNotificationAction(
  action: NotificationAction,
  dose: DoseReference,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifier }) => {
    if (await dispatch(saveAction(action, dose))) {
      if (action === 'taken') await dispatch(alertAboutLateMark([dose]));
      return;
    }
    const { title, text } = ACTION_FAILED_MESSAGE;
    await notifier.display(ACTION_FAILED_NOTIFICATION_ID, text, {
      kind: 'reminder',
      title,
      dose: null,
    });
  };
}
