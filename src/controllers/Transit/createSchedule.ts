import CheapRuler from 'cheap-ruler';
import KDBush from 'kdbush';

import type { Coordinate } from '../../types/geo';
import type { AssetStops, ScheduleAsset } from '../../types/scheduleAsset';
import type { NearbyStop, Pattern, Schedule, Stop } from '../../types/transit';
import { getItem, getOrCreate } from './collections';
import { createDepartureFinder } from './createDepartureFinder';
import { searchStopIndexes } from './searchStopIndexes';
import { getLookaheadRange, getUtcOffsetMs } from './serviceCalendar';
import { decodeShape } from './shapeEncoding';

/** A position is in the service area when a stop is this near. It covers the gaps between rural stops. */
const SERVICE_AREA_RADIUS_M = 3000;

function createSpatialIndex({ lats, lons }: AssetStops): KDBush {
  const spatialIndex = new KDBush(lats.length);
  lats.forEach((lat, index) => spatialIndex.add(getItem(lons, index), lat));
  return spatialIndex.finish();
}

/** Wraps the asset in queries. Stops and patterns become objects on first use, which keeps start-up short. */
export function createSchedule(asset: ScheduleAsset): Schedule {
  const { ids, codes, names, lats, lons, visits } = asset.stops;
  const stopIndexesById = new Map<string, number>();
  ids.forEach((id, index) => stopIndexesById.set(id, index));
  const stopCache = new Map<number, Stop>();
  const patternCache = new Map<number, Pattern>();
  const findDepartures = createDepartureFinder(asset);
  let spatialIndex: KDBush | undefined;

  function createStop(index: number): Stop {
    return {
      id: getItem(ids, index),
      code: getItem(codes, index),
      name: getItem(names, index),
      lat: getItem(lats, index),
      lon: getItem(lons, index),
    };
  }
  const getStopByIndex = (index: number) => getOrCreate(stopCache, index, createStop);

  function createPattern(index: number): Pattern {
    const pattern = getItem(asset.patterns, index);
    return {
      index,
      routeId: getItem(asset.routes, pattern.routeIndex).id,
      directionId: pattern.directionId,
      tripCount: pattern.timetables.reduce((count, timetable) => count + timetable.tripIds.length, 0),
      stops: pattern.stopIndexes.map((stopIndex, indexInPattern) => ({
        stop: getStopByIndex(stopIndex),
        canBoard: !pattern.noPickupIndexes.includes(indexInPattern),
        canAlight: !pattern.noDropOffIndexes.includes(indexInPattern),
        headsign: getItem(asset.headsigns, getItem(pattern.headsignIndexes, indexInPattern)),
        offsetS: getItem(pattern.offsetsS, indexInPattern),
      })),
    };
  }

  function getVisits(stopId: string): number[] {
    const index = stopIndexesById.get(stopId);
    return index === undefined ? [] : getItem(visits, index);
  }

  function getPatternsAtStop(stopId: string): Pattern[] {
    const patternIndexes = new Set(getVisits(stopId).filter((_, index) => index % 2 === 0));
    return Array.from(patternIndexes, (index) => getOrCreate(patternCache, index, createPattern));
  }

  /** Returns the stops in the square around `position`, and a function that measures the distance to one. */
  function findStopsAround({ lat, lon }: Coordinate, radiusM: number) {
    spatialIndex ??= createSpatialIndex(asset.stops);
    const ruler = new CheapRuler(lat, 'meters');
    return {
      stopIndexes: spatialIndex.range(...ruler.bufferPoint([lon, lat], radiusM)),
      measureDistanceM: (index: number) =>
        ruler.distance([lon, lat], [getItem(lons, index), getItem(lats, index)]),
    };
  }

  return {
    getInfo: () => asset.info,
    getStop(stopId) {
      const index = stopIndexesById.get(stopId);
      return index === undefined ? undefined : getStopByIndex(index);
    },
    getRoute: (routeId) => asset.routes.find((route) => route.id === routeId),
    searchStops: (query, limit) => searchStopIndexes(asset, query, limit).map(getStopByIndex),
    getNearbyStops(position, radiusM) {
      const { stopIndexes, measureDistanceM } = findStopsAround(position, radiusM);
      return stopIndexes
        .map((index): NearbyStop => ({ stop: getStopByIndex(index), distanceM: measureDistanceM(index) }))
        .filter(({ distanceM }) => distanceM <= radiusM)
        .sort((first, second) => first.distanceM - second.distanceM);
    },
    isInServiceArea(position) {
      const { stopIndexes, measureDistanceM } = findStopsAround(position, SERVICE_AREA_RADIUS_M);
      return stopIndexes.some((index) => measureDistanceM(index) <= SERVICE_AREA_RADIUS_M);
    },
    getRoutesAtStop(stopId) {
      const routeIds = getPatternsAtStop(stopId)
        .filter((pattern) => pattern.stops.some(({ stop, canBoard }) => canBoard && stop.id === stopId))
        .map((pattern) => pattern.routeId);
      return asset.routes.filter((route) => routeIds.includes(route.id));
    },
    getPatternsAtStop,
    getShape: (pattern) =>
      decodeShape(getItem(asset.shapes, getItem(asset.patterns, pattern.index).shapeIndex)),
    getDepartures: (stopId, range) => findDepartures(getVisits(stopId), range),
    getNextDepartures: (stopId, startMs, count) =>
      findDepartures(getVisits(stopId), getLookaheadRange(startMs), count),
    getPatternDepartures: (pattern, stopIndex, range) => findDepartures([pattern.index, stopIndex], range),
    getUtcOffsetMs: (timeMs) => getUtcOffsetMs(asset.utcOffsets, timeMs),
  };
}
