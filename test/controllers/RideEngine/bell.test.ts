import { createCoordinate, createLegShape, createStraightLeg, createWaitingRide } from './rideFixtures';

describe('the bell', () => {
  it.each([1, 5, 15])('comes in order with a fix every %i s', (intervalS) => {
    const ride = createWaitingRide({ intervalS, warnStops: 2 }).driveTo(2000).standFor(15);
    expect(ride.alertKinds).toEqual(['atStop', 'boarded', 'bellWarning', 'ringBell', 'alight', 'arrived']);
  });

  it('comes in order when fixes arrive faster than intervalS', () => {
    const ride = createWaitingRide({ intervalS: 15, fixIntervalS: 1 }).driveTo(2000).standFor(5);
    expect(ride.alertKinds).toEqual(['atStop', 'boarded', 'ringBell', 'alight', 'arrived']);
  });

  it('counts down the stops', () => {
    const ride = createWaitingRide();
    expect([200, 700, 1200, 1700].map((x) => ride.driveTo(x).status.stopsLeft)).toEqual([4, 3, 2, 1]);
  });

  it('does not bring back a passed stop when the position drifts', () => {
    expect(createWaitingRide().driveTo(530).driveTo(510, 0, 1).status.stopsLeft).toBe(3);
  });

  it.each([
    [2, 1050],
    [3, 550],
  ])('with warnStops %i, warns once at %i m', (warnStops, expectedX) => {
    const ride = createWaitingRide({ warnStops }).driveTo(2000);
    expect(ride.findAlerts('bellWarning')).toMatchObject([{ x: expect.closeTo(expectedX) }]);
  });

  it('rings at the first fix clear of the previous stop', () => {
    const ride = createWaitingRide({ intervalS: 1 }).driveTo(2000);
    expect(ride.findAlerts('ringBell')).toMatchObject([{ x: expect.closeTo(1520) }]);
  });

  it('waits for a bus that pulls in just beyond the previous stop', () => {
    const ride = createWaitingRide().driveTo(1500).driveTo(1530, 0, 4).standFor(60);
    expect(ride.status.instructionKind).toBe('stayOnBus');
  });

  it('waits when the position of a bus that stands at the previous stop drifts ahead', () => {
    const ride = createWaitingRide().driveTo(1500).standFor(10);
    expect(ride.sendFix({ ...createCoordinate(1565), accuracyM: 20 }).findAlerts('ringBell')).toEqual([]);
  });

  it('waits for a bus that is still braking for the previous stop', () => {
    const ride = createWaitingRide().driveTo(1490).driveTo(1525, 0, 7);
    expect(ride.findAlerts('ringBell')).toEqual([]);
  });

  it('needs more distance from an inaccurate fix', () => {
    const ride = createWaitingRide().driveTo(1500);
    ride.fixOverrides = { accuracyM: 45 };
    expect(ride.driveTo(1550).findAlerts('ringBell')).toEqual([]);
  });
});

describe('getting off', () => {
  it("is announced within 80 m of the rider's stop", () => {
    const ride = createWaitingRide({ intervalS: 1 }).driveTo(5).driveTo(2000);
    expect(ride.findAlerts('alight')).toMatchObject([{ x: expect.closeTo(1925) }]);
  });

  it('is not announced at a previous stop that is within 80 m', () => {
    const ride = createWaitingRide({ patterns: [createStraightLeg([0, 940, 1000])] })
      .driveTo(940)
      .standFor(30);
    expect(ride.status.instructionKind).toBe('stayOnBus');
  });

  it('is announced where the previous stop is too close to count as passed', () => {
    const ride = createWaitingRide({ patterns: [createStraightLeg([0, 985, 1000])] })
      .driveTo(1000)
      .standFor(10);
    expect(ride.status.instructionKind).toBe('arrived');
  });

  it('leaves time to hear the bell', () => {
    const ride = createWaitingRide({ patterns: [createStraightLeg([0, 910, 1000])], intervalS: 1 }).driveTo(
      1000,
    );
    expect(ride.findAlerts('alight')[0].timeMs - ride.findAlerts('ringBell')[0].timeMs).toBe(4000);
  });

  it('is announced when a detour ends at the stop', () => {
    const ride = createWaitingRide().driveTo(1200).driveTo(1200, 150).driveTo(2000, 150).driveTo(2000, 0);
    expect(ride.standFor(10).status.instructionKind).toBe('arrived');
  });

  it('is announced when the bus leaves out a turning loop', () => {
    const points = [[0], [1000], [1100], [1100, 45], [1000, 45]];
    const ride = createWaitingRide({ patterns: [createLegShape(points, [[0], [500], [1000, 45]])] });
    expect(ride.driveTo(1000).driveTo(1000, 45).standFor(10).status.instructionKind).toBe('arrived');
  });
});

describe('vehicle status', () => {
  it("announces getting off when the vehicle is stopped at the rider's stop", () => {
    expect(createWaitingRide().driveTo(1800).reportVehicleStop('2000,0').status.instructionKind).toBe(
      'getOff',
    );
  });

  it('stands in for lost fixes', () => {
    const ride = createWaitingRide().driveTo(1200).sendTick(90).reportVehicleStop('2000,0');
    expect(ride.status.instructionKind).toBe('getOff');
  });

  it('ignores another stop', () => {
    expect(createWaitingRide().driveTo(1800).reportVehicleStop('1500,0').status.instructionKind).toBe(
      'ringBell',
    );
  });

  it('is ignored where fixes contradict it', () => {
    expect(createWaitingRide().driveTo(600).reportVehicleStop('2000,0').status.instructionKind).toBe(
      'stayOnBus',
    );
  });

  it('is ignored while an earlier visit to the stop is ahead', () => {
    const leg = createLegShape([[0], [2000], [0]], [[0], [1000, 0, 'twice'], [2000], [1000, 0, 'twice']]);
    const ride = createWaitingRide({ patterns: [leg] })
      .driveTo(600)
      .sendTick(60)
      .reportVehicleStop('twice');
    expect(ride.findAlerts('alight')).toEqual([]);
  });
});
