import { test as baseTest, expect } from '@playwright/test';

import type { NotificationPermissions } from '../src/services';
import { AppDriver } from './support/AppDriver';
import { captureScreen } from './support/captureScreen';
import { TestServer } from './support/TestServer';

interface Fixtures {
  /** The server's clock at start-up. Override it with `test.use`. */
  startTime: string;
  /** The permission at first launch. `undetermined` makes the app ask for it. */
  notificationPermission: NotificationPermissions['status'];
  server: TestServer;
  /** The phone that `page` shows. Call `app.open()` to launch the app. */
  app: AppDriver;
  /** Another phone with its own storage, on the same server. */
  secondApp: AppDriver;
  captureScreen(name: string): Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  startTime: ['2027-01-12T09:41:00+13:00', { option: true }],
  notificationPermission: ['granted', { option: true }],

  server: async ({ startTime }, use, testInfo) => {
    const server = new TestServer();
    try {
      await server.start(startTime);
      await use(server);
    } finally {
      await server.stop();
      await server.dropDatabase();
    }
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server output', { body: server.outputLines.join('\n') });
    }
  },

  app: async ({ server, page, notificationPermission }, use) => {
    const app = new AppDriver(page, server);
    await app.presetNotificationPermission(notificationPermission);
    await use(app);
    expect(app.uncaughtErrors).toEqual([]);
  },

  secondApp: async ({ server, browser, notificationPermission }, use) => {
    const context = await browser.newContext();
    const app = new AppDriver(await context.newPage(), server);
    await app.presetNotificationPermission(notificationPermission);
    await use(app);
    await context.close();
    expect(app.uncaughtErrors).toEqual([]);
  },

  captureScreen: ({ page }, use) => use(name => captureScreen(page, name)),
});

export { expect };
export type { AppDriver, TestServer };
