import { tzOffset } from '@date-fns/tz/tzOffset';

import { findLowerBound, getItem } from '../../src/controllers/Transit/collections';
import {
  formatIsoDate,
  getServiceDayStartMs,
  isServiceActive,
} from '../../src/controllers/Transit/serviceCalendar';
import type { AssetPattern, AssetService, UtcOffsetTable } from '../../src/types/scheduleAsset';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../src/utils/time';
import { FeedError } from './feedError';

// Feeds write "forever" as dates like 99991231, which would need thousands of clock changes.
const MIN_DAY = Date.UTC(2000, 0, 1) / DAY_MS;
const MAX_DAY = Date.UTC(2099, 11, 31) / DAY_MS;

/** Clock times stay right for this long before and after the schedule's dates. */
const OFFSET_MARGIN_DAYS = 2 * 365;
/** No time zone changes its clocks twice within this period. */
const OFFSET_SCAN_STEP_MS = 14 * DAY_MS;

function createUtcOffsetTable(timeZone: string, startMs: number, endMs: number): UtcOffsetTable {
  const getOffsetMs = (timeMs: number) => tzOffset(timeZone, new Date(timeMs)) * MINUTE_MS;
  let offsetMs = getOffsetMs(startMs);
  const table = { startsMs: [startMs], offsetsMs: [offsetMs] };
  for (let timeMs = startMs; timeMs < endMs; timeMs += OFFSET_SCAN_STEP_MS) {
    const nextOffsetMs = getOffsetMs(timeMs + OFFSET_SCAN_STEP_MS);
    if (nextOffsetMs === offsetMs) continue;
    const minuteCount = findLowerBound(
      OFFSET_SCAN_STEP_MS / MINUTE_MS,
      (minute) => getOffsetMs(timeMs + minute * MINUTE_MS) === offsetMs,
    );
    offsetMs = nextOffsetMs;
    table.startsMs.push(timeMs + minuteCount * MINUTE_MS);
    table.offsetsMs.push(offsetMs);
  }
  return table;
}

function findServiceDays(services: AssetService[]): { firstDay: number; lastDay: number } {
  const hasService = (day: number) => services.some((service) => isServiceActive(service, day));
  let firstDay = MIN_DAY;
  while (firstDay <= MAX_DAY && !hasService(firstDay)) firstDay++;
  if (firstDay > MAX_DAY) throw new FeedError('The calendar has no date with bus service from 2000 to 2099.');
  let lastDay = MAX_DAY;
  while (!hasService(lastDay)) lastDay--;
  return { firstDay, lastDay };
}

/** The time of the last stop of any trip of the services that `isIncluded` accepts. */
export function getMaxTimeS(patterns: AssetPattern[], isIncluded: (serviceIndex: number) => boolean): number {
  let maxTimeS = 0;
  for (const { stopIndexes, offsetsS, timetables } of patterns) {
    for (const { serviceIndex, startsS, offsetIndexes } of timetables) {
      if (!isIncluded(serviceIndex)) continue;
      const lastTripIndex = startsS.length - 1;
      const durationS = getItem(offsetsS, getItem(offsetIndexes, lastTripIndex) + stopIndexes.length - 1);
      maxTimeS = Math.max(maxTimeS, getItem(startsS, lastTripIndex) + durationS);
    }
  }
  return maxTimeS;
}

/** Computes the schedule's dates, and the UTC offsets that spare the app a time zone database. */
export function compileCalendar(timeZone: string, services: AssetService[], patterns: AssetPattern[]) {
  const { firstDay, lastDay } = findServiceDays(services);
  const utcOffsets = createUtcOffsetTable(
    timeZone,
    (firstDay - OFFSET_MARGIN_DAYS) * DAY_MS,
    (lastDay + OFFSET_MARGIN_DAYS) * DAY_MS,
  );
  const lastTripEndS = getMaxTimeS(patterns, (index) => isServiceActive(getItem(services, index), lastDay));
  const validity = {
    startMs: getServiceDayStartMs(utcOffsets, firstDay),
    endMs: Math.max(
      getServiceDayStartMs(utcOffsets, lastDay + 1),
      getServiceDayStartMs(utcOffsets, lastDay) + lastTripEndS * SECOND_MS,
    ),
  };
  return { utcOffsets, startDate: formatIsoDate(firstDay), endDate: formatIsoDate(lastDay), validity };
}
