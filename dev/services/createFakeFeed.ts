import { createScheduleFeed } from '../../src/controllers/Transit/createScheduleFeed';
import type { Clock } from '../../src/types/services';
import type { Departure, Schedule, TransitFeed, VehicleStatus } from '../../src/types/transit';
import { MINUTE_MS, SECOND_MS } from '../../src/utils/time';
import { type DevStore, getSwitches } from '../state/devStore';

// Longer than the app's timeout for the feed.
const SLOW_RESPONSE_MS = 8 * SECOND_MS;
// A real feed predicts only the buses that are already on the road.
const PREDICTION_HORIZON_MS = 25 * MINUTE_MS;
const MAX_DELAY_MINUTES = 2;

/** Each bus has a constant delay, derived from its `tripRef`. */
function addPrediction(departure: Departure, nowMs: number): Departure {
  const scheduledMs = Date.parse(departure.scheduledAt);
  if (scheduledMs > nowMs + PREDICTION_HORIZON_MS) return departure;
  const checksum = [...departure.tripRef].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const delayMs = (checksum % (MAX_DELAY_MINUTES + 1)) * MINUTE_MS;
  return { ...departure, predictedAt: new Date(scheduledMs + delayMs).toISOString(), isLive: true };
}

function getExpectedTimeMs({ predictedAt, scheduledAt }: Departure): number {
  return Date.parse(predictedAt ?? scheduledAt);
}

export function createFakeFeed(
  store: DevStore,
  schedule: Schedule,
  clock: Clock,
  getVehicleStatus: () => VehicleStatus | null,
): TransitFeed {
  const scheduleFeed = createScheduleFeed(schedule, clock);
  const liveFeed: TransitFeed = {
    ...scheduleFeed,
    async getDepartures(stopId, minutes) {
      const nowMs = clock.getNowMs();
      const startMs = nowMs - MAX_DELAY_MINUTES * MINUTE_MS;
      return schedule
        .getDepartures(stopId, { startMs, endMs: nowMs + minutes * MINUTE_MS })
        .map((departure) => addPrediction(departure, nowMs))
        .filter((departure) => getExpectedTimeMs(departure) >= nowMs)
        .sort((first, second) => getExpectedTimeMs(first) - getExpectedTimeMs(second));
    },
    getVehicleStatus: async () => getVehicleStatus(),
  };

  async function connectToFeed(): Promise<TransitFeed> {
    const { feed, network } = getSwitches(store);
    if (feed === 'timetable') return scheduleFeed;
    if (network === 'offline') throw new Error('The network switch is set to offline.');
    if (feed === 'refusing') throw new Error('The feed switch is set to refusing.');
    if (feed === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    return liveFeed;
  }

  return {
    getNearbyStops: async (lat, lon, radiusM) => (await connectToFeed()).getNearbyStops(lat, lon, radiusM),
    getDepartures: async (stopId, minutes) => (await connectToFeed()).getDepartures(stopId, minutes),
    getRoutesAtStop: async (stopId) => (await connectToFeed()).getRoutesAtStop(stopId),
    getVehicleStatus: async (tripRef) => (await connectToFeed()).getVehicleStatus(tripRef),
  };
}
