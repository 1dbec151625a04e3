import type { DirectionId, Route, ScheduleInfo } from './transit';

// Bulk data is stored in parallel arrays, which Hermes loads several times faster than objects.
// A `day` counts calendar days from 1970-01-01. A time in seconds counts from a service day's start.

/** `offsetsMs[i]` applies from `startsMs[i]`. The first offset also applies to earlier instants. */
export type UtcOffsetTable = { startsMs: number[]; offsetsMs: number[] };

export type AssetService = {
  /** Bit 0 is Sunday. */
  weekdayMask: number;
  startDay: number;
  endDay: number;
  addedDays: number[];
  removedDays: number[];
};

/** Sorted by word count and name, which is the order of equally good search results. */
export type AssetStops = {
  ids: string[];
  codes: string[];
  names: string[];
  lats: number[];
  lons: number[];
  /** Per stop, flat pairs of a pattern index and the stop's index in that pattern. */
  visits: number[][];
};

/** Trips of one pattern and service. None overtakes another, so they are in time order at every stop. */
export type AssetTimetable = {
  serviceIndex: number;
  tripIds: string[];
  startsS: number[];
  /** Per trip, the index in the pattern's `offsetsS` at which its run of offsets begins. */
  offsetIndexes: number[];
};

export type AssetPattern = {
  routeIndex: number;
  directionId: DirectionId;
  shapeIndex: number;
  stopIndexes: number[];
  headsignIndexes: number[];
  /** Indexes into `stopIndexes`. */
  noPickupIndexes: number[];
  noDropOffIndexes: number[];
  /** Distinct runs of one departure offset per stop. The first run is that of the median trip. */
  offsetsS: number[];
  timetables: AssetTimetable[];
};

export type SearchIndex = {
  /** Sorted by code unit. */
  terms: string[];
  /** Per term, flat pairs of a stop index and the term's word index in that stop's name. */
  postings: number[][];
};

export type ScheduleAsset = {
  info: ScheduleInfo;
  utcOffsets: UtcOffsetTable;
  /** The latest stop time of any trip, which can exceed 24 hours. */
  maxTimeS: number;
  services: AssetService[];
  stops: AssetStops;
  /** Sorted by route number. */
  routes: Route[];
  headsigns: string[];
  /** Encoded polylines with `SHAPE_PRECISION` decimal places. */
  shapes: string[];
  /** Most trips first. */
  patterns: AssetPattern[];
  searchIndex: SearchIndex;
};
