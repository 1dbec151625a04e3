import { describeColumn } from '../../../src/controllers/RideLog/describeColumn';
import { describePracticeTopics } from '../../../src/controllers/RideLog/describeProgress';
import { describeRide, describeTimeline } from '../../../src/controllers/RideLog/describeRide';
import { EXPORT_COLUMNS } from '../../../src/controllers/RideLog/exportRows';
import { summarizeRides } from '../../../src/controllers/RideLog/summarizeRides';
import { loadSampleSchedule } from '../../builders/loadSampleSchedule';
import { buildRideLog } from '../../builders/records';

const EVENT_TIME = '2026-10-05T17:10:00.000Z';

it('dates a ride in the agency time zone', async () => {
  const rideLog = buildRideLog({
    startedAt: '2026-10-06T03:30:00.000Z',
    endedAt: '2026-10-06T04:00:00.000Z',
  });

  expect(describeRide(await loadSampleSchedule(), rideLog).startText).toBe('October 5, 2026 at 8:30 PM');
});

it('gives a ride without events a timeline entry for its end', async () => {
  expect(describeTimeline(await loadSampleSchedule(), buildRideLog())).toEqual([
    { clockTime: '10:25 AM', text: 'The ride ended', tone: 'routine' },
  ]);
});

it('lists a missed stop and a text about it as distinct entries', async () => {
  const rideLog = buildRideLog({
    events: [
      { type: 'stateChange', detail: 'missedStop', at: EVENT_TIME },
      { type: 'helpText', detail: 'missedStop', at: EVENT_TIME },
    ],
  });

  expect(describeTimeline(await loadSampleSchedule(), rideLog).map(({ tone }) => tone)).toEqual([
    'problem',
    'help',
    'routine',
  ]);
});

it('sorts practice topics by frequency', () => {
  const wrongBusRide = buildRideLog({ events: [{ type: 'offRoute', detail: 'wrongBus', at: EVENT_TIME }] });
  const summary = summarizeRides([buildRideLog({ outcome: 'missed' }), wrongBusRide, wrongBusRide]);

  expect(describePracticeTopics(summary).map(({ reason }) => reason)).toEqual([
    'Warned about a wrong bus on 2 rides',
    'Missed the stop on 1 ride',
  ]);
});

it('suggests no practice topic for rides without a problem', () => {
  expect(describePracticeTopics(summarizeRides([buildRideLog()]))).toEqual([]);
});

it('describes every export column', () => {
  expect(EXPORT_COLUMNS.filter((column) => describeColumn(column) === column)).toEqual([]);
});
