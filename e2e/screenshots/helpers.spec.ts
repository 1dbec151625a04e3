import { test } from '../fixtures';

test.beforeEach(async ({ app }) => {
  await app.loadSamples();
  await app.unlockCaregiverMode();
  await app.openTab('Caregiver');
});

test('helper list', async ({ app, page }) => {
  await app.pressButton(/^Helpers/);
  await app.captureScreen('helpers-list');
  await page.evaluate(async () => {
    const { helpers } = devControls.container;
    for (const name of ['Grandpa Joe', 'Priya', 'Ms. Okafor'].slice(
      helpers.store.getState().helpers.length - 2,
    )) {
      await helpers.saveHelper({ id: null, name, phone: '+13605550177', photoFile: null, isPrimary: false });
    }
  });
  await app.captureScreen('helpers-full');
});

test('no helpers', async ({ app }) => {
  await app.deleteAllData();
  await app.createPin();
  await app.unlockCaregiverMode();
  await app.openTab('Caregiver');
  await app.pressButton(/^Helpers/);
  await app.captureScreen('helpers-empty');
});

test('new helper with errors', async ({ app }) => {
  await app.pressButton(/^Helpers/);
  await app.pressButton('Add helper');
  await app.pressButton('Save helper');
  await app.captureScreen('helpers-editor-errors');
});

test('editing and deleting a helper', async ({ app }) => {
  await app.pressButton(/^Helpers/);
  await app.pressButton(/^Edit /);
  await app.captureScreen('helpers-editor');
  await app.pressButton('Delete helper');
  await app.captureScreen('helpers-delete');
});

test('driver card note', async ({ app }) => {
  await app.pressButton(/^Driver card/);
  await app.captureScreen('helpers-driver-note');
});
