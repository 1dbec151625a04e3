import { expect, type Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';

/** Waits for the step's buttons, and checks that what must never scroll is fully in view. */
export async function captureStep(app: AppDriver, page: Page, name: string) {
  await expect(page.getByRole('button', { disabled: true })).toHaveCount(0);
  await app.captureScreen(name);
  for (const locator of [
    page.getByRole('heading'),
    page.getByRole('button', { name: 'Help', exact: true }),
    page.getByRole('button', { name: /^(End trip|Hold down)/ }),
  ]) {
    await expect.soft(locator).toBeInViewport({ ratio: 1 });
  }
}

export async function expectInstruction(page: Page, title: string | RegExp) {
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

/** Presses the button that advances, until the practice shows `title`. */
export async function advancePracticeUntil(page: Page, title: string) {
  const advanceButton = page.getByRole('button', {
    name: /^(Next|Done|I am (at the stop|on the bus|off the bus))$/,
  });
  for (;;) {
    await expect(advanceButton).toBeEnabled();
    if (await page.getByRole('heading', { name: title }).isVisible()) return;
    await advanceButton.click();
  }
}
