import { PASSING } from '../../constants/rideThresholds';
import type { Fix } from '../../types/geo';

/** The progress that is certainly behind a bus that `fix` puts at `progressM`. */
export function getPassedM(progressM: number, { accuracyM, speedMps }: Fix): number {
  const slowMarginM = PASSING.standingMarginM * Math.max(0, 1 - (speedMps ?? 0) / PASSING.cruiseMps);
  return progressM - PASSING.marginM - PASSING.accuracyRatio * accuracyM - slowMarginM;
}
