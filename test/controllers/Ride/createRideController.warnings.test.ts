import { createRideHarness } from '../../harness/createRideHarness';
import { setUpSampleTown } from '../../harness/sampleTown';

setUpSampleTown();

const LOW_BATTERY = 'Your battery is low';

describe('warnings', () => {
  it.each([
    ['locationOff', ({ locationSource }) => (locationSource.access.areServicesEnabled = false)],
    ['locationDenied', ({ locationSource }) => (locationSource.access.foreground = 'blocked')],
    ['locationApproximate', ({ locationSource }) => (locationSource.access.isPrecise = false)],
    ['trackingFailed', ({ locationSource }) => (locationSource.shouldFailStart = true)],
    ['lowBattery', ({ battery }) => (battery.level = 0.14)],
    ['keepAppOpen', ({ locationSource }) => (locationSource.access.background = 'denied')],
    ['notificationsOff', ({ notifier }) => (notifier.permission = 'blocked')],
    ['saveFailed', ({ storage }) => (storage.shouldFailWrites = true)],
  ])('shows %s', async (warning, injectFault) => {
    const harness = await createRideHarness();
    injectFault(harness);
    await harness.app.ride.startRide(harness.trip);
    expect(harness.getView().warnings).toEqual([warning]);
  });

  async function startRideWithoutPermissions() {
    const { app, trip, locationSource, notifier } = await createRideHarness();
    locationSource.access.background = 'undetermined';
    notifier.permission = 'undetermined';
    await app.ride.startRide(trip);
    return { locationSource, notifier };
  }

  it('requests no location permission at the start', async () => {
    const services = await startRideWithoutPermissions();
    expect(services.locationSource.permissionRequests).toEqual([]);
  });

  it('requests no notification permission at the start', async () => {
    const services = await startRideWithoutPermissions();
    expect(services.notifier.permissionRequestCount).toBe(0);
  });

  it.each([
    ['denied', true],
    ['granted', false],
  ])('with background location %s, holds the wake lock: %s', async (permission, isHeld) => {
    const harness = await createRideHarness();
    harness.locationSource.access.background = permission;
    await harness.startAtStop();
    expect(harness.wakeLock.isHeld).toBe(isHeld);
  });

  it('announces a battery that runs low in the background once', async () => {
    const harness = await createRideHarness();
    await harness.boardBus();
    harness.areTimersPaused = true;
    harness.battery.level = 0.1;
    await harness.playStationaryFixes(120);
    expect(harness.countAlerts(LOW_BATTERY)).toBe(1);
  });

  it('does not replace the bell notification with the battery warning', async () => {
    const harness = await createRideHarness();
    await harness.boardBus();
    await harness.driveToBell();
    harness.battery.level = 0.1;
    await harness.playStationaryFixes(60);
    expect(harness.countAlerts(LOW_BATTERY)).toBe(0);
  });

  it('announces location that is switched off in mid-ride', async () => {
    const harness = await createRideHarness();
    await harness.boardBus();
    harness.locationSource.access.areServicesEnabled = false;
    await jest.advanceTimersByTimeAsync(60_000);
    expect(harness.countAlerts('Location is off')).toBe(1);
  });

  async function revokeAndGrantLocation() {
    const harness = await createRideHarness();
    await harness.boardBus();
    const { locationSource } = harness;
    locationSource.access.foreground = 'denied';
    locationSource.isTracking = false;
    await jest.advanceTimersByTimeAsync(20_000);
    locationSource.access.foreground = 'granted';
    await jest.advanceTimersByTimeAsync(20_000);
    return harness;
  }

  it('resumes tracking once location is granted again', async () => {
    const harness = await revokeAndGrantLocation();
    expect(harness.locationSource.isTracking).toBe(true);
  });

  it('clears the warning once location is granted again', async () => {
    const harness = await revokeAndGrantLocation();
    expect(harness.getView().warnings).toEqual([]);
  });

  it('clears a warning as soon as the app returns to the foreground', async () => {
    const harness = await createRideHarness();
    harness.locationSource.access.areServicesEnabled = false;
    await harness.app.ride.startRide(harness.trip);
    harness.locationSource.access.areServicesEnabled = true;
    await harness.app.ride.resumeRide();
    expect(harness.getView().warnings).toEqual([]);
  });
});

describe('the watchdog', () => {
  it('is not scheduled before boarding', async () => {
    const harness = await createRideHarness();
    await harness.startAtStop();
    expect(harness.notifier.scheduledNotification).toBeNull();
  });

  it('is scheduled by a manual boarding with no fix', async () => {
    const harness = await createRideHarness();
    await harness.app.ride.startRide(harness.trip);
    await harness.app.ride.performAction('confirmOnBus');
    expect(harness.notifier.scheduledNotification).toMatchObject({ kind: 'warning', delayS: 90 });
  });

  it('is postponed by an accurate fix', async () => {
    const harness = await createRideHarness();
    await harness.boardBus();
    await harness.playStationaryFixes(120);
    expect(harness.notifier.scheduledNotification.dueMs).toBe(Date.now() + 90_000);
  });

  it('is not postponed by inaccurate fixes', async () => {
    const harness = await createRideHarness();
    await harness.boardBus();
    const { dueMs } = harness.notifier.scheduledNotification;
    await harness.playFixes(
      harness.path.buildDriveFixes(200, 600).map((fix) => ({ ...fix, accuracyM: 200 })),
    );
    expect(harness.notifier.scheduledNotification.dueMs).toBe(dueMs);
  });

  it('is canceled on arrival', async () => {
    const harness = await createRideHarness();
    await harness.boardBus();
    await harness.driveToArrival();
    expect(harness.notifier.scheduledNotification).toBeNull();
  });
});
