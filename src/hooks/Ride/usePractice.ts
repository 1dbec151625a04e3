import { useEffect } from 'react';
import { useStore } from 'zustand';

import { doesLegMatchSchedule } from '../../controllers/Transit/tripLegs';
import { useSchedule, useTrip } from '../useAppData';
import { useContainer } from '../useContainer';

/** Runs a practice of the trip while mounted. It is not available if the trip is gone or its bus has changed. */
export function usePractice(tripId: string) {
  const { practice } = useContainer();
  const schedule = useSchedule();
  const savedTrip = useTrip(tripId);
  const trip = savedTrip && doesLegMatchSchedule(schedule, savedTrip) ? savedTrip : null;
  const state = useStore(practice.store, (storeState) => storeState.practice);

  useEffect(() => {
    if (!trip) return;
    practice.startPractice(trip);
    return () => practice.closePractice();
  }, [practice, trip]);

  return { isAvailable: trip !== null, state };
}
