import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from './AppDriver';

export type AppOptions = {
  /** Uses the largest text size, and the longest trip, helper and stop names. */
  hasLargestContent: boolean;
};

/** Every test starts on a fresh install, and fails if the app logs an error. */
export const test = baseTest.extend<AppOptions & { app: AppDriver }>({
  hasLargestContent: [false, { option: true }],

  app: [
    async ({ page, hasLargestContent }, runTest) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.message));
      page.on('console', (message) => {
        if (message.type() === 'error') errors.push(message.text());
      });

      // Disconnects hot reloading, so that saving a file does not restart a running test.
      await page.routeWebSocket(/\/(hot|message)/, () => {});

      const app = new AppDriver(page, hasLargestContent);
      await app.openFreshInstall();
      await runTest(app);

      expect(errors.filter((error) => !app.expectedErrorPattern?.test(error))).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
