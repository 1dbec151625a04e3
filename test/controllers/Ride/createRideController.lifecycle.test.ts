import { TEST_PIN } from '../../../dev/samples/testPin';
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/time';
import { buildFix } from '../../builders/rides';
import { createRideHarness } from '../../harness/createRideHarness';
import { setUpSampleTown } from '../../harness/sampleTown';

setUpSampleTown();

const BELL = 'Ring the bell now';

async function createBoardedHarness(options?) {
  const harness = await createRideHarness(options);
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
    const harness = await createRideHarness({ settings: { batterySaver } });
    await harness.app.ride.startRide(harness.trip);
    expect(harness.locationSource.startedIntervalsS).toEqual([intervalS]);
  });

  it('locks caregiver mode', async () => {
    const { app, trip } = await createRideHarness();
    await app.pin.createPin(TEST_PIN);
    await app.pin.unlockWithPin(TEST_PIN);
    await app.ride.startRide(trip);
    expect(app.pin.store.getState().isUnlocked).toBe(false);
  });

  it('rejects a trip that no longer matches the schedule', async () => {
    const { app, trip } = await createRideHarness();
    await expect(app.ride.startRide({ ...trip, routeId: 'gone' })).rejects.toThrow('does not match');
  });

  it('keeps the running ride', async () => {
    const harness = await createBoardedHarness();
    await harness.app.ride.startRide(harness.trip);
    expect(harness.getInstructionKind()).toBe('stayOnBus');
  });
});

describe('the view', () => {
  it('does not notify while nothing changes', async () => {
    const harness = await createBoardedHarness();
    await harness.playStationaryFixes(5);
    const listener = jest.fn();
    harness.app.ride.store.subscribe(listener);
    await harness.playStationaryFixes(60);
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
    await harness.playStationaryFixes(5);
    expect(harness.storage.writes).toEqual([['activeRideProgress:current']]);
  });

  it('recovers when the first write failed', async () => {
    const harness = await createRideHarness();
    harness.storage.shouldFailWrites = true;
    await harness.startAtStop();
    harness.storage.shouldFailWrites = false;
    await harness.driveToDistance(200);
    harness.restartProcess();
    await harness.app.ride.resumeRide();
    expect(harness.getInstructionKind()).toBe('stayOnBus');
  });
});

