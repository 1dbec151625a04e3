import {
  BOARDED_BUS_WINDOW_MS,
  BUS_DUE_MARGIN_MS,
  DEPARTURE_WINDOW_MS,
  LATE_BUS_LIMIT_MS,
  LONG_WAIT_MS,
} from '../../constants/rideTiming';
import type { Departure, Schedule, TripLeg } from '../../types/transit';
import { compareDepartures, getDepartureTimeMs } from '../Transit/formatTransit';
import { findLegPatterns, getLastLegDeparture, getLegDepartures } from '../Transit/tripLegs';
import { getDepartureKey } from '../Transit/tripRef';

/** Live departures by `getDepartureKey`. Null marks a bus that has left early or is canceled. */
export type Predictions = ReadonlyMap<string, Departure | null>;

/** The sign on the leg's most frequent pattern. It needs no valid timetable. */
export function getUsualHeadsign(schedule: Schedule, leg: TripLeg): string {
  const [legPattern] = findLegPatterns(schedule, leg);
  return legPattern?.pattern.stops[legPattern.boardIndex]?.headsign ?? '';
}

export function isLongWait(departure: Departure, nowMs: number): boolean {
  return getDepartureTimeMs(departure) - nowMs > LONG_WAIT_MS;
}

/** A bus within the hour counts, even if it belongs to the next service day. */
export function hasBusToday(
  schedule: Schedule,
  leg: TripLeg,
  nextDeparture: Departure | null,
  nowMs: number,
): boolean {
  if (!nextDeparture) return false;
  return !isLongWait(nextDeparture, nowMs) || getLastLegDeparture(schedule, leg, nowMs) !== null;
}

/** The leg's buses around the span from `startMs` to `endMs`, with predicted times where there are any. */
export function listExpectedDepartures(
  schedule: Schedule,
  leg: TripLeg,
  predictions: Predictions,
  startMs: number,
  endMs = startMs,
): Departure[] {
  const range = { startMs: startMs - DEPARTURE_WINDOW_MS, endMs: endMs + DEPARTURE_WINDOW_MS };
  return getLegDepartures(schedule, leg, range)
    .flatMap((departure) => {
      const prediction = predictions.get(getDepartureKey(departure));
      return prediction === null ? [] : (prediction ?? departure);
    })
    .sort(compareDepartures);
}

/**
 * A feed stops listing a bus once it has left, so earlier predictions are kept: without them, a bus that
 * left early would return at its scheduled time. A bus that was about to arrive stays, since the rider may
 * be boarding it.
 */
export function mergePredictions(
  previous: Predictions,
  expectedDepartures: Departure[],
  feedDepartures: Departure[],
  requestMs: number,
): Predictions {
  const predictions = new Map(previous);
  if (!feedDepartures.some(({ isLive }) => isLive)) return predictions;
  for (const departure of expectedDepartures) {
    const waitMs = getDepartureTimeMs(departure) - requestMs;
    const minWaitMs = departure.isLive ? 2 * BUS_DUE_MARGIN_MS : 0;
    if (waitMs > minWaitMs && waitMs < DEPARTURE_WINDOW_MS / 2)
      predictions.set(getDepartureKey(departure), null);
  }
  for (const departure of feedDepartures) predictions.set(getDepartureKey(departure), departure);
  return predictions;
}

/** A bus due before `readyAtMs`, when the rider reached the stop, has been missed and is not late. */
export function selectBus(
  departures: Departure[],
  readyAtMs: number,
  nowMs: number,
): { departure: Departure | null; hasSkippedLateBus: boolean } {
  const catchableDepartures = departures.filter((departure) => getDepartureTimeMs(departure) >= readyAtMs);
  const expectedDepartures = catchableDepartures.filter(
    (departure) => nowMs - getDepartureTimeMs(departure) < LATE_BUS_LIMIT_MS,
  );
  // On a frequent route, the bus that is due now replaces one that is late.
  const dueDepartures = expectedDepartures.filter(
    (departure) => getDepartureTimeMs(departure) - nowMs <= BUS_DUE_MARGIN_MS,
  );
  return {
    departure: dueDepartures.at(-1) ?? expectedDepartures[0] ?? null,
    hasSkippedLateBus: expectedDepartures.length < catchableDepartures.length,
  };
}

/** Null unless a live prediction leaves no doubt, because another bus's position would misdirect the rider. */
export function findBoardedBus(departures: Departure[], boardedAtMs: number): Departure | null {
  const getGapMs = (departure: Departure) => Math.abs(getDepartureTimeMs(departure) - boardedAtMs);
  const [bus, otherBus] = departures.filter(
    (departure) => getGapMs(departure) <= BOARDED_BUS_WINDOW_MS.clear,
  );
  return bus?.isLive && !otherBus && getGapMs(bus) <= BOARDED_BUS_WINDOW_MS.match ? bus : null;
}
