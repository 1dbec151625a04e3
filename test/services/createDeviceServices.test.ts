import Constants from 'expo-constants';

import { createDeviceServices } from '../../src/services/createDeviceServices';
import { DeviceMapView } from '../../src/services/DeviceMapView';
import { setPlatform } from '../harness/setPlatform';

jest.mock('expo-constants', () => ({ expoConfig: null }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-file-system', () => jest.requireActual('../fakes/fakeFileSystem'));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('react-native-maps', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('../../src/services/bundledSchedule', () => ({ loadBundledSchedule: () => ({}) }));

it.each([
  ['ios', false],
  ['android', true],
])('provides the map on %s with hasGoogleMapsKey %p', (os, hasGoogleMapsKey) => {
  setPlatform(os);
  Constants.expoConfig = { extra: { hasGoogleMapsKey } };
  expect(createDeviceServices().MapView).toBe(DeviceMapView);
});

it('provides no map on Android without a key', () => {
  setPlatform('android');
  Constants.expoConfig = { extra: { hasGoogleMapsKey: false } };
  expect(createDeviceServices().MapView).toBeNull();
});

it('reads the version from the app config', () => {
  Constants.expoConfig = { version: '2.3.4' };
  expect(createDeviceServices().appVersion).toBe('2.3.4');
});
