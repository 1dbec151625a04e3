import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { SECOND_MS } from '../../../src/utils/time';
import { buildHelperDraft } from '../../builders/records';
import { advanceTime, launchApp, pressControl, renderApp } from '../../harness/renderApp';
import { queryInstruction, startRide } from '../../harness/rideActions';
import { buildSampleTrip, createServices } from '../../harness/sampleTown';

const SAM = buildHelperDraft({ name: 'Sam', phone: '+13605550199' });

const queryHelpSheet = () => screen.queryByRole('button', { name: 'Show the driver' });

async function openHelp(options = {}) {
  const { services } = await renderApp(options);
  await pressControl('Help');
  return services;
}

async function openDriverCard() {
  await pressControl('Help');
  await pressControl('Show the driver');
}

afterEach(() => jest.restoreAllMocks());

describe('help sheet', () => {
  it('calls a helper who is not the primary one', async () => {
    const { appLauncher } = await openHelp({ helpers: [buildHelperDraft(), SAM] });
    await pressControl('Call Sam');
    expect(appLauncher.dialedPhones).toEqual([SAM.phone]);
  });

  it('opens a text without a position', async () => {
    const { appLauncher } = await openHelp();
    await pressControl('Text Maria');
    expect(appLauncher.composedTexts[0]?.body).toContain('My phone cannot find my location.');
  });

  it('opens one text for a double tap while the GPS stalls', async () => {
    const { appLauncher, locationSource } = await openHelp();
    locationSource.shouldStallCurrentFix = true;
    await pressControl('I am lost');
    await pressControl('I am lost');
    await advanceTime(2 * SECOND_MS);
    expect(appLauncher.composedTexts).toHaveLength(1);
  });

  it('gives the number when the dialer does not open', async () => {
    const { appLauncher } = await openHelp();
    appLauncher.shouldFail = true;
    await pressControl('Call Maria');
    expect(screen.getByText(/call \(360\) 555-0142/)).toBeOnTheScreen();
  });

  it('points to the driver when there is no helper', async () => {
    await openHelp({ helpers: [] });
    expect(screen.getByText(/A bus driver can help you/)).toBeOnTheScreen();
  });

  it('opens when stored data failed to load', async () => {
    const services = createServices();
    services.storage.shouldFailReads = true;
    await launchApp(services);
    await pressControl('Help');
    expect(queryHelpSheet()).toBeOnTheScreen();
  });

  it('can still call after its own render error', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const services = createServices();
    services.photoStore.getPhotoUri = () => {
      throw new Error('getPhotoUri failed.');
    };
    await openHelp({ services, helpers: [{ ...SAM, photoFile: 'sam.jpg' }] });
    await pressControl('Call Sam');
    expect(services.appLauncher.dialedPhones).toEqual([SAM.phone]);
  });

  it('reads its choices aloud on request, with voice prompts off', async () => {
    const { speaker } = await openHelp({ settings: { voice: false } });
    await pressControl('Read aloud');
    expect(speaker.spokenTexts).toEqual([expect.stringMatching(/Maria.*I am lost.*Show the driver.*911/)]);
  });

  it("closes on Android's back button", async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await openHelp();
    await act(async () => addEventListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));
    expect(queryHelpSheet()).toBeNull();
  });

  it('hides the screen behind it from screen readers', async () => {
    await openHelp();
    expect(screen.queryAllByRole('tab')).toEqual([]);
  });
});

describe('emergency call', () => {
  it('is the last button', async () => {
    await openHelp({ helpers: [buildHelperDraft(), SAM] });
    expect(screen.getAllByRole('button').at(-1)).toHaveAccessibleName('Emergency: call 911');
  });

  it.each([
    ['Yes, call 911', ['911']],
    ['No, go back', []],
  ])('follows the answer "%s"', async (answer, expectedPhones) => {
    const { appLauncher } = await openHelp();
    await pressControl(/^Emergency/);
    await pressControl(answer);
    expect(appLauncher.dialedPhones).toEqual(expectedPhones);
  });
});

