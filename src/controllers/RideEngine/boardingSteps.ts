import { BOARDING, SPEED, WALKING } from '../../constants/rideThresholds';
import { getDistanceM } from '../../utils/geo';
import { SECOND_MS } from '../../utils/time';
import { createJourney } from './createRideState';
import { getPassedM } from './getPassedM';
import { isAboard, isEnRoute } from './rideQueries';
import { type Observation, raiseAlert, type RideUpdate } from './rideUpdate';

export function startWaiting(update: RideUpdate): void {
  update.state.phase = 'waiting';
  update.state.hasWaited = true;
  raiseAlert(update, 'atStop');
}

export function boardBus(update: RideUpdate): void {
  update.state.phase = 'onBoard';
  update.state.declinedVehicleMs = null;
  raiseAlert(update, 'boarded');
}

/** "I am not on the bus". A vehicle that has already moved must not count as the bus again. */
export function undoBoarding({ state, timeMs }: RideUpdate): void {
  if (state.journey.departedMs !== null || state.journey.isWrongBus) {
    state.declinedVehicleMs = timeMs;
    state.hasWaited = false;
    state.seenAtStopMs = null;
  }
  state.phase = state.hasWaited ? 'waiting' : 'walkingToStop';
  state.journey = createJourney();
}

export function expireDeclinedVehicle({ state, timeMs }: RideUpdate, observation: Observation): void {
  if (state.declinedVehicleMs === null) return;
  if (observation.isVehicleSpeed) state.declinedVehicleMs = Math.max(state.declinedVehicleMs, timeMs);
  const elapsedMs = timeMs - state.declinedVehicleMs;
  if (elapsedMs > BOARDING.declineMs || (observation.isAtBoardStop && elapsedMs > 0)) {
    state.declinedVehicleMs = null;
  }
}

/** A car that passed the stop and turned around, or a wrong bus, has brought the rider back. */
export function detectReturnToStop({ state }: RideUpdate, observation: Observation): void {
  const { journey, match } = state;
  if (!isEnRoute(state) || (journey.departedMs === null && !journey.isWrongBus)) return;
  const { boardStopDistanceM, isAtBoardStop, isSlow, pattern } = observation;
  journey.maxBoardStopDistanceM = Math.max(journey.maxBoardStopDistanceM, boardStopDistanceM);
  const isLaterPass =
    match.mode === 'forward' && match.progressM > pattern.boardStop.progressM + BOARDING.distanceM;
  if (isAtBoardStop && isSlow && !isLaterPass && journey.maxBoardStopDistanceM > BOARDING.returnDistanceM) {
    state.phase = 'walkingToStop';
    state.journey = createJourney();
  }
}

export function detectStopArrival(update: RideUpdate, { isAtBoardStop }: Observation): void {
  if (!isAtBoardStop) return;
  update.state.seenAtStopMs = update.timeMs;
  if (update.state.phase === 'walkingToStop') startWaiting(update);
}

/** The rider has said that this is the bus, so it only has to leave the stop. */
function hasConfirmedBusLeft({ state }: RideUpdate, observation: Observation): boolean {
  const { fix, previousFix, pattern } = observation;
  const isMoving = Math.max(fix.speedMps ?? 0, previousFix?.speedMps ?? 0) >= SPEED.slowMps;
  return isMoving && getPassedM(state.match.progressM, observation) > pattern.boardStop.progressM;
}

function hasUnconfirmedBusLeft({ state }: RideUpdate, observation: Observation): boolean {
  const { fix, pattern, isVehicleSpeed } = observation;
  const boardM = pattern.boardStop.progressM;
  const shortLegM = pattern.alightStop.progressM - boardM - BOARDING.shortLegLeadM;
  const distanceM = Math.min(BOARDING.distanceM, Math.max(BOARDING.minDistanceM + fix.accuracyM, shortLegM));
  return isVehicleSpeed && state.match.progressM > boardM + distanceM;
}

/**
 * On a short leg, a gap can hide all of the driving: the rider is then farther along the route than a walk
 * explains. The previous fix must agree, which rules out a jump.
 */
function hasBusLeftDuringGap({ state }: RideUpdate, observation: Observation): boolean {
  const { previousFix, previousMatch, pattern } = observation;
  if (state.seenAtStopMs === null || !previousFix || previousMatch.mode !== 'forward') return false;
  const { progressM: boardM, stop } = pattern.boardStop;
  if (Math.min(previousMatch.progressM, state.match.progressM) < boardM + BOARDING.distanceM) return false;
  const minTravelM = getDistanceM(stop, previousFix) - BOARDING.atStopRadiusM - 2 * previousFix.accuracyM;
  const elapsedMs = Math.max(BOARDING.minGapMs, previousFix.timeMs - state.seenAtStopMs);
  return minTravelM > (WALKING.maxSpeedMps * elapsedMs) / SECOND_MS;
}

/** A rider who was never seen at the stop may be in a car on the way there. */
function isLeavingBoardStop({ state }: RideUpdate, observation: Observation): boolean {
  if (state.seenAtStopMs !== null) return true;
  const { previousFix, pattern, boardStopDistanceM } = observation;
  if (state.match.progressM > pattern.alightStop.progressM) return false;
  if (isAboard(state)) return true;
  return previousFix !== null && boardStopDistanceM > getDistanceM(previousFix, pattern.boardStop.stop);
}

/** No stop is counted, and no bell announced, before the bus has left the boarding stop. */
export function detectDeparture(update: RideUpdate, observation: Observation): void {
  const { state } = update;
  if (state.journey.departedMs !== null || state.declinedVehicleMs !== null) return;
  if (state.match.mode !== 'forward') return;
  const hasBusLeft = isAboard(state) ? hasConfirmedBusLeft : hasUnconfirmedBusLeft;
  const isSeenLeaving = hasBusLeft(update, observation) && isLeavingBoardStop(update, observation);
  if (!isSeenLeaving && !hasBusLeftDuringGap(update, observation)) return;
  state.journey.departedMs = update.timeMs;
  if (!isAboard(state)) boardBus(update);
}
