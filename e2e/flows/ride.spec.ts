import { expect, test } from '../fixtures';
import { advancePracticeUntil, expectInstruction } from '../rideActions';

const END_TRIP_HOLD_MS = 2000;

test.beforeEach(({ app }) => app.loadSamples());

test('rides a trip from Go to the arrival, with the bell after the stop before the last', async ({
  app,
  page,
}) => {
  await app.setSwitches({ speed: 'pause' });
  await app.pressButton('Go to Swimming');
  await expectInstruction(page, 'Go to stop');

  for (const [kind, title] of [
    ['waitForBus', /^Wait for bus/],
    ['getOnBus', /^Get on bus/],
    ['stayOnBus', 'Stay on the bus'],
    ['ringBell', 'Ring the bell now'],
  ] as const) {
    await app.playRideUntil(kind);
    await expectInstruction(page, title);
  }
  await app.expectText('1 stop left');
  await app.expectText('Your stop: Aquatic Center');

  await app.playRideUntil('getOff');
  await expectInstruction(page, 'Get off now');
  await app.playRideUntil('arrived');
  await expectInstruction(page, 'You arrived');
  await app.pressButton('I am off the bus');
  await app.pressButton('Done');
  await expect(page.getByRole('heading', { name: 'Trips' })).toBeVisible();
});

test('guides the rider after a missed stop', async ({ app, page }) => {
  await app.setSwitches({ scenario: 'missedStop' });
  await app.playRideUntil('missedStop');
  await expectInstruction(page, 'Get off at the next stop');

  await app.pressButton('Text Sam');
  await expect.poll(() => app.getLogText()).toContain('I missed my stop');
  await app.pressButton('I am off the bus');
  await expectInstruction(page, 'Stay here');
});

test('returns to the ride after a reload', async ({ app, page }) => {
  await app.playRideUntil('ringBell');
  await expectInstruction(page, 'Ring the bell now');
  await page.reload();
  await expectInstruction(page, 'Ring the bell now');
});

test('ends the trip on a long press but not on a tap', async ({ app, page }) => {
  await app.playRideUntil('stayOnBus');
  await app.pressButton(/^End trip/);
  await app.expectText('Hold down');
  await page.getByRole('button', { name: 'End trip' }).click({ delay: END_TRIP_HOLD_MS });
  await expect(page.getByRole('heading', { name: 'Trips' })).toBeVisible();
});

test('does not skip a step on a double tap', async ({ app, page }) => {
  await app.playRideUntil('goToStop');
  await page.getByRole('button', { name: 'I am at the stop' }).dblclick({ delay: 50 });
  await expect(page.getByRole('button', { name: 'I am on the bus' })).toBeEnabled();
});

test('practices a trip to its end', async ({ app, page }) => {
  await app.pressButton('Practice Library');
  for (const title of ['Look LEFT', 'Ring the bell now', 'Go in the blue door', 'Good job!']) {
    await advancePracticeUntil(page, title);
  }
  await app.pressButton('Done');
  await expect(page.getByRole('heading', { name: 'Trips' })).toBeVisible();
});
