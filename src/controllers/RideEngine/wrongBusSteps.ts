import { TRACKING, WRONG_BUS } from '../../constants/rideThresholds';
import { isAboard } from './rideQueries';
import { type Observation, raiseAlert, type RideUpdate } from './rideUpdate';

function measureOffRouteTime({ state: { journey }, timeMs }: RideUpdate, observation: Observation): void {
  const { offsetM, isVehicleSpeed } = observation;
  journey.hasDrivenOffRoute = offsetM > TRACKING.radiusM && (journey.hasDrivenOffRoute || isVehicleSpeed);
  const isOffRoute = offsetM > WRONG_BUS.offRouteDistanceM && journey.hasDrivenOffRoute;
  journey.offRouteSinceMs = isOffRoute ? (journey.offRouteSinceMs ?? timeMs) : null;
}

function isTravellingInReverse({ state: { match } }: RideUpdate, observation: Observation): boolean {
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
  const canBeOnBus = isAboard(state) || state.wasSeenAtStop;
  if (!canBeOnBus || journey.isWrongBus || journey.hasMissedStop || state.phase === 'arrived') return;
  measureOffRouteTime(update, observation);
  const offRouteMs = timeMs - (journey.offRouteSinceMs ?? timeMs);
  if (offRouteMs < WRONG_BUS.offRouteDurationMs && !isTravellingInReverse(update, observation)) return;
  journey.isWrongBus = true;
  if (!isAboard(state)) state.phase = 'onBoard';
  raiseAlert(update, 'wrongBus');
}

export function detectRejoin(update: RideUpdate, { isSlow }: Observation): void {
  const { journey, match } = update.state;
  if (!journey.isWrongBus || match.mode !== 'forward' || isSlow) return;
  journey.isWrongBus = false;
  raiseAlert(update, 'rejoined');
}
