import { useState, useSyncExternalStore } from 'react';

import { DEPARTURE_REFRESH_INTERVAL_MS } from '../../constants/rideTiming';
import { loadFeedSnapshot, type FeedSnapshot } from '../../controllers/Stops/departureBoard';
import { useContainer } from '../useContainer';
import { usePolling } from './usePolling';

/** The feed's latest departures at the stops, or null before its first answer. */
export function useFeedSnapshot(stopIds: string[]): FeedSnapshot | null {
  const { services } = useContainer();
  const isOnline = useSyncExternalStore(services.network.subscribeToChanges, services.network.isOnline);
  const [snapshot, setSnapshot] = useState<FeedSnapshot | null>(null);

  usePolling({
    intervalMs: DEPARTURE_REFRESH_INTERVAL_MS,
    restartKey: JSON.stringify([isOnline, [...stopIds].sort()]),
    load: () => loadFeedSnapshot(services, stopIds),
    onResult: setSnapshot,
  });

  return snapshot;
}
