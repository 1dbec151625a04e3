import { buildCheckpointDraft, buildHelperDraft, buildRideLog, buildTripDraft } from '../../builders/records';
import { createFakeStorage } from '../../fakes/fakeStorage';
import { createTestControllers, startDataControllers } from './startDataControllers';

const startWithItems = (items) => startDataControllers({ storage: createFakeStorage(items) });

it('opens first run on a fresh install', async () => {
  const { data, settings } = await startDataControllers();
  expect(data.store.getState().status).toBe('ready');
  expect(settings.store.getState().isFirstRunComplete).toBe(false);
});

it('reads neither ride logs nor SecureStore', async () => {
  const { services, rideLogs } = await startDataControllers();
  await rideLogs.saveRideLog(buildRideLog());
  services.storage.reads = [];
  await startDataControllers(services);
  expect(services.storage.reads.flat().filter((key) => key.startsWith('rideLog'))).toEqual([]);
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
  async function startWithFailedRead() {
    const { services, trips } = await startDataControllers();
    await trips.saveTrip(buildTripDraft());
    services.storage.failReads = true;
    return startDataControllers(services);
  }

  it('is reported', async () => {
    const { data } = await startWithFailedRead();
    expect(data.store.getState().status).toBe('failed');
  });

  it('blocks writes', async () => {
    const { settings } = await startWithFailedRead();
    await expect(settings.updateSettings({ voice: false })).rejects.toThrow('read failed');
  });

  it('can be retried', async () => {
    const { services, data, trips } = await startWithFailedRead();
    services.storage.failReads = false;
    await data.loadData();
    expect(trips.store.getState().trips).toHaveLength(1);
  });
});

describe('data from a newer version', () => {
  const items = { 'trip:a': '{"version":2}' };

  it('is reported', async () => {
    const { data } = await startWithItems(items);
    expect(data.store.getState().status).toBe('newerVersion');
  });

  it('blocks writes to other records', async () => {
    const { helpers } = await startWithItems(items);
    await expect(helpers.saveHelper(buildHelperDraft())).rejects.toThrow('newer format version');
  });

  it('is not deleted by deleteAllData', async () => {
    const { services, data } = await startWithItems(items);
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
    const { settings } = await startWithItems({ 'settings:current': 'corrupt' });
    expect(settings.store.getState().isFirstRunComplete).toBe(true);
  });

  it('does not reopen first run at the start after the settings were quarantined', async () => {
    const { services } = await startWithItems({ 'settings:current': 'corrupt' });
    const { settings } = await startDataControllers(services);
    expect(settings.store.getState().isFirstRunComplete).toBe(true);
  });

  it('does not reopen first run when the settings cannot be quarantined', async () => {
    const storage = createFakeStorage({ 'settings:current': 'corrupt' });
    storage.failWrites = true;
    const { settings } = await startDataControllers({ storage });
    expect(settings.store.getState().isFirstRunComplete).toBe(true);
  });

  it('keeps the notice across a restart', async () => {
    const { services } = await startWithItems({ 'trip:a': 'corrupt', 'helper:b': 'corrupt' });
    const { data } = await startDataControllers(services);
    expect(data.store.getState().quarantinedCount).toBe(2);
  });

  it('counts only records quarantined since the notice was dismissed', async () => {
    const { services, data } = await startWithItems({ 'trip:a': 'corrupt', 'helper:b': 'corrupt' });
    await data.dismissQuarantineNotice();
    services.storage.items.set('trip:c', 'corrupt');
    const restarted = await startDataControllers(services);
    expect(restarted.data.store.getState().quarantinedCount).toBe(1);
  });
});
