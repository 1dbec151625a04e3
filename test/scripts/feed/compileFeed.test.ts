import { compileFeed } from '../../../scripts/feed/compileFeed';
import {
  BASE_FILES,
  buildSchedule,
  buildTripSchedule,
  CALENDAR_HEADER,
  createTripFiles,
  getTimes,
  joinLines,
  MONDAY,
  STOP_TIMES_HEADER,
  STOPS,
  zipFeed,
} from '../../builders/feeds';

const mapFiles = (transform) =>
  Object.fromEntries(Object.entries(BASE_FILES).map(([name, text]) => [name, transform(text)]));
const mapRows = (transform) => (text) =>
  joinLines(
    ...text
      .trim()
      .split('\n')
      .map((line) => transform(line.split(',')).join()),
  );
const buildScheduleWithStopTimes = (...rows) =>
  buildSchedule({ 'stop_times.txt': joinLines(STOP_TIMES_HEADER, ...rows) });

async function getWarnings(files) {
  const onWarning = jest.fn();
  await compileFeed(zipFeed(files), { onWarning });
  return onWarning.mock.calls.flat();
}

describe('file syntax', () => {
  it.each([
    ['a BOM', (text) => `\uFEFF${text}`],
    ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
    ['mixed line endings', (text) => text.replace('\n', '\r\n')],
    ['no final newline', (text) => text.trim()],
    ['blank rows', (text) => text.replaceAll('\n', '\n\n,,\n')],
    [
      'quoted values with a BOM and CRLF',
      (text) =>
        `\uFEFF${mapRows((cells) => cells.map((cell) => `"${cell}"`))(text).replaceAll('\n', '\r\n')}`,
    ],
    ['padded values', mapRows((cells) => cells.map((cell) => ` ${cell} `))],
    ['an uppercase header', (text) => text.replace(/.*/, (header) => header.toUpperCase())],
    ['doubled and no-break spaces in names', (text) => text.replaceAll('Main St', 'Main \u00a0St')],
    ['another column order', mapRows((cells) => cells.reverse())],
    ['an unknown column', mapRows((cells) => ['extra', ...cells])],
  ])('compiles the same asset from files with %s', async (_, transform) => {
    expect(await compileFeed(zipFeed(mapFiles(transform)))).toEqual(await compileFeed(zipFeed()));
  });

  it('reads a feed from a directory inside the zip', async () => {
    expect(await compileFeed(zipFeed({}, 'export/gtfs/'))).toEqual(await compileFeed(zipFeed()));
  });

  it('keeps commas and quotes inside a quoted value', async () => {
    const schedule = await buildSchedule({
      'stops.txt': STOPS.replace('Main St at Alder Ave', '"Café, ""Old"" Town"'),
    });
    expect(schedule.getStop('A').name).toBe('Café, "Old" Town');
  });
});

describe('stops', () => {
  const STATION_STOPS = joinLines(
    'stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station,platform_code',
    'A,,48,-122,0,station,2',
    'B,Birch,48.01,-122,,,',
    'C,Cedar,48.02,-122,,,',
    'station,Central,48,-122,1,,',
    'node,,,,3,station,',
  );

  it('uses the id as the code where the feed has no stop_code', async () => {
    expect((await buildSchedule({ 'stops.txt': STATION_STOPS })).getStop('B').code).toBe('B');
  });

  it('lists a platform and not its parent station', async () => {
    const schedule = await buildSchedule({ 'stops.txt': STATION_STOPS });
    expect(schedule.getNearbyStops({ lat: 48, lon: -122 }, 100).map(({ stop }) => stop.id)).toEqual(['A']);
  });

  it('names an unnamed platform after its parent station', async () => {
    expect((await buildSchedule({ 'stops.txt': STATION_STOPS })).getStop('A').name).toBe('Central 2');
  });

  it('omits a stop that no bus serves', async () => {
    expect((await buildSchedule()).getStop('E')).toBeUndefined();
  });
});

describe('routes', () => {
  it.each([
    [3, true],
    [11, true],
    [204, true],
    [704, true],
    [2, false],
    [4, false],
    [715, false],
  ])('for route_type %i, keeping the route is %s', async (routeType, isKept) => {
    const schedule = await buildSchedule({
      'routes.txt': BASE_FILES['routes.txt'].replace('Crosstown,3', `Crosstown,${routeType}`),
      ...createTripFiles({ stops: 'AB' }, { stops: 'AB', routeId: 'r2' }),
    });
    expect(schedule.getRoute('r2') !== undefined).toBe(isKept);
  });

  it('stores the color as #RRGGBB', async () => {
    expect((await buildSchedule()).getRoute('r1').color).toBe('#AA00FF');
  });

  it('warns about an invalid color', async () => {
    const routes = BASE_FILES['routes.txt'].replace('aa00ff', 'red');
    expect(await getWarnings({ 'routes.txt': routes })).toEqual([
      expect.stringContaining('route_color "red"'),
    ]);
  });

  it('uses the long name where the short name is blank', async () => {
    const schedule = await buildSchedule({ 'routes.txt': BASE_FILES['routes.txt'].replace('r1,1,', 'r1,,') });
    expect(schedule.getRoute('r1').shortName).toBe('Main Street');
  });
});

