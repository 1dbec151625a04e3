import { HOUR_MS, MINUTE_MS } from '../../../src/utils/time';
import { buildFix } from '../../builders/rides';
import { createHarness, setUpSampleTown } from './rideHarness';

setUpSampleTown();

const BELL = 'Ring the bell now';

async function createBoardedHarness(options?) {
  const harness = await createHarness(options);
  await harness.boardBus();
  return harness;
}

async function createFinishedHarness() {
  const harness = await createBoardedHarness();
  await harness.driveToArrival();
  await harness.app.ride.performAction('confirmOffBus');
  return harness;
}

const listRideKeys = ({ storage }) => [...storage.items.keys()].filter((key) => key.startsWith('activeRide'));

describe('startRide', () => {
  it.each([
    [false, 5],
    [true, 15],
  ])('with batterySaver %s tracks every %i s', async (batterySaver, intervalS) => {
    const harness = await createHarness({ settings: { batterySaver } });
    await harness.app.ride.startRide(harness.trip);
    expect(harness.locationSource.startedIntervalsS).toEqual([intervalS]);
  });

  it('locks caregiver mode', async () => {
    const { app, trip } = await createHarness();
    await app.pin.createPin('2468');
    await app.pin.unlockWithPin('2468');
    await app.ride.startRide(trip);
    expect(app.pin.store.getState().isUnlocked).toBe(false);
  });

  it('rejects a trip that no longer matches the schedule', async () => {
    const { app, trip } = await createHarness();
    await expect(app.ride.startRide({ ...trip, routeId: 'gone' })).rejects.toThrow('does not match');
  });

  it('keeps the running ride', async () => {
    const harness = await createBoardedHarness();
    await harness.app.ride.startRide(harness.trip);
    expect(harness.getKind()).toBe('stayOnBus');
  });
});

describe('the view', () => {
  it('does not notify while nothing changes', async () => {
    const harness = await createBoardedHarness();
    await harness.standStill(5);
    const listener = jest.fn();
    harness.app.ride.store.subscribe(listener);
    await harness.standStill(60);
    expect(listener).not.toHaveBeenCalled();
  });

  it('keeps the identity of a field that is equal', async () => {
    const harness = await createBoardedHarness();
    const { warnings } = harness.getView();
    await harness.driveToBell();
    expect(harness.getView().warnings).toBe(warnings);
  });
});

describe('storage', () => {
  it('writes only the progress for a fix', async () => {
    const harness = await createBoardedHarness();
    harness.storage.writes.length = 0;
    await harness.standStill(5);
    expect(harness.storage.writes).toEqual([['activeRideProgress:current']]);
  });

  it('recovers when the first write failed', async () => {
    const harness = await createHarness();
    harness.storage.failWrites = true;
    await harness.startAtStop();
    harness.storage.failWrites = false;
    await harness.driveTo(200);
    harness.restartProcess();
    await harness.app.ride.restoreRide();
    expect(harness.getKind()).toBe('stayOnBus');
  });
});

describe('after process death', () => {
  it('rings the bell once when the process dies after every fix', async () => {
    const harness = await createBoardedHarness();
    for (const fix of harness.path.buildDriveFixes(200, harness.path.lengthM - 120)) {
      harness.restartProcess();
      await harness.playFixes([fix]);
    }
    expect(harness.listAlertTitles().slice(2)).toEqual(['Stay on the bus', BELL]);
  });

  it('gives no second bell when the process dies during the first', async () => {
    const harness = await createBoardedHarness();
    let itemsAtBell;
    harness.vibrator.vibrateAlert = async () => void (itemsAtBell = new Map(harness.storage.items));
    await harness.driveToBell();
    harness.storage.items = itemsAtBell;
    harness.restartProcess();
    await harness.app.ride.restoreRide();
    await harness.standStill(10);
    expect(harness.countAlerts(BELL)).toBe(1);
  });

  it('restarts tracking when the app is reopened', async () => {
    const harness = await createBoardedHarness();
    harness.restartProcess();
    harness.locationSource.isTracking = false;
    await harness.app.ride.restoreRide();
    expect(harness.locationSource.isTracking).toBe(true);
  });

  it('follows the current voice setting', async () => {
    const harness = await createBoardedHarness();
    await harness.app.settings.updateSettings({ voice: false });
    harness.restartProcess();
    harness.speaker.spokenTexts.length = 0;
    await harness.driveToBell();
    expect(harness.speaker.spokenTexts).toEqual([]);
  });

  it('guides, with voice still off, when the settings cannot be loaded', async () => {
    const harness = await createBoardedHarness({ settings: { voice: false } });
    harness.restartProcess();
    harness.storage.getAllKeys = () => Promise.reject(new Error('Injected failure.'));
    await harness.driveToBell();
    expect([harness.countAlerts(BELL), harness.speaker.spokenTexts]).toEqual([1, []]);
  });

  it('keeps tracking through a failed read and then resumes', async () => {
    const harness = await createBoardedHarness();
    harness.restartProcess();
    harness.storage.failReads = true;
    await harness.driveTo(280);
    harness.storage.failReads = false;
    await harness.driveToBell();
    expect([harness.locationSource.isTracking, harness.countAlerts(BELL)]).toEqual([true, 1]);
  });

  it('stops tracking when the stored ride is corrupt', async () => {
    const harness = await createBoardedHarness();
    harness.restartProcess();
    harness.storage.items.set('activeRideProgress:current', '{');
    await harness.standStill(5);
    expect(harness.locationSource.isTracking).toBe(false);
  });
});

