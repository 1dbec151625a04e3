import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildTripDraft } from '../builders/records';
import { buildFix, buildLeg } from '../builders/rides';
import { advanceTime, enterPin, pressControl, typeText } from '../harness/renderApp';
import { createServices, getSampleSchedule } from '../harness/sampleTown';
import {
  buildCheckpointAt,
  buildLibraryLeg,
  chooseAlightStop,
  chooseBoardStop,
  chooseLibraryLeg,
  nameAndSaveTrip,
  openManageTrips,
  openNewTrip,
  openSavedTrip,
} from '../harness/tripEditorActions';

const getHeading = (name: string) => screen.getByRole('heading', { name });

describe('choosing the stops', () => {
  it('lists the stops near the phone before anything is typed', async () => {
    const services = createServices();
    services.locationSource.currentFix = buildFix(buildLibraryLeg().boardStop);
    await openNewTrip({ services });

    expect(
      screen.getByRole('button', { name: 'Town Hall, stop 2102, toward Northgate, bus 1' }),
    ).toBeVisible();
  });

  it('takes the boarding stop from the map', async () => {
    await openNewTrip();
    await typeText('Stop name or number', 'town hall');
    await pressControl('Map', 'radio');
    fireEvent.press(screen.getByLabelText('Town Hall, stop 2118'));
    await pressControl('Next');

    expect(screen.getByText('Buses from Town Hall, stop 2118')).toBeVisible();
  });

  it("goes one step back on Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openNewTrip();
    await chooseLibraryLeg();

    act(() => void addListener.mock.lastCall[1]());

    expect(screen.getByRole('radio', { name: /^Central Library/ })).toBeChecked();
  });

  it('asks before leaving once a stop is chosen', async () => {
    await openNewTrip();
    await chooseBoardStop('2102');
    await pressControl('Back');
    await pressControl('Back');

    expect(getHeading('Leave without saving?')).toBeVisible();
  });
});

describe('name, photos and extras', () => {
  it('requires a name', async () => {
    await openNewTrip();
    await chooseLibraryLeg();
    await typeText('Trip name', '  ');
    await pressControl('Next');

    expect(screen.getByText('Give the trip a name.')).toBeVisible();
  });

  it('saves typed things to bring, without the blank ones', async () => {
    const { getSavedTrip } = await openSavedTrip();
    await pressControl(/Name, photos/);
    await pressControl('Add a thing');
    await pressControl('Add a thing');
    await typeText('Thing 2', ' Bus pass ');
    await nameAndSaveTrip('Library');

    expect(getSavedTrip().packingList).toEqual(['Bus pass']);
  });

  it('saves the arrival instruction with its photo', async () => {
    const { getSavedTrip } = await openSavedTrip();
    await pressControl(/Name, photos/);
    await typeText('What to do next', 'Go in the blue door');
    await pressControl('Photo of where to go: library');
    await nameAndSaveTrip('Library');

    expect(getSavedTrip()).toMatchObject({
      arrivalInstruction: 'Go in the blue door',
      arrivalPhotoFile: 'photo-1.jpg',
    });
  });

  it('keeps typed text through Back and a lock', async () => {
    const { container } = await openNewTrip();
    await chooseLibraryLeg();
    await typeText('Trip name', 'Chess');
    await pressControl('Back');
    act(() => container.pin.lockCaregiverMode());
    await advanceTime();
    await enterPin();
    await pressControl('Next');

    expect(screen.getByLabelText('Trip name')).toHaveDisplayValue('Chess');
  });

  it('deletes a photo of a discarded edit', async () => {
    const { services } = await openSavedTrip();
    await pressControl(/Name, photos/);
    await pressControl('Destination photo: library');
    await pressControl('Back');
    await pressControl('Back');
    expect(services.photoStore.files.size).toBe(1);

    await pressControl('Leave');

    expect(services.photoStore.files.size).toBe(0);
  });
});

