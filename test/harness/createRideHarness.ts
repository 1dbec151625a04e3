import { createAppContainer } from '../../src/createAppContainer';
import { buildCheckpointDraft, buildTripDraft } from '../builders/records';
import { buildLeg, buildLegPath } from '../builders/rides';
import { playFixes } from './playFixes';
import { createServices } from './sampleTown';

/** An app with one saved trip of five stops. `checkpointsM` are distances from the boarding stop. */
export async function createRideHarness({
  settings = {},
  leg: legOptions = {},
  trip: draft = {},
  checkpointsM = [],
} = {}) {
  const services = createServices();
  const { schedule } = services;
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
    getInstructionKind: () => harness.getView()?.status.instructionKind,
    listAlerts: () => services.notifier.notifications.filter(({ kind }) => kind !== 'progress'),
    listAlertTitles: () => harness.listAlerts().map(({ title }) => title),
    countAlerts: (title) => harness.listAlertTitles().filter((other) => other === title).length,
    playFixes: (fixes) => playFixes(services.locationSource, fixes, harness),
    playStationaryFixes: (durationS) => harness.playFixes(path.buildStationaryFixes(positionM, durationS)),

    async driveToDistance(distanceM) {
      await harness.playFixes(path.buildDriveFixes(positionM, distanceM));
      positionM = distanceM;
    },
    async startAtStop() {
      await harness.app.ride.startRide(trip);
      await harness.playStationaryFixes(5);
    },
    async boardBus() {
      await harness.startAtStop();
      await harness.driveToDistance(200);
    },
    driveToBell: () => harness.driveToDistance(path.getStopM(1) + 120),
    async driveToArrival() {
      await harness.driveToDistance(path.lengthM);
      await harness.playStationaryFixes(15);
    },
    /** Keeps the device's state and drops everything in memory, timers included. */
    restartProcess() {
      jest.clearAllTimers();
      harness.app = createAppContainer(services);
    },
  };
  return harness;
}
