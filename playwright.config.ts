import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/chromium';

const ADDRESS = `127.0.0.1:${process.env.E2E_PORT ?? 4173}`;

export default defineConfig({
  outputDir: 'artifacts/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://${ADDRESS}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testDir: '__tests__/e2e' },
    { name: 'screenshots', testDir: '__tests__/screenshots' },
    { name: 'timings', testDir: '__tests__/timings', workers: 1 },
  ],
  webServer: {
    command: `serve --single --no-clipboard --no-request-logging --listen tcp://${ADDRESS} dev/dist`,
    url: `http://${ADDRESS}`,
    env: { NO_UPDATE_CHECK: '1' },
  },
});
