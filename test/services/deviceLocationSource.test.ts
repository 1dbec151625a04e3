import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { createDeviceLocationSource } from '../../src/services/deviceLocationSource';
import { setPlatform } from '../harness/setPlatform';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4, Highest: 5 },
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const source = createDeviceLocationSource();

function buildLocation(coords = {}, timestamp = 1000) {
  return { timestamp, coords: { latitude: 48.7, longitude: -122.4, accuracy: 8, speed: 6, ...coords } };
}

function readFix(coords) {
  Location.getCurrentPositionAsync.mockResolvedValue(buildLocation(coords));
  return source.getCurrentFix();
}

function readAccess(foreground) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', ...foreground });
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  return source.getAccess();
}

async function readTrackingOptions(intervalS = 5) {
  await source.startTracking(intervalS);
  return Location.startLocationUpdatesAsync.mock.lastCall[1];
}

function defineTask(handler) {
  source.setFixHandler(handler);
  const [taskName, executeTask] = TaskManager.defineTask.mock.lastCall;
  return { taskName, executeTask };
}

beforeEach(() => {
  jest.resetAllMocks();
  setPlatform('ios');
});

describe('fixes', () => {
  it('converts a location to a fix', async () => {
    expect(await readFix()).toEqual({ lat: 48.7, lon: -122.4, timeMs: 1000, accuracyM: 8, speedMps: 6 });
  });

  it.each([-1, 0, null])('reports accuracy %p as worse than 50 m, also after JSON', async (accuracy) => {
    const fix = JSON.parse(JSON.stringify(await readFix({ accuracy })));
    expect(fix.accuracyM).toBeGreaterThan(50);
  });

  it.each([
    ['ios', -1, null],
    ['ios', null, null],
    ['ios', 0, 0],
    ['android', 0, null],
    ['android', 0.02, 0.02],
  ])('on %s converts speed %p to %p', async (os, speed, expected) => {
    setPlatform(os);
    expect((await readFix({ speed })).speedMps).toBe(expected);
  });

  it('returns null without a last known position', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
    expect(await source.getLastKnownFix()).toBeNull();
  });

  it('keeps the timestamp of the last known position', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(buildLocation({}, 42));
    expect(await source.getLastKnownFix()).toMatchObject({ timeMs: 42 });
  });
});

describe('access', () => {
  it('reports both permissions and the location switch', async () => {
    expect(await readAccess()).toMatchObject({
      foreground: 'granted',
      background: 'blocked',
      areServicesEnabled: false,
    });
  });

  it.each([
    [{ ios: { accuracy: 'full' } }, true],
    [{ ios: { accuracy: 'reduced' } }, false],
    [{ android: { accuracy: 'fine' } }, true],
    [{ android: { accuracy: 'coarse' } }, false],
  ])('reads %j as isPrecise %p', async (details, expected) => {
    expect((await readAccess(details)).isPrecise).toBe(expected);
  });

  it.each([
    ['requestForegroundPermission', Location.requestForegroundPermissionsAsync],
    ['requestBackgroundPermission', Location.requestBackgroundPermissionsAsync],
  ])('%s shows its system prompt', async (methodName, requestPermission) => {
    await source[methodName]();
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('tracking', () => {
  it('keeps fixes coming while the rider stands still', async () => {
    expect(await readTrackingOptions()).toMatchObject({
      accuracy: Location.Accuracy.Highest,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
    });
  });

  it('shows that tracking is on', async () => {
    expect(await readTrackingOptions()).toMatchObject({
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: expect.stringContaining('NextBell') },
    });
  });

  it('uses the interval without batching on Android', async () => {
    setPlatform('android');
    expect(await readTrackingOptions(15)).toMatchObject({ timeInterval: 15_000, deferredUpdatesInterval: 0 });
  });

  it('batches background fixes to the interval on iOS', async () => {
    expect(await readTrackingOptions(15)).toMatchObject({ deferredUpdatesInterval: 15_000 });
  });

  it('starts the task that it defined', async () => {
    const { taskName } = defineTask(jest.fn());
    await source.startTracking(5);
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(taskName, expect.anything());
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with hasStarted %p, stops the task %i times', async (hasStarted, expectedCount) => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);
    await source.stopTracking();
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('background task', () => {
  it('passes a batch to the handler in one call', async () => {
    const handler = jest.fn();
    await defineTask(handler).executeTask({
      data: { locations: [buildLocation({}, 1), buildLocation({}, 2)] },
    });
    expect(handler.mock.calls.map(([fixes]) => fixes.map((fix) => fix.timeMs))).toEqual([[1, 2]]);
  });

  it('finishes only after the handler has', async () => {
    let hasHandlerFinished = false;
    const { executeTask } = defineTask(async () => {
      await new Promise((resolve) => setTimeout(resolve));
      hasHandlerFinished = true;
    });
    await executeTask({ data: { locations: [buildLocation()] } });
    expect(hasHandlerFinished).toBe(true);
  });

  it('skips the handler on an error event', async () => {
    const handler = jest.fn();
    await defineTask(handler).executeTask({ data: null, error: { code: 0, message: 'kCLErrorDomain' } });
    expect(handler).not.toHaveBeenCalled();
  });
});
