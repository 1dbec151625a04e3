import type { Departure, Schedule } from '../../types/transit';
import { formatCount } from '../../utils/formatCount';
import { HOUR_MS, MINUTE_MS } from '../../utils/time';
import {
  formatClockTime,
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

function describeSpokenTime(schedule: Schedule, timeMs: number, nowMs: number): string {
  const waitMs = timeMs - nowMs;
  if (waitMs < MINUTE_MS) return 'now';
  if (waitMs < HOUR_MS) return `in ${formatCount(Math.floor(waitMs / MINUTE_MS), 'minute')}`;
  return `${formatDayName(schedule, timeMs, nowMs) ?? 'today'} at ${formatClockTime(schedule, timeMs)}`;
}

export function describeDeparture(schedule: Schedule, departure: Departure, nowMs: number): DepartureText {
  const { routeId, routeShortName, headsign, isLive } = departure;
  const { number, destination } = splitHeadsign(routeShortName, headsign);
  const timeMs = getDepartureTimeMs(departure);
  const bus = destination ? `Bus ${number} to ${destination}` : `Bus ${number}`;
  return {
    routeId,
    number,
    destination,
    time: formatDepartureTime(schedule, timeMs, nowMs),
    hasDayName: timeMs - nowMs >= HOUR_MS && formatDayName(schedule, timeMs, nowMs) !== null,
    isLive,
    sentence: `${bus} leaves ${describeSpokenTime(schedule, timeMs, nowMs)}, ${isLive ? 'live' : 'scheduled'}.`,
  };
}

/** Why a stop of a valid schedule has no departure to show. */
export function describeNoDepartures(schedule: Schedule, stopId: string): string {
  return schedule.getRoutesAtStop(stopId).length === 0
    ? 'You cannot get on a bus here. Use another stop.'
    : 'No bus leaves here in the next 7 days. Use another stop.';
}
