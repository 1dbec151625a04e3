import type {
  Departure,
  LegPattern,
  OtherBus,
  Pattern,
  Schedule,
  StopVisit,
  TimeRange,
  TripLeg,
} from '../../types/transit';
import { DAY_MS, SECOND_MS } from '../../utils/time';
import { getItem } from './collections';
import { compareDepartures } from './formatTransit';
import { isSameStop } from './isSameStop';
import { formatIsoDate, getLocalDay, getLookaheadRange } from './serviceCalendar';
import { getServiceDate } from './tripRef';

/** A pattern is regular when it has at least this share of the trips of the leg's most frequent one. */
const REGULAR_TRIP_SHARE = 0.25;
/** A ride goes the long way round when it exceeds the direct ride's time by this factor plus this margin. */
const DETOUR = { factor: 2, marginS: 10 * 60 };

function findStopIndexes(pattern: Pattern, stopId: string): number[] {
  const stopIndexes: number[] = [];
  pattern.stops.forEach(({ stop }, index) => {
    if (stop.id === stopId) stopIndexes.push(index);
  });
  return stopIndexes;
}

export function createStopVisit(pattern: Pattern, stopIndex: number): StopVisit {
  const { stop } = getItem(pattern.stops, stopIndex);
  return { ...stop, visitIndex: findStopIndexes(pattern, stop.id).indexOf(stopIndex) };
}

function areLegIdsCurrent(schedule: Schedule, leg: TripLeg): boolean {
  return (
    schedule.getRoute(leg.routeId)?.shortName === leg.routeShortName &&
    [leg.boardStop, leg.alightStop].every((savedStop) => {
      const stop = schedule.getStop(savedStop.id);
      return stop !== undefined && isSameStop(savedStop, stop);
    })
  );
}

/** `isExact` is true when both visits are the ones that the leg stores. */
type Candidate = { legPattern: LegPattern; isExact: boolean; stopCount: number; durationS: number };

export function getRideDurationS({ pattern, boardIndex, alightIndex }: LegPattern): number {
  return getItem(pattern.stops, alightIndex).offsetS - getItem(pattern.stops, boardIndex).offsetS;
}

/** Lists every way to ride `pattern` from the leg's boarding stop to its alighting stop. */
function listCandidates(pattern: Pattern, { boardStop, alightStop }: TripLeg): Candidate[] {
  const alightIndexes = findStopIndexes(pattern, alightStop.id);
  return findStopIndexes(pattern, boardStop.id).flatMap((boardIndex, boardVisitIndex) =>
    alightIndexes.flatMap((alightIndex, alightVisitIndex) => {
      const isAllowed =
        getItem(pattern.stops, boardIndex).canBoard && getItem(pattern.stops, alightIndex).canAlight;
      if (!isAllowed || alightIndex <= boardIndex) return [];
      const legPattern = { pattern, boardIndex, alightIndex };
      return {
        legPattern,
        isExact: boardVisitIndex === boardStop.visitIndex && alightVisitIndex === alightStop.visitIndex,
        stopCount: alightIndex - boardIndex,
        durationS: getRideDurationS(legPattern),
      };
    }),
  );
}

/** The ride that the leg means: the quickest regular one between exactly the visits that it stores. */
function findReferenceRide(candidates: Candidate[]): Candidate | undefined {
  const exactCandidates = candidates.filter(({ isExact }) => isExact);
  const maxTripCount = Math.max(...exactCandidates.map(({ legPattern }) => legPattern.pattern.tripCount));
  return exactCandidates
    .filter(({ legPattern }) => legPattern.pattern.tripCount >= maxTripCount * REGULAR_TRIP_SHARE)
    .sort((first, second) => first.durationS - second.durationS)[0];
}

/**
 * Finds the patterns that serve the leg, most trips first, or none if the leg no longer matches the schedule.
 * A pattern that starts in mid-loop numbers its visits differently, so each pattern contributes the pair of
 * visits that is most like the reference ride.
 */
