import { useEffect, useMemo, useState } from 'react';

import { findCurrentFix, getLocationProblem } from '../../controllers/Location/locationAccess';
import type { Coordinate } from '../../types/geo';
import type { AppServices } from '../../types/services';
import type { Schedule, Stop } from '../../types/transit';
import { runWithFallback } from '../../utils/async';
import { SECOND_MS } from '../../utils/time';
import { useContainer } from '../useContainer';

const MAX_STOP_COUNT = 30;
const NEARBY_RADIUS_M = 800;
const FIX_TIMEOUT_MS = 10 * SECOND_MS;

export function listStopsAround(schedule: Schedule, position: Coordinate): Stop[] {
  return schedule
    .getNearbyStops(position, NEARBY_RADIUS_M)
    .slice(0, MAX_STOP_COUNT)
    .map(({ stop }) => stop);
}

// Access is checked first, because the caregiver has not asked for a system prompt.
async function findPermittedFix(services: AppServices) {
  const problem = getLocationProblem(await services.locationSource.getAccess());
  return problem ? null : findCurrentFix(services, FIX_TIMEOUT_MS);
}

/** The stops that match `query`, or for a blank query those near `originStop` or else near the phone. */
export function useStopSuggestions(query: string, originStop: Stop | null) {
  const { services } = useContainer();
  const [location, setLocation] = useState<{ position: Coordinate | null } | null>(null);
  const needsLocation = originStop === null;

  useEffect(() => {
    if (!needsLocation) return;
    void runWithFallback(() => findPermittedFix(services), null).then((position) =>
      setLocation({ position }),
    );
  }, [needsLocation, services]);

  const isSearching = query.trim() !== '';
  const phonePosition = location?.position ?? undefined;
  const origin = originStop ?? phonePosition;
  const stops = useMemo(() => {
    if (isSearching) return services.schedule.searchStops(query, MAX_STOP_COUNT);
    return origin ? listStopsAround(services.schedule, origin) : [];
  }, [isSearching, origin, query, services]);

  return { stops, isSearching, phonePosition, isLocating: needsLocation && location === null };
}
