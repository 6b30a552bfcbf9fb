import { TEST_NOTIFICATION_ID } from '@/lib/reminders/constants';
import { TEST_MESSAGE } from '@/lib/reminders/messages';
import type { AppThunk } from '@/store/types';

import { permissionRequested, remindersToggled } from './remindersSlice';
import { selectHasRequestedPermission } from './selectors';

export const TEST_REMINDER_DELAY_SECONDS = 10;

export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifier }) => {
    // A failed request leaves the permission ungranted, which Today reports.
    await notifier.requestPermission().catch(() => undefined);
    dispatch(permissionRequested());
  };
}

/** Shows the system prompt if the OS has never shown it, and otherwise the system settings. */
export function fixNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifier }) => {
    if ((await notifier.permission()) === 'undetermined') {
      await dispatch(requestNotificationPermission());
    } else {
      await notifier.openSystemSettings('notifications');
    }
  };
}

export function setDeviceRemindersEnabled(isEnabled: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(remindersToggled(isEnabled));
    if (isEnabled && !selectHasRequestedPermission(getState())) {
      await dispatch(requestNotificationPermission());
    }
  };
}

export type TestReminderResult = 'scheduled' | 'notPermitted' | 'failed';

/** The test is scheduled rather than displayed, so that it takes the same path as a reminder. */
export function sendTestReminder(): AppThunk<Promise<TestReminderResult>> {
  return async (_dispatch, _getState, { clock, notifier }) => {
    try {
      if ((await notifier.permission()) !== 'granted') return 'notPermitted';
      const fireAt = clock.getNow() + TEST_REMINDER_DELAY_SECONDS * 1000;
      const { title, text } = TEST_MESSAGE;
      await notifier.schedule(TEST_NOTIFICATION_ID, fireAt, text, {
        kind: 'test',
        title,
        dose: null,
      });
      return 'scheduled';
    } catch {
      return 'failed';
    }
  };
}
