import type { Fix } from '../../src/types/geo';
import type { Clock, LocationAccess, LocationSource } from '../../src/types/services';
import type { Schedule } from '../../src/types/transit';
import { findPresetPositions } from '../samples/feedSurvey';
import { type DevStore, getSwitches, updateSwitches } from '../state/devStore';
import type { DevSwitches } from '../state/devSwitches';

export type FakeLocationSource = LocationSource & {
  /** Moves the phone to `fix`, and passes the fix to the app if a phone would. */
  emitFix(fix: Fix): Promise<void>;
  /** Returns the phone to the position switch's position. */
  clearRideFix(): void;
};

const PRECISE_ACCURACY_M = 8;
const APPROXIMATE_ACCURACY_M = 2000;

function getLocationAccess({ locationPermission, locationAnswer }: DevSwitches): LocationAccess {
  const access = { isPrecise: true, areServicesEnabled: true };
  switch (locationPermission) {
    case 'always':
      return { ...access, foreground: 'granted', background: 'granted' };
    case 'whileUsing': {
      const background = locationAnswer === 'always' ? 'undetermined' : 'denied';
      return { ...access, foreground: 'granted', background };
    }
    case 'approximate':
      return { ...access, foreground: 'granted', background: 'denied', isPrecise: false };
    case 'servicesOff':
      return { ...access, foreground: 'granted', background: 'granted', areServicesEnabled: false };
    default:
      return { ...access, foreground: locationPermission, background: locationPermission };
  }
}

export function createFakeLocationSource(
  store: DevStore,
  schedule: Schedule,
  clock: Clock,
): FakeLocationSource {
  const presetPositions = findPresetPositions(schedule);
  let fixHandler: ((fixes: Fix[]) => Promise<void>) | null = null;
  let rideFix: Fix | null = null;

  function readFix(): Fix | null {
    const switches = getSwitches(store);
    const { foreground, areServicesEnabled, isPrecise } = getLocationAccess(switches);
    if (foreground !== 'granted' || !areServicesEnabled || switches.position === 'noFix') return null;
    const fix = rideFix ?? {
      ...presetPositions[switches.position],
      timeMs: clock.getNowMs(),
      accuracyM: PRECISE_ACCURACY_M,
      speedMps: 0,
    };
    return isPrecise ? fix : { ...fix, accuracyM: APPROXIMATE_ACCURACY_M };
  }

  return {
    getAccess: async () => getLocationAccess(getSwitches(store)),
    async requestForegroundPermission() {
      const { locationPermission, locationAnswer } = getSwitches(store);
      if (locationPermission !== 'undetermined' && locationPermission !== 'denied') return;
      updateSwitches(store, {
        locationPermission: locationAnswer === 'always' ? 'whileUsing' : locationAnswer,
      });
    },
    async requestBackgroundPermission() {
      const { locationPermission, locationAnswer } = getSwitches(store);
      if (locationPermission === 'whileUsing' && locationAnswer === 'always') {
        updateSwitches(store, { locationPermission: 'always' });
      }
    },
    async getCurrentFix() {
      const fix = readFix();
      if (!fix) throw new Error('The locationPermission and position switches allow no fix.');
      return fix;
    },
    getLastKnownFix: async () => readFix(),
    async startTracking(intervalS) {
      if (getSwitches(store).tracking === 'failing')
        throw new Error('The tracking switch is set to failing.');
      store.setState({ trackingIntervalS: intervalS });
    },
    stopTracking: async () => store.setState({ trackingIntervalS: null }),
    setFixHandler(handler) {
      fixHandler = handler;
    },
    async emitFix(fix) {
      rideFix = fix;
      const reportedFix = readFix();
      if (reportedFix && store.getState().trackingIntervalS !== null) await fixHandler?.([reportedFix]);
    },
    clearRideFix() {
      rideFix = null;
    },
  };
}
