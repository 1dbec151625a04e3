import { proposeReturnLeg } from '../../../src/controllers/Transit/returnLeg';
import { buildFeedLeg } from '../../builders/buildFeedLeg';
import { buildSchedule, buildTripSchedule, createTripFiles, STOPS } from '../../builders/feeds';

const HOURLY = ['09:00', '10:00', '11:00', '12:00', '13:00', '14:00', '15:00', '16:00'];

async function describeProposedLeg(...otherTripSpecs) {
  const schedule = await buildTripSchedule({ stops: 'ABCD' }, ...otherTripSpecs);
  const leg = proposeReturnLeg(schedule, buildFeedLeg(schedule, 'A', 'C'));
  return leg && `${leg.routeShortName}: ${leg.boardStop.id} to ${leg.alightStop.id}`;
}

it('proposes the stops across the street', async () => {
  expect(await describeProposedLeg({ stops: 'dcba', directionId: 1 })).toBe('1: c to a');
});

it('proposes another route when the same one does not run back', async () => {
  expect(await describeProposedLeg({ stops: 'cba', routeId: 'r2' })).toBe('2: c to a');
});

it('prefers the same route to a slightly shorter walk', async () => {
  expect(await describeProposedLeg({ stops: 'CBA', routeId: 'r2' }, { stops: 'cba', directionId: 1 })).toBe(
    '1: c to a',
  );
});

it('prefers regular service to one trip a day on the same route', async () => {
  const regular = { stops: 'cba', routeId: 'r2', starts: HOURLY };
  expect(await describeProposedLeg({ stops: 'cba', directionId: 1 }, regular)).toBe('2: c to a');
});

it('crosses the street rather than ride a loop the long way', async () => {
  expect(await describeProposedLeg({ stops: 'CDEedcba', directionId: 1 })).toBe('1: c to a');
});

it.each([
  ['no bus runs back', []],
  ['the way back needs a transfer', [{ stops: 'cb' }, { stops: 'ba', routeId: 'r2' }]],
  ['the bus back does not pick up', [{ stops: 'dcba', noPickup: 'c' }]],
])('proposes nothing when %s', async (_name, tripSpecs) => {
  expect(await describeProposedLeg(...tripSpecs)).toBeNull();
});

it('does not propose the outbound bus when both stops are within a walk', async () => {
  const schedule = await buildSchedule({
    'stops.txt': STOPS.replace('48.01', '48.002'),
    ...createTripFiles({ stops: 'AB' }),
  });
  expect(proposeReturnLeg(schedule, buildFeedLeg(schedule, 'A', 'B'))).toBeNull();
});
