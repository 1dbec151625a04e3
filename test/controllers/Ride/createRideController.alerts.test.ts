import { SERVICE_TIMEOUT_MS } from '../../../src/constants/rideTiming';
import { createPendingPromise } from '../../builders/createPendingPromise';
import { createRideHarness } from '../../harness/createRideHarness';
import { setUpSampleTown } from '../../harness/sampleTown';

setUpSampleTown();

const BELL = 'Ring the bell now';
const BELL_WARNING = 'Get ready to ring the bell';

async function rideToBell(options?) {
  const harness = await createRideHarness(options);
  await harness.boardBus();
  await harness.driveToBell();
  return harness;
}

describe('alerts', () => {
  it('announces each step of a ride once, in order', async () => {
    const harness = await rideToBell();
    await harness.driveToArrival();
    await harness.app.ride.performAction('confirmOffBus');
    expect(harness.listAlertTitles()).toEqual([
      'Go to stop',
      'Wait for bus 14',
      'Stay on the bus',
      BELL,
      'Get off now',
      'You arrived',
      'Your trip is done',
    ]);
  });

  it('raises one warning and then one bell with warnStops 2', async () => {
    const harness = await rideToBell({ settings: { warnStops: 2 } });
    expect(harness.listAlerts().filter(({ title }) => title.includes('bell'))).toMatchObject([
      { kind: 'step', title: BELL_WARNING },
      { kind: 'bell', title: BELL },
    ]);
  });

  it.each([
    ['sound', ({ soundPlayer }) => soundPlayer.sounds],
    ['vibration', ({ vibrator }) => vibrator.alerts],
  ])('gives every alert a %s of its kind', async (_name, getSignals) => {
    const harness = await rideToBell({ settings: { warnStops: 2 } });
    expect(getSignals(harness)).toEqual(harness.listAlerts().map(({ kind }) => kind));
  });

  it('raises the bell warning while a checkpoint card covers it', async () => {
    const { path } = await createRideHarness();
    const harness = await createRideHarness({
      settings: { warnStops: 2 },
      checkpointsM: [path.getStopM(2) + 40],
    });
    await harness.boardBus();
    await harness.driveToDistance(path.getStopM(2) + 80);
    expect(harness.getInstructionKind()).toBe('checkpoint');
    expect(harness.countAlerts(BELL_WARNING)).toBe(1);
  });

  it('announces a checkpoint with its side and description', async () => {
    const harness = await rideToBell({ checkpointsM: [500] });
    expect(harness.listAlerts()).toContainEqual({ kind: 'step', title: 'Look LEFT', body: 'Tower 500' });
  });

  it('names the next stop after a missed stop', async () => {
    const harness = await rideToBell();
    await harness.driveToDistance(harness.path.lengthM + 150);
    expect(harness.listAlerts().at(-1)).toMatchObject({
      title: 'Get off at the next stop',
      body: expect.stringContaining(harness.getView().status.nextStop.name),
    });
  });

  it('warns once about a bus that goes the wrong way', async () => {
    const harness = await createRideHarness({ leg: { boardIndex: 4, alightIndex: 8 } });
    await harness.startAtStop();
    const fixes = harness.path.buildDriveFixes(0, 1000);
    await harness.playFixes(
      fixes.map((fix, index) => ({ ...fix, ...harness.path.getPosition(-40 * index) })),
    );
    expect(harness.countAlerts('You may be on the wrong bus')).toBe(1);
  });

  it('gives the arrival instruction once the rider is off the bus', async () => {
    const harness = await rideToBell({ trip: { arrivalInstruction: 'Go in the blue door' } });
    await harness.driveToArrival();
    await harness.app.ride.performAction('confirmOffBus');
    expect(harness.getView().instruction.title).toBe('Go in the blue door');
  });

  it('announces only the current instruction after three minutes of fixes in one batch', async () => {
    const harness = await createRideHarness({ settings: { warnStops: 2 }, checkpointsM: [500] });
    await harness.boardBus();
    const alertCount = harness.listAlerts().length;
    const fixes = harness.path.buildDriveFixes(200, harness.path.getStopM(1) + 120);
    jest.setSystemTime(fixes.at(-1).timeMs);
    await harness.locationSource.emitFixes(fixes);
    expect(harness.listAlertTitles().slice(alertCount)).toEqual([BELL]);
  });

  it('announces a flapping weak signal once and repeats no instruction', async () => {
    const harness = await createRideHarness();
    await harness.boardBus();
    const alertCount = harness.listAlerts().length;
    const fixes = harness.path.buildDriveFixes(200, 800);
    await harness.playFixes(fixes.map((fix, index) => ({ ...fix, accuracyM: index % 2 ? 8 : 120 })));
    expect(harness.listAlertTitles().slice(alertCount)).toEqual(['Finding your place…']);
  });

  it('announces boarding again after a wrong tap is undone', async () => {
    const harness = await createRideHarness();
    await harness.startAtStop();
    await harness.app.ride.performAction('confirmOnBus');
    await harness.app.ride.performAction('confirmNotOnBus');
    await harness.driveToDistance(200);
    expect(harness.countAlerts('Stay on the bus')).toBe(2);
  });

  it('sends the progress notification only when its text changes', async () => {
    const harness = await rideToBell();
    const bodies = harness.notifier.notifications
      .filter(({ kind, title }) => kind === 'progress' && title === 'Stay on the bus')
      .map(({ body }) => body);
    expect(bodies).toEqual(['5 stops left', '4 stops left', '3 stops left', '2 stops left']);
  });
});

