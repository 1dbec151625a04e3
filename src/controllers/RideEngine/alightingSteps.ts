import { ALIGHTING, SPEED, TRACKING } from '../../constants/rideThresholds';
import { getDistanceM } from '../../utils/geo';
import { SECOND_MS } from '../../utils/time';
import { createPolyline, findProjections } from './polyline';
import { countStopsLeft, getPattern, getStopsAhead, isEnRoute, isSignalWeak } from './rideQueries';
import { type Observation, raiseAlert, type RideUpdate } from './rideUpdate';

/** Distance along the route to the rider's stop; negative past it. */
function getRemainingM({ state }: RideUpdate, { pattern }: Observation): number {
  return pattern.alightStop.progressM - state.match.progressM;
}

function getExcessErrorM({ fix }: Observation): number {
  return Math.max(0, fix.accuracyM - ALIGHTING.nominalAccuracyM);
}

/** True once the stop before the rider's is behind a bus that is on the route. */
function isOnLastSegment({ state }: RideUpdate, { pattern }: Observation): boolean {
  return state.match.mode === 'forward' && countStopsLeft(pattern, state.journey.passedM) === 1;
}

function announceGetOff(update: RideUpdate): void {
  update.state.phase = 'alight';
  raiseAlert(update, 'alight');
}

/** Tests the path between two fixes, since a bus can pass the stop and leave the shape between them. */
export function detectAlightStopReached({ state }: RideUpdate, observation: Observation): void {
  const { fix, previousFix, previousMatch, pattern } = observation;
  if (!previousFix || previousMatch.mode !== 'forward') return;
  const previousRemainingM = pattern.alightStop.progressM - previousMatch.progressM;
  if (previousRemainingM > getDistanceM(previousFix, fix) + ALIGHTING.arrivedRadiusM) return;
  const path = createPolyline([previousFix, fix]);
  if (findProjections(path, pattern.alightStop.stop, ALIGHTING.arrivedRadiusM).length > 0) {
    state.journey.hasReachedAlightStop = true;
  }
}

export function detectMissedStop(update: RideUpdate, observation: Observation): void {
  const { journey, match } = update.state;
  if (journey.hasMissedStop || observation.confirmedSpeedMps <= SPEED.vehicleMps) return;
  const alongRouteM = match.mode === 'forward' ? -getRemainingM(update, observation) : 0;
  // The shape ends at a terminus, and a bus can turn off it after any stop.
  const hasLeftStop = journey.hasReachedAlightStop && alongRouteM > -ALIGHTING.arrivedRadiusM;
  const straightLineM = hasLeftStop ? getDistanceM(observation.fix, observation.pattern.alightStop.stop) : 0;
  const pastStopM = Math.max(alongRouteM, straightLineM);
  if (pastStopM <= ALIGHTING.missedDistanceM + getExcessErrorM(observation)) return;
  journey.hasMissedStop = true;
  raiseAlert(update, 'missedStop');
}

export function detectApproach(update: RideUpdate, { pattern }: Observation): void {
  const { plan, state } = update;
  const stopsLeft = countStopsLeft(pattern, state.journey.passedM);
  if (state.phase !== 'onBoard' || !isEnRoute(state) || stopsLeft > plan.warnStops) return;
  state.phase = 'approaching';
  if (stopsLeft > 1) raiseAlert(update, 'bellWarning');
}

export function detectBell(update: RideUpdate, observation: Observation): void {
  const { state } = update;
  if (!isEnRoute(state) || state.journey.ringBellMs !== null || !isOnLastSegment(update, observation)) return;
  if (getRemainingM(update, observation) + getExcessErrorM(observation) < ALIGHTING.minBellDistanceM) return;
  state.journey.ringBellMs = update.timeMs;
  raiseAlert(update, 'ringBell');
}

function isApproachingAlightStop(update: RideUpdate, observation: Observation): boolean {
  if (update.state.match.mode !== 'forward') return false;
  const remainingM = getRemainingM(update, observation);
  // The previous stop can be closer to the rider's than the margin for passing it.
  if (!isOnLastSegment(update, observation) && remainingM > ALIGHTING.sameStopDistanceM) return false;
  const maxPastM = observation.isSlow ? ALIGHTING.missedDistanceM : ALIGHTING.arrivedRadiusM;
  return remainingM + getExcessErrorM(observation) <= ALIGHTING.getOffDistanceM && -remainingM <= maxPastM;
}

