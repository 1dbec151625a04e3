import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../types/services';

export function createDeviceStorage(): KeyValueStorage {
  return {
    getAllKeys: () => AsyncStorage.getAllKeys(),
    getItems: (keys) => AsyncStorage.multiGet(keys),
    // AsyncStorage rejects an empty batch.
    async setItems(entries) {
      if (entries.length > 0) await AsyncStorage.multiSet(entries);
    },
    async removeItems(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}
