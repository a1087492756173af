import { defineConfig } from 'vitest/config';
import defaultConfig, { RESTART_TEST_PATH } from './vitest.config.js';

export default defineConfig({
  test: { ...defaultConfig.test, include: [RESTART_TEST_PATH], exclude: [], globalSetup: [] },
});
