import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './support/AppDriver';
import { captureScreen } from './support/captureScreen';
import { TestServer } from './support/TestServer';

interface Fixtures {
  /** The server's clock at start-up. Override it with `test.use`. */
  startTime: string;
  server: TestServer;
  /** The phone that `page` shows. Call `app.open()` to launch the app. */
  app: AppDriver;
  /** Another phone with its own storage, on the same server. */
  secondApp: AppDriver;
  captureScreen(name: string): Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  startTime: ['2027-01-12T09:41:00+13:00', { option: true }],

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

  app: async ({ server, page }, use) => {
    const app = new AppDriver(page, server);
    await use(app);
    expect(app.uncaughtErrors).toEqual([]);
  },

  secondApp: async ({ server, browser }, use) => {
    const context = await browser.newContext();
    const app = new AppDriver(await context.newPage(), server);
    await use(app);
    await context.close();
    expect(app.uncaughtErrors).toEqual([]);
  },

  captureScreen: ({ page }, use) => use(name => captureScreen(page, name)),
});

export { expect };
export type { AppDriver, TestServer };
