import * as fc from 'fast-check';

import { createRideState } from '../../../src/controllers/RideEngine/createRideState';
import { reduceRide } from '../../../src/controllers/RideEngine/reduceRide';
import { ridePlanSchema, rideStateSchema } from '../../../src/types/rideEngine';
import { createCoordinate, createWaitingRide } from './rideFixtures';

const PARAMETERS = { seed: 7, numRuns: 150 };
const ALERT_ORDER = [
  'atStop',
  'boarded',
  'bellWarning',
  'ringBell',
  'alight',
  'arrived',
  'missedStop',
  'offBus',
];
const ACTIONS = ['confirmAtStop', 'confirmOnBus', 'confirmNotOnBus', 'confirmOffBus', 'endTrip'];

const createInteger = (min, max) => fc.integer({ min, max });

const driveStep = fc.tuple(createInteger(100, 900), createInteger(3, 18)).map(
  ([distanceM, speedMps]) =>
    (ride) =>
      ride.driveTo(ride.x + distanceM, 0, speedMps),
);

/** Steps of a bus that only moves forward, seen through a faulty receiver. */
const forwardStep = fc.oneof(
  { arbitrary: driveStep, weight: 5 },
  driveStep.map((drive) => (ride) => ride.runWithoutSignal(drive)),
  createInteger(5, 200).map((durationS) => (ride) => ride.standFor(durationS)),
  createInteger(0, 60).map((elapsedS) => (ride) => ride.sendTick(elapsedS)),
  createInteger(0, 400).map((ageS) => (ride) => ride.sendFix({ timeMs: ride.timeMs - ageS * 1000 })),
  createInteger(1000, 3000).map(
    (y) => (ride) => ride.sendFix({ ...createCoordinate(ride.x, y), accuracyM: 30 }),
  ),
  fc.constantFrom({}, { speedMps: null }, { accuracyM: 40 }, { accuracyM: 90 }).map((overrides) => (ride) => {
    ride.fixOverrides = overrides;
  }),
);

const anyStep = fc.oneof(
  { arbitrary: forwardStep, weight: 8 },
  fc.constantFrom(...ACTIONS).map((action) => (ride) => ride.performAction(action)),
  fc.tuple(createInteger(-900, 3000), createInteger(-900, 900)).map(
    ([x, y]) =>
      (ride) =>
        ride.driveTo(x, y),
  ),
  fc
    .constantFrom(NaN, Infinity, -1, 0)
    .chain((value) =>
      fc
        .constantFrom('lat', 'timeMs', 'accuracyM', 'speedMps')
        .map((key) => (ride) => ride.sendFix({ [key]: value })),
    ),
  fc.constant((ride) => ride.reportVehicleStop('2000,0')),
);

function createRideArbitrary(step) {
  const checkpoints = [400, 1200].map((x) => ({ id: `${x}`, ...createCoordinate(x), radiusM: 60 }));
  return fc
    .tuple(fc.constantFrom(1, 2, 3), fc.constantFrom(5, 15), fc.array(step, { minLength: 6, maxLength: 20 }))
    .map(([warnStops, intervalS, steps]) => {
      const ride = createWaitingRide({ warnStops, intervalS, checkpoints });
      steps.forEach((runStep) => runStep(ride));
      return ride;
    });
}

function assertProperty(step, checkRide) {
  fc.assert(fc.property(createRideArbitrary(step), checkRide), PARAMETERS);
}

const copyAsJson = (value) => JSON.parse(JSON.stringify(value));

it('alerts come in order and at most once', () => {
  assertProperty(forwardStep, (ride) => {
    const kinds = ride.alertKinds.filter((kind) => kind !== 'checkpoint');
    expect(kinds).toEqual(ALERT_ORDER.filter((kind) => kinds.includes(kind)));
  });
});

it('the bell never comes before the previous stop', () => {
  assertProperty(forwardStep, (ride) => {
    expect(ride.findAlerts('ringBell').filter(({ x }) => x <= 1500)).toEqual([]);
  });
});

it('no alert follows the end of a ride', () => {
  assertProperty(anyStep, ({ plan, inputs }) => {
    const endTrip = { type: 'action', timeMs: 0, action: 'endTrip' };
    let state = createRideState(plan, 0);
    const lateAlerts = inputs.flatMap((input) => {
      const { alerts } = reduceRide(plan, reduceRide(plan, state, endTrip).state, input);
      state = reduceRide(plan, state, input).state;
      return alerts;
    });
    expect(lateAlerts).toEqual([]);
  });
});

it('restoring the stored plan and state at every input changes nothing', () => {
  assertProperty(anyStep, (ride) => {
    const plan = ridePlanSchema.parse(copyAsJson(ride.plan));
    let state = createRideState(plan, 0);
    const alerts = ride.inputs.flatMap((input) => {
      const result = reduceRide(plan, rideStateSchema.parse(copyAsJson(state)), input);
      state = result.state;
      return result.alerts;
    });
    expect({ state, alerts }).toEqual({
      state: ride.state,
      alerts: ride.alerts.map(({ x, y, ...alert }) => alert),
    });
  });
});

it('reduceRide does not change the state that it is given', () => {
  assertProperty(anyStep, ({ plan, inputs }) => {
    inputs.reduce(
      (state, input) => {
        const json = JSON.stringify(state);
        const result = reduceRide(plan, state, input);
        expect(JSON.stringify(state)).toBe(json);
        return result.state;
      },
      createRideState(plan, 0),
    );
  });
});
