import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage, NotificationKind } from '../../src/types/services';
import type { Schedule } from '../../src/types/transit';
import { getPresetTimeMs } from './clockPresets';
import { DEFAULT_SWITCHES, type DevSwitches } from './devSwitches';

export const DEV_STATE_KEY = 'dev:state';

const LOG_MAX_LENGTH = 200;

/** Something that the app sent out. `title` is the phone number of a call or text, or a share's file name. */
export type LogEntry = {
  /** `progress` is the quiet notification on the lock screen. */
  type: 'notification' | 'progress' | 'call' | 'text' | 'share' | 'settings';
  title: string;
  body: string;
};

/** With the trip and the scenario, these determine the route file. */
export type RideTiming = {
  startMs: number;
  dueMs: number;
  /** Set when the rider taps "I am on the bus" before the simulated bus has left. */
  manualBoardingMs: number | null;
};

/** What a phone would keep outside the app. All of it survives a reload. */
export type DevState = {
  switches: DevSwitches;
  /** The dev time `timeMs` at the system time `systemTimeMs`. */
  clock: { timeMs: number; systemTimeMs: number; isFixed: boolean };
  /** Identifies the feed that `clock` and `rideTiming` belong to. */
  feedKey: string;
  rideTiming: RideTiming | null;
  trackingIntervalS: number | null;
  scheduledNotification: { kind: NotificationKind; title: string; body: string; dueMs: number } | null;
  secureItems: Record<string, string | undefined>;
  photoFiles: string[];
  log: LogEntry[];
};

export type DevStore = StoreApi<DevState>;

export function createInitialState(schedule: Schedule): DevState {
  const { agencyName, startDate } = schedule.getInfo();
  return {
    switches: DEFAULT_SWITCHES,
    clock: { timeMs: getPresetTimeMs(schedule, 'initial'), systemTimeMs: Date.now(), isFixed: false },
    feedKey: `${agencyName} ${startDate}`,
    rideTiming: null,
    trackingIntervalS: null,
    scheduledNotification: null,
    secureItems: {},
    photoFiles: [],
    log: [],
  };
}

export async function loadDevStore(storage: KeyValueStorage, schedule: Schedule): Promise<DevStore> {
  const initialState = createInitialState(schedule);
  const { feedKey, clock } = initialState;
  const [entry] = await storage.getItems([DEV_STATE_KEY]);
  const storedState: Partial<DevState> = JSON.parse(entry?.[1] ?? '{}');
  const store = createStore<DevState>(() => ({
    ...initialState,
    ...storedState,
    ...(storedState.feedKey !== feedKey && { feedKey, clock, rideTiming: null }),
    switches: { ...DEFAULT_SWITCHES, ...storedState.switches },
  }));
  store.subscribe((state) => void storage.setItems([[DEV_STATE_KEY, JSON.stringify(state)]]));
  return store;
}

export function getSwitches(store: DevStore): DevSwitches {
  return store.getState().switches;
}

export function updateSwitches(store: DevStore, changes: Partial<DevSwitches>): void {
  store.setState({ switches: { ...getSwitches(store), ...changes } });
}

export function appendLogEntry(store: DevStore, entry: LogEntry): void {
  store.setState(({ log }) => ({ log: [...log, entry].slice(-LOG_MAX_LENGTH) }));
}
