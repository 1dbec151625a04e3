import { test } from '../fixtures';
import { advancePracticeUntil, captureStep } from '../rideActions';

test.beforeEach(async ({ app }) => {
  await app.loadSamples();
  await app.pressButton(/^Practice /);
});

test('practice from the first step to the end', async ({ app, page }) => {
  for (const [name, title] of [
    ['goToStop', 'Go to stop'],
    ['waitForBus', 'Wait for bus'],
    ['checkpoint', 'Look LEFT'],
    ['ringBell', 'Ring the bell now'],
    ['getOff', 'Get off now'],
    ['arrived', 'You arrived'],
    ['end', 'Good job!'],
  ] as const) {
    await advancePracticeUntil(page, title);
    await captureStep(app, page, `practice-${name}`);
  }
});

test('practice of a missed stop', async ({ app, page }) => {
  await advancePracticeUntil(page, 'Get off now');
  await app.pressButton('Practice missing the stop');
  await captureStep(app, page, 'practice-missedStop');
  await advancePracticeUntil(page, 'Stay here');
  await captureStep(app, page, 'practice-stayHere');
});

test('practice of a trip that no longer matches the schedule', async ({ app }) => {
  await app.invalidateFirstTrip();
  await app.expectText('Go back');
  await app.captureScreen('practice-unavailable');
});
