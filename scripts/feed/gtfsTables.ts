import { isMatch } from 'date-fns/isMatch';
import { z } from 'zod';

import { DAY_MS } from '../../src/utils/time';

// An absent column reads as blank, so a column is required exactly when its schema rejects ''.
// Each message completes the sentence '<column> is "<value>", expected <message>.'

const text = z.string();
/** Text that riders see, on one line. */
const label = z.string().transform((value) => value.replace(/[\s\0]+/g, ' ').trim());
const id = z.string().min(1, 'a value');
const integer = z.string().regex(/^\d+$/, 'a non-negative integer').transform(Number);
const flag = z.enum(['0', '1'], '0 or 1').transform((value) => value === '1');
const boardingType = z.enum(['', '0', '1', '2', '3'], '0, 1, 2, 3 or blank');

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const TIME_PATTERN = /^\d{1,3}:[0-5]\d:[0-5]\d$/;

const isDecimal = (value: string, limit: number) =>
  DECIMAL_PATTERN.test(value) && Math.abs(Number(value)) <= limit;
const parseOptionalNumber = (value: string) => (value === '' ? null : Number(value));

function parseTimeS(value: string): number {
  return Number(value.slice(0, -6)) * 3600 + Number(value.slice(-5, -3)) * 60 + Number(value.slice(-2));
}

function createDegreesSchema(limit: number) {
  return z
    .string()
    .refine((value) => isDecimal(value, limit), `decimal degrees from -${limit} to ${limit}`)
    .transform(Number);
}

function createOptionalDegreesSchema(limit: number) {
  return z
    .string()
    .refine((value) => value === '' || isDecimal(value, limit), `decimal degrees from -${limit} to ${limit}`)
    .transform(parseOptionalNumber);
}

const optionalDecimal = z
  .string()
  .refine((value) => value === '' || isDecimal(value, Infinity), 'a decimal number or blank')
  .transform(parseOptionalNumber);

const timeS = z.string().regex(TIME_PATTERN, 'a time as HH:MM:SS').transform(parseTimeS);
const optionalTimeS = z
  .string()
  .refine((value) => value === '' || TIME_PATTERN.test(value), 'a time as HH:MM:SS or blank')
  .transform((value) => (value === '' ? null : parseTimeS(value)));

const day = z
  .string()
  .refine((value) => /^\d{8}$/.test(value) && isMatch(value, 'yyyyMMdd'), 'a date as YYYYMMDD')
  .transform((value) => Date.parse(`${value.slice(0, 4)}-${value.slice(4, 6)}-${value.slice(6)}`) / DAY_MS);

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

function defineTable<Shape extends z.ZodRawShape>(fileName: string, shape: Shape) {
  return { fileName, schema: z.object(shape) };
}

export const AGENCY = defineTable('agency.txt', {
  agency_name: id,
  agency_timezone: z.string().refine(isTimeZone, 'an IANA time zone such as America/Los_Angeles'),
});

export const STOPS = defineTable('stops.txt', {
  stop_id: id,
  stop_code: text,
  stop_name: label,
  stop_lat: createOptionalDegreesSchema(90),
  stop_lon: createOptionalDegreesSchema(180),
  location_type: z.enum(['', '0', '1', '2', '3', '4'], '0 to 4 or blank'),
  parent_station: text,
  platform_code: text,
});

export const ROUTES = defineTable('routes.txt', {
  route_id: id,
  route_short_name: label,
  route_long_name: label,
  route_type: integer,
  route_color: text,
});

export const TRIPS = defineTable('trips.txt', {
  trip_id: id,
  route_id: id,
  service_id: id,
  trip_headsign: label,
  direction_id: z.enum(['', '0', '1'], '0, 1 or blank'),
  shape_id: text,
});

export const STOP_TIMES = defineTable('stop_times.txt', {
  trip_id: id,
  stop_id: id,
  stop_sequence: integer,
  arrival_time: optionalTimeS,
  departure_time: optionalTimeS,
  stop_headsign: label,
  pickup_type: boardingType,
  drop_off_type: boardingType,
  shape_dist_traveled: optionalDecimal,
});

export const SHAPES = defineTable('shapes.txt', {
  shape_id: id,
  shape_pt_lat: createDegreesSchema(90),
  shape_pt_lon: createDegreesSchema(180),
  shape_pt_sequence: integer,
});

export const CALENDAR = defineTable('calendar.txt', {
  service_id: id,
  sunday: flag,
  monday: flag,
  tuesday: flag,
  wednesday: flag,
  thursday: flag,
  friday: flag,
  saturday: flag,
  start_date: day,
  end_date: day,
});

export const CALENDAR_DATES = defineTable('calendar_dates.txt', {
  service_id: id,
  date: day,
  exception_type: z.enum(['1', '2'], '1 or 2'),
});

export const FREQUENCIES = defineTable('frequencies.txt', {
  trip_id: id,
  start_time: timeS,
  end_time: timeS,
  headway_secs: z
    .string()
    .regex(/^0*[1-9]\d*$/, 'a positive integer')
    .transform(Number),
});
