import { PASSING } from '../../constants/rideThresholds';
import type { Fix } from '../../types/geo';
import type { AcceptedFix } from './rideUpdate';

function getSlowMarginM(fix: Fix, previousFix: Fix | null): number {
  const speedMps = fix.speedMps ?? 0;
  const isBraking = speedMps < (previousFix?.speedMps ?? 0);
  if (speedMps >= (isBraking ? PASSING.brakingMps : PASSING.slowMps)) return 0;
  const driftM = speedMps < PASSING.standingMps ? PASSING.driftRatio * fix.accuracyM : 0;
  return Math.max(PASSING.slowMarginM, driftM);
}

/** The progress that is certainly behind a bus that `fix` puts at `progressM`. */
export function getPassedM(progressM: number, { fix, previousFix }: AcceptedFix): number {
  const marginM = PASSING.marginM + PASSING.accuracyRatio * fix.accuracyM;
  return progressM - marginM - getSlowMarginM(fix, previousFix);
}
