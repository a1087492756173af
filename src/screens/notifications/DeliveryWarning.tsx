import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '../../components';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectCanScheduleExactAlarms,
  selectHasDeviceError,
  selectIsReminderChannelBlocked,
  selectPermissionState,
} from '../../store/notifications/notificationsSelectors';
import type { NotificationPurpose } from '../../store/notifications/notificationsSlice';
import { reconcileNotifications } from '../../store/notifications/reconcileNotifications';
import { useNotificationActions } from './useNotificationActions';

interface DeliveryWarningProps {
  purpose: NotificationPurpose;
  style?: StyleProp<ViewStyle>;
}

/** Names the most serious obstacle to delivery, with its fix. Renders nothing if there is none. */
export function DeliveryWarning({ purpose, style }: DeliveryWarningProps) {
  const dispatch = useAppDispatch();
  const permissionState = useAppSelector(selectPermissionState);
  const canScheduleExactAlarms = useAppSelector(selectCanScheduleExactAlarms);
  const hasDeviceError = useAppSelector(selectHasDeviceError);
  const isReminderChannelBlocked = useAppSelector(selectIsReminderChannelBlocked);
  const { enable, openNotificationSettings, openExactAlarmSettings } = useNotificationActions();

  if (permissionState === 'requestable' || permissionState === 'refused') {
    return (
      <Banner
        icon="bell-off-outline"
        message={`Notifications are off, so ${purpose} can’t reach you.`}
        action={{ label: 'Turn on', onPress: enable }}
        style={style}
      />
    );
  }
  if (purpose === 'alerts') return null;
  if (isReminderChannelBlocked) {
    return (
      <Banner
        icon="bell-off-outline"
        message="Leave reminders are off in your phone’s settings."
        action={{ label: 'Turn on', onPress: openNotificationSettings }}
        style={style}
      />
    );
  }
  if (hasDeviceError) {
    return (
      <Banner
        tone="error"
        message="Your phone didn’t accept a reminder."
        action={{ label: 'Retry', onPress: () => void dispatch(reconcileNotifications()) }}
        style={style}
      />
    );
  }
  if (!canScheduleExactAlarms) {
    return (
      <Banner
        icon="alarm"
        message="Reminders may arrive late unless you allow exact alarms."
        action={{ label: 'Allow', onPress: openExactAlarmSettings }}
        style={style}
      />
    );
  }
  return null;
}
