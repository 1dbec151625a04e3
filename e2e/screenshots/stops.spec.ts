import { test } from '../fixtures';

const STOP_HEADING = /min walk/;

test.beforeEach(({ app }) => app.loadSamples());

for (const [name, switches, text] of [
  ['list', {}, /^live$/],
  ['offline', { network: 'offline' }, 'No live data'],
  ['no-map', { map: 'unavailable' }, 'The map is not available'],
  ['not-asked', { locationPermission: 'undetermined' }, 'See the stops near you'],
  ['denied', { locationPermission: 'blocked' }, 'Turn on location to see stops near you'],
  ['approximate', { locationPermission: 'approximate' }, 'Your location is not exact'],
  ['services-off', { locationPermission: 'servicesOff' }, 'Location is off'],
  ['no-stops', { position: 'noStopNearby' }, 'No bus stops near you'],
  ['outside-city', { position: 'outsideCity' }, 'This app works only in'],
  ['no-position', { position: 'noFix' }, 'We cannot find your place'],
] as const) {
  test(`nearby stops: ${name}`, async ({ app }) => {
    await app.setSwitches(switches);
    await app.openTab('Nearby Stops');
    await app.expectText(text);
    await app.captureScreen(`stops-${name}`);
  });
}

test('locating', async ({ app }) => {
  await app.stallCurrentFix();
  await app.openTab('Nearby Stops');
  await app.expectText('Finding stops near you');
  await app.captureScreen('stops-locating');
});

test('drop-off-only stop', async ({ app, page }) => {
  // Every stop of the sample town has a pickup, so the schedule's answers are replaced.
  await page.evaluate(() => {
    Object.assign(devControls.container.services.schedule, {
      getPatternsAtStop: () => [],
      getRoutesAtStop: () => [],
      getDepartures: () => [],
      getNextDepartures: () => [],
    });
  });
  await app.openTab('Nearby Stops');
  await app.expectText('You cannot get on a bus here');
  await app.captureScreen('stops-drop-off-only');
  await app.pressButton(STOP_HEADING);
  await app.captureScreen('stops-detail-drop-off-only');
});

test('stop detail', async ({ app }) => {
  await app.openTab('Nearby Stops');
  await app.pressButton(STOP_HEADING);
  await app.expectText('Buses in the next hour');
  await app.captureScreen('stops-detail');
});

test('expired schedule', async ({ app }) => {
  await app.jumpClock('expired');
  await app.openTab('Nearby Stops');
  await app.expectText('Ask your helper to update NextBell');
  await app.captureScreen('stops-expired');
  await app.pressButton(STOP_HEADING);
  await app.captureScreen('stops-detail-expired');
});

test('stop whose service has ended for the day', async ({ app, page }) => {
  await page.evaluate(async () => {
    const { schedule, locationSource, clock } = devControls.container.services;
    const [stop] = schedule.searchStops('Community College', 1);
    if (!stop) throw new Error('The schedule has no stop named "Community College".');
    await devControls.jumpClock('lateNight');
    locationSource.getLastKnownFix = async () => ({
      ...stop,
      timeMs: clock.getNowMs(),
      accuracyM: 8,
      speedMps: 0,
    });
  });
  await app.openTab('Nearby Stops');
  await app.expectText('Tomorrow');
  await app.captureScreen('stops-tomorrow');
  await app.pressButton(/^Bus .*Tomorrow/);
  await app.captureScreen('stops-detail-tomorrow');
});
