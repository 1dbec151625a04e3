import { createPolyline, slicePolyline } from '../../src/controllers/RideEngine/polyline';
import { getStopDistancesM } from '../../src/controllers/RideEngine/routeGeometry';
import { getItem } from '../../src/controllers/Transit/collections';
import { createTripLeg, getLegShape } from '../../src/controllers/Transit/legPatterns';
import { findLegPatterns } from '../../src/controllers/Transit/tripLegs';
import type { Coordinate, Fix } from '../../src/types/geo';
import type { Schedule, TripLeg } from '../../src/types/transit';

const BUS_SPEED_MPS = 8;

/** A leg from Downtown Station's outbound pattern of a sample route. `headsign` chooses a branch. */
export function buildLeg(
  schedule: Schedule,
  { routeId = '14', headsign = '', boardIndex = 1, alightIndex = 6 } = {},
): TripLeg {
  const station = getItem(schedule.searchStops('Downtown Station', 1), 0);
  const patterns = schedule
    .getPatternsAtStop(station.id)
    .filter((pattern) => pattern.routeId === routeId && pattern.directionId === 0)
    .filter((pattern) => getItem(pattern.stops, 0).headsign.includes(headsign));
  const pattern = getItem(patterns, 0);
  return createTripLeg(schedule, { pattern, boardIndex, alightIndex });
}

/** A fix at the time that the (fake) clock shows. */
export function buildFix({ lat, lon }: Coordinate, overrides: Partial<Fix> = {}): Fix {
  return { lat, lon, timeMs: Date.now(), accuracyM: 8, speedMps: 0, ...overrides };
}

/** Positions and fixes along a leg's pattern. Every distance is measured from the boarding stop. */
export function buildLegPath(schedule: Schedule, leg: TripLeg) {
  const legShape = getLegShape(schedule, getItem(findLegPatterns(schedule, leg), 0));
  const { shape, boardIndex, alightIndex } = legShape;
  const polyline = createPolyline(shape);
  const stopDistancesM = getStopDistancesM(legShape);
  const boardM = getItem(stopDistancesM, boardIndex);

  function getPosition(distanceM: number): Coordinate {
    const { lat, lon } = getItem(slicePolyline(polyline, boardM + distanceM, boardM + distanceM), 0);
    return { lat, lon };
  }

  /** The stop `stopsBefore` stops before the rider's: 0 is the rider's own, and -1 the one after it. */
  const getStopM = (stopsBefore: number) => getItem(stopDistancesM, alightIndex - stopsBefore) - boardM;

  return {
    getPosition,
    getStopM,
    lengthM: getStopM(0),

    /** A bus that drives from `fromM` to `toM` without stopping. The first fix is one interval from now. */
    buildDriveFixes(fromM: number, toM: number, intervalS = 5): Fix[] {
      const stepM = BUS_SPEED_MPS * intervalS;
      return Array.from({ length: Math.ceil((toM - fromM) / stepM) }, (_, index) =>
        buildFix(getPosition(Math.min(toM, fromM + (index + 1) * stepM)), {
          timeMs: Date.now() + (index + 1) * intervalS * 1000,
          speedMps: BUS_SPEED_MPS,
        }),
      );
    },

    /** A stationary rider or bus at `distanceM`. The first fix is one interval from now. */
    buildStationaryFixes(distanceM: number, durationS: number, intervalS = 5): Fix[] {
      return Array.from({ length: Math.ceil(durationS / intervalS) }, (_, index) =>
        buildFix(getPosition(distanceM), { timeMs: Date.now() + (index + 1) * intervalS * 1000 }),
      );
    },
  };
}
