import type { SavedTrip } from '../../types/records';

/**
 * Orders trips oldest first, with each return trip directly after its outbound trip. A trip whose
 * outbound trip is gone becomes an ordinary trip.
 */
export function arrangeTrips(trips: SavedTrip[]): SavedTrip[] {
  const arranged: SavedTrip[] = [];
  for (const trip of [...trips].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))) {
    const outboundIndex = arranged.findIndex(({ id }) => id === trip.outboundTripId);
    if (outboundIndex >= 0) arranged.splice(outboundIndex + 1, 0, trip);
    else arranged.push(trip.outboundTripId === null ? trip : { ...trip, outboundTripId: null });
  }
  return arranged;
}
