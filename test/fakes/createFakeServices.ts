import { createScheduleFeed } from '../../src/controllers/Transit/createScheduleFeed';
import type { AppServices } from '../../src/types/services';
import { createFakeCameraView } from './createFakeCameraView';
import {
  createFakeNotifier,
  createFakeSoundPlayer,
  createFakeSpeaker,
  createFakeVibrator,
} from './fakeAlerts';
import {
  createFakeAppLauncher,
  createFakeBattery,
  createFakeClock,
  createFakeCrypto,
  createFakeNetwork,
  createFakeWakeLock,
} from './fakeDevice';
import { createFakeFileSharer, createFakePhotoPicker, createFakePhotoStore } from './fakeFiles';
import { createFakeLocationSource } from './fakeLocationSource';
import { FakeMapView } from './FakeMapView';
import { createFakeSecureStorage, createFakeStorage } from './fakeStorage';

/** A fresh install with every permission granted. To restart, pass an earlier result as `overrides`. */
export function createFakeServices<Overrides extends Partial<AppServices> & Pick<AppServices, 'schedule'>>(
  overrides: Overrides,
) {
  const clock = overrides.clock ?? createFakeClock();
  return {
    appVersion: '1.0.0',
    clock,
    storage: createFakeStorage(),
    secureStorage: createFakeSecureStorage(),
    crypto: createFakeCrypto(),
    transitFeed: createScheduleFeed(overrides.schedule, clock),
    locationSource: createFakeLocationSource(),
    notifier: createFakeNotifier(),
    soundPlayer: createFakeSoundPlayer(),
    vibrator: createFakeVibrator(),
    speaker: createFakeSpeaker(),
    wakeLock: createFakeWakeLock(),
    battery: createFakeBattery(),
    network: createFakeNetwork(),
    appLauncher: createFakeAppLauncher(),
    photoStore: createFakePhotoStore(),
    photoPicker: createFakePhotoPicker(),
    fileSharer: createFakeFileSharer(),
    MapView: FakeMapView,
    CameraView: createFakeCameraView(),
    ...overrides,
  };
}
