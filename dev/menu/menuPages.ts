import { reloadAppAsync } from 'expo';

import type { DevControls } from '../devControls';
import { TEST_PIN } from '../samples/testPin';
import { CLOCK_PRESET_LABELS, type ClockPreset } from '../state/clockPresets';
import type { SwitchName } from '../state/devSwitches';

export type MenuAction = { label: string; runAction(controls: DevControls): Promise<void> };

export type MenuPage = {
  title: string;
  actionGroups: { label: string; actions: MenuAction[] }[];
  switchNames: SwitchName[];
};

async function restartAfter(operation: Promise<void>): Promise<void> {
  await operation;
  await reloadAppAsync();
}

const SAMPLE_ACTIONS: MenuAction[] = [
  { label: 'Load samples', runAction: (controls) => controls.loadSamples() },
  { label: 'Load with long names', runAction: (controls) => controls.loadSamples({ useLongestNames: true }) },
  { label: 'Reset to fresh install', runAction: (controls) => controls.resetToFreshInstall() },
  { label: 'Restart the app', runAction: () => reloadAppAsync() },
];

const CLOCK_ACTIONS: MenuAction[] = [
  ...(Object.keys(CLOCK_PRESET_LABELS) as ClockPreset[]).map((preset): MenuAction => ({
    label: CLOCK_PRESET_LABELS[preset],
    runAction: (controls) => controls.jumpClock(preset),
  })),
  { label: 'Last bus out', runAction: (controls) => controls.jumpToLastBus() },
];

const DATA_FAULT_ACTIONS: MenuAction[] = [
  { label: 'Trip no longer matches', runAction: (controls) => controls.invalidateFirstTrip() },
  { label: 'Corrupt one record', runAction: (controls) => restartAfter(controls.corruptTripRecord()) },
  { label: 'Newer version', runAction: (controls) => restartAfter(controls.writeNewerVersionRecord()) },
  {
    label: 'Read failure at start',
    runAction: (controls) => restartAfter(controls.setSwitches({ storage: 'readFailure' })),
  },
];

export const RIDE_PAGE: MenuPage = {
  title: 'Ride',
  actionGroups: [{ label: `App data (the samples’ PIN is ${TEST_PIN})`, actions: SAMPLE_ACTIONS }],
  switchNames: ['scenario', 'speed'],
};

export const LOG_PAGE: MenuPage = { title: 'Log', actionGroups: [], switchNames: [] };

export const MENU_PAGES: MenuPage[] = [
  RIDE_PAGE,
  {
    title: 'City',
    actionGroups: [{ label: 'Jump the clock', actions: CLOCK_ACTIONS }],
    switchNames: ['feed', 'position'],
  },
  {
    title: 'Phone',
    actionGroups: [],
    switchNames: [
      'network',
      'battery',
      'locationPermission',
      'locationAnswer',
      'notifications',
      'notificationAnswer',
      'camera',
    ],
  },
  {
    title: 'Faults',
    actionGroups: [{ label: 'Stored data', actions: DATA_FAULT_ACTIONS }],
    switchNames: ['storage', 'photos', 'map', 'tracking', 'otherApps', 'rendering'],
  },
  LOG_PAGE,
];
