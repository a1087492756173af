import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { Stack } from '../Stack';

export type NotificationsParamList = {
  NotificationSettings: undefined;
};

export const notificationsScreens = (
  <Stack.Group>
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
  </Stack.Group>
);
