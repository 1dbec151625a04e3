import { getStopDistancesM } from '../../src/controllers/RideEngine/routeGeometry';
import { getLegShape } from '../../src/controllers/Transit/legPatterns';
import { findLegPatterns } from '../../src/controllers/Transit/tripLegs';
import type { Coordinate } from '../../src/types/geo';
import type { Schedule, Stop, TripLeg } from '../../src/types/transit';

/** `distanceM` is measured along the shape. */
export type PathStop = Stop & { distanceM: number };

export type RidePath = {
  shape: Coordinate[];
  boardStop: PathStop;
  middleStops: PathStop[];
  alightStop: PathStop;
  /** Null when the rider gets off at the terminus. */
  followingStop: PathStop | null;
};

/** Follows the leg's most frequent pattern. Returns null when the leg does not match the schedule. */
export function getRidePath(schedule: Schedule, leg: TripLeg): RidePath | null {
  const [legPattern] = findLegPatterns(schedule, leg);
  if (!legPattern) return null;
  const legShape = getLegShape(schedule, legPattern);
  const { shape, stops, boardIndex, alightIndex } = legShape;
  const distancesM = getStopDistancesM(legShape);
  const pathStops = stops.map((stop, index) => ({ ...stop, distanceM: distancesM[index] ?? 0 }));

  const [boardStop, alightStop] = [pathStops[boardIndex], pathStops[alightIndex]];
  if (!boardStop || !alightStop) return null;
  const middleStops = pathStops.slice(boardIndex + 1, alightIndex);
  return { shape, boardStop, middleStops, alightStop, followingStop: pathStops[alightIndex + 1] ?? null };
}
