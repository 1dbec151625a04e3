import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../types/services';

// Keeps the PIN hash from moving to another phone with an iOS backup.
const STORE_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function createDeviceSecureStorage(): SecureStorage {
  return {
    getItem: (key) => SecureStore.getItemAsync(key, STORE_OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, STORE_OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, STORE_OPTIONS),
  };
}
