import { buildSchedule, createTripFiles, joinLines } from '../../builders/feeds';

const NAMES = {
  A: 'Holly St at State St',
  B: 'State St at Holly St',
  C: 'Harbor Station',
  D: 'Station Rd at Harbor Pkwy',
  E: 'Café Street & Anderson Avenue',
  F: "St. Mary's Church",
  G: 'Marine Dr at 7100 Block',
  H: 'N 3rd Ave at McLeod Rd',
};
let schedule;

beforeAll(async () => {
  schedule = await buildSchedule({
    'stops.txt': joinLines(
      'stop_id,stop_code,stop_name,stop_lat,stop_lon',
      ...Object.entries(NAMES).map(([id, name], index) => `${id},710${index},${name},48.0${index},-122`),
    ),
    ...createTripFiles({ stops: Object.keys(NAMES).join('') }),
  });
});

const searchIds = (query, limit = 10) =>
  schedule
    .searchStops(query, limit)
    .map(({ id }) => id)
    .join('');

it.each([
  'holly state',
  'HOLLY  STATE ',
  'Holly & State',
  'holly and state',
  'holly@state',
  'Holly St. / State St.',
  'Holly Street at State Street',
  'Holly and N State',
  'hol stat',
])('finds both stops of the corner for %j, in the order typed', (query) => {
  expect(searchIds(query)).toBe('AB');
});

it.each([
  ['a code', '7103', 'D'],
  ['a code as a sign shows it', 'Stop #7103', 'D'],
  ['a code before a name with that number', '7100', 'AG'],
  ['a station before a street with its words', 'Harbor Station', 'CD'],
  ['words in another order', 'anderson café', 'E'],
  ['an accented name without the accent', 'cafe', 'E'],
  ['a plain name with an accent', 'marîne', 'G'],
  ['a full word by its abbreviation', 'cafe st anderson ave', 'E'],
  ['an abbreviation by part of the full word', 'harbor parkw', 'D'],
  ['an abbreviation by part of it', 'harbor pk', 'D'],
  ['a saint', 'saint marys', 'F'],
  ['a curly apostrophe', 'mary’s', 'F'],
  ['a spelled ordinal', 'north third', 'H'],
  ['"Mc" with a space', 'mc leod', 'H'],
  ['a name that starts like a filler word', 'and', 'E'],
  ['a name while "and" is being typed', 'marine an', 'G'],
])('finds %s', (_name, query, expectedIds) => {
  expect(searchIds(query)).toBe(expectedIds);
});

it.each(['', '  ', '(*&', 'holly marine', 'constructor', 'holly '.repeat(100)])(
  'finds nothing for %j',
  (query) => {
    expect(searchIds(query)).toBe('');
  },
);

it('returns the best matches up to the limit', () => {
  expect(searchIds('state holly', 1)).toBe('B');
});
