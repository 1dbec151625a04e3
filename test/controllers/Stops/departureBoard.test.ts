import { selectBoardDepartures, selectNextDepartures } from '../../../src/controllers/Stops/departureBoard';
import { getItem } from '../../../src/controllers/Transit/collections';
import type { Departure, Schedule } from '../../../src/types/transit';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/utils/time';
import { MONDAY_MORNING_MS as NOW_MS } from '../../builders/rides';
import { loadSampleSchedule } from '../../fakes/loadSampleSchedule';

let schedule: Schedule;
let stopId: string;
let scheduled: Departure[];

beforeAll(async () => {
  schedule = await loadSampleSchedule();
  stopId = getItem(schedule.searchStops('Farmers Market', 1), 0).id;
  scheduled = schedule.getNextDepartures(stopId, NOW_MS, 5);
});

function predictDeparture(index: number, timeMs: number): Departure {
  return { ...getItem(scheduled, index), predictedAt: new Date(timeMs).toISOString(), isLive: true };
}

function selectFromFeed(departures: Departure[], nowMs = NOW_MS) {
  const snapshot = {
    requestedAtMs: NOW_MS,
    departuresByStopId: new Map([[stopId, departures]]),
    isLiveDataMissing: false,
  };
  return selectNextDepartures(schedule, snapshot, stopId, nowMs);
}

it('uses the schedule before the feed answers', () => {
  expect(selectNextDepartures(schedule, null, stopId, NOW_MS)).toEqual(scheduled.slice(0, 3));
});

it("continues past the feed's window with the schedule", () => {
  const live = [predictDeparture(0, NOW_MS + MINUTE_MS), predictDeparture(1, NOW_MS + 31 * MINUTE_MS)];
  expect(selectFromFeed(live)).toEqual([...live, scheduled[2]]);
});

it('does not restore a bus that the feed omits', () => {
  expect(selectFromFeed(scheduled.slice(1, 2))).toEqual(scheduled.slice(1, 4));
});

it('lists an early bus once', () => {
  const early = predictDeparture(2, NOW_MS + 59 * MINUTE_MS);
  expect(selectFromFeed([early])).toEqual([early, scheduled[3], scheduled[4]]);
});

it('drops a bus that departs between refreshes', () => {
  const departed = predictDeparture(0, NOW_MS + 10 * SECOND_MS);
  expect(selectFromFeed([departed], NOW_MS + 11 * SECOND_MS)).not.toContain(departed);
});

it('ignores predictions after a missed refresh', () => {
  const nowMs = NOW_MS + 2 * MINUTE_MS;
  expect(selectFromFeed([predictDeparture(0, NOW_MS + 20 * MINUTE_MS)], nowMs)).toEqual(
    schedule.getNextDepartures(stopId, nowMs, 3),
  );
});

it('fills an empty board with the next 3 departures', () => {
  const nightMs = NOW_MS + 12 * HOUR_MS;
  expect(selectBoardDepartures(schedule, null, stopId, nightMs)).toEqual({
    departures: schedule.getNextDepartures(stopId, nightMs, 3),
    isWindowEmpty: true,
  });
});