export function findLegPatterns(schedule: Schedule, leg: TripLeg): LegPattern[] {
  if (!areLegIdsCurrent(schedule, leg)) return [];
  const candidatesByPattern = schedule
    .getPatternsAtStop(leg.boardStop.id)
    .filter(({ routeId, directionId }) => routeId === leg.routeId && directionId === leg.directionId)
    .map((pattern) => listCandidates(pattern, leg));
  const reference = findReferenceRide(candidatesByPattern.flat());
  if (!reference) return [];

  const getDifference = ({ stopCount }: Candidate) => Math.abs(stopCount - reference.stopCount);
  const maxDurationS = reference.durationS * DETOUR.factor + DETOUR.marginS;
  return candidatesByPattern.flatMap((candidates) => {
    const [best] = candidates.sort(
      (first, second) =>
        getDifference(first) - getDifference(second) || Number(second.isExact) - Number(first.isExact),
    );
    return best && best.durationS <= maxDurationS ? best.legPattern : [];
  });
}

/** False when a stop or the route has gone, an id now means something else, or no pattern serves the leg. */
export function doesLegMatchSchedule(schedule: Schedule, leg: TripLeg): boolean {
  return findLegPatterns(schedule, leg).length > 0;
}

function getPatternsDepartures(schedule: Schedule, legPatterns: LegPattern[], range: TimeRange): Departure[] {
  return legPatterns
    .flatMap(({ pattern, boardIndex }) => schedule.getPatternDepartures(pattern, boardIndex, range))
    .sort(compareDepartures);
}

export function getLegDepartures(schedule: Schedule, leg: TripLeg, range: TimeRange): Departure[] {
  return getPatternsDepartures(schedule, findLegPatterns(schedule, leg), range);
}

/** Looks one week ahead. */
export function getNextLegDeparture(schedule: Schedule, leg: TripLeg, startMs: number): Departure | null {
  const legPatterns = findLegPatterns(schedule, leg);
  const { endMs } = getLookaheadRange(startMs);
  // Short windows avoid building a week of departures for each trip card.
  const windowMs = DAY_MS / 8;
  for (let windowStartMs = startMs; windowStartMs < endMs; windowStartMs += windowMs) {
    const range = { startMs: windowStartMs, endMs: windowStartMs + windowMs };
    const [departure] = getPatternsDepartures(schedule, legPatterns, range);
    if (departure) return departure;
  }
  return null;
}

/** The last bus still to come in the current service day, which is yesterday's while its night buses run. */
export function getLastLegDeparture(schedule: Schedule, leg: TripLeg, nowMs: number): Departure | null {
  const today = formatIsoDate(getLocalDay(nowMs, schedule.getUtcOffsetMs(nowMs)));
  const departures = getLegDepartures(schedule, leg, { startMs: nowMs, endMs: nowMs + 2 * DAY_MS });
  const [serviceDate] = departures.map(({ tripRef }) => getServiceDate(tripRef)).sort();
  if (!serviceDate || serviceDate > today) return null;
  return departures.filter(({ tripRef }) => getServiceDate(tripRef) === serviceDate).pop() ?? null;
}

/** The typical time aboard on the most frequent pattern, or 0 if the leg no longer matches the schedule. */
export function getLegDurationMs(schedule: Schedule, leg: TripLeg): number {
  const [legPattern] = findLegPatterns(schedule, leg);
  return legPattern ? getRideDurationS(legPattern) * SECOND_MS : 0;
}

/** Looks among the departures in `range`. A bus with the rider's own sign comes first, since it looks right. */
export function findOtherBus(schedule: Schedule, leg: TripLeg, range: TimeRange): OtherBus | null {
  const departures = schedule
    .getPatternsAtStop(leg.boardStop.id)
    .filter(({ routeId }) => routeId === leg.routeId)
    .flatMap((pattern) => {
      const reachingIndexes = listCandidates(pattern, leg).map(({ legPattern }) => legPattern.boardIndex);
      return findStopIndexes(pattern, leg.boardStop.id)
        .filter((boardIndex) => !reachingIndexes.includes(boardIndex))
        .flatMap((boardIndex) => schedule.getPatternDepartures(pattern, boardIndex, range));
    });
  const ownHeadsigns = findLegPatterns(schedule, leg).map(
    ({ pattern, boardIndex }) => getItem(pattern.stops, boardIndex).headsign,
  );
  const otherBuses = departures
    .sort(compareDepartures)
    .map(({ headsign }) => ({ headsign, hasSameSign: ownHeadsigns.includes(headsign) }));
  return otherBuses.find(({ hasSameSign }) => hasSameSign) ?? otherBuses[0] ?? null;
}
