import { test } from '../fixtures';

test.beforeEach(({ app }) => app.loadSamples());

test('corrupt record', async ({ app, page }) => {
  await page.evaluate(() => devControls.corruptTripRecord());
  await page.reload();
  await app.expectText('Something saved did not open');
  await app.captureScreen('recovery-corrupt-record');
});

test('data from a newer version', async ({ app, page }) => {
  await page.evaluate(() => devControls.writeNewerVersionRecord());
  await page.reload();
  await app.expectText('Please update NextBell');
  await app.captureScreen('recovery-newer-version');
});

test('read failure', async ({ app, page }) => {
  await app.setSwitches({ storage: 'readFailure' });
  await page.reload();
  await app.expectText('Your trips did not open');
  await app.captureScreen('recovery-read-failure');
});

test('render error', async ({ app, page }) => {
  app.expectedErrorPattern = /rendering switch/;
  await app.setSwitches({ rendering: 'failing' });
  await page.reload();
  await app.expectText('This screen did not open');
  await app.captureScreen('recovery-render-error');
});
