import type { Coordinate } from './geo';

/** `code` is the number on the stop's sign, or `id` where the feed has no `stop_code`. */
export type Stop = Coordinate & { id: string; code: string; name: string };

export type NearbyStop = { stop: Stop; distanceM: number };

/** `color` is `#RRGGBB`, or null where the feed has none. */
export type Route = { id: string; shortName: string; longName: string; color: string | null };

export type DirectionId = 0 | 1;

type PatternStop = {
  stop: Stop;
  /** False at the pattern's last stop and where pickup is forbidden. */
  canBoard: boolean;
  canAlight: boolean;
  headsign: string;
  /** Typical travel time from the pattern's first stop. */
  offsetS: number;
};

/** A stop sequence and shape shared by several bus trips. `index` is valid within one schedule only. */
export type Pattern = {
  index: number;
  routeId: string;
  directionId: DirectionId;
  stops: PatternStop[];
  tripCount: number;
};

export type Departure = {
  routeId: string;
  routeShortName: string;
  /** As the feed spells it, which can include the route number. */
  headsign: string;
  tripRef: string;
  stopId: string;
  scheduledAt: string;
  predictedAt?: string;
  isLive: boolean;
};

/** A stop as a saved trip stores it. `visitIndex` is 0 for a pattern's first visit to the stop. */
export type StopVisit = Stop & { visitIndex: number };

/** One bus ride between two stops. */
export type TripLeg = {
  routeId: string;
  routeShortName: string;
  directionId: DirectionId;
  boardStop: StopVisit;
  alightStop: StopVisit;
};

/** A pattern that serves both stops of a leg in order, with pickup and drop-off allowed. */
export type LegPattern = { pattern: Pattern; boardIndex: number; alightIndex: number };

/** A bus of the rider's route that misses the rider's stop. With `hasSameSign`, the right bus shows its sign too. */
export type OtherBus = { headsign: string; hasSameSign: boolean };

export type TimeRange = { startMs: number; endMs: number };

export type ScheduleInfo = {
  agencyName: string;
  timeZone: string;
  /** First and last service dates, as `yyyy-MM-dd`. */
  startDate: string;
  endDate: string;
  /** From the start of the first service day to the end of the last. */
  validity: TimeRange;
  center: Coordinate;
};

/** Synchronous queries over the bundled schedule. Departures are sorted by time. */
export type Schedule = {
  getInfo(): ScheduleInfo;
  getStop(stopId: string): Stop | undefined;
  getRoute(routeId: string): Route | undefined;
  searchStops(query: string, limit: number): Stop[];
  /** Sorted by distance. */
  getNearbyStops(position: Coordinate, radiusM: number): NearbyStop[];
  isInServiceArea(position: Coordinate): boolean;
  /** Routes that a rider can board at the stop. */
  getRoutesAtStop(stopId: string): Route[];
  /** Patterns that visit the stop, most trips first. */
  getPatternsAtStop(stopId: string): Pattern[];
  getShape(pattern: Pattern): Coordinate[];
  getDepartures(stopId: string, range: TimeRange): Departure[];
  /** Looks ahead across service days, up to one week. */
  getNextDepartures(stopId: string, startMs: number, count: number): Departure[];
  getPatternDepartures(pattern: Pattern, stopIndex: number, range: TimeRange): Departure[];
  /** The agency's offset from UTC at an instant, negative in the Americas. */
  getUtcOffsetMs(timeMs: number): number;
};

export type VehicleStatus = { stoppedAtStopId: string | null };

/** The source of live data. A call can reject or stall; callers then use the `Schedule`. */
export type TransitFeed = {
  getNearbyStops(lat: number, lon: number, radiusM: number): Promise<NearbyStop[]>;
  getDepartures(stopId: string, minutes: number): Promise<Departure[]>;
  getRoutesAtStop(stopId: string): Promise<Route[]>;
  /** Null when the feed has no position for the vehicle. */
  getVehicleStatus(tripRef: string): Promise<VehicleStatus | null>;
};
