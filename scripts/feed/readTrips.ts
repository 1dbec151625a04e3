import type { AssetService } from '../../src/types/scheduleAsset';
import type { DirectionId, Route, Stop } from '../../src/types/transit';
import { formatCount } from '../../src/utils/formatCount';
import { FeedError } from './feedError';
import { MAX_FREQUENCY_TRIP_COUNT } from './feedLimits';
import { FREQUENCIES, ROUTES, STOP_TIMES, STOPS, TRIPS } from './gtfsTables';
import { readRoutes } from './readRoutes';
import { readServices } from './readServices';
import { readShapes, SHAPES_REQUIRED_REASON } from './readShapes';
import { readStops } from './readStops';
import {
  addUniqueRow,
  type Feed,
  getReferencedRow,
  readOptionalTable,
  readTable,
  RowError,
} from './readTable';

const NOT_AVAILABLE = '1';
const BY_PHONE = '2';

export type StopTime = {
  stop: Stop;
  sequence: number;
  arrivalS: number | null;
  departureS: number | null;
  headsign: string;
  canBoard: boolean;
  canAlight: boolean;
  shapeDistance: number | null;
  rowNumber: number;
};

export type FeedTrip = {
  id: string;
  route: Route;
  service: AssetService;
  directionId: DirectionId;
  headsign: string;
  shape: string;
  /** Sorted by `sequence`. */
  stopTimes: StopTime[];
  /** The start times that frequencies.txt gives the trip, in place of its own. */
  frequencyStartsS: number[];
};

/** A trip that is not a bus trip maps to null. */
type TripsById = Map<string, FeedTrip | null>;

function readTripRows(feed: Feed): TripsById {
  const shapes = readShapes(feed);
  const routes = readRoutes(feed);
  const services = readServices(feed);
  const trips: TripsById = new Map();
  readTable(feed, TRIPS, (row) => {
    const route = getReferencedRow(routes, 'route_id', row.route_id, ROUTES.fileName);
    if (!route) return addUniqueRow(trips, 'trip_id', row.trip_id, null);

    const shape = shapes.get(row.shape_id);
    if (!shape) {
      const cause = row.shape_id ? `"${row.shape_id}" has fewer than 2 points in shapes.txt` : 'is blank';
      throw new RowError(`shape_id ${cause}. ${SHAPES_REQUIRED_REASON}`);
    }
    addUniqueRow(trips, 'trip_id', row.trip_id, {
      id: row.trip_id,
      route,
      service: getReferencedRow(services, 'service_id', row.service_id, 'calendar.txt or calendar_dates.txt'),
      directionId: row.direction_id === '1' ? 1 : 0,
      headsign: row.trip_headsign,
      shape,
      stopTimes: [],
      frequencyStartsS: [],
    });
  });
  return trips;
}

function addStopTimes(feed: Feed, trips: TripsById): void {
  const stops = readStops(feed);
  let byPhoneCount = 0;
  readTable(feed, STOP_TIMES, (row, rowNumber) => {
    const trip = getReferencedRow(trips, 'trip_id', row.trip_id, TRIPS.fileName);
    if (!trip) return;
    const stop = getReferencedRow(stops, 'stop_id', row.stop_id, STOPS.fileName);
    if (!stop) throw new RowError(`stop_id "${row.stop_id}" is not a stop or platform (location_type 0).`);

    if (row.pickup_type === BY_PHONE || row.drop_off_type === BY_PHONE) byPhoneCount++;
    trip.stopTimes.push({
      stop,
      sequence: row.stop_sequence,
      arrivalS: row.arrival_time ?? row.departure_time,
      departureS: row.departure_time ?? row.arrival_time,
      headsign: row.stop_headsign || trip.headsign,
      canBoard: row.pickup_type !== NOT_AVAILABLE,
      canAlight: row.drop_off_type !== NOT_AVAILABLE,
      shapeDistance: row.shape_dist_traveled,
      rowNumber,
    });
  });
  if (byPhoneCount > 0) {
    const countText = formatCount(byPhoneCount, 'stop time');
    feed.onWarning(`${countText} must be arranged by phone (type 2). The app lists them as regular service.`);
  }
}

function addFrequencies(feed: Feed, trips: TripsById): void {
  let tripCount = 0;
  readOptionalTable(feed, FREQUENCIES, (row) => {
    const trip = getReferencedRow(trips, 'trip_id', row.trip_id, TRIPS.fileName);
    if (!trip) return;
    if (row.end_time <= row.start_time) throw new RowError('end_time is not after start_time.');
    for (let startS = row.start_time; startS < row.end_time; startS += row.headway_secs) {
      if (++tripCount > MAX_FREQUENCY_TRIP_COUNT) {
        throw new RowError(`the file exceeds the limit of ${MAX_FREQUENCY_TRIP_COUNT} trips.`);
      }
      trip.frequencyStartsS.push(startS);
    }
  });
}

/** Reads the bus trips that have at least two stop times. */
export function readTrips(feed: Feed): FeedTrip[] {
  const trips = readTripRows(feed);
  addStopTimes(feed, trips);
  addFrequencies(feed, trips);

  const busTrips = [...trips.values()].filter((trip) => trip !== null);
  const usableTrips = busTrips.filter((trip) => trip.stopTimes.length > 1);
  if (usableTrips.length === 0) throw new FeedError('The feed has no bus trip with at least 2 stop times.');
  if (usableTrips.length < busTrips.length) {
    const countText = formatCount(busTrips.length - usableTrips.length, 'trip');
    feed.onWarning(`Skipped ${countText} with fewer than 2 rows in stop_times.txt.`);
  }
  for (const trip of usableTrips) trip.stopTimes.sort((first, second) => first.sequence - second.sequence);
  return usableTrips;
}
