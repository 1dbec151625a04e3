import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '../types/services';

const LOCK_TAG = 'ride';

export function createDeviceWakeLock(): WakeLock {
  return {
    acquireLock: () => activateKeepAwakeAsync(LOCK_TAG),
    releaseLock: () => deactivateKeepAwake(LOCK_TAG),
  };
}
