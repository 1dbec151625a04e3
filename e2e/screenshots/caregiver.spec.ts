import { TEST_PIN } from '../../dev/samples/testPin';
import { NEW_PIN, WRONG_PIN } from '../../test/builders/pins';
import { test } from '../fixtures';

test.beforeEach(({ app }) => app.loadSamples());

test.describe('locked', () => {
  test('PIN pad', async ({ app }) => {
    await app.openTab('Caregiver');
    await app.enterPin(TEST_PIN.slice(0, 2));
    await app.captureScreen('pin-pad');
  });

  test('wrong PIN', async ({ app }) => {
    await app.openTab('Caregiver');
    await app.enterPin(WRONG_PIN);
    await app.expectText('4 tries left');
    await app.captureScreen('pin-wrong');
  });

  test('lockout', async ({ app }) => {
    await app.openTab('Caregiver');
    await app.enterPin(WRONG_PIN.repeat(5));
    await app.expectText('Too many wrong tries');
    await app.captureScreen('pin-lockout');
  });

  test('no stored PIN', async ({ app }) => {
    await app.deleteAllData();
    await app.openTab('Caregiver');
    await app.expectText('This phone has no PIN');
    await app.captureScreen('pin-missing');
  });

  test('wrong recovery code', async ({ app, page }) => {
    await app.openTab('Caregiver');
    await app.pressButton('Forgot PIN?');
    await page.getByLabel('Recovery code').fill('7KM2-X9P');
    await app.pressButton('Check the code');
    await app.expectText('Wrong code');
    await app.captureScreen('pin-reset-wrong-code');
  });

  test('new recovery code', async ({ app, page }) => {
    const recoveryCode = await app.createPin();
    await app.openTab('Caregiver');
    await app.pressButton('Forgot PIN?');
    await page.getByLabel('Recovery code').fill(recoveryCode);
    await app.pressButton('Check the code');
    await app.enterPin(NEW_PIN.repeat(2));
    await app.expectText('Write this code down');
    await app.captureScreen('pin-reset-new-code');
  });
});

test.describe('unlocked', () => {
  test.beforeEach(async ({ app }) => {
    await app.unlockCaregiverMode();
    await app.openTab('Caregiver');
  });

  test('hub', async ({ app }) => {
    await app.invalidateFirstTrip();
    await app.captureScreen('caregiver-hub');
  });

  test('settings', async ({ app }) => {
    await app.setSwitches({ notifications: 'blocked' });
    await app.pressButton(/^Settings/);
    await app.captureScreen('settings');
    await app.scrollToText('Phone permissions');
    await app.captureScreen('settings-permissions');
    await app.scrollToText('About');
    await app.captureScreen('settings-about');
  });

  test('PIN pad over a caregiver screen', async ({ app }) => {
    await app.pressButton(/^Settings/);
    await app.pressButton('Lock');
    await app.captureScreen('pin-pad-over-screen');
  });

  test('delete confirmation', async ({ app }) => {
    await app.pressButton(/^Settings/);
    await app.pressButton('Delete all data');
    await app.captureScreen('settings-delete-confirmation');
  });

  test('changed PIN', async ({ app }) => {
    await app.pressButton(/^Settings/);
    await app.pressButton('Change PIN');
    await app.enterPin(NEW_PIN.repeat(2));
    await app.captureScreen('pin-changed');
  });

  test('consent', async ({ app }) => {
    await app.pressButton(/^Settings/);
    await app.pressButton(/^Research study/);
    await app.captureScreen('consent');
  });

  test('export', async ({ app }) => {
    await app.pressButton(/^Settings/);
    await app.pressButton('Export ride log');
    await app.captureScreen('export');
    await app.pressButton('Share the file');
    await app.scrollToText('The first rows');
    await app.captureScreen('export-shared');
  });

  test('export without consent', async ({ app, page }) => {
    await page.evaluate(() => devControls.container.settings.setConsent(false));
    await app.pressButton(/^Settings/);
    await app.pressButton('Export ride log');
    await app.captureScreen('export-no-consent');
  });

  test('export without rides', async ({ app }) => {
    await app.deleteRideLogs();
    await app.pressButton(/^Settings/);
    await app.pressButton('Export ride log');
    await app.captureScreen('export-empty');
  });

  test('ride history', async ({ app }) => {
    await app.pressButton(/^Ride history/);
    await app.captureScreen('ride-history');
    await app.scrollToText('5 rides');
    await app.captureScreen('ride-history-list');
  });

  test('ride details', async ({ app }) => {
    await app.pressButton(/^Ride history/);
    await app.pressButton(/Missed the stop/);
    await app.captureScreen('ride-detail');
    await app.scrollToText('Told to get off');
    await app.captureScreen('ride-detail-timeline');
  });

  test('empty ride history', async ({ app }) => {
    await app.deleteRideLogs();
    await app.pressButton(/^Ride history/);
    await app.captureScreen('ride-history-empty');
  });

  test('unreadable ride history', async ({ app }) => {
    await app.setSwitches({ storage: 'readFailure' });
    await app.pressButton(/^Ride history/);
    await app.captureScreen('ride-history-failed');
  });
});
