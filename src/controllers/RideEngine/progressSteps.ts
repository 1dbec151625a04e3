import { CHECKPOINT, TRACKING } from '../../constants/rideThresholds';
import { getPassedM } from './getPassedM';
import { isEnRoute } from './rideQueries';
import type { Observation, RideUpdate } from './rideUpdate';

/** Noise never brings a passed stop back. A correction, or a change of pattern, does. */
export function advancePassedProgress({ state }: RideUpdate, observation: Observation): void {
  const { previousMatch } = observation;
  const { journey, match } = state;
  const isSamePattern = match.patternIndex === previousMatch.patternIndex;
  if (journey.departedMs === null || (match.mode !== 'forward' && isSamePattern)) return;
  const passedM = getPassedM(match.progressM, observation);
  const isCorrection = !isSamePattern || match.progressM < journey.passedM - TRACKING.correctionM;
  journey.passedM = isCorrection ? passedM : Math.max(journey.passedM, passedM);
}

/** Where the path that ends at this fix started, unless a gap or a detour hides it. */
function getPathStartM({ state: { match } }: RideUpdate, observation: Observation): number {
  const { fix, previousFix, previousMatch } = observation;
  const isContinuous =
    previousFix !== null &&
    fix.timeMs - previousFix.timeMs <= CHECKPOINT.maxGapMs &&
    previousMatch.mode === 'forward' &&
    previousMatch.patternIndex === match.patternIndex;
  return isContinuous ? previousMatch.progressM : match.progressM;
}

/** A checkpoint that is already behind the path is passed silently. */
export function detectCheckpoints(update: RideUpdate, observation: Observation): void {
  const { state, timeMs } = update;
  const { journey, match } = state;
  if (!isEnRoute(state) || match.mode !== 'forward') return;
  const pathStartM = getPathStartM(update, observation);
  observation.pattern.checkpoints.forEach(({ id, radiusM, progressM }, index) => {
    if (index < journey.nextCheckpointIndex || progressM === null || progressM > match.progressM) return;
    journey.nextCheckpointIndex = index + 1;
    if (pathStartM > progressM + 2 * radiusM) return;
    journey.checkpointCard = { checkpointId: id, startMs: timeMs };
    update.alerts.push({ kind: 'checkpoint', timeMs, checkpointId: id });
  });
}
