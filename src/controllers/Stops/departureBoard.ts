import { DEPARTURE_REFRESH_INTERVAL_MS, DEPARTURE_WINDOW_MS } from '../../constants/rideTiming';
import type { Departure, Schedule } from '../../types/transit';
import { MINUTE_MS } from '../../utils/time';
import { compareDepartures, getDepartureTimeMs } from '../Transit/formatTransit';
import { loadDepartures } from '../Transit/loadDepartures';
import { getDepartureKey } from '../Transit/tripRef';

const NEXT_DEPARTURE_COUNT = 3;
// After a missed refresh, a prediction is no longer live.
const SNAPSHOT_MAX_AGE_MS = 2 * DEPARTURE_REFRESH_INTERVAL_MS;

/** The feed's departures for `DEPARTURE_WINDOW_MS` from `requestedAtMs`. */
export type FeedSnapshot = {
  requestedAtMs: number;
  departuresByStopId: Map<string, Departure[]>;
  isLiveDataMissing: boolean;
};

export async function loadFeedSnapshot(
  services: Parameters<typeof loadDepartures>[0],
  stopIds: string[],
): Promise<FeedSnapshot> {
  const requestedAtMs = services.clock.getNowMs();
  const results = await Promise.all(
    stopIds.map(async (stopId) => ({
      stopId,
      ...(await loadDepartures(services, stopId, DEPARTURE_WINDOW_MS / MINUTE_MS)),
    })),
  );
  return {
    requestedAtMs,
    departuresByStopId: new Map(results.map(({ stopId, departures }) => [stopId, departures])),
    isLiveDataMissing: results.some(({ isLiveDataMissing }) => isLiveDataMissing),
  };
}

/** The departures of the coming window, then at least `NEXT_DEPARTURE_COUNT` more if the schedule has them. */
function listUpcomingDepartures(
  schedule: Schedule,
  snapshot: FeedSnapshot | null,
  stopId: string,
  nowMs: number,
): Departure[] {
  const isFresh = snapshot !== null && Math.abs(nowMs - snapshot.requestedAtMs) <= SNAPSHOT_MAX_AGE_MS;
  const feedDepartures = isFresh ? snapshot.departuresByStopId.get(stopId) : undefined;
  const endMs = (snapshot && feedDepartures ? snapshot.requestedAtMs : nowMs) + DEPARTURE_WINDOW_MS;

  // The schedule adds nothing inside the feed's window, where a missing bus has left early or is canceled.
  const windowDepartures = feedDepartures ?? schedule.getDepartures(stopId, { startMs: nowMs, endMs });
  const windowKeys = new Set(windowDepartures.map(getDepartureKey));
  const laterDepartures = schedule
    .getNextDepartures(stopId, endMs, NEXT_DEPARTURE_COUNT)
    .filter((departure) => !windowKeys.has(getDepartureKey(departure)));

  return [...windowDepartures, ...laterDepartures]
    .filter((departure) => getDepartureTimeMs(departure) >= nowMs)
    .sort(compareDepartures);
}

export function selectNextDepartures(
  schedule: Schedule,
  snapshot: FeedSnapshot | null,
  stopId: string,
  nowMs: number,
): Departure[] {
  return listUpcomingDepartures(schedule, snapshot, stopId, nowMs).slice(0, NEXT_DEPARTURE_COUNT);
}

/** The departures of the coming window or, when it has none, the next ones after it. */
export function selectBoardDepartures(
  schedule: Schedule,
  snapshot: FeedSnapshot | null,
  stopId: string,
  nowMs: number,
): { departures: Departure[]; isWindowEmpty: boolean } {
  const upcoming = listUpcomingDepartures(schedule, snapshot, stopId, nowMs);
  const inWindow = upcoming.filter(
    (departure) => getDepartureTimeMs(departure) < nowMs + DEPARTURE_WINDOW_MS,
  );
  const isWindowEmpty = inWindow.length === 0;
  return { departures: isWindowEmpty ? upcoming.slice(0, NEXT_DEPARTURE_COUNT) : inWindow, isWindowEmpty };
}
