import type { LegPattern, Schedule, Stop, TripLeg } from '../../types/transit';
import { getDistanceM } from '../../utils/geo';
import { getItem, getOrCreate } from './collections';
import { createTripLeg } from './legPatterns';
import { getRideDurationS } from './tripLegs';

/** The longest walk at either end, in a straight line. */
const MAX_WALK_M = 500;

// Each drawback of a ride counts as this many more meters of walking.
const OTHER_ROUTE_COST_M = 150;
/** For a ride with almost no trips. It falls steeply: with half the best ride's trips, a sixteenth is left. */
const RARE_SERVICE_COST_M = 600;
/** Keeps a loop from being ridden the long way to save crossing a street. */
const RIDE_MINUTE_COST_M = 15;

type Candidate = { leg: TripLeg; walkM: number; durationS: number; tripCount: number };

function getWalkDistances(schedule: Schedule, stop: Stop): Map<string, number> {
  return new Map(
    schedule.getNearbyStops(stop, MAX_WALK_M).map((nearby) => [nearby.stop.id, nearby.distanceM]),
  );
}

/** Lists the direct rides from any stop of `startWalksM` to any stop of `endWalksM`. */
function listRides(schedule: Schedule, startWalksM: Map<string, number>, endWalksM: Map<string, number>) {
  const rides: (LegPattern & { walkM: number })[] = [];
  for (const pattern of new Set([...startWalksM.keys()].flatMap((id) => schedule.getPatternsAtStop(id)))) {
    pattern.stops.forEach(({ stop: boardStop, canBoard }, boardIndex) => {
      const startWalkM = startWalksM.get(boardStop.id);
      if (!canBoard || startWalkM === undefined) return;
      pattern.stops.forEach(({ stop: alightStop, canAlight }, alightIndex) => {
        const endWalkM = endWalksM.get(alightStop.id);
        if (!canAlight || alightIndex <= boardIndex || endWalkM === undefined) return;
        rides.push({ pattern, boardIndex, alightIndex, walkM: startWalkM + endWalkM });
      });
    });
  }
  return rides;
}

/** Merges the rides that make the same leg, adding up their trips. */
function listCandidates(schedule: Schedule, outboundLeg: TripLeg): Candidate[] {
  const startWalksM = getWalkDistances(schedule, outboundLeg.alightStop);
  const endWalksM = getWalkDistances(schedule, outboundLeg.boardStop);
  const candidates = new Map<string, Candidate>();
  for (const ride of listRides(schedule, startWalksM, endWalksM)) {
    const { pattern, walkM } = ride;
    const leg = createTripLeg(schedule, ride);
    const createCandidate = () => ({ leg, walkM, durationS: getRideDurationS(ride), tripCount: 0 });
    getOrCreate(candidates, JSON.stringify(leg), createCandidate).tripCount += pattern.tripCount;
  }
  // A ride that needs as much walking as the direct distance saves nothing, and can lead the wrong way.
  const directWalkM = getDistanceM(outboundLeg.alightStop, outboundLeg.boardStop);
  return [...candidates.values()].filter(({ walkM }) => walkM < directWalkM);
}

/** Proposes the direct bus from near the leg's end to near its start, or null if none runs. */
export function proposeReturnLeg(schedule: Schedule, leg: TripLeg): TripLeg | null {
  const candidates = listCandidates(schedule, leg);
  if (candidates.length === 0) return null;

  const maxTripCount = candidates.reduce((maximum, { tripCount }) => Math.max(maximum, tripCount), 0);
  const getCostM = (candidate: Candidate) =>
    candidate.walkM +
    (candidate.leg.routeId === leg.routeId ? 0 : OTHER_ROUTE_COST_M) +
    RARE_SERVICE_COST_M * (1 - candidate.tripCount / maxTripCount) ** 4 +
    (RIDE_MINUTE_COST_M * candidate.durationS) / 60;
  return getItem(
    candidates.sort((first, second) => getCostM(first) - getCostM(second)),
    0,
  ).leg;
}