describe('an abandoned ride', () => {
  it('is logged up to its last advance when the app reopens', async () => {
    const harness = await createBoardedHarness();
    const abandonedAtMs = Date.now();
    harness.restartProcess();
    jest.setSystemTime(abandonedAtMs + 5 * HOUR_MS);
    await harness.app.ride.restoreRide();
    const [{ endedAt }] = await harness.app.rideLogs.loadRideLogs();
    expect(abandonedAtMs - Date.parse(endedAt)).toBeGreaterThanOrEqual(0);
  });

  it('is closed while fixes keep coming', async () => {
    const harness = await createBoardedHarness();
    harness.areTimersPaused = true;
    await harness.playFixes(harness.path.buildStandingFixes(200, 4 * 3600, 600));
    expect([harness.getView(), harness.locationSource.isTracking]).toEqual([null, false]);
  });

  it('does not include one that is still advancing after a long wait', async () => {
    const harness = await createHarness();
    await harness.startAtStop();
    harness.areTimersPaused = true;
    jest.setSystemTime(Date.now() + 3 * HOUR_MS - MINUTE_MS);
    await harness.standStill(5);
    await harness.driveToBell();
    expect(harness.getKind()).toBe('ringBell');
  });
});

describe('the end of a ride', () => {
  it('stops tracking, the wake lock, the watchdog and every timer', async () => {
    const harness = await createHarness();
    harness.locationSource.access.background = 'denied';
    await harness.boardBus();
    await harness.app.ride.closeRide();
    await jest.advanceTimersByTimeAsync(0);
    expect([
      harness.locationSource.isTracking,
      harness.wakeLock.isHeld,
      harness.notifier.scheduledNotification,
      jest.getTimerCount(),
    ]).toEqual([false, false, null, 0]);
  });

  it('keeps the closing view after tracking has stopped', async () => {
    const harness = await createFinishedHarness();
    expect([harness.getKind(), harness.locationSource.isTracking]).toEqual(['offBus', false]);
  });

  it('sends the last alert after clearing the other notifications', async () => {
    const harness = await createBoardedHarness();
    harness.notifier.cancelAllNotifications = async () => void (harness.notifier.notifications = []);
    await harness.driveToArrival();
    await harness.standStill(200);
    expect(harness.notifier.notifications).toMatchObject([{ title: 'Your trip is done' }]);
  });

  it('raises nothing for later fixes', async () => {
    const harness = await createFinishedHarness();
    const notificationCount = harness.notifier.notifications.length;
    await harness.driveTo(harness.path.lengthM + 300);
    expect(harness.notifier.notifications).toHaveLength(notificationCount);
  });

  it('stops tracking when a fix arrives with no ride', async () => {
    const { locationSource, trip } = await createHarness();
    locationSource.isTracking = true;
    await locationSource.emitFixes([buildFix(trip.boardStop)]);
    expect(locationSource.isTracking).toBe(false);
  });

  it('stops tracking that finishes starting after the end', async () => {
    const { app, locationSource, trip } = await createHarness();
    const { startTracking } = locationSource;
    locationSource.startTracking = (intervalS) =>
      new Promise((resolve) => setTimeout(() => resolve(startTracking(intervalS)), 2000));
    void app.ride.startRide(trip);
    await jest.advanceTimersByTimeAsync(1000);
    await app.ride.closeRide();
    await jest.advanceTimersByTimeAsync(1000);
    expect(locationSource.isTracking).toBe(false);
  });

  it('leaves no record and no log when discarded', async () => {
    const harness = await createBoardedHarness();
    await harness.app.ride.discardRide();
    expect([listRideKeys(harness), await harness.app.rideLogs.loadRideLogs()]).toEqual([[], []]);
  });
});
