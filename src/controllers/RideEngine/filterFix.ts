import { SIGNAL, SPEED } from '../../constants/rideThresholds';
import type { Fix } from '../../types/geo';
import type { Signal } from '../../types/rideEngine';
import { getDistanceM } from '../../utils/geo';
import { SECOND_MS } from '../../utils/time';

type FilterResult = {
  signal: Signal;
  /** Null when the fix is ignored. `previousFix` is null when nothing connects `fix` to an earlier one. */
  accepted: { fix: Fix; previousFix: Fix | null } | null;
};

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

/** The mean speed between two fixes, less what position noise could explain. */
function deriveSpeedMps(from: Fix, to: Fix): number {
  const noiseM = SPEED.noiseRatio * Math.max(from.accuracyM, to.accuracyM);
  return (Math.max(0, getDistanceM(from, to) - noiseM) * SECOND_MS) / (to.timeMs - from.timeMs);
}

function estimateSpeedMps(samples: Fix[], fix: Fix): number | null {
  const [recent, older] = samples
    .filter(({ timeMs }) => fix.timeMs - timeMs >= SPEED.sampleIntervalMs)
    .reverse();
  if (fix.speedMps === null) {
    if (!recent) return null;
    // Over a few seconds, drift alone can look like a bus, so a longer interval must agree.
    const isShort = fix.timeMs - recent.timeMs < SPEED.reliableIntervalMs;
    return Math.min(deriveSpeedMps(recent, fix), deriveSpeedMps(isShort && older ? older : recent, fix));
  }
  if (!recent || !older || [older, recent, fix].some(({ speedMps }) => speedMps)) return fix.speedMps;
  // Some phones report an unknown speed as 0. Two intervals of movement rule out a single jump.
  return Math.min(deriveSpeedMps(older, recent), deriveSpeedMps(recent, fix), deriveSpeedMps(older, fix));
}

function acceptFix(signal: Signal, reportedFix: Fix, previousFix: Fix | null): FilterResult {
  const samples = signal.speedSamples.filter(({ timeMs }) => previousFix && timeMs <= previousFix.timeMs);
  const fix = { ...reportedFix, speedMps: estimateSpeedMps(samples, reportedFix) };
  const isSampleDue = samples.every(({ timeMs }) => fix.timeMs - timeMs >= SPEED.sampleIntervalMs);
  const speedSamples = isSampleDue ? [...samples, reportedFix].slice(-SPEED.sampleCount) : samples;
  return {
    signal: { ...signal, lastFix: fix, speedSamples, outliers: null },
    accepted: { fix, previousFix },
  };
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
  const isNearOutliers =
    outliers !== null && isContinuation({ ...outliers.lastFix, speedMps: null }, fix, lastFix);
  if (!isNearOutliers && isReachable(lastFix, fix)) return acceptFix(signal, fix, lastFix);
  // A small jump can pass as movement. The next true fix then continues from the fix before it.
  const earlierFix = signal.speedSamples.filter(({ timeMs }) => timeMs < lastFix.timeMs).pop();
  if (!isNearOutliers && earlierFix && isContinuation(earlierFix, fix, lastFix)) {
    return acceptFix(signal, fix, earlierFix);
  }
  const startMs = isNearOutliers ? outliers.startMs : fix.timeMs;
  if (fix.timeMs - startMs >= SIGNAL.relocationMs) return acceptFix(signal, fix, null);
  return { signal: { ...signal, outliers: { startMs, lastFix: fix } }, accepted: null };
}
