import type { Page } from '@playwright/test';

import { loadSampleSchedule } from '../../test/builders/loadSampleSchedule';
import { buildTripDraft } from '../../test/builders/records';
import { buildLeg } from '../../test/builders/rides';
import { test } from '../fixtures';
import { captureStep, expectInstruction } from '../rideActions';

async function startRideOnRoute(page: Page, legOptions: Parameters<typeof buildLeg>[1]) {
  const draft = buildTripDraft(buildLeg(await loadSampleSchedule(), legOptions));
  await page.evaluate(async (tripDraft) => {
    const { ride, trips } = devControls.container;
    await ride.startRide(await trips.saveTrip(tripDraft));
    await devControls.playRideUntil('waitForBus');
  }, draft);
}

test.beforeEach(({ app }) => app.loadSamples());

for (const [scenario, kinds] of [
  [
    'normal',
    [
      'goToStop',
      'waitForBus',
      'getOnBus',
      'stayOnBus',
      'checkpoint',
      'bellWarning',
      'ringBell',
      'getOff',
      'arrived',
      'offBus',
    ],
  ],
  ['missedStop', ['missedStop', 'stayHere']],
  ['wrongBus', ['wrongBus']],
  ['weakSignal', ['weakSignal']],
] as const) {
  test(`steps of the ${scenario} scenario`, async ({ app, page }) => {
    await page.evaluate(() => devControls.container.settings.updateSettings({ warnStops: 2 }));
    await app.setSwitches({ scenario });
    for (const kind of kinds) {
      await app.playRideUntil(kind);
      await captureStep(app, page, `ride-${kind}`);
    }
  });
}

test('late bus, and the bus after it', async ({ app, page }) => {
  await app.setSwitches({ scenario: 'lateBus', feed: 'timetable' });
  await app.playRideUntil('busLate');
  await captureStep(app, page, 'ride-busLate');
  await app.playRideUntil('waitForBus');
  await captureStep(app, page, 'ride-skipped-bus');
});

test('wait without a network', async ({ app, page }) => {
  await app.setSwitches({ network: 'offline' });
  await app.playRideUntil('waitForBus');
  await app.expectText('No live data');
  await captureStep(app, page, 'ride-offline');
});

test('wait with an expired schedule', async ({ app, page }) => {
  await app.jumpClock('expired');
  await app.playRideUntil('waitForBus');
  await captureStep(app, page, 'ride-expired-schedule');
});

test('wait until tomorrow', async ({ app, page }) => {
  await app.jumpClock('sunday');
  await startRideOnRoute(page, { routeId: '22' });
  await app.expectText(/^Tomorrow/);
  await captureStep(app, page, 'ride-long-wait');
});

test('wait after the last bus of the schedule', async ({ app, page }) => {
  await app.fixClock('2099-12-31T20:00:00-08:00');
  await startRideOnRoute(page, { routeId: '22' });
  await app.expectText('No more buses today');
  await captureStep(app, page, 'ride-no-bus');
});

test('last bus home', async ({ app, page }) => {
  await app.playRideUntil('offBus');
  await page.getByText(/^The last bus home leaves after midnight/).scrollIntoViewIfNeeded();
  await captureStep(app, page, 'ride-last-bus-home');
});

test('no bus home left', async ({ app, page }) => {
  await app.loadSamples(false);
  await app.jumpToLastBus();
  await app.pressButton('Go to Shopping');
  await app.pressButton('Go anyway');
  await expectInstruction(page, 'Go to stop');
  await app.playRideUntil('offBus');
  await page.getByText(/^There are no more buses home today/).scrollIntoViewIfNeeded();
  await captureStep(app, page, 'ride-no-bus-home');
});

test('wait on a route with two branches', async ({ app, page }) => {
  await startRideOnRoute(page, { routeId: '3', headsign: 'Airport', alightIndex: 6 });
  await app.expectText(/^Do not get on/);
  await captureStep(app, page, 'ride-other-sign');
});

test('warnings', async ({ app, page }) => {
  await app.playRideUntil('waitForBus');
  for (const [name, switches] of [
    ['notificationsOff', { notifications: 'blocked' }],
    ['keepAppOpen', { locationPermission: 'whileUsing' }],
    ['lowBattery', { battery: 'low' }],
    ['trackingFailed', { tracking: 'failing' }],
    ['locationApproximate', { locationPermission: 'approximate' }],
    ['locationDenied', { locationPermission: 'blocked' }],
    ['locationOff', { locationPermission: 'servicesOff' }],
  ] as const) {
    await app.setSwitches(switches);
    await captureStep(app, page, `ride-warning-${name}`);
  }
});

test('failed save', async ({ app, page }) => {
  await app.playRideUntil('stayOnBus');
  await app.setSwitches({ storage: 'writeFailure' });
  await app.playRideUntil('checkpoint');
  await captureStep(app, page, 'ride-warning-saveFailed');
});

test('weak signal beside the bell', async ({ app, page }) => {
  await app.playRideUntil('ringBell');
  await page.evaluate(() => {
    const { ride } = devControls.container;
    const fix = ride.getLastFix();
    return fix && ride.processFixes([{ ...fix, timeMs: fix.timeMs + 20_000, accuracyM: 200 }]);
  });
  await app.expectText('Finding your place…');
  await captureStep(app, page, 'ride-weak-signal-notice');
});

test('short tap on End trip', async ({ app, page }) => {
  await app.playRideUntil('stayOnBus');
  await app.pressButton(/^End trip/);
  await app.expectText('Hold down');
  await captureStep(app, page, 'ride-end-trip-hint');
});
