import type { AssetService, UtcOffsetTable } from '../../types/scheduleAsset';
import type { TimeRange } from '../../types/transit';
import { DAY_MS, HOUR_MS } from '../../utils/time';
import { findLowerBound, getItem } from './collections';

const HALF_DAY_MS = 12 * HOUR_MS;
/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY = 4;

export function getUtcOffsetMs({ startsMs, offsetsMs }: UtcOffsetTable, timeMs: number): number {
  const nextIndex = findLowerBound(startsMs.length, (index) => getItem(startsMs, index) <= timeMs);
  return getItem(offsetsMs, Math.max(nextIndex - 1, 0));
}

/** The agency's calendar day at an instant, counted from 1970-01-01. */
export function getLocalDay(timeMs: number, utcOffsetMs: number): number {
  return Math.floor((timeMs + utcOffsetMs) / DAY_MS);
}

/** 0 is Sunday. */
export function getWeekday(day: number): number {
  return (day + EPOCH_WEEKDAY) % 7;
}

/** `yyyy-MM-dd`. */
export function formatIsoDate(day: number): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

/** GTFS counts times from noon minus 12 hours, which is not midnight on the day of a clock change. */
export function getServiceDayStartMs(table: UtcOffsetTable, day: number): number {
  const localNoonMs = day * DAY_MS + HALF_DAY_MS;
  const approximateNoonMs = localNoonMs - getUtcOffsetMs(table, localNoonMs);
  return localNoonMs - getUtcOffsetMs(table, approximateNoonMs) - HALF_DAY_MS;
}

export function isServiceActive(service: AssetService, day: number): boolean {
  if (service.addedDays.includes(day)) return true;
  return (
    day >= service.startDay &&
    day <= service.endDay &&
    (service.weekdayMask & (1 << getWeekday(day))) !== 0 &&
    !service.removedDays.includes(day)
  );
}

/** One week, so that a bus which runs on one weekday only is found. */
export function getLookaheadRange(startMs: number): TimeRange {
  return { startMs, endMs: startMs + 7 * DAY_MS };
}
