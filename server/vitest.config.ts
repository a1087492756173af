import { defineConfig } from 'vitest/config';

/** It needs PostgreSQL's server programs, so only `npm run test:restart` runs it. */
export const RESTART_TEST_PATH = 'test/faults/postgresql-restart.test.ts';

export default defineConfig({
  test: {
    include: ['{src,dev,test}/**/*.test.ts'],
    exclude: [RESTART_TEST_PATH],
    globalSetup: './test/global-setup.ts',
    // Each worker can open a full connection pool; PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
