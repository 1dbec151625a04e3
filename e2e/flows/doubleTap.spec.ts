import type { Locator, Page } from '@playwright/test';

import { expect, test } from '../fixtures';

/** Presses `control`, then reports whether a second press would reach the control with `laterLabel` as it appears. */
async function isReachableAfterPress(page: Page, control: Locator, laterLabel: string): Promise<boolean> {
  // Observed inside the page, because a round trip can outlast the guard.
  const observation = await page.evaluateHandle(
    (label) => ({
      isReachable: new Promise<boolean>((resolve) => {
        new MutationObserver(() => {
          const element = document.querySelector(`[aria-label="${label}"]`);
          if (!element) return;
          const { x, y, width, height } = element.getBoundingClientRect();
          resolve(element.contains(document.elementFromPoint(x + width / 2, y + height / 2)));
        }).observe(document.body, { childList: true, subtree: true });
      }),
    }),
    laterLabel,
  );
  await control.click();
  return observation.evaluate(({ isReachable }) => isReachable);
}

test('a double tap on Delete cannot confirm the deletion', async ({ app, page }) => {
  await app.loadSamples();
  await app.unlockCaregiverMode();
  await app.openTab('Caregiver');
  await app.pressButton(/^Trips\./);
  const deleteButton = page.getByRole('button', { name: 'Delete Library' });
  expect(await isReachableAfterPress(page, deleteButton, 'Delete trip')).toBe(false);
});
