import { getOrCreate } from '../../src/controllers/Transit/collections';
import type { AssetService } from '../../src/types/scheduleAsset';
import { FeedError } from './feedError';
import { CALENDAR, CALENDAR_DATES } from './gtfsTables';
import { addUniqueRow, type Feed, readOptionalTable, RowError } from './readTable';

const WEEKDAY_COLUMNS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;

function createEmptyService(): AssetService {
  return { weekdayMask: 0, startDay: 0, endDay: 0, addedDays: [], removedDays: [] };
}

/** Reads the services by `service_id`. */
export function readServices(feed: Feed): Map<string, AssetService> {
  if (!feed.files.has(CALENDAR.fileName) && !feed.files.has(CALENDAR_DATES.fileName)) {
    throw new FeedError('calendar.txt and calendar_dates.txt are both missing from the zip.');
  }
  const services = new Map<string, AssetService>();

  readOptionalTable(feed, CALENDAR, (row) => {
    if (row.end_date < row.start_date) throw new RowError('end_date is before start_date.');
    addUniqueRow(services, 'service_id', row.service_id, {
      ...createEmptyService(),
      weekdayMask: WEEKDAY_COLUMNS.reduce((mask, column, bit) => (row[column] ? mask | (1 << bit) : mask), 0),
      startDay: row.start_date,
      endDay: row.end_date,
    });
  });

  readOptionalTable(feed, CALENDAR_DATES, (row) => {
    const { addedDays, removedDays } = getOrCreate(services, row.service_id, createEmptyService);
    const [days, oppositeDays] =
      row.exception_type === '1' ? [addedDays, removedDays] : [removedDays, addedDays];
    if (oppositeDays.includes(row.date)) {
      throw new RowError(`service_id "${row.service_id}" is both added and removed on this date.`);
    }
    days.push(row.date);
  });
  return services;
}
