import { buildCheckpointDraft, buildHelperDraft, buildRideLog, buildTripDraft } from '../../builders/records';
import { createFakeStorage } from '../../fakes/fakeStorage';
import { createTestControllers, startDataControllers } from '../../harness/dataControllers';

const startControllersWithItems = (items) => startDataControllers({ storage: createFakeStorage(items) });

it('opens first run on a fresh install', async () => {
  const { data, settings } = await startDataControllers();
  expect(data.store.getState().status).toBe('ready');
  expect(settings.store.getState().isFirstRunComplete).toBe(false);
});

async function restartAppWithRideLog() {
  const { services, rideLogs } = await startDataControllers();
  await rideLogs.saveRideLog(buildRideLog());
  services.storage.reads = [];
  await startDataControllers(services);
  return services;
}

it('reads no ride log', async () => {
  const services = await restartAppWithRideLog();
  expect(services.storage.reads.flat().filter((key) => key.startsWith('rideLog'))).toEqual([]);
});

it('does not read SecureStore', async () => {
  const services = await restartAppWithRideLog();
  expect(services.secureStorage.reads).toEqual([]);
});

it('reads once for concurrent and repeated calls', async () => {
  const { services, data } = createTestControllers();
  await Promise.all([data.loadData(), data.loadData()]);
  await data.loadData();
  expect(services.storage.reads.flat().filter((key) => key === 'settings:current')).toHaveLength(1);
});

it('loads before a write that arrives first', async () => {
  const { services, settings } = await startDataControllers();
  await settings.updateSettings({ warnStops: 3 });
  const restarted = createTestControllers(services);
  await restarted.settings.updateSettings({ voice: false });
  expect(restarted.settings.store.getState()).toMatchObject({ warnStops: 3, voice: false });
});

describe('a failed read', () => {
  async function startControllersWithFailedRead() {
    const { services, trips } = await startDataControllers();
    await trips.saveTrip(buildTripDraft());
    services.storage.shouldFailReads = true;
    return startDataControllers(services);
  }

  it('is reported', async () => {
    const { data } = await startControllersWithFailedRead();
    expect(data.store.getState().status).toBe('failed');
  });

  it('blocks writes', async () => {
    const { settings } = await startControllersWithFailedRead();
    await expect(settings.updateSettings({ voice: false })).rejects.toThrow('read failed');
  });

  it('can be retried', async () => {
    const { services, data, trips } = await startControllersWithFailedRead();
    services.storage.shouldFailReads = false;
    await data.loadData();
    expect(trips.store.getState().trips).toHaveLength(1);
  });
});

describe('data from a newer version', () => {
  const items = { 'trip:a': '{"version":2}' };

  it('is reported', async () => {
    const { data } = await startControllersWithItems(items);
    expect(data.store.getState().status).toBe('newerVersion');
  });

  it('blocks writes to other records', async () => {
    const { helpers } = await startControllersWithItems(items);
    await expect(helpers.saveHelper(buildHelperDraft())).rejects.toThrow('newer format version');
  });

  it('is not deleted by deleteAllData', async () => {
    const { services, data } = await startControllersWithItems(items);
    await expect(data.deleteAllData()).rejects.toThrow('newer format version');
    expect(Object.fromEntries(services.storage.items)).toEqual(items);
  });
});

describe('corrupt records', () => {
  it('opens a trip without its corrupt checkpoint', async () => {
    const { services, trips } = await startDataControllers();
    const checkpoints = [buildCheckpointDraft({ id: 'a' }), buildCheckpointDraft({ id: 'b' })];
    const trip = await trips.saveTrip(buildTripDraft({ checkpoints }));
    services.storage.items.set(`checkpoint:${trip.id}:a`, 'corrupt');
    const restarted = await startDataControllers(services);
    expect(restarted.trips.store.getState().trips).toMatchObject([
      { checkpointIds: ['b'], checkpoints: [{ id: 'b' }] },
    ]);
  });

  it('does not reopen first run for corrupt settings', async () => {
    const { settings } = await startControllersWithItems({ 'settings:current': 'corrupt' });
    expect(settings.store.getState().isFirstRunComplete).toBe(true);
  });

  it('does not reopen first run at the start after the settings were quarantined', async () => {
    const { services } = await startControllersWithItems({ 'settings:current': 'corrupt' });
    const { settings } = await startDataControllers(services);
    expect(settings.store.getState().isFirstRunComplete).toBe(true);
  });

  it('does not reopen first run when the settings cannot be quarantined', async () => {
    const storage = createFakeStorage({ 'settings:current': 'corrupt' });
    storage.shouldFailWrites = true;
    const { settings } = await startDataControllers({ storage });
    expect(settings.store.getState().isFirstRunComplete).toBe(true);
  });

  it('keeps the notice across a restart', async () => {
    const { services } = await startControllersWithItems({ 'trip:a': 'corrupt', 'helper:b': 'corrupt' });
    const { data } = await startDataControllers(services);
    expect(data.store.getState().quarantinedCount).toBe(2);
  });

  it('counts only records quarantined since the notice was dismissed', async () => {
    const { services, data } = await startControllersWithItems({
      'trip:a': 'corrupt',
      'helper:b': 'corrupt',
    });
    await data.dismissQuarantineNotice();
    services.storage.items.set('trip:c', 'corrupt');
    const restarted = await startDataControllers(services);
    expect(restarted.data.store.getState().quarantinedCount).toBe(1);
  });
});
