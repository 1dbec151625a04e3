import { proposeReturnLeg } from '../../../src/controllers/Transit/returnLeg';
import { HOUR_MS } from '../../../src/utils/time';
import { buildTripDraft } from '../../builders/records';
import { buildFix } from '../../builders/rides';
import { createRideHarness } from '../../harness/createRideHarness';
import { setUpSampleTown } from '../../harness/sampleTown';

setUpSampleTown();

/** Route 22 runs from 7:00 to 19:00, and not on Sundays. */
function createDaytimeHarness(localTime) {
  jest.setSystemTime(Date.parse(`2026-10-05T${localTime}:00-07:00`));
  return createRideHarness({ leg: { routeId: '22' } });
}

const findProblem = ({ app, trip }, acceptedKinds = []) => app.readiness.findProblem(trip, acceptedKinds);

function saveReturnTrip({ app, schedule, trip }) {
  return app.trips.saveTrip(buildTripDraft({ ...proposeReturnLeg(schedule, trip), outboundTripId: trip.id }));
}

describe('findProblem', () => {
  it('finds none when every check passes', async () => {
    const harness = await createRideHarness();
    harness.locationSource.currentFix = buildFix(harness.trip.boardStop);
    expect(await findProblem(harness)).toBeNull();
  });

  it('finds none after one second without a position', async () => {
    const harness = await createRideHarness();
    harness.locationSource.shouldStallCurrentFix = true;
    const problem = findProblem(harness);
    await jest.advanceTimersByTimeAsync(1000);
    expect(await problem).toBeNull();
  });

  it.each([
    ['tripChanged', ({ trip }) => (trip.routeId = 'gone')],
    ['locationOff', ({ locationSource }) => (locationSource.access.areServicesEnabled = false)],
    [
      'outsideCity',
      ({ locationSource }) => (locationSource.currentFix = buildFix({ lat: 47.6, lon: -122.3 })),
    ],
    ['lowBattery', ({ battery }) => (battery.level = 0.1)],
  ])('finds %s', async (kind, injectFault) => {
    const harness = await createRideHarness();
    injectFault(harness);
    expect(await findProblem(harness)).toEqual({ kind });
  });

  it.each([
    ['longWait', '05:00', '2026-10-05'],
    ['noMoreBuses', '20:00', '2026-10-06'],
  ])('finds %s at %s, with the next bus', async (kind, localTime, date) => {
    expect(await findProblem(await createDaytimeHarness(localTime))).toMatchObject({
      kind,
      nextDeparture: { scheduledAt: expect.stringContaining(date) },
    });
  });

  it('moves to the next problem once the first is accepted', async () => {
    const harness = await createDaytimeHarness('05:00');
    harness.battery.level = 0.1;
    expect(await findProblem(harness, ['longWait'])).toEqual({ kind: 'lowBattery' });
  });

  it.each([
    ['18:35', { kind: 'noBusHome' }],
    ['12:00', null],
  ])('with a return trip at %s finds %j', async (localTime, expected) => {
    const harness = await createDaytimeHarness(localTime);
    await saveReturnTrip(harness);
    expect(await findProblem(harness)).toEqual(expected);
  });

  it('does not look for a bus home without a return trip', async () => {
    expect(await findProblem(await createDaytimeHarness('18:35'))).toBeNull();
  });

  it('skips the time checks once the schedule has expired', async () => {
    const harness = await createRideHarness();
    jest.setSystemTime(harness.schedule.getInfo().validity.endMs + HOUR_MS);
    expect(await findProblem(harness)).toBeNull();
  });
});
