import {
  createStopVisit,
  doesLegMatchSchedule,
  findLegPatterns,
  findOtherBus,
  getLastLegDeparture,
  getLegDepartures,
  getLegDurationMs,
  getNextLegDeparture,
} from '../../../src/controllers/Transit/tripLegs';
import { buildFeedLeg } from '../../builders/buildFeedLeg';
import {
  BASE_FILES,
  buildSchedule,
  buildTripSchedule,
  createTripFiles,
  getMondayMs,
  getTimes,
  MONDAY,
  STOPS,
} from '../../builders/feeds';

/** Returns the stops ridden on each pattern that serves the leg. */
async function getRides(tripSpecs, boardStop, alightStop) {
  const schedule = await buildTripSchedule(...tripSpecs);
  return findLegPatterns(schedule, buildFeedLeg(schedule, boardStop, alightStop)).map(
    ({ pattern, boardIndex, alightIndex }) =>
      pattern.stops
        .slice(boardIndex, alightIndex + 1)
        .map(({ stop }) => stop.id)
        .join(''),
  );
}

describe('createStopVisit', () => {
  it('numbers the visits to a stop', async () => {
    const [pattern] = (await buildTripSchedule({ stops: 'ABCBD' })).getPatternsAtStop('B');
    expect([1, 3].map((index) => createStopVisit(pattern, index).visitIndex)).toEqual([0, 1]);
  });
});

describe('findLegPatterns', () => {
  it('lists the patterns that serve both stops, most trips first', async () => {
    const specs = [{ stops: 'AC' }, { stops: 'ABC', starts: ['09:00', '10:00'] }, { stops: 'ABD' }];
    expect(await getRides(specs, 'A', 'C')).toEqual(['ABC', 'AC']);
  });

  it.each([
    ['the stops in reverse', { stops: 'CBA' }],
    ['no pickup', { stops: 'ABC', noPickup: 'A' }],
    ['no drop-off', { stops: 'ABC', noDropOff: 'C' }],
    ['another route', { stops: 'ABC', routeId: 'r2' }],
    ['another direction', { stops: 'ABC', directionId: 1 }],
  ])('excludes a pattern with %s', async (_name, spec) => {
    expect(await getRides([{ stops: 'AC' }, spec], 'A', 'C')).toEqual(['AC']);
  });

  it.each([
    ['B', 'BCBD'],
    ["B'", 'BD'],
  ])('boards a loop at the saved visit %s', async (boardStop, ride) => {
    expect(await getRides([{ stops: 'ABCBD' }], boardStop, 'D')).toEqual([ride]);
  });

  it('rides a loop back to its first stop', async () => {
    expect(await getRides([{ stops: 'ABCA' }], 'C', "A'")).toEqual(['CA']);
  });

  it('matches a second visit to the only visit of a pattern that starts in mid-loop', async () => {
    expect(await getRides([{ stops: 'ABCBD' }, { stops: 'CBD' }], "B'", 'D')).toEqual(['BD', 'BD']);
  });

  it('takes the short way on a full loop for a leg saved from a pattern that starts in mid-loop', async () => {
    expect(await getRides([{ stops: 'ABCBD' }, { stops: 'CBD' }], 'B', 'D')).toEqual(['BD', 'BD']);
  });

  it('excludes a pattern that goes the long way around', async () => {
    expect(await getRides([{ stops: 'ABCDE' }, { stops: 'AedcbEDCB' }], 'A', 'B')).toEqual(['AB']);
  });

  it('keeps regular service beside a rare express', async () => {
    const regular = { stops: 'AedcbEDCB', starts: ['09:00', '10:00', '11:00', '12:00', '13:00'] };
    expect(await getRides([{ stops: 'AB' }, regular], 'A', 'B')).toEqual(['AedcbEDCB', 'AB']);
  });

  it('finds none when no pattern makes the saved visit', async () => {
    expect(await getRides([{ stops: 'ABD' }], "B'", 'D')).toEqual([]);
  });
});

