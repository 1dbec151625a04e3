import type { Coordinate } from '../../types/geo';
import type { Schedule, Stop, TripLeg } from '../../types/transit';
import { getDistanceM } from '../../utils/geo';
import { findCheckpointProgressM, getLegLine } from '../RideEngine/routeGeometry';
import { getLegShape } from '../Transit/legPatterns';
import { findLegPatterns } from '../Transit/tripLegs';

/** A leg on its most frequent pattern, from the boarding stop to the alighting stop. */
export type LegRoute = {
  line: Coordinate[];
  /** The part of `line` up to the stop before the alighting stop. Null for a leg of one stop. */
  lineBeforeBell: Coordinate[] | null;
  stops: Stop[];
};

/** About the margin for passing a stop, plus the distance that a driver needs after the bell. */
const MIN_BELL_SEGMENT_M = 150;

export function createLegRoute(schedule: Schedule, leg: TripLeg): LegRoute {
  const [legPattern] = findLegPatterns(schedule, leg);
  if (!legPattern) {
    throw new Error(
      `The leg from stop "${leg.boardStop.id}" on route "${leg.routeId}" is not in the schedule.`,
    );
  }
  const legShape = getLegShape(schedule, legPattern);
  const { stops, boardIndex, alightIndex } = legShape;
  const bellIndex = alightIndex - 1;
  return {
    line: getLegLine(legShape),
    lineBeforeBell: bellIndex > boardIndex ? getLegLine({ ...legShape, alightIndex: bellIndex }) : null,
    stops: stops.slice(boardIndex, alightIndex + 1),
  };
}

/** Whether the last two stops are so close that the bell alert can come too late. */
export function hasShortLastSegment(stops: Stop[]): boolean {
  const [previousStop, alightStop] = stops.slice(-2);
  return Boolean(previousStop && alightStop && getDistanceM(previousStop, alightStop) < MIN_BELL_SEGMENT_M);
}

export function findNearestStop({ stops }: LegRoute, position: Coordinate): Stop {
  return stops.reduce((nearestStop, stop) =>
    getDistanceM(stop, position) < getDistanceM(nearestStop, position) ? stop : nearestStop,
  );
}

/** Whether the bus first reaches the checkpoint when "Ring the bell now" has precedence over its card. */
export function isAfterBell(
  { line, lineBeforeBell }: LegRoute,
  checkpoint: Coordinate & { radiusM: number },
) {
  if (findCheckpointProgressM(line, checkpoint) === null) return false;
  return lineBeforeBell === null || findCheckpointProgressM(lineBeforeBell, checkpoint) === null;
}
