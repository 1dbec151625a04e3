import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as appTextModule from '../../src/components/Common/AppText';
import { PRESS_GUARD_MS } from '../../src/hooks/useIsPressGuarded';
import { MINUTE_MS } from '../../src/utils/time';
import { buildFix } from '../builders/rides';
import { advanceTime, pressControl } from '../harness/renderApp';
import { pressStepButton, queryInstruction, startRide } from '../harness/rideActions';
import { buildSampleTrip, createServices } from '../harness/sampleTown';

afterEach(() => jest.restoreAllMocks());

describe('every step', () => {
  it('repeats the instruction on request, even with the voice off', async () => {
    const { services } = await startRide({ settings: { voice: false } });
    await pressControl('Say it again');
    expect(services.speaker.spokenTexts).toEqual([expect.stringMatching(/^Go to stop/)]);
  });

  it('announces a new instruction to screen readers', async () => {
    const ride = await startRide();
    await ride.driveUntilStopsLeft(1);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Ring the bell now/),
    );
  });

  it('keeps the ride on screen after the back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await startRide();
    const listeners = addListener.mock.calls.map(([, listener]) => listener);
    expect(listeners.some((listener) => listener({ type: 'hardwareBackPress', timeStamp: 0 }))).toBe(true);
    expect(queryInstruction('Go to stop')).toBeOnTheScreen();
  });

  it('re-renders only the distance when a fix changes nothing else', async () => {
    const renderText = jest.spyOn(appTextModule, 'AppText');
    const { trip, deliverFixes } = await startRide();
    const buildWalkFix = (latOffset: number) =>
      buildFix(
        { ...trip.boardStop, lat: trip.boardStop.lat + latOffset },
        { timeMs: Date.now() + 5000, speedMps: 1 },
      );
    await deliverFixes([buildWalkFix(0.002)]);
    renderText.mockClear();

    await deliverFixes([buildWalkFix(0.0019)]);
    expect(renderText.mock.calls.map(([{ children }]) => children)).toEqual([
      'Your stop is',
      '690 feet away',
    ]);
  });
});

describe('End trip', () => {
  async function tapEndTrip() {
    await startRide();
    await pressControl(/^End trip/);
  }

  it('explains the long press after a tap', async () => {
    await tapEndTrip();
    expect(screen.getByText('Hold down')).toBeOnTheScreen();
  });

  it('keeps the ride after a tap', async () => {
    await tapEndTrip();
    expect(queryInstruction('Go to stop')).toBeOnTheScreen();
  });

  it('ends the ride after a long press', async () => {
    const { container } = await startRide();
    act(() =>
      fireGestureHandler(getByGestureTestId('end-trip'), [{ state: State.BEGAN }, { state: State.ACTIVE }]),
    );
    await advanceTime();
    expect(await container.rideLogs.loadRideLogs()).toMatchObject([{ outcome: 'ended' }]);
  });

  it('ends the ride through its accessibility action', async () => {
    await startRide();
    fireEvent(screen.getByRole('button', { name: /^End trip/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'endTrip' },
    });
    await advanceTime();
    expect(screen.getByRole('heading', { name: 'Trips' })).toBeOnTheScreen();
  });
});

describe('boarding', () => {
  it('ignores the second press of a double tap', async () => {
    const { container } = await startRide();
    await pressStepButton('I am at the stop');
    await pressControl('I am on the bus');
    expect(container.ride.store.getState().view?.status.phase).toBe('waiting');
  });

  it('undoes a wrong "I am on the bus"', async () => {
    await startRide();
    await pressStepButton('I am at the stop');
    await pressStepButton('I am on the bus');
    await pressStepButton('I am not on the bus');
    expect(screen.getByRole('button', { name: 'I am on the bus' })).toBeOnTheScreen();
  });

  it('offers Help once a late bus is skipped', async () => {
    const { playStationaryFixes } = await startRide();
    await playStationaryFixes(24 * 60);
    expect(screen.getByRole('button', { name: 'Get help' })).toBeOnTheScreen();
  });

  it('warns of the branch that does not reach the stop', async () => {
    const trip = buildSampleTrip({}, { routeId: '3', headsign: 'Airport', alightIndex: 6 });
    const { playStationaryFixes } = await startRide({ trips: [trip] });
    await playStationaryFixes();
    expect(screen.getByText(/^Do not get on 3 Valley Hospital/)).toBeOnTheScreen();
  });

  it('gives the day and time for a long wait', async () => {
    jest.setSystemTime(Date.parse('2026-10-04T10:00:00-07:00'));
    const { playStationaryFixes } = await startRide({ trips: [buildSampleTrip({}, { routeId: '22' })] });
    await playStationaryFixes();
    expect(screen.getByText(/^Tomorrow 7:13 AM$/)).toBeOnTheScreen();
  });
});

