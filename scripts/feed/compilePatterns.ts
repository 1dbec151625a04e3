import { getItem, getOrCreate } from '../../src/controllers/Transit/collections';
import type { AssetPattern, AssetService, AssetTimetable } from '../../src/types/scheduleAsset';
import type { Route, Stop } from '../../src/types/transit';
import { getDepartureTimesS } from './getDepartureTimesS';
import type { FeedTrip, StopTime } from './readTrips';

/** Assigns each distinct value its index in `values`. */
export function createValuePool<Value>(initialValues: Value[] = []) {
  const values = [...initialValues];
  const indexes = new Map(values.map((value, index) => [value, index]));
  return { values, getIndex: (value: Value) => getOrCreate(indexes, value, () => values.push(value) - 1) };
}

type ValuePool<Value> = ReturnType<typeof createValuePool<Value>>;

type Pools = {
  stops: ValuePool<Stop>;
  routes: ValuePool<Route>;
  services: ValuePool<AssetService>;
  headsigns: ValuePool<string>;
  shapes: ValuePool<string>;
};

type PatternLayout = Omit<AssetPattern, 'offsetsS' | 'timetables'>;

/** One vehicle's run along a pattern. */
type Run = { tripId: string; serviceIndex: number; startS: number; offsetsS: number[] };

function createLayout({ route, directionId, shape, stopTimes }: FeedTrip, pools: Pools): PatternLayout {
  const lastIndex = stopTimes.length - 1;
  const lastStopName = getItem(stopTimes, lastIndex).stop.name;
  const findIndexes = (predicate: (stopTime: StopTime, index: number) => boolean) =>
    [...stopTimes.keys()].filter((index) => predicate(getItem(stopTimes, index), index));
  return {
    routeIndex: pools.routes.getIndex(route),
    directionId,
    shapeIndex: pools.shapes.getIndex(shape),
    stopIndexes: stopTimes.map(({ stop }) => pools.stops.getIndex(stop)),
    headsignIndexes: stopTimes.map(({ headsign }) => pools.headsigns.getIndex(headsign || lastStopName)),
    noPickupIndexes: findIndexes(({ canBoard }, index) => !canBoard || index === lastIndex),
    noDropOffIndexes: findIndexes(({ canAlight }, index) => !canAlight || index === 0),
  };
}

function createRuns(trip: FeedTrip, serviceIndex: number): Run[] {
  const timesS = getDepartureTimesS(trip);
  const firstTimeS = getItem(timesS, 0);
  const offsetsS = timesS.map((timeS) => timeS - firstTimeS);
  if (trip.frequencyStartsS.length === 0)
    return [{ tripId: trip.id, serviceIndex, startS: firstTimeS, offsetsS }];
  return trip.frequencyStartsS.map((startS) => ({
    tripId: `${trip.id}+${startS}`,
    serviceIndex,
    startS,
    offsetsS,
  }));
}

function canFollowRun(run: Run, previousRun: Run): boolean {
  return (
    run.serviceIndex === previousRun.serviceIndex &&
    run.offsetsS.every(
      (offsetS, index) => run.startS + offsetS >= previousRun.startS + getItem(previousRun.offsetsS, index),
    )
  );
}

/** Splits runs by service, and again where one overtakes another, so that a binary search works at any stop. */
function groupRuns(runs: Run[]): Run[][] {
  const groups: Run[][] = [];
  for (const run of runs.toSorted((first, second) => first.startS - second.startS)) {
    const group = groups.find((candidate) => canFollowRun(run, getItem(candidate, candidate.length - 1)));
    if (group) group.push(run);
    else groups.push([run]);
  }
  return groups;
}

function createPattern(layout: PatternLayout, runs: Run[]): AssetPattern {
  const stopCount = layout.stopIndexes.length;
  const offsetsS: number[] = [];
  const offsetIndexes = new Map<string, number>();
  const getOffsetIndex = (run: Run) =>
    getOrCreate(offsetIndexes, run.offsetsS.join(), () => offsetsS.push(...run.offsetsS) - stopCount);

  const getDurationS = (run: Run) => getItem(run.offsetsS, stopCount - 1);
  const runsByDuration = runs.toSorted((first, second) => getDurationS(first) - getDurationS(second));
  // Stored first, the median run's offsets serve as the pattern's typical travel times.
  getOffsetIndex(getItem(runsByDuration, Math.floor(runs.length / 2)));

  const timetables = groupRuns(runs).map((group): AssetTimetable => ({
    serviceIndex: getItem(group, 0).serviceIndex,
    tripIds: group.map((run) => run.tripId),
    startsS: group.map((run) => run.startS),
    offsetIndexes: group.map(getOffsetIndex),
  }));
  return { ...layout, offsetsS, timetables };
}

/** Groups the trips that share a route, direction, shape, stops, signs and boarding rules. Most trips first. */
export function compilePatterns(trips: FeedTrip[], pools: Pools): AssetPattern[] {
  const groups = new Map<string, { layout: PatternLayout; runs: Run[] }>();
  for (const trip of trips) {
    const layout = createLayout(trip, pools);
    const { runs } = getOrCreate(groups, JSON.stringify(layout), () => ({ layout, runs: [] }));
    for (const run of createRuns(trip, pools.services.getIndex(trip.service))) runs.push(run);
  }
  return [...groups.values()]
    .sort((first, second) => second.runs.length - first.runs.length)
    .map(({ layout, runs }) => createPattern(layout, runs));
}
