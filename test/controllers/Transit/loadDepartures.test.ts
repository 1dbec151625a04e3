import { loadDepartures } from '../../../src/controllers/Transit/loadDepartures';
import { createPendingPromise } from '../../builders/createPendingPromise';
import { buildTripSchedule, getMondayMs, MONDAY } from '../../builders/feeds';

let schedule;
let scheduledResult;

beforeAll(async () => {
  schedule = await buildTripSchedule({ stops: 'AB', starts: ['08:00', '08:10'] });
  scheduledResult = { departures: schedule.getDepartures('A', MONDAY), isLiveDataMissing: true };
});
afterEach(() => jest.useRealTimers());

function loadFeedDepartures(getDepartures, isOnline = true) {
  const clock = { getNowMs: () => getMondayMs('07:45') };
  return loadDepartures(
    { schedule, clock, transitFeed: { getDepartures }, network: { isOnline: () => isOnline } },
    'A',
    60,
  );
}

it("sorts the feed's departures by predicted time", async () => {
  const [first, second] = scheduledResult.departures;
  const delayedFirst = { ...first, predictedAt: new Date(getMondayMs('08:15')).toISOString(), isLive: true };
  expect(await loadFeedDepartures(async () => [delayedFirst, second])).toEqual({
    departures: [second, delayedFirst],
    isLiveDataMissing: false,
  });
});

it('uses the schedule when offline', async () => {
  expect(await loadFeedDepartures(async () => [], false)).toEqual(scheduledResult);
});

it('uses the schedule when the feed refuses', async () => {
  expect(await loadFeedDepartures(() => Promise.reject(new Error('HTTP 429')))).toEqual(scheduledResult);
});

it('uses the schedule when the feed stalls for 5 s', async () => {
  jest.useFakeTimers();
  const result = loadFeedDepartures(createPendingPromise);
  await jest.advanceTimersByTimeAsync(5000);
  expect(await result).toEqual(scheduledResult);
});
