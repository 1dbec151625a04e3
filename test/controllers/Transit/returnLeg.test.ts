import { proposeReturnLeg } from '../../../src/controllers/Transit/returnLeg';
import { buildSchedule, buildTripSchedule, createTripFiles, STOPS } from '../../scripts/feed/buildFeed';
import { buildLeg } from './buildLeg';

const HOURLY = ['09:00', '10:00', '11:00', '12:00', '13:00', '14:00', '15:00', '16:00'];

async function proposeReturn(...otherTripSpecs) {
  const schedule = await buildTripSchedule({ stops: 'ABCD' }, ...otherTripSpecs);
  const leg = proposeReturnLeg(schedule, buildLeg(schedule, 'A', 'C'));
  return leg && `${leg.routeShortName}: ${leg.boardStop.id} to ${leg.alightStop.id}`;
}

it('proposes the stops across the street', async () => {
  expect(await proposeReturn({ stops: 'dcba', directionId: 1 })).toBe('1: c to a');
});

it('proposes another route when the same one does not run back', async () => {
  expect(await proposeReturn({ stops: 'cba', routeId: 'r2' })).toBe('2: c to a');
});

it('prefers the same route to a slightly shorter walk', async () => {
  expect(await proposeReturn({ stops: 'CBA', routeId: 'r2' }, { stops: 'cba', directionId: 1 })).toBe(
    '1: c to a',
  );
});

it('prefers regular service to one trip a day on the same route', async () => {
  const regular = { stops: 'cba', routeId: 'r2', starts: HOURLY };
  expect(await proposeReturn({ stops: 'cba', directionId: 1 }, regular)).toBe('2: c to a');
});

it('crosses the street rather than ride a loop the long way', async () => {
  expect(await proposeReturn({ stops: 'CDEedcba', directionId: 1 })).toBe('1: c to a');
});

it.each([
  ['no bus runs back', []],
  ['the way back needs a transfer', [{ stops: 'cb' }, { stops: 'ba', routeId: 'r2' }]],
  ['the bus back does not pick up', [{ stops: 'dcba', noPickup: 'c' }]],
])('proposes nothing when %s', async (_, tripSpecs) => {
  expect(await proposeReturn(...tripSpecs)).toBeNull();
});

it('does not propose the outbound bus when both stops are within a walk', async () => {
  const schedule = await buildSchedule({
    'stops.txt': STOPS.replace('48.01', '48.002'),
    ...createTripFiles({ stops: 'AB' }),
  });
  expect(proposeReturnLeg(schedule, buildLeg(schedule, 'A', 'B'))).toBeNull();
});
