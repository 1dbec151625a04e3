import { SIGNAL } from '../../constants/rideThresholds';
import type { Fix } from '../../types/geo';
import type { RideAction, RideAlert, RideInput } from '../../types/ride';
import type { RidePlan, RideState } from '../../types/rideEngine';
import {
  applyVehicleStatus,
  detectAlightStopReached,
  detectApproach,
  detectArrival,
  detectBell,
  detectGetOff,
  detectMissedStop,
} from './alightingSteps';
import {
  boardBus,
  detectDeparture,
  detectReturnToStop,
  detectStopArrival,
  expireDeclinedVehicle,
  startWaiting,
  undoBoarding,
} from './boardingSteps';
import {
  applyTick,
  detectArrivalTimeout,
  detectWalkingAway,
  endTrip,
  leaveBus,
  wasToldToGetOff,
} from './endingSteps';
import { filterFix } from './filterFix';
import { advancePassedProgress, detectCheckpoints } from './progressSteps';
import { canUndoBoarding, isAboard } from './rideQueries';
import type { RideUpdate } from './rideUpdate';
import { trackPosition } from './trackPosition';
import { detectRejoin, detectWrongBus } from './wrongBusSteps';

// These run on every accepted fix, in order.
const VEHICLE_STEPS = [
  expireDeclinedVehicle,
  detectReturnToStop,
  detectStopArrival,
  detectRejoin,
  detectDeparture,
  detectWrongBus,
  advancePassedProgress,
];

// These follow once the right bus is under way. A missed stop comes before the alerts that it makes obsolete.
const JOURNEY_STEPS = [
  detectAlightStopReached,
  detectMissedStop,
  detectCheckpoints,
  detectApproach,
  detectBell,
  detectGetOff,
  detectArrival,
  detectWalkingAway,
];

function applyFix(update: RideUpdate, fix: Fix): void {
  const { state } = update;
  if (fix.timeMs < state.startedMs - SIGNAL.maxAgeAtStartMs) return;
  const { signal, accepted } = filterFix(state.signal, fix);
  state.signal = signal;
  if (accepted) {
    const observation = trackPosition(update, accepted);
    VEHICLE_STEPS.forEach((step) => step(update, observation));
    const isUnderway = state.journey.departedMs !== null && !state.journey.isWrongBus;
    if (isUnderway) JOURNEY_STEPS.forEach((step) => step(update, observation));
  }
  detectArrivalTimeout(update);
}

function applyAction(update: RideUpdate, action: RideAction): void {
  const { state, timeMs } = update;
  if (action === 'confirmAtStop' && state.phase === 'walkingToStop') startWaiting(update);
  else if (action === 'confirmOnBus' && !isAboard(state)) boardBus(update);
  else if (action === 'confirmNotOnBus' && canUndoBoarding(state, timeMs)) undoBoarding(update);
  else if (action === 'confirmOffBus' && wasToldToGetOff(state)) leaveBus(update);
  else if (action === 'endTrip') endTrip(update);
}

/** Pure: returns the next state and the alerts to raise. An ended ride ignores every input. */
export function reduceRide(
  plan: RidePlan,
  state: RideState,
  input: RideInput,
): { state: RideState; alerts: RideAlert[] } {
  const timeMs = input.type === 'fix' ? input.fix.timeMs : input.timeMs;
  if (state.outcome !== null || !Number.isFinite(timeMs)) return { state, alerts: [] };
  const update: RideUpdate = { plan, state: { ...state, journey: { ...state.journey } }, alerts: [], timeMs };
  switch (input.type) {
    case 'fix':
      applyFix(update, input.fix);
      break;
    case 'tick':
      applyTick(update);
      break;
    case 'action':
      applyAction(update, input.action);
      break;
    case 'vehicleStatus':
      applyVehicleStatus(update, input.stoppedAtStopId);
      break;
    case 'busDue':
      update.state.busDueMs = input.dueMs;
      break;
  }
  return { state: update.state, alerts: update.alerts };
}
