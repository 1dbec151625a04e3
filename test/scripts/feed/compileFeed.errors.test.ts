import { compileFeed } from '../../../scripts/feed/compileFeed';
import { MAX_TEXT_BYTES } from '../../../scripts/feed/feedLimits';
import { BASE_FILES, joinLines, STOPS, zipFeed } from '../../builders/feeds';

describe('a broken row', () => {
  it.each([
    [
      'agency.txt',
      'America/Los_Angeles',
      'Pacific',
      'row 2: agency_timezone is "Pacific", expected an IANA time zone',
    ],
    ['stops.txt', '48.01', '148.01', 'row 4: stop_lat is "148.01", expected decimal degrees'],
    ['stops.txt', '48.01', '', 'row 4: stop "B" needs both stop_lat and stop_lon'],
    ['stops.txt', 'B,101', 'A,101', 'row 4: stop_id "A" is a duplicate'],
    ['stops.txt', 'Main St at Alder Ave', '', 'row 2: stop "A" has no stop_name'],
    ['stops.txt', 'St at Birch', 'St, Birch', 'row 4: 6 values for 5 columns'],
    ['stops.txt', 'Main St at Birch', '"Main St at Birch', 'row 4: Quoted field unterminated'],
    ['stops.txt', 'stop_id', 'id', 'row 1: column stop_id is missing'],
    ['stops.txt', 'stop_code', 'stop_name', 'row 1: column stop_name appears twice'],
    ['stops.txt', /\n/g, '\r', 'row 1: lines end in CR'],
    ['routes.txt', /,/g, ';', 'row 1: column route_id is missing from the comma-separated header'],
    ['routes.txt', '1,Main Street', ',', 'row 2: route_short_name and route_long_name are both blank'],
    ['calendar.txt', '20261231', '20260230', 'row 2: end_date is "20260230", expected a date as YYYYMMDD'],
    ['calendar.txt', '20261231', '20251231', 'row 2: end_date is before start_date'],
    ['trips.txt', 'r1', 'r9', 'row 2: route_id "r9" is not in routes.txt'],
    ['trips.txt', 'daily', 'never', 'row 2: service_id "never" is not in calendar.txt'],
    ['trips.txt', 'main', '', 'row 2: shape_id is blank'],
    ['shapes.txt', '-122,2', '-122,1', 'row 3: shape "main" repeats shape_pt_sequence 1'],
    ['stop_times.txt', 't1,B', 't1,Z', 'row 3: stop_id "Z" is not in stops.txt'],
    ['stop_times.txt', 't1,B', 't9,B', 'row 3: trip_id "t9" is not in trips.txt'],
    ['stop_times.txt', '8:05:00', '8:65:00', 'row 3: arrival_time is "8:65:00", expected a time'],
    ['stop_times.txt', 'B,2', 'B,1', 'row 3: trip "t1" repeats stop_sequence 1'],
    ['stop_times.txt', /8:05:00/g, '0:05:00', 'row 3: trip "t1" goes back in time'],
    ['stop_times.txt', /8:10:00/g, '', 'row 4: trip "t1" needs a time at its first and last stop'],
  ])('in %s with %s replaced by "%s" reports %s', async (fileName, pattern, replacement, message) => {
    const zip = zipFeed({ [fileName]: BASE_FILES[fileName].replace(pattern, replacement) });
    await expect(compileFeed(zip)).rejects.toThrow(`${fileName}, ${message}`);
  });
});

describe('a broken feed', () => {
  const FREQUENCIES_HEADER = 'trip_id,start_time,end_time,headway_secs';

  it.each([
    ['The feed has no shapes', { 'shapes.txt': null }],
    ['stops.txt is missing', { 'stops.txt': null }],
    ['calendar.txt and calendar_dates.txt are both missing', { 'calendar.txt': null }],
    ['agency.txt has no rows', { 'agency.txt': '' }],
    ['no bus trip', { 'routes.txt': BASE_FILES['routes.txt'].replaceAll(',3,', ',2,') }],
    ['no date with bus service', { 'calendar.txt': BASE_FILES['calendar.txt'].replaceAll(',1', ',0') }],
    [
      'stops.txt, row 4: the text is not UTF-8',
      { 'stops.txt': Buffer.from(STOPS.replace('Birch', 'Café'), 'latin1') },
    ],
    ['more than one feed', { 'old/stops.txt': STOPS }],
    ['headway_secs is "0"', { 'frequencies.txt': joinLines(FREQUENCIES_HEADER, 't1,8:00:00,9:00:00,0') }],
    ['limit of 200000 trips', { 'frequencies.txt': joinLines(FREQUENCIES_HEADER, 't1,0:00:00,99:00:00,1') }],
  ])('is refused with "%s"', async (message, files) => {
    await expect(compileFeed(zipFeed(files))).rejects.toThrow(message);
  });
});

describe('a broken zip', () => {
  it('refuses a web page', async () => {
    await expect(compileFeed(Buffer.from('<html>Sign in</html>'))).rejects.toThrow('not a valid zip file');
  });

  it('refuses a truncated zip', async () => {
    await expect(compileFeed(zipFeed().subarray(0, 500))).rejects.toThrow('not a valid zip file');
  });

  it('refuses a corrupt byte that leaves the CSV valid', async () => {
    const zip = zipFeed();
    zip.write('8:04:00', zip.indexOf('8:05:00'));
    await expect(compileFeed(zip)).rejects.toThrow('stop_times.txt fails its CRC-32 check');
  });

  it('refuses an oversized feed by its declared size', async () => {
    const zip = zipFeed();
    const entryOffset = zip.indexOf('PK\x01\x02');
    const [methodOffset, uncompressedSizeOffset, deflateMethod] = [10, 24, 8];
    zip.writeUInt16LE(deflateMethod, entryOffset + methodOffset);
    zip.writeUInt32LE(MAX_TEXT_BYTES + 1, entryOffset + uncompressedSizeOffset);
    await expect(compileFeed(zip)).rejects.toThrow('exceeds the size limit of 250 MB');
  });
});
