import { PASSING } from '../../constants/rideThresholds';
import type { Fix } from '../../types/geo';

function getSlowMarginM({ accuracyM, speedMps }: Fix): number {
  if ((speedMps ?? 0) >= PASSING.slowMps) return 0;
  const driftM = (speedMps ?? 0) < PASSING.standingMps ? PASSING.driftRatio * accuracyM : 0;
  return Math.max(PASSING.slowMarginM, driftM);
}

/** The progress that is certainly behind a bus that `fix` puts at `progressM`. */
export function getPassedM(progressM: number, fix: Fix): number {
  return progressM - PASSING.marginM - PASSING.accuracyRatio * fix.accuracyM - getSlowMarginM(fix);
}
