import { defineConfig } from '@playwright/test';
import which from 'which';

import type { AppOptions } from './e2e/fixtures';

const DEV_SERVER_PORT = 8099;
const STANDARD_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 360, height: 640 };

// Set it to test a dev server that is already running.
const externalUrl = process.env.E2E_BASE_URL;
const baseURL = externalUrl ?? `http://localhost:${DEV_SERVER_PORT}`;

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    which.sync('chromium', { nothrow: true }) ??
    which.sync('chromium-browser', { nothrow: true });
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export default defineConfig<AppOptions>({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL,
    viewport: STANDARD_VIEWPORT,
    actionTimeout: 20_000,
    // Not the agency's zone, so that a time shown in the phone's zone is noticed.
    timezoneId: 'Europe/Berlin',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots-standard', testDir: 'e2e/screenshots', use: { reducedMotion: 'reduce' } },
    {
      name: 'screenshots-small',
      testDir: 'e2e/screenshots',
      use: { viewport: SMALL_VIEWPORT, reducedMotion: 'reduce', hasLargestContent: true },
    },
  ],
  webServer: externalUrl
    ? undefined
    : {
        command: `npm run dev -- --port ${DEV_SERVER_PORT}`,
        url: baseURL,
        // The tests name the sample town's stops.
        env: { GTFS_SOURCE: '', BROWSER: 'none', EXPO_NO_TELEMETRY: '1' },
        timeout: 180_000,
      },
});
