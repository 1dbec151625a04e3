import { expect, type Page } from '@playwright/test';

import { TEST_PIN } from '../../dev/samples/testPin';

/** Each page's heading, and the buttons that lead on from it when every permission is granted. */
const PAGES = [
  { heading: 'NextBell', buttons: ['Get started'] },
  { heading: 'Join the study?', buttons: ['I agree'] },
  { heading: 'Caregiver PIN', buttons: [...TEST_PIN, ...TEST_PIN] },
  { heading: 'Recovery code', buttons: ['I wrote it down'] },
  { heading: 'Use location?', buttons: ['Next'] },
  { heading: 'Location always?', buttons: ['Next'] },
  { heading: 'Show alerts?', buttons: ['Next'] },
  { heading: 'Who can help?', buttons: ['Later'] },
  { heading: 'Trips', buttons: [] },
] as const;

/** Walks from the welcome page to the page with `lastHeading`. */
export async function advanceFirstRunTo(page: Page, lastHeading: (typeof PAGES)[number]['heading']) {
  for (const { heading, buttons } of PAGES) {
    await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
    if (heading === lastHeading) return;
    for (const name of buttons) await page.getByRole('button', { name, exact: true }).click();
  }
}

/** Ends on Trips, locked, with consent, the test PIN, every permission and no helper. */
export function completeFirstRun(page: Page) {
  return advanceFirstRunTo(page, 'Trips');
}
