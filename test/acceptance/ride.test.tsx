import { act, screen } from '@testing-library/react-native';

import { getNextLegDeparture } from '../../src/controllers/Transit/tripLegs';
import { MINUTE_MS } from '../../src/utils/time';
import { buildCheckpointDraft } from '../builders/records';
import { buildLegPath } from '../builders/rides';
import { enableLiveFeed } from '../harness/enableLiveFeed';
import { advanceTime } from '../harness/renderApp';
import { pressStepButton, queryInstruction, startRide } from '../harness/rideActions';
import { buildSampleTrip, createServices, getSampleSchedule } from '../harness/sampleTown';

describe('acceptance 7: stop count and bell alert', () => {
  const startRideWithWarning = () => startRide({ settings: { warnStops: 2 } });
  const countNotifications = ({ notifier }: ReturnType<typeof createServices>, title: string) =>
    notifier.notifications.filter((entry) => entry.kind !== 'progress' && entry.title === title).length;

  it('counts the stops down under "Stay on the bus"', async () => {
    const ride = await startRideWithWarning();
    for (const count of [5, 4, 3]) {
      await ride.driveUntilStopsLeft(count);
      expect(queryInstruction('Stay on the bus')).toBeOnTheScreen();
      expect(screen.getByText(`${count} stops left`)).toBeOnTheScreen();
    }
  });

  it('sends the warning when 2 stops are left', async () => {
    const ride = await startRideWithWarning();
    await ride.driveUntilStopsLeft(3);
    expect(countNotifications(ride.services, 'Get ready to ring the bell')).toBe(0);

    await ride.driveUntilStopsLeft(2);
    expect(queryInstruction('Get ready to ring the bell')).toBeOnTheScreen();
    expect(countNotifications(ride.services, 'Get ready to ring the bell')).toBe(1);
  });

  it('vibrates once for the warning', async () => {
    const ride = await startRideWithWarning();
    await ride.driveUntilStopsLeft(3);
    ride.services.vibrator.alerts.length = 0;
    await ride.driveUntilStopsLeft(2);
    expect(ride.services.vibrator.alerts).toEqual(['step']);
  });

  it('plays one sound for the warning', async () => {
    const ride = await startRideWithWarning();
    await ride.driveUntilStopsLeft(3);
    ride.services.soundPlayer.sounds.length = 0;
    await ride.driveUntilStopsLeft(2);
    expect(ride.services.soundPlayer.sounds).toEqual(['step']);
  });

  it('tells the rider to stay on the bus during the warning', async () => {
    const ride = await startRideWithWarning();
    await ride.driveUntilStopsLeft(2);

    expect(screen.getByText('Not yet. Stay on the bus.')).toBeOnTheScreen();
  });

  it('shows the count during the warning', async () => {
    const ride = await startRideWithWarning();
    await ride.driveUntilStopsLeft(2);

    expect(screen.getByText('2 stops left')).toBeOnTheScreen();
  });

  it('sends the bell notification only after the stop before the last', async () => {
    const ride = await startRideWithWarning();
    await ride.driveUntilStopsLeft(2);
    expect(countNotifications(ride.services, 'Ring the bell now')).toBe(0);

    await ride.driveUntilStopsLeft(1);
    expect(countNotifications(ride.services, 'Ring the bell now')).toBe(1);
  });

  it('says to ring the bell when 1 stop is left', async () => {
    const ride = await startRideWithWarning();
    await ride.driveUntilStopsLeft(1);
    expect(queryInstruction('Ring the bell now')).toBeOnTheScreen();
    expect(screen.getByText('1 stop left')).toBeOnTheScreen();
  });

  it.each(['Get ready to ring the bell', 'Ring the bell now'])(
    'sends "%s" once in a whole ride',
    async (title) => {
      const { services, driveToArrival } = await startRideWithWarning();
      await driveToArrival();

      expect(countNotifications(services, title)).toBe(1);
    },
  );

  it('vibrates for the bell once in a whole ride', async () => {
    const { services, driveToArrival } = await startRideWithWarning();
    await driveToArrival();

    expect(services.vibrator.alerts.filter((signal) => signal === 'bell')).toHaveLength(1);
  });
});

