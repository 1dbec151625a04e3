import { describeOtherBus } from '../../src/constants/instructions';
import { buildTripDraft } from '../builders/records';

it('says to ask the driver when a bus that misses the stop has the same sign', () => {
  const otherBus = { headsign: '1 Downtown', hasSameSign: true };
  expect(describeOtherBus({ trip: buildTripDraft(), otherBus })).toBe(
    'Not every bus 1 goes to your stop. Ask the driver for Birch St.',
  );
});
