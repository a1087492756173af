import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type {
  NotificationChannel,
  NotificationPermissions,
  NotificationService,
  ScheduledNotification,
} from '../notifications';
import { readContent, toNotifeeNotification } from './notifeeMapping';

const CHANNEL_NAMES: Record<NotificationChannel, string> = {
  reminders: 'Leave reminders',
  flightAlerts: 'Flight alerts',
};

function toPermissionStatus(status: AuthorizationStatus): NotificationPermissions['status'] {
  if (status === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return status === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

async function toPermissions(settings: NotificationSettings): Promise<NotificationPermissions> {
  // Null on iOS, and until the first reminder has created the channel.
  const reminderChannel = await notifee.getChannel('reminders' satisfies NotificationChannel);
  return {
    status: toPermissionStatus(settings.authorizationStatus),
    canScheduleExactAlarms: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
    isReminderChannelBlocked: reminderChannel?.blocked ?? false,
  };
}

async function getPermissions(): Promise<NotificationPermissions> {
  return toPermissions(await notifee.getNotificationSettings());
}

/** Idempotent, and does nothing on iOS. */
async function createChannel(id: NotificationChannel): Promise<void> {
  await notifee.createChannel({
    id,
    name: CHANNEL_NAMES[id],
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

async function schedule(notification: ScheduledNotification): Promise<void> {
  await createChannel(notification.channel);
  const { canScheduleExactAlarms } = await getPermissions();
  await notifee.createTriggerNotification(toNotifeeNotification(notification), {
    type: TriggerType.TIMESTAMP,
    timestamp: Date.parse(notification.triggerAt),
    alarmManager: {
      // notifee drops an exact alarm without an error when the permission is missing.
      type: canScheduleExactAlarms
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  });
}

/** Call once at start-up, outside React: notifee needs its background handler with no UI. */
export function createNotificationService(): NotificationService {
  const pressListeners = new Set<(url: string) => void>();
  // On a cold start, the press can arrive before navigation has mounted.
  let unhandledUrl: string | null = null;
  let hasReadInitialNotification = false;

  function handleEvent({ type, detail }: Event) {
    const url = type === EventType.PRESS ? readContent(detail.notification)?.url : null;
    if (!url) return;
    if (pressListeners.size === 0) unhandledUrl = url;
    pressListeners.forEach(listener => listener(url));
  }

  notifee.onBackgroundEvent(async event => handleEvent(event));
  notifee.onForegroundEvent(handleEvent);

  return {
    getPermissions,
    schedule,

    async requestPermission() {
      return toPermissions(await notifee.requestPermission());
    },

    openNotificationSettings: () =>
      Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),

    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),

    async display(notification) {
      await createChannel(notification.channel);
      await notifee.displayNotification(toNotifeeNotification(notification));
    },

    cancelScheduled: id => notifee.cancelTriggerNotification(id),

    async getScheduled() {
      const triggers = await notifee.getTriggerNotifications();
      return triggers.flatMap(
        ({ notification }) => readContent<ScheduledNotification>(notification) ?? [],
      );
    },

    async getInitialUrl() {
      // Android returns it on every call (notifee #880), so recovery from a render error would
      // reopen the failed screen. A later press in this process arrives as an event.
      const initialNotification = hasReadInitialNotification
        ? null
        : await notifee.getInitialNotification();
      hasReadInitialNotification = true;
      const url = unhandledUrl ?? readContent(initialNotification?.notification)?.url ?? null;
      unhandledUrl = null;
      return url;
    },

    subscribeToPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
