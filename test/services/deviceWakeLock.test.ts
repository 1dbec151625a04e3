import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createDeviceWakeLock } from '../../src/services/deviceWakeLock';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

it('releases the tag that it acquired', async () => {
  const wakeLock = createDeviceWakeLock();
  await wakeLock.acquireLock();
  await wakeLock.releaseLock();
  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.lastCall[0]);
});
