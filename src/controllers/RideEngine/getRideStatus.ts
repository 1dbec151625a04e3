import type { RideStatus } from '../../types/ride';
import type { PlanPattern, RidePlan, RideState } from '../../types/rideEngine';
import type { Stop } from '../../types/transit';
import { getDistanceM } from '../../utils/geo';
import { getInstructionKind } from './getInstructionKind';
import {
  canUndoBoarding,
  countStopsLeft,
  getPattern,
  getStopsAhead,
  isAboard,
  isSignalWeak,
} from './rideQueries';

function findNextStop(pattern: PlanPattern, { journey, match }: RideState): Stop | null {
  if (!journey.hasMissedStop) return (getStopsAhead(pattern, journey.passedM)[0] ?? pattern.alightStop).stop;
  // A bus that has left the route will not reach its next stop.
  if (journey.hasDrivenOffRoute || match.mode === 'reverse') return null;
  return pattern.laterStops.find(({ progressM }) => progressM >= journey.passedM)?.stop ?? null;
}

function getStopsLeft(pattern: PlanPattern, { phase, journey }: RideState): number {
  if (phase === 'arrived' || journey.hasMissedStop) return 0;
  return phase === 'alight' || journey.ringBellMs !== null ? 1 : countStopsLeft(pattern, journey.passedM);
}

export function getRideStatus(plan: RidePlan, state: RideState, nowMs: number): RideStatus {
  const { phase, journey, outcome } = state;
  const { lastFix } = state.signal;
  const pattern = getPattern(plan, state.match.patternIndex);
  const instructionKind = getInstructionKind(state, nowMs);
  return {
    instructionKind,
    phase,
    isSignalWeak: outcome === null && isSignalWeak(state, nowMs),
    distanceToBoardStopM:
      lastFix && !isAboard(state) ? Math.round(getDistanceM(lastFix, pattern.boardStop.stop)) : null,
    stopsLeft: getStopsLeft(pattern, state),
    stopCount: pattern.intermediateStops.length + 1,
    nextStop: findNextStop(pattern, state),
    checkpointId: instructionKind === 'checkpoint' ? (journey.checkpointCard?.checkpointId ?? null) : null,
    hasSkippedBell: phase === 'alight' && journey.ringBellMs === null,
    canUndoBoarding: canUndoBoarding(state, nowMs),
    outcome,
  };
}
