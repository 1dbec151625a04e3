import { createCoordinate, createStraightLeg, createWaitingRide, TestRide } from './rideFixtures';

describe('going to the stop', () => {
  it('reports the distance to the stop', () => {
    expect(new TestRide({ start: [0, 300] }).standFor(5).status).toMatchObject({
      instructionKind: 'goToStop',
      distanceToBoardStopM: 300,
    });
  });

  it('starts waiting within 40 m of the stop', () => {
    const ride = new TestRide({ start: [0, 100] }).walkTo(0, 0);
    expect(ride.alerts).toMatchObject([{ kind: 'atStop', y: expect.closeTo(35) }]);
  });

  it('starts waiting on confirmAtStop', () => {
    expect(new TestRide().performAction('confirmAtStop').status.instructionKind).toBe('waitForBus');
  });

  it.each([
    ['before the stop', -900],
    ['past the stop', 1900],
  ])('does not board a car that follows the route from %s', (_, startX) => {
    expect(new TestRide({ start: [startX] }).driveTo(0).standFor(10).alertKinds).toEqual(['atStop']);
  });

  it('starts waiting when a car passes the stop and turns back to it', () => {
    const ride = new TestRide({ start: [-500] }).driveTo(300).driveTo(0).standFor(10);
    expect(ride.status).toMatchObject({ instructionKind: 'waitForBus', stopsLeft: 4 });
  });
});

describe('waiting', () => {
  it.each([
    [null, 'waitForBus'],
    [61, 'waitForBus'],
    [60, 'getOnBus'],
    [-60, 'getOnBus'],
    [-61, 'busLate'],
  ])('with the bus due in %s s, shows %s', (dueInS, expectedKind) => {
    const ride = createWaitingRide();
    ride.sendInput({ type: 'busDue', timeMs: ride.timeMs, dueMs: dueInS && ride.timeMs + dueInS * 1000 });
    expect(ride.status.instructionKind).toBe(expectedKind);
  });

  it('ignores the due time on the way to the stop', () => {
    expect(new TestRide().sendInput({ type: 'busDue', timeMs: 0, dueMs: 0 }).status.instructionKind).toBe(
      'goToStop',
    );
  });

  it('does not board when the due time passes with no bus', () => {
    const ride = createWaitingRide().sendInput({ type: 'busDue', timeMs: 0, dueMs: 60_000 }).standFor(300);
    expect(ride.status).toMatchObject({ phase: 'waiting', instructionKind: 'busLate' });
  });

  it('raises nothing during a 20-minute wait', () => {
    expect(createWaitingRide().standFor(1200).alertKinds).toEqual(['atStop']);
  });

  it.each([
    ['along the route', 600, 0],
    ['against the route', -600, 0],
    ['away from the route', 0, 600],
  ])('raises nothing for a walk %s', (_, x, y) => {
    expect(createWaitingRide().walkTo(x, y).alertKinds).toEqual(['atStop']);
  });
});

describe('automatic boarding', () => {
  it('boards once the bus is more than 100 m along the route', () => {
    const ride = createWaitingRide().driveTo(400, 0, 9);
    expect(ride.findAlerts('boarded')).toMatchObject([{ x: expect.closeTo(135) }]);
  });

  it('boards a bus that leaves early', () => {
    const ride = createWaitingRide().sendInput({ type: 'busDue', timeMs: 0, dueMs: 600_000 }).driveTo(200);
    expect(ride.status.instructionKind).toBe('stayOnBus');
  });

  it('guides a rider who is never seen at the stop', () => {
    expect(new TestRide({ start: [600] }).driveTo(2000).alertKinds).toEqual([
      'boarded',
      'ringBell',
      'alight',
    ]);
  });

  it('boards before 100 m where the bell is due sooner', () => {
    const ride = createWaitingRide({ patterns: [createStraightLeg([0, 150])] }).driveTo(60, 0, 6);
    expect(ride.alertKinds).toEqual(['atStop', 'boarded', 'ringBell']);
  });

  it('does not board a rider on foot whose position drifts ahead', () => {
    const ride = createWaitingRide().walkTo(39);
    ride.fixOverrides = { accuracyM: 20 };
    ride.walkTo(45.5).sendFix({ ...createCoordinate(115), speedMps: 1.3 });
    expect(ride.sendFix({ ...createCoordinate(120), speedMps: 1.3 }).findAlerts('boarded')).toEqual([]);
  });

  it.each([0, 55])(
    'guides a rider whose short ride, after %i s of waiting, falls in a signal gap',
    (waitS) => {
      const ride = createWaitingRide({ patterns: [createStraightLeg([0, 400])] });
      ride.runWithoutSignal(() => ride.standFor(waitS).driveTo(400)).standFor(10);
      expect(ride.alertKinds).toEqual(['atStop', 'boarded', 'alight', 'arrived']);
    },
  );
});

