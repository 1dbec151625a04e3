import { ALIGHTING, TICKS, WALKING } from '../../constants/rideThresholds';
import type { RideState } from '../../types/rideEngine';
import { getDistanceM } from '../../utils/geo';
import { SECOND_MS } from '../../utils/time';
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

/** Tests the distance as well as the speed, which is unknown on some phones and 0 after a jump. */
function isWithinWalkingSpeed({ fix, previousFix }: Observation): boolean {
  if (!previousFix || (fix.speedMps ?? 0) > WALKING.maxSpeedMps) return false;
  const elapsedMs = fix.timeMs - previousFix.timeMs;
  const maxDistanceM = (WALKING.maxSpeedMps * elapsedMs) / SECOND_MS + previousFix.accuracyM + fix.accuracyM;
  return elapsedMs <= WALKING.maxGapMs && getDistanceM(previousFix, fix) <= maxDistanceM;
}

/** A bus in a queue also moves at walking speed, but only forward along its route. */
export function detectWalkingAway(update: RideUpdate, observation: Observation): void {
  const { journey, match } = update.state;
  const { fix, offsetM } = observation;
  if (!wasToldToGetOff(update.state) || !isWithinWalkingSpeed(observation)) {
    journey.walkOrigin = null;
    return;
  }
  const origin = journey.walkOrigin ?? { ...fix, progressM: match.progressM };
  journey.walkOrigin = origin;
  if (getDistanceM(origin, fix) < WALKING.distanceM + fix.accuracyM) return;
  const isOffRoute = offsetM > WALKING.offsetM + fix.accuracyM;
  const hasTurnedBack = match.progressM < origin.progressM - WALKING.distanceM;
  if (fix.timeMs - origin.timeMs < WALKING.minDurationMs) journey.walkOrigin = null;
  else if (isOffRoute || hasTurnedBack) leaveBus(update);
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