describe('doesLegMatchSchedule after a replacement', () => {
  const editStops = (text, replacement) => ({ 'stops.txt': STOPS.replace(text, replacement) });

  async function doesLegMatchFeed(files) {
    return doesLegMatchSchedule(await buildSchedule(files), buildFeedLeg(await buildSchedule(), 'A', 'C'));
  }

  it.each([
    ['new times', createTripFiles({ stops: 'ABC', starts: ['09:15'] })],
    ['a stop added on the way', createTripFiles({ stops: 'ABDC' })],
    ['a position corrected by 11 m', editStops('48.02', '48.0201')],
    ['a respelled name', editStops('Main St at Cedar Ave', 'MAIN STREET & CEDAR AVENUE')],
    ['a word added to a name', editStops('Cedar Ave', 'Cedar Ave Northbound')],
  ])('is true with %s', async (_name, files) => {
    expect(await doesLegMatchFeed(files)).toBe(true);
  });

  it.each([
    ['a removed stop', createTripFiles({ stops: 'AB' })],
    ['a removed route', createTripFiles({ stops: 'ABC', routeId: 'r2' })],
    [
      'a route that no longer reaches the stop',
      createTripFiles({ stops: 'AB' }, { stops: 'BC', routeId: 'r2' }),
    ],
    ['a flipped direction_id', createTripFiles({ stops: 'ABC', directionId: 1 }, { stops: 'CBA' })],
    ['a stop moved by 110 m', editStops('48.02', '48.021')],
    ['another stop code', editStops('C,102', 'C,999')],
    ['another stop name', editStops('Cedar Ave', 'Library')],
    ['another route number', { 'routes.txt': BASE_FILES['routes.txt'].replace('r1,1,', 'r1,7,') }],
  ])('is false with %s', async (_name, files) => {
    expect(await doesLegMatchFeed(files)).toBe(false);
  });
});

describe('leg times', () => {
  let schedule;
  let leg;

  beforeAll(async () => {
    schedule = await buildTripSchedule(
      { stops: 'ABC', serviceId: 'weekdays', starts: ['08:00', '22:00', '24:30'] },
      { stops: 'AC', serviceId: 'weekdays', starts: ['09:00'] },
      { stops: 'ABD', headsign: '1 Douglas', starts: ['08:30'] },
      { stops: 'AB', starts: ['08:10'] },
    );
    leg = buildFeedLeg(schedule, 'A', 'C');
  });

  it('lists only the buses that serve the leg, in time order', () => {
    expect(getTimes(getLegDepartures(schedule, leg, MONDAY))).toEqual(['08:00', '09:00', '22:00']);
  });

  it('finds the next bus after a weekend', () => {
    const departure = getNextLegDeparture(schedule, leg, Date.parse('2026-06-06T09:00-07:00'));
    expect(departure.scheduledAt).toBe('2026-06-08T15:00:00.000Z');
  });

  it('finds no next bus after the schedule ends', () => {
    expect(getNextLegDeparture(schedule, leg, Date.parse('2027-02-01'))).toBeNull();
  });

  it.each([
    ['in the morning', '2026-06-01T07:00-07:00', '2026-06-02T07:30:00.000Z'],
    ['just after midnight', '2026-06-02T00:10-07:00', '2026-06-02T07:30:00.000Z'],
    ['after the night bus has left', '2026-06-02T01:00-07:00', '2026-06-03T07:30:00.000Z'],
    ['on a day without service', '2026-06-07T12:00-07:00', undefined],
  ])("finds the service day's last bus %s", (_name, time, expectedInstant) => {
    expect(getLastLegDeparture(schedule, leg, Date.parse(time))?.scheduledAt).toBe(expectedInstant);
  });

  it('gives the duration of the most frequent pattern', () => {
    expect(getLegDurationMs(schedule, leg)).toBe(10 * 60_000);
  });

  it('names the sign of a branch that misses the stop', () => {
    expect(findOtherBus(schedule, leg, { ...MONDAY, startMs: getMondayMs('08:20') })).toEqual({
      headsign: '1 Douglas',
      hasSameSign: false,
    });
  });

  it("reports a short run with the rider's own sign before any other bus", () => {
    expect(findOtherBus(schedule, leg, MONDAY)).toMatchObject({ hasSameSign: true });
  });

  it('names no sign once the branch has left', () => {
    expect(findOtherBus(schedule, leg, { ...MONDAY, startMs: getMondayMs('08:31') })).toBeNull();
  });
});
