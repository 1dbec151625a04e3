/** @jest-environment node */
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { version } from '../../package.json';

const MAPS_KEY_NAME = 'com.google.android.geo.API_KEY';

function introspectConfig(googleMapsApiKey) {
  const output = execFileSync('npx', ['--no', 'expo', 'config', '--type', 'introspect', '--json'], {
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      GOOGLE_MAPS_API_KEY: googleMapsApiKey,
    },
  });
  const config = JSON.parse(output.toString());
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  return { config, ...ios, manifest, application: manifest.application[0] };
}

function findMapsKey({ application }) {
  return application['meta-data'].find(({ $ }) => $['android:name'] === MAPS_KEY_NAME)?.$['android:value'];
}

const nativeConfig = introspectConfig('');
const { config, infoPlist, entitlements, manifest, application } = nativeConfig;

function listPermissions({ isBlocked }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

describe('iOS', () => {
  // The development client strips its local network text from release builds.
  const usageKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  it('declares only the permissions in use', () => {
    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it.each(usageKeys)('replaces the default text of %s', (key) => {
    expect(infoPlist[key]).toMatch(/^NextBell /);
  });

  it('runs in the background for location and audio only', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location', 'audio']);
  });

  it('has the time-sensitive entitlement and no other', () => {
    expect(entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
  });

  it('excludes stored records from backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it('uses the light interface', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Light');
  });

  it('takes its version from package.json', () => {
    expect(infoPlist.CFBundleShortVersionString).toBe(version);
  });
});

describe('Android', () => {
  it('declares only the permissions in use', () => {
    expect(listPermissions({ isBlocked: false })).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it('blocks the sensitive permissions that libraries add', () => {
    expect(listPermissions({ isBlocked: true })).toEqual(
      expect.arrayContaining([
        'READ_EXTERNAL_STORAGE',
        'RECORD_AUDIO',
        'SYSTEM_ALERT_WINDOW',
        'USE_BIOMETRIC',
      ]),
    );
  });

  it('turns backups off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it.each([
    ['android:screenOrientation', 'portrait'],
    ['android:windowSoftInputMode', 'adjustResize'],
  ])('sets %s to %s', (attributeName, expected) => {
    expect(application.activity[0].$[attributeName]).toBe(expected);
  });

  it('puts no Maps key in the manifest by default', () => {
    expect(findMapsKey(nativeConfig)).toBeUndefined();
  });

  it('tells the app when there is no Maps key', () => {
    expect(config.extra.hasGoogleMapsKey).toBe(false);
  });

  describe('with GOOGLE_MAPS_API_KEY set', () => {
    const keyedConfig = introspectConfig('test-key');

    it('puts the key in the manifest', () => {
      expect(findMapsKey(keyedConfig)).toBe('test-key');
    });

    it('tells the app that there is a key', () => {
      expect(keyedConfig.config.extra.hasGoogleMapsKey).toBe(true);
    });
  });
});

describe('notification sounds', () => {
  const fileNames = readdirSync('assets/sounds').filter((fileName) => fileName.endsWith('.wav'));

  it('lists every sound for the native projects', () => {
    const [, { sounds }] = config.plugins.find(([name]) => name === 'expo-notifications');
    expect(sounds.map((soundPath) => path.basename(soundPath)).sort()).toEqual(fileNames);
  });

  it.each(fileNames)('%s is a valid Android resource name', (fileName) => {
    expect(fileName).toMatch(/^[a-z][a-z0-9_]*\.wav$/);
  });
});
