import type { Fix } from '../../types/geo';
import type { LocationProblem } from '../../types/rideControllers';
import type { AppServices, LocationAccess } from '../../types/services';
import type { NearbyStop } from '../../types/transit';
import { runWithFallback } from '../../utils/async';
import { SECOND_MS } from '../../utils/time';
import { findCurrentFix, getLocationProblem } from '../Location/locationAccess';

export const NEARBY_RADIUS_M = 500;
const FIX_TIMEOUT_MS = 15 * SECOND_MS;

export type NearbyProblem = LocationProblem | 'locationNotAsked' | 'noPosition' | 'noStops' | 'outsideCity';

export type NearbyResult = { status: NearbyProblem } | { status: 'found'; fix: Fix; stops: NearbyStop[] };

function getAccessProblem(access: LocationAccess): NearbyProblem | null {
  const problem = getLocationProblem(access);
  return problem === 'locationDenied' && access.foreground === 'undetermined' ? 'locationNotAsked' : problem;
}

/** Reads one position. It never rejects, prompts for a permission or starts tracking. */
export async function findNearbyStops(
  services: Pick<AppServices, 'locationSource' | 'clock' | 'schedule'>,
): Promise<NearbyResult> {
  const { locationSource, schedule } = services;
  const problem = await runWithFallback(async () => getAccessProblem(await locationSource.getAccess()), null);
  if (problem) return { status: problem };

  const fix = await findCurrentFix(services, FIX_TIMEOUT_MS);
  if (!fix || fix.accuracyM > NEARBY_RADIUS_M) return { status: 'noPosition' };

  const stops = schedule.getNearbyStops(fix, NEARBY_RADIUS_M);
  if (stops.length > 0) return { status: 'found', fix, stops };
  return { status: schedule.isInServiceArea(fix) ? 'noStops' : 'outsideCity' };
}
