import type { Schedule, TripLeg } from '../../types/transit';
import { HOUR_MS, MINUTE_MS } from '../../utils/time';
import { formatClockTime, formatDayName, getDepartureTimeMs, splitHeadsign } from '../Transit/formatTransit';
import { getScheduleValidity } from '../Transit/scheduleValidity';
import { getNextLegDeparture } from '../Transit/tripLegs';

type NextBusText = { busNumber: string; title: string; detail: string };

function describeDepartureTime(schedule: Schedule, timeMs: number, nowMs: number): string {
  const waitMs = timeMs - nowMs;
  if (waitMs < MINUTE_MS) return 'Bus is due now';
  if (waitMs < HOUR_MS) return `Bus in ${Math.floor(waitMs / MINUTE_MS)} min`;
  return `${formatDayName(schedule, timeMs, nowMs) ?? 'Bus'} at ${formatClockTime(schedule, timeMs)}`;
}

export function describeNextBus(schedule: Schedule, leg: TripLeg, nowMs: number): NextBusText {
  if (getScheduleValidity(schedule, nowMs) === 'expired') {
    return { busNumber: leg.routeShortName, title: 'No bus times', detail: 'You can still ride' };
  }
  const departure = getNextLegDeparture(schedule, leg, nowMs);
  if (!departure) {
    return { busNumber: leg.routeShortName, title: 'No bus this week', detail: 'Ask your helper' };
  }
  return {
    busNumber: splitHeadsign(departure.routeShortName, departure.headsign).number,
    title: describeDepartureTime(schedule, getDepartureTimeMs(departure), nowMs),
    detail: 'scheduled',
  };
}
