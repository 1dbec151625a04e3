import type { Battery, Network } from '../../src/types/services';
import { type DevStore, getSwitches } from '../state/devStore';

const BATTERY_LEVELS = { charged: 0.8, low: 0.1 };

export function createFakeBattery(store: DevStore): Battery {
  return { getLevel: async () => BATTERY_LEVELS[getSwitches(store).battery] };
}

export function createFakeNetwork(store: DevStore): Network {
  return {
    isOnline: () => getSwitches(store).network === 'online',
    subscribeToChanges: (listener) =>
      store.subscribe((state, previousState) => {
        if (state.switches.network !== previousState.switches.network) listener();
      }),
  };
}
