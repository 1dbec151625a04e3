import { RECENT_FIX_MAX_AGE_MS } from '../../constants/rideTiming';
import type { Fix } from '../../types/geo';
import type { AppServices } from '../../types/services';
import { applyTimeout, runWithFallback } from '../../utils/async';
import { findCurrentFix } from '../Location/locationAccess';

// A rider who needs help must not wait for the GPS.
const FIX_TIMEOUT_MS = 2000;

/** The newest position that is available quickly. An old one still helps, since the text gives its age. */
export async function findHelpFix(
  services: Pick<AppServices, 'locationSource' | 'clock'>,
  rideFix: Fix | null,
): Promise<Fix | null> {
  if (rideFix && services.clock.getNowMs() - rideFix.timeMs <= RECENT_FIX_MAX_AGE_MS) return rideFix;

  const [currentFix, lastKnownFix] = await Promise.all([
    findCurrentFix(services, FIX_TIMEOUT_MS),
    runWithFallback(() => applyTimeout(services.locationSource.getLastKnownFix(), FIX_TIMEOUT_MS), null),
  ]);
  const fixes = [currentFix, lastKnownFix, rideFix].filter((fix) => fix !== null);
  return fixes.sort((first, second) => second.timeMs - first.timeMs)[0] ?? null;
}
