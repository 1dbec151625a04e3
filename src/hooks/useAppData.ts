import { useStore } from 'zustand';

import type { Helper, SavedTrip, Settings } from '../types/records';
import type { Schedule } from '../types/transit';
import { useContainer } from './useContainer';

export function useSchedule(): Schedule {
  return useContainer().services.schedule;
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useContainer().settings.store, (settings) => settings[key]);
}

export function useTrips(): SavedTrip[] {
  return useStore(useContainer().trips.store, (state) => state.trips);
}

export function useTrip(tripId: string | undefined): SavedTrip | undefined {
  return useTrips().find((trip) => trip.id === tripId);
}

/** The primary helper is first. */
export function useHelpers(): Helper[] {
  return useStore(useContainer().helpers.store, (state) => state.helpers);
}

export function useIsCaregiverMode(): boolean {
  return useStore(useContainer().pin.store, (state) => state.isUnlocked);
}

export function useHasRide(): boolean {
  return useStore(useContainer().ride.store, (state) => state.view !== null);
}
