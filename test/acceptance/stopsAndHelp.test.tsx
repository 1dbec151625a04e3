import { act, screen, within } from '@testing-library/react-native';

import { getDistanceM } from '../../src/utils/geo';
import { buildHelperDraft } from '../builders/records';
import { enableLiveFeed } from '../harness/enableLiveFeed';
import { createServicesAt, findStop, openNearbyStops, queryStopCards } from '../harness/nearbyStopsActions';
import { pressControl, setAppState } from '../harness/renderApp';
import { queryInstruction, startRide } from '../harness/rideActions';
import { getSampleSchedule } from '../harness/sampleTown';

describe('acceptance 5: nearby stops', () => {
  const countTags = (tag: string) => queryStopCards().map((card) => within(card).queryAllByText(tag).length);
  const getExpectedStops = () => getSampleSchedule().getNearbyStops(findStop('Central Library'), 500);

  it('lists the stops within 500 m, nearest first', async () => {
    await openNearbyStops(createServicesAt(findStop('Central Library')));
    const codes = screen
      .getAllByRole('button', { name: /min walk/ })
      .map((heading) => /Stop (\d+)/.exec(heading.props.accessibilityLabel)?.[1]);
    expect(codes.length).toBeGreaterThan(1);
    expect(codes).toEqual(getExpectedStops().map(({ stop }) => stop.code));
  });

  it('omits the stops beyond 500 m', async () => {
    const position = findStop('Central Library');
    await openNearbyStops(createServicesAt(position));
    const distantStops = getSampleSchedule()
      .getNearbyStops(position, 1000)
      .filter(({ stop }) => getDistanceM(position, stop) > 500);

    expect(distantStops).not.toEqual([]);
    for (const { stop } of distantStops) {
      expect(screen.queryByRole('button', { name: new RegExp(`Stop ${stop.code}`) })).toBeNull();
    }
  });

  it('shows 3 departures a stop, tagged scheduled', async () => {
    await openNearbyStops(createServicesAt(findStop('Central Library')));
    expect(countTags('scheduled')).toEqual(getExpectedStops().map(() => 3));
  });

  it('tags predicted departures live', async () => {
    const services = createServicesAt(findStop('Central Library'));
    enableLiveFeed(services);
    await openNearbyStops(services);
    expect(countTags('live')).toEqual(getExpectedStops().map(() => 3));
  });
});

describe('acceptance 6: location denied', () => {
  describe.each(['denied', 'blocked'] as const)('with the permission %s', (permission) => {
    function openStopsWithoutPermission() {
      const services = createServicesAt();
      services.locationSource.access.foreground = permission;
      return openNearbyStops(services);
    }

    it('shows the permission message', async () => {
      await openStopsWithoutPermission();
      expect(screen.getByText('Turn on location to see stops near you')).toBeOnTheScreen();
    });

    it('opens the settings from its button', async () => {
      const { services } = await openStopsWithoutPermission();
      await pressControl('Open Settings');
      expect(services.appLauncher.openedSettings).toEqual(['app']);
    });

    it('lists stops on return from the settings', async () => {
      const { services } = await openStopsWithoutPermission();
      await setAppState('background');
      services.locationSource.access.foreground = 'granted';
      await setAppState('active');
      expect(queryStopCards()).not.toEqual([]);
    });
  });
});

describe('acceptance 10: help message', () => {
  async function sendHelpTextDuringRide() {
    const sam = buildHelperDraft({ name: 'Sam', phone: '+13605550199', isPrimary: true });
    const ride = await startRide({ helpers: [buildHelperDraft(), sam] });
    await ride.driveUntilStopsLeft(4);
    await pressControl('Help');
    await pressControl('I am lost');
    return ride;
  }

  it('opens the composer for the primary helper, with the message and the location', async () => {
    const { services } = await sendHelpTextDuringRide();
    expect(services.appLauncher.composedTexts).toEqual([
      {
        phone: '+13605550199',
        body: expect.stringMatching(/^I am lost\.\nMy location just now.*https:.*nearest bus stop/s),
      },
    ]);
  });

  it('returns to the Ride screen', async () => {
    await sendHelpTextDuringRide();
    expect(queryInstruction('Stay on the bus')).toBeOnTheScreen();
  });

  it('continues the ride while the composer is open', async () => {
    const ride = await sendHelpTextDuringRide();
    await setAppState('background');
    await ride.driveUntilStopsLeft(1);
    await setAppState('active');
    expect(queryInstruction('Ring the bell now')).toBeOnTheScreen();
  });

  it('logs the kind of message', async () => {
    const { container } = await sendHelpTextDuringRide();
    await act(() => container.ride.closeRide());
    const [rideLog] = await container.rideLogs.loadRideLogs();
    expect(rideLog?.events).toContainEqual(expect.objectContaining({ type: 'helpText', detail: 'lost' }));
  });
});
