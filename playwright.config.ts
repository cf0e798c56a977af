import { resolve } from 'node:path';
import { defineConfig } from '@playwright/test';
import { offlineExpoEnvironment } from './dev/scripts/offlineExpoEnvironment';
import { API_PORT, API_URL, DATABASE_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';
import { launchOptions } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
  webServer: [
    {
      command: 'npx tsx dev/main.ts',
      cwd: resolve('server'),
      url: `${API_URL}/health`,
      env: {
        DATABASE_URL,
        PORT: String(API_PORT),
        AI_PROVIDER: '',
        AI_TIMEOUT_MS: '4000',
        FAKE_MODEL_LATENCY_MS: '100',
      },
    },
    {
      command: `npx expo export --platform web dev && npx sirv dev/dist --host localhost --port ${PREVIEW_PORT} --quiet`,
      cwd: resolve(),
      url: PREVIEW_URL,
      env: offlineExpoEnvironment,
      timeout: 600_000,
    },
  ],
});
