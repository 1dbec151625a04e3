import { zipSync } from 'fflate';

import { compileFeed } from '../../scripts/feed/compileFeed';
import { createSchedule } from '../../src/controllers/Transit/createSchedule';
import type { Schedule } from '../../src/types/transit';

/** File contents by name. Null leaves the file out. */
export type Files = Record<string, string | Buffer | null>;

export const STOP_TIMES_HEADER =
  'trip_id,stop_id,stop_sequence,arrival_time,departure_time,pickup_type,drop_off_type,stop_headsign,shape_dist_traveled';
export const CALENDAR_HEADER =
  'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date';

export const joinLines = (...lines: string[]) => `${lines.join('\n')}\n`;

/** A to E lie 1.1 km apart on a street that runs north. Stops a to e are opposite them, across the street. */
export const STOPS = joinLines(
  'stop_id,stop_code,stop_name,stop_lat,stop_lon',
  ...['Alder', 'Birch', 'Cedar', 'Douglas', 'Elm'].flatMap((name, index) => [
    `${name[0]},10${index},Main St at ${name} Ave,48.0${index},-122`,
    `${name.toLowerCase()[0]},20${index},Main St at ${name} Ave,48.0${index},-122.0003`,
  ]),
);

export type TripSpec = {
  /** One letter per stop, 5 minutes apart. */
  stops: string;
  starts?: string[];
  routeId?: string;
  directionId?: number;
  headsign?: string;
  serviceId?: string;
  /** The letters of the stops without pickup, and without drop-off. */
  noPickup?: string;
  noDropOff?: string;
};

function addMinutes(time: string, minutes: number): string {
  const totalMinutes = Number(time.slice(0, 2)) * 60 + Number(time.slice(3)) + minutes;
  return `${Math.floor(totalMinutes / 60)}:${String(totalMinutes % 60).padStart(2, '0')}:00`;
}

export function createTripFiles(...specs: TripSpec[]) {
  const trips = specs.flatMap(({ starts = ['08:00'], ...spec }) =>
    starts.map((start) => ({ ...spec, start })),
  );
  return {
    'trips.txt': joinLines(
      'trip_id,route_id,service_id,direction_id,trip_headsign,shape_id',
      ...trips.map(({ routeId = 'r1', serviceId = 'daily', directionId = 0, headsign = '1 North' }, index) =>
        [`t${index + 1}`, routeId, serviceId, directionId, headsign, 'main'].join(),
      ),
    ),
    'stop_times.txt': joinLines(
      STOP_TIMES_HEADER,
      ...trips.flatMap(({ stops, start, noPickup = '', noDropOff = '' }, tripIndex) =>
        [...stops].map((stopId, index) => {
          const time = addMinutes(start, index * 5);
          const types = [noPickup, noDropOff].map((stopIds) => Number(stopIds.includes(stopId)));
          return [`t${tripIndex + 1}`, stopId, index + 1, time, time, ...types, '', ''].join();
        }),
      ),
    ),
  };
}

/** One bus from A to C at 08:00 on every day of 2026. */
export const BASE_FILES = {
  'agency.txt': joinLines('agency_name,agency_timezone', 'Test Transit,America/Los_Angeles'),
  'stops.txt': STOPS,
  'routes.txt': joinLines(
    'route_id,route_short_name,route_long_name,route_type,route_color',
    'r1,1,Main Street,3,aa00ff',
    'r2,2,Crosstown,3,',
    'r10,10,Express,3,',
  ),
  'calendar.txt': joinLines(
    CALENDAR_HEADER,
    'daily,1,1,1,1,1,1,1,20260101,20261231',
    'weekdays,1,1,1,1,1,0,0,20260101,20261231',
    'sundays,0,0,0,0,0,0,1,20260101,20261231',
  ),
  'shapes.txt': joinLines(
    'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence',
    'main,48,-122,1',
    'main,48.04,-122,2',
  ),
  ...createTripFiles({ stops: 'ABC' }),
};

/** The files are stored uncompressed, so that a test can alter their bytes. */
export function zipFeed(overrides: Files = {}, directory = ''): Buffer {
  const entries = Object.entries<Files[string]>({ ...BASE_FILES, ...overrides }).flatMap(([name, content]) =>
    content === null ? [] : [[directory + name, new Uint8Array(Buffer.from(content))]],
  );
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 0 }));
}

export async function buildSchedule(overrides: Files = {}): Promise<Schedule> {
  return createSchedule(await compileFeed(zipFeed(overrides)));
}

export function buildTripSchedule(...specs: TripSpec[]): Promise<Schedule> {
  return buildSchedule(createTripFiles(...specs));
}

/** An instant on Monday 2026-06-01 in the agency's time zone. */
export const getMondayMs = (time: string) => Date.parse(`2026-06-01T${time}-07:00`);

export const MONDAY = { startMs: getMondayMs('00:00'), endMs: getMondayMs('24:00') };

/** Formats departures as `HH:MM` in the agency's summer time. */
export function getTimes(departures: ({ scheduledAt: string } | null)[]): (string | null)[] {
  return departures.map(
    (departure) =>
      departure && new Date(Date.parse(departure.scheduledAt) - 7 * 3600_000).toISOString().slice(11, 16),
  );
}