describe('confirmOnBus', () => {
  it('boards on the way to the stop', () => {
    expect(new TestRide().performAction('confirmOnBus').status.instructionKind).toBe('stayOnBus');
  });

  it.each([
    [[0, 400], 1],
    [[0, 400, 800], 3],
  ])('with stops at %j and warnStops %i, announces no bell at the boarding stop', (stopXs, warnStops) => {
    const ride = createWaitingRide({ patterns: [createStraightLeg(stopXs)], warnStops });
    expect(ride.performAction('confirmOnBus').standFor(120).alertKinds).toEqual(['atStop', 'boarded']);
  });

  it('announces the bell of a one-stop trip once the bus leaves', () => {
    const ride = createWaitingRide({ patterns: [createStraightLeg([0, 400])] });
    expect(ride.performAction('confirmOnBus').driveTo(50).status.instructionKind).toBe('ringBell');
  });

  it("announces nothing to a rider on foot beside the rider's stop", () => {
    const ride = new TestRide({ start: [1600] }).performAction('confirmOnBus').walkTo(2000).standFor(30);
    expect(ride.alertKinds).toEqual(['boarded']);
  });

  it('guides a rider who taps far from the stop and then rides', () => {
    const ride = new TestRide({ start: [0, 500] }).performAction('confirmOnBus').walkTo(0, 0).driveTo(2000);
    expect(ride.alertKinds).toEqual(['boarded', 'ringBell', 'alight']);
  });
});

describe('confirmNotOnBus', () => {
  const createUndoneRide = () =>
    createWaitingRide().performAction('confirmOnBus').performAction('confirmNotOnBus').standFor(30);

  it('returns to waiting', () => {
    expect(createUndoneRide().status.phase).toBe('waiting');
  });

  it('raises no further alert', () => {
    expect(createUndoneRide().alertKinds).toEqual(['atStop', 'boarded']);
  });

  it('returns to walking for a rider who never reached the stop', () => {
    const ride = new TestRide().performAction('confirmOnBus').performAction('confirmNotOnBus');
    expect(ride.status.phase).toBe('walkingToStop');
  });

  it('leaves the real ride with one bell', () => {
    const ride = createWaitingRide()
      .performAction('confirmOnBus')
      .performAction('confirmNotOnBus')
      .driveTo(2000);
    expect(ride.findAlerts('ringBell')).toHaveLength(1);
  });

  it('does not board the same vehicle again, even after a red light', () => {
    const ride = createWaitingRide().driveTo(200).performAction('confirmNotOnBus');
    expect(ride.driveTo(600).standFor(60).driveTo(2000).alertKinds).toEqual(['atStop', 'boarded']);
  });

  it('boards the next vehicle from the stop', () => {
    const ride = createWaitingRide().driveTo(200).performAction('confirmNotOnBus').driveTo(0).standFor(10);
    expect(ride.driveTo(300).status.instructionKind).toBe('stayOnBus');
  });

  it('is ignored late in the ride', () => {
    const ride = createWaitingRide().driveTo(1450).performAction('confirmNotOnBus');
    expect(ride.status).toMatchObject({ phase: 'onBoard', canUndoBoarding: false });
  });
});
