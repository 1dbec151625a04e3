// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

import { version } from './package.json';
import { colors } from './src/constants/theme';

const BUNDLE_IDENTIFIER = 'org.nextbell.app';

// Tracking, sounds and speech continue while the phone is locked.
const IOS_BACKGROUND_MODES = ['location', 'audio'];

const PERMISSION_TEXTS = {
  locationWhenInUse:
    'NextBell uses your location to find bus stops near you and to tell you when to get off.',
  locationAlways:
    'NextBell follows your trip while the phone is locked, so it can tell you when to ring the bell. It stops when the trip ends.',
  camera: 'NextBell uses the camera to take photos of stops, landmarks and helpers.',
  photos: 'NextBell uses the photos you pick to show stops, landmarks and helpers.',
};

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'NextBell',
  slug: 'nextbell',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    config: { usesNonExemptEncryption: false },
    // Lets the bell alert through a Focus mode. The notifications plugin does not add it.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    allowBackup: false,
    softwareKeyboardLayoutMode: 'resize',
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive_foreground.png',
      monochromeImage: './assets/images/adaptive_foreground.png',
      backgroundImage: './assets/images/adaptive_background.png',
    },
    permissions: [
      // The task manager persists its jobs, which throws without this permission.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      // Without it, Android 12 and later can deliver a scheduled notification late.
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    // The project template and libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // `enableBackgroundPlayback` would add an Android media service, which only lock-screen controls use.
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-camera',
      {
        cameraPermission: PERMISSION_TEXTS.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { photosPermission: PERMISSION_TEXTS.photos, microphonePermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.locationWhenInUse,
        locationAlwaysAndWhenInUsePermission: PERMISSION_TEXTS.locationAlways,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification_icon.png',
        color: colors.brand,
        sounds: ['step', 'bell', 'get_off', 'warning'].map((name) => `./assets/sounds/${name}.wav`),
      },
    ],
    // Its backup rules also keep the app's data out of Android's device-to-device transfer.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 160, backgroundColor: colors.navy },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
};

/** The task manager and notifications plugins always add background fetch and push. The app uses neither. */
const withoutUnusedIosCapabilities: ConfigPlugin = (baseConfig) => {
  const configWithoutFetch = withInfoPlist(baseConfig, (plist) => {
    plist.modResults.UIBackgroundModes = IOS_BACKGROUND_MODES;
    return plist;
  });
  return withEntitlementsPlist(configWithoutFetch, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
};

export default withoutUnusedIosCapabilities(config);