describe('trips', () => {
  const MINIMAL_TRIPS = joinLines('trip_id,route_id,service_id,shape_id', 't1,r1,daily,main');

  it('uses direction 0 where the feed has no direction_id', async () => {
    expect((await buildSchedule({ 'trips.txt': MINIMAL_TRIPS })).getPatternsAtStop('A')[0].directionId).toBe(
      0,
    );
  });

  it("uses the last stop's name where the trip has no headsign", async () => {
    const schedule = await buildSchedule({ 'trips.txt': MINIMAL_TRIPS });
    expect(schedule.getDepartures('A', MONDAY)[0].headsign).toBe('Main St at Cedar Ave');
  });

  it('applies a stop_headsign to its own stop only', async () => {
    const schedule = await buildScheduleWithStopTimes(
      't1,A,1,8:00:00,8:00:00,,,1 Mall',
      't1,B,2,8:05:00,8:05:00',
      't1,C,3,8:10:00,8:10:00',
    );
    expect(['A', 'B'].map((id) => schedule.getDepartures(id, MONDAY)[0].headsign)).toEqual([
      '1 Mall',
      '1 North',
    ]);
  });

  it('orders stops by numeric stop_sequence', async () => {
    const schedule = await buildScheduleWithStopTimes(
      't1,C,10,8:10:00,8:10:00',
      't1,A,1,8:00:00,8:00:00',
      't1,B,2,8:05:00,8:05:00',
    );
    expect(schedule.getPatternsAtStop('A')[0].stops.map(({ stop }) => stop.id)).toEqual(['A', 'B', 'C']);
  });

  it('lists the departure time of a bus that waits at a stop', async () => {
    const schedule = await buildScheduleWithStopTimes('t1,A,1,7:50:00,8:00:00', 't1,B,2,8:05:00,8:05:00');
    expect(getTimes(schedule.getDepartures('A', MONDAY))).toEqual(['08:00']);
  });

  it('interpolates a blank time by the distance between stops', async () => {
    const schedule = await buildScheduleWithStopTimes(
      't1,A,1,8:00:00,8:00:00',
      't1,B,2,,',
      't1,E,3,8:20:00,8:30:00',
    );
    expect(getTimes(schedule.getDepartures('B', MONDAY))).toEqual(['08:05']);
  });

  it('interpolates a blank time by shape_dist_traveled where the feed has it', async () => {
    const schedule = await buildScheduleWithStopTimes(
      't1,A,1,8:00:00,8:00:00,,,,0',
      't1,B,2,,,,,,3',
      't1,E,3,8:20:00,8:20:00,,,,4',
    );
    expect(getTimes(schedule.getDepartures('B', MONDAY))).toEqual(['08:15']);
  });

  it('replaces a trip by the runs of frequencies.txt, up to but not including end_time', async () => {
    const frequencies = joinLines('trip_id,start_time,end_time,headway_secs', 't1,10:00:00,11:00:00,1200');
    const schedule = await buildSchedule({ 'frequencies.txt': frequencies });
    expect(getTimes(schedule.getDepartures('B', MONDAY))).toEqual(['10:05', '10:25', '10:45']);
  });

  it('merges trips with the same stops into one pattern, most trips first', async () => {
    const schedule = await buildTripSchedule({ stops: 'AB' }, { stops: 'ABC', starts: ['09:00', '10:00'] });
    expect(schedule.getPatternsAtStop('A').map(({ tripCount }) => tripCount)).toEqual([2, 1]);
  });

  it('warns about a trip without stop times', async () => {
    const trips = `${BASE_FILES['trips.txt']}t2,r1,daily,0,,main`;
    expect(await getWarnings({ 'trips.txt': trips })).toEqual([expect.stringContaining('Skipped 1 trip')]);
  });

  it('warns about pickups that must be arranged by phone', async () => {
    const stopTimes = joinLines(STOP_TIMES_HEADER, 't1,A,1,8:00:00,8:00:00,2', 't1,B,2,8:05:00,8:05:00');
    expect(await getWarnings({ 'stop_times.txt': stopTimes })).toEqual([expect.stringContaining('by phone')]);
  });
});

describe('shapes', () => {
  it('drops the points within 1 m of the line and keeps the others', async () => {
    const shapes = joinLines(
      'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence',
      'main,48.04,-122,10',
      'main,48,-122,1',
      'main,48.01,-122.000015,2',
      'main,48.02,-122.00002,3',
    );
    const schedule = await buildSchedule({ 'shapes.txt': shapes });
    expect(schedule.getShape(schedule.getPatternsAtStop('A')[0])).toEqual([
      { lat: 48, lon: -122 },
      { lat: 48.02, lon: -122.00002 },
      { lat: 48.04, lon: -122 },
    ]);
  });
});

describe('dates', () => {
  it('reports the first and last dates on which a bus runs', async () => {
    const schedule = await buildTripSchedule({ stops: 'AB', serviceId: 'sundays' });
    expect(schedule.getInfo()).toMatchObject({ startDate: '2026-01-04', endDate: '2026-12-27' });
  });

  it('ends an open-ended calendar in 2099', async () => {
    const calendar = joinLines(CALENDAR_HEADER, 'daily,1,1,1,1,1,1,1,20260101,99991231');
    expect((await buildSchedule({ 'calendar.txt': calendar })).getInfo().endDate).toBe('2099-12-31');
  });
});
