import { test } from '../fixtures';

const GO_BUTTON = /^Go to /;
const DAYTIME_TRIP_BUTTON = 'Go to Shopping';

test.beforeEach(({ app }) => app.loadSamples());

test('trip list', ({ app }) => app.captureScreen('trips-list'));

test('return trip', async ({ app, page }) => {
  await app.loadSamples(false);
  await page.getByText('And the trip back').evaluate((label) => label.scrollIntoView({ block: 'center' }));
  await app.captureScreen('trips-return-trip');
});

test('trip list in caregiver mode, without photos', async ({ app }) => {
  await app.setSwitches({ photos: 'missing' });
  app.expectedErrorPattern = /Failed to load resource/;
  await app.unlockCaregiverMode();
  await app.captureScreen('trips-caregiver-mode');
});

test('no trips and no helper', async ({ app }) => {
  await app.deleteAllData();
  await app.expectText('Ask your helper to add a trip');
  await app.captureScreen('trips-empty');
});

test('trip that no longer matches the schedule', async ({ app }) => {
  await app.invalidateFirstTrip();
  await app.expectText('Ask your helper to check this trip');
  await app.captureScreen('trips-flagged');
});

test('packing list', async ({ app, page }) => {
  await app.pressButton(GO_BUTTON);
  await page.getByRole('checkbox', { name: 'Bus pass' }).click();
  await app.captureScreen('before-ride-packing');
});

for (const [name, switches, title] of [
  ['battery', { battery: 'low' }, 'Your battery is low'],
  ['location-off', { locationPermission: 'servicesOff' }, 'Location is off'],
  ['location-denied', { locationPermission: 'blocked' }, 'NextBell cannot see where you are'],
  ['location-approximate', { locationPermission: 'approximate' }, 'Your location is not exact'],
  ['outside-city', { position: 'outsideCity' }, 'This app works only in'],
] as const) {
  test(`readiness problem: ${name}`, async ({ app }) => {
    await app.setSwitches(switches);
    await app.pressButton(GO_BUTTON);
    await app.expectText(title);
    await app.captureScreen(`before-ride-${name}`);
  });
}

for (const [name, preset, title] of [
  ['long-wait', 'beforeDawn', 'Your bus is over an hour away'],
  ['no-more-buses', 'lateNight', 'No more buses today'],
] as const) {
  test(`readiness problem: ${name}`, async ({ app }) => {
    await app.loadSamples(false);
    await app.jumpClock(preset);
    await app.pressButton(DAYTIME_TRIP_BUTTON);
    await app.expectText(title);
    await app.captureScreen(`before-ride-${name}`);
  });
}

test('readiness problem: no bus home', async ({ app }) => {
  await app.loadSamples(false);
  await app.jumpToLastBus();
  await app.pressButton(DAYTIME_TRIP_BUTTON);
  await app.expectText('There is no bus home today');
  await app.captureScreen('before-ride-no-bus-home');
});

for (const [preset, title] of [
  ['expiresSoon', 'Update NextBell soon'],
  ['expired', 'The bus times are out of date'],
] as const) {
  test(`schedule ${preset}`, async ({ app }) => {
    await app.jumpClock(preset);
    await app.unlockCaregiverMode();
    await app.expectText(title);
    await app.captureScreen(`trips-schedule-${preset}`);
  });
}
