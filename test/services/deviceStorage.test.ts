import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceStorage } from '../../src/services/deviceStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const storage = createDeviceStorage();

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

it('reads stored items, and null for a missing key', async () => {
  await storage.setItems([['a', '1']]);
  expect(await storage.getItems(['a', 'b'])).toEqual([
    ['a', '1'],
    ['b', null],
  ]);
});

it('removes only the given keys', async () => {
  await storage.setItems([
    ['a', '1'],
    ['b', '2'],
  ]);
  await storage.removeItems(['a']);
  expect(await storage.getAllKeys()).toEqual(['b']);
});

it.each([
  ['setItems', 'multiSet'],
  ['removeItems', 'multiRemove'],
])('%s does not pass an empty batch to %s', async (methodName, nativeMethodName) => {
  await storage[methodName]([]);
  expect(AsyncStorage[nativeMethodName]).not.toHaveBeenCalled();
});
