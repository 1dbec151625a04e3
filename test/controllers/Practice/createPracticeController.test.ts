import { HOUR_MS } from '../../../src/utils/time';
import { createRideHarness } from '../../harness/createRideHarness';
import { setUpSampleTown } from '../../harness/sampleTown';

setUpSampleTown();

async function startPractice(options?) {
  const harness = await createRideHarness(options);
  const { practice } = harness.app;
  const getState = () => practice.store.getState().practice;
  harness.storage.writes.length = 0;
  practice.startPractice(harness.trip);

  /** Advances to the last step, and returns the views from the current one on. */
  async function collectRemainingViews() {
    const views = [getState().view];
    while (getState().stepIndex < getState().stepCount - 1) {
      await jest.advanceTimersByTimeAsync(0);
      practice.showNextStep();
      views.push(getState().view);
    }
    return views;
  }

  function advanceToInstruction(kind) {
    while (getState().view.status.instructionKind !== kind) practice.showNextStep();
  }
  return { ...harness, advanceToInstruction, practice, getState, collectRemainingViews };
}

const listKinds = (views) => views.map(({ status }) => status.instructionKind);

describe('practice', () => {
  it('follows the trip in route order', async () => {
    const { path } = await createRideHarness();
    const checkpointsM = [200, path.getStopM(2) + 150];
    const { collectRemainingViews } = await startPractice({ settings: { warnStops: 2 }, checkpointsM });
    expect(
      (await collectRemainingViews()).map(({ status }) => `${status.instructionKind} ${status.stopsLeft}`),
    ).toEqual([
      'goToStop 5',
      'waitForBus 5',
      'getOnBus 5',
      'stayOnBus 5',
      'checkpoint 5',
      'stayOnBus 3',
      'bellWarning 2',
      'checkpoint 2',
      'ringBell 1',
      'getOff 1',
      'arrived 0',
      'offBus 0',
    ]);
  });

  it('has no bell warning with warnStops 1', async () => {
    const { collectRemainingViews } = await startPractice();
    expect(listKinds(await collectRemainingViews())).not.toContain('bellWarning');
  });

  it('goes from boarding to the bell on a trip of one stop', async () => {
    const { collectRemainingViews } = await startPractice({
      settings: { warnStops: 3 },
      leg: { alightIndex: 2 },
    });
    expect(listKinds(await collectRemainingViews()).slice(2, 4)).toEqual(['getOnBus', 'ringBell']);
  });

  it('shows "Stay on the bus" twice on a long trip', async () => {
    const { collectRemainingViews } = await startPractice({ leg: { boardIndex: 0, alightIndex: 9 } });
    expect(listKinds(await collectRemainingViews()).filter((kind) => kind === 'stayOnBus')).toHaveLength(2);
  });

  it.each([
    ['sound', ({ soundPlayer }) => soundPlayer.sounds, 'bell'],
    ['vibration', ({ vibrator }) => vibrator.alerts, 'bell'],
    ['speech', ({ speaker }) => speaker.spokenTexts, 'Ring the bell now. Pull the cord or press the button.'],
  ])("plays the real bell's %s", async (_name, getOutputs, expected) => {
    const harness = await startPractice();
    harness.advanceToInstruction('ringBell');
    await jest.advanceTimersByTimeAsync(0);
    expect(getOutputs(harness).at(-1)).toBe(expected);
  });

  it('speaks only on request with voice off', async () => {
    const { practice, speaker, collectRemainingViews } = await startPractice({ settings: { voice: false } });
    await collectRemainingViews();
    practice.repeatInstruction();
    expect(speaker.spokenTexts).toEqual(['Your trip is done. You are off the bus.']);
  });

  it.each([
    ['starts no tracking', ({ locationSource }) => locationSource.startedIntervalsS],
    ['sends no notification', ({ notifier }) => notifier.notifications],
    ['writes no record', ({ storage }) => storage.writes],
  ])('%s', async (_name, getCalls) => {
    const harness = await startPractice();
    await harness.collectRemainingViews();
    expect(getCalls(harness)).toEqual([]);
  });

  it('has a sign and a countdown once the schedule has expired', async () => {
    const { practice, schedule, trip, getState } = await startPractice();
    jest.setSystemTime(schedule.getInfo().validity.endMs + HOUR_MS);
    practice.startPractice(trip);
    expect(getState().view.busWait).toMatchObject({
      departure: { headsign: '14 Quarry Park' },
      minutesLeft: 4,
    });
  });

  it('replaces the remaining steps after a missed stop', async () => {
    const { practice, advanceToInstruction, collectRemainingViews } = await startPractice();
    advanceToInstruction('getOff');
    practice.missStop();
    expect(listKinds(await collectRemainingViews())).toEqual(['missedStop', 'stayHere']);
  });

  it('returns to the normal steps on stepping back from a missed stop', async () => {
    const { practice, advanceToInstruction, collectRemainingViews } = await startPractice();
    advanceToInstruction('getOff');
    practice.missStop();
    practice.showPreviousStep();
    expect(listKinds(await collectRemainingViews())).toEqual(['getOff', 'arrived', 'offBus']);
  });

  it('cannot miss the stop before boarding', async () => {
    const { practice, getState } = await startPractice();
    practice.missStop();
    expect(getState()).toMatchObject({ stepIndex: 0, canMissStop: false });
  });

  it('stays closed when a step is requested after closing', async () => {
    const { practice, getState } = await startPractice();
    practice.closePractice();
    practice.showNextStep();
    expect(getState()).toBeNull();
  });
});