/** True if the bus, at its previous speed, has had time to cover the rest of the route since the previous fix. */
function couldHaveReachedAlightStop({ fix, previousFix, previousMatch, pattern }: Observation): boolean {
  if (!previousFix || previousMatch.mode !== 'forward') return false;
  const travelM = ((previousFix.speedMps ?? 0) * (fix.timeMs - previousFix.timeMs)) / SECOND_MS;
  return previousMatch.progressM + travelM >= pattern.alightStop.progressM;
}

/** A bus can reach the stop from a detour, or without the last loop of its shape. */
function isStandingAtAlightStop(update: RideUpdate, observation: Observation): boolean {
  const { fix, pattern, isSlow } = observation;
  const { match, journey, tracker } = update.state;
  if (!isSlow || getDistanceM(fix, pattern.alightStop.stop) > ALIGHTING.sameStopDistanceM) return false;
  // The tracker follows only a moving bus off the route, so after a jump its origin is far away.
  if (!tracker || getDistanceM(tracker.origin, fix) > TRACKING.nearOriginM) return false;
  if (match.mode === 'offRoute' && match.travelM > TRACKING.radiusM) return true;
  const isInLastLoop = getRemainingM(update, observation) <= ALIGHTING.maxLoopLengthM;
  if (journey.ringBellMs === null || !isInLastLoop) return false;
  // The whole loop can fall between two fixes.
  if (couldHaveReachedAlightStop(observation)) return true;
  // The bus could be waiting on its way into the loop, unless the fix is clear of that part of the shape.
  const projections = findProjections(pattern.polyline, fix, TRACKING.shapeErrorM + fix.accuracyM / 2);
  return projections.every(({ progressM }) => progressM > match.progressM + ALIGHTING.sameStopDistanceM);
}

export function detectGetOff(update: RideUpdate, observation: Observation): void {
  const { state, timeMs } = update;
  const { ringBellMs } = state.journey;
  if (!isEnRoute(state) || (ringBellMs !== null && timeMs - ringBellMs < ALIGHTING.minBellDurationMs)) return;
  if (isApproachingAlightStop(update, observation) || isStandingAtAlightStop(update, observation)) {
    announceGetOff(update);
  }
}

function isAtAlightStop(update: RideUpdate, observation: Observation): boolean {
  const distanceM = getDistanceM(observation.fix, observation.pattern.alightStop.stop);
  if (update.state.match.mode !== 'forward') return distanceM <= ALIGHTING.arrivedRadiusM;
  // On its way around a turning loop, a bus can wait within `arrivedRadiusM` in a straight line.
  const alongRouteM = Math.abs(getRemainingM(update, observation));
  return alongRouteM <= ALIGHTING.arrivedRadiusM || distanceM <= ALIGHTING.sameStopDistanceM;
}

export function detectArrival(update: RideUpdate, observation: Observation): void {
  const { state } = update;
  if (state.phase !== 'alight' || state.journey.hasMissedStop || !observation.isSlow) return;
  if (!isAtAlightStop(update, observation)) return;
  state.phase = 'arrived';
  state.journey.arrivedMs = update.timeMs;
  state.journey.hasReachedAlightStop = true;
  raiseAlert(update, 'arrived');
}

/** The report is ignored where fixes contradict it, or where it could mean an earlier visit to the stop. */
export function applyVehicleStatus(update: RideUpdate, stoppedAtStopId: string | null): void {
  const { plan, state, timeMs } = update;
  const { departedMs, isWrongBus, passedM, ringBellMs } = state.journey;
  const pattern = getPattern(plan, state.match.patternIndex);
  if (stoppedAtStopId !== pattern.alightStop.stop.id) return;
  if (!isEnRoute(state) || departedMs === null || isWrongBus) return;
  const hasEarlierVisit = getStopsAhead(pattern, passedM).some(({ stop }) => stop.id === stoppedAtStopId);
  if (ringBellMs !== null || (isSignalWeak(state, timeMs) && !hasEarlierVisit)) announceGetOff(update);
}
