import { createHarness, setUpSampleTown } from './rideHarness';

setUpSampleTown();

const LOW_BATTERY = 'Your battery is low';

describe('warnings', () => {
  it.each([
    ['locationOff', ({ locationSource }) => (locationSource.access.areServicesEnabled = false)],
    ['locationDenied', ({ locationSource }) => (locationSource.access.foreground = 'blocked')],
    ['locationApproximate', ({ locationSource }) => (locationSource.access.isPrecise = false)],
    ['trackingFailed', ({ locationSource }) => (locationSource.failStart = true)],
    ['lowBattery', ({ battery }) => (battery.level = 0.14)],
    ['keepAppOpen', ({ locationSource }) => (locationSource.access.background = 'denied')],
    ['notificationsOff', ({ notifier }) => (notifier.permission = 'blocked')],
    ['saveFailed', ({ storage }) => (storage.failWrites = true)],
  ])('shows %s', async (warning, injectFault) => {
    const harness = await createHarness();
    injectFault(harness);
    await harness.app.ride.startRide(harness.trip);
    expect(harness.getView().warnings).toEqual([warning]);
  });

  it('asks for no permission at the start', async () => {
    const { app, trip, locationSource, notifier } = await createHarness();
    locationSource.access.background = 'undetermined';
    notifier.permission = 'undetermined';
    await app.ride.startRide(trip);
    expect([locationSource.permissionRequests, notifier.permissionRequestCount]).toEqual([[], 0]);
  });

  it.each([
    ['denied', true],
    ['granted', false],
  ])('with background location %s, holds the wake lock: %s', async (permission, isHeld) => {
    const harness = await createHarness();
    harness.locationSource.access.background = permission;
    await harness.startAtStop();
    expect(harness.wakeLock.isHeld).toBe(isHeld);
  });

  it('announces a battery that runs low in the background once', async () => {
    const harness = await createHarness();
    await harness.boardBus();
    harness.areTimersPaused = true;
    harness.battery.level = 0.1;
    await harness.standStill(120);
    expect(harness.countAlerts(LOW_BATTERY)).toBe(1);
  });

  it('does not replace the bell notification with the battery warning', async () => {
    const harness = await createHarness();
    await harness.boardBus();
    await harness.driveToBell();
    harness.battery.level = 0.1;
    await harness.standStill(60);
    expect(harness.countAlerts(LOW_BATTERY)).toBe(0);
  });

  it('announces location that is switched off in mid-ride', async () => {
    const harness = await createHarness();
    await harness.boardBus();
    harness.locationSource.access.areServicesEnabled = false;
    await jest.advanceTimersByTimeAsync(60_000);
    expect(harness.countAlerts('Location is off')).toBe(1);
  });

  it('resumes tracking once location is back', async () => {
    const harness = await createHarness();
    await harness.boardBus();
    const { locationSource } = harness;
    locationSource.access.foreground = 'denied';
    locationSource.isTracking = false;
    await jest.advanceTimersByTimeAsync(20_000);
    locationSource.access.foreground = 'granted';
    await jest.advanceTimersByTimeAsync(20_000);
    expect([locationSource.isTracking, harness.getView().warnings]).toEqual([true, []]);
  });

  it('clears a warning as soon as the app returns to the foreground', async () => {
    const harness = await createHarness();
    harness.locationSource.access.areServicesEnabled = false;
    await harness.app.ride.startRide(harness.trip);
    harness.locationSource.access.areServicesEnabled = true;
    await harness.app.ride.refreshDeviceStatus();
    expect(harness.getView().warnings).toEqual([]);
  });
});

describe('the watchdog', () => {
  it('is not scheduled before boarding', async () => {
    const harness = await createHarness();
    await harness.startAtStop();
    expect(harness.notifier.scheduledNotification).toBeNull();
  });

  it('is scheduled by a manual boarding with no fix', async () => {
    const harness = await createHarness();
    await harness.app.ride.startRide(harness.trip);
    await harness.app.ride.performAction('confirmOnBus');
    expect(harness.notifier.scheduledNotification).toMatchObject({ kind: 'warning', delayS: 90 });
  });

  it('is postponed by a healthy fix', async () => {
    const harness = await createHarness();
    await harness.boardBus();
    await harness.standStill(120);
    expect(harness.notifier.scheduledNotification.dueMs).toBe(Date.now() + 90_000);
  });

  it('is not postponed by inaccurate fixes', async () => {
    const harness = await createHarness();
    await harness.boardBus();
    const { dueMs } = harness.notifier.scheduledNotification;
    await harness.playFixes(
      harness.path.buildDriveFixes(200, 600).map((fix) => ({ ...fix, accuracyM: 200 })),
    );
    expect(harness.notifier.scheduledNotification.dueMs).toBe(dueMs);
  });

  it('is cancelled on arrival', async () => {
    const harness = await createHarness();
    await harness.boardBus();
    await harness.driveToArrival();
    expect(harness.notifier.scheduledNotification).toBeNull();
  });
});
