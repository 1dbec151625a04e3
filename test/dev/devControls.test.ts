import { TEST_PIN } from '../../dev/samples/testPin';
import { TRIP_NAME_MAX_LENGTH } from '../../src/constants/limits';
import { createTestEnvironment, DEV_START_TIME, loadSampleEnvironment } from '../harness/devEnvironment';
import { getSampleSchedule, setUpSampleTown } from '../harness/sampleTown';

setUpSampleTown(Date.parse(DEV_START_TIME));

async function reloadApp({ baseServices }) {
  const environment = await createTestEnvironment(baseServices);
  await environment.data.loadData();
  return environment;
}

describe('samples', () => {
  it('replaces earlier samples', async () => {
    const { controls, trips } = await loadSampleEnvironment();
    await controls.loadSamples();
    const names = trips.store.getState().trips.map(({ name }) => name);
    expect(names).toEqual(['Library', 'Home', 'Swimming', 'Shopping']);
  });

  it('accepts the test PIN after a reload', async () => {
    const { pin } = await reloadApp(await loadSampleEnvironment());
    expect(await pin.unlockWithPin(TEST_PIN)).toEqual({ result: 'accepted' });
  });

  it('fills trip names to their limit with useLongestNames', async () => {
    const { controls, trips } = await createTestEnvironment();
    await controls.loadSamples({ useLongestNames: true });
    const lengths = trips.store.getState().trips.map(({ name }) => name.length);
    expect(new Set(lengths)).toEqual(new Set([TRIP_NAME_MAX_LENGTH]));
  });
});

describe('readiness problems', () => {
  it.each([
    ['lowBattery', (controls) => controls.setSwitches({ battery: 'low' })],
    ['locationOff', (controls) => controls.setSwitches({ locationPermission: 'servicesOff' })],
    ['locationDenied', (controls) => controls.setSwitches({ locationPermission: 'blocked' })],
    ['locationApproximate', (controls) => controls.setSwitches({ locationPermission: 'approximate' })],
    ['outsideCity', (controls) => controls.setSwitches({ position: 'outsideCity' })],
    ['noMoreBuses', (controls) => controls.jumpClock('lateNight')],
    ['noMoreBuses', (controls) => controls.jumpClock('sunday')],
    ['longWait', (controls) => controls.jumpClock('beforeDawn')],
    ['noBusHome', (controls) => controls.jumpToLastBus()],
  ])('reaches %s on the Shopping trip (case %#)', async (kind, applyControl) => {
    const { controls, readiness, trips } = await loadSampleEnvironment();
    await applyControl(controls);
    const trip = trips.store.getState().trips.find(({ name }) => name === 'Shopping');
    expect(await readiness.findProblem(trip, [])).toMatchObject({ kind });
  });

  it('reaches tripChanged on the first trip', async () => {
    const { controls, readiness, trips } = await loadSampleEnvironment();
    await controls.invalidateFirstTrip();
    expect(await readiness.findProblem(trips.store.getState().trips[0], [])).toEqual({ kind: 'tripChanged' });
  });
});

describe('storage faults', () => {
  it.each([
    [{ status: 'ready', quarantinedCount: 1 }, (controls) => controls.corruptTripRecord()],
    [{ status: 'newerVersion' }, (controls) => controls.writeNewerVersionRecord()],
    [{ status: 'failed' }, (controls) => controls.setSwitches({ storage: 'readFailure' })],
  ])('reaches %j after a reload', async (expectedState, applyControl) => {
    const environment = await loadSampleEnvironment();
    await applyControl(environment.controls);
    const { data } = await reloadApp(environment);
    expect(data.store.getState()).toMatchObject(expectedState);
  });

  it('resets to a fresh install from data of a newer version', async () => {
    const environment = await loadSampleEnvironment();
    await environment.controls.writeNewerVersionRecord();
    const { controls, settings } = await reloadApp(environment);
    await controls.resetToFreshInstall();
    expect(settings.store.getState().isFirstRunComplete).toBe(false);
  });
});

describe('clock', () => {
  it('keeps running across a reload', async () => {
    const environment = await createTestEnvironment();
    await environment.controls.jumpClock('sunday');
    jest.advanceTimersByTime(60_000);
    const { services } = await reloadApp(environment);
    expect(services.clock.getNowMs()).toBe(Date.parse('2020-01-05T10:01:00-08:00'));
  });

  it('stays at a fixed instant', async () => {
    const { services } = await loadSampleEnvironment();
    jest.advanceTimersByTime(60_000);
    expect(services.clock.getNowMs()).toBe(Date.parse(DEV_START_TIME));
  });
});

describe('positions', () => {
  it('puts noStopNearby inside the service area', async () => {
    const { controls, services } = await loadSampleEnvironment();
    await controls.setSwitches({ position: 'noStopNearby' });
    expect(getSampleSchedule().isInServiceArea(await services.locationSource.getCurrentFix())).toBe(true);
  });

  it('puts downtown within 500 m of several stops', async () => {
    const { services } = await loadSampleEnvironment();
    const fix = await services.locationSource.getCurrentFix();
    expect(getSampleSchedule().getNearbyStops(fix, 500).length).toBeGreaterThan(3);
  });
});
