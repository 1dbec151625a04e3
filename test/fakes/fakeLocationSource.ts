import type { Fix } from '../../src/types/geo';
import type { LocationAccess, PermissionStatus } from '../../src/types/services';
import { createPendingPromise } from '../builders/createPendingPromise';

export function createFakeLocationSource() {
  let fixHandler: ((fixes: Fix[]) => Promise<void>) | null = null;

  const source = {
    access: {
      foreground: 'granted',
      background: 'granted',
      isPrecise: true,
      areServicesEnabled: true,
    } as LocationAccess,
    /** What the user answers to each system prompt. */
    foregroundAnswer: 'granted' as PermissionStatus,
    backgroundAnswer: 'granted' as PermissionStatus,
    permissionRequests: [] as ('foreground' | 'background')[],
    /** `getCurrentFix` rejects while this is null. */
    currentFix: null as Fix | null,
    lastKnownFix: null as Fix | null,
    shouldStallCurrentFix: false,
    shouldFailStart: false,
    isTracking: false,
    /** The interval of each successful `startTracking` call. */
    startedIntervalsS: [] as number[],

    /** Delivers one batch even while not tracking, as a phone can after a restart or a stop. */
    async emitFixes(fixes: Fix[]) {
      source.lastKnownFix = fixes.at(-1) ?? source.lastKnownFix;
      await fixHandler?.(fixes);
    },

    getAccess: async (): Promise<LocationAccess> => ({ ...source.access }),
    async requestForegroundPermission() {
      source.permissionRequests.push('foreground');
      if (source.access.foreground !== 'blocked') source.access.foreground = source.foregroundAnswer;
    },
    async requestBackgroundPermission() {
      source.permissionRequests.push('background');
      if (source.access.background !== 'blocked') source.access.background = source.backgroundAnswer;
    },
    async getCurrentFix(): Promise<Fix> {
      if (source.shouldStallCurrentFix) return createPendingPromise();
      assertLocationAvailable();
      if (!source.currentFix) throw new Error('currentFix is null.');
      return source.currentFix;
    },
    getLastKnownFix: async (): Promise<Fix | null> => source.lastKnownFix,
    async startTracking(intervalS: number) {
      if (source.shouldFailStart) throw new Error('startTracking failed.');
      assertLocationAvailable();
      source.isTracking = true;
      source.startedIntervalsS.push(intervalS);
    },
    async stopTracking() {
      source.isTracking = false;
    },
    setFixHandler(handler: (fixes: Fix[]) => Promise<void>) {
      fixHandler = handler;
    },
  };

  function assertLocationAvailable(): void {
    if (source.access.foreground !== 'granted') throw new Error('Location permission is not granted.');
    if (!source.access.areServicesEnabled) throw new Error('Location services are disabled.');
  }

  return source;
}
