import { createCoordinate, createWaitingRide } from './rideFixtures';

function createCheckpointRide(checkpointXs, options = {}) {
  const checkpoints = checkpointXs.map((x) => ({ id: `${x}`, ...createCoordinate(x, 10), radiusM: 30 }));
  return createWaitingRide({ checkpoints, ...options });
}

function listCheckpointIds(ride) {
  return ride.findAlerts('checkpoint').map(({ checkpointId }) => checkpointId);
}

it('checkpoints fire once each, in order', () => {
  const ride = createCheckpointRide([400, 900]).driveTo(400).standFor(60).driveTo(2000);
  expect(listCheckpointIds(ride)).toEqual(['400', '900']);
});

it('a checkpoint fires when no fix falls inside its radius', () => {
  expect(listCheckpointIds(createCheckpointRide([675], { intervalS: 15 }).driveTo(750))).toEqual(['675']);
});

it('the card shows on entering the radius', () => {
  const ride = createCheckpointRide([400]).driveTo(380);
  expect(ride.status).toMatchObject({ instructionKind: 'checkpoint', checkpointId: '400' });
});

it('the card goes after 20 s', () => {
  const ride = createCheckpointRide([400]).driveTo(400).standFor(20);
  expect(ride.status).toMatchObject({ instructionKind: 'stayOnBus', checkpointId: null });
});

it('the card gives way to the bell', () => {
  expect(createCheckpointRide([1500]).driveTo(1550).status.instructionKind).toBe('ringBell');
});

it('the card outranks the bell warning', () => {
  expect(createCheckpointRide([1200], { warnStops: 2 }).driveTo(1200).status.instructionKind).toBe(
    'checkpoint',
  );
});

it('a checkpoint that is out of order is skipped', () => {
  expect(listCheckpointIds(createCheckpointRide([900, 400, 1200]).driveTo(2000))).toEqual(['900', '1200']);
});

it('a checkpoint that a gap has left behind is skipped', () => {
  const ride = createCheckpointRide([400, 1200]).driveTo(200);
  expect(listCheckpointIds(ride.runWithoutSignal(() => ride.driveTo(900)).driveTo(2000))).toEqual(['1200']);
});

it('a checkpoint that a detour avoids is skipped', () => {
  const ride = createCheckpointRide([700]).driveTo(500).driveTo(500, 180).driveTo(900, 180).driveTo(900);
  expect(listCheckpointIds(ride.driveTo(2000))).toEqual([]);
});

it('no checkpoint fires for a rider on foot', () => {
  expect(listCheckpointIds(createCheckpointRide([200]).walkTo(300))).toEqual([]);
});