describe('saving', () => {
  it('closes an unchanged trip without asking', async () => {
    await openSavedTrip();
    await pressControl('Back');

    expect(getHeading('Trips')).toBeVisible();
  });

  async function failTripSave() {
    const { services } = await openNewTrip();
    await chooseLibraryLeg();
    services.storage.shouldFailWrites = true;
    await nameAndSaveTrip('Chess club');
  }

  it('reports a failed write', async () => {
    await failTripSave();
    expect(getHeading('That was not saved')).toBeVisible();
  });

  it('keeps the form after a failed write', async () => {
    await failTripSave();
    await pressControl('OK');
    expect(screen.getByText('Chess club')).toBeVisible();
  });

  it('saves one trip on a double tap', async () => {
    const { container } = await openNewTrip();
    await chooseLibraryLeg();
    await typeText('Trip name', 'Chess club');
    await pressControl('Next');
    fireEvent.press(screen.getByRole('button', { name: 'Save trip' }));
    await pressControl('Save trip');

    expect(container.trips.store.getState().trips).toHaveLength(1);
  });
});

describe('changing a stop that has a photo', () => {
  async function changeAlightStop() {
    const app = await openSavedTrip({ boardStopPhotoFile: 'board.jpg', alightStopPhotoFile: 'alight.jpg' });
    await pressControl(/Get off at stop/);
    await chooseAlightStop('Northgate');
    return app;
  }

  it('removes only that photo when told to', async () => {
    const { getSavedTrip } = await changeAlightStop();
    await pressControl(/^No, remove it/);
    await nameAndSaveTrip('Library');

    expect(getSavedTrip()).toMatchObject({ boardStopPhotoFile: 'board.jpg', alightStopPhotoFile: null });
  });

  it('does not save until the question is answered', async () => {
    const { getSavedTrip } = await changeAlightStop();
    await pressControl('Back');
    await pressControl('Back');
    await pressControl('Save trip');

    expect(screen.getByText('Is this photo still right?')).toBeVisible();
    expect(getSavedTrip().alightStop.name).toBe('Central Library');
  });
});

describe('repairing a trip', () => {
  it('keeps its checkpoints and photos', async () => {
    const { getSavedTrip } = await openSavedTrip({
      boardStop: { ...buildLibraryLeg().boardStop, id: 'removed', code: '9999' },
      boardStopPhotoFile: 'board.jpg',
      checkpoints: [buildCheckpointAt(300, 'Bakery')],
    });
    expect(screen.getByText('The bus schedule changed')).toBeVisible();

    await pressControl(/^Town Hall, stop 2102/);
    await pressControl('Next');
    await pressControl('Next');
    await pressControl(/^Yes, keep it/);
    await nameAndSaveTrip('Library');

    expect(getSavedTrip()).toMatchObject({
      ...buildLibraryLeg(),
      boardStopPhotoFile: 'board.jpg',
      checkpoints: [{ description: 'Bakery' }],
    });
  });
});

describe('the trip home', () => {
  it('is saved with the proposed stops, linked to the new trip', async () => {
    const { container } = await openNewTrip();
    await chooseLibraryLeg();
    await nameAndSaveTrip('Library');
    await pressControl('Add the trip home');
    await pressControl('Save trip');

    const [outboundTrip, returnTrip] = container.trips.store.getState().trips;
    expect(returnTrip).toMatchObject({
      name: 'Home from Library',
      outboundTripId: outboundTrip.id,
      boardStop: { code: '2113' },
      alightStop: { code: '2118' },
    });
  });

  it('gets a reminder when the stops of its outbound trip change', async () => {
    const { container, getSavedTrip } = await openSavedTrip();
    const returnTrip = buildTripDraft({ name: 'Home', outboundTripId: getSavedTrip().id });
    await act(() => container.trips.saveTrip(returnTrip));
    await pressControl(/Get off at stop/);
    await chooseAlightStop('Northgate');
    await nameAndSaveTrip('Library');

    expect(getHeading('Check Home too')).toBeVisible();
  });

  async function addReturnTripWithoutDirectBus() {
    // No other stop is within walking distance, and the loop runs one way.
    const leg = buildLeg(getSampleSchedule(), { routeId: '7', boardIndex: 4, alightIndex: 5 });
    const schedule = {
      ...getSampleSchedule(),
      getNearbyStops: (position) => getSampleSchedule().getNearbyStops(position, 50),
    };
    await openManageTrips([buildTripDraft(leg)], { ...createServices(), schedule });
    await pressControl('Add the trip home from Library');
  }

  it('says when no direct bus runs', async () => {
    await addReturnTripWithoutDirectBus();
    expect(screen.getByText('No direct bus goes back')).toBeVisible();
  });

  it('offers the stops near the destination when no direct bus runs', async () => {
    await addReturnTripWithoutDirectBus();
    expect(screen.getByText('Stops near Foundry St at Oak Ave')).toBeVisible();
  });
});
