import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, API_URL, APP_PORT, APP_URL, DATABASE_URL, MEDIA_DIRECTORY } from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  reporter: 'list',
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'accessibility', testMatch: '*.scenes.ts' },
    { name: 'screenshots', testMatch: '*.scenes.ts' },
    { name: 'benchmark', testMatch: '*.benchmark.ts', timeout: 600_000, workers: 1 },
  ],
  webServer: [
    {
      command: `npx sirv dev/dist --single --quiet --dev --port ${APP_PORT}`,
      url: APP_URL,
    },
    {
      command: 'npx tsx dev/main.ts',
      cwd: 'server',
      url: `${API_URL}/health`,
      timeout: 120_000,
      env: { PORT: String(API_PORT), DATABASE_URL, MEDIA_DIRECTORY, LOG_LEVEL: 'error' },
    },
  ],
});
