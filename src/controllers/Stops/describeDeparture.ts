import type { Departure, Schedule } from '../../types/transit';
import { HOUR_MS } from '../../utils/time';
import {
  formatDayName,
  formatDepartureTime,
  getDepartureTimeMs,
  splitHeadsign,
} from '../Transit/formatTransit';

export type DepartureText = {
  routeId: string;
  number: string;
  destination: string;
  time: string;
  hasDayName: boolean;
  isLive: boolean;
  /** The whole row, for screen readers. */
  sentence: string;
};

export function describeDeparture(schedule: Schedule, departure: Departure, nowMs: number): DepartureText {
  const { routeId, routeShortName, headsign, isLive } = departure;
  const { number, destination } = splitHeadsign(routeShortName, headsign);
  const timeMs = getDepartureTimeMs(departure);
  const time = formatDepartureTime(schedule, timeMs, nowMs);
  return {
    routeId,
    number,
    destination,
    time,
    hasDayName: timeMs - nowMs >= HOUR_MS && formatDayName(schedule, timeMs, nowMs) !== null,
    isLive,
    sentence: `Bus ${number} ${destination}, ${time}, ${isLive ? 'live' : 'scheduled'}`,
  };
}

/** Why a stop of a valid schedule has no departure to show. */
export function describeNoDepartures(schedule: Schedule, stopId: string): string {
  return schedule.getRoutesAtStop(stopId).length === 0
    ? 'You cannot get on a bus here. Use another stop.'
    : 'No bus leaves here in the next 7 days. Use another stop.';
}
