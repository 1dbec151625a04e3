import { SIGNAL } from '../../constants/rideThresholds';
import type { Journey, RidePlan, RideState } from '../../types/rideEngine';
import { SECOND_MS } from '../../utils/time';
import { getPattern } from './rideQueries';

export function createJourney(): Journey {
  return {
    departedMs: null,
    maxBoardStopDistanceM: 0,
    passedM: 0,
    nextCheckpointIndex: 0,
    checkpointCard: null,
    ringBellMs: null,
    hasReachedAlightStop: false,
    arrivedMs: null,
    hasMissedStop: false,
    isWrongBus: false,
    hasDrivenOffRoute: false,
    offRouteSinceMs: null,
    walkOrigin: null,
  };
}

export function createRideState(plan: RidePlan, nowMs: number): RideState {
  const { progressM } = getPattern(plan, 0).boardStop;
  return {
    phase: 'walkingToStop',
    outcome: null,
    isOffBus: false,
    startedMs: nowMs,
    busDueMs: null,
    ticks: { lastMs: nowMs, resumedMs: nowMs },
    signal: {
      timeoutMs: SIGNAL.missedFixCount * plan.intervalS * SECOND_MS,
      lastFix: null,
      lastInaccurateFixMs: null,
      speedSamples: [],
      outliers: null,
    },
    tracker: null,
    match: { patternIndex: 0, mode: 'offRoute', progressM, travelM: 0, cost: 0 },
    hasWaited: false,
    seenAtStopMs: null,
    declinedVehicleMs: null,
    journey: createJourney(),
  };
}
