import type { Departure } from '../../types/transit';

const SEPARATOR = '@';

/** A GTFS trip runs on many days, so a reference to one vehicle run needs the service date too. */
export function createTripRef(tripId: string, serviceDate: string): string {
  return tripId + SEPARATOR + serviceDate;
}

/** Returns `yyyy-MM-dd`. */
export function getServiceDate(tripRef: string): string {
  return tripRef.slice(tripRef.lastIndexOf(SEPARATOR) + 1);
}

/** A loop's bus can leave a stop twice on one trip, so `tripRef` alone is not unique. */
export function getDepartureKey({ tripRef, scheduledAt }: Departure): string {
  return `${tripRef} ${scheduledAt}`;
}
