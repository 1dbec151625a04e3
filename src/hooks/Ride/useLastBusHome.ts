import { formatClockTime, formatDayName, getDepartureTimeMs } from '../../controllers/Transit/formatTransit';
import { getScheduleValidity } from '../../controllers/Transit/scheduleValidity';
import { doesLegMatchSchedule, getLastLegDeparture } from '../../controllers/Transit/tripLegs';
import { findReturnTrip } from '../../controllers/Trips/findReturnTrip';
import { MINUTE_MS } from '../../utils/time';
import { useSchedule, useTrips } from '../useAppData';
import { useNowMs } from '../useNowMs';
import { useRideView } from './useRideView';

const NO_BREAK_SPACE = '\u00a0';

/** Says when the last bus home leaves. Null without a usable return trip or timetable. */
export function useLastBusHome(): string | null {
  const schedule = useSchedule();
  const nowMs = useNowMs(MINUTE_MS);
  const tripId = useRideView(({ trip }) => trip.id);
  const returnTrip = findReturnTrip(useTrips(), tripId);
  if (!returnTrip || !doesLegMatchSchedule(schedule, returnTrip)) return null;
  if (getScheduleValidity(schedule, nowMs) === 'expired') return null;

  const departure = getLastLegDeparture(schedule, returnTrip, nowMs);
  if (!departure) return 'There are no more buses home today. Press Help.';
  const timeMs = getDepartureTimeMs(departure);
  const clockTime = formatClockTime(schedule, timeMs).replace(' ', NO_BREAK_SPACE);
  const isAfterMidnight = formatDayName(schedule, timeMs, nowMs) !== null;
  return `The last bus home leaves ${isAfterMidnight ? 'after midnight, ' : ''}at ${clockTime}.`;
}
