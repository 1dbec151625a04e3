import { fireEvent, screen } from '@testing-library/react-native';

import { buildTripDraft } from '../builders/records';
import { buildFix } from '../builders/rides';
import { advanceTime, pressControl, renderApp, setAppState } from '../harness/renderApp';
import { buildSampleTrip, createServices } from '../harness/sampleTown';

const DAYTIME_ROUTE_ID = '22';

function setLocalTime(localTime) {
  jest.setSystemTime(Date.parse(`${localTime}-07:00`));
}

async function pressGo(services = createServices(), trip = buildSampleTrip()) {
  await renderApp({ services, trips: [trip] });
  await pressControl('Go to Library');
}

describe('trip card', () => {
  it('shows the minutes to the next bus', async () => {
    setLocalTime('2026-10-06T10:32:00');
    await renderApp({ trips: [buildSampleTrip({}, { routeId: DAYTIME_ROUTE_ID, boardIndex: 0 })] });
    expect(screen.getByText('Bus in 10 min')).toBeOnTheScreen();
  });

  it('counts down while it is visible', async () => {
    setLocalTime('2026-10-06T10:32:00');
    await renderApp({ trips: [buildSampleTrip({}, { routeId: DAYTIME_ROUTE_ID, boardIndex: 0 })] });
    await advanceTime(3 * 60_000);
    expect(screen.getByText('Bus in 7 min')).toBeOnTheScreen();
  });

  it('names the day after service has ended', async () => {
    setLocalTime('2026-10-10T22:00:00');
    await renderApp({ trips: [buildSampleTrip({}, { routeId: DAYTIME_ROUTE_ID, boardIndex: 0 })] });
    expect(screen.getByText('Monday at 7:12 AM')).toBeOnTheScreen();
  });

  it('hides times after the schedule has expired', async () => {
    setLocalTime('2100-02-01T10:00:00');
    await renderApp({ trips: [buildSampleTrip()] });
    expect(screen.getByText('No bus times')).toBeOnTheScreen();
  });

  it('flags a trip that does not match the schedule', async () => {
    await renderApp({ trips: [buildTripDraft()] });
    expect(screen.getByText('Ask your helper to check this trip')).toBeOnTheScreen();
  });

  it('has no Go button on a flagged trip', async () => {
    await renderApp({ trips: [buildTripDraft()] });
    expect(screen.queryByRole('button', { name: 'Go to Library' })).toBeNull();
  });

  it('replaces a missing photo with the drawn picture', async () => {
    await renderApp({ trips: [buildSampleTrip({ destinationPhotoFile: 'missing.jpg' })] });
    const options = { includeHiddenElements: true };
    expect(screen.queryByTestId('drawn-picture', options)).toBeNull();
    fireEvent(screen.getByTestId('stored-image', options), 'error', { nativeEvent: { error: 'ENOENT' } });
    expect(screen.getByTestId('drawn-picture', options)).toBeOnTheScreen();
  });

  it('is followed by its return trip', async () => {
    const { container } = await renderApp({ trips: [buildSampleTrip(), buildSampleTrip({ name: 'Pool' })] });
    const [outboundTrip] = container.trips.store.getState().trips;
    const saving = container.trips.saveTrip(
      buildSampleTrip({ name: 'Home', outboundTripId: outboundTrip.id }),
    );
    await advanceTime();
    await saving;
    const labels = screen
      .getAllByRole('button', { name: /^Go to/ })
      .map((button) => button.props.accessibilityLabel);
    expect(labels).toEqual(['Go to Library', 'Go to Home', 'Go to Pool']);
  });
});

describe('caregiver notices', () => {
  it('asks for a helper when there is none', async () => {
    await renderApp({ helpers: [] });
    expect(screen.getByText('No helper to call yet')).toBeOnTheScreen();
  });

  it('warns 14 days before the schedule expires', async () => {
    setLocalTime('2099-12-20T10:00:00');
    await renderApp();
    expect(screen.getByText('Update NextBell soon')).toBeOnTheScreen();
  });
});

describe('Go', () => {
  it('starts tracking at once when there is no problem', async () => {
    const services = createServices();
    await pressGo(services);
    expect(services.locationSource.isTracking).toBe(true);
  });

  it('warns outside the city', async () => {
    const services = createServices();
    services.locationSource.currentFix = buildFix({ lat: 47.6, lon: -122.3 });
    await pressGo(services);
    expect(screen.getByText('This app works only in Bellingham')).toBeOnTheScreen();
  });

  it('names the next bus when none is left today', async () => {
    setLocalTime('2026-10-06T22:00:00');
    await pressGo(createServices(), buildSampleTrip({}, { routeId: DAYTIME_ROUTE_ID, boardIndex: 0 }));
    expect(screen.getByText('Next bus: Tomorrow at 7:12 AM.')).toBeOnTheScreen();
  });

  it('does not start tracking while a problem shows', async () => {
    const services = createServices();
    services.battery.level = 0.1;
    await pressGo(services);
    expect(services.locationSource.isTracking).toBe(false);
  });

  it('starts tracking once the rider accepts the problem', async () => {
    const services = createServices();
    services.battery.level = 0.1;
    await pressGo(services);
    await pressControl('Go anyway');
    expect(services.locationSource.isTracking).toBe(true);
  });

  it('offers no override while location is off', async () => {
    const services = createServices();
    services.locationSource.access.areServicesEnabled = false;
    await pressGo(services);
    expect(screen.queryByRole('button', { name: 'Go anyway' })).toBeNull();
  });

  it('starts tracking on return from turning location on', async () => {
    const services = createServices();
    services.locationSource.access.areServicesEnabled = false;
    await pressGo(services);
    await pressControl('Turn on location');
    await setAppState('background');
    services.locationSource.access.areServicesEnabled = true;
    await setAppState('active');
    expect(services.locationSource.isTracking).toBe(true);
  });

  it('speaks no problem when voice is off', async () => {
    const services = createServices();
    services.battery.level = 0.1;
    await renderApp({ services, trips: [buildSampleTrip()], settings: { voice: false } });
    await pressControl('Go to Library');
    expect(services.speaker.spokenTexts).toEqual([]);
  });
});

describe('packing list', () => {
  const buildPackingTrip = () => buildSampleTrip({ packingList: ['Bus pass', 'Keys'] });

  it('shows each item before the ride', async () => {
    await pressGo(createServices(), buildPackingTrip());
    expect(screen.getAllByRole('checkbox').map((item) => item.props.accessibilityLabel)).toEqual([
      'Bus pass',
      'Keys',
    ]);
  });

  it('is read aloud', async () => {
    const services = createServices();
    await pressGo(services, buildPackingTrip());
    expect(services.speaker.spokenTexts).toEqual(['Bring these things. Bus pass. Keys.']);
  });

  it('starts the ride when confirmed', async () => {
    const services = createServices();
    await pressGo(services, buildPackingTrip());
    await pressControl('I have everything');
    expect(services.locationSource.isTracking).toBe(true);
  });
});
