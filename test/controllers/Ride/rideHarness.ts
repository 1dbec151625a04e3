import { createAppContainer } from '../../../src/createAppContainer';
import { playFixes } from '../../builders/playFixes';
import { buildCheckpointDraft, buildTripDraft } from '../../builders/records';
import { buildLeg, buildLegPath, MONDAY_MORNING_MS } from '../../builders/rides';
import { createFakeServices } from '../../fakes/createFakeServices';
import { loadSampleSchedule } from '../../fakes/loadSampleSchedule';

let schedule;

/** Registers the hooks that load the sample town and run each test on fake timers. */
export function setUpSampleTown() {
  beforeAll(async () => {
    schedule = await loadSampleSchedule();
  });
  beforeEach(() => {
    jest.useFakeTimers({ now: MONDAY_MORNING_MS });
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}

export const neverResolve = () => new Promise<never>(() => {});

/** An app with one saved trip of five stops. `checkpointsM` are distances from the boarding stop. */
export async function createHarness({
  settings = {},
  leg: legOptions = {},
  trip: draft = {},
  checkpointsM = [],
} = {}) {
  const services = createFakeServices({ schedule });
  const leg = buildLeg(schedule, legOptions);
  const path = buildLegPath(schedule, leg);
  const checkpoints = checkpointsM.map((distanceM) =>
    buildCheckpointDraft({ ...path.getPosition(distanceM), description: `Tower ${distanceM}` }),
  );
  const app = createAppContainer(services);
  await app.settings.updateSettings({ voice: true, ...settings });
  const trip = await app.trips.saveTrip(buildTripDraft({ ...leg, checkpoints, ...draft }));
  let positionM = 0;

  const harness = {
    ...services,
    services,
    app,
    trip,
    path,
    areTimersPaused: false,

    getView: () => harness.app.ride.store.getState().view,
    getKind: () => harness.getView()?.status.instructionKind,
    listAlerts: () => services.notifier.notifications.filter(({ kind }) => kind !== 'progress'),
    listAlertTitles: () => harness.listAlerts().map(({ title }) => title),
    countAlerts: (title) => harness.listAlertTitles().filter((other) => other === title).length,
    playFixes: (fixes) => playFixes(services.locationSource, fixes, harness),
    standStill: (durationS) => harness.playFixes(path.buildStandingFixes(positionM, durationS)),

    async driveTo(distanceM) {
      await harness.playFixes(path.buildDriveFixes(positionM, distanceM));
      positionM = distanceM;
    },
    async startAtStop() {
      await harness.app.ride.startRide(trip);
      await harness.standStill(5);
    },
    async boardBus() {
      await harness.startAtStop();
      await harness.driveTo(200);
    },
    driveToBell: () => harness.driveTo(path.getStopM(1) + 120),
    async driveToArrival() {
      await harness.driveTo(path.lengthM);
      await harness.standStill(15);
    },
    /** Keeps the device's state and drops everything in memory, timers included. */
    restartProcess() {
      jest.clearAllTimers();
      harness.app = createAppContainer(services);
    },
  };
  return harness;
}
