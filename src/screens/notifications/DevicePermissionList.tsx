import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { ListCard, ListRow, Tag, type IconName } from '../../components';
import { useServices } from '../../hooks/useServices';
import { selectIsForeground } from '../../store/device/deviceSelectors';
import { useAppSelector } from '../../store/hooks';
import {
  selectCanScheduleExactAlarms,
  selectPermissionState,
} from '../../store/notifications/notificationsSelectors';
import { useNotificationActions } from './useNotificationActions';

interface PermissionRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  isAllowed: boolean;
  onPress?: () => void;
}

function PermissionRow({ isAllowed, ...props }: PermissionRowProps) {
  const tone = isAllowed ? 'primary' : 'warning';
  return (
    <ListRow
      {...props}
      iconTone={tone}
      trailing={<Tag label={isAllowed ? 'On' : 'Off'} tone={tone} />}
    />
  );
}

/** Reads the setting again on each return from system settings. */
function useIsBackgroundRefreshAvailable(): boolean {
  const { backgroundRefresh } = useServices();
  const isForeground = useAppSelector(selectIsForeground);
  const [isAvailable, setIsAvailable] = useState(true);
  useEffect(() => {
    if (!isForeground) return;
    backgroundRefresh.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
  }, [backgroundRefresh, isForeground]);
  return isAvailable;
}

export function DevicePermissionList() {
  const isGranted = useAppSelector(selectPermissionState) === 'granted';
  const canScheduleExactAlarms = useAppSelector(selectCanScheduleExactAlarms);
  const isBackgroundRefreshAvailable = useIsBackgroundRefreshAvailable();
  const actions = useNotificationActions();

  return (
    <ListCard>
      <PermissionRow
        icon="bell-outline"
        title="Notifications"
        subtitle="Reminders and flight alerts"
        isAllowed={isGranted}
        onPress={isGranted ? actions.openNotificationSettings : actions.enable}
      />
      {Platform.OS !== 'ios' && (
        <PermissionRow
          icon="alarm"
          title="Exact alarms"
          subtitle="Reminders arrive on the minute"
          isAllowed={canScheduleExactAlarms}
          onPress={canScheduleExactAlarms ? undefined : actions.openExactAlarmSettings}
        />
      )}
      <PermissionRow
        icon="refresh"
        title="Background refresh"
        subtitle="Checks flights while closed"
        isAllowed={isBackgroundRefreshAvailable}
        onPress={isBackgroundRefreshAvailable ? undefined : actions.openAppSettings}
      />
    </ListCard>
  );
}
