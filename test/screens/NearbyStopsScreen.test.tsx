import { act, fireEvent, screen } from '@testing-library/react-native';

import { getItem } from '../../src/controllers/Transit/collections';
import { MINUTE_MS, SECOND_MS } from '../../src/utils/time';
import { createPendingPromise } from '../builders/createPendingPromise';
import { buildFix } from '../builders/rides';
import { START_MS } from '../builders/startTime';
import { enableLiveFeed } from '../harness/enableLiveFeed';
import { createServicesAt, findStop, openNearbyStops, queryStopCards } from '../harness/nearbyStopsActions';
import { advanceTime, pressControl, setAppState } from '../harness/renderApp';
import { createServices, getSampleSchedule } from '../harness/sampleTown';

const getRowLabels = () => screen.getAllByRole('group').map((row) => row.props['aria-label']);

async function openStopDetail(services = createServicesAt(findStop('Central Library'))) {
  await openNearbyStops(services);
  fireEvent.press(getItem(screen.getAllByRole('button', { name: /min walk/ }), 0));
  await advanceTime();
}

async function suspendAndResumeApp(durationMs: number) {
  await setAppState('background');
  await advanceTime(durationMs);
  await setAppState('active');
}

describe('position', () => {
  it('shows progress while locating', async () => {
    const services = createServices();
    services.locationSource.shouldStallCurrentFix = true;
    await openNearbyStops(services);
    expect(screen.getByText('Finding stops near you')).toBeOnTheScreen();
  });

  it('lists stops after a successful retry', async () => {
    const { services } = await openNearbyStops(createServices());
    services.locationSource.currentFix = buildFix(findStop());
    await pressControl('Try again');
    expect(queryStopCards()).not.toEqual([]);
  });

  it('requests the permission from its button when it was never asked', async () => {
    const services = createServicesAt();
    services.locationSource.access.foreground = 'undetermined';
    await openNearbyStops(services);
    await pressControl('Allow location');
    expect(queryStopCards()).not.toEqual([]);
  });

  it.each([
    [{ areServicesEnabled: false }, 'Turn on location', 'location'],
    [{ isPrecise: false }, 'Open Settings', 'app'],
  ])('opens the right settings for %o', async (access, buttonLabel, expectedSettings) => {
    const services = createServicesAt();
    Object.assign(services.locationSource.access, access);
    await openNearbyStops(services);
    await pressControl(buttonLabel);
    expect(services.appLauncher.openedSettings).toEqual([expectedSettings]);
  });

  it('names the city to a rider outside it', async () => {
    await openNearbyStops(createServicesAt({ lat: 40.7, lon: -74 }));
    expect(screen.getByText('This app works only in Bellingham')).toBeOnTheScreen();
  });

  it('never starts tracking', async () => {
    const { services } = await openNearbyStops();
    expect(services.locationSource.startedIntervalsS).toEqual([]);
  });

  it('reads no position while another tab is open', async () => {
    const { services } = await openNearbyStops();
    await pressControl('Trips', 'tab');
    await advanceTime(MINUTE_MS);
    expect(services.locationSource.getCurrentFix).toHaveBeenCalledTimes(1);
  });

  it('keeps the list through a short gap in the signal', async () => {
    const { services } = await openNearbyStops();
    jest.mocked(services.locationSource.getCurrentFix).mockRejectedValue(new Error('No fix.'));
    await advanceTime(25 * SECOND_MS);
    expect(queryStopCards()).not.toEqual([]);
  });

  it('drops the stops of an old position on return', async () => {
    const { services } = await openNearbyStops();
    jest.mocked(services.locationSource.getCurrentFix).mockImplementation(createPendingPromise);
    await suspendAndResumeApp(10 * MINUTE_MS);
    expect(queryStopCards()).toEqual([]);
  });
});

