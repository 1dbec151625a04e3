import { version } from '../package.json';
import { createAppContainer } from '../src/createAppContainer';
import type { AppServices } from '../src/types/services';
import type { Schedule } from '../src/types/transit';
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
import { type DevStore, getSwitches, loadDevStore } from './state/devStore';

/** The services that need no stand-in. */
type BaseServices = Pick<
  AppServices,
  'schedule' | 'storage' | 'crypto' | 'soundPlayer' | 'vibrator' | 'speaker' | 'wakeLock'
>;

export type DevEnvironment = Awaited<ReturnType<typeof createDevEnvironment>>;

/** Route badges call `getRoute` while they render, and the Help sheet does not call it. */
function createFaultInjectingSchedule(store: DevStore, schedule: Schedule): Schedule {
  return {
    ...schedule,
    getRoute(routeId) {
      if (getSwitches(store).rendering === 'failing')
        throw new Error('The rendering switch is set to failing.');
      return schedule.getRoute(routeId);
    },
  };
}

export async function createDevEnvironment(baseServices: BaseServices) {
  const { schedule, storage, crypto } = baseServices;
  const store = await loadDevStore(storage, schedule);
  const clock = createDevClock(store);
  const locationSource = createFakeLocationSource(store, schedule, clock);
  const simulator = createRideSimulator(store, schedule, clock, locationSource);
  const mapView = createMapView(schedule);

  const container = createAppContainer({
    ...baseServices,
    appVersion: version,
    clock,
    locationSource,
    schedule: createFaultInjectingSchedule(store, schedule),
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
    get MapView() {
      return getSwitches(store).map === 'available' ? mapView : null;
    },
  });

  // The stored ride is restored first, so that a reload does not end its simulation.
  const { ride } = container;
  await ride.restoreRide();
  simulator.followRide(ride.store.getState().view);
  ride.store.subscribe(({ view }) => simulator.followRide(view));

  const player = createRidePlayer(store, simulator, ride, clock);
  const controls = createDevControls(container, store, clock, player);
  return { store, controls, runPlayback: player.runPlayback };
}
