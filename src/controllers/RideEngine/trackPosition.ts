import { BOARDING, SPEED, TRACKING, WRONG_BUS } from '../../constants/rideThresholds';
import type { Fix } from '../../types/geo';
import type { Candidate, RidePlan, RideState } from '../../types/rideEngine';
import { getDistanceM } from '../../utils/geo';
import { SECOND_MS } from '../../utils/time';
import { advanceCandidates } from './advanceCandidates';
import { findProjections } from './polyline';
import { getPattern } from './rideQueries';
import type { Observation, RideUpdate } from './rideUpdate';
import { selectMatch } from './selectMatch';

/** A bus leaves the boarding stop on any of the patterns, in either direction. */
function createTracker(plan: RidePlan): NonNullable<RideState['tracker']> {
  const { lat, lon } = getPattern(plan, 0).boardStop.stop;
  const candidates = plan.patterns.flatMap(({ boardStop: { progressM } }, patternIndex) =>
    (['forward', 'reverse'] as const).map((mode) => ({ patternIndex, mode, progressM, travelM: 0, cost: 0 })),
  );
  return { origin: { lat, lon }, candidates };
}

/** Makes costs relative to the best. Each pattern keeps its off-route candidate, from which it can recover. */
function pruneCandidates(candidates: Candidate[]): Candidate[] {
  const minCost = Math.min(...candidates.map(({ cost }) => cost));
  return candidates
    .filter(({ mode, cost }) => mode === 'offRoute' || cost - minCost < TRACKING.maxCost)
    .map((candidate) => ({ ...candidate, cost: Math.min(TRACKING.maxCost, candidate.cost - minCost) }));
}

/** Matches an accepted fix to the route, and updates `state.tracker` and `state.match`. */
export function trackPosition({ plan, state }: RideUpdate, fix: Fix, previousFix: Fix | null): Observation {
  const boardStopDistanceM = getDistanceM(fix, getPattern(plan, 0).boardStop.stop);
  const isVehicleSpeed = fix.speedMps !== null && fix.speedMps > SPEED.vehicleMps;
  const isAtBoardStop = boardStopDistanceM <= BOARDING.atStopRadiusM && !isVehicleSpeed;
  if (isAtBoardStop && state.journey.departedMs === null) state.tracker = null;

  const tracker = state.tracker ?? createTracker(plan);
  const distanceM = getDistanceM(tracker.origin, fix);
  let elapsedS = previousFix && (fix.timeMs - previousFix.timeMs) / SECOND_MS;
  if (!state.tracker) elapsedS = distanceM <= TRACKING.startRadiusM ? 0 : null;
  const movement = { distanceM, elapsedS, accuracyM: fix.accuracyM };

  let offsetM = Infinity;
  const candidates = pruneCandidates(
    plan.patterns.flatMap((pattern, index) => {
      const projections = findProjections(pattern.polyline, fix, WRONG_BUS.offRouteDistanceM);
      offsetM = Math.min(offsetM, ...projections.map((projection) => projection.offsetM));
      const ownCandidates = tracker.candidates.filter(({ patternIndex }) => patternIndex === index);
      return advanceCandidates(ownCandidates, projections, movement, pattern);
    }),
  );
  // A shorter step is matched but not stored, so that noise at a standstill does not add up.
  state.tracker =
    distanceM >= TRACKING.stepM ? { origin: { lat: fix.lat, lon: fix.lon }, candidates } : tracker;

  const previousMatch = state.match;
  state.match = selectMatch(plan, candidates, previousMatch.patternIndex, fix);
  return {
    fix,
    previousFix,
    previousMatch,
    pattern: getPattern(plan, state.match.patternIndex),
    offsetM,
    boardStopDistanceM,
    isAtBoardStop,
    isVehicleSpeed,
    isSlow: fix.speedMps !== null && fix.speedMps < SPEED.slowMps,
  };
}
