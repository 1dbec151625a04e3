import type { AppContainer } from '../src/types/container';
import type { InstructionKind } from '../src/types/ride';
import {
  corruptTripRecord,
  invalidateFirstTrip,
  prepareLastBus,
  writeNewerVersionRecord,
} from './samples/dataFaults';
import { loadSamples } from './samples/loadSamples';
import type { DevClock } from './services/createDevClock';
import type { RidePlayer } from './simulation/createRidePlayer';
import { type ClockPreset, getPresetTimeMs } from './state/clockPresets';
import {
  createInitialState,
  type DevStore,
  getSwitches,
  type LogEntry,
  updateSwitches,
} from './state/devStore';
import type { DevSwitches } from './state/devSwitches';

/** What the dev menu does, also exposed as `globalThis.devControls` for browser tests. */
export type DevControls = {
  container: AppContainer;
  getSwitches(): DevSwitches;
  setSwitches(changes: Partial<DevSwitches>): Promise<void>;
  /** Replaces the app's data, and grants the permissions that first run has not asked for. */
  loadSamples(options?: { useLongestNames?: boolean }): Promise<void>;
  /** Also resets the switches, the clock and the log. */
  resetToFreshInstall(): Promise<void>;
  /** Stops the clock at `isoTime`; only a simulated ride then advances it. */
  fixClock(isoTime: string): Promise<void>;
  /** The clock runs on from the preset's time. */
  jumpClock(preset: ClockPreset): Promise<void>;
  /** Jumps to the last outbound trip's last bus of the day, after giving that trip a return trip. */
  jumpToLastBus(): Promise<void>;
  /** Feeds the route file at once until the instruction shows, and leaves the speed at `pause`. */
  playRideUntil(instructionKind: InstructionKind): Promise<void>;
  invalidateFirstTrip(): Promise<void>;
  /** The app reads its records at start, so this and `writeNewerVersionRecord` show after a reload. */
  corruptTripRecord(): Promise<void>;
  writeNewerVersionRecord(): Promise<void>;
  /** Oldest first. */
  getLog(): LogEntry[];
  clearLog(): void;
};

declare global {
  var devControls: DevControls;
}

export function createDevControls(
  container: AppContainer,
  store: DevStore,
  clock: DevClock,
  player: RidePlayer,
): DevControls {
  const { ride, data, services } = container;

  async function setClock(timeMs: number, isFixed: boolean): Promise<void> {
    if (Number.isNaN(timeMs)) throw new Error('isoTime must be an ISO 8601 date and time.');
    // The ride engine ignores fixes that are older than the last one.
    if (timeMs < clock.getNowMs()) await ride.closeRide();
    clock.setTime(timeMs, isFixed);
    await ride.resumeRide();
  }

  async function clearAppStorage(): Promise<void> {
    updateSwitches(store, { storage: 'working', rendering: 'working' });
    await ride.discardRide();
    // The app refuses to touch records of a newer version, so they are removed here.
    await services.storage.removeItems(await services.storage.getAllKeys());
    await data.loadData();
  }

  return {
    container,
    getSwitches: () => getSwitches(store),
    async setSwitches(changes) {
      updateSwitches(store, changes);
      await ride.resumeRide();
    },
    async loadSamples({ useLongestNames = false } = {}) {
      await clearAppStorage();
      const { locationPermission, notifications } = getSwitches(store);
      if (locationPermission === 'undetermined') updateSwitches(store, { locationPermission: 'always' });
      if (notifications === 'undetermined') updateSwitches(store, { notifications: 'granted' });
      await loadSamples(container, useLongestNames);
    },
    async resetToFreshInstall() {
      await clearAppStorage();
      await data.deleteAllData();
      store.setState(createInitialState(services.schedule));
    },
    fixClock: (isoTime) => setClock(Date.parse(isoTime), true),
    jumpClock: (preset) => setClock(getPresetTimeMs(services.schedule, preset), false),
    jumpToLastBus: async () => setClock(await prepareLastBus(container), false),
    playRideUntil: player.playRideUntil,
    invalidateFirstTrip: () => invalidateFirstTrip(container),
    corruptTripRecord: () => corruptTripRecord(container),
    writeNewerVersionRecord: () => writeNewerVersionRecord(container),
    getLog: () => store.getState().log,
    clearLog: () => store.setState({ log: [] }),
  };
}
