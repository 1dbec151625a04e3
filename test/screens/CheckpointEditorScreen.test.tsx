import { fireEvent, screen } from '@testing-library/react-native';

import { buildFix } from '../builders/rides';
import { advanceTime, pressControl, typeText } from '../harness/renderApp';
import { createServices } from '../harness/sampleTown';
import {
  buildCheckpointAt,
  chooseAlightStop,
  describeCheckpoint,
  getCheckpointLabels,
  getRoutePosition,
  openSavedTrip,
  pressMap,
} from '../harness/tripEditorActions';

// The route runs north here, so this is about 100 m from it.
function getPositionBesideRoute() {
  const { lat, lon } = getRoutePosition(100);
  return { lat, lon: lon - 0.0014 };
}

async function openNewCheckpoint(services = createServices()) {
  const app = await openSavedTrip({}, { services });
  await pressControl('Add checkpoint');
  return app;
}

describe('the checkpoint form', () => {
  it('names each missing field', async () => {
    await openNewCheckpoint();
    await pressControl('Add to trip');

    expect(screen.getByText('Choose where the checkpoint is.')).toBeVisible();
    expect(screen.getByText('Describe what the rider will see.')).toBeVisible();
    expect(screen.getByText('Choose left or right.')).toBeVisible();
  });

  it('refuses a radius that the route never enters, and says why', async () => {
    await openNewCheckpoint();
    await pressMap(getPositionBesideRoute());
    await describeCheckpoint('Water tower');
    await pressControl('Add to trip');

    expect(screen.getByText(/The bus does not come this close/)).toBeVisible();
  });

  it('accepts that position with a larger radius', async () => {
    const { getSavedTrip } = await openNewCheckpoint();
    await pressMap(getPositionBesideRoute());
    await describeCheckpoint('Water tower');
    fireEvent(screen.getByLabelText('Alert distance'), 'valueChange', 130);
    await pressControl('Add to trip');
    await pressControl('Save trip');

    expect(getSavedTrip().checkpoints).toMatchObject([{ radiusM: 130 }]);
  });

  it('works without a map, by picking a stop', async () => {
    await openNewCheckpoint({ ...createServices(), MapView: null });
    await describeCheckpoint('Bakery', 'Right');
    await pressControl('Pick a stop');
    await pressControl(/^Lake St at Cedar Ave/);
    await pressControl('Add to trip');

    expect(getCheckpointLabels()).toEqual(['Checkpoint 1: Bakery, on the right']);
  });

  it('warns that the bell hides a checkpoint at the last stop', async () => {
    await openNewCheckpoint();
    await pressControl('Pick a stop');
    await pressControl(/^Central Library\. 5 stops/);

    expect(screen.getByText(/told to ring the bell/)).toBeVisible();
  });

  it('asks before discarding typed text', async () => {
    await openNewCheckpoint();
    await typeText('Description', 'Bakery');
    await pressControl('Back');

    expect(screen.getByText('Leave without saving?')).toBeVisible();
  });

  it('adds one checkpoint on a double tap', async () => {
    await openNewCheckpoint();
    await pressMap(getRoutePosition(300));
    await describeCheckpoint('Bakery');
    fireEvent.press(screen.getByRole('button', { name: 'Add to trip' }));
    await pressControl('Add to trip');

    expect(getCheckpointLabels()).toHaveLength(1);
  });
});

describe("the phone's position", () => {
  it('becomes the position of the checkpoint', async () => {
    const { services } = await openNewCheckpoint();
    services.locationSource.currentFix = buildFix(getRoutePosition(300));
    await pressControl('Use my position');

    expect(screen.getByTestId('map').props.circle).toEqual({ ...getRoutePosition(300), radiusM: 60 });
  });

  it('is refused when inaccurate', async () => {
    const { services } = await openNewCheckpoint();
    services.locationSource.currentFix = buildFix(getRoutePosition(300), { accuracyM: 120 });
    await pressControl('Use my position');

    expect(screen.getByText('The signal is too weak here')).toBeVisible();
    expect(screen.getByTestId('map').props.circle).toBeUndefined();
  });

  it('times out', async () => {
    const { services } = await openNewCheckpoint();
    services.locationSource.shouldStallCurrentFix = true;
    await pressControl('Use my position');
    await advanceTime(15_000);

    expect(screen.getByText('Your position was not found')).toBeVisible();
  });

  it('offers the next step when the permission is blocked', async () => {
    const { services } = await openNewCheckpoint();
    services.locationSource.access.foreground = 'blocked';
    await pressControl('Use my position');

    expect(screen.getByRole('button', { name: 'Allow location' })).toBeVisible();
  });

  it('does not replace a pin that was set while it was being found', async () => {
    const { services } = await openNewCheckpoint();
    services.locationSource.getCurrentFix = () =>
      new Promise((resolve) => setTimeout(() => resolve(buildFix(getRoutePosition(300))), 5000));
    await pressControl('Use my position');
    await pressMap(getRoutePosition(700));
    await advanceTime(5000);

    expect(screen.getByTestId('map').props.circle).toMatchObject(getRoutePosition(700));
  });
});

describe('the checkpoint list', () => {
  const openTripWithCheckpoints = () =>
    openSavedTrip({ checkpoints: [buildCheckpointAt(200, 'Bakery'), buildCheckpointAt(1100, 'School')] });

  it('refuses to save an order that would skip a checkpoint', async () => {
    const { getSavedTrip } = await openTripWithCheckpoints();
    await pressControl('Move down: Bakery');
    await pressControl('Save trip');

    expect(screen.getByRole('heading', { name: 'The ride would skip a checkpoint' })).toBeVisible();
    expect(getSavedTrip().checkpoints[0].description).toBe('Bakery');
  });

  it('restores the order with "Sort by route"', async () => {
    await openTripWithCheckpoints();
    await pressControl('Move up: School');
    await pressControl('Sort by route');

    expect(getCheckpointLabels()).toEqual([
      'Checkpoint 1: Bakery, on the left',
      'Checkpoint 2: School, on the left',
    ]);
  });

  it('deletes a checkpoint from its editor', async () => {
    await openTripWithCheckpoints();
    await pressControl(/^Checkpoint 1/);
    await pressControl('Delete this checkpoint');
    await pressControl('Delete checkpoint');

    expect(getCheckpointLabels()).toEqual(['Checkpoint 1: School, on the left']);
  });

  async function shortenTrip() {
    const { getSavedTrip } = await openTripWithCheckpoints();
    await pressControl(/Get off at stop/);
    await chooseAlightStop('Lake St at Cedar Ave');
    await pressControl('Next');
    return { getSavedTrip };
  }

  it('marks a checkpoint that a change of stops leaves off the route', async () => {
    await shortenTrip();

    expect(getCheckpointLabels()[1]).toBe('Checkpoint 2: School, on the left. Off the route');
  });

  it('refuses to save a checkpoint that is off the route', async () => {
    const { getSavedTrip } = await shortenTrip();
    await pressControl('Save trip');

    expect(getSavedTrip().alightStop.name).toBe('Central Library');
  });
});
