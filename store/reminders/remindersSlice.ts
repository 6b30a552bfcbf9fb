import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type {
  AlertTimes,
  LocalNotification,
  NotificationKind,
  Snooze,
} from '@/lib/reminders/types';
import type { DeliverySettings, NotificationPermission } from '@/services/notifier/Notifier';

export interface SystemStatus extends DeliverySettings {
  permission: NotificationPermission;
}

export interface RemindersState {
  /** Null until a pack is set up on this device or the user answers the one-time question. */
  isEnabled: boolean | null;
  hasRequestedPermission: boolean;
  snoozes: Snooze[];
  alertTimes: AlertTimes;
  transient: {
    systemStatus: SystemStatus | null;
    /** As the OS listed them after the last reconciliation. */
    pendingNotifications: LocalNotification[];
    /** The zone and settings under which this process last scheduled every notification. */
    schedulingKey: string | null;
    hasReconciliationFailed: boolean;
    /** The kind of a pressed notification whose screen has not been opened yet. */
    pressedKind: NotificationKind | null;
  };
}

interface ReconciliationResult {
  hasFailed: boolean;
  alertTimes: AlertTimes;
  pendingNotifications: LocalNotification[];
  schedulingKey: string;
}

const initialState: RemindersState = {
  isEnabled: null,
  hasRequestedPermission: false,
  snoozes: [],
  alertTimes: {},
  transient: {
    systemStatus: null,
    pendingNotifications: [],
    schedulingKey: null,
    hasReconciliationFailed: false,
    pressedKind: null,
  },
};

export const reconciliationRequested = createAction('reminders/reconciliationRequested');

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    remindersToggled(state, { payload }: PayloadAction<boolean>) {
      state.isEnabled = payload;
    },
    permissionRequested(state) {
      state.hasRequestedPermission = true;
    },
    snoozesChanged(state, { payload }: PayloadAction<Snooze[]>) {
      state.snoozes = payload;
    },
    systemStatusRead(state, { payload }: PayloadAction<SystemStatus>) {
      // Assigning equal values leaves the object's identity unchanged.
      state.transient.systemStatus = Object.assign(state.transient.systemStatus ?? {}, payload);
    },
    reconciliationFinished(state, { payload }: PayloadAction<ReconciliationResult>) {
      // Keeping the reference when nothing changed avoids a storage write.
      if (JSON.stringify(state.alertTimes) !== JSON.stringify(payload.alertTimes)) {
        state.alertTimes = payload.alertTimes;
      }
      state.transient.pendingNotifications = payload.pendingNotifications;
      state.transient.schedulingKey = payload.hasFailed ? null : payload.schedulingKey;
      state.transient.hasReconciliationFailed = payload.hasFailed;
    },
    reconciliationFailed(state) {
      state.transient.hasReconciliationFailed = true;
    },
    notificationPressed(state, { payload }: PayloadAction<NotificationKind>) {
      state.transient.pressedKind = payload;
    },
    notificationPressHandled(state) {
      state.transient.pressedKind = null;
    },
  },
});

export const {
  remindersToggled,
  permissionRequested,
  snoozesChanged,
  systemStatusRead,
  reconciliationFinished,
  reconciliationFailed,
  notificationPressed,
  notificationPressHandled,
} = remindersSlice.actions;
