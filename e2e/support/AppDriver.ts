import type { Page } from '@playwright/test';

import type {} from '../../dev/browser/createPreview';
import type { RootStackParamList, TabParamList } from '../../src/navigation/types';
import type {
  NotificationContent,
  NotificationPermissions,
  PushPayload,
  ScheduledNotification,
} from '../../src/services';
import type { TestServer } from './TestServer';

/** Operates one simulated phone. `window.godwitPreview` exposes every fake to `page.evaluate`. */
export class AppDriver {
  readonly uncaughtErrors: Error[] = [];
  /** The phone's text size setting (2 is 200%). Applies from the next launch. */
  fontScale = Number(process.env.FONT_SCALE ?? 1);

  constructor(
    readonly page: Page,
    private readonly server: TestServer,
  ) {
    page.on('pageerror', error => this.uncaughtErrors.push(error));
  }

  /** Applies at first launch only, so a later change survives a restart. */
  async presetNotificationPermission(status: NotificationPermissions['status']): Promise<void> {
    await this.page.addInitScript(
      permissions => {
        if (location.protocol !== 'http:') return;
        localStorage['preview:notificationPermissions'] ??= JSON.stringify(permissions);
      },
      { status, canScheduleExactAlarms: true, isReminderChannelBlocked: false },
    );
  }

  /** Launches the app, from the `godwit://` URL in `link` if there is one. */
  async open({ link }: { link?: string } = {}): Promise<void> {
    const query = new URLSearchParams({ apiPort: new URL(this.server.url).port });
    if (this.fontScale !== 1) query.set('fontScale', String(this.fontScale));
    if (link) query.set('link', link);
    await this.page.goto(`${process.env.PREVIEW_URL}?${query}`);
    await this.page
      .waitForFunction(() => window.godwitPreview?.navigation.isReady())
      .catch(error => {
        throw this.uncaughtErrors[0] ?? error;
      });
  }

  /** A cold start that keeps stored data and the device's settings, including being offline. */
  async restart(options?: { link?: string }): Promise<void> {
    await this.page.evaluate(() => window.godwitPreview.runtime.flushStorage());
    await this.open(options);
  }

  async openTab(name: keyof TabParamList): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).last().click();
  }

  /** Opens a screen directly, for tests that are not about how it is reached. */
  async navigate<Name extends keyof RootStackParamList>(
    name: Name,
    params?: RootStackParamList[Name],
  ): Promise<void> {
    await this.page.evaluate(
      payload => window.godwitPreview.navigation.dispatch({ type: 'NAVIGATE', payload }),
      { name, params },
    );
  }

  /** Moves the server's clock, which keeps running, and the app's with it. */
  async setTime(now: string): Promise<void> {
    await this.server.api.put('/dev/clock', { now });
    await this.page.evaluate(() => window.godwitPreview?.clock.synchronize());
  }

  async goOffline(): Promise<void> {
    await this.page.evaluate(() => window.godwitPreview.device.connectivity.isOnline.set(false));
  }

  async goOnline(): Promise<void> {
    await this.page.evaluate(() => window.godwitPreview.device.connectivity.isOnline.set(true));
  }

  async setForeground(isForeground: boolean): Promise<void> {
    await this.page.evaluate(
      value => window.godwitPreview.device.appState.isInForeground.set(value),
      isForeground,
    );
  }

  async denyLocation(): Promise<void> {
    await this.page.evaluate(() =>
      window.godwitPreview.device.location.result.set({ status: 'denied' }),
    );
  }

  async denyNotifications(): Promise<void> {
    await this.page.evaluate(() => {
      const { permissions } = window.godwitPreview.device.notifications;
      permissions.set({ ...permissions.get(), status: 'denied' });
    });
  }

  async emitPushMessage(payload: PushPayload): Promise<void> {
    await this.page.evaluate(value => window.godwitPreview.push.emitMessage(value), payload);
  }

  async runBackgroundRefresh(): Promise<void> {
    await this.page.evaluate(() => window.godwitPreview.runtime.refreshInBackground());
  }

  getScheduledNotifications(): Promise<ScheduledNotification[]> {
    return this.page.evaluate(() => window.godwitPreview.device.notifications.scheduled.get());
  }

  getDisplayedNotifications(): Promise<NotificationContent[]> {
    return this.page.evaluate(() => window.godwitPreview.device.notifications.displayed.get());
  }
}
