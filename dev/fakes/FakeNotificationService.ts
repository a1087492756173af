import type {
  Clock,
  NotificationContent,
  NotificationPermissions,
  NotificationService,
  ScheduledNotification,
} from '../../src/services';
import { Emitter } from './Emitter';
import { Observable } from './Observable';

const PENDING_NOTIFICATION_LIMIT = 50;

export class FakeNotificationService implements NotificationService {
  readonly permissions = new Observable<NotificationPermissions>({
    status: 'granted',
    canScheduleExactAlarms: true,
    isReminderChannelBlocked: false,
  });
  /** The user's answer to the system prompt, which appears only while `undetermined`. */
  readonly promptAnswer = new Observable<'granted' | 'denied'>('granted');
  readonly scheduled = new Observable<ScheduledNotification[]>([]);
  /** Every delivery, oldest first. A repeated id stays, so that tests can detect duplicates. */
  readonly displayed = new Observable<NotificationContent[]>([]);
  readonly openedSettings = new Observable<('notifications' | 'exactAlarms')[]>([]);
  initialUrl: string | null = null;

  private readonly presses = new Emitter<string>();

  constructor(private readonly clock: Clock) {}

  subscribeToPress = this.presses.subscribe;

  async getPermissions() {
    return this.permissions.get();
  }

  async requestPermission() {
    const permissions = this.permissions.get();
    if (permissions.status === 'undetermined') {
      this.permissions.set({ ...permissions, status: this.promptAnswer.get() });
    }
    return this.permissions.get();
  }

  async openNotificationSettings() {
    this.openedSettings.set([...this.openedSettings.get(), 'notifications']);
  }

  async openExactAlarmSettings() {
    this.openedSettings.set([...this.openedSettings.get(), 'exactAlarms']);
  }

  async display(notification: NotificationContent) {
    if (this.permissions.get().status !== 'granted') return;
    this.displayed.set([...this.displayed.get(), notification]);
  }

  async schedule(notification: ScheduledNotification) {
    if (this.isDue(notification)) {
      throw new Error(`triggerAt (${notification.triggerAt}) must be in the future`);
    }
    const otherNotifications = this.scheduled.get().filter(({ id }) => id !== notification.id);
    if (otherNotifications.length >= PENDING_NOTIFICATION_LIMIT) {
      throw new Error(`At most ${PENDING_NOTIFICATION_LIMIT} notifications can be pending`);
    }
    this.scheduled.set([...otherNotifications, notification]);
  }

  async cancelScheduled(id: string) {
    this.scheduled.set(this.scheduled.get().filter(notification => notification.id !== id));
  }

  async getScheduled() {
    return this.scheduled.get();
  }

  async getInitialUrl() {
    return this.initialUrl;
  }

  /** Displays the scheduled notifications whose time has come, as the OS would. */
  deliverDueNotifications(): void {
    const dueNotifications = this.scheduled.get().filter(notification => this.isDue(notification));
    if (dueNotifications.length === 0) return;
    this.scheduled.set(this.scheduled.get().filter(item => !dueNotifications.includes(item)));
    dueNotifications
      .sort((first, second) => Date.parse(first.triggerAt) - Date.parse(second.triggerAt))
      .forEach(notification => void this.display(notification));
  }

  press({ url }: NotificationContent): void {
    if (url) this.presses.emit(url);
  }

  private isDue({ triggerAt }: ScheduledNotification): boolean {
    return Date.parse(triggerAt) <= this.clock.now().getTime();
  }
}
