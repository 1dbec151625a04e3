import { BOARDING, TRACKING } from '../../constants/rideThresholds';
import { getDistanceM } from '../../utils/geo';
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
    state.wasSeenAtStop = false;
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

/** A car that passed the stop and turned round, or a wrong bus, has brought the rider back. */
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
  update.state.wasSeenAtStop = true;
  if (update.state.phase === 'walkingToStop') startWaiting(update);
}

/** The rider has said that this is the bus, so it only has to leave the stop. */
function hasConfirmedBusLeft({ state }: RideUpdate, { fix, pattern, isSlow }: Observation): boolean {
  const isMoving = fix.speedMps !== null && !isSlow;
  return isMoving && getPassedM(state.match.progressM, fix) > pattern.boardStop.progressM;
}

function hasUnconfirmedBusLeft({ state }: RideUpdate, observation: Observation): boolean {
  const { fix, pattern, isVehicleSpeed } = observation;
  const boardM = pattern.boardStop.progressM;
  const shortLegM = pattern.alightStop.progressM - boardM - BOARDING.shortLegLeadM;
  const distanceM = Math.max(BOARDING.minDistanceM, Math.min(BOARDING.distanceM, shortLegM));
  return (
    isVehicleSpeed &&
    state.declinedVehicleMs === null &&
    state.match.progressM > boardM + distanceM &&
    getPassedM(state.match.progressM, fix) > boardM
  );
}

/** A rider who was never seen at the stop may be in a car on the way there. */
function isLeavingBoardStop({ state }: RideUpdate, observation: Observation): boolean {
  if (state.wasSeenAtStop) return true;
  const { previousFix, pattern, boardStopDistanceM } = observation;
  if (state.match.progressM > pattern.alightStop.progressM) return false;
  if (!previousFix) return isAboard(state) && boardStopDistanceM <= TRACKING.startRadiusM;
  return boardStopDistanceM > getDistanceM(previousFix, pattern.boardStop.stop);
}

/** No stop is counted, and no bell announced, before the bus has left the boarding stop. */
export function detectDeparture(update: RideUpdate, observation: Observation): void {
  const { state } = update;
  if (state.journey.departedMs !== null || state.match.mode !== 'forward') return;
  const hasBusLeft = isAboard(state) ? hasConfirmedBusLeft : hasUnconfirmedBusLeft;
  if (!hasBusLeft(update, observation) || !isLeavingBoardStop(update, observation)) return;
  state.journey.departedMs = update.timeMs;
  if (!isAboard(state)) boardBus(update);
}
