import { screen } from '@testing-library/react-native';

import { pressControl, restartApp } from '../harness/renderApp';
import {
  buildCheckpointAt,
  chooseBoardStop,
  chooseLibraryLeg,
  describeCheckpoint,
  getCheckpointLabels,
  getRoutePosition,
  nameAndSaveTrip,
  openNewTrip,
  openSavedTrip,
  pressMap,
} from '../harness/tripEditorActions';

describe('acceptance 2: create a trip', () => {
  async function createChessClubTrip() {
    const app = await openNewTrip();
    await chooseLibraryLeg();
    await nameAndSaveTrip('Chess club');
    await pressControl('Not now');
    return app;
  }

  it('shows the saved trip on Trips with its name', async () => {
    await createChessClubTrip();

    expect(screen.getByRole('tab', { name: 'Trips' })).toBeSelected();
    expect(screen.getByText('Chess club')).toBeVisible();
  });

  it('keeps the chosen stops and route after a restart', async () => {
    const { services } = await createChessClubTrip();

    const { container } = await restartApp(services);

    expect(container.trips.store.getState().trips).toMatchObject([
      { name: 'Chess club', routeId: '1', boardStop: { code: '2102' }, alightStop: { code: '2107' } },
    ]);
  });
});

describe('acceptance 3: stop order enforced', () => {
  beforeEach(async () => {
    await openNewTrip();
    await chooseBoardStop('2104');
    await pressControl(/^Bus 1,/);
    await pressControl('Town Hall. Before your stop');
  });

  it('does not select a stop that comes before the boarding stop', () => {
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it('explains why', () => {
    expect(screen.getByText('Bus 1 passes Town Hall before you get on. Pick a later stop.')).toBeVisible();
  });
});

describe('acceptance 4: add a checkpoint', () => {
  async function addCheckpointAndReopen() {
    await openSavedTrip({
      checkpoints: [buildCheckpointAt(200, 'Bakery'), buildCheckpointAt(1100, 'School')],
    });
    await pressControl('Add checkpoint');
    await pressMap(getRoutePosition(600));
    await describeCheckpoint('Water tower', 'Left');
    await pressControl('Photo: library');
    await pressControl('Add to trip');
    await pressControl('Save trip');
    await pressControl('Edit Library');
  }

  it('shows the checkpoint in route order when the trip is reopened', async () => {
    await addCheckpointAndReopen();

    expect(getCheckpointLabels()).toEqual([
      'Checkpoint 1: Bakery, on the left',
      'Checkpoint 2: Water tower, on the left',
      'Checkpoint 3: School, on the left',
    ]);
  });

  it('shows its photo', async () => {
    await addCheckpointAndReopen();

    expect(screen.getByTestId('stored-image', { includeHiddenElements: true }).props.source).toEqual([
      { uri: 'file:///photos/photo-1.jpg' },
    ]);
  });
});
