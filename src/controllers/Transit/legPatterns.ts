import type { LegShape } from '../../types/ride';
import type { LegPattern, Schedule, TripLeg } from '../../types/transit';
import { createStopVisit } from './tripLegs';

export function createTripLeg(schedule: Schedule, { pattern, boardIndex, alightIndex }: LegPattern): TripLeg {
  return {
    routeId: pattern.routeId,
    routeShortName: schedule.getRoute(pattern.routeId)?.shortName ?? pattern.routeId,
    directionId: pattern.directionId,
    boardStop: createStopVisit(pattern, boardIndex),
    alightStop: createStopVisit(pattern, alightIndex),
  };
}

export function getLegShape(schedule: Schedule, { pattern, boardIndex, alightIndex }: LegPattern): LegShape {
  return {
    shape: schedule.getShape(pattern),
    stops: pattern.stops.map(({ stop }) => stop),
    boardIndex,
    alightIndex,
  };
}
