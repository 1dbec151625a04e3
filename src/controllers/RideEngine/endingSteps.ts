import { ALIGHTING, SIGNAL, TICKS, WALKING } from '../../constants/rideThresholds';
import type { RideState } from '../../types/rideEngine';
import { getDistanceM } from '../../utils/geo';
import { isSignalWeak } from './rideQueries';
import { type Observation, raiseAlert, type RideUpdate } from './rideUpdate';

export function wasToldToGetOff({ phase, journey }: RideState): boolean {
  return phase === 'alight' || phase === 'arrived' || journey.hasMissedStop;
}

export function leaveBus(update: RideUpdate): void {
  const { state } = update;
  state.isOffBus = true;
  state.outcome = state.journey.hasMissedStop ? 'missed' : 'arrived';
  if (state.outcome === 'arrived') state.phase = 'arrived';
  raiseAlert(update, 'offBus');
}

export function endTrip({ state }: RideUpdate): void {
  if (state.journey.hasMissedStop) state.outcome = 'missed';
  else state.outcome = state.phase === 'arrived' ? 'arrived' : 'ended';
}

/** Extends the run of fixes at walking speed. It can only start on the route, where a bus lets riders off. */
function measureWalk({ state }: RideUpdate, { fix, previousFix, offsetM }: Observation): void {
  const { journey, match } = state;
  if (!previousFix || fix.speedMps === null || fix.speedMps > WALKING.maxSpeedMps) {
    journey.walk = null;
  } else if (journey.walk) {
    const elapsedMs = fix.timeMs - previousFix.timeMs;
    const isWalking = fix.speedMps >= WALKING.minSpeedMps && elapsedMs <= SIGNAL.speedValidityMs;
    // Standing counts against the walk, so that speed noise during a layover does not add up.
    const durationMs = Math.max(0, journey.walk.durationMs + (isWalking ? elapsedMs : -elapsedMs));
    journey.walk = { ...journey.walk, durationMs };
  } else if (offsetM <= WALKING.offsetM + fix.accuracyM) {
    journey.walk = { origin: { lat: fix.lat, lon: fix.lon, progressM: match.progressM }, durationMs: 0 };
  }
}

/** A bus in a queue also moves at walking speed, but only forward along its route. */
export function detectWalkingAway(update: RideUpdate, observation: Observation): void {
  const { state } = update;
  if (!wasToldToGetOff(state) || state.journey.isWrongBus) return;
  measureWalk(update, observation);
  const { walk } = state.journey;
  const { fix, offsetM } = observation;
  if (!walk || walk.durationMs < WALKING.durationMs || getDistanceM(walk.origin, fix) < WALKING.distanceM)
    return;
  const hasLeftRoute = offsetM > WALKING.offsetM + fix.accuracyM;
  const hasTurnedBack = state.match.progressM < walk.origin.progressM - WALKING.distanceM;
  if (hasLeftRoute || hasTurnedBack) leaveBus(update);
}

/** Infinity unless the rider has arrived and may still be aboard. */
function getArrivalDeadlineMs({ journey: { arrivedMs, hasMissedStop }, outcome }: RideState): number {
  if (arrivedMs === null || hasMissedStop || outcome !== null) return Infinity;
  return arrivedMs + ALIGHTING.arrivedTimeoutMs;
}

/** The timeout waits while fresh fixes show the bus pulling away, which may yet be a missed stop. */
export function detectArrivalTimeout(update: RideUpdate): void {
  const { state, timeMs } = update;
  const speedMps = state.signal.lastFix?.speedMps ?? 0;
  const isPullingAway = speedMps > WALKING.maxSpeedMps && !isSignalWeak(state, timeMs);
  if (timeMs >= getArrivalDeadlineMs(state) && !isPullingAway) leaveBus(update);
}

/** The first ticks after a suspension can overtake queued fixes that show a missed stop. */
export function applyTick(update: RideUpdate): void {
  const { state, timeMs } = update;
  const { lastMs, resumedMs } = state.ticks;
  const wasPaused = timeMs - Math.max(lastMs, state.signal.lastFix?.timeMs ?? lastMs) > TICKS.pauseMs;
  // The timeout is postponed only once, so that it also fires when all ticks are far apart.
  const startsCatchUp = wasPaused && resumedMs < getArrivalDeadlineMs(state);
  state.ticks = { lastMs: timeMs, resumedMs: startsCatchUp ? timeMs : resumedMs };
  if (timeMs - state.ticks.resumedMs >= TICKS.catchUpMs) detectArrivalTimeout(update);
}
