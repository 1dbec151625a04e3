import { FIX_INTERVAL_S } from '../../constants/rideTiming';
import type { SavedTrip } from '../../types/records';
import type { InstructionKind, RideStatus, WarnStops } from '../../types/ride';
import type { BusWait, RideView } from '../../types/rideControllers';
import type { PlanPattern } from '../../types/rideEngine';
import type { Schedule } from '../../types/transit';
import { MINUTE_MS } from '../../utils/time';
import { getUsualHeadsign } from '../Ride/busWait';
import { createTripPlan } from '../Ride/createTripPlan';
import { createRideView } from '../Ride/rideView';
import { countStopsLeft, getPattern } from '../RideEngine/rideQueries';

export type PracticeSteps = { rideSteps: RideView[]; missedSteps: RideView[] };

type Step = Partial<RideStatus> & { instructionKind: InstructionKind; stopsLeft: number; busWait?: BusWait };

const EXAMPLE_WAIT_MINUTES = 4;

/** An invented bus with the real sign, so that practice works at night and with an expired schedule. */
function createExampleWait(trip: SavedTrip, headsign: string, minutesLeft: number, nowMs: number): BusWait {
  return {
    departure: {
      routeId: trip.routeId,
      routeShortName: trip.routeShortName,
      headsign,
      tripRef: 'practice',
      stopId: trip.boardStop.id,
      scheduledAt: new Date(nowMs + minutesLeft * MINUTE_MS).toISOString(),
      isLive: false,
    },
    minutesLeft,
    otherBus: null,
    hasSkippedLateBus: false,
    isServiceOver: false,
    isLiveDataMissing: false,
    isScheduleExpired: false,
  };
}

/** The steps from boarding up to the bell. "Stay on the bus" appears for the first and last count only. */
function listAboardSteps(pattern: PlanPattern, stopCount: number, warnStops: WarnStops): Step[] {
  const stayCounts = [...new Set([stopCount, warnStops + 1])].filter(
    (count) => count <= stopCount && count > warnStops,
  );
  const warningCount = Math.min(warnStops, stopCount);
  const steps: Step[] = [
    ...stayCounts.map((stopsLeft): Step => ({ instructionKind: 'stayOnBus', stopsLeft })),
    { instructionKind: 'bellWarning', stopsLeft: warningCount },
    ...pattern.checkpoints.flatMap(({ id, progressM }): Step[] =>
      progressM === null
        ? []
        : [
            {
              instructionKind: 'checkpoint',
              checkpointId: id,
              stopsLeft: countStopsLeft(pattern, progressM),
            },
          ],
    ),
  ];
  // With one stop left, a real ride shows the bell and nothing else.
  return steps
    .filter(({ stopsLeft }) => stopsLeft > 1)
    .sort((first, second) => second.stopsLeft - first.stopsLeft)
    .map((step) => ({ ...step, phase: step.stopsLeft > warnStops ? 'onBoard' : 'approaching' }));
}

/** Throws when the trip no longer matches the schedule. */
export function createPracticeSteps(
  schedule: Schedule,
  trip: SavedTrip,
  warnStops: WarnStops,
  nowMs: number,
): PracticeSteps {
  const pattern = getPattern(createTripPlan(schedule, trip, warnStops, FIX_INTERVAL_S.standard), 0);
  const stops = [...pattern.intermediateStops, pattern.alightStop].map(({ stop }) => stop);
  const stopCount = stops.length;
  const headsign = getUsualHeadsign(schedule, trip);
  const busWait = createExampleWait(trip, headsign, EXAMPLE_WAIT_MINUTES, nowMs);
  const dueBusWait = createExampleWait(trip, headsign, 0, nowMs);
  const stopAfterMiss = pattern.laterStops[0]?.stop ?? null;

  function createStepView({ busWait, ...step }: Step): RideView {
    const status: RideStatus = {
      phase: 'arrived',
      isSignalWeak: false,
      distanceToBoardStopM: null,
      stopCount,
      nextStop: stops[stopCount - step.stopsLeft] ?? trip.alightStop,
      checkpointId: null,
      hasSkippedBell: false,
      canUndoBoarding: false,
      outcome: null,
      ...step,
    };
    return createRideView({ trip, status, busWait: busWait ?? null, warnings: [] }, headsign);
  }

  const rideSteps: Step[] = [
    { instructionKind: 'goToStop', phase: 'walkingToStop', stopsLeft: stopCount, busWait },
    { instructionKind: 'waitForBus', phase: 'waiting', stopsLeft: stopCount, busWait },
    { instructionKind: 'getOnBus', phase: 'waiting', stopsLeft: stopCount, busWait: dueBusWait },
    ...listAboardSteps(pattern, stopCount, warnStops),
    { instructionKind: 'ringBell', phase: 'approaching', stopsLeft: 1 },
    { instructionKind: 'getOff', phase: 'alight', stopsLeft: 1 },
    { instructionKind: 'arrived', stopsLeft: 0 },
    { instructionKind: 'offBus', stopsLeft: 0, outcome: 'arrived' },
  ];
  const missedSteps: Step[] = [
    { instructionKind: 'missedStop', phase: 'alight', stopsLeft: 0, nextStop: stopAfterMiss },
    {
      instructionKind: 'stayHere',
      phase: 'alight',
      stopsLeft: 0,
      nextStop: stopAfterMiss,
      outcome: 'missed',
    },
  ];
  return { rideSteps: rideSteps.map(createStepView), missedSteps: missedSteps.map(createStepView) };
}
