import { AndroidCategory, AndroidStyle, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

import { themes } from '../../theme';
import type { NotificationContent } from '../notifications';

/** Android renders a notification's title and body as HTML. */
function toDisplayText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');
}

export function toNotifeeNotification(content: NotificationContent): Notification {
  const isReminder = content.channel === 'reminders';
  const body = toDisplayText(content.body);
  return {
    id: content.id,
    title: toDisplayText(content.title),
    body,
    // notifee returns `data` unchanged, with pending triggers and with presses.
    data: { content: JSON.stringify(content) },
    android: {
      category: isReminder ? AndroidCategory.REMINDER : AndroidCategory.STATUS,
      channelId: content.channel,
      color: themes.light.colors.primary,
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
      showTimestamp: true,
      smallIcon: 'ic_notification',
      sound: 'default',
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
    ios: { interruptionLevel: isReminder ? 'timeSensitive' : 'active', sound: 'default' },
  };
}

/** Returns what was passed to `toNotifeeNotification`. */
export function readContent<Content extends NotificationContent>(
  notification: Notification | undefined,
): Content | null {
  const json = notification?.data?.content;
  return typeof json === 'string' ? (JSON.parse(json) as Content) : null;
}
