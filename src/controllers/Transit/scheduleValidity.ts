import type { Schedule } from '../../types/transit';
import { DAY_MS } from '../../utils/time';

const EXPIRY_WARNING_MS = 14 * DAY_MS;

export function getScheduleValidity(
  schedule: Schedule,
  nowMs: number,
): 'notStarted' | 'valid' | 'expiringSoon' | 'expired' {
  const { startMs, endMs } = schedule.getInfo().validity;
  if (nowMs < startMs) return 'notStarted';
  if (nowMs >= endMs) return 'expired';
  return endMs - nowMs <= EXPIRY_WARNING_MS ? 'expiringSoon' : 'valid';
}
