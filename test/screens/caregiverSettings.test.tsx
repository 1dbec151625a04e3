import { screen } from '@testing-library/react-native';

import { pressPageButton } from '../acceptance/firstRunSteps';
import { createServices, pressControl, renderApp } from '../acceptance/renderApp';
import { buildRideLog, buildTripDraft } from '../builders/records';

const MISSED_RIDE = buildRideLog({
  tripName: 'Swimming',
  outcome: 'missed',
  events: [{ type: 'stateChange', detail: 'missedStop', at: '2026-10-05T17:20:00.000Z' }],
});

async function openHub({
  rideLogs = [buildRideLog(), MISSED_RIDE],
  ...options
}: Parameters<typeof renderApp>[0] & { rideLogs?: (typeof MISSED_RIDE)[] } = {}) {
  const app = await renderApp({ ...options, isCaregiverMode: true });
  for (const rideLog of rideLogs) await app.container.rideLogs.saveRideLog(rideLog);
  await pressControl('Caregiver', 'tab');
  return app;
}

async function openSettings(options = {}) {
  const app = await openHub(options);
  await pressControl(/^Settings/);
  return app;
}

function expectText(text: string | RegExp) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

test('the hub counts trips that no longer match the schedule', async () => {
  await openHub({ trips: [buildTripDraft()] });

  expectText('1 trip, 1 needs fixing');
});

describe('settings', () => {
  test.each([
    ['3 stops', 'radio', { warnStops: 3 }],
    ['Largest', 'radio', { textScale: 1.5 }],
    ['Voice prompts', 'switch', { voice: false }],
    ['Battery saver', 'switch', { batterySaver: true }],
  ])('"%s" is saved', async (name, role, expected) => {
    const { container } = await openSettings();
    await pressControl(name, role);

    expect(container.settings.store.getState()).toMatchObject(expected);
  });

  test('a failed write is shown', async () => {
    const { services } = await openSettings();
    services.storage.failWrites = true;
    await pressControl('3 stops', 'radio');

    expectText('The setting was not changed');
  });

  test('a granted request updates the permission row', async () => {
    const services = createServices();
    services.locationSource.access.background = 'undetermined';
    await openSettings({ services });
    await pressControl(/Allow always/);

    expect(screen.getByLabelText('Location always. Allowed')).toBeOnTheScreen();
  });

  test('disabled location services lead to the location settings', async () => {
    const services = createServices();
    services.locationSource.access.areServicesEnabled = false;
    await openSettings({ services });
    await pressControl(/Turn on location/);

    expect(services.appLauncher.openedSettings).toEqual(['location']);
  });

  test.each([/Whatcom Transportation Authority/, 'Version 1.0.0', /^\w+ \d+, \d{4} to \w+ \d+, \d{4}$/])(
    'About shows %s',
    async (text) => {
      await openSettings();

      expectText(text);
    },
  );
});

describe('consent', () => {
  async function withdrawConsent() {
    await pressPageButton(/^Research study/);
    await pressControl('Stop taking part');
    await pressControl('Yes, stop');
    await pressControl('Back');
  }

  test('withdrawing disables the export', async () => {
    await openSettings();
    await withdrawConsent();
    await pressControl('Export ride log');

    expectText('You are not in the study');
  });

  test('agreeing again restores the export', async () => {
    await openSettings();
    await withdrawConsent();
    await pressControl('Export ride log');
    await pressPageButton('About the study');
    await pressControl('I agree');
    await pressControl('Back');

    expectText('2 rides in the file');
  });
});

describe('export', () => {
  async function openExport(options = {}) {
    const app = await openSettings(options);
    await pressControl('Export ride log');
    return app;
  }

  test('rows are previewed before anything is shared', async () => {
    const { services } = await openExport();

    expectText('missedStop');
    expect(services.fileSharer.sharedFiles).toEqual([]);
  });

  test('sharing keeps the rides', async () => {
    const { services, container } = await openExport();
    await pressControl('Share the file');

    expect(services.fileSharer.sharedFiles).toHaveLength(1);
    expect(await container.rideLogs.loadRideLogs()).toHaveLength(2);
  });

  test('deleting after a share removes only the exported rides', async () => {
    const unexportedRide = buildRideLog({ hasConsent: false });
    const { container } = await openExport({ rideLogs: [MISSED_RIDE, unexportedRide] });
    await pressControl('Share the file');
    await pressControl('Delete these rides');
    await pressControl('Delete');

    expect(await container.rideLogs.loadRideLogs()).toEqual([unexportedRide]);
  });

  test('a failed share is shown', async () => {
    const { services } = await openExport();
    services.fileSharer.shouldFail = true;
    await pressControl('Share the file');

    expectText('The file was not shared');
  });

  test('without rides there is an empty state', async () => {
    await openExport({ rideLogs: [] });

    expectText('No rides to export');
  });
});

describe('ride history', () => {
  async function openHistory() {
    const app = await openHub();
    await pressControl(/^Ride history/);
    return app;
  }

  test('the summary counts arrivals without help', async () => {
    await openHistory();

    expectText('1 of 2');
  });

  test('a missed stop suggests what to practice', async () => {
    await openHistory();

    expectText('Ringing the bell and getting off');
  });

  test('the timeline uses agency clock times', async () => {
    await openHistory();
    await pressControl(/^Swimming/);

    expect(screen.getByLabelText('10:20 AM. Missed the stop')).toBeOnTheScreen();
  });

  test('deleting one ride updates the list', async () => {
    await openHistory();
    await pressControl(/^Swimming/);
    await pressControl('Delete this ride');
    await pressControl('Delete');

    expectText('1 of 1');
  });

  test('deleting all rides keeps other data', async () => {
    const { container } = await openHistory();
    await pressControl('Delete all rides');
    await pressControl('Delete');

    expectText('No rides yet');
    expect(container.helpers.store.getState().helpers).toHaveLength(1);
  });

  test('a failed deletion is shown', async () => {
    const { services } = await openHistory();
    services.storage.failRemovals = true;
    await pressControl('Delete all rides');
    await pressControl('Delete');

    expectText('That was not deleted');
  });

  test('a failed read can be retried', async () => {
    const { services } = await openHub();
    services.storage.failReads = true;
    await pressControl(/^Ride history/);
    services.storage.failReads = false;
    await pressControl('Try again');

    expectText('1 of 2');
  });
});
