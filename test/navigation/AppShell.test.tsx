import { screen } from '@testing-library/react-native';

import { buildRideLog } from '../builders/records';
import { launchApp, pressControl, renderApp, restartApp } from '../harness/renderApp';
import { buildSampleTrip, createServices } from '../harness/sampleTown';

function findFirstTripKey({ storage }) {
  return [...storage.items.keys()].find((key) => key.startsWith('trip:'));
}

describe('read failure', () => {
  it('shows a recovery screen instead of first run', async () => {
    const services = createServices();
    services.storage.shouldFailReads = true;
    await launchApp(services);
    expect(screen.getByText('Your trips did not open')).toBeOnTheScreen();
  });

  it('opens the stored trips after a successful retry', async () => {
    const { services } = await renderApp({ trips: [buildSampleTrip()] });
    services.storage.shouldFailReads = true;
    await restartApp(services);
    services.storage.shouldFailReads = false;
    await pressControl('Try again');
    expect(screen.getByText('Library')).toBeOnTheScreen();
  });
});

it('asks for an update on data from a newer version', async () => {
  const { services } = await renderApp({ trips: [buildSampleTrip()] });
  services.storage.items.set(findFirstTripKey(services), JSON.stringify({ version: 99, data: {} }));
  await restartApp(services);
  expect(screen.getByText('Please update NextBell')).toBeOnTheScreen();
});

describe('corrupt trip record', () => {
  async function restartAppWithCorruptTrip() {
    const { services } = await renderApp({ trips: [buildSampleTrip(), buildSampleTrip({ name: 'Pool' })] });
    services.storage.items.set(findFirstTripKey(services), '{"version":1,');
    await restartApp(services);
  }

  it('leaves the other trip on the list', async () => {
    await restartAppWithCorruptTrip();
    expect(screen.getByRole('button', { name: /^Go to/ })).toHaveAccessibleName('Go to Pool');
  });

  it('is reported to the caregiver', async () => {
    await restartAppWithCorruptTrip();
    expect(screen.getByText('Something saved did not open')).toBeOnTheScreen();
  });
});

it('calls a helper from Help after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createServices();
  services.schedule = {
    ...services.schedule,
    getRoute() {
      throw new Error('getRoute failed.');
    },
  };
  await renderApp({ services, trips: [buildSampleTrip()] });
  await pressControl('Help');
  await pressControl(/^Call Maria/);
  consoleError.mockRestore();
  expect(services.appLauncher.dialedPhones).toEqual(['+13605550142']);
});

describe('start-up with 50 trips and 1,000 ride logs', () => {
  async function restartAppWithManyRecords() {
    const trips = Array.from({ length: 50 }, (_, index) => buildSampleTrip({ name: `Trip ${index}` }));
    const { services, container } = await renderApp({ trips });
    for (let index = 0; index < 1000; index += 1) await container.rideLogs.saveRideLog(buildRideLog());
    services.storage.reads.length = 0;
    await restartApp(services);
    return services;
  }

  it('reads no ride log', async () => {
    const { storage } = await restartAppWithManyRecords();
    expect(storage.reads.flat().filter((key) => key.startsWith('rideLog:'))).toEqual([]);
  });

  it('renders only the first trips', async () => {
    await restartAppWithManyRecords();
    expect(screen.getAllByRole('button', { name: /^Go to/ }).length).toBeLessThan(15);
  });
});
