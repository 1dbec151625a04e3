import type { RideLog } from '../../types/records';

export type RideSummary = {
  rideCount: number;
  arrivedCount: number;
  arrivedWithoutHelpCount: number;
  /** Rides with a missed stop. */
  missedStopCount: number;
  /** Rides with at least one wrong-bus warning. */
  wrongBusCount: number;
};

/** An "I arrived" text is not a request for help. */
export function hasHelpRequest({ events }: RideLog): boolean {
  return events.some(
    ({ type, detail }) => type === 'helpCall' || (type === 'helpText' && detail !== 'arrived'),
  );
}

function hasMissedStop({ outcome, events }: RideLog): boolean {
  return (
    outcome === 'missed' ||
    events.some(({ type, detail }) => type === 'stateChange' && detail === 'missedStop')
  );
}

function hasWrongBus({ events }: RideLog): boolean {
  return events.some(({ detail }) => detail === 'wrongBus');
}

export function summarizeRides(rideLogs: RideLog[]): RideSummary {
  const arrivedLogs = rideLogs.filter(({ outcome }) => outcome === 'arrived');
  return {
    rideCount: rideLogs.length,
    arrivedCount: arrivedLogs.length,
    arrivedWithoutHelpCount: arrivedLogs.filter((rideLog) => !hasHelpRequest(rideLog)).length,
    missedStopCount: rideLogs.filter(hasMissedStop).length,
    wrongBusCount: rideLogs.filter(hasWrongBus).length,
  };
}
