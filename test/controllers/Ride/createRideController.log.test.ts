import { createRideHarness } from '../../harness/createRideHarness';
import { setUpSampleTown } from '../../harness/sampleTown';

setUpSampleTown();

async function closeAndLoadLogs({ app }) {
  await app.ride.closeRide();
  return app.rideLogs.loadRideLogs();
}

const listDetails = ({ events }) => events.map(({ detail }) => detail);

describe('the ride log', () => {
  it('holds every event of a ride that arrives in one batch', async () => {
    const harness = await createRideHarness({ settings: { warnStops: 2 }, checkpointsM: [500] });
    await harness.startAtStop();
    const fixes = harness.path.buildDriveFixes(0, harness.path.lengthM);
    jest.setSystemTime(fixes.at(-1).timeMs);
    await harness.locationSource.emitFixes(fixes);
    const [rideLog] = await closeAndLoadLogs(harness);
    expect(listDetails(rideLog)).toEqual([
      'walkingToStop',
      'waiting',
      'onBoard',
      'left',
      'approaching',
      'bellWarning',
      'ringBell',
      'alight',
    ]);
  });

  it.each([
    ['ended', (harness) => harness.driveToBell()],
    ['arrived', (harness) => harness.driveToArrival()],
    ['missed', (harness) => harness.driveToDistance(harness.path.lengthM + 150)],
  ])('has the outcome %s', async (outcome, continueRide) => {
    const harness = await createRideHarness();
    await harness.boardBus();
    await continueRide(harness);
    expect(await closeAndLoadLogs(harness)).toMatchObject([{ outcome }]);
  });

  it('is saved once when the ride is closed twice', async () => {
    const harness = await createRideHarness();
    const saveRideLog = jest.spyOn(harness.app.rideLogs, 'saveRideLog');
    await harness.boardBus();
    await Promise.all([harness.app.ride.closeRide(), harness.app.ride.closeRide()]);
    expect(saveRideLog).toHaveBeenCalledTimes(1);
  });

  it('does not count consent that was given during the ride', async () => {
    const harness = await createRideHarness();
    await harness.boardBus();
    await harness.app.settings.setConsent(true);
    expect(await closeAndLoadLogs(harness)).toMatchObject([{ hasConsent: false }]);
  });

  it('counts consent that was in force at the start', async () => {
    const harness = await createRideHarness();
    await harness.app.settings.setConsent(true);
    await harness.boardBus();
    expect(await closeAndLoadLogs(harness)).toMatchObject([{ hasConsent: true }]);
  });

  it('keeps a call made on the closing screen, across a restart', async () => {
    const harness = await createRideHarness();
    await harness.boardBus();
    await harness.driveToDistance(harness.path.lengthM + 150);
    await harness.app.ride.performAction('confirmOffBus');
    await harness.app.ride.recordEvent({ type: 'helpCall', detail: 'helper' });
    harness.restartProcess();
    const [rideLog] = await closeAndLoadLogs(harness);
    expect(listDetails(rideLog).slice(-2)).toEqual(['missedStop', 'helper']);
  });

  async function restartAppAfterFailedSave() {
    const harness = await createRideHarness();
    await harness.boardBus();
    jest.spyOn(harness.app.rideLogs, 'saveRideLog').mockRejectedValue(new Error('Injected failure.'));
    await harness.app.ride.closeRide();
    harness.restartProcess();
    await harness.app.ride.resumeRide();
    return harness;
  }

  it('is saved at the next start if saving it failed', async () => {
    const harness = await restartAppAfterFailedSave();
    expect(await harness.app.rideLogs.loadRideLogs()).toHaveLength(1);
  });

  it('does not reopen a ride whose log could not be saved', async () => {
    const harness = await restartAppAfterFailedSave();
    expect(harness.getView()).toBeNull();
  });

  it('is saved before the next ride if saving it failed', async () => {
    const harness = await createRideHarness();
    await harness.boardBus();
    jest.spyOn(harness.app.rideLogs, 'saveRideLog').mockRejectedValueOnce(new Error('Injected failure.'));
    await harness.app.ride.closeRide();
    await harness.app.ride.startRide(harness.trip);
    expect(await harness.app.rideLogs.loadRideLogs()).toHaveLength(1);
  });

  it('does not reopen a ride that was closed on a full disk', async () => {
    const harness = await createRideHarness();
    await harness.boardBus();
    harness.storage.shouldFailWrites = true;
    await harness.app.ride.closeRide();
    harness.restartProcess();
    await harness.app.ride.resumeRide();
    expect(harness.getView()).toBeNull();
  });
});
