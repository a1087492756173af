import { Banner, Button, Overline, Screen, ScreenHeader } from '../../components';
import { isDeviceZoneDifferent } from '../../lib';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectPermissionState } from '../../store/notifications/notificationsSelectors';
import { useToday } from '../journey/journeyHooks';
import { EmailAlertSetting } from '../profile/EmailAlertSetting';
import { DeliveryWarning } from './DeliveryWarning';
import { DevicePermissionList } from './DevicePermissionList';
import { FlightAlertList } from './FlightAlertList';
import { ScheduledReminderList } from './ScheduledReminderList';
import { useNotificationActions } from './useNotificationActions';

export function NotificationSettingsScreen({
  navigation,
}: RootScreenProps<'NotificationSettings'>) {
  const isGranted = useAppSelector(selectPermissionState) === 'granted';
  const { sendTestReminder } = useNotificationActions();
  const zoneNote = isDeviceZoneDifferent(useToday()) ? 'Auckland time' : undefined;

  return (
    <Screen
      header={
        <ScreenHeader title="Notifications" subtitle={zoneNote} onBack={navigation.goBack} />
      }>
      <DeliveryWarning purpose="reminders" />

      <Overline>on this phone</Overline>
      <DevicePermissionList />

      <Overline>scheduled reminders</Overline>
      <ScheduledReminderList />
      <Button
        variant="tonal"
        size="medium"
        icon="bell-ring-outline"
        label="Send a test reminder"
        disabledReason={isGranted ? undefined : 'Turn on notifications first.'}
        onPress={sendTestReminder}
      />

      <Overline>flight alerts</Overline>
      <FlightAlertList />
      <EmailAlertSetting />

      <Banner
        tone="neutral"
        title="When Godwit is closed"
        message="Reminders still arrive, even offline. Flight changes arrive only when your phone lets Godwit refresh, which can take hours, so open Godwit before you leave. Members can get them by email too."
      />
    </Screen>
  );
}
