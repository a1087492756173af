import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './e2e/support/chromium';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  // Each worker runs a server with its own pool; PostgreSQL allows 100 connections by default.
  workers: Math.min(4, Math.ceil(availableParallelism() / 2)),
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromiumPath() },
    locale: 'en-NZ',
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    timezoneId: 'Pacific/Auckland',
    viewport: { width: Number(process.env.SCREEN_WIDTH ?? 390), height: 844 },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
