import { screen } from '@testing-library/react-native';

import { buildTripDraft } from '../builders/records';
import { pressControl } from '../harness/renderApp';
import { buildLibraryLeg, openManageTrips } from '../harness/tripEditorActions';

describe('managing trips', () => {
  it('deletes a trip after a confirmation', async () => {
    await openManageTrips([buildTripDraft(buildLibraryLeg())]);
    await pressControl('Delete Library');
    await pressControl('Delete trip');

    expect(screen.getByRole('heading', { name: 'No trips yet' })).toBeVisible();
  });

  it('keeps a trip whose deletion is declined', async () => {
    const { container } = await openManageTrips([buildTripDraft(buildLibraryLeg())]);
    await pressControl('Delete Library');
    await pressControl('Keep trip');

    expect(container.trips.store.getState().trips).toHaveLength(1);
  });

  it('flags a trip that no longer matches the schedule', async () => {
    await openManageTrips([buildTripDraft()]);

    expect(screen.getByRole('button', { name: 'Fix Library' })).toBeVisible();
  });

  it('returns to the list after an edit', async () => {
    await openManageTrips([buildTripDraft(buildLibraryLeg())]);
    await pressControl('Edit Library');
    await pressControl('Save trip');

    expect(screen.getByRole('heading', { name: 'Manage trips' })).toBeVisible();
  });
});