describe('new instruction', () => {
  async function openHelpOnBus(stopsLeft: number) {
    const ride = await startRide();
    await ride.driveUntilStopsLeft(stopsLeft);
    await pressControl('Help');
    return ride;
  }

  it('leaves Help open while stops count down', async () => {
    const ride = await openHelpOnBus(4);
    await ride.driveUntilStopsLeft(3);
    expect(queryHelpSheet()).toBeOnTheScreen();
  });

  it('closes Help and its dialog for the bell', async () => {
    const ride = await openHelpOnBus(2);
    await pressControl(/^Emergency/);
    await ride.driveUntilStopsLeft(1);
    expect(queryInstruction('Ring the bell now')).toBeOnTheScreen();
    expect(screen.queryByText('Call 911?')).toBeNull();
  });

  it('leaves Help open when it was opened after the bell', async () => {
    const ride = await openHelpOnBus(1);
    await ride.playStationaryFixes();
    expect(queryHelpSheet()).toBeOnTheScreen();
  });

  it('closes the driver card for "Get off now"', async () => {
    const ride = await openHelpOnBus(1);
    await pressControl('Show the driver');
    await ride.driveToDistance(ride.path.lengthM - 30);
    expect(queryInstruction('Get off now')).toBeOnTheScreen();
  });
});

describe('practice', () => {
  it.each([['Call Maria'], ['Text Maria'], ['I am lost'], ['Emergency: call 911', 'Yes, call 911']])(
    'contacts nobody on "%s"',
    async (...buttonLabels) => {
      const { services } = await renderApp({ trips: [buildSampleTrip()] });
      for (const label of ['Practice Library', 'Help', ...buttonLabels]) await pressControl(label);
      expect(screen.getByText('This is only practice')).toBeOnTheScreen();
      expect(services.appLauncher).toMatchObject({ dialedPhones: [], composedTexts: [] });
    },
  );

  it("names the practice trip's stop on the driver card", async () => {
    const trip = buildSampleTrip();
    await renderApp({ trips: [trip] });
    await pressControl('Practice Library');
    await openDriverCard();
    expect(screen.getByText(`Please tell me when we get to ${trip.alightStop.name}`)).toBeOnTheScreen();
  });
});

describe('driver card', () => {
  it.each([
    ["the stop's name", ({ name }) => `Please tell me when we get to ${name}`],
    ["the stop's code", ({ code }) => `Stop ${code}`],
    ['the note', () => 'Please speak slowly.'],
    ["the helper's number", () => '(360) 555-0142'],
  ])('shows %s during a ride', async (_name, getExpectedText) => {
    const { trip } = await startRide({ settings: { driverCardNote: 'Please speak slowly.' } });
    await openDriverCard();

    expect(screen.getByText(getExpectedText(trip.alightStop))).toBeOnTheScreen();
  });

  it('is read aloud on request', async () => {
    const { services, trip } = await startRide({ settings: { voice: false } });
    await openDriverCard();
    await pressControl('Read aloud');
    expect(services.speaker.spokenTexts).toEqual([
      expect.stringContaining(`we get to ${trip.alightStop.name}.`),
    ]);
  });

  it('asks for the next stop after a missed stop', async () => {
    const ride = await startRide();
    await ride.driveToDistance(ride.path.lengthM + 200);
    await openDriverCard();
    expect(screen.getByText(/^Please let me off at the next stop/)).toBeOnTheScreen();
  });

  it('names the stop of a picked trip outside a ride', async () => {
    const trip = buildSampleTrip();
    await renderApp({ trips: [trip] });
    await openDriverCard();
    await pressControl('Pick my trip');
    await pressControl('Library');
    expect(screen.getByText(`Please tell me when we get to ${trip.alightStop.name}`)).toBeOnTheScreen();
  });
});
