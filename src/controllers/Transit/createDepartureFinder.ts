import type { AssetPattern, AssetTimetable, ScheduleAsset } from '../../types/scheduleAsset';
import type { Departure, TimeRange } from '../../types/transit';
import { DAY_MS, SECOND_MS } from '../../utils/time';
import { findLowerBound, getItem, getOrCreate } from './collections';
import { formatIsoDate, getServiceDayStartMs, isServiceActive } from './serviceCalendar';
import { createTripRef } from './tripRef';

type ServiceDay = { date: string; startMs: number; activeServices: boolean[] };

type Match = {
  timeMs: number;
  pattern: AssetPattern;
  stopIndex: number;
  tripId: string;
  serviceDate: string;
};

/** A search in progress. `endMs` shrinks once `matches` holds `limit` entries. */
type Search = TimeRange & { limit: number; matches: Match[] };

function insertMatch(search: Search, match: Match): void {
  const { matches, limit } = search;
  let index = matches.length;
  while (index > 0 && getItem(matches, index - 1).timeMs > match.timeMs) index--;
  matches.splice(index, 0, match);
  if (matches.length > limit) matches.pop();
  if (matches.length === limit) search.endMs = getItem(matches, limit - 1).timeMs;
}

function searchTimetable(
  search: Search,
  serviceDay: ServiceDay,
  pattern: AssetPattern,
  { tripIds, startsS, offsetIndexes }: AssetTimetable,
  stopIndex: number,
): void {
  const { offsetsS } = pattern;
  // This is the app's hottest loop, so it avoids a `getItem` call per lookup.
  const getTimeS = (tripIndex: number) =>
    (startsS[tripIndex] ?? NaN) + (offsetsS[(offsetIndexes[tripIndex] ?? NaN) + stopIndex] ?? NaN);

  const startS = (search.startMs - serviceDay.startMs) / SECOND_MS;
  if (getTimeS(tripIds.length - 1) < startS) return;
  const firstTripIndex = findLowerBound(tripIds.length, (tripIndex) => getTimeS(tripIndex) < startS);
  for (let tripIndex = firstTripIndex; tripIndex < tripIds.length; tripIndex++) {
    const timeMs = serviceDay.startMs + getTimeS(tripIndex) * SECOND_MS;
    if (timeMs >= search.endMs) return;
    const tripId = getItem(tripIds, tripIndex);
    insertMatch(search, { timeMs, pattern, stopIndex, tripId, serviceDate: serviceDay.date });
  }
}

/**
 * Returns a function that finds the first `limit` departures from `range.startMs` up to, but not including,
 * `range.endMs`. `visits` holds flat pairs of a pattern index and a stop's index in that pattern.
 */
export function createDepartureFinder(asset: ScheduleAsset) {
  const serviceDays = new Map<number, ServiceDay>();

  function createServiceDay(day: number): ServiceDay {
    return {
      date: formatIsoDate(day),
      startMs: getServiceDayStartMs(asset.utcOffsets, day),
      activeServices: asset.services.map((service) => isServiceActive(service, day)),
    };
  }

  function searchServiceDay(search: Search, serviceDay: ServiceDay, visits: number[]): void {
    for (let index = 0; index < visits.length; index += 2) {
      const pattern = getItem(asset.patterns, getItem(visits, index));
      const stopIndex = getItem(visits, index + 1);
      if (pattern.noPickupIndexes.includes(stopIndex)) continue;
      for (const timetable of pattern.timetables) {
        if (serviceDay.activeServices[timetable.serviceIndex]) {
          searchTimetable(search, serviceDay, pattern, timetable, stopIndex);
        }
      }
    }
  }

  function createDeparture({ timeMs, pattern, stopIndex, tripId, serviceDate }: Match): Departure {
    const route = getItem(asset.routes, pattern.routeIndex);
    return {
      routeId: route.id,
      routeShortName: route.shortName,
      headsign: getItem(asset.headsigns, getItem(pattern.headsignIndexes, stopIndex)),
      tripRef: createTripRef(tripId, serviceDate),
      stopId: getItem(asset.stops.ids, getItem(pattern.stopIndexes, stopIndex)),
      scheduledAt: new Date(timeMs).toISOString(),
      isLive: false,
    };
  }

  return function findDepartures(visits: number[], range: TimeRange, limit = Infinity): Departure[] {
    const { validity } = asset.info;
    const startMs = Math.max(range.startMs, validity.startMs);
    const search: Search = { startMs, endMs: Math.min(range.endMs, validity.endMs), limit, matches: [] };
    if (limit < 1 || !(startMs < search.endMs)) return [];

    // Earlier service days can still have trips running, and a UTC day is at most one off the agency's.
    const earliestDayStartMs = startMs - asset.maxTimeS * SECOND_MS;
    for (let day = Math.floor(earliestDayStartMs / DAY_MS); ; day++) {
      const serviceDay = getOrCreate(serviceDays, day, createServiceDay);
      if (serviceDay.startMs >= search.endMs) return search.matches.map(createDeparture);
      if (serviceDay.startMs >= earliestDayStartMs) searchServiceDay(search, serviceDay, visits);
    }
  };
}
