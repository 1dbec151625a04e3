import { version } from '../package.json';
import { createAppContainer } from '../src/createAppContainer';
import type { AppServices } from '../src/types/services';
import { createDevControls } from './devControls';
import { createMapView } from './map/createMapView';
import { createDevClock } from './services/createDevClock';
import { createFakeCameraView } from './services/createFakeCameraView';
import { createFakeFeed } from './services/createFakeFeed';
import { createFakeLocationSource } from './services/createFakeLocationSource';
import { createFakeBattery, createFakeNetwork } from './services/fakeDeviceStatus';
import { createFakeAppLauncher, createFakeFileSharer, createFakeNotifier } from './services/fakeOutputs';
import { createFakePhotoPicker, createFakePhotoStore } from './services/fakePhotos';
import { createFakeSecureStorage, createFaultInjectingStorage } from './services/fakeStorage';
import { createRidePlayer } from './simulation/createRidePlayer';
import { createRideSimulator } from './simulation/createRideSimulator';
import { loadDevStore } from './state/devStore';

/** The services that need no stand-in. */
type BaseServices = Pick<
  AppServices,
  'schedule' | 'storage' | 'crypto' | 'soundPlayer' | 'vibrator' | 'speaker' | 'wakeLock'
>;

export type DevEnvironment = Awaited<ReturnType<typeof createDevEnvironment>>;

export async function createDevEnvironment(baseServices: BaseServices) {
  const { schedule, storage, crypto } = baseServices;
  const store = await loadDevStore(storage, schedule);
  const clock = createDevClock(store);
  const locationSource = createFakeLocationSource(store, schedule, clock);
  const simulator = createRideSimulator(store, schedule, clock, locationSource);

  const container = createAppContainer({
    ...baseServices,
    appVersion: version,
    clock,
    locationSource,
    storage: createFaultInjectingStorage(store, storage),
    secureStorage: createFakeSecureStorage(store),
    transitFeed: createFakeFeed(store, schedule, clock, simulator.getVehicleStatus),
    notifier: createFakeNotifier(store, clock),
    battery: createFakeBattery(store),
    network: createFakeNetwork(store),
    appLauncher: createFakeAppLauncher(store),
    photoStore: createFakePhotoStore(store, crypto),
    photoPicker: createFakePhotoPicker(store),
    fileSharer: createFakeFileSharer(store),
    CameraView: createFakeCameraView(store),
    MapView: createMapView(schedule),
  });

  // A simulated ride runs faster than its sounds, so its fixes do not wait for them.
  locationSource.setFixHandler(container.ride.processFixes);

  // The stored ride is restored first, so that a reload does not end its simulation.
  const { ride } = container;
  await ride.resumeRide();
  simulator.followRide(ride.store.getState().view);
  ride.store.subscribe(({ view }) => simulator.followRide(view));

  const player = createRidePlayer(store, simulator, ride, clock);
  const controls = createDevControls(container, store, clock, player);
  return { store, controls, runPlayback: player.runPlayback };
}
