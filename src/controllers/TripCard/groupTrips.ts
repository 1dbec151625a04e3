import type { SavedTrip } from '../../types/records';

export type TripGroup = { trip: SavedTrip; returnTrips: SavedTrip[] };

/** A return trip whose outbound trip is missing forms its own group, so that it is never hidden. */
export function groupTrips(trips: SavedTrip[]): TripGroup[] {
  const groups: TripGroup[] = [];
  for (const trip of trips) {
    const outboundGroup = groups.find((group) => group.trip.id === trip.outboundTripId);
    if (outboundGroup) outboundGroup.returnTrips.push(trip);
    else groups.push({ trip, returnTrips: [] });
  }
  return groups;
}