describe('arrival', () => {
  async function leaveBus(options = {}) {
    const ride = await startRide(options);
    await ride.driveToArrival();
    await pressStepButton('I am off the bus');
    return ride;
  }

  /** Route 22 runs from 7:00 to 19:00. */
  async function saveReturnTrip({ container, trip }: Awaited<ReturnType<typeof startRide>>) {
    await act(() =>
      container.trips.saveTrip(buildSampleTrip({ outboundTripId: trip.id }, { routeId: '22' })),
    );
  }

  it('opens a text that says the rider arrived', async () => {
    const { services, driveToArrival } = await startRide();
    await driveToArrival();
    await pressStepButton('Text Maria: I arrived');
    expect(services.appLauncher.composedTexts).toMatchObject([
      { body: expect.stringContaining('I arrived') },
    ]);
  });

  it('shows the arrival instruction once the rider is off the bus', async () => {
    await leaveBus({ trips: [buildSampleTrip({ arrivalInstruction: 'Go in the blue door' })] });
    expect(queryInstruction('Go in the blue door')).toBeOnTheScreen();
  });

  it('shows when the last bus home leaves', async () => {
    await saveReturnTrip(await leaveBus());
    expect(screen.getByText(/^The last bus home leaves at 6:43 PM\.$/)).toBeOnTheScreen();
  });

  it('says so when no bus home is left', async () => {
    jest.setSystemTime(Date.parse('2026-10-06T20:00:00-07:00'));
    await saveReturnTrip(await leaveBus());
    expect(screen.getByText(/^There are no more buses home today/)).toBeOnTheScreen();
  });

  it('returns to Trips after Done', async () => {
    await leaveBus();
    await pressStepButton('Done');
    await advanceTime(PRESS_GUARD_MS);
    expect(screen.getByRole('heading', { name: 'Trips' })).toBeOnTheScreen();
  });
});

describe('after a missed stop', () => {
  async function leaveBusLate(options = {}) {
    const ride = await startRide(options);
    await ride.driveToDistance(ride.path.lengthM + 160);
    await pressStepButton('I am off the bus');
    return ride;
  }

  it('calls the primary helper', async () => {
    const { services } = await leaveBusLate();
    await pressStepButton('Call Maria');
    expect(services.appLauncher.dialedPhones).toEqual(['+13605550142']);
  });

  it('offers Help when no helper is saved', async () => {
    await leaveBusLate({ helpers: [] });
    expect(screen.getByRole('button', { name: 'Get help' })).toBeOnTheScreen();
  });
});

describe('warnings', () => {
  function startRideWithLowBattery() {
    const services = createServices();
    services.battery.level = 0.1;
    services.notifier.permission = 'blocked';
    return startRide({ services });
  }

  it('shows only the most severe warning', async () => {
    await startRideWithLowBattery();
    expect(screen.getByText(/^Low battery/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Notifications are off/)).toBeNull();
  });

  it('shows the next warning once one is dismissed', async () => {
    await startRideWithLowBattery();
    await pressStepButton('OK');
    expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
  });

  it('hides a warning during the bell', async () => {
    const ride = await startRideWithLowBattery();
    await ride.driveUntilStopsLeft(1);
    expect(screen.queryByText(/^Low battery/)).toBeNull();
  });

  it('resumes tracking after the rider allows location', async () => {
    const services = createServices();
    services.locationSource.access.foreground = 'denied';
    await startRide({ services });
    await pressStepButton('Turn on');
    expect(services.locationSource.isTracking).toBe(true);
  });

  it('shows a weak signal as a notice beside the bell', async () => {
    const ride = await startRide();
    await ride.driveUntilStopsLeft(1);
    await advanceTime(MINUTE_MS);
    expect(queryInstruction('Ring the bell now')).toBeOnTheScreen();
    expect(screen.getByText(/^Finding your place…/)).toBeOnTheScreen();
  });
});
