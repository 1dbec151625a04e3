import type { SavedTrip } from '../../types/records';
import type { WarnStops } from '../../types/ride';
import type { RidePlan } from '../../types/rideEngine';
import type { Schedule } from '../../types/transit';
import { createRidePlan } from '../RideEngine/createRidePlan';
import { getLegShape } from '../Transit/legPatterns';
import { findLegPatterns } from '../Transit/tripLegs';

export function createTripPlan(
  schedule: Schedule,
  trip: SavedTrip,
  warnStops: WarnStops,
  intervalS: number,
): RidePlan {
  const legPatterns = findLegPatterns(schedule, trip);
  if (legPatterns.length === 0) {
    throw new Error(`The trip with id "${trip.id}" does not match the schedule.`);
  }
  return createRidePlan({
    patterns: legPatterns.map((legPattern) => getLegShape(schedule, legPattern)),
    checkpoints: trip.checkpoints.map(({ id, lat, lon, radiusM }) => ({ id, lat, lon, radiusM })),
    warnStops,
    intervalS,
  });
}
