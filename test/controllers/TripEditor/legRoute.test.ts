import { hasShortLastSegment } from '../../../src/controllers/TripEditor/legRoute';
import { createStraightLeg } from '../RideEngine/rideFixtures';

it.each([
  [90, true],
  [300, false],
])('hasShortLastSegment for a last segment of %i m is %s', (lengthM, expectedResult) => {
  expect(hasShortLastSegment(createStraightLeg([0, 500, 500 + lengthM]).stops)).toBe(expectedResult);
});
