import { TRACKING, WRONG_BUS } from '../../constants/rideThresholds';
import { isAboard } from './rideQueries';
import { type Observation, raiseAlert, type RideUpdate } from './rideUpdate';

function measureOffRouteTime({ state: { journey }, timeMs }: RideUpdate, observation: Observation): void {
  const { offsetM, isVehicleSpeed } = observation;
  journey.hasDrivenOffRoute = offsetM > TRACKING.radiusM && (journey.hasDrivenOffRoute || isVehicleSpeed);
  const isOffRoute = offsetM > WRONG_BUS.offRouteDistanceM && journey.hasDrivenOffRoute;
  journey.offRouteSinceMs = isOffRoute ? (journey.offRouteSinceMs ?? timeMs) : null;
}

function isTravelingInReverse({ state: { match } }: RideUpdate, observation: Observation): boolean {
  const behindStopM = observation.pattern.boardStop.progressM - match.progressM;
  return (
    match.mode === 'reverse' &&
    observation.isVehicleSpeed &&
    Math.min(behindStopM, match.travelM) > WRONG_BUS.reverseDistanceM
  );
}

/** Also applies to a rider who was waiting, since a wrong bus never satisfies the boarding rule. */
export function detectWrongBus(update: RideUpdate, observation: Observation): void {
  const { state, timeMs } = update;
  const { journey } = state;
  const canBeOnBus = isAboard(state) || state.seenAtStopMs !== null;
  if (!canBeOnBus) return;
  measureOffRouteTime(update, observation);
  if (journey.isWrongBus || journey.hasMissedStop || state.phase === 'arrived') return;
  const offRouteMs = timeMs - (journey.offRouteSinceMs ?? timeMs);
  if (offRouteMs < WRONG_BUS.offRouteDurationMs && !isTravelingInReverse(update, observation)) return;
  journey.isWrongBus = true;
  if (!isAboard(state)) state.phase = 'onBoard';
  raiseAlert(update, 'wrongBus');
}

export function detectRejoin(update: RideUpdate, { isVehicleSpeed, pattern }: Observation): void {
  const { journey, match } = update.state;
  const isFollowingRoute = match.mode === 'forward' && match.travelM >= TRACKING.stepM && isVehicleSpeed;
  if (!journey.isWrongBus || !isFollowingRoute || match.progressM < pattern.boardStop.progressM) return;
  journey.isWrongBus = false;
  raiseAlert(update, 'rejoined');
}
