import { BOARDING, SPEED, TRACKING, WRONG_BUS } from '../../constants/rideThresholds';
import type { Fix } from '../../types/geo';
import type { Candidate, RidePlan, RideState } from '../../types/rideEngine';
import { getDistanceM } from '../../utils/geo';
import { SECOND_MS } from '../../utils/time';
import { advanceCandidates, type Movement } from './advanceCandidates';
import { findProjections } from './polyline';
import { getPattern } from './rideQueries';
import type { AcceptedFix, Observation, RideUpdate } from './rideUpdate';
import { selectMatch } from './selectMatch';

type Tracker = NonNullable<RideState['tracker']>;

/** A bus leaves the boarding stop on any of the patterns, in either direction. */
function createTracker(plan: RidePlan, timeMs: number): Tracker {
  const { lat, lon } = getPattern(plan, 0).boardStop.stop;
  const candidates = plan.patterns.flatMap(({ boardStop: { progressM } }, patternIndex) =>
    (['forward', 'reverse'] as const).map((mode) => ({ patternIndex, mode, progressM, travelM: 0, cost: 0 })),
  );
  return { origin: { lat, lon }, timeMs, candidates };
}

/** Makes costs relative to the best. Each pattern keeps its off-route candidate, from which it can recover. */
function pruneCandidates(candidates: Candidate[]): Candidate[] {
  const minCost = Math.min(...candidates.map(({ cost }) => cost));
  return candidates
    .filter(({ mode, cost }) => mode === 'offRoute' || cost - minCost < TRACKING.maxCost)
    .map((candidate) => ({ ...candidate, cost: Math.min(TRACKING.maxCost, candidate.cost - minCost) }));
}

function measureMovement(tracker: Tracker, fix: Fix, previousFix: Fix | null): Movement {
  const distanceM = getDistanceM(tracker.origin, fix);
  const speedMps = Math.max(TRACKING.typicalSpeedMps, fix.speedMps ?? 0, previousFix?.speedMps ?? 0);
  const travelM = (speedMps * (fix.timeMs - tracker.timeMs)) / SECOND_MS;
  const isConnected = distanceM <= TRACKING.maxTravelRatio * travelM + TRACKING.nearOriginM;
  return { distanceM, estimatedTravelM: isConnected ? travelM : null, accuracyM: fix.accuracyM };
}

/** Matches an accepted fix to the route, and updates `state.tracker` and `state.match`. */
export function trackPosition({ plan, state }: RideUpdate, accepted: AcceptedFix): Observation {
  const { fix, previousFix } = accepted;
  const boardStopDistanceM = getDistanceM(fix, getPattern(plan, 0).boardStop.stop);
  const isVehicleSpeed = fix.speedMps !== null && fix.speedMps > SPEED.vehicleMps;
  const isAtBoardStop = boardStopDistanceM <= BOARDING.atStopRadiusM && !isVehicleSpeed;
  if (isAtBoardStop && state.journey.departedMs === null) state.tracker = null;

  const tracker = state.tracker ?? createTracker(plan, fix.timeMs);
  const movement = measureMovement(tracker, fix, previousFix);
  const results = plan.patterns.map((pattern, index) => {
    const projections = findProjections(pattern.polyline, fix, WRONG_BUS.offRouteDistanceM);
    const previous = tracker.candidates.filter(({ patternIndex }) => patternIndex === index);
    return { projections, candidates: advanceCandidates(previous, projections, movement, pattern) };
  });
  const candidates = pruneCandidates(results.flatMap((result) => result.candidates));
  const previousMatch = state.match;
  state.match = selectMatch(plan, candidates, previousMatch.patternIndex, accepted);

  if (movement.distanceM < TRACKING.stepM) {
    // A short step is matched but not stored, so that noise at a standstill does not add up.
    state.tracker = { ...tracker, timeMs: fix.timeMs };
  } else if (state.match.mode === 'offRoute' && !isVehicleSpeed) {
    // Nor is a step off the route without the speed of a bus, which may be a jump.
    state.tracker = tracker;
  } else {
    state.tracker = { origin: { lat: fix.lat, lon: fix.lon }, timeMs: fix.timeMs, candidates };
  }

  return {
    ...accepted,
    previousMatch,
    pattern: getPattern(plan, state.match.patternIndex),
    offsetM: Math.min(...results.flatMap(({ projections }) => projections.map(({ offsetM }) => offsetM))),
    boardStopDistanceM,
    isAtBoardStop,
    isVehicleSpeed,
    isSlow: fix.speedMps !== null && fix.speedMps < SPEED.slowMps,
  };
}
