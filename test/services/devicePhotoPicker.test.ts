import { Camera } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createDevicePhotoPicker } from '../../src/services/devicePhotoPicker';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const picker = createDevicePhotoPicker();

it('returns the URI of the picked photo', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///cache/a.jpg' }] });
  expect(await picker.pickFromLibrary()).toBe('file:///cache/a.jpg');
});

it('returns null when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await picker.pickFromLibrary()).toBeNull();
});

it('reports a camera permission that needs the settings', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
  expect(await picker.requestCameraPermission()).toBe('blocked');
});
