import {
  createArrivedRide,
  createCoordinate,
  createLegShape,
  createMissedRide,
  createWaitingRide,
} from './rideFixtures';

const TERMINUS_LEG = createLegShape([[0], [2000]], [[0], [1500], [2000]]);

describe('after arriving', () => {
  it('keeps tracking', () => {
    expect(createArrivedRide().status).toMatchObject({
      instructionKind: 'arrived',
      stopsLeft: 0,
      outcome: null,
    });
  });

  it('ends on confirmOffBus', () => {
    const ride = createArrivedRide().performAction('confirmOffBus');
    expect(ride.status).toMatchObject({ instructionKind: 'offBus', outcome: 'arrived' });
  });

  it.each([
    ['away from the route', 2000, 100],
    ['back along the route', 1880, 0],
  ])('ends when the rider walks %s', (_, x, y) => {
    expect(createArrivedRide().walkTo(x, y).status.instructionKind).toBe('offBus');
  });

  it.each([1, 5, 15])(
    'ends when the rider walks away and the phone reports no speed, at %i s',
    (intervalS) => {
      const ride = createArrivedRide({ intervalS });
      ride.fixOverrides = { speedMps: null, accuracyM: 10 };
      expect(ride.walkTo(2000, 130).status.instructionKind).toBe('offBus');
    },
  );

  it('does not take a jump for a walk', () => {
    const ride = createArrivedRide({ intervalS: 15 }).standFor(60);
    expect(ride.sendFix({ ...createCoordinate(2000, 150), accuracyM: 30 }).status.outcome).toBeNull();
  });

  it('does not take a crawl through a station for a walk', () => {
    const ride = createWaitingRide().driveTo(1950).driveTo(1950, 120, 2.5).standFor(60);
    expect(ride.status.outcome).toBeNull();
  });

  it('does not take a creeping bus for a walk', () => {
    expect(createArrivedRide().driveTo(2150, 0, 1.3).driveTo(2300).status.instructionKind).toBe('missedStop');
  });

  it('does not take a move to a layover bay for a walk', () => {
    const ride = createArrivedRide({ patterns: [TERMINUS_LEG] })
      .driveTo(2000, 70, 2.5)
      .standFor(100);
    expect(ride.status.outcome).toBeNull();
  });

  it('ends after 3 minutes of fixes', () => {
    const ride = createArrivedRide().standFor(200);
    expect(ride.findAlerts('offBus')).toMatchObject([
      { timeMs: ride.findAlerts('arrived')[0].timeMs + 180_000 },
    ]);
  });

  it.each([
    [1, 180],
    [600, 2],
  ])('ends on ticks alone, %i s apart', (intervalS, tickCount) => {
    const ride = createArrivedRide();
    for (let index = 0; index < tickCount; index++) ride.sendTick(intervalS);
    expect(ride.status.outcome).toBe('arrived');
  });

  it('lets queued fixes show a missed stop after a tick has overtaken them', () => {
    const ride = createArrivedRide().sendInput({ type: 'tick', timeMs: 900_000 }).driveTo(2200);
    expect(ride.status.instructionKind).toBe('missedStop');
  });

  it('does not time out as the bus pulls away', () => {
    expect(createArrivedRide().standFor(170).driveTo(2200).status.instructionKind).toBe('missedStop');
  });
});

describe('a missed stop', () => {
  it('is raised once, more than 60 m past the stop', () => {
    const ride = createWaitingRide().driveTo(2800);
    expect(ride.findAlerts('missedStop')).toMatchObject([{ x: expect.closeTo(2100) }]);
  });

  it('is raised for a rider who stays aboard after arriving', () => {
    expect(createArrivedRide().driveTo(2200).status.instructionKind).toBe('missedStop');
  });

  it('is not raised for a rider who walks on along the route', () => {
    expect(createArrivedRide().walkTo(2200).findAlerts('missedStop')).toEqual([]);
  });

  it('keeps the next stop current', () => {
    const ride = createMissedRide();
    const nextStopIds = [2500, 2600, 3100].map((x) => ride.driveTo(x).status.nextStop?.id);
    expect(nextStopIds).toEqual(['2500,0', '3000,0', undefined]);
  });

  it('names no next stop once the bus leaves the route', () => {
    expect(createMissedRide().driveTo(2200, 300).status.nextStop).toBeNull();
  });

  it('is raised past a terminus, with no next stop', () => {
    const ride = createArrivedRide({ patterns: [TERMINUS_LEG] }).driveTo(2000, 150);
    expect(ride.status).toMatchObject({ instructionKind: 'missedStop', nextStop: null });
  });

  it('is raised when the bus passes a terminus between two fixes', () => {
    const ride = createWaitingRide({ patterns: [TERMINUS_LEG], intervalS: 15 }).driveTo(2250, 0, 15);
    expect(ride.status.instructionKind).toBe('missedStop');
  });

  it('ends on confirmOffBus', () => {
    const ride = createMissedRide().performAction('confirmOffBus');
    expect(ride.status).toMatchObject({ instructionKind: 'stayHere', outcome: 'missed' });
  });

  it('ends when the rider walks back', () => {
    const ride = createMissedRide().driveTo(2500).standFor(10).walkTo(2380);
    expect(ride.status.instructionKind).toBe('stayHere');
  });

  it('raises an offBus alert when the rider walks back', () => {
    const ride = createMissedRide().driveTo(2500).standFor(10).walkTo(2380);
    expect(ride.alertKinds.at(-1)).toBe('offBus');
  });

  it('ends when the rider walks away past a terminus', () => {
    const ride = createArrivedRide({ patterns: [TERMINUS_LEG] })
      .driveTo(2000, 500)
      .standFor(10);
    expect(ride.walkTo(2120, 500).status.instructionKind).toBe('stayHere');
  });

  it('does not end while the bus stands or creeps', () => {
    expect(createMissedRide().standFor(300).driveTo(2450, 0, 1.3).status.outcome).toBeNull();
  });
});

describe('actions that end the ride', () => {
  it('confirmOffBus works from "Get off now"', () => {
    const ride = createWaitingRide().driveTo(1950).performAction('confirmOffBus');
    expect(ride.status).toMatchObject({ instructionKind: 'offBus', phase: 'arrived', outcome: 'arrived' });
  });

  it('confirmOffBus is ignored before then', () => {
    expect(createWaitingRide().driveTo(1700).performAction('confirmOffBus').status.outcome).toBeNull();
  });

  it.each([
    ['ended', createWaitingRide],
    ['arrived', createArrivedRide],
    ['missed', createMissedRide],
  ])('endTrip gives the outcome %s', (expectedOutcome, createRide) => {
    expect(createRide().performAction('endTrip').status.outcome).toBe(expectedOutcome);
  });

  it('later fixes change nothing', () => {
    const ride = createWaitingRide().driveTo(500).performAction('endTrip');
    const endedState = ride.state;
    expect(ride.driveTo(2500).state).toBe(endedState);
  });
});
