import { diffNotifications } from '@/lib/reminders/diffNotifications';
import { isSameDose } from '@/lib/reminders/planDoseNotifications';
import { EMPTY_PLAN, planNotifications } from '@/lib/reminders/planNotifications';
import type { NotificationPlan } from '@/lib/reminders/types';
import { selectNow, selectTimeZone } from '@/store/clock/selectors';
import { refreshClock } from '@/store/clock/thunks';
import { selectPillData } from '@/store/pill/selectors';
import { selectHasDiscreetNotifications } from '@/store/privacy/selectors';
import { selectUser } from '@/store/session/selectors';
import { selectStorageStatus } from '@/store/storageStatus/selectors';
import type { AppThunk, RootState } from '@/store/types';

import { applyNotificationChanges } from './applyNotificationChanges';
import {
  reconciliationFailed,
  reconciliationFinished,
  snoozesChanged,
  systemStatusRead,
} from './remindersSlice';
import { selectAreRemindersEnabled, selectSnoozes } from './selectors';

function getPlan(state: RootState, isForeground: boolean): NotificationPlan {
  if (!selectAreRemindersEnabled(state)) return EMPTY_PLAN;
  const options = {
    snoozes: selectSnoozes(state),
    isDiscreet: selectHasDiscreetNotifications(state),
    isForeground,
  };
  return planNotifications(selectPillData(state), options, selectNow(state), selectTimeZone(state));
}

/** Removes the snoozes of doses that are marked or expired, so that an undo cannot restore them. */
function pruneSnoozes(plan: NotificationPlan): AppThunk {
  return (dispatch, getState) => {
    const snoozes = selectSnoozes(getState());
    const planned = [...plan.upcoming, ...plan.due].filter(({ kind }) => kind === 'snooze');
    const activeSnoozes = snoozes.filter((snooze) =>
      planned.some(({ dose }) => dose !== null && isSameDose(dose, snooze)),
    );
    if (activeSnoozes.length < snoozes.length) dispatch(snoozesChanged(activeSnoozes));
  };
}

function applyPlan(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, lifecycle, notifier }) => {
    const [permission, deliverySettings, pending, displayedIds] = await Promise.all([
      notifier.permission(),
      notifier.getDeliverySettings(),
      notifier.listPending(),
      notifier.listDisplayedIds(),
    ]);
    dispatch(systemStatusRead({ permission, ...deliverySettings }));
    dispatch(refreshClock());

    const state = getState();
    const plan = getPlan(state, lifecycle.getState() !== 'background');
    dispatch(pruneSnoozes(plan));

    // The pending list can be wrong about the OS's alarms. Android drops them on a force stop or a
    // revoked permission, and iOS triggers hold a wall-clock time that a zone change shifts.
    const schedulingKey = `${selectTimeZone(state)}|${permission}|${deliverySettings.areExactAlarmsAllowed}`;
    const { alertTimes, transient } = state.reminders;
    const changes = diffNotifications(
      plan,
      {
        pending,
        displayedIds,
        alertTimes,
        isPermitted: permission === 'granted',
        shouldRescheduleAll: schedulingKey !== transient.schedulingKey,
      },
      selectNow(state),
    );
    const result = await applyNotificationChanges(changes, notifier, clock);

    const pendingNotifications = await notifier.listPending();
    if (selectUser(getState())?.id !== selectUser(state)?.id) return;
    dispatch(reconciliationFinished({ ...result, pendingNotifications, schedulingKey }));
  };
}

/** Only the listener calls this, one run at a time. Dispatch `reconciliationRequested` instead. */
export function reconcileNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // Without the stored packs the plan would be empty, and would cancel every reminder.
    if (selectStorageStatus(getState()) !== 'ready') return;
    try {
      await dispatch(applyPlan());
    } catch {
      dispatch(reconciliationFailed());
    }
  };
}
