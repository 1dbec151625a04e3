import { completeFirstRun } from '../firstRunActions';
import { expect, test } from '../fixtures';
import { createTrip } from '../tripEditorActions';

// The simulated ride plays at its normal speed, so one instruction can take a minute to follow another.
const expectDuringRide = expect.configure({ timeout: 90_000 });

test('a caregiver sets up a trip and the rider completes it, by clicks alone', async ({ app, page }) => {
  test.slow();
  const getHeading = (name: string | RegExp) => page.getByRole('heading', { name });

  await completeFirstRun(page);
  await app.openTab('Caregiver');
  await app.enterPin();
  await app.openTab('Trips');
  await createTrip(page, { name: 'Chess club', alightStopName: 'Central Library' });
  await app.pressButton('Go to Chess club');

  for (const title of ['Go to stop', /^Wait for bus 1/, /^Get on bus 1/, 'Stay on the bus']) {
    await expectDuringRide(getHeading(title)).toBeVisible();
  }

  await expectDuringRide(page.getByText('2 stops left')).toBeVisible();
  await expect(getHeading('Stay on the bus')).toBeVisible();

  await expectDuringRide(getHeading('Ring the bell now')).toBeVisible();
  await app.expectText('1 stop left');
  await app.expectText('Your stop: Central Library');

  await expectDuringRide(getHeading('Get off now')).toBeVisible();
  await expectDuringRide(getHeading('You arrived')).toBeVisible();
});
