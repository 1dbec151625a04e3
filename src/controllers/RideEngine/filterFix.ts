import { SIGNAL } from '../../constants/rideThresholds';
import type { Fix } from '../../types/geo';
import type { Signal } from '../../types/rideEngine';
import { getDistanceM } from '../../utils/geo';
import { SECOND_MS } from '../../utils/time';
import { addSpeedSample, estimateSpeed } from './estimateSpeed';
import type { AcceptedFix } from './rideUpdate';

/** `accepted` is null when the fix is ignored. */
type FilterResult = { signal: Signal; accepted: AcceptedFix | null };

function normalizeFix({ lat, lon, timeMs, accuracyM, speedMps }: Fix): Fix {
  const hasSpeed = speedMps !== null && speedMps >= 0 && speedMps <= SIGNAL.maxSpeedMps;
  return {
    lat,
    lon,
    timeMs,
    accuracyM: accuracyM || SIGNAL.defaultAccuracyM,
    speedMps: hasSpeed ? speedMps : null,
  };
}

function isAccurate({ lat, lon, accuracyM }: Fix): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && accuracyM >= 0 && accuracyM <= SIGNAL.maxAccuracyM;
}

function isReachable(from: Fix, to: Fix): boolean {
  const elapsedMs = to.timeMs - from.timeMs;
  const maxSpeedMps =
    from.speedMps === null || elapsedMs > SIGNAL.speedValidityMs
      ? SIGNAL.maxSpeedMps
      : Math.max(from.speedMps, to.speedMps ?? SIGNAL.assumedSpeedMps) + SIGNAL.maxSpeedGainMps;
  const errorM = 2 * (from.accuracyM + to.accuracyM);
  return getDistanceM(from, to) <= (maxSpeedMps * elapsedMs) / SECOND_MS + errorM;
}

/** True if `to` follows from `from` rather than from `rival`. */
function isContinuation(from: Fix, to: Fix, rival: Fix): boolean {
  return getDistanceM(from, to) < getDistanceM(rival, to) && isReachable(from, to);
}

function acceptFix(signal: Signal, reportedFix: Fix, previousFix: Fix | null): FilterResult {
  const samples = signal.speedSamples.filter(({ timeMs }) => previousFix && timeMs <= previousFix.timeMs);
  const { speedMps, confirmedSpeedMps } = estimateSpeed(reportedFix, samples);
  const fix = { ...reportedFix, speedMps };
  return {
    signal: { ...signal, lastFix: fix, speedSamples: addSpeedSample(samples, reportedFix), outliers: null },
    accepted: { fix, previousFix, confirmedSpeedMps },
  };
}

function rejectOutlier(signal: Signal, fix: Fix, startMs: number): FilterResult {
  return { signal: { ...signal, outliers: { startMs, lastFix: fix } }, accepted: null };
}

/** Drops a fix that is out of order, inaccurate or physically impossible, and estimates the speed of the rest. */
export function filterFix(signal: Signal, rawFix: Fix): FilterResult {
  const { lastFix, outliers } = signal;
  if (lastFix && rawFix.timeMs <= lastFix.timeMs) return { signal, accepted: null };
  if (!isAccurate(rawFix)) {
    const lastInaccurateFixMs = Math.max(rawFix.timeMs, signal.lastInaccurateFixMs ?? rawFix.timeMs);
    return { signal: { ...signal, lastInaccurateFixMs }, accepted: null };
  }
  const fix = normalizeFix(rawFix);
  if (!lastFix) return acceptFix(signal, fix, null);

  // Enough time makes any position reachable, so a fix that stays with the outliers is one of them.
  if (outliers && isContinuation({ ...outliers.lastFix, speedMps: null }, fix, lastFix)) {
    // A first fix that nothing has confirmed yields at once to two that agree.
    const isRelocation =
      signal.speedSamples.length === 1 || fix.timeMs - outliers.startMs >= SIGNAL.relocationMs;
    return isRelocation ? acceptFix(signal, fix, null) : rejectOutlier(signal, fix, outliers.startMs);
  }
  if (isReachable(lastFix, fix)) return acceptFix(signal, fix, lastFix);
  // A small jump can pass as movement. The next true fix then continues from the fix before it.
  const earlierFix = signal.speedSamples.filter(({ timeMs }) => timeMs < lastFix.timeMs).pop();
  if (earlierFix && isContinuation(earlierFix, fix, lastFix)) return acceptFix(signal, fix, earlierFix);
  return rejectOutlier(signal, fix, fix.timeMs);
}
