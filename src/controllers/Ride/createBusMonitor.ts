import {
  DEPARTURE_REFRESH_INTERVAL_MS,
  DEPARTURE_WINDOW_MS,
  LATE_BUS_LIMIT_MS,
  VEHICLE_POLL_INTERVAL_MS,
  VEHICLE_STATUS_MAX_AGE_MS,
} from '../../constants/rideTiming';
import type { BusWait } from '../../types/rideControllers';
import type { AppServices } from '../../types/services';
import type { Departure, TripLeg, VehicleStatus } from '../../types/transit';
import { MINUTE_MS } from '../../utils/time';
import { getDepartureTimeMs } from '../Transit/formatTransit';
import { loadDepartures } from '../Transit/loadDepartures';
import { getScheduleValidity } from '../Transit/scheduleValidity';
import { findOtherBus, getNextLegDeparture } from '../Transit/tripLegs';
import {
  findBoardedBus,
  hasBusToday,
  listExpectedDepartures,
  mergePredictions,
  type Predictions,
  selectBus,
} from './busWait';
import { queryService } from './callService';

type BusListeners = {
  onDeparturesChange(): void;
  onVehicleStatus(tripRef: string, status: VehicleStatus): void;
};

const NO_PREDICTIONS: Predictions = new Map();

/** Follows the feed for one ride. It has no timer: ticks and fixes call the `...IfDue` methods. */
export function createBusMonitor(services: AppServices, leg: TripLeg, listeners: BusListeners) {
  const { schedule, network, transitFeed, clock } = services;
  let predictions = NO_PREDICTIONS;
  let hasFeedFailed = false;
  let lastRefreshMs = -Infinity;
  let lastPollMs = -Infinity;

  function listDepartures(startMs: number, endMs?: number): Departure[] {
    return listExpectedDepartures(
      schedule,
      leg,
      network.isOnline() ? predictions : NO_PREDICTIONS,
      startMs,
      endMs,
    );
  }

  async function refreshDepartures(nowMs: number): Promise<void> {
    lastRefreshMs = nowMs;
    const result = await loadDepartures(services, leg.boardStop.id, DEPARTURE_WINDOW_MS / MINUTE_MS);
    if (lastRefreshMs !== nowMs) return;
    hasFeedFailed = result.isLiveDataMissing;
    predictions = hasFeedFailed
      ? NO_PREDICTIONS
      : mergePredictions(predictions, listDepartures(nowMs), result.departures, nowMs);
    listeners.onDeparturesChange();
  }

  async function pollVehicle(tripRef: string, nowMs: number): Promise<void> {
    lastPollMs = nowMs;
    const status = await queryService(() => transitFeed.getVehicleStatus(tripRef), VEHICLE_STATUS_MAX_AGE_MS);
    // The timeout's timer pauses in the background, so the clock decides too.
    const isFresh = clock.getNowMs() - nowMs <= VEHICLE_STATUS_MAX_AGE_MS;
    if (status && isFresh) listeners.onVehicleStatus(tripRef, status);
  }

  function getBusWait(reachedStopAtMs: number | null, nowMs: number): BusWait {
    const isScheduleExpired = getScheduleValidity(schedule, nowMs) === 'expired';
    const readyAtMs = reachedStopAtMs ?? nowMs;
    const bus = selectBus(isScheduleExpired ? [] : listDepartures(readyAtMs, nowMs), readyAtMs, nowMs);
    const departure = bus.departure ?? getNextLegDeparture(schedule, leg, nowMs + DEPARTURE_WINDOW_MS);
    const waitMs = departure && Math.max(0, getDepartureTimeMs(departure) - nowMs);
    return {
      departure,
      minutesLeft: waitMs === null ? null : Math.floor(waitMs / MINUTE_MS),
      otherBus: findOtherBus(schedule, leg, {
        startMs: nowMs - LATE_BUS_LIMIT_MS,
        endMs: nowMs + DEPARTURE_WINDOW_MS,
      }),
      hasSkippedLateBus: bus.hasSkippedLateBus,
      isServiceOver: !isScheduleExpired && !hasBusToday(schedule, leg, departure, nowMs),
      isLiveDataMissing: hasFeedFailed || !network.isOnline(),
      isScheduleExpired,
    };
  }

  return {
    getBusWait,

    findBoardedTripRef: (boardedAtMs: number) =>
      findBoardedBus(listDepartures(boardedAtMs), boardedAtMs)?.tripRef ?? null,

    refreshDeparturesIfDue(nowMs: number): void {
      if (nowMs - lastRefreshMs >= DEPARTURE_REFRESH_INTERVAL_MS) void refreshDepartures(nowMs);
    },

    pollVehicleIfDue(tripRef: string, nowMs: number): void {
      const isDue = nowMs - lastPollMs >= VEHICLE_POLL_INTERVAL_MS;
      if (isDue && network.isOnline()) void pollVehicle(tripRef, nowMs);
    },
  };
}
