import type { Schedule, TripLeg } from '../../src/types/transit';

/** A leg of a feed from `feeds.ts`, on route 1 in direction 0. A stop is written as its id, with a `'` for its second visit. */
export function buildFeedLeg(schedule: Schedule, boardStop: string, alightStop: string): TripLeg {
  function createVisit(label: string) {
    const stop = schedule.getStop(label.charAt(0));
    if (!stop) throw new Error(`Stop "${label}" is not in the schedule.`);
    return { ...stop, visitIndex: label.length - 1 };
  }
  return {
    routeId: 'r1',
    routeShortName: '1',
    directionId: 0,
    boardStop: createVisit(boardStop),
    alightStop: createVisit(alightStop),
  };
}
