import { defineConfig } from '@playwright/test';
import { sync as findExecutable } from 'which';

import { API_PORT, API_URL, APP_PORT } from './e2e/support/addresses';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const SCREENSHOT_VARIANTS = {
  '390x844': { viewport: LARGE_PHONE },
  '320x568': { viewport: SMALL_PHONE },
  dark: { viewport: LARGE_PHONE, colorScheme: 'dark' },
} as const;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: LARGE_PHONE,
    locale: 'en-ZA',
    permissions: ['camera'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      // With neither, Playwright uses the browser from `npx playwright install chromium`.
      executablePath:
        process.env.CHROMIUM_PATH ?? findExecutable('chromium', { nothrow: true }) ?? undefined,
      args: ['--use-fake-device-for-media-stream', '--disable-quic'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'sync', testDir: 'e2e/sync' },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', timeout: 600_000 },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, options]) => ({
      name: `screenshots-${variant}`,
      testDir: 'e2e/screenshots',
      metadata: { outputDirectory: `screenshots/${variant}` },
      use: { ...options, deviceScaleFactor: 2 },
    })),
  ],
  webServer: [
    {
      command: `poetry -C server run python -m dev --host 127.0.0.1 --port ${API_PORT} --temporary-database`,
      url: `${API_URL}/health`,
      // Selects the sample recipes even when server/.env names a real model.
      env: { AI_BASE_URL: '' },
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `expo export --platform web dev && expo serve dev/dist --port ${APP_PORT}`,
      port: APP_PORT,
      env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
