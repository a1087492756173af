import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationHistory } from '../../domain/alerts';
import type { NotificationPermissions, ScheduledNotification } from '../../services';
import { persistSlice } from '../persistSlice';

export type NotificationPurpose = 'reminders' | 'alerts';

export interface NotificationsState {
  history: NotificationHistory;
  /** Stored because Android reports `denied` both before the first request and after a refusal. */
  hasRefusedPermission: boolean;
  /** The purposes for which the app has already explained why it needs the permission. */
  explainedPurposes: NotificationPurpose[];
  /** Identifies this installation to the push service. */
  pushToken: string | null;
  /** Null until the device has been asked. */
  permissions: NotificationPermissions | null;
  /** What the device holds, soonest first. */
  scheduledReminders: ScheduledNotification[];
  /** True if the device rejected a call in the latest reconciliation. */
  hasDeviceError: boolean;
}

const initialState: NotificationsState = {
  history: { baselinesByFlightId: {}, expiryByAlertId: {} },
  hasRefusedPermission: false,
  explainedPurposes: [],
  pushToken: null,
  permissions: null,
  scheduledReminders: [],
  hasDeviceError: false,
};

const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationHistoryChanged(state, { payload }: PayloadAction<NotificationHistory>) {
      state.history = payload;
    },
    permissionsChanged(state, { payload }: PayloadAction<NotificationPermissions>) {
      state.permissions = payload;
      if (payload.status === 'granted') state.hasRefusedPermission = false;
    },
    permissionRefused(state) {
      state.hasRefusedPermission = true;
    },
    permissionExplained(state, { payload }: PayloadAction<NotificationPurpose>) {
      if (!state.explainedPurposes.includes(payload)) state.explainedPurposes.push(payload);
    },
    pushTokenCreated(state, { payload }: PayloadAction<string>) {
      state.pushToken = payload;
    },
    scheduledRemindersChanged(state, { payload }: PayloadAction<ScheduledNotification[]>) {
      state.scheduledReminders = payload;
    },
    reconciliationFinished(state, { payload }: PayloadAction<{ hasDeviceError: boolean }>) {
      state.hasDeviceError = payload.hasDeviceError;
    },
  },
});

export const {
  notificationHistoryChanged,
  permissionsChanged,
  permissionRefused,
  permissionExplained,
  pushTokenCreated,
  scheduledRemindersChanged,
  reconciliationFinished,
} = notificationsSlice.actions;

export const createNotificationsReducer = persistSlice(notificationsSlice, {
  version: 1,
  transientKeys: ['permissions', 'scheduledReminders', 'hasDeviceError'],
});
