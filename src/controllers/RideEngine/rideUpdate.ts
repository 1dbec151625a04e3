import type { Fix } from '../../types/geo';
import type { RideAlert } from '../../types/ride';
import type { PlanPattern, RidePlan, RideState } from '../../types/rideEngine';

/** The result of one input while it is built. Steps assign to `state` and `state.journey`, which are copies. */
export type RideUpdate = { plan: RidePlan; state: RideState; alerts: RideAlert[]; timeMs: number };

export type AcceptedFix = {
  /** Its `speedMps` is the engine's estimate. */
  fix: Fix;
  /** Null for the first fix, and after a relocation. */
  previousFix: Fix | null;
  /** Reported by the phone, or sustained over two intervals. It lags, but a jump cannot raise it. */
  confirmedSpeedMps: number;
};

/** What an accepted fix says, once it is matched to the route. */
export type Observation = AcceptedFix & {
  previousMatch: RideState['match'];
  pattern: PlanPattern;
  /** From the nearest pattern's shape. Infinity beyond the wrong-bus distance. */
  offsetM: number;
  boardStopDistanceM: number;
  isAtBoardStop: boolean;
  /** Both are false while the speed is unknown. */
  isVehicleSpeed: boolean;
  isSlow: boolean;
};

export function raiseAlert(update: RideUpdate, kind: Exclude<RideAlert['kind'], 'checkpoint'>): void {
  update.alerts.push({ kind, timeMs: update.timeMs });
}
