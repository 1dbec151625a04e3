import { getLastLegDeparture, getNextLegDeparture } from '../../../src/controllers/Transit/tripLegs';
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/time';
import { createPendingPromise } from '../../builders/createPendingPromise';
import { createRideHarness } from '../../harness/createRideHarness';
import { setUpSampleTown } from '../../harness/sampleTown';

setUpSampleTown();

/** Sets the clock to `leadMinutes` before a scheduled bus. Route 14 runs every 15 minutes. */
async function createWaitHarness(leadMinutes, options?) {
  const harness = await createRideHarness(options);
  const bus = getNextLegDeparture(harness.schedule, harness.trip, Date.now() + HOUR_MS);
  const dueMs = Date.parse(bus.scheduledAt);
  jest.setSystemTime(dueMs - leadMinutes * MINUTE_MS);
  return Object.assign(harness, { bus, dueMs, getBusWait: () => harness.getView().busWait });
}

/** Every bus runs `delayMinutes` late, and leaves the feed's list once it has left the stop. */
function predictDelay({ transitFeed, schedule }, delayMinutes) {
  const delayMs = delayMinutes * MINUTE_MS;
  transitFeed.getDepartures = jest.fn(async (stopId, minutes) =>
    schedule
      .getDepartures(stopId, { startMs: Date.now() - delayMs, endMs: Date.now() + minutes * MINUTE_MS })
      .map((departure) => ({
        ...departure,
        isLive: true,
        predictedAt: new Date(Date.parse(departure.scheduledAt) + delayMs).toISOString(),
      })),
  );
}

describe('with the timetable', () => {
  it('puts the sign in the "Get on" notification', async () => {
    const harness = await createWaitHarness(0.5);
    await harness.startAtStop();
    expect(harness.listAlerts().at(-1)).toMatchObject({
      title: 'Get on bus 14',
      body: 'The sign says 14 Quarry Park',
    });
  });

  it('stops telling the rider to wait when the last bus of the day never comes', async () => {
    const harness = await createRideHarness({ leg: { routeId: '22' } });
    const lastBus = getLastLegDeparture(harness.schedule, harness.trip, Date.now());
    jest.setSystemTime(Date.parse(lastBus.scheduledAt) - 2 * MINUTE_MS);
    await harness.startAtStop();
    await harness.playStationaryFixes(13 * 60);
    expect(harness.listAlertTitles().at(-1)).toBe('No more buses today');
  });

  it('counts down whole minutes to the next bus', async () => {
    const harness = await createWaitHarness(4.5);
    await harness.startAtStop();
    expect(harness.getBusWait()).toMatchObject({
      departure: harness.bus,
      minutesLeft: 4,
      isLiveDataMissing: false,
    });
  });

  it('alerts "Get on bus" once, from fixes alone', async () => {
    const harness = await createWaitHarness(3);
    harness.areTimersPaused = true;
    await harness.startAtStop();
    await harness.playStationaryFixes(8 * 60);
    expect(harness.countAlerts('Get on bus 14')).toBe(1);
  });

  async function waitPastDueTime() {
    const harness = await createWaitHarness(2);
    await harness.startAtStop();
    await harness.playStationaryFixes(5 * 60);
    return harness;
  }

  it('stays at zero after the due time', async () => {
    const harness = await waitPastDueTime();
    expect(harness.getBusWait().minutesLeft).toBe(0);
  });

  it('says that the bus may be late after the due time', async () => {
    const harness = await waitPastDueTime();
    expect(harness.getInstructionKind()).toBe('busLate');
  });

  it('moves to the next bus after 10 minutes', async () => {
    const harness = await createWaitHarness(1);
    await harness.startAtStop();
    await harness.playStationaryFixes(11 * 60);
    expect(harness.getBusWait()).toMatchObject({ minutesLeft: 4, hasSkippedLateBus: true });
  });

  it('guides a rider who boards after 20 minutes without moving', async () => {
    const harness = await createWaitHarness(5);
    await harness.startAtStop();
    await harness.playStationaryFixes(20 * 60);
    await harness.driveToBell();
    expect(harness.countAlerts('Ring the bell now')).toBe(1);
  });

  async function boardEarlyBus() {
    const harness = await createWaitHarness(6);
    await harness.boardBus();
    return harness;
  }

  it('guides a rider whose bus leaves early', async () => {
    const harness = await boardEarlyBus();
    expect(harness.getInstructionKind()).toBe('stayOnBus');
  });

  it('ends the countdown on boarding', async () => {
    const harness = await boardEarlyBus();
    expect(harness.getBusWait()).toBeNull();
  });

  it('does not call a bus late that left before the ride started', async () => {
    const harness = await createWaitHarness(-2);
    await harness.startAtStop();
    expect(harness.getBusWait()).toMatchObject({ minutesLeft: 12, hasSkippedLateBus: false });
  });

  it('does not call a bus late that left before the rider reached the stop', async () => {
    const harness = await createWaitHarness(1);
    await harness.app.ride.startRide(harness.trip);
    await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);
    await harness.playStationaryFixes(5);
    expect(harness.getBusWait()).toMatchObject({ minutesLeft: 12, hasSkippedLateBus: false });
  });

  it('waits for the branch that reaches the stop and names the other', async () => {
    const leg = { routeId: '3', headsign: 'Airport', alightIndex: 6 };
    const harness = await createWaitHarness(30, { leg });
    await harness.startAtStop();
    expect(harness.getBusWait()).toMatchObject({
      departure: { headsign: '3 Airport' },
      otherBus: { headsign: '3 Valley Hospital' },
    });
  });

  it('gives the sign and no time once the schedule has expired', async () => {
    const harness = await createWaitHarness(5);
    jest.setSystemTime(harness.schedule.getInfo().validity.endMs + HOUR_MS);
    await harness.startAtStop();
    expect(harness.getView()).toMatchObject({
      instruction: { speech: expect.stringContaining('14 Quarry Park') },
      busWait: { departure: null, minutesLeft: null, isScheduleExpired: true },
    });
  });
});

