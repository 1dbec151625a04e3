import { createScheduleFeed } from '../../../src/controllers/Transit/createScheduleFeed';
import {
  buildSchedule,
  buildTripSchedule,
  createTripFiles,
  getMondayMs,
  getTimes,
  joinLines,
  MONDAY,
  STOP_TIMES_HEADER,
} from '../../builders/feeds';

const CALENDAR_DATES_HEADER = 'service_id,date,exception_type';

function getInstants(schedule, stopId, startTime, count) {
  return schedule
    .getNextDepartures(stopId, Date.parse(startTime), count)
    .map(({ scheduledAt }) => scheduledAt);
}

describe('departures', () => {
  it('come from the production feed as timetable times', async () => {
    const feed = createScheduleFeed(await buildSchedule(), { getNowMs: () => getMondayMs('07:30') });
    expect(await feed.getDepartures('B', 60)).toEqual([
      {
        routeId: 'r1',
        routeShortName: '1',
        headsign: '1 North',
        tripRef: 't1@2026-06-01',
        stopId: 'B',
        scheduledAt: '2026-06-01T15:05:00.000Z',
        isLive: false,
      },
    ]);
  });

  it("exclude a trip's last stop", async () => {
    expect((await buildSchedule()).getDepartures('C', MONDAY)).toEqual([]);
  });

  it('exclude a stop without pickup', async () => {
    expect((await buildTripSchedule({ stops: 'ABC', noPickup: 'B' })).getDepartures('B', MONDAY)).toEqual([]);
  });

  it('are empty for an unknown stop', async () => {
    expect((await buildSchedule()).getDepartures('Z', MONDAY)).toEqual([]);
  });

  it("include the range's start and exclude its end", async () => {
    const schedule = await buildTripSchedule({ stops: 'AB', starts: ['08:00', '09:00'] });
    const range = { startMs: getMondayMs('08:00'), endMs: getMondayMs('09:00') };
    expect(getTimes(schedule.getDepartures('A', range))).toEqual(['08:00']);
  });

  it('include both visits of a loop', async () => {
    const schedule = await buildTripSchedule({ stops: 'ABCBD' });
    expect(getTimes(schedule.getDepartures('B', MONDAY))).toEqual(['08:05', '08:15']);
  });

  it('are the earliest across routes', async () => {
    const schedule = await buildTripSchedule(
      { stops: 'AB', starts: ['08:00', '09:00', '10:00'] },
      { stops: 'AC', routeId: 'r2', starts: ['07:00', '08:30'] },
    );
    expect(getTimes(schedule.getNextDepartures('A', MONDAY.startMs, 3))).toEqual(['07:00', '08:00', '08:30']);
  });

  it('are found when one trip overtakes another', async () => {
    const schedule = await buildSchedule({
      ...createTripFiles({ stops: 'ABC', starts: ['08:00', '08:10'] }),
      'stop_times.txt': joinLines(
        STOP_TIMES_HEADER,
        't1,A,1,8:00:00',
        't1,B,2,8:40:00',
        't1,C,3,8:50:00',
        't2,A,1,8:10:00',
        't2,B,2,8:20:00',
        't2,C,3,8:30:00',
      ),
    });
    expect(getTimes(schedule.getDepartures('B', { ...MONDAY, startMs: getMondayMs('08:30') }))).toEqual([
      '08:40',
    ]);
  });
});

