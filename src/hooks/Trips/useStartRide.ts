import { useCallback } from 'react';

import { showMessage } from '../../stores/dialogStore';
import type { SavedTrip } from '../../types/records';
import { useContainer } from '../useContainer';

export function useStartRide(): (trip: SavedTrip) => Promise<void> {
  const { ride } = useContainer();
  return useCallback(
    async (trip) => {
      try {
        await ride.startRide(trip);
      } catch {
        showMessage({ title: 'The trip did not start', message: 'Ask your helper to check this trip.' });
      }
    },
    [ride],
  );
}
