import { useState } from 'react';

import type { SavedTrip } from '../../types/records';
import { useAppNavigation } from '../useAppNavigation';
import { useContainer } from '../useContainer';
import { useStartRide } from './useStartRide';

/** Go starts the ride at once, unless there is a problem or a packing list to show first. */
export function useGoAction(trip: SavedTrip) {
  const { readiness } = useContainer();
  const navigation = useAppNavigation();
  const startRide = useStartRide();
  const [isStarting, setIsStarting] = useState(false);

  async function handleGo() {
    setIsStarting(true);
    if (trip.packingList.length > 0 || (await readiness.findProblem(trip, []))) {
      navigation.navigate('BeforeRide', { tripId: trip.id });
    } else {
      await startRide(trip);
    }
    setIsStarting(false);
  }

  return { isStarting, handleGo };
}