describe('nearby list', () => {
  it('opens a stop from its pin', async () => {
    await openNearbyStops();
    fireEvent.press(screen.getByTestId(`map-marker-${findStop().id}`));
    await advanceTime();
    expect(screen.getByText('Buses in the next hour')).toBeOnTheScreen();
  });

  it('works without a map', async () => {
    await openNearbyStops(Object.assign(createServicesAt(), { MapView: null }));
    expect(queryStopCards()).not.toEqual([]);
  });

  it('names the day when service has ended', async () => {
    jest.setSystemTime(Date.parse('2026-10-10T21:00:00-07:00'));
    await openNearbyStops(createServicesAt(findStop('Community College')));
    expect(screen.getAllByText(/^Monday 7:\d\d AM$/)).not.toEqual([]);
  });

  it('says that a rider cannot board at a drop-off-only stop', async () => {
    const services = createServicesAt();
    services.schedule = { ...services.schedule, getRoutesAtStop: () => [], getNextDepartures: () => [] };
    jest.spyOn(services.transitFeed, 'getDepartures').mockResolvedValue([]);
    await openNearbyStops(services);
    expect(queryStopCards()[0]).toHaveTextContent(/You cannot get on a bus here/);
  });

  it('replaces the times of an expired schedule with a message', async () => {
    jest.setSystemTime(getSampleSchedule().getInfo().validity.endMs);
    await openNearbyStops();
    expect(screen.getByText('Bus times are out of date')).toBeOnTheScreen();
    expect(screen.queryAllByText('scheduled')).toEqual([]);
  });
});

describe('live data', () => {
  it('shows the banner only while the phone is offline', async () => {
    const { services } = await openNearbyStops();
    await act(async () => services.network.setOnline(false));
    expect(screen.getByText('No live data')).toBeOnTheScreen();
    await act(async () => services.network.setOnline(true));
    expect(screen.queryByText('No live data')).toBeNull();
  });

  it('shows scheduled times before a slow feed answers', async () => {
    const services = createServicesAt();
    enableLiveFeed(services).mockImplementation(createPendingPromise);
    await openNearbyStops(services);
    expect(queryStopCards()[0]).toHaveTextContent(/scheduled/);
  });

  it('shows the banner when the feed takes 5 s', async () => {
    const services = createServicesAt();
    enableLiveFeed(services).mockImplementation(createPendingPromise);
    await openNearbyStops(services);
    await advanceTime(5 * SECOND_MS);
    expect(screen.getByText('No live data')).toBeOnTheScreen();
  });

  it('retries a refused request on the next refresh', async () => {
    const services = createServicesAt();
    enableLiveFeed(services).mockRejectedValueOnce(new Error('Refused.'));
    await openNearbyStops(services);
    expect(screen.getByText('No live data')).toBeOnTheScreen();
    await advanceTime(30 * SECOND_MS);
    expect(screen.queryByText('No live data')).toBeNull();
  });
});

describe('stop detail', () => {
  async function openLiveBoard() {
    const services = createServicesAt(findStop('Central Library'));
    const getDepartures = enableLiveFeed(services);
    await openStopDetail(services);
    return getDepartures.mockClear();
  }

  it('lists the departures of the next 60 minutes', async () => {
    await openStopDetail();
    const range = { startMs: START_MS, endMs: START_MS + 60 * MINUTE_MS };
    expect(getRowLabels()).toHaveLength(
      getSampleSchedule().getDepartures(findStop('Central Library').id, range).length,
    );
  });

  it('refreshes every 30 s', async () => {
    const getDepartures = await openLiveBoard();
    await advanceTime(MINUTE_MS);
    expect(getDepartures).toHaveBeenCalledTimes(2);
  });

  it('stops refreshing in the background', async () => {
    const getDepartures = await openLiveBoard();
    await setAppState('background');
    await advanceTime(5 * MINUTE_MS);
    expect(getDepartures).not.toHaveBeenCalled();
  });

  it('refreshes at once on return', async () => {
    const getDepartures = await openLiveBoard();
    await suspendAndResumeApp(10 * MINUTE_MS);
    expect(getDepartures).toHaveBeenCalledTimes(1);
  });

  it('shows current scheduled times after 10 minutes away, before the feed answers', async () => {
    const getDepartures = await openLiveBoard();
    getDepartures.mockImplementation(createPendingPromise);
    await suspendAndResumeApp(10 * MINUTE_MS);
    const next = getItem(
      getSampleSchedule().getNextDepartures(findStop('Central Library').id, Date.now(), 1),
      0,
    );
    const expectedMinutes = Math.floor((Date.parse(next.scheduledAt) - Date.now()) / MINUTE_MS);
    expect(getRowLabels()[0]).toMatch(new RegExp(`, ${expectedMinutes} min, scheduled`));
  });
});
