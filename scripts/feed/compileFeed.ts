import { getItem } from '../../src/controllers/Transit/collections';
import type { Coordinate } from '../../src/types/geo';
import type { AssetPattern, AssetService, AssetStops, ScheduleAsset } from '../../src/types/scheduleAsset';
import type { Route, Stop } from '../../src/types/transit';
import { compileCalendar, getMaxTimeS } from './compileCalendar';
import { compilePatterns, createValuePool } from './compilePatterns';
import { compileSearchIndex, getNameWords } from './compileSearchIndex';
import { FeedError } from './feedError';
import { AGENCY } from './gtfsTables';
import { type Feed, readTable, RowError } from './readTable';
import { type FeedTrip, readTrips } from './readTrips';
import { unzipFeed } from './unzipFeed';

type CompileOptions = Partial<Pick<Feed, 'onProgress' | 'onWarning'>>;

const compareText = new Intl.Collator('en', { numeric: true }).compare;

function readAgency(feed: Feed): { agencyName: string; timeZone: string } {
  const names: string[] = [];
  let timeZone: string | undefined;
  readTable(feed, AGENCY, (row) => {
    timeZone ??= row.agency_timezone;
    if (row.agency_timezone !== timeZone) {
      throw new RowError(
        `agency_timezone "${row.agency_timezone}" differs from the first agency's "${timeZone}".`,
      );
    }
    names.push(row.agency_name);
  });
  if (!timeZone) throw new FeedError('agency.txt has no rows.');
  return { agencyName: names.join(', '), timeZone };
}

function getServedStops(trips: FeedTrip[]): Stop[] {
  const stops = new Set(trips.flatMap((trip) => trip.stopTimes.map(({ stop }) => stop)));
  return [...stops]
    .map((stop) => ({
      stop,
      wordCount: getNameWords(stop).length,
      label: `${stop.name} ${stop.code} ${stop.id}`,
    }))
    .sort((first, second) => first.wordCount - second.wordCount || compareText(first.label, second.label))
    .map(({ stop }) => stop);
}

function getServedRoutes(trips: FeedTrip[]): Route[] {
  const routes = [...new Set(trips.map((trip) => trip.route))];
  return routes.sort((first, second) => compareText(first.shortName, second.shortName));
}

function compileStops(stops: Stop[], patterns: AssetPattern[]): AssetStops {
  const visits = stops.map((): number[] => []);
  patterns.forEach(({ stopIndexes }, patternIndex) => {
    stopIndexes.forEach((stopIndex, index) => getItem(visits, stopIndex).push(patternIndex, index));
  });
  return {
    ids: stops.map((stop) => stop.id),
    codes: stops.map((stop) => stop.code),
    names: stops.map((stop) => stop.name),
    lats: stops.map((stop) => stop.lat),
    lons: stops.map((stop) => stop.lon),
    visits,
  };
}

/** The stop that most patterns visit is downtown, whereas the mean position can be in a field or a bay. */
function findCenter({ lats, lons, visits }: AssetStops): Coordinate {
  const visitCounts = visits.map((pairs) => pairs.length);
  const stopIndex = visitCounts.indexOf(visitCounts.reduce((maximum, count) => Math.max(maximum, count)));
  return { lat: getItem(lats, stopIndex), lon: getItem(lons, stopIndex) };
}

/** Compiles a GTFS zip into the schedule asset. Rejects with a `FeedError` if the feed is unusable. */
export async function compileFeed(
  zip: Buffer,
  { onProgress = () => {}, onWarning = () => {} }: CompileOptions = {},
): Promise<ScheduleAsset> {
  const feed = { files: await unzipFeed(zip), onProgress, onWarning };
  const agency = readAgency(feed);
  const trips = readTrips(feed);

  onProgress('Compiling patterns');
  const pools = {
    stops: createValuePool(getServedStops(trips)),
    routes: createValuePool(getServedRoutes(trips)),
    services: createValuePool<AssetService>(),
    headsigns: createValuePool<string>(),
    shapes: createValuePool<string>(),
  };
  const patterns = compilePatterns(trips, pools);
  const stops = compileStops(pools.stops.values, patterns);
  const { utcOffsets, ...dates } = compileCalendar(agency.timeZone, pools.services.values, patterns);
  return {
    info: { ...agency, ...dates, center: findCenter(stops) },
    utcOffsets,
    maxTimeS: getMaxTimeS(patterns, () => true),
    services: pools.services.values,
    stops,
    routes: pools.routes.values,
    headsigns: pools.headsigns.values,
    shapes: pools.shapes.values,
    patterns,
    searchIndex: compileSearchIndex(pools.stops.values),
  };
}
