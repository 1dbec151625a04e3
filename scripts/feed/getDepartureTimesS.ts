import { getItem } from '../../src/controllers/Transit/collections';
import { getDistanceM } from '../../src/utils/geo';
import { createRowError } from './feedError';
import { STOP_TIMES } from './gtfsTables';
import type { FeedTrip, StopTime } from './readTrips';

/** The length of each hop, by `shape_dist_traveled` where that is complete and in order, else in a straight line. */
function getHopLengths(stopTimes: StopTime[]): number[] {
  const hops = stopTimes.slice(1).map((to, index) => ({ from: getItem(stopTimes, index), to }));
  const shapeLengths = hops.map(({ from, to }) => (to.shapeDistance ?? NaN) - (from.shapeDistance ?? NaN));
  if (shapeLengths.every((length) => length > 0)) return shapeLengths;
  return hops.map(({ from, to }) => getDistanceM(from.stop, to.stop));
}

/** Returns the times of the stops between the first and last of `stopTimes`, at constant speed. */
function interpolateTimesS(stopTimes: StopTime[], startS: number, endS: number): number[] {
  const hopLengths = getHopLengths(stopTimes);
  const totalLength = hopLengths.reduce((sum, length) => sum + length);
  let traveledLength = 0;
  return hopLengths.slice(0, -1).map((length) => {
    traveledLength += length;
    return startS + (totalLength === 0 ? 0 : Math.round(((endS - startS) * traveledLength) / totalLength));
  });
}

/** Returns the trip's departure time at each stop, with blank times interpolated. */
export function getDepartureTimesS({ id, stopTimes }: FeedTrip): number[] {
  const timesS: number[] = [];
  stopTimes.forEach(({ sequence, arrivalS, departureS, rowNumber }, index) => {
    const createError = (cause: string) =>
      createRowError(STOP_TIMES.fileName, rowNumber, `trip "${id}" ${cause}`);
    if (sequence === stopTimes[index - 1]?.sequence) throw createError(`repeats stop_sequence ${sequence}.`);

    const isLastStop = index === stopTimes.length - 1;
    if (arrivalS === null || departureS === null) {
      if (index === 0 || isLastStop) throw createError('needs a time at its first and last stop.');
      return;
    }
    const previousS = timesS.at(-1) ?? 0;
    if (departureS < arrivalS || departureS < previousS) {
      throw createError('goes back in time. Write times after midnight as 24:00:00 or later.');
    }
    if (timesS.length < index) {
      const span = stopTimes.slice(timesS.length - 1, index + 1);
      timesS.push(...interpolateTimesS(span, previousS, Math.max(arrivalS, previousS)));
    }
    // A layover at the last stop is not part of the ride.
    timesS.push(isLastStop ? Math.max(arrivalS, previousS) : departureS);
  });
  return timesS;
}
