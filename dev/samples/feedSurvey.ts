import { NEARBY_RADIUS_M } from '../../src/controllers/Stops/findNearbyStops';
import type { Coordinate } from '../../src/types/geo';
import type { Pattern, Schedule, Stop } from '../../src/types/transit';
import { getDestination } from '../simulation/geometry';

const FEED_RADIUS_M = 100_000;
const WALK_DISTANCE_M = 120;
const WALK_BEARING = 50;
const OUTSIDE_CITY_DISTANCE_M = 300_000;

function listStops(schedule: Schedule): Stop[] {
  return schedule.getNearbyStops(schedule.getInfo().center, FEED_RADIUS_M).map(({ stop }) => stop);
}

export function listPatterns(schedule: Schedule): Pattern[] {
  const patterns = listStops(schedule).flatMap(({ id }) => schedule.getPatternsAtStop(id));
  return [...new Map(patterns.map((pattern) => [pattern.index, pattern])).values()];
}

/** The stop with the most routes, which stands for downtown on any feed. */
export function findHubStop(schedule: Schedule): Stop {
  const countRoutes = (stop: Stop) => schedule.getRoutesAtStop(stop.id).length;
  return listStops(schedule).reduce((hub, stop) => (countRoutes(stop) > countRoutes(hub) ? stop : hub));
}

/** Where the simulated rider stands before walking to `stop`. */
export function getWalkOrigin(stop: Coordinate): Coordinate {
  return getDestination(stop, WALK_DISTANCE_M, WALK_BEARING);
}

/** Searches outward from the hub in a spiral. */
function findPositionWithoutStops(schedule: Schedule, hub: Stop): Coordinate {
  for (let stepIndex = 0; ; stepIndex++) {
    const position = getDestination(hub, NEARBY_RADIUS_M + stepIndex * 10, stepIndex * 37);
    if (schedule.getNearbyStops(position, NEARBY_RADIUS_M).length === 0) return position;
  }
}

export function findPresetPositions(schedule: Schedule) {
  const hub = findHubStop(schedule);
  return {
    downtown: getWalkOrigin(hub),
    noStopNearby: findPositionWithoutStops(schedule, hub),
    outsideCity: getDestination(hub, OUTSIDE_CITY_DISTANCE_M, 180),
  };
}
