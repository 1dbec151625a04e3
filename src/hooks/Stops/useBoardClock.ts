import { getScheduleValidity } from '../../controllers/Transit/scheduleValidity';
import { SECOND_MS } from '../../utils/time';
import { useSchedule } from '../useAppData';
import { useNowMs } from '../useNowMs';

/** Ticks every second, so that a departed bus leaves the board between refreshes. */
export function useBoardClock() {
  const nowMs = useNowMs(SECOND_MS);
  const isScheduleExpired = getScheduleValidity(useSchedule(), nowMs) === 'expired';
  return { nowMs, isScheduleExpired };
}
