import { act, screen } from '@testing-library/react-native';

import { PRESS_GUARD_MS } from '../../src/hooks/useIsPressGuarded';
import type { Fix } from '../../src/types/geo';
import { buildLegPath } from '../builders/rides';
import { playFixes } from './playFixes';
import { advanceTime, pressControl, renderApp } from './renderApp';
import { buildSampleTrip, getSampleSchedule } from './sampleTown';

export function queryInstruction(title: string | RegExp) {
  return screen.queryByRole('heading', { name: title });
}

/** Waits until the step's buttons accept a press. */
export async function pressStepButton(name: string | RegExp) {
  await advanceTime(PRESS_GUARD_MS);
  await pressControl(name);
}

/** Starts the app and a ride of its first trip, and returns functions that move the rider. */
export async function startRide({
  trips = [buildSampleTrip()],
  ...options
}: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ trips, ...options });
  const [trip] = app.container.trips.store.getState().trips;
  if (!trip) throw new Error('startRide requires a trip.');
  await act(() => app.container.ride.startRide(trip));
  await advanceTime();

  const path = buildLegPath(getSampleSchedule(), trip);
  let progressM = 0;

  async function deliverFixes(fixes: Fix[]) {
    // One `act` per fix, so that every instruction on the way renders.
    for (const fix of fixes) await act(() => playFixes(app.services.locationSource, [fix]));
  }

  const playStationaryFixes = (durationS = 10) =>
    deliverFixes(path.buildStationaryFixes(progressM, durationS));

  async function driveToDistance(distanceM: number) {
    if (progressM === 0) await playStationaryFixes();
    await deliverFixes(path.buildDriveFixes(progressM, distanceM));
    progressM = distanceM;
  }

  return {
    ...app,
    trip,
    path,
    deliverFixes,
    playStationaryFixes,
    driveToDistance,
    /** Halfway between two stops. */
    driveUntilStopsLeft: (count: number) =>
      driveToDistance((path.getStopM(count) + path.getStopM(count - 1)) / 2),
    async driveToArrival() {
      await driveToDistance(path.lengthM);
      await playStationaryFixes();
    },
  };
}
