import type { KeyValueStorage, SecureStorage } from '../../src/types/services';
import { DEV_STATE_KEY, type DevStore, getSwitches } from '../state/devStore';

export function throwOnStorageFault(store: DevStore, fault: 'readFailure' | 'writeFailure'): void {
  if (getSwitches(store).storage === fault) throw new Error(`The storage switch is set to ${fault}.`);
}

/** Adds the storage switch's faults to `storage`, and hides the dev state from the app. */
export function createFaultInjectingStorage(store: DevStore, storage: KeyValueStorage): KeyValueStorage {
  return {
    async getAllKeys() {
      throwOnStorageFault(store, 'readFailure');
      return (await storage.getAllKeys()).filter((key) => key !== DEV_STATE_KEY);
    },
    async getItems(keys) {
      throwOnStorageFault(store, 'readFailure');
      return storage.getItems(keys);
    },
    async setItems(entries) {
      throwOnStorageFault(store, 'writeFailure');
      return storage.setItems(entries);
    },
    async removeItems(keys) {
      throwOnStorageFault(store, 'writeFailure');
      return storage.removeItems(keys);
    },
  };
}

export function createFakeSecureStorage(store: DevStore): SecureStorage {
  async function writeItem(key: string, value?: string): Promise<void> {
    throwOnStorageFault(store, 'writeFailure');
    store.setState(({ secureItems }) => ({ secureItems: { ...secureItems, [key]: value } }));
  }

  return {
    async getItem(key) {
      throwOnStorageFault(store, 'readFailure');
      return store.getState().secureItems[key] ?? null;
    },
    setItem: writeItem,
    removeItem: (key) => writeItem(key),
  };
}
