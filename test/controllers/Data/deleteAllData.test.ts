import { buildHelperDraft, buildRideLog, buildTripDraft } from '../../builders/records';
import { startDataControllers } from './startDataControllers';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startWithData() {
  const app = await startDataControllers();
  const { services } = app;
  await app.settings.setConsent(true);
  await app.settings.updateSettings({ isFirstRunComplete: true });
  await app.pin.createPin('4826');
  await app.pin.unlockWithPin('4826');
  await app.trips.saveTrip(buildTripDraft({ arrivalPhotoFile: await services.photoStore.savePhoto('a') }));
  await app.helpers.saveHelper(buildHelperDraft());
  await app.rideLogs.saveRideLog(buildRideLog());
  await app.rideLogs.shareExport(await app.rideLogs.createExport());
  await services.locationSource.startTracking(5);
  await services.notifier.scheduleNotification('warning', 'Title', 'Body', 90);
  services.storage.items.set('quarantine:trip:a:0', 'corrupt');
  return app;
}

const getStates = (app) =>
  ['data', 'settings', 'trips', 'helpers', 'pin'].map((name) => app[name].store.getState());

it.each([
  ['stored keys', ({ storage }) => storage.items.size > 0],
  ['the PIN', ({ secureStorage }) => secureStorage.items.size > 0],
  ['photos', ({ photoStore }) => photoStore.files.size > 0],
  ['export files', ({ fileSharer }) => fileSharer.sharedFiles.length > 0],
  ['pending notifications', ({ notifier }) => notifier.scheduledNotification !== null],
  ['tracking', ({ locationSource }) => locationSource.isTracking],
])('removes %s', async (_name, isPresent) => {
  const { services, data } = await startWithData();
  expect(isPresent(services)).toBe(true);
  await data.deleteAllData();
  expect(isPresent(services)).toBe(false);
});

it('resets every store to a fresh install', async () => {
  const app = await startWithData();
  await app.data.deleteAllData();
  expect(getStates(app)).toEqual(getStates(await startDataControllers()));
});

it('forgets the cached PIN', async () => {
  const { data, pin } = await startWithData();
  await data.deleteAllData();
  expect(await pin.loadPinState()).toEqual({ hasPin: false });
});

it('removes a log that the ride saves while it is discarded', async () => {
  const { services, data, rideLogs, discardRide } = await startWithData();
  discardRide.mockImplementation(() => rideLogs.saveRideLog(buildRideLog()));
  await data.deleteAllData();
  expect(discardRide).toHaveBeenCalledTimes(1);
  expect(services.storage.items.size).toBe(0);
});

it('runs the later steps after a failure, and rejects', async () => {
  const { services, data } = await startWithData();
  services.notifier.shouldFail = true;
  await expect(data.deleteAllData()).rejects.toThrow('cancelAllNotifications');
  expect([services.storage.items.size, services.photoStore.files.size]).toEqual([0, 0]);
});

it('does not show a fresh install while the records remain', async () => {
  const { services, data, settings } = await startWithData();
  services.storage.failRemovals = true;
  await expect(data.deleteAllData()).rejects.toThrow('removal failed');
  expect(settings.store.getState().isFirstRunComplete).toBe(true);
});
