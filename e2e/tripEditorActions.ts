import type { Page } from '@playwright/test';

/** Each name matches a part of its row's label, and the first match is used. The defaults are in the sample town. */
type LegChoices = {
  /** Typed into the search field. A stop code gives one result. */
  stopQuery?: string;
  /** Needed only where the first result is not the boarding stop. */
  stopName?: string | RegExp;
  routeNumber?: string;
  alightStopName?: string | RegExp;
};

type CreateTripOptions = LegChoices & { name: string; addReturnTrip?: boolean };

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** Completes the editor's first three steps. */
export async function chooseLeg(
  page: Page,
  {
    stopQuery = '2102',
    stopName = /, stop /,
    routeNumber = '1',
    alightStopName = 'Central Library',
  }: LegChoices = {},
) {
  await page.getByRole('textbox', { name: 'Stop name or number' }).fill(stopQuery);
  await page.getByRole('button', { name: stopName }).first().click();
  await page
    .getByRole('button', { name: new RegExp(`^Bus ${routeNumber}[A-Z]?,`) })
    .first()
    .click();
  await page.getByRole('radio', { name: alightStopName }).first().click();
  await getButton(page, 'Next').click();
}

/** Starts in caregiver mode on a screen with "Add trip", and ends on the Trips tab. */
export async function createTrip(
  page: Page,
  { name, addReturnTrip = false, ...legChoices }: CreateTripOptions,
) {
  await getButton(page, 'Add trip').click();
  await chooseLeg(page, legChoices);
  await page.getByRole('textbox', { name: 'Trip name' }).fill(name);
  await getButton(page, 'Next').click();
  await getButton(page, 'Save trip').click();

  if (addReturnTrip) {
    await getButton(page, 'Add the trip home').click();
    await getButton(page, 'Save trip').click();
  } else {
    await getButton(page, 'Not now').click();
  }
  await page.getByRole('heading', { name: 'Trips', exact: true }).waitFor();
}
