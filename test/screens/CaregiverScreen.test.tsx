import { screen } from '@testing-library/react-native';

import { buildRideLog, buildTripDraft } from '../builders/records';
import { pressPageButton } from '../harness/firstRunActions';
import { pressControl, renderApp } from '../harness/renderApp';
import { createServices } from '../harness/sampleTown';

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

it('counts trips that no longer match the schedule', async () => {
  await openHub({ trips: [buildTripDraft()] });

  expectText('1 trip, 1 needs fixing');
});

describe('settings', () => {
  it.each([
    ['3 stops', 'radio', { warnStops: 3 }],
    ['Largest', 'radio', { textScale: 1.5 }],
    ['Voice prompts', 'switch', { voice: false }],
    ['Battery saver', 'switch', { batterySaver: true }],
  ])('saves "%s"', async (name, role, expected) => {
    const { container } = await openSettings();
    await pressControl(name, role);

    expect(container.settings.store.getState()).toMatchObject(expected);
  });

  it('shows a failed write', async () => {
    const { services } = await openSettings();
    services.storage.shouldFailWrites = true;
    await pressControl('3 stops', 'radio');

    expectText('The setting was not changed');
  });

  it('updates the permission row after a granted request', async () => {
    const services = createServices();
    services.locationSource.access.background = 'undetermined';
    await openSettings({ services });
    await pressControl(/Allow always/);

    expect(screen.getByLabelText('Location always. Allowed')).toBeOnTheScreen();
  });

  it('opens the location settings when location services are disabled', async () => {
    const services = createServices();
    services.locationSource.access.areServicesEnabled = false;
    await openSettings({ services });
    await pressControl(/Turn on location/);

    expect(services.appLauncher.openedSettings).toEqual(['location']);
  });

  it.each([/Whatcom Transportation Authority/, 'Version 1.0.0', /^\w+ \d+, \d{4} to \w+ \d+, \d{4}$/])(
    'shows %s in About',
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

  it('disables the export when withdrawn', async () => {
    await openSettings();
    await withdrawConsent();
    await pressControl('Export ride log');

    expectText('You are not in the study');
  });

  it('restores the export when given again', async () => {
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

  it('previews rows before anything is shared', async () => {
    const { services } = await openExport();

    expectText('missedStop');
    expect(services.fileSharer.sharedFiles).toEqual([]);
  });

  it('keeps the rides after a share', async () => {
    const { services, container } = await openExport();
    await pressControl('Share the file');

    expect(services.fileSharer.sharedFiles).toHaveLength(1);
    expect(await container.rideLogs.loadRideLogs()).toHaveLength(2);
  });

  it('deletes only the exported rides after a share', async () => {
    const unexportedRide = buildRideLog({ hasConsent: false });
    const { container } = await openExport({ rideLogs: [MISSED_RIDE, unexportedRide] });
    await pressControl('Share the file');
    await pressControl('Delete these rides');
    await pressControl('Delete');

    expect(await container.rideLogs.loadRideLogs()).toEqual([unexportedRide]);
  });

  it('shows a failed share', async () => {
    const { services } = await openExport();
    services.fileSharer.shouldFail = true;
    await pressControl('Share the file');

    expectText('The file was not shared');
  });

  it('shows an empty state without rides', async () => {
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

  it('counts arrivals without help', async () => {
    await openHistory();

    expectText('1 of 2');
  });

  it('suggests what to practice after a missed stop', async () => {
    await openHistory();

    expectText('Ringing the bell and getting off');
  });

  it('uses agency clock times in the timeline', async () => {
    await openHistory();
    await pressControl(/^Swimming/);

    expect(screen.getByLabelText('10:20 AM. Missed the stop')).toBeOnTheScreen();
  });

  it('updates the list after one ride is deleted', async () => {
    await openHistory();
    await pressControl(/^Swimming/);
    await pressControl('Delete this ride');
    await pressControl('Delete');

    expectText('1 of 1');
  });

  it('shows the empty state after all rides are deleted', async () => {
    await openHistory();
    await pressControl('Delete all rides');
    await pressControl('Delete');

    expectText('No rides yet');
  });

  it('keeps other data when all rides are deleted', async () => {
    const { container } = await openHistory();
    await pressControl('Delete all rides');
    await pressControl('Delete');

    expect(container.helpers.store.getState().helpers).toHaveLength(1);
  });

  it('shows a failed deletion', async () => {
    const { services } = await openHistory();
    services.storage.shouldFailRemovals = true;
    await pressControl('Delete all rides');
    await pressControl('Delete');

    expectText('That was not deleted');
  });

  it('retries a failed read', async () => {
    const { services } = await openHub();
    services.storage.shouldFailReads = true;
    await pressControl(/^Ride history/);
    services.storage.shouldFailReads = false;
    await pressControl('Try again');

    expectText('1 of 2');
  });
});
