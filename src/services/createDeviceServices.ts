import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createScheduleFeed } from '../controllers/Transit/createScheduleFeed';
import type { AppServices, Clock } from '../types/services';
import { loadBundledSchedule } from './bundledSchedule';
import { createDeviceAppLauncher } from './deviceAppLauncher';
import { createDeviceBattery } from './deviceBattery';
import { DeviceCameraView } from './DeviceCameraView';
import { createDeviceCrypto } from './deviceCrypto';
import { createDeviceFileSharer } from './deviceFileSharer';
import { createDeviceLocationSource } from './deviceLocationSource';
import { DeviceMapView } from './DeviceMapView';
import { createDeviceNetwork } from './deviceNetwork';
import { createDeviceNotifier } from './deviceNotifier';
import { createDevicePhotoPicker } from './devicePhotoPicker';
import { createDevicePhotoStore } from './devicePhotoStore';
import { createDeviceSecureStorage } from './deviceSecureStorage';
import { createDeviceSoundPlayer } from './deviceSoundPlayer';
import { createDeviceSpeaker } from './deviceSpeaker';
import { createDeviceStorage } from './deviceStorage';
import { createDeviceVibrator } from './deviceVibrator';
import { createDeviceWakeLock } from './deviceWakeLock';

export function createDeviceServices(): AppServices {
  const clock: Clock = { getNowMs: () => Date.now() };
  const schedule = loadBundledSchedule();
  // Google Maps crashes without an API key. iOS uses Apple Maps, which needs none.
  const canShowMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

  return {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    clock,
    storage: createDeviceStorage(),
    secureStorage: createDeviceSecureStorage(),
    crypto: createDeviceCrypto(),
    schedule,
    transitFeed: createScheduleFeed(schedule, clock),
    locationSource: createDeviceLocationSource(),
    notifier: createDeviceNotifier(),
    soundPlayer: createDeviceSoundPlayer(),
    vibrator: createDeviceVibrator(),
    speaker: createDeviceSpeaker(),
    wakeLock: createDeviceWakeLock(),
    battery: createDeviceBattery(),
    network: createDeviceNetwork(),
    appLauncher: createDeviceAppLauncher(),
    photoStore: createDevicePhotoStore(),
    photoPicker: createDevicePhotoPicker(),
    fileSharer: createDeviceFileSharer(),
    MapView: canShowMap ? DeviceMapView : null,
    CameraView: DeviceCameraView,
  };
}
