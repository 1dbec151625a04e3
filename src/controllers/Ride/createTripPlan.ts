import type { SavedTrip } from '../../types/records';
import type { WarnStops } from '../../types/ride';
import type { RidePlan } from '../../types/rideEngine';
import type { Schedule } from '../../types/transit';
import { createRidePlan } from '../RideEngine/createRidePlan';
import { doesLegMatchSchedule, findLegPatterns } from '../Transit/tripLegs';

export function createTripPlan(
  schedule: Schedule,
  trip: SavedTrip,
  warnStops: WarnStops,
  intervalS: number,
): RidePlan {
  if (!doesLegMatchSchedule(schedule, trip)) {
    throw new Error(`The trip with id "${trip.id}" does not match the schedule.`);
  }
  return createRidePlan({
    patterns: findLegPatterns(schedule, trip).map(({ pattern, boardIndex, alightIndex }) => ({
      shape: schedule.getShape(pattern),
      stops: pattern.stops.map(({ stop }) => stop),
      boardIndex,
      alightIndex,
    })),
    checkpoints: trip.checkpoints.map(({ id, lat, lon, radiusM }) => ({ id, lat, lon, radiusM })),
    warnStops,
    intervalS,
  });
}
