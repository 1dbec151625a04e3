import { expect, type Page } from '@playwright/test';

import { FIRST_RUN_PAGES, type FirstRunHeading } from '../test/harness/firstRunPages';

/** Advances from the welcome page to the page with `lastHeading`. */
export async function advanceFirstRunTo(page: Page, lastHeading: FirstRunHeading) {
  for (const { heading, buttons } of FIRST_RUN_PAGES) {
    await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
    if (heading === lastHeading) return;
    for (const name of buttons) await page.getByRole('button', { name, exact: true }).click();
  }
}

/** Ends on Trips, locked, with consent, the test PIN, every permission and no helper. */
export function completeFirstRun(page: Page) {
  return advanceFirstRunTo(page, 'Trips');
}