describe('speech', () => {
  it('speaks after the chime has finished', async () => {
    const harness = await createRideHarness();
    harness.soundPlayer.playSound = () => new Promise((resolve) => setTimeout(resolve, 500));
    await harness.app.ride.startRide(harness.trip);
    expect(harness.speaker.spokenTexts).toHaveLength(0);
    await jest.advanceTimersByTimeAsync(500);
    expect(harness.speaker.spokenTexts).toHaveLength(1);
  });

  it('drops speech that a later alert has superseded', async () => {
    const harness = await createRideHarness();
    harness.soundPlayer.playSound = () => new Promise((resolve) => setTimeout(resolve, 500));
    await harness.app.ride.startRide(harness.trip);
    await harness.app.ride.performAction('confirmOnBus');
    await jest.advanceTimersByTimeAsync(500);
    expect(harness.speaker.spokenTexts).toEqual([expect.stringMatching(/^Stay on the bus/)]);
  });

  it('speaks nothing automatically with voice off', async () => {
    const harness = await rideToBell({ settings: { voice: false } });
    expect(harness.speaker.spokenTexts).toEqual([]);
  });

  it('repeats the instruction on request with voice off', async () => {
    const harness = await rideToBell({ settings: { voice: false } });
    await harness.app.ride.repeatInstruction();
    expect(harness.speaker.spokenTexts).toEqual(['Ring the bell now. Pull the cord or press the button.']);
  });
});

describe.each([
  ['fails', () => Promise.reject(new Error('Injected failure.'))],
  ['hangs', createPendingPromise],
])('when a service %s', (_name, fault) => {
  it.each([
    ['notifier', 'sendNotification'],
    ['notifier', 'scheduleNotification'],
    ['soundPlayer', 'playSound'],
    ['vibrator', 'vibrateAlert'],
    ['speaker', 'speakText'],
    ['speaker', 'stopSpeech'],
    ['storage', 'setItems'],
    ['battery', 'getLevel'],
    ['wakeLock', 'releaseLock'],
    ['locationSource', 'getAccess'],
    ['transitFeed', 'getDepartures'],
  ])('%s.%s leaves the bell on every other channel', async (serviceName, methodName) => {
    const harness = await createRideHarness();
    await harness.startAtStop();
    harness.services[serviceName][methodName] = fault;
    await harness.playStationaryFixes(30);
    await harness.driveToBell();
    await harness.playStationaryFixes(5);
    const channels = {
      sendNotification: harness.countAlerts(BELL),
      playSound: harness.soundPlayer.sounds.filter((signal) => signal === 'bell').length,
      vibrateAlert: harness.vibrator.alerts.filter((signal) => signal === 'bell').length,
      speakText: harness.speaker.spokenTexts.filter((text) => text.startsWith(BELL)).length,
    };
    const silentChannels = Object.keys(channels).filter((name) => channels[name] !== 1);
    expect(silentChannels).toEqual(methodName in channels ? [methodName] : []);
  });
});

describe('slow services', () => {
  async function prepareBellBatchWithHungSound() {
    const harness = await createRideHarness();
    await harness.boardBus();
    harness.soundPlayer.playSound = createPendingPromise;
    const fixes = harness.path.buildDriveFixes(200, harness.path.getStopM(1) + 120);
    jest.setSystemTime(fixes.at(-1).timeMs);
    return { harness, fixes };
  }

  it('processes a batch without waiting for the sound', async () => {
    const { harness, fixes } = await prepareBellBatchWithHungSound();
    await harness.app.ride.processFixes(fixes);
    expect(harness.getInstructionKind()).toBe('ringBell');
  });

  it('keeps the location task running until the sound times out', async () => {
    const { harness, fixes } = await prepareBellBatchWithHungSound();
    const onTaskEnd = jest.fn();
    void harness.locationSource.emitFixes(fixes).then(onTaskEnd);
    await jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS - 1);
    expect(onTaskEnd).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onTaskEnd).toHaveBeenCalledTimes(1);
  });

  it('raises an alert at the next fix when its write hangs and timers are paused', async () => {
    const harness = await createRideHarness();
    await harness.boardBus();
    harness.areTimersPaused = true;
    harness.storage.setItems = createPendingPromise;
    const fixes = harness.path.buildDriveFixes(200, harness.path.getStopM(1) + 120);
    void harness.locationSource.emitFixes(fixes.slice(0, -1));
    await jest.advanceTimersByTimeAsync(0);
    expect(harness.countAlerts(BELL)).toBe(0);
    await harness.playFixes(fixes.slice(-1));
    expect(harness.countAlerts(BELL)).toBe(1);
  });
});

it('says to ring the bell with "Get off now" when a signal gap hid the bell', async () => {
  const harness = await createRideHarness();
  await harness.boardBus();
  await harness.playFixes(harness.path.buildDriveFixes(200, harness.path.lengthM - 30).slice(-1));
  expect(harness.listAlerts().at(-1)).toMatchObject({
    title: 'Get off now',
    body: 'Ring the bell.\nWait for the doors to open.',
  });
});
