import { HOUR_MS } from '../../../src/utils/time';
import { createHarness, setUpSampleTown } from '../Ride/rideHarness';

setUpSampleTown();

async function startPractice(options?) {
  const harness = await createHarness(options);
  const { practice } = harness.app;
  const getState = () => practice.store.getState().practice;
  harness.storage.writes.length = 0;
  practice.startPractice(harness.trip);

  /** Steps to the end, and returns the views from the current one on. */
  async function stepToEnd() {
    const views = [getState().view];
    while (getState().stepIndex < getState().stepCount - 1) {
      await jest.advanceTimersByTimeAsync(0);
      practice.showNextStep();
      views.push(getState().view);
    }
    return views;
  }

  function stepUntil(kind) {
    while (getState().view.status.instructionKind !== kind) practice.showNextStep();
  }
  return { ...harness, stepUntil, practice, getState, stepToEnd };
}

const listKinds = (views) => views.map(({ status }) => status.instructionKind);

describe('practice', () => {
  it('follows the trip in route order', async () => {
    const { path } = await createHarness();
    const checkpointsM = [200, path.getStopM(2) + 150];
    const { stepToEnd } = await startPractice({ settings: { warnStops: 2 }, checkpointsM });
    expect((await stepToEnd()).map(({ status }) => `${status.instructionKind} ${status.stopsLeft}`)).toEqual([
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
    const { stepToEnd } = await startPractice();
    expect(listKinds(await stepToEnd())).not.toContain('bellWarning');
  });

  it('goes from boarding to the bell on a trip of one stop', async () => {
    const { stepToEnd } = await startPractice({ settings: { warnStops: 3 }, leg: { alightIndex: 2 } });
    expect(listKinds(await stepToEnd()).slice(2, 4)).toEqual(['getOnBus', 'ringBell']);
  });

  it('shows "Stay on the bus" twice on a long trip', async () => {
    const { stepToEnd } = await startPractice({ leg: { boardIndex: 0, alightIndex: 9 } });
    expect(listKinds(await stepToEnd()).filter((kind) => kind === 'stayOnBus')).toHaveLength(2);
  });

  it("plays the real bell's sound, vibration and speech", async () => {
    const { stepUntil, soundPlayer, vibrator, speaker } = await startPractice();
    stepUntil('ringBell');
    await jest.advanceTimersByTimeAsync(0);
    expect([soundPlayer.sounds.at(-1), vibrator.alerts.at(-1), speaker.spokenTexts.at(-1)]).toEqual([
      'bell',
      'bell',
      'Ring the bell now. Pull the cord or press the button.',
    ]);
  });

  it('speaks only on request with voice off', async () => {
    const { practice, speaker, stepToEnd } = await startPractice({ settings: { voice: false } });
    await stepToEnd();
    practice.repeatInstruction();
    expect(speaker.spokenTexts).toEqual(['Your trip is done. Goodbye.']);
  });

  it('uses no GPS, notification or storage', async () => {
    const { stepToEnd, locationSource, notifier, storage } = await startPractice();
    await stepToEnd();
    expect([locationSource.startedIntervalsS, notifier.notifications, storage.writes]).toEqual([[], [], []]);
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
    const { practice, stepUntil, stepToEnd } = await startPractice();
    stepUntil('getOff');
    practice.missStop();
    expect(listKinds(await stepToEnd())).toEqual(['missedStop', 'stayHere']);
  });

  it('returns to the plain ride on stepping back from a missed stop', async () => {
    const { practice, stepUntil, stepToEnd } = await startPractice();
    stepUntil('getOff');
    practice.missStop();
    practice.showPreviousStep();
    expect(listKinds(await stepToEnd())).toEqual(['getOff', 'arrived', 'offBus']);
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
