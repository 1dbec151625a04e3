import { SPEED } from '../../constants/rideThresholds';
import type { Fix } from '../../types/geo';
import { getDistanceM } from '../../utils/geo';
import { SECOND_MS } from '../../utils/time';

/** The mean speed between two fixes, less what position noise could explain. */
function deriveSpeedMps(from: Fix, to: Fix): number {
  const noiseM = SPEED.noiseRatio * Math.max(from.accuracyM, to.accuracyM);
  return (Math.max(0, getDistanceM(from, to) - noiseM) * SECOND_MS) / (to.timeMs - from.timeMs);
}

/** Some phones report no speed, or always 0. Two intervals of movement rule out a single jump. */
function getConfirmedSpeedMps(fix: Fix, [recent, older]: Fix[]): number {
  if (!recent || !older || [older, recent, fix].some(({ speedMps }) => speedMps)) return fix.speedMps ?? 0;
  return Math.min(deriveSpeedMps(older, recent), deriveSpeedMps(recent, fix), deriveSpeedMps(older, fix));
}

function deriveCurrentSpeedMps(fix: Fix, [recent, older]: Fix[]): number | null {
  if (!recent) return null;
  // Over a few seconds, drift alone can look like a bus, so a longer interval must agree.
  const isShort = fix.timeMs - recent.timeMs < SPEED.reliableIntervalMs;
  return Math.min(deriveSpeedMps(recent, fix), deriveSpeedMps(isShort && older ? older : recent, fix));
}

function isSampleIntervalOver(sample: Fix, fix: Fix): boolean {
  return fix.timeMs - sample.timeMs >= SPEED.sampleIntervalMs;
}

/** `samples` are earlier fixes as reported, oldest first. `speedMps` is null until a speed can be derived. */
export function estimateSpeed(
  fix: Fix,
  samples: Fix[],
): { speedMps: number | null; confirmedSpeedMps: number } {
  const newestFirst = samples.filter((sample) => isSampleIntervalOver(sample, fix)).reverse();
  const confirmedSpeedMps = getConfirmedSpeedMps(fix, newestFirst);
  const speedMps = fix.speedMps === null ? deriveCurrentSpeedMps(fix, newestFirst) : confirmedSpeedMps;
  return { speedMps, confirmedSpeedMps };
}

export function addSpeedSample(samples: Fix[], fix: Fix): Fix[] {
  const isDue = samples.every((sample) => isSampleIntervalOver(sample, fix));
  return isDue ? [...samples, fix].slice(-SPEED.sampleCount) : samples;
}
