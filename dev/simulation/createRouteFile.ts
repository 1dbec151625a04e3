import type { Coordinate, Fix } from '../../src/types/geo';
import type { TimeRange } from '../../src/types/transit';
import { MINUTE_MS, SECOND_MS } from '../../src/utils/time';
import { getWalkOrigin } from '../samples/feedSurvey';
import type { RideTiming } from '../state/devStore';
import type { DevSwitches } from '../state/devSwitches';
import { createTrack, type Track } from './createTrack';
import { getBearingAlong, getDestination, getDistanceToLineM, sliceLine } from './geometry';
import type { PathStop, RidePath } from './getRidePath';

/** A whole ride as JSON. `dwells` are the times that the simulated vehicle stands at a stop. */
export type RouteFile = {
  fixes: Fix[];
  dwells: (TimeRange & { stopId: string })[];
  /** From the rider's arrival at the boarding stop to the bus's departure. */
  wait: TimeRange;
};

type Scenario = DevSwitches['scenario'];

const SPEEDS_MPS = { walking: 1.3, bus: 9, braking: 5 };
const BRAKING_DISTANCE_M = 90;
const DWELL_MS = 10 * SECOND_MS;
const FINAL_DWELL_MS = 30 * SECOND_MS;
const WALK_AWAY_DISTANCE_M = 120;
const OFF_ROUTE_DISTANCE_M = 900;
const INCIDENT_DISTANCE_M = 260;
// Longer than the delay of the notification that warns of missing fixes.
const OUTAGE_MS = 110 * SECOND_MS;
const WEAK_ACCURACY_M = 120;
const MIN_WAIT_MS = 20 * SECOND_MS;
// The app needs 100 m of travel to detect boarding, and reports a late bus from the due time.
const DEPARTURE_LEAD_MS = 35 * SECOND_MS;
const LATE_BUS_DELAY_MS = 13 * MINUTE_MS;

function getDepartureMs({ dueMs }: RideTiming, scenario: Scenario): number {
  return scenario === 'lateBus' ? dueMs + LATE_BUS_DELAY_MS : dueMs - DEPARTURE_LEAD_MS;
}

/** The point at `OFF_ROUTE_DISTANCE_M` from `origin` that is farthest from the route. */
function findOffRoutePosition(shape: Coordinate[], origin: Coordinate): Coordinate {
  return [0, 45, 90, 135, 180, 225, 270, 315]
    .map((bearing) => getDestination(origin, OFF_ROUTE_DISTANCE_M, bearing))
    .reduce((best, next) =>
      getDistanceToLineM(shape, next) > getDistanceToLineM(shape, best) ? next : best,
    );
}

function driveStraight(track: Track, bearing: number): void {
  track.followLine([getDestination(track.getPosition(), OFF_ROUTE_DISTANCE_M, bearing)], SPEEDS_MPS.bus);
}

function driveBackward(track: Track, { shape, boardStop }: RidePath): void {
  const startM = boardStop.distanceM - OFF_ROUTE_DISTANCE_M;
  // Near a terminus there is not enough route behind the stop to follow.
  if (startM < 0) driveStraight(track, getBearingAlong(shape, boardStop.distanceM) + 180);
  else track.followLine(sliceLine(shape, startM, boardStop.distanceM).reverse(), SPEEDS_MPS.bus);
}

function applyOutage(fixes: Fix[], outage: TimeRange | null, scenario: Scenario): Fix[] {
  if (!outage) return fixes;
  const isInOutage = ({ timeMs }: Fix) => timeMs >= outage.startMs && timeMs < outage.endMs;
  if (scenario === 'signalLost') return fixes.filter((fix) => !isInOutage(fix));
  return fixes.map((fix) => (isInOutage(fix) ? { ...fix, accuracyM: WEAK_ACCURACY_M } : fix));
}

/** Drives from the boarding stop to where the rider gets off. */
function driveRoute(track: Track, path: RidePath, scenario: Scenario) {
  const { shape, boardStop, middleStops, alightStop, followingStop } = path;
  const dwells: RouteFile['dwells'] = [];
  let outage: TimeRange | null = null;
  let progressM = boardStop.distanceM;

  function driveTo(distanceM: number, speedMps = SPEEDS_MPS.bus): void {
    if (distanceM <= progressM) return;
    track.followLine(sliceLine(shape, progressM, distanceM), speedMps);
    progressM = distanceM;
  }

  function standStill(durationMs: number): TimeRange {
    const startMs = track.getTimeMs();
    track.standStill(durationMs);
    return { startMs, endMs: track.getTimeMs() };
  }

  function serveStop({ id, distanceM }: PathStop, durationMs: number): void {
    driveTo(distanceM - BRAKING_DISTANCE_M);
    driveTo(distanceM, SPEEDS_MPS.braking);
    dwells.push({ stopId: id, ...standStill(durationMs) });
  }

  driveTo(Math.min(progressM + INCIDENT_DISTANCE_M, (progressM + alightStop.distanceM) / 2));
  if (scenario === 'weakSignal' || scenario === 'signalLost') outage = standStill(OUTAGE_MS);
  if (scenario === 'wrongBus') {
    const turnPosition = track.getPosition();
    track.followLine([findOffRoutePosition(shape, turnPosition), turnPosition], SPEEDS_MPS.bus);
  }
  for (const stop of middleStops) if (stop.distanceM > progressM) serveStop(stop, DWELL_MS);

  if (scenario !== 'missedStop') {
    serveStop(alightStop, FINAL_DWELL_MS);
  } else if (followingStop) {
    serveStop(followingStop, FINAL_DWELL_MS);
  } else {
    driveTo(alightStop.distanceM);
    driveStraight(track, getBearingAlong(shape, progressM));
    standStill(FINAL_DWELL_MS);
  }

  const curbBearing = getBearingAlong(shape, progressM) + 90;
  track.followLine(
    [getDestination(track.getPosition(), WALK_AWAY_DISTANCE_M, curbBearing)],
    SPEEDS_MPS.walking,
  );
  return { dwells, fixes: applyOutage(track.getFixes(), outage, scenario) };
}

export function createRouteFile(
  path: RidePath,
  scenario: Scenario,
  timing: RideTiming,
  intervalS: number,
): RouteFile {
  const { startMs, manualBoardingMs } = timing;
  const origin = manualBoardingMs === null ? getWalkOrigin(path.boardStop) : path.boardStop;
  const track = createTrack(origin, manualBoardingMs ?? startMs, intervalS);

  track.followLine([path.boardStop], SPEEDS_MPS.walking);
  const arrivalMs = track.getTimeMs();
  const departureMs = manualBoardingMs ?? getDepartureMs(timing, scenario);
  track.standStill(Math.max(departureMs - arrivalMs, MIN_WAIT_MS));
  const wait = { startMs: arrivalMs, endMs: track.getTimeMs() };

  if (scenario !== 'oppositeDirection') return { wait, ...driveRoute(track, path, scenario) };
  driveBackward(track, path);
  return { wait, dwells: [], fixes: track.getFixes() };
}
