import NetInfo from '@react-native-community/netinfo';

import { createDeviceNetwork } from '../../src/services/deviceNetwork';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

function emitConnection(isConnected) {
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
}

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reads isConnected %p as isOnline %p', (isConnected, expected) => {
  const network = createDeviceNetwork();
  emitConnection(isConnected);
  expect(network.isOnline()).toBe(expected);
});

it('notifies a listener only when the state changes', () => {
  const listener = jest.fn();
  createDeviceNetwork().subscribeToChanges(listener);
  [true, false, false].forEach(emitConnection);
  expect(listener).toHaveBeenCalledTimes(1);
});

it('turns off the reachability requests', () => {
  createDeviceNetwork();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
