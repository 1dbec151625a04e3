import { createTestEnvironment, DEV_START_TIME, loadSampleEnvironment } from '../../harness/devEnvironment';
import { setUpSampleTown } from '../../harness/sampleTown';

setUpSampleTown(Date.parse(DEV_START_TIME));

async function startLibraryRide(switches = {}) {
  const environment = await loadSampleEnvironment();
  const { controls, ride, trips } = environment;
  const instructionKinds = [];
  ride.store.subscribe(({ view }) => {
    if (view && view.status.instructionKind !== instructionKinds.at(-1)) {
      instructionKinds.push(view.status.instructionKind);
    }
  });
  await controls.setSwitches(switches);
  await ride.startRide(trips.store.getState().trips[0]);
  return { ...environment, instructionKinds };
}

const NORMAL_INSTRUCTION_KINDS = [
  'goToStop',
  'waitForBus',
  'getOnBus',
  'stayOnBus',
  'checkpoint',
  'stayOnBus',
  'checkpoint',
  'stayOnBus',
  'ringBell',
  'getOff',
  'arrived',
  'offBus',
];

describe('playback', () => {
  it('shows every instruction of a normal ride in order', async () => {
    const { runPlayback, instructionKinds } = await startLibraryRide();
    void runPlayback();
    await jest.advanceTimersByTimeAsync(150_000);
    expect(instructionKinds).toEqual(NORMAL_INSTRUCTION_KINDS);
  });

  it('does not advance while paused', async () => {
    const { runPlayback, instructionKinds } = await startLibraryRide({ speed: 'pause' });
    void runPlayback();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(instructionKinds).toEqual(['goToStop']);
  });

  it('lets a bus pass that is due before the rider can reach the stop', async () => {
    const { controls, ride, trips } = await loadSampleEnvironment();
    await controls.setSwitches({ feed: 'timetable' });
    await controls.fixClock('2030-03-05T10:13:45-08:00');
    await ride.startRide(trips.store.getState().trips[0]);
    await controls.playRideUntil('waitForBus');
    expect(ride.store.getState().view.busWait.departure.scheduledAt).toBe('2030-03-05T18:30:00.000Z');
  });

  it('sends an unscheduled bus when none runs until the next day', async () => {
    const { controls, ride, trips } = await loadSampleEnvironment();
    await controls.fixClock('2030-03-05T23:00:00-08:00');
    await ride.startRide(trips.store.getState().trips.find(({ name }) => name === 'Shopping'));
    await controls.playRideUntil('offBus');
    expect(ride.store.getState().view.status.outcome).toBe('arrived');
  });

  it('continues after a reload', async () => {
    const { controls, baseServices } = await startLibraryRide();
    await controls.playRideUntil('ringBell');
    jest.clearAllTimers();
    const reloaded = await createTestEnvironment(baseServices);
    await reloaded.controls.playRideUntil('offBus');
    expect(reloaded.ride.store.getState().view.status.outcome).toBe('arrived');
  });
});

describe('scenarios', () => {
  it.each([
    ['missedStop', 'missedStop'],
    ['missedStop', 'stayHere'],
    ['wrongBus', 'wrongBus'],
    ['oppositeDirection', 'wrongBus'],
    ['weakSignal', 'weakSignal'],
    ['signalLost', 'weakSignal'],
    ['lateBus', 'busLate'],
  ])('%s reaches %s', async (scenario, instructionKind) => {
    const { controls, instructionKinds } = await startLibraryRide({ scenario });
    await controls.playRideUntil(instructionKind);
    expect(instructionKinds.at(-1)).toBe(instructionKind);
  });

  it.each(['wrongBus', 'weakSignal', 'signalLost', 'lateBus'])(
    '%s recovers and arrives',
    async (scenario) => {
      const { controls, ride } = await startLibraryRide({ scenario });
      await controls.playRideUntil('offBus');
      expect(ride.store.getState().view.status.outcome).toBe('arrived');
    },
  );

  it('continues signalLost until the scheduled notification fires', async () => {
    const { controls, store } = await startLibraryRide({ scenario: 'signalLost' });
    await controls.playRideUntil('weakSignal');
    const { title } = store.getState().scheduledNotification;
    await controls.playRideUntil('ringBell');
    expect(controls.getLog()).toContainEqual(expect.objectContaining({ title }));
  });
});

describe("the rider's buttons", () => {
  it.each([
    [['confirmAtStop']],
    [['confirmAtStop', 'confirmOnBus']],
    [['confirmAtStop', 'confirmOnBus', 'confirmNotOnBus']],
  ])('arrives after %j during the walk', async (actions) => {
    const { controls, ride } = await startLibraryRide();
    await controls.playRideUntil('goToStop');
    for (const action of actions) await ride.performAction(action);
    await controls.playRideUntil('offBus');
    expect(ride.store.getState().view.status.outcome).toBe('arrived');
  });
});

describe('playRideUntil', () => {
  it('rejects when the scenario never shows the instruction', async () => {
    const { controls } = await startLibraryRide();
    await expect(controls.playRideUntil('wrongBus')).rejects.toThrow('without "wrongBus"');
  });

  it('rejects outside a ride', async () => {
    const { controls } = await loadSampleEnvironment();
    await expect(controls.playRideUntil('ringBell')).rejects.toThrow('requires a running ride');
  });
});
