import { ABANDONED_AFTER_MS } from '../../constants/rideTiming';
import type { ActiveRide, RideProgress } from '../../repositories/activeRideRepository';
import type { RideEvent, RideEventData, RideLog, SavedTrip } from '../../types/records';
import type { RideAlert, RideInput, RideStatus } from '../../types/ride';
import type { RidePlan } from '../../types/rideEngine';
import { createRideState } from '../RideEngine/createRideState';
import { getRideStatus } from '../RideEngine/getRideStatus';
import { reduceRide } from '../RideEngine/reduceRide';

export function createRideEvent(event: RideEventData, timeMs: number): RideEvent {
  return { ...event, at: new Date(timeMs).toISOString() };
}

export function createRideProgress(plan: RidePlan, nowMs: number): RideProgress {
  return {
    engineState: createRideState(plan, nowMs),
    events: [createRideEvent({ type: 'stateChange', detail: 'walkingToStop' }, nowMs)],
    announcedKeys: [],
    reachedStopAtMs: null,
    vehicleTripRef: null,
    lastAdvanceMs: nowMs,
    endedAtMs: null,
    isClosed: false,
  };
}

function listAlertEvents(alert: RideAlert, trip: SavedTrip): RideEventData[] {
  switch (alert.kind) {
    case 'checkpoint':
      return trip.checkpoints
        .filter(({ id }) => id === alert.checkpointId)
        .map(({ side }) => ({ type: 'checkpoint', detail: side }));
    case 'bellWarning':
    case 'ringBell':
      return [{ type: 'bellAlert', detail: alert.kind }];
    case 'wrongBus':
    case 'rejoined':
      return [{ type: 'offRoute', detail: alert.kind }];
    case 'missedStop':
      return [{ type: 'stateChange', detail: alert.kind }];
    default:
      return [];
  }
}

function getReachedStopAtMs(previousMs: number | null, status: RideStatus, timeMs: number): number | null {
  if (status.phase === 'walkingToStop') return null;
  return previousMs ?? timeMs;
}

/** Passes one input to the engine and records what the log and the bus wait need to know of it. */
export function reduceProgress(
  { setup, progress }: ActiveRide,
  input: RideInput,
  clockMs: number,
): { progress: RideProgress; alerts: RideAlert[] } {
  const timeMs = input.type === 'fix' ? input.fix.timeMs : input.timeMs;
  const before = getRideStatus(setup.plan, progress.engineState, timeMs);
  const { state, alerts } = reduceRide(setup.plan, progress.engineState, input);
  const after = getRideStatus(setup.plan, state, timeMs);

  const hasPhaseChanged = after.phase !== before.phase;
  const events = alerts.flatMap((alert) => listAlertEvents(alert, setup.trip));
  if (hasPhaseChanged) events.unshift({ type: 'stateChange', detail: after.phase });
  const hasAdvanced = hasPhaseChanged || after.stopsLeft < before.stopsLeft;

  return {
    alerts,
    progress: {
      ...progress,
      engineState: state,
      events: [...progress.events, ...events.map((event) => createRideEvent(event, timeMs))],
      reachedStopAtMs: getReachedStopAtMs(progress.reachedStopAtMs, after, timeMs),
      lastAdvanceMs: hasAdvanced ? clockMs : progress.lastAdvanceMs,
      endedAtMs: progress.endedAtMs ?? (after.outcome ? timeMs : null),
    },
  };
}

export function isRideAbandoned({ progress }: ActiveRide, clockMs: number): boolean {
  return clockMs - progress.lastAdvanceMs >= ABANDONED_AFTER_MS;
}

/** An abandoned ride ends at its last sign of activity, so that the log does not count the idle hours. */
export function markRideClosed(ride: ActiveRide, clockMs: number): ActiveRide {
  const { lastAdvanceMs, events } = ride.progress;
  const lastActivityMs = Math.max(lastAdvanceMs, ...events.map(({ at }) => Date.parse(at)));
  const timeMs = isRideAbandoned(ride, clockMs) ? lastActivityMs : Math.max(clockMs, lastActivityMs);
  const { progress } = reduceProgress(ride, { type: 'action', action: 'endTrip', timeMs }, clockMs);
  return { ...ride, progress: { ...progress, isClosed: true } };
}

export function createRideLog({ setup, progress }: ActiveRide, appVersion: string): RideLog {
  const endedAtMs = progress.endedAtMs ?? progress.lastAdvanceMs;
  return {
    id: setup.id,
    tripId: setup.trip.id,
    tripName: setup.trip.name,
    startedAt: new Date(setup.startedAtMs).toISOString(),
    endedAt: new Date(endedAtMs).toISOString(),
    outcome: getRideStatus(setup.plan, progress.engineState, endedAtMs).outcome ?? 'ended',
    warnStops: setup.warnStops,
    appVersion,
    hasConsent: setup.hasConsent,
    events: progress.events,
  };
}
