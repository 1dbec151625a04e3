import { DEVICE_CHECK_INTERVAL_MS, LOW_BATTERY_LEVEL } from '../../constants/rideTiming';
import type { RideWarning } from '../../types/rideControllers';
import type { AppServices, LocationAccess, PermissionStatus } from '../../types/services';
import { getLocationProblem } from '../Location/locationAccess';
import { callService, queryService } from './callService';

export function isBatteryLow(level: number | null): boolean {
  return level !== null && level < LOW_BATTERY_LEVEL;
}

/** Holds tracking and the wake lock for one ride, and watches what can take them away. */
export function createDeviceMonitor(services: AppServices, intervalS: number, onChange: () => void) {
  const { locationSource, notifier, battery, wakeLock, clock } = services;
  let access: LocationAccess | null = null;
  let notificationPermission: PermissionStatus | null = null;
  let batteryLevel: number | null = null;
  let hasTrackingFailed = false;
  let lastCheckMs = -Infinity;
  let isStopped = false;

  const findLocationProblem = () => access && getLocationProblem(access);
  const needsOpenApp = () => access !== null && access.background !== 'granted';

  async function startTracking(): Promise<void> {
    const hasStarted = await callService(async () => {
      await locationSource.startTracking(intervalS);
      // The ride can end while the start is in flight.
      if (isStopped) await locationSource.stopTracking();
    });
    hasTrackingFailed = !hasStarted;
    onChange();
  }

  /** A failed query keeps the previous answer. */
  async function checkDevice(): Promise<void> {
    lastCheckMs = clock.getNowMs();
    const needsRestart = hasTrackingFailed || findLocationProblem() !== null;
    await Promise.all([
      queryService(() => locationSource.getAccess()).then((result) => (access = result ?? access)),
      queryService(() => battery.getLevel()).then((result) => (batteryLevel = result ?? batteryLevel)),
      queryService(() => notifier.getPermission()).then(
        (result) => (notificationPermission = result ?? notificationPermission),
      ),
    ]);
    if (isStopped) return;
    void callService(() => (needsOpenApp() ? wakeLock.acquireLock() : wakeLock.releaseLock()));
    onChange();
    if (needsRestart && !findLocationProblem()) await startTracking();
  }

  return {
    /** For the foreground only: Android refuses to start tracking from the background. */
    async resumeTracking(): Promise<void> {
      if (!isStopped) await Promise.all([startTracking(), checkDevice()]);
    },

    checkDeviceIfDue(): void {
      if (!isStopped && clock.getNowMs() - lastCheckMs >= DEVICE_CHECK_INTERVAL_MS) void checkDevice();
    },

    /** A fix proves that tracking runs, even if a restart was refused. */
    recordFix(): void {
      hasTrackingFailed = false;
    },

    getWarnings(): RideWarning[] {
      const warnings: RideWarning[] = [];
      if (isStopped) return warnings;
      const locationProblem = findLocationProblem();
      if (locationProblem) warnings.push(locationProblem);
      else if (hasTrackingFailed) warnings.push('trackingFailed');
      if (isBatteryLow(batteryLevel)) warnings.push('lowBattery');
      if (needsOpenApp()) warnings.push('keepAppOpen');
      if (notificationPermission && notificationPermission !== 'granted') warnings.push('notificationsOff');
      return warnings;
    },

    async stopMonitor(): Promise<void> {
      isStopped = true;
      await releaseDevice(services);
    },
  };
}

export async function releaseDevice({ locationSource, wakeLock }: AppServices): Promise<void> {
  await Promise.all([
    callService(() => locationSource.stopTracking()),
    callService(() => wakeLock.releaseLock()),
  ]);
}
