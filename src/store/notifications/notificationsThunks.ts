import { addSeconds } from 'date-fns/addSeconds';

import type { AppThunk } from '../types';
import { selectPermissionState } from './notificationsSelectors';
import { permissionRefused } from './notificationsSlice';
import { reconcileNotifications } from './reconcileNotifications';

export const TEST_REMINDER_DELAY_SECONDS = 5;

/** Shows the system prompt, or opens system settings once the user has refused that prompt. */
export function enableNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifications }) => {
    if (selectPermissionState(getState()) === 'refused') {
      await notifications.openNotificationSettings();
      return;
    }
    const { status } = await notifications.requestPermission();
    if (status !== 'granted') dispatch(permissionRefused());
    await dispatch(reconcileNotifications());
  };
}

/** Uses a trigger, as a real reminder does, so that it also tests delivery to a locked phone. */
export function scheduleTestReminder(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { notifications, clock }) =>
    notifications.schedule({
      id: 'test-reminder',
      channel: 'reminders',
      title: 'This is a test reminder',
      body: 'Godwit will tell you like this when it’s time to leave.',
      url: null,
      triggerAt: addSeconds(clock.now(), TEST_REMINDER_DELAY_SECONDS).toISOString(),
    });
}
