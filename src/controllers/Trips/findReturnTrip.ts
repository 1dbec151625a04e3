import type { SavedTrip } from '../../types/records';

export function findReturnTrip(trips: SavedTrip[], tripId: string): SavedTrip | undefined {
  return trips.find(({ outboundTripId }) => outboundTripId === tripId);
}
