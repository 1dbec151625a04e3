import { formatClockTime, formatDayName, getDepartureTimeMs } from '../../controllers/Transit/formatTransit';
import { getScheduleValidity } from '../../controllers/Transit/scheduleValidity';
import { doesLegMatchSchedule, getLastLegDeparture } from '../../controllers/Transit/tripLegs';
import { MINUTE_MS } from '../../utils/time';
import { useSchedule, useTrips } from '../useAppData';
import { useNowMs } from '../useNowMs';
import { useRideView } from './useRideView';

/** Null without a usable return trip or timetable. `clockTime` is null when no bus is left today. */
export function useLastBusHome(): { clockTime: string | null } | null {
  const schedule = useSchedule();
  const nowMs = useNowMs(MINUTE_MS);
  const tripId = useRideView(({ trip }) => trip.id);
  const returnTrip = useTrips().find(({ outboundTripId }) => outboundTripId === tripId);
  if (!returnTrip || !doesLegMatchSchedule(schedule, returnTrip)) return null;
  if (getScheduleValidity(schedule, nowMs) === 'expired') return null;

  const departure = getLastLegDeparture(schedule, returnTrip, nowMs);
  if (!departure) return { clockTime: null };
  const timeMs = getDepartureTimeMs(departure);
  const clockTime = formatClockTime(schedule, timeMs);
  const isAfterMidnight = formatDayName(schedule, timeMs, nowMs) !== null;
  return { clockTime: isAfterMidnight ? `${clockTime} tonight` : clockTime };
}
