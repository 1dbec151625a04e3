import { RECENT_FIX_MAX_AGE_MS } from '../../constants/rideTiming';
import type { Fix } from '../../types/geo';
import type { LocationProblem } from '../../types/rideControllers';
import type { AppServices, LocationAccess } from '../../types/services';
import { applyTimeout, runWithFallback } from '../../utils/async';

/** The phone's switch comes first, because iOS also reports the permission as denied while it is off. */
export function getLocationProblem(access: LocationAccess): LocationProblem | null {
  if (!access.areServicesEnabled) return 'locationOff';
  if (access.foreground !== 'granted') return 'locationDenied';
  if (!access.isPrecise) return 'locationApproximate';
  return null;
}

/** Takes the one next step: requests the permission if it can be asked, or else opens the right settings. */
export async function resolveLocationProblem({
  locationSource,
  appLauncher,
}: Pick<AppServices, 'locationSource' | 'appLauncher'>): Promise<void> {
  const access = await locationSource.getAccess();
  const problem = getLocationProblem(access);
  if (problem === 'locationOff') {
    await appLauncher.openLocationSettings();
  } else if (problem === 'locationDenied' && access.foreground !== 'blocked') {
    await locationSource.requestForegroundPermission();
  } else if (problem) {
    await appLauncher.openAppSettings();
  }
}

/** A recent last known fix, or else a current one. Null if neither arrives within `timeoutMs`. */
export function findCurrentFix(
  { locationSource, clock }: Pick<AppServices, 'locationSource' | 'clock'>,
  timeoutMs: number,
): Promise<Fix | null> {
  async function requestFix(): Promise<Fix> {
    const lastFix = await runWithFallback(() => locationSource.getLastKnownFix(), null);
    const isRecent = lastFix && clock.getNowMs() - lastFix.timeMs <= RECENT_FIX_MAX_AGE_MS;
    return isRecent ? lastFix : locationSource.getCurrentFix();
  }
  return runWithFallback<Fix | null>(() => applyTimeout(requestFix(), timeoutMs), null);
}
