import { getBatteryLevelAsync } from 'expo-battery';

import { createDeviceBattery } from '../../src/services/deviceBattery';

jest.mock('expo-battery', () => ({ getBatteryLevelAsync: jest.fn() }));

it.each([
  [0.14, 0.14],
  [0, 0],
  [-1, null],
])('reads the level %p as %p', async (level, expected) => {
  getBatteryLevelAsync.mockResolvedValue(level);
  expect(await createDeviceBattery().getLevel()).toBe(expected);
});