describe('service days', () => {
  it('skip a weekend', async () => {
    const schedule = await buildTripSchedule({ stops: 'AB', serviceId: 'weekdays' });
    expect(getInstants(schedule, 'A', '2026-06-05T09:00-07:00', 1)).toEqual(['2026-06-08T15:00:00.000Z']);
  });

  it('run Sunday service in place of weekday service on a holiday', async () => {
    const schedule = await buildSchedule({
      ...createTripFiles(
        { stops: 'AB', serviceId: 'weekdays' },
        { stops: 'AB', serviceId: 'sundays', starts: ['10:00'] },
      ),
      'calendar_dates.txt': joinLines(CALENDAR_DATES_HEADER, 'weekdays,20260601,2', 'sundays,20260601,1'),
    });
    expect(getTimes(schedule.getDepartures('A', MONDAY))).toEqual(['10:00']);
  });

  it('can come from calendar_dates.txt alone', async () => {
    const schedule = await buildSchedule({
      'calendar.txt': null,
      'calendar_dates.txt': joinLines(CALENDAR_DATES_HEADER, 'daily,20260603,1'),
    });
    expect(getInstants(schedule, 'A', '2026-06-01T00:00Z', 3)).toEqual(['2026-06-03T15:00:00.000Z']);
  });

  it("put Friday's 25:10 on Saturday morning, and none on Sunday or Monday morning", async () => {
    const schedule = await buildTripSchedule({ stops: 'AB', serviceId: 'weekdays', starts: ['25:10'] });
    expect(getInstants(schedule, 'A', '2026-06-06T00:30-07:00', 2)).toEqual([
      '2026-06-06T08:10:00.000Z',
      '2026-06-09T08:10:00.000Z',
    ]);
  });

  it("end with the last day's night bus", async () => {
    const schedule = await buildTripSchedule({ stops: 'AB', starts: ['25:10'] });
    expect(getInstants(schedule, 'A', '2027-01-01T00:30-08:00', 3)).toEqual(['2027-01-01T09:10:00.000Z']);
  });

  it.each([
    ['spring', '2026-03-07T00:00-08:00', ['2026-03-07T16:00:00.000Z', '2026-03-08T15:00:00.000Z']],
    ['fall', '2026-10-31T00:00-07:00', ['2026-10-31T15:00:00.000Z', '2026-11-01T16:00:00.000Z']],
  ])('keep 08:00 across the %s clock change', async (_name, startTime, expectedInstants) => {
    expect(getInstants(await buildSchedule(), 'A', startTime, 2)).toEqual(expectedInstants);
  });

  it.each([
    ['spring', '2026-03-07T12:00-08:00', '2026-03-08T07:30:00.000Z'],
    ['fall', '2026-10-31T12:00-07:00', '2026-11-01T08:30:00.000Z'],
  ])(
    'count 00:30 from noon minus 12 hours on the day of the %s clock change',
    async (_name, startTime, instant) => {
      const schedule = await buildTripSchedule({ stops: 'AB', starts: ['00:30'] });
      expect(getInstants(schedule, 'A', startTime, 1)).toEqual([instant]);
    },
  );

  it('follow a time zone east of UTC', async () => {
    const agency = joinLines('agency_name,agency_timezone', 'Test Transit,Pacific/Auckland');
    const schedule = await buildSchedule({ 'agency.txt': agency });
    expect(getInstants(schedule, 'A', '2026-06-01T07:00+12:00', 1)).toEqual(['2026-05-31T20:00:00.000Z']);
  });
});

describe('stops', () => {
  it('within the radius are sorted by distance', async () => {
    const schedule = await buildTripSchedule({ stops: 'ABC' }, { stops: 'cba' });
    const nearbyStops = schedule.getNearbyStops({ lat: 48.01, lon: -122.0002 }, 500);
    expect(nearbyStops.map(({ stop, distanceM }) => [stop.id, Math.round(distanceM)])).toEqual([
      ['b', 7],
      ['B', 15],
    ]);
  });

  it("in a corner of the radius's bounding box are not nearby", async () => {
    expect((await buildSchedule()).getNearbyStops({ lat: 48.004, lon: -122.006 }, 500)).toEqual([]);
  });

  it.each([
    [-122.02, true],
    [-122.05, false],
  ])('make the service area at longitude %d %s', async (lon, isInside) => {
    expect((await buildSchedule()).isInServiceArea({ lat: 48, lon })).toBe(isInside);
  });

  it('list the routes that can be boarded, in numeric order', async () => {
    const schedule = await buildTripSchedule(
      { stops: 'BC', routeId: 'r10' },
      { stops: 'BC', routeId: 'r2' },
      { stops: 'AB' },
    );
    expect(schedule.getRoutesAtStop('B').map(({ shortName }) => shortName)).toEqual(['2', '10']);
  });
});
