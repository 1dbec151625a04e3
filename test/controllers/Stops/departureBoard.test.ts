import { selectBoardDepartures, selectNextDepartures } from '../../../src/controllers/Stops/departureBoard';
import { getItem } from '../../../src/controllers/Transit/collections';
import type { Departure, Schedule } from '../../../src/types/transit';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/utils/time';
import { loadSampleSchedule } from '../../builders/loadSampleSchedule';
import { START_MS } from '../../builders/startTime';

let schedule: Schedule;
let stopId: string;
let scheduled: Departure[];

beforeAll(async () => {
  schedule = await loadSampleSchedule();
  stopId = getItem(schedule.searchStops('Farmers Market', 1), 0).id;
  scheduled = schedule.getNextDepartures(stopId, START_MS, 5);
});

function predictDeparture(index: number, timeMs: number): Departure {
  return { ...getItem(scheduled, index), predictedAt: new Date(timeMs).toISOString(), isLive: true };
}

function selectFeedDepartures(departures: Departure[], nowMs = START_MS) {
  const snapshot = {
    requestedAtMs: START_MS,
    departuresByStopId: new Map([[stopId, departures]]),
    isLiveDataMissing: false,
  };
  return selectNextDepartures(schedule, snapshot, stopId, nowMs);
}

it('uses the schedule before the feed answers', () => {
  expect(selectNextDepartures(schedule, null, stopId, START_MS)).toEqual(scheduled.slice(0, 3));
});

it("continues past the feed's window with the schedule", () => {
  const live = [predictDeparture(0, START_MS + MINUTE_MS), predictDeparture(1, START_MS + 31 * MINUTE_MS)];
  expect(selectFeedDepartures(live)).toEqual([...live, scheduled[2]]);
});

it('does not restore a bus that the feed omits', () => {
  expect(selectFeedDepartures(scheduled.slice(1, 2))).toEqual(scheduled.slice(1, 4));
});

it('lists an early bus once', () => {
  const early = predictDeparture(2, START_MS + 59 * MINUTE_MS);
  expect(selectFeedDepartures([early])).toEqual([early, scheduled[3], scheduled[4]]);
});

it('drops a bus that departs between refreshes', () => {
  const departed = predictDeparture(0, START_MS + 10 * SECOND_MS);
  expect(selectFeedDepartures([departed], START_MS + 11 * SECOND_MS)).not.toContain(departed);
});

it('ignores predictions after a missed refresh', () => {
  const nowMs = START_MS + 2 * MINUTE_MS;
  expect(selectFeedDepartures([predictDeparture(0, START_MS + 20 * MINUTE_MS)], nowMs)).toEqual(
    schedule.getNextDepartures(stopId, nowMs, 3),
  );
});

it('fills an empty board with the next 3 departures', () => {
  const nightMs = START_MS + 12 * HOUR_MS;
  expect(selectBoardDepartures(schedule, null, stopId, nightMs)).toEqual({
    departures: schedule.getNextDepartures(stopId, nightMs, 3),
    isWindowEmpty: true,
  });
});
