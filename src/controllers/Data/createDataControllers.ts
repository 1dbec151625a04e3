import { createStore } from 'zustand/vanilla';

import { NewerVersionError } from '../../repositories/createRecordStore';
import { createQuarantineNoticeRepository } from '../../repositories/quarantineNoticeRepository';
import type { DataControllers, DataState } from '../../types/dataControllers';
import type { AppServices } from '../../types/services';
import { createSerialQueue, runIgnoringErrors } from '../../utils/async';
import { createHelperController } from '../Helpers/createHelperController';
import { createPinController } from '../Pin/createPinController';
import { createRideLogController } from '../RideLog/createRideLogController';
import { createSettingsController } from '../Settings/createSettingsController';
import { createTripController } from '../Trips/createTripController';
import { deletePhotosIfUnused } from './deletePhotosIfUnused';

export function createDataControllers(
  services: AppServices,
  { discardRide }: { discardRide(): Promise<void> },
): DataControllers {
  const { storage, photoStore } = services;
  const store = createStore<DataState>(() => ({ status: 'loading', quarantinedCount: 0 }));
  const enqueueOperation = createSerialQueue();
  const quarantineNotice = createQuarantineNoticeRepository(storage);

  const context = { services, runExclusive };
  const settings = createSettingsController(context);
  const trips = createTripController(context);
  const helpers = createHelperController(context);
  const rideLogs = createRideLogController(context, settings.store);
  const pin = createPinController(services);

  const isReady = () => store.getState().status === 'ready';

  async function loadStores(): Promise<void> {
    store.setState({ status: 'loading' });
    try {
      for (const controller of [settings, trips, helpers]) await controller.loadState();
      store.setState({ status: 'ready', quarantinedCount: await quarantineNotice.countUndismissedRecords() });
    } catch (error) {
      store.setState({ status: error instanceof NewerVersionError ? 'newerVersion' : 'failed' });
      throw error;
    }
  }

  // A write based on stores that never loaded would replace the stored data with defaults.
  function runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return enqueueOperation(async () => {
      if (!isReady()) await loadStores();
      return operation();
    });
  }

  async function loadData(): Promise<void> {
    if (!isReady()) await runIgnoringErrors(() => runExclusive(async () => undefined));
  }

  function dismissQuarantineNotice(): Promise<void> {
    return runExclusive(async () => {
      await quarantineNotice.dismissRecords(store.getState().quarantinedCount);
      store.setState({ quarantinedCount: 0 });
    });
  }

  function deleteUnusedPhotos(): Promise<void> {
    return runIgnoringErrors(async () => {
      // Listed first, so that a photo taken while the cleanup waits is not a candidate.
      const fileNames = await photoStore.listPhotos();
      await runExclusive(() => deletePhotosIfUnused(services, fileNames));
    });
  }

  // The stores keep their state if removal fails, because the records would return at the next start.
  async function removeAllRecords(): Promise<void> {
    await storage.removeItems(await storage.getAllKeys());
    for (const controller of [trips, helpers, settings]) controller.resetState();
    pin.lockCaregiverMode();
    store.setState({ status: 'ready', quarantinedCount: 0 });
  }

  async function deleteAllPhotos(): Promise<void> {
    await attemptAllSteps((await photoStore.listPhotos()).map((file) => () => photoStore.deletePhoto(file)));
  }

  async function deleteAllData(): Promise<void> {
    if (store.getState().status === 'newerVersion') {
      throw new Error('deleteAllData cannot delete records with a newer format version.');
    }
    await attemptAllSteps([
      // Outside the queue, because the ride may be waiting in it to save its log.
      discardRide,
      () => services.locationSource.stopTracking(),
      () => services.notifier.cancelAllNotifications(),
      () => services.fileSharer.deleteSharedFiles(),
      deleteAllPhotos,
      pin.deletePin,
      // Last, because it opens first run, which creates a new PIN.
      () => enqueueOperation(removeAllRecords),
    ]);
  }

  const data = { store, loadData, dismissQuarantineNotice, deleteUnusedPhotos, deleteAllData };
  return { data, settings, trips, helpers, pin, rideLogs };
}

/** Runs every step in order, and then rejects with the first error, if any. */
async function attemptAllSteps(steps: (() => Promise<void>)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const step of steps) {
    try {
      await step();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}