describe('after process death', () => {
  it('rings the bell once when the process is killed after every fix', async () => {
    const harness = await createBoardedHarness();
    for (const fix of harness.path.buildDriveFixes(200, harness.path.lengthM - 120)) {
      harness.restartProcess();
      await harness.playFixes([fix]);
    }
    expect(harness.listAlertTitles().slice(2)).toEqual(['Stay on the bus', BELL]);
  });

  it('gives no second bell when the process is killed during the first', async () => {
    const harness = await createBoardedHarness();
    let itemsAtBell;
    harness.vibrator.vibrateAlert = async () => void (itemsAtBell = new Map(harness.storage.items));
    await harness.driveToBell();
    harness.storage.items = itemsAtBell;
    harness.restartProcess();
    await harness.app.ride.resumeRide();
    await harness.playStationaryFixes(10);
    expect(harness.countAlerts(BELL)).toBe(1);
  });

  it('restarts tracking when the app is reopened', async () => {
    const harness = await createBoardedHarness();
    harness.restartProcess();
    harness.locationSource.isTracking = false;
    await harness.app.ride.resumeRide();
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

  async function rideWithoutSettings() {
    const harness = await createBoardedHarness({ settings: { voice: false } });
    harness.restartProcess();
    harness.storage.getAllKeys = () => Promise.reject(new Error('Injected failure.'));
    await harness.driveToBell();
    return harness;
  }

  it('guides when the settings cannot be loaded', async () => {
    const harness = await rideWithoutSettings();
    expect(harness.countAlerts(BELL)).toBe(1);
  });

  it('keeps voice off when the settings cannot be loaded', async () => {
    const harness = await rideWithoutSettings();
    expect(harness.speaker.spokenTexts).toEqual([]);
  });

  async function rideThroughFailedRead() {
    const harness = await createBoardedHarness();
    harness.restartProcess();
    harness.storage.shouldFailReads = true;
    await harness.driveToDistance(280);
    harness.storage.shouldFailReads = false;
    await harness.driveToBell();
    return harness;
  }

  it('keeps tracking through a failed read', async () => {
    const harness = await rideThroughFailedRead();
    expect(harness.locationSource.isTracking).toBe(true);
  });

  it('resumes guidance after a failed read', async () => {
    const harness = await rideThroughFailedRead();
    expect(harness.countAlerts(BELL)).toBe(1);
  });

  it('stops tracking when the stored ride is corrupt', async () => {
    const harness = await createBoardedHarness();
    harness.restartProcess();
    harness.storage.items.set('activeRideProgress:current', '{');
    await harness.playStationaryFixes(5);
    expect(harness.locationSource.isTracking).toBe(false);
  });
});

describe('an abandoned ride', () => {
  it('is logged up to its last advance when the app reopens', async () => {
    const harness = await createBoardedHarness();
    const abandonedAtMs = Date.now();
    harness.restartProcess();
    jest.setSystemTime(abandonedAtMs + 5 * HOUR_MS);
    await harness.app.ride.resumeRide();
    const [{ endedAt }] = await harness.app.rideLogs.loadRideLogs();
    expect(abandonedAtMs - Date.parse(endedAt)).toBeGreaterThanOrEqual(0);
  });

  async function abandonRideWithFixes() {
    const harness = await createBoardedHarness();
    harness.areTimersPaused = true;
    await harness.playFixes(harness.path.buildStationaryFixes(200, 4 * 3600, 600));
    return harness;
  }

  it('is closed while fixes keep coming', async () => {
    const harness = await abandonRideWithFixes();
    expect(harness.getView()).toBeNull();
  });

  it('stops tracking while fixes keep coming', async () => {
    const harness = await abandonRideWithFixes();
    expect(harness.locationSource.isTracking).toBe(false);
  });

  it('does not include one that is still advancing after a long wait', async () => {
    const harness = await createRideHarness();
    await harness.startAtStop();
    harness.areTimersPaused = true;
    jest.setSystemTime(Date.now() + 3 * HOUR_MS - MINUTE_MS);
    await harness.playStationaryFixes(5);
    await harness.driveToBell();
    expect(harness.getInstructionKind()).toBe('ringBell');
  });
});

describe('the end of a ride', () => {
  it.each([
    ['stops tracking', ({ locationSource }) => locationSource.isTracking, false],
    ['releases the wake lock', ({ wakeLock }) => wakeLock.isHeld, false],
    ['cancels the watchdog', ({ notifier }) => notifier.scheduledNotification, null],
    ['clears every timer', () => jest.getTimerCount(), 0],
  ])('%s', async (_name, getValue, expected) => {
    const harness = await createRideHarness();
    harness.locationSource.access.background = 'denied';
    await harness.boardBus();
    await harness.app.ride.closeRide();
    await jest.advanceTimersByTimeAsync(0);
    expect(getValue(harness)).toBe(expected);
  });

  it('keeps the closing view', async () => {
    const harness = await createFinishedHarness();
    expect(harness.getInstructionKind()).toBe('offBus');
  });

  it('stops tracking while the closing view shows', async () => {
    const harness = await createFinishedHarness();
    expect(harness.locationSource.isTracking).toBe(false);
  });

  it('sends the last alert after clearing the other notifications', async () => {
    const harness = await createBoardedHarness();
    harness.notifier.cancelAllNotifications = async () => void (harness.notifier.notifications = []);
    await harness.driveToArrival();
    await harness.playStationaryFixes(200);
    expect(harness.notifier.notifications).toMatchObject([{ title: 'Your trip is done' }]);
  });

  it('raises nothing for later fixes', async () => {
    const harness = await createFinishedHarness();
    const notificationCount = harness.notifier.notifications.length;
    await harness.driveToDistance(harness.path.lengthM + 300);
    expect(harness.notifier.notifications).toHaveLength(notificationCount);
  });

  it('stops tracking when a fix arrives with no ride', async () => {
    const { locationSource, trip } = await createRideHarness();
    locationSource.isTracking = true;
    await locationSource.emitFixes([buildFix(trip.boardStop)]);
    expect(locationSource.isTracking).toBe(false);
  });

  it('stops tracking that finishes starting after the end', async () => {
    const { app, locationSource, trip } = await createRideHarness();
    const { startTracking } = locationSource;
    locationSource.startTracking = (intervalS) =>
      new Promise((resolve) => setTimeout(() => resolve(startTracking(intervalS)), 2000));
    void app.ride.startRide(trip);
    await jest.advanceTimersByTimeAsync(1000);
    await app.ride.closeRide();
    await jest.advanceTimersByTimeAsync(1000);
    expect(locationSource.isTracking).toBe(false);
  });

  it('leaves no record when discarded', async () => {
    const harness = await createBoardedHarness();
    await harness.app.ride.discardRide();
    expect(listRideKeys(harness)).toEqual([]);
  });

  it('leaves no log when discarded', async () => {
    const harness = await createBoardedHarness();
    await harness.app.ride.discardRide();
    expect(await harness.app.rideLogs.loadRideLogs()).toEqual([]);
  });
});
