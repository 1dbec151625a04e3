import { BOARDING } from '../../constants/rideThresholds';
import type { PlanPattern, RidePlan, RideState } from '../../types/rideEngine';

export function getPattern(plan: RidePlan, patternIndex: number): PlanPattern {
  const pattern = plan.patterns[patternIndex];
  if (!pattern) {
    throw new RangeError(`patternIndex ${patternIndex} is outside a plan of ${plan.patterns.length}.`);
  }
  return pattern;
}

/** The stops between `passedM` and the rider's stop. */
export function getStopsAhead(pattern: PlanPattern, passedM: number): PlanPattern['intermediateStops'] {
  return pattern.intermediateStops.filter(({ progressM }) => progressM >= passedM);
}

/** Includes the rider's stop, so it is at least 1. */
export function countStopsLeft(pattern: PlanPattern, passedM: number): number {
  return getStopsAhead(pattern, passedM).length + 1;
}

export function isAboard({ phase }: RideState): boolean {
  return phase !== 'walkingToStop' && phase !== 'waiting';
}

/** Aboard, and not yet told to get off. */
export function isEnRoute({ phase, journey }: RideState): boolean {
  return (phase === 'onBoard' || phase === 'approaching') && !journey.hasMissedStop;
}

export function isSignalWeak({ signal, startedMs }: RideState, nowMs: number): boolean {
  const { lastFix, lastInaccurateFixMs, timeoutMs } = signal;
  const isInaccurate = lastInaccurateFixMs !== null && (!lastFix || lastInaccurateFixMs > lastFix.timeMs);
  return isInaccurate || nowMs - Math.max(startedMs, lastFix?.timeMs ?? startedMs) > timeoutMs;
}

export function canUndoBoarding(state: RideState, nowMs: number): boolean {
  const { departedMs, isWrongBus } = state.journey;
  const isRecent = departedMs === null || nowMs - departedMs <= BOARDING.undoMs;
  return state.outcome === null && isEnRoute(state) && (isRecent || isWrongBus);
}
