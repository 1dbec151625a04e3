import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

import { listIntersections, toCoordinate } from './townGrid';
import { type ServiceId, TOWN_AGENCY_NAME, TOWN_ROUTES, type TownRoute } from './townRoutes';
import { listPathStops, type TownStop } from './townStops';

type Row = Record<string, string | number>;
type TownPattern = ReturnType<typeof listRoutePatterns>[number];

const AVERAGE_SPEED_MPS = 6;
const FIRST_STOP_CODE = 2101;
const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

function listRoutePatterns(route: TownRoute, routeIndex: number) {
  return route.paths.flatMap((corners, branchIndex) => {
    const outbound = listIntersections(corners);
    const isLoop = String(outbound[0]) === String(outbound.at(-1));
    const directions = isLoop ? [outbound] : [outbound, [...outbound].reverse()];

    return directions.map((intersections, directionId) => {
      const pathStops = listPathStops(intersections);
      const destination = isLoop ? route.name : pathStops.at(-1)?.stop.name;
      return {
        id: `${route.number}-${branchIndex}-${directionId}`,
        route,
        directionId,
        intersections,
        pathStops,
        headsign: `${route.number} ${destination}`,
        // Branches take turns, and routes are staggered so that their buses leave at different times.
        startTimesS: listStartTimesS(route)
          .filter((_, index) => index % route.paths.length === branchIndex)
          .map((timeS) => timeS + routeIndex * 120),
      };
    });
  });
}

function listStartTimesS(route: TownRoute): number[] {
  return route.periods.flatMap(({ startHour, endHour, headwayMinutes }) =>
    Array.from(
      { length: ((endHour - startHour) * 60) / headwayMinutes },
      (_, index) => startHour * 3600 + index * headwayMinutes * 60,
    ),
  );
}

/** The hour can exceed 23, as GTFS requires for a service day that passes midnight. */
function formatGtfsTime(timeS: number): string {
  return [timeS / 3600, (timeS / 60) % 60, timeS % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
}

function createCalendarRow(serviceId: ServiceId): Row {
  return {
    service_id: serviceId,
    ...Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, 1])),
    sunday: serviceId === 'daily' ? 1 : 0,
    start_date: '20200101',
    end_date: '20991231',
  };
}

function createTripRows({ id, route, directionId, headsign, startTimesS }: TownPattern): Row[] {
  return startTimesS.map((startS) => ({
    route_id: route.number,
    service_id: route.serviceId,
    trip_id: `${id}-${startS}`,
    trip_headsign: headsign,
    direction_id: directionId,
    shape_id: id,
  }));
}

function createStopTimeRows({ id, pathStops, startTimesS }: TownPattern, stopKeys: string[]): Row[] {
  return startTimesS.flatMap((startS) =>
    pathStops.map(({ stop, distanceM }, index) => {
      const time = formatGtfsTime(startS + Math.round(distanceM / AVERAGE_SPEED_MPS));
      return {
        trip_id: `${id}-${startS}`,
        arrival_time: time,
        departure_time: time,
        stop_id: stopKeys.indexOf(stop.key) + 1,
        stop_sequence: index + 1,
      };
    }),
  );
}

function createShapeRows({ id, intersections }: TownPattern): Row[] {
  return intersections.map(toCoordinate).map(({ lat, lon }, index) => ({
    shape_id: id,
    shape_pt_lat: lat.toFixed(6),
    shape_pt_lon: lon.toFixed(6),
    shape_pt_sequence: index + 1,
  }));
}

function createStopRow({ name, lat, lon }: TownStop, index: number): Row {
  return {
    stop_id: index + 1,
    stop_code: FIRST_STOP_CODE + index,
    stop_name: name,
    stop_lat: lat.toFixed(6),
    stop_lon: lon.toFixed(6),
  };
}

/** Returns the GTFS feed of a fictional town. */
export function createSampleTownZip(): Buffer {
  const patterns = TOWN_ROUTES.flatMap(listRoutePatterns);
  const stopsByKey = new Map(
    patterns.flatMap(({ pathStops }) => pathStops.map(({ stop }) => [stop.key, stop] as const)),
  );
  const stopKeys = [...stopsByKey.keys()];

  const tables: Record<string, Row[]> = {
    'agency.txt': [
      {
        agency_id: 'sample',
        agency_name: TOWN_AGENCY_NAME,
        agency_url: 'https://example.org',
        agency_timezone: 'America/Los_Angeles',
      },
    ],
    'calendar.txt': [createCalendarRow('daily'), createCalendarRow('mondayToSaturday')],
    'routes.txt': TOWN_ROUTES.map(({ number, name, color }) => ({
      route_id: number,
      agency_id: 'sample',
      route_short_name: number,
      route_long_name: name,
      route_type: 3,
      route_color: color,
    })),
    'stops.txt': [...stopsByKey.values()].map(createStopRow),
    'shapes.txt': patterns.flatMap(createShapeRows),
    'trips.txt': patterns.flatMap(createTripRows),
    'stop_times.txt': patterns.flatMap((pattern) => createStopTimeRows(pattern, stopKeys)),
  };

  const files = Object.entries(tables).map(([fileName, rows]) => [fileName, strToU8(Papa.unparse(rows))]);
  return Buffer.from(zipSync(Object.fromEntries(files)));
}
