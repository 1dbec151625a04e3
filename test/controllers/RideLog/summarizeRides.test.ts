import { summarizeRides } from '../../../src/controllers/RideLog/summarizeRides';
import { buildRideLog } from '../../builders/records';

const buildEvent = (type, detail) => ({ type, detail, at: '2026-10-05T17:10:00.000Z' });

it('counts rides and arrivals', () => {
  const rideLogs = ['arrived', 'ended', 'missed', 'arrived'].map((outcome) => buildRideLog({ outcome }));
  expect(summarizeRides(rideLogs)).toEqual({
    rideCount: 4,
    arrivedCount: 2,
    arrivedWithoutHelpCount: 2,
    missedStopCount: 1,
    wrongBusCount: 0,
  });
});

it.each([
  ['helpCall', 'helper', 0],
  ['helpCall', 'emergency', 0],
  ['helpText', 'lost', 0],
  ['helpText', 'location', 0],
  ['helpText', 'arrived', 1],
])('with a %s of %s, counts %i arrivals without help', (type, detail, expected) => {
  const rideLog = buildRideLog({ events: [buildEvent(type, detail)] });
  expect(summarizeRides([rideLog]).arrivedWithoutHelpCount).toBe(expected);
});

it('counts a missed stop on a ride that was then ended', () => {
  const rideLog = buildRideLog({ outcome: 'ended', events: [buildEvent('stateChange', 'missedStop')] });
  expect(summarizeRides([rideLog]).missedStopCount).toBe(1);
});

it('counts a ride with two wrong-bus warnings once', () => {
  const events = ['wrongBus', 'rejoined', 'wrongBus'].map((detail) => buildEvent('offRoute', detail));
  expect(summarizeRides([buildRideLog({ events })]).wrongBusCount).toBe(1);
});
