import { screen } from '@testing-library/react-native';

import {
  createServices,
  getSampleSchedule,
  launchApp,
  pressControl,
  renderApp,
  restartApp,
} from '../acceptance/renderApp';
import { buildRideLog, buildTripDraft } from '../builders/records';
import { buildLeg } from '../builders/rides';

function buildTrip(name = 'Library') {
  return buildTripDraft({ ...buildLeg(getSampleSchedule()), name });
}

function findFirstTripKey({ storage }) {
  return [...storage.items.keys()].find((key) => key.startsWith('trip:'));
}

describe('read failure', () => {
  test('shows a recovery screen instead of first run', async () => {
    const services = createServices();
    services.storage.failReads = true;
    await launchApp(services);
    expect(screen.getByText('Your trips did not open')).toBeOnTheScreen();
  });

  test('opens the stored trips after a successful retry', async () => {
    const { services } = await renderApp({ trips: [buildTrip()] });
    services.storage.failReads = true;
    await restartApp(services);
    services.storage.failReads = false;
    await pressControl('Try again');
    expect(screen.getByText('Library')).toBeOnTheScreen();
  });
});

test('data from a newer version asks for an update', async () => {
  const { services } = await renderApp({ trips: [buildTrip()] });
  services.storage.items.set(findFirstTripKey(services), JSON.stringify({ version: 99, data: {} }));
  await restartApp(services);
  expect(screen.getByText('Please update NextBell')).toBeOnTheScreen();
});

describe('corrupt trip record', () => {
  async function restartWithCorruptTrip() {
    const { services } = await renderApp({ trips: [buildTrip(), buildTrip('Pool')] });
    services.storage.items.set(findFirstTripKey(services), '{"version":1,');
    await restartApp(services);
  }

  test('leaves the other trip on the list', async () => {
    await restartWithCorruptTrip();
    expect(screen.getByRole('button', { name: /^Go to/ })).toHaveAccessibleName('Go to Pool');
  });

  test('is reported to the caregiver', async () => {
    await restartWithCorruptTrip();
    expect(screen.getByText('Something saved did not open')).toBeOnTheScreen();
  });
});

test('a render error leaves Help able to call a helper', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createServices();
  services.schedule = {
    ...services.schedule,
    getRoute() {
      throw new Error('getRoute failed.');
    },
  };
  await renderApp({ services, trips: [buildTrip()] });
  await pressControl('Help');
  await pressControl(/^Call Maria/);
  consoleError.mockRestore();
  expect(services.appLauncher.dialedPhones).toEqual(['+13605550142']);
});

describe('start-up with 50 trips and 1,000 ride logs', () => {
  async function restartWithManyRecords() {
    const trips = Array.from({ length: 50 }, (_, index) => buildTrip(`Trip ${index}`));
    const { services, container } = await renderApp({ trips });
    for (let index = 0; index < 1000; index += 1) await container.rideLogs.saveRideLog(buildRideLog());
    services.storage.reads.length = 0;
    await restartApp(services);
    return services;
  }

  test('reads no ride log', async () => {
    const { storage } = await restartWithManyRecords();
    expect(storage.reads.flat().filter((key) => key.startsWith('rideLog:'))).toEqual([]);
  });

  test('renders only the first trips', async () => {
    await restartWithManyRecords();
    expect(screen.getAllByRole('button', { name: /^Go to/ }).length).toBeLessThan(15);
  });
});
