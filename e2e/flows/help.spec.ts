import { expect, test } from '../fixtures';

test.beforeEach(async ({ app }) => {
  await app.loadSamples();
  await app.playRideUntil('stayOnBus');
  await app.pressButton('Help');
});

test('a rider texts the main helper and is back on the ride', async ({ app, page }) => {
  await app.pressButton('I am lost');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Stay on the bus' })).toBeVisible();
  expect(await app.getLogText()).toContain('I am lost.');
});

test('the bell closes the driver card', async ({ app, page }) => {
  await app.pressButton('Show the driver');
  await app.expectText('Please tell me when we get to');
  await app.playRideUntil('ringBell');
  await expect(page.getByRole('heading', { name: 'Ring the bell now' })).toBeVisible();
});

test('a press outside the sheet closes Help', async ({ page }) => {
  // The backdrop ignores presses at first.
  await expect(async () => {
    await page.mouse.click(20, 10);
    await expect(page.getByRole('dialog')).toBeHidden({ timeout: 2000 });
  }).toPass();
});
