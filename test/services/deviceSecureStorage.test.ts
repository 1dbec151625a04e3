import * as SecureStore from 'expo-secure-store';

import { createDeviceSecureStorage } from '../../src/services/deviceSecureStorage';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const storage = createDeviceSecureStorage();

it('binds an item to this device', async () => {
  await storage.setItem('pin', 'hash');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('pin', 'hash', {
    keychainAccessible: 'thisDeviceOnly',
  });
});

it('rejects a failed read instead of reporting a missing item', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('Keychain is locked'));
  await expect(storage.getItem('pin')).rejects.toThrow('Keychain is locked');
});

it('removes an item', async () => {
  await storage.removeItem('pin');
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('pin', expect.anything());
});
