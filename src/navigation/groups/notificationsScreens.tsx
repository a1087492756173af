import { Stack } from '../Stack';

export type NotificationsParamList = {
  NotificationSettings: undefined;
};

export const notificationsScreens = <Stack.Group>{null}</Stack.Group>;
