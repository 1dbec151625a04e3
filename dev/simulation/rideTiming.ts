import { ABANDONED_AFTER_MS } from '../../src/constants/rideTiming';
import { getDepartureTimeMs } from '../../src/controllers/Transit/formatTransit';
import type { RideView } from '../../src/types/rideControllers';
import { MINUTE_MS, SECOND_MS } from '../../src/utils/time';
import type { RideTiming } from '../state/devStore';

// The app closes a ride after a longer wait, so an unscheduled bus comes instead.
const MAX_WAIT_MS = ABANDONED_AFTER_MS - 30 * MINUTE_MS;
const UNSCHEDULED_BUS_WAIT_MS = 4 * MINUTE_MS;
// The walk, and then enough waiting to show both "Wait for bus" and "Get on bus".
const MIN_LEAD_MS = 160 * SECOND_MS;
// Live predictions arrive within this time of the start.
const WALK_DECISION_MS = 10 * SECOND_MS;

export function createRideTiming(nowMs: number): RideTiming {
  return { startMs: nowMs, dueMs: nowMs + UNSCHEDULED_BUS_WAIT_MS, manualBoardingMs: null };
}

/** Keeps the simulation in step with the bus that the app counts down to, and with the rider's buttons. */
export function adjustRideTiming(
  timing: RideTiming,
  { busWait, status }: RideView,
  departureMs: number,
  nowMs: number,
): RideTiming {
  if (!busWait) {
    const hasBoardedEarly = timing.manualBoardingMs === null && nowMs < departureMs;
    return hasBoardedEarly ? { ...timing, manualBoardingMs: nowMs } : timing;
  }

  const nextBusMs = busWait.departure ? getDepartureTimeMs(busWait.departure) : Infinity;
  const dueMs = nextBusMs - timing.startMs < MAX_WAIT_MS ? nextBusMs : timing.dueMs;
  const hasUndoneBoarding = timing.manualBoardingMs !== null;
  if (hasUndoneBoarding) {
    return { ...timing, dueMs: Math.max(dueMs, nowMs + MIN_LEAD_MS), manualBoardingMs: null };
  }

  const isWalking = status.phase === 'walkingToStop';
  const shouldSkipBus =
    isWalking && nowMs <= timing.startMs + WALK_DECISION_MS && dueMs < nowMs + MIN_LEAD_MS;
  if (shouldSkipBus) return { ...timing, startMs: Math.max(dueMs, timing.startMs) };

  // From its due time the simulated bus is committed, even if the app moves on to the next one.
  const isCommitted = !isWalking && nowMs >= Math.min(timing.dueMs, departureMs);
  return isCommitted ? timing : { ...timing, dueMs };
}
