import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { colors } from '../constants/theme';
import type { Fix } from '../types/geo';
import type { LocationSource } from '../types/services';
import { SECOND_MS } from '../utils/time';
import { toPermissionStatus } from './permissionStatus';

// The system stores this name across app updates, so it must not change.
const LOCATION_TASK_NAME = 'nextbell-ride-location';

// Worse than any accepted accuracy, and finite so that it survives JSON.
const UNKNOWN_ACCURACY_M = 10_000;

/** An unknown speed is negative on iOS, but 0 on Android, where it would pass for a stopped bus. */
function toSpeedMps(speed: number | null): number | null {
  if (speed === null || speed < 0) return null;
  return speed === 0 && Platform.OS === 'android' ? null : speed;
}

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timeMs: timestamp,
    // An unknown accuracy is negative on iOS and 0 on Android.
    accuracyM: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : UNKNOWN_ACCURACY_M,
    speedMps: toSpeedMps(coords.speed),
  };
}

function createTrackingOptions(intervalMs: number): Location.LocationTaskOptions {
  return {
    accuracy: Location.Accuracy.Highest,
    timeInterval: intervalMs,
    // iOS ignores `timeInterval`, so its background fixes are batched to the same rate instead.
    deferredUpdatesInterval: Platform.OS === 'ios' ? intervalMs : 0,
    // Without these two, a rider who stands still at the stop gets no fixes.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: 'NextBell is following your trip',
      notificationBody: 'Tap to see what to do.',
      notificationColor: colors.brandStrong,
      killServiceOnDestroy: false,
    },
  };
}

export function createDeviceLocationSource(): LocationSource {
  return {
    async getAccess() {
      const [foreground, background, areServicesEnabled] = await Promise.all([
        Location.getForegroundPermissionsAsync(),
        Location.getBackgroundPermissionsAsync(),
        Location.hasServicesEnabledAsync(),
      ]);
      return {
        foreground: toPermissionStatus(foreground),
        background: toPermissionStatus(background),
        isPrecise: foreground.ios?.accuracy === 'full' || foreground.android?.accuracy === 'fine',
        areServicesEnabled,
      };
    },
    async requestForegroundPermission() {
      await Location.requestForegroundPermissionsAsync();
    },
    async requestBackgroundPermission() {
      await Location.requestBackgroundPermissionsAsync();
    },
    async getCurrentFix() {
      // Android's settings dialog backgrounds the app, and screens request a fix on return, so it would loop.
      const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
      return toFix(await Location.getCurrentPositionAsync(options));
    },
    async getLastKnownFix() {
      const location = await Location.getLastKnownPositionAsync();
      return location && toFix(location);
    },
    startTracking: (intervalS) =>
      Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, createTrackingOptions(intervalS * SECOND_MS)),
    async stopTracking() {
      // Stopping an unregistered task rejects.
      if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
      }
    },
    // Call this at module scope: the task manager unregisters a task that is undefined at its first event.
    setFixHandler(handler) {
      TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
        LOCATION_TASK_NAME,
        async ({ data, error }) => {
          // An error event has no fixes and leaves tracking on. The ride reports a lasting gap itself.
          if (!error) await handler(data.locations.map(toFix));
        },
      );
    },
  };
}
