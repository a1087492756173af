import type { Unsubscribe } from './device';

export type NotificationChannel = 'reminders' | 'flightAlerts';

export interface NotificationContent {
  /** Displaying or scheduling an existing id replaces that notification. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** The `godwit://` link that a tap opens. */
  url: string | null;
}

export interface ScheduledNotification extends NotificationContent {
  /** ISO 8601 instant. */
  triggerAt: string;
}

export interface NotificationPermissions {
  /** Android reports `denied` before the first request as well. */
  status: 'granted' | 'denied' | 'undetermined';
  /** When false, Android may deliver a scheduled notification late. Always true on iOS. */
  canScheduleExactAlarms: boolean;
  /** Android lets the user turn off the `reminders` channel alone. Always false on iOS. */
  isReminderChannelBlocked: boolean;
}

export interface NotificationService {
  getPermissions(): Promise<NotificationPermissions>;
  requestPermission(): Promise<NotificationPermissions>;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  display(notification: NotificationContent): Promise<void>;
  /** Rejects if `triggerAt` is not in the future. Android holds at most 50 pending. */
  schedule(notification: ScheduledNotification): Promise<void>;
  cancelScheduled(id: string): Promise<void>;
  getScheduled(): Promise<ScheduledNotification[]>;
  /** The link of the notification that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribeToPress(listener: (url: string) => void): Unsubscribe;
}