describe('with a live feed', () => {
  it('counts down to the prediction', async () => {
    const harness = await createWaitHarness(4.5);
    predictDelay(harness, 3);
    await harness.startAtStop();
    expect(harness.getBusWait()).toMatchObject({ minutesLeft: 7, departure: { isLive: true } });
  });

  it('waits for a delayed bus whose scheduled time has passed', async () => {
    const harness = await createWaitHarness(-2);
    predictDelay(harness, 5);
    await harness.startAtStop();
    expect(harness.getBusWait().departure.tripRef).toBe(harness.bus.tripRef);
  });

  it('does not wait for a bus that has left early', async () => {
    const harness = await createWaitHarness(2);
    predictDelay(harness, -3);
    await harness.startAtStop();
    await harness.playStationaryFixes(4 * 60);
    expect(harness.listAlertTitles()).toEqual(['Go to stop', 'Wait for bus 14']);
  });

  it('refreshes every 30 s', async () => {
    const harness = await createWaitHarness(8);
    predictDelay(harness, 0);
    await harness.startAtStop();
    await harness.playStationaryFixes(60);
    expect(harness.transitFeed.getDepartures).toHaveBeenCalledTimes(3);
  });

  it.each([
    ['offline', ({ network }) => network.setOnline(false)],
    ['stalled', ({ transitFeed }) => transitFeed.getDepartures.mockImplementation(createPendingPromise)],
    ['refused', ({ transitFeed }) => transitFeed.getDepartures.mockRejectedValue(new Error('Refused.'))],
  ])('falls back to the scheduled time when %s', async (_name, injectFault) => {
    const harness = await createWaitHarness(8);
    predictDelay(harness, 3);
    await harness.startAtStop();
    injectFault(harness);
    await harness.playStationaryFixes(40);
    expect(harness.getBusWait()).toMatchObject({ departure: harness.bus, isLiveDataMissing: true });
  });
});

describe('vehicle status', () => {
  async function boardBusWithVehicleStatus(leadMinutes, isLive) {
    const harness = await createWaitHarness(leadMinutes);
    if (isLive) predictDelay(harness, 0);
    harness.transitFeed.getVehicleStatus = jest.fn(async () => ({
      stoppedAtStopId: harness.trip.alightStop.id,
    }));
    await harness.boardBus();
    await harness.driveToBell();
    await harness.playStationaryFixes(15);
    return harness;
  }

  it('says to get off when the boarded bus is reported at the stop', async () => {
    expect((await boardBusWithVehicleStatus(0.5, true)).getInstructionKind()).toBe('getOff');
  });

  it('is not polled when no bus was due at boarding', async () => {
    expect((await boardBusWithVehicleStatus(6, true)).transitFeed.getVehicleStatus).not.toHaveBeenCalled();
  });

  it('follows the bus that moved off, not the one due at a wrong tap', async () => {
    const harness = await createWaitHarness(0.5);
    predictDelay(harness, 0);
    const getVehicleStatus = jest.spyOn(harness.transitFeed, 'getVehicleStatus');
    await harness.startAtStop();
    await harness.app.ride.performAction('confirmOnBus');
    await harness.playStationaryFixes(15 * 60);
    await harness.driveToDistance(200);
    const nextBus = getNextLegDeparture(harness.schedule, harness.trip, harness.dueMs + MINUTE_MS);
    expect(new Set(getVehicleStatus.mock.calls.flat())).toEqual(new Set([nextBus.tripRef]));
  });

  it('is not polled when only the timetable names the bus', async () => {
    expect((await boardBusWithVehicleStatus(0.5, false)).transitFeed.getVehicleStatus).not.toHaveBeenCalled();
  });
});
