import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { CITY } from '../../constants/city';
import type { Departure, Schedule } from '../../types/transit';
import { formatCount } from '../../utils/formatCount';
import { HOUR_MS, MINUTE_MS } from '../../utils/time';
import { getItem } from './collections';
import { getLocalDay, getWeekday } from './serviceCalendar';

const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

/** From `farThreshold` of the small unit, a distance is given in the large one. */
const DISTANCE_UNITS = {
  feet: { smallName: 'feet', smallM: 0.3048, largeName: 'mile', largeM: 1609.344, farThreshold: 1000 },
  meters: { smallName: 'meters', smallM: 1, largeName: 'kilometer', largeM: 1000, farThreshold: 1000 },
};

/** An unhurried 4 km/h, less a tenth because streets are longer than the straight line. */
const WALK_METERS_PER_MINUTE = 60;

const removeLeadingZeros = (number: string) => number.replace(/^0+(?=\d)/, '');

/** Separates the number on the bus's sign, which can be a variant such as "75A" on route 75, from the rest. */
export function splitHeadsign(
  routeShortName: string,
  headsign: string,
): { number: string; destination: string } {
  // Spaces let a long sign such as "Everson/Nooksack/Sumas" wrap between its words.
  const sign = headsign.trim().replace(/\s*\/\s*/g, ' / ');
  const [, firstWord = '', destination = ''] = /^([^\s:]+)[\s:\u2013\u2014-]*(.*)$/.exec(sign) ?? [];
  const signNumber = removeLeadingZeros(firstWord).toUpperCase();
  const routeNumber = removeLeadingZeros(routeShortName).toUpperCase();
  const isVariant = /\d$/.test(routeNumber) && signNumber.replace(/[A-Z]$/, '') === routeNumber;
  return signNumber === routeNumber || isVariant
    ? { number: firstWord, destination }
    : { number: routeShortName, destination: sign };
}

/** "10:20 AM", in the agency's time zone. */
export function formatClockTime(schedule: Schedule, timeMs: number): string {
  // UTC fields, because a local-time formatter cannot show an hour that the phone's own time zone skips.
  const localTime = new Date(timeMs + schedule.getUtcOffsetMs(timeMs));
  const hours = localTime.getUTCHours();
  const minutes = String(localTime.getUTCMinutes()).padStart(2, '0');
  return `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'AM' : 'PM'}`;
}

/** Null today, else "Tomorrow", "Monday", or "Next Monday" when today is a Monday too. */
export function formatDayName(schedule: Schedule, timeMs: number, nowMs: number): string | null {
  const day = getLocalDay(timeMs, schedule.getUtcOffsetMs(timeMs));
  const dayCount = day - getLocalDay(nowMs, schedule.getUtcOffsetMs(nowMs));
  if (dayCount === 0) return null;
  if (dayCount === 1) return 'Tomorrow';
  const weekdayName = getItem(WEEKDAY_NAMES, getWeekday(day));
  return dayCount === 7 ? `Next ${weekdayName}` : weekdayName;
}

/** "Now", "4 min", "10:20 AM" or "Tomorrow 6:40 AM". Minutes round down, so that a rider is never late. */
export function formatDepartureTime(schedule: Schedule, timeMs: number, nowMs: number): string {
  const waitMs = timeMs - nowMs;
  if (waitMs < MINUTE_MS) return 'Now';
  if (waitMs < HOUR_MS) return `${Math.floor(waitMs / MINUTE_MS)} min`;
  const dayName = formatDayName(schedule, timeMs, nowMs);
  const clockTime = formatClockTime(schedule, timeMs);
  return dayName ? `${dayName} ${clockTime}` : clockTime;
}

export function getDepartureTimeMs(departure: Departure): number {
  return Date.parse(departure.predictedAt ?? departure.scheduledAt);
}

export function compareDepartures(first: Departure, second: Departure): number {
  return getDepartureTimeMs(first) - getDepartureTimeMs(second);
}

/** "250 feet", "0.3 miles" or "12 miles", rounded to what GPS can tell apart. */
export function formatDistance(distanceM: number, unit = CITY.distanceUnit): string {
  const { smallName, smallM, largeName, largeM, farThreshold } = DISTANCE_UNITS[unit];
  const smallCount = Math.max(10, Math.round(distanceM / smallM / 10) * 10);
  if (smallCount < farThreshold) return `${smallCount} ${smallName}`;
  const largeCount = distanceM / largeM;
  return formatCount(Number(largeCount.toFixed(largeCount < 10 ? 1 : 0)), largeName);
}

export function getWalkMinutes(distanceM: number): number {
  return Math.max(1, Math.ceil(distanceM / WALK_METERS_PER_MINUTE));
}

/** Turns `yyyy-MM-dd` into "February 6, 2027". */
export function formatScheduleDate(isoDate: string): string {
  return format(parseISO(isoDate), 'MMMM d, yyyy');
}
