import type { Schedule } from '../../src/types/transit';
import { DAY_MS, HOUR_MS } from '../../src/utils/time';
import { isSampleTown } from '../sampleTown/isSampleTown';

export const CLOCK_PRESET_LABELS = {
  initial: 'Start time',
  weekday: 'Weekday 10:00',
  lateNight: 'Late night',
  beforeDawn: 'Before dawn',
  sunday: 'Sunday',
  expiresSoon: '10 days before expiry',
  expired: 'Past expiry',
} as const;

export type ClockPreset = keyof typeof CLOCK_PRESET_LABELS;

const SUNDAY = 0;
const TUESDAY = 2;
const MID_MORNING_HOUR = 10;

/** The agency's `hour` on the day of `timeMs`. */
function getTimeOfDayMs(schedule: Schedule, timeMs: number, hour: number): number {
  const offsetMs = schedule.getUtcOffsetMs(timeMs);
  return Math.floor((timeMs + offsetMs) / DAY_MS) * DAY_MS + hour * HOUR_MS - offsetMs;
}

/** The agency's `hour` on the feed's first `weekday`. */
function getWeekdayTimeMs(schedule: Schedule, weekday: number, hour: number): number {
  const baseMs = schedule.getInfo().validity.startMs + DAY_MS;
  const noonMs = getTimeOfDayMs(schedule, baseMs, 12);
  const baseWeekday = new Date(noonMs + schedule.getUtcOffsetMs(noonMs)).getUTCDay();
  return getTimeOfDayMs(schedule, noonMs + ((weekday - baseWeekday + 7) % 7) * DAY_MS, hour);
}

export function getPresetTimeMs(schedule: Schedule, preset: ClockPreset): number {
  const { endMs } = schedule.getInfo().validity;
  switch (preset) {
    case 'initial':
      return isSampleTown(schedule) ? Date.now() : getPresetTimeMs(schedule, 'weekday');
    case 'weekday':
      return getWeekdayTimeMs(schedule, TUESDAY, MID_MORNING_HOUR);
    case 'lateNight':
      return getWeekdayTimeMs(schedule, TUESDAY, 23.75);
    case 'beforeDawn':
      return getWeekdayTimeMs(schedule, TUESDAY, 4.5);
    case 'sunday':
      return getWeekdayTimeMs(schedule, SUNDAY, MID_MORNING_HOUR);
    case 'expiresSoon':
      return getTimeOfDayMs(schedule, endMs - 10 * DAY_MS, MID_MORNING_HOUR);
    case 'expired':
      return getTimeOfDayMs(schedule, endMs + 2 * DAY_MS, MID_MORNING_HOUR);
  }
}
