import type { AppServices } from '../../types/services';
import type { Departure } from '../../types/transit';
import { applyTimeout, runWithFallback } from '../../utils/async';
import { SECOND_MS } from '../../utils/time';
import { createScheduleFeed } from './createScheduleFeed';
import { compareDepartures } from './formatTransit';

const FEED_TIMEOUT_MS = 5 * SECOND_MS;

/** Loads departures from the feed, or from the schedule when the phone is offline or the feed refuses or stalls. */
export async function loadDepartures(
  {
    schedule,
    transitFeed,
    network,
    clock,
  }: Pick<AppServices, 'schedule' | 'transitFeed' | 'network' | 'clock'>,
  stopId: string,
  minutes: number,
): Promise<{ departures: Departure[]; isLiveDataMissing: boolean }> {
  const feedDepartures = network.isOnline()
    ? await runWithFallback(
        () => applyTimeout(transitFeed.getDepartures(stopId, minutes), FEED_TIMEOUT_MS),
        null,
      )
    : null;
  const departures =
    feedDepartures ?? (await createScheduleFeed(schedule, clock).getDepartures(stopId, minutes));
  return { departures: [...departures].sort(compareDepartures), isLiveDataMissing: feedDepartures === null };
}
