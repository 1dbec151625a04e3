import { PASSING } from '../../constants/rideThresholds';
import type { Fix } from '../../types/geo';

/** The progress that is certainly behind a bus that `fix` puts at `progressM`. */
export function getPassedM(progressM: number, { accuracyM, speedMps }: Fix): number {
  const slowMarginM = (speedMps ?? 0) < PASSING.slowMps ? PASSING.slowMarginM : 0;
  return progressM - PASSING.marginM - PASSING.accuracyRatio * accuracyM - slowMarginM;
}
