import { createTripLeg } from '../../src/controllers/Transit/legPatterns';
import type { Pattern, Schedule, TripLeg } from '../../src/types/transit';
import { findHubStop, listPatterns } from './feedSurvey';

type LegCandidate = { pattern: Pattern; boardIndex: number; stopCount: number; names: [string, string] };

const STOP_COUNTS = [6, 7, 5, 8, 4];
const PREFERRED_ROUTE_NUMBER = '1';

function listCandidates(pattern: Pattern): LegCandidate[] {
  return pattern.stops.flatMap((board, boardIndex) =>
    STOP_COUNTS.flatMap((stopCount): LegCandidate[] => {
      const alight = pattern.stops[boardIndex + stopCount];
      if (!board.canBoard || !alight?.canAlight) return [];
      return [{ pattern, boardIndex, stopCount, names: [board.stop.name, alight.stop.name] }];
    }),
  );
}

function compareScores(first: number[], second: number[]): number {
  return first.map((score, index) => score - (second[index] ?? 0)).find((delta) => delta !== 0) ?? 0;
}

/** Returns a function that picks a leg on a route that no earlier pick has used, where there is one. */
export function createLegPicker(schedule: Schedule, useLongestNames: boolean) {
  const hub = findHubStop(schedule);
  const candidates = listPatterns(schedule).flatMap(listCandidates);
  const usedRouteIds = new Set<string>();
  const getRouteNumber = ({ routeId }: Pattern) => schedule.getRoute(routeId)?.shortName ?? routeId;

  /** The criteria in order of priority; higher is better. */
  function getScores({ pattern, names }: LegCandidate, destinationPattern: RegExp): number[] {
    const [boardName, alightName] = names;
    const criteria = useLongestNames
      ? [Math.min(boardName.length, alightName.length), boardName.length + alightName.length]
      : [
          boardName === hub.name,
          getRouteNumber(pattern) === PREFERRED_ROUTE_NUMBER,
          destinationPattern.test(alightName),
        ];
    return [!usedRouteIds.has(pattern.routeId), ...criteria, pattern.tripCount].map(Number);
  }

  return function pickLeg(destinationPattern: RegExp): TripLeg {
    const { pattern, boardIndex, stopCount } = candidates.reduce((best, next) =>
      compareScores(getScores(next, destinationPattern), getScores(best, destinationPattern)) > 0
        ? next
        : best,
    );
    usedRouteIds.add(pattern.routeId);
    return createTripLeg(schedule, { pattern, boardIndex, alightIndex: boardIndex + stopCount });
  };
}
