import type { Clock } from '../../types/services';
import type { Schedule, TransitFeed } from '../../types/transit';
import { MINUTE_MS } from '../../utils/time';

/** The production feed: timetable times only, with no vehicle positions. */
export function createScheduleFeed(schedule: Schedule, clock: Clock): TransitFeed {
  return {
    getNearbyStops: async (lat, lon, radiusM) => schedule.getNearbyStops({ lat, lon }, radiusM),
    async getDepartures(stopId, minutes) {
      const startMs = clock.getNowMs();
      return schedule.getDepartures(stopId, { startMs, endMs: startMs + minutes * MINUTE_MS });
    },
    getRoutesAtStop: async (stopId) => schedule.getRoutesAtStop(stopId),
    getVehicleStatus: async () => null,
  };
}
