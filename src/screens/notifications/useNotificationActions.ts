import { showToast } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../store/hooks';
import {
  enableNotifications,
  scheduleTestReminder,
  TEST_REMINDER_DELAY_SECONDS,
} from '../../store/notifications/notificationsThunks';

function showSettingsError(): void {
  showToast({
    tone: 'error',
    message: 'That didn’t open',
    description: 'Find Godwit in your phone’s settings to change it there.',
  });
}

/** The press handlers that call the device. Each reports its own failure. */
export function useNotificationActions() {
  const dispatch = useAppDispatch();
  const { notifications, linking } = useServices();

  return {
    enable: () => void dispatch(enableNotifications()).catch(showSettingsError),
    openNotificationSettings: () =>
      void notifications.openNotificationSettings().catch(showSettingsError),
    openExactAlarmSettings: () =>
      void notifications.openExactAlarmSettings().catch(showSettingsError),
    openAppSettings: () => void linking.openAppSettings().catch(showSettingsError),
    sendTestReminder: () =>
      void dispatch(scheduleTestReminder()).then(
        () =>
          showToast({
            tone: 'success',
            message: `Test reminder in ${TEST_REMINDER_DELAY_SECONDS} seconds`,
            description: 'Lock your phone to check that it gets through.',
          }),
        () => showToast({ tone: 'error', message: 'Your phone didn’t accept the test reminder' }),
      ),
  };
}
