import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { Network } from '../types/services';

export function createDeviceNetwork(): Network {
  const onlineStore = createStore(() => true);

  // By default, NetInfo polls a Google server on iOS to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // `isConnected` is null while unknown, which must not flash the offline banner.
  NetInfo.addEventListener(({ isConnected }) => onlineStore.setState(isConnected !== false));

  return {
    isOnline: onlineStore.getState,
    subscribeToChanges: (listener) => onlineStore.subscribe(listener),
  };
}
