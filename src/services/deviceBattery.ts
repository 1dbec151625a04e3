import { getBatteryLevelAsync } from 'expo-battery';

import type { Battery } from '../types/services';

export function createDeviceBattery(): Battery {
  return {
    async getLevel() {
      const level = await getBatteryLevelAsync();
      // An unknown level is -1, which would pass for an empty battery.
      return level < 0 ? null : level;
    },
  };
}
