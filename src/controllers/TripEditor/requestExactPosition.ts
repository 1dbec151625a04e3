import { SIGNAL } from '../../constants/rideThresholds';
import type { Coordinate } from '../../types/geo';
import type { LocationProblem } from '../../types/rideControllers';
import type { LocationSource } from '../../types/services';
import { applyTimeout, runWithFallback } from '../../utils/async';
import { SECOND_MS } from '../../utils/time';
import { getLocationProblem } from '../Location/locationAccess';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;

export type PositionProblem = LocationProblem | 'notFound' | 'inaccurate';

type PositionResult = { position: Coordinate; problem: null } | { position: null; problem: PositionProblem };

async function readPosition(locationSource: LocationSource): Promise<PositionResult> {
  if (getLocationProblem(await locationSource.getAccess()) === 'locationDenied') {
    await locationSource.requestForegroundPermission();
  }
  const problem = getLocationProblem(await locationSource.getAccess());
  if (problem) return { position: null, problem };

  // Never the last known fix: the caregiver may be on the bus, where a minute is several blocks.
  const { lat, lon, accuracyM } = await applyTimeout(locationSource.getCurrentFix(), FIX_TIMEOUT_MS);
  if (accuracyM > SIGNAL.maxAccuracyM) return { position: null, problem: 'inaccurate' };
  return { position: { lat, lon }, problem: null };
}

/** Requests the permission if necessary, and then a new fix. It never rejects. */
export function requestExactPosition(locationSource: LocationSource): Promise<PositionResult> {
  return runWithFallback(() => readPosition(locationSource), { position: null, problem: 'notFound' });
}
