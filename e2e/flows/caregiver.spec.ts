import { NEW_PIN } from '../../test/builders/pins';
import { advanceFirstRunTo, completeFirstRun } from '../firstRunActions';
import { expect, test } from '../fixtures';

test('first run ends locked, and the PIN reveals "Add trip"', async ({ app, page }) => {
  const addTripButton = page.getByRole('button', { name: 'Add trip' });
  await completeFirstRun(page);
  await expect(addTripButton).toHaveCount(0);

  await app.openTab('Caregiver');
  await app.enterPin();
  await app.openTab('Trips');

  await expect(addTripButton).toBeVisible();
});

test('first run saves the first helper', async ({ app, page }) => {
  await advanceFirstRunTo(page, 'Who can help?');
  await page.getByLabel('Name').fill('Maria');
  await page.getByLabel('Phone number').fill('(360) 555-0142');
  await app.pressButton('Save');

  await app.openTab('Caregiver');
  await app.enterPin();

  await expect(page.getByRole('button', { name: 'Helpers. 1 helper' })).toBeVisible();
});

test.describe('in Settings', () => {
  test.beforeEach(async ({ app }) => {
    await app.loadSamples();
    await app.openTab('Caregiver');
    await app.enterPin();
    await app.pressButton(/^Settings/);
  });

  test('a changed PIN unlocks caregiver mode', async ({ app }) => {
    await app.pressButton('Change PIN');
    await app.enterPin(NEW_PIN.repeat(2));
    await app.pressButton('Done');
    await app.pressButton('Lock');

    await app.enterPin(NEW_PIN);

    await app.expectText('Warn before the stop');
  });

  test('a setting survives a reload', async ({ app, page }) => {
    const option = page.getByRole('radio', { name: '2 stops' });
    await option.click();
    await expect(option).toBeChecked();

    await page.reload();
    await app.openTab('Caregiver');
    await app.enterPin();
    await app.pressButton(/^Settings/);

    await expect(option).toBeChecked();
  });

  test('the export shares a CSV file', async ({ app, page }) => {
    await app.pressButton('Export ride log');
    const downloadPromise = page.waitForEvent('download');

    await app.pressButton('Share the file');

    expect((await downloadPromise).suggestedFilename()).toBe('nextbell-ride-log.csv');
  });

  test('deleting all data returns to first run', async ({ app }) => {
    await app.pressButton('Delete all data');
    await app.pressButton('Delete everything');

    await app.expectText('Get started');
  });
});
