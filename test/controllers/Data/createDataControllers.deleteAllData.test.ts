import { TEST_PIN } from '../../../dev/samples/testPin';
import { buildHelperDraft, buildRideLog, buildTripDraft } from '../../builders/records';
import { startDataControllers } from '../../harness/dataControllers';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startControllersWithData() {
  const app = await startDataControllers();
  const { services } = app;
  await app.settings.setConsent(true);
  await app.settings.updateSettings({ isFirstRunComplete: true });
  await app.pin.createPin(TEST_PIN);
  await app.pin.unlockWithPin(TEST_PIN);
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
  const { services, data } = await startControllersWithData();
  expect(isPresent(services)).toBe(true);
  await data.deleteAllData();
  expect(isPresent(services)).toBe(false);
});

it('resets every store to a fresh install', async () => {
  const app = await startControllersWithData();
  await app.data.deleteAllData();
  expect(getStates(app)).toEqual(getStates(await startDataControllers()));
});

it('clears the cached PIN', async () => {
  const { data, pin } = await startControllersWithData();
  await data.deleteAllData();
  expect(await pin.loadPinState()).toEqual({ hasPin: false });
});

it('removes a log that the ride saves while it is discarded', async () => {
  const { services, data, rideLogs, discardRide } = await startControllersWithData();
  discardRide.mockImplementation(() => rideLogs.saveRideLog(buildRideLog()));
  await data.deleteAllData();
  expect(discardRide).toHaveBeenCalledTimes(1);
  expect(services.storage.items.size).toBe(0);
});

it.each([
  ['stored keys', ({ storage }) => storage.items],
  ['photos', ({ photoStore }) => photoStore.files],
])('removes %s after an earlier step fails', async (_name, getCollection) => {
  const { services, data } = await startControllersWithData();
  services.notifier.shouldFail = true;

  await expect(data.deleteAllData()).rejects.toThrow('cancelAllNotifications');

  expect(getCollection(services).size).toBe(0);
});

it('does not show a fresh install while the records remain', async () => {
  const { services, data, settings } = await startControllersWithData();
  services.storage.shouldFailRemovals = true;
  await expect(data.deleteAllData()).rejects.toThrow('removal failed');
  expect(settings.store.getState().isFirstRunComplete).toBe(true);
});