describe('acceptance 8: checkpoint alert', () => {
  const CHECKPOINT_M = 400;

  async function driveToCheckpoint() {
    const services = createServices();
    const photoFile = await services.photoStore.savePhoto('file:///tower.jpg');
    const position = buildLegPath(getSampleSchedule(), buildSampleTrip()).getPosition(CHECKPOINT_M);
    const checkpoints = [buildCheckpointDraft({ ...position, photoFile })];
    const ride = await startRide({ services, trips: [buildSampleTrip({ checkpoints })] });
    await ride.driveToDistance(CHECKPOINT_M);
    return { ...ride, photoUri: services.photoStore.getPhotoUri(photoFile) };
  }

  it('says which side to look', async () => {
    await driveToCheckpoint();

    expect(queryInstruction('Look LEFT')).toBeOnTheScreen();
  });

  it('shows the description', async () => {
    await driveToCheckpoint();

    expect(screen.getByText('The red water tower')).toBeOnTheScreen();
  });

  it('shows the picture', async () => {
    const { photoUri } = await driveToCheckpoint();
    expect(screen.getByTestId('stored-image', { includeHiddenElements: true })).toHaveProp('source', [
      { uri: photoUri },
    ]);
  });

  it('logs an event', async () => {
    const { container } = await driveToCheckpoint();
    await act(() => container.ride.closeRide());
    const [log] = await container.rideLogs.loadRideLogs();
    expect(log?.events.filter(({ type }) => type === 'checkpoint')).toMatchObject([{ detail: 'left' }]);
  });
});

describe('acceptance 9: missed stop', () => {
  async function drivePastStop() {
    const ride = await startRide();
    await ride.driveToDistance(ride.path.lengthM + 160);
    return ride;
  }

  it('says to get off at the next stop', async () => {
    await drivePastStop();
    expect(queryInstruction('Get off at the next stop')).toBeOnTheScreen();
  });

  it('says to ring the bell', async () => {
    await drivePastStop();

    expect(screen.getByText(/^Ring the bell\./)).toBeOnTheScreen();
  });

  it('names the next stop', async () => {
    await drivePastStop();
    const nextStop = buildSampleTrip({}, { alightIndex: 7 }).alightStop;

    expect(screen.getByText(`Next stop: ${nextStop.name}`, { exact: false })).toBeOnTheScreen();
  });

  it('opens a text to the primary helper', async () => {
    const { services } = await drivePastStop();
    await pressStepButton('Text Maria');
    expect(services.appLauncher.composedTexts).toEqual([
      { phone: '+13605550142', body: expect.stringContaining('I missed my stop') },
    ]);
  });

  it('says "Stay here" once the rider is off the bus', async () => {
    await drivePastStop();
    await pressStepButton('I am off the bus');

    expect(queryInstruction('Stay here')).toBeOnTheScreen();
  });
});

describe('acceptance 11: offline countdown', () => {
  const LIVE_DELAY_MS = 4 * MINUTE_MS;

  /** The feed predicts a delay, so that a live countdown would differ from the scheduled one. */
  async function waitAtStop({ isOnline }: { isOnline: boolean }) {
    const services = createServices();
    enableLiveFeed(services, LIVE_DELAY_MS);
    services.network.setOnline(isOnline);
    await advanceTime(6 * MINUTE_MS);
    const ride = await startRide({ services });
    await ride.playStationaryFixes();
    return ride;
  }

  it('counts down to the scheduled time', async () => {
    const { trip } = await waitAtStop({ isOnline: false });
    const departure = getNextLegDeparture(getSampleSchedule(), trip, Date.now());
    const minutesLeft = Math.floor((Date.parse(departure?.scheduledAt ?? '') - Date.now()) / MINUTE_MS);
    expect(screen.getByText(`${minutesLeft} minutes`)).toBeOnTheScreen();
  });

  it('tags the time as scheduled', async () => {
    await waitAtStop({ isOnline: false });

    expect(screen.getByText('scheduled')).toBeOnTheScreen();
  });

  it('shows the "No live data" banner', async () => {
    await waitAtStop({ isOnline: false });
    expect(screen.getByText('No live data')).toBeOnTheScreen();
  });

  it('shows a live time when online', async () => {
    await waitAtStop({ isOnline: true });

    expect(screen.getByText('live')).toBeOnTheScreen();
  });

  it('shows no banner when online', async () => {
    await waitAtStop({ isOnline: true });

    expect(screen.queryByText('No live data')).toBeNull();
  });
});
