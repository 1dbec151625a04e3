import { MAX_FIX_LEAD_MS } from '../../constants/rideTiming';
import type { Fix } from '../../types/geo';

/**
 * Sorts a batch, and shifts fixes that are dated in the future back to the phone's clock. The engine would
 * otherwise ignore every later fix as out of order. They are kept, since the phone's clock may be the slow one.
 */
export function normalizeFixTimes(fixes: Fix[], nowMs: number): Fix[] {
  const leadMs = Math.max(...fixes.map(({ timeMs }) => timeMs)) - nowMs;
  return fixes
    .map((fix) => (fix.timeMs - nowMs > MAX_FIX_LEAD_MS ? { ...fix, timeMs: fix.timeMs - leadMs } : fix))
    .sort((first, second) => first.timeMs - second.timeMs);
}
