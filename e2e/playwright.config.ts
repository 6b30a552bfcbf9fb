import { defineConfig } from '@playwright/test';

import { findChromium } from '@/scripts/findChromium';

import {
  API_PORT,
  DEFAULT_TIME_ZONE,
  getTestDatabaseUrl,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './support/environment';

export default defineConfig({
  outputDir: '../test-results',
  globalSetup: './support/waitForBundle.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en-US',
    timezoneId: DEFAULT_TIME_ZONE,
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'server/.venv/bin/python -m dev.server.drop_database && npm run dev',
    cwd: '..',
    url: `${PREVIEW_URL}/status`,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    env: {
      API_HOST: '127.0.0.1',
      API_PORT,
      PREVIEW_PORT,
      DATABASE_URL: getTestDatabaseUrl(),
      PYTHONPATH: 'server',
      RATE_LIMIT_PER_ADDRESS: '100000',
    },
  },
});
