import { defineConfig } from '@playwright/test';
import which from 'which';

import { TIME_ZONE } from './e2e/support/clock';
import { API_PORT, API_URL, APP_PORT, APP_URL, EXPORT_DIRECTORY } from './e2e/support/environment';

function findChromium(): string {
  const command = process.env.CHROMIUM_PATH ?? 'chromium';
  const executablePath = which.sync(command, { nothrow: true });
  if (!executablePath) {
    throw new Error(`"${command}" was not found: add Chromium to PATH or set CHROMIUM_PATH`);
  }
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${APP_PORT}`,
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      name: 'server',
      command: 'node --import tsx dev/e2e.ts',
      cwd: 'server',
      env: { PORT: API_PORT },
      url: `${API_URL}/health`,
      timeout: 300_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      name: 'app',
      command: [
        `npx expo export --platform web --output-dir ${EXPORT_DIRECTORY} dev`,
        'node --import tsx e2e/support/serveApp.ts',
      ].join(' && '),
      env: {
        PORT: API_PORT,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        // Headless mode otherwise skips the check for the web packages, with a warning.
        EXPO_NO_WEB_SETUP: '0',
      },
      url: APP_URL,
      timeout: 600_000,
    },
  ],
});
