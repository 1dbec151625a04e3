import { getInstructionKind } from '../../../src/controllers/RideEngine/getInstructionKind';
import { createArrivedRide, createCoordinate, createWaitingRide, TestRide } from './rideFixtures';

const FULL_RIDE_KINDS = ['atStop', 'boarded', 'ringBell', 'alight', 'arrived'];

describe('weak signal', () => {
  it('shows after a fix worse than 50 m, which changes nothing else', () => {
    const ride = createWaitingRide().driveTo(1500);
    ride.sendFix({ ...createCoordinate(1560), speedMps: 12, accuracyM: 51 });
    expect(ride.status).toMatchObject({ instructionKind: 'weakSignal', stopsLeft: 2 });
  });

  it('clears at the next accurate fix', () => {
    expect(createWaitingRide().sendFix({ accuracyM: 80 }).standFor(5).status.isSignalWeak).toBe(false);
  });

  it.each([
    [5, 15, 'stayOnBus'],
    [5, 16, 'weakSignal'],
    [15, 45, 'stayOnBus'],
    [15, 46, 'weakSignal'],
  ])('with intervalS %i, %i s without any input shows %s', (intervalS, elapsedS, expectedKind) => {
    const { state, timeMs } = createWaitingRide({ intervalS }).driveTo(600);
    expect(getInstructionKind(state, timeMs + elapsedS * 1000)).toBe(expectedKind);
  });

  it('is a notice beside the bell', () => {
    const ride = createWaitingRide().driveTo(1600).sendTick(60);
    expect(ride.status).toMatchObject({ instructionKind: 'ringBell', isSignalWeak: true });
  });

  it('leaves the buttons working', () => {
    expect(new TestRide().sendTick(60).performAction('confirmOnBus').status.phase).toBe('onBoard');
  });
});

describe('bad fixes', () => {
  it.each([
    ['is out of order', { timeMs: 1000, ...createCoordinate(10) }],
    ['has a negative accuracy', { accuracyM: -1 }],
    ['has no latitude', { lat: NaN }],
    ['is unreachable', { ...createCoordinate(1990), accuracyM: 30 }],
  ])('a fix that %s is ignored', (_, overrides) => {
    const ride = createWaitingRide().driveTo(600);
    const { lastFix } = ride.state.signal;
    expect(ride.sendFix(overrides).state.signal.lastFix).toEqual(lastFix);
  });

  it('a cached fix from before the ride is ignored', () => {
    expect(new TestRide().sendFix({ timeMs: -3_600_000 }).status.phase).toBe('walkingToStop');
  });

  it("a jump that stays at the rider's stop for a minute raises nothing", () => {
    const ride = createWaitingRide().driveTo(200);
    ride.fixOverrides = { ...createCoordinate(2000), accuracyM: 30 };
    expect(ride.standFor(60).alertKinds).toEqual(['atStop', 'boarded']);
  });

  it('a small jump off the route just before the stop does not lose the arrival', () => {
    const ride = createWaitingRide({ intervalS: 15 }).driveTo(1800);
    ride.sendFix({ ...createCoordinate(1800, 330), accuracyM: 30 });
    ride.x = 2000;
    expect(ride.standFor(15).status.instructionKind).toBe('arrived');
  });

  it('a wrong first fix does not block the ride', () => {
    const ride = new TestRide().sendFix({ lat: 50, lon: -100 }).standFor(45).driveTo(2000).standFor(5);
    expect(ride.alertKinds).toEqual(FULL_RIDE_KINDS);
  });

  it('a wrong first fix yields to two fixes that agree', () => {
    expect(new TestRide().sendFix(createCoordinate(3000)).standFor(10).status.phase).toBe('waiting');
  });
});

describe('unknown speed', () => {
  it.each([
    [null, 1],
    [null, 15],
    [-1, 5],
    [0, 5],
  ])('reported as %s every %i s is derived from positions', (speedMps, intervalS) => {
    const ride = new TestRide({ intervalS });
    ride.fixOverrides = { speedMps };
    expect(ride.standFor(30).driveTo(2000).standFor(30).alertKinds).toEqual(FULL_RIDE_KINDS);
  });

  it.each([1, 5, 15])('for a standing bus only, at %i s, still gives each alert', (intervalS) => {
    const ride = new TestRide({ intervalS });
    for (const x of [1500, 2000]) ride.standFor(30, { speedMps: null }).driveTo(x);
    expect(ride.standFor(30, { speedMps: null }).alertKinds).toEqual(FULL_RIDE_KINDS);
  });

  it.each([
    ['for a standing bus only', {}],
    ['for every fix', { speedMps: null }],
  ])('%s does not make a jump a missed stop', (_, fixOverrides) => {
    const ride = new TestRide({ intervalS: 15 });
    ride.fixOverrides = fixOverrides;
    ride.standFor(30).driveTo(2000).standFor(30, { speedMps: null });
    ride.sendFix({ ...createCoordinate(2000, 250), accuracyM: 30, speedMps: null });
    expect(ride.standFor(30, { speedMps: null }).alertKinds).toEqual(FULL_RIDE_KINDS);
  });

  it('drift during a walk is not a missed stop', () => {
    const ride = createArrivedRide();
    ride.fixOverrides = { speedMps: null, accuracyM: 15 };
    ride.walkTo(2070).sendFix(createCoordinate(2115));
    expect(ride.findAlerts('missedStop')).toEqual([]);
  });
});

describe('gaps and late fixes', () => {
  it.each([
    [1700, ['ringBell']],
    [1950, ['alight']],
    [2300, ['missedStop']],
  ])('after a gap that ends at %i m, only %j is raised', (x, expectedKinds) => {
    const ride = createWaitingRide({ warnStops: 3 }).driveTo(200);
    ride.runWithoutSignal(() => ride.driveTo(x - 20)).driveTo(x + 20);
    expect(ride.alertKinds.slice(2)).toEqual(expectedKinds);
  });

  it('three minutes of fixes delivered after a later tick and action keep their alerts and times', () => {
    const liveRide = createWaitingRide().driveTo(1800);
    const lateRide = new TestRide().sendTick(210).performAction('confirmOffBus');
    liveRide.inputs.forEach((input) => lateRide.sendInput(input));
    const listAlerts = (ride) => ride.alerts.map(({ kind, timeMs }) => [kind, timeMs]);
    expect(listAlerts(lateRide)).toEqual(listAlerts(liveRide));
  });
});
