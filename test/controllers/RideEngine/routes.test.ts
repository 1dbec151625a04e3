import {
  createCoordinate,
  createLegShape,
  createStraightLeg,
  createWaitingRide,
  STRAIGHT_LEG,
} from './rideFixtures';

/** Out along a street and back, with the stop at 500 served both ways. */
const OUT_AND_BACK_LEG = createLegShape(
  [[0], [1500], [-500]],
  [[0], [500, 0, 'both'], [1500], [1000], [500, 0, 'both']],
);

describe('shapes that meet themselves', () => {
  it.each([1, 5, 15])('a stop served both ways is announced on the way back only, at %i s', (intervalS) => {
    const ride = createWaitingRide({ patterns: [OUT_AND_BACK_LEG], intervalS });
    ride.driveTo(500).standFor(30).driveTo(1500);
    const outboundKinds = ride.alertKinds;
    ride.driveTo(500).standFor(15);
    expect([outboundKinds, ride.alertKinds.slice(2)]).toEqual([
      ['atStop', 'boarded'],
      ['ringBell', 'alight', 'arrived'],
    ]);
  });

  it('a loop that ends at the boarding stop is ridden to its end', () => {
    const corners = [[0], [600], [600, 600], [0, 600], [0]];
    const ride = createWaitingRide({ patterns: [createLegShape(corners, corners)] });
    ride.driveTo(600).driveTo(600, 600).driveTo(0, 600).driveTo(0, 0).standFor(5);
    expect(ride.alertKinds).toEqual(['atStop', 'boarded', 'ringBell', 'alight', 'arrived']);
  });

  it('a bus that skips a spur still gets its bell', () => {
    const leg = createLegShape([[0], [500], [500, 400], [500], [2000]], [[0], [500, 400], [900], [1400]]);
    const ride = createWaitingRide({ patterns: [leg] }).driveTo(1200);
    expect(ride.findAlerts('ringBell')).toMatchObject([{ x: expect.closeTo(950) }]);
  });

  it('just past a corner, the street before it does not hold back the bell', () => {
    const leg = createLegShape([[0], [1000], [1000, 400]], [[0], [1000], [1000, 400]]);
    const ride = createWaitingRide({ patterns: [leg], intervalS: 15 })
      .driveTo(990)
      .standFor(15);
    expect(ride.driveTo(995, 40, 8).status.instructionKind).toBe('ringBell');
  });

  it('a detour that crosses the last segment does not ring the bell', () => {
    const leg = createLegShape([[0], [2000], [2000, 300], [0, 300]], [[0], [1500, 300], [200, 300]]);
    const ride = createWaitingRide({ patterns: [leg] })
      .driveTo(800)
      .driveTo(800, 450);
    expect(ride.alertKinds).toEqual(['atStop', 'boarded']);
  });
});

describe('a turning loop before the stop', () => {
  /** The route passes 15 m from the rider's stop, and reaches it 135 m later. */
  const patterns = [createLegShape([[0], [1060], [1060, 15], [1000, 15]], [[0], [500], [1000, 15]])];

  it('gives "Get off now" when the whole loop falls between two fixes', () => {
    const ride = createWaitingRide({ patterns, intervalS: 15 }).driveTo(990, 0, 12);
    ride.sendFix({ ...createCoordinate(1000, 7), accuracyM: 10 });
    expect(ride.findAlerts('alight')).toHaveLength(1);
  });

  it('does not give it to a bus that waits on its way in', () => {
    expect(createWaitingRide({ patterns }).driveTo(1000).standFor(60).findAlerts('alight')).toEqual([]);
  });

  it('does not count a wait inside the loop as arriving', () => {
    const leg = createLegShape([[0], [1020], [1020, 35], [1000, 35]], [[0], [500], [1000, 35]]);
    const ride = createWaitingRide({ patterns: [leg] }).driveTo(1000);
    expect(ride.standFor(20).status.instructionKind).toBe('getOff');
  });
});

describe('wrong bus', () => {
  it('is raised after 60 s more than 200 m from the route, on a branch that turns off', () => {
    const ride = createWaitingRide().driveTo(800).driveTo(800, 1500, 9);
    expect(ride.alerts.slice(2)).toMatchObject([{ kind: 'wrongBus', y: expect.closeTo(225 + 60 * 9) }]);
  });

  it('is not raised for a short detour', () => {
    const ride = createWaitingRide()
      .driveTo(500)
      .driveTo(500, 250)
      .driveTo(800, 250)
      .driveTo(800)
      .driveTo(2000);
    expect(ride.alertKinds).toEqual(['atStop', 'boarded', 'ringBell', 'alight']);
  });

  it('clears when the bus rejoins the route', () => {
    const ride = createWaitingRide()
      .driveTo(500)
      .driveTo(500, 600)
      .driveTo(1100, 600)
      .driveTo(1100)
      .driveTo(2000);
    expect(ride.alertKinds.slice(2)).toEqual(['wrongBus', 'rejoined', 'ringBell', 'alight']);
  });

  it('is raised once for a bus in the opposite direction', () => {
    const ride = createWaitingRide().driveTo(-300).standFor(30).driveTo(-900);
    expect(ride.alertKinds).toEqual(['atStop', 'wrongBus']);
  });

  it('is raised for a bus that leaves the stop by another street', () => {
    expect(createWaitingRide().driveTo(0, 1000).status).toMatchObject({
      instructionKind: 'wrongBus',
      phase: 'onBoard',
    });
  });

  it('is not raised where the route itself leaves by the street that it came in on', () => {
    const leg = createLegShape([[1500], [0], [1500]], [[1500], [0], [700], [1400]], 1);
    expect(createWaitingRide({ patterns: [leg] }).driveTo(1000).alertKinds).toEqual([
      'atStop',
      'boarded',
      'ringBell',
    ]);
  });

  it('is not raised again after confirmNotOnBus', () => {
    const ride = createWaitingRide().driveTo(-400).performAction('confirmNotOnBus').driveTo(-900);
    expect(ride.findAlerts('wrongBus')).toHaveLength(1);
  });
});

describe('several patterns', () => {
  const points = [[-1000], [700], [700, 600], [1700, 600], [1700], [4000]];
  const patterns = [
    STRAIGHT_LEG,
    createLegShape(points, [[0], [500], [700, 600], [1200, 600], [1700, 600], [2000]]),
  ];

  it('the count follows the most frequent pattern while they overlap', () => {
    expect(createWaitingRide({ patterns }).driveTo(600).status).toMatchObject({ stopsLeft: 3, stopCount: 4 });
  });

  it('the count follows the pattern that the fixes agree with', () => {
    const ride = createWaitingRide({ patterns }).driveTo(700).driveTo(700, 400);
    expect(ride.status).toMatchObject({ stopsLeft: 4, stopCount: 5 });
  });

  it("the bell follows that pattern's previous stop", () => {
    const ride = createWaitingRide({ patterns })
      .driveTo(700)
      .driveTo(700, 600)
      .driveTo(1700, 600)
      .driveTo(1700, 100);
    expect(ride.alerts.slice(2)).toMatchObject([{ kind: 'ringBell', y: expect.closeTo(550) }]);
  });

  it('the bell waits for the local stop when an express shares the street', () => {
    const ride = createWaitingRide({ patterns: [createStraightLeg([0, 2000]), STRAIGHT_LEG] }).driveTo(2000);
    expect(ride.findAlerts('ringBell')).toMatchObject([{ x: expect.closeTo(1550) }]);
  });
});
