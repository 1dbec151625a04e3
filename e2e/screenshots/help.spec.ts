import { expect, test } from '../fixtures';

test.beforeEach(({ app }) => app.loadSamples());

test('help during a ride', async ({ app }) => {
  await app.playRideUntil('stayOnBus');
  await app.pressButton('Help');
  await app.captureScreen('help-sheet');
});

test('emergency call', async ({ app, page }) => {
  await app.pressButton('Help');
  await page.getByRole('button', { name: /^Emergency/ }).scrollIntoViewIfNeeded();
  await app.captureScreen('help-sheet-end');
  await app.pressButton(/^Emergency/);
  await app.captureScreen('help-emergency');
});

test('help without a helper', async ({ app }) => {
  await app.deleteAllData();
  await app.pressButton('Help');
  await app.captureScreen('help-no-helper');
});

test('help in a practice', async ({ app }) => {
  await app.pressButton(/^Practice /);
  await app.pressButton('Help');
  await app.captureScreen('help-practice');
  await app.pressButton('I am lost');
  await app.captureScreen('help-practice-text');
});

for (const [instructionKind, scenario] of [
  ['stayOnBus', 'normal'],
  ['missedStop', 'missedStop'],
] as const) {
  test(`driver card: ${instructionKind}`, async ({ app, page }) => {
    await app.setSwitches({ scenario });
    await app.playRideUntil(instructionKind);
    await app.pressButton('Help');
    await app.pressButton('Show the driver');
    await app.captureScreen(`help-driver-${instructionKind}`);
    await expect(page.getByRole('heading', { name: /^Please/ })).toBeInViewport({ ratio: 1 });
  });
}

test('driver card outside a ride', async ({ app }) => {
  await app.pressButton('Help');
  await app.pressButton('Show the driver');
  await app.captureScreen('help-driver-no-ride');
  await app.pressButton('Pick my trip');
  await app.captureScreen('help-driver-trip-picker');
});
