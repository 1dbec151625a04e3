import type { DirectionId, Pattern, Route, Schedule } from '../../types/transit';
import { getItem } from './collections';
import { splitHeadsign } from './formatTransit';

const MAX_DESTINATION_COUNT = 3;

export type BoardingOption = {
  key: string;
  route: Route;
  directionId: DirectionId;
  headsign: string;
  pattern: Pattern;
  boardIndex: number;
};

function getReachableStopIds({ pattern, boardIndex }: BoardingOption): string[] {
  return pattern.stops
    .slice(boardIndex + 1)
    .filter(({ canAlight }) => canAlight)
    .map(({ stop }) => stop.id);
}

/** One option for each visit at which a pattern picks up at the stop, by route and then most trips first. */
function listVisits(schedule: Schedule, stopId: string): BoardingOption[] {
  const patterns = schedule.getPatternsAtStop(stopId);
  return schedule.getRoutesAtStop(stopId).flatMap((route) =>
    patterns
      .filter(({ routeId }) => routeId === route.id)
      .flatMap((pattern) =>
        pattern.stops.flatMap(({ stop, canBoard, headsign }, boardIndex) => {
          if (stop.id !== stopId || !canBoard) return [];
          const key = `${pattern.index}:${boardIndex}`;
          return { key, route, directionId: pattern.directionId, headsign, pattern, boardIndex };
        }),
      ),
  );
}

/** Whether `option` shows the same sign as `other` and reaches all of its stops, so that `other` adds no choice. */
function doesOptionContain(option: BoardingOption, other: BoardingOption): boolean {
  // Two visits of one pattern stay apart: the later one is the short way to the stops that follow it.
  if (option.pattern === other.pattern) return false;
  if (option.route !== other.route || option.directionId !== other.directionId) return false;
  const stopIds = getReachableStopIds(option);
  return option.headsign === other.headsign && getReachableStopIds(other).every((id) => stopIds.includes(id));
}

/** The buses that a rider can board at the stop, without the patterns that another option already covers. */
export function getBoardingOptions(schedule: Schedule, stopId: string): BoardingOption[] {
  const visits = listVisits(schedule, stopId).filter((visit) => getReachableStopIds(visit).length > 0);
  const visitsByReach = [...visits].sort(
    (first, second) => getReachableStopIds(second).length - getReachableStopIds(first).length,
  );
  const options: BoardingOption[] = [];
  for (const visit of visitsByReach) {
    if (!options.some((option) => doesOptionContain(option, visit))) options.push(visit);
  }
  return visits.filter((visit) => options.includes(visit));
}

/** "toward Downtown" or "drop-off only": what tells a stop from the same-named one across the street. */
export function describeStopDirection(schedule: Schedule, stopId: string): string {
  const tripCounts = new Map<string, number>();
  for (const { route, headsign, pattern } of listVisits(schedule, stopId)) {
    const lastStopName = getItem(pattern.stops, pattern.stops.length - 1).stop.name;
    const destination =
      splitHeadsign(route.shortName, headsign).destination.replace(/ via .*/i, '') || lastStopName;
    tripCounts.set(destination, (tripCounts.get(destination) ?? 0) + pattern.tripCount);
  }
  if (tripCounts.size === 0) return 'drop-off only';

  const destinations = [...tripCounts].sort((first, second) => second[1] - first[1]).map(([name]) => name);
  const suffix = destinations.length > MAX_DESTINATION_COUNT ? ' and more' : '';
  return `toward ${destinations.slice(0, MAX_DESTINATION_COUNT).join(', ')}${suffix}`;
}
