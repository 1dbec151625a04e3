import { screen } from '@testing-library/react-native';

import { buildRideLog, buildTripDraft } from '../builders/records';
import { advanceFirstRunTo, createFreshInstallServices } from '../harness/firstRunActions';
import { enterPin, launchApp, pressControl, renderApp, restartApp } from '../harness/renderApp';

describe('acceptance 1: no trips yet', () => {
  beforeEach(async () => {
    await launchApp(createFreshInstallServices());
    await advanceFirstRunTo('Trips');
  });

  it('shows the empty message on Trips after first run', () => {
    expect(screen.getByText('Ask your helper to add a trip')).toBeOnTheScreen();
  });

  it('hides "Add trip" before the PIN is entered', () => {
    expect(screen.queryByRole('button', { name: 'Add trip' })).toBeNull();
  });

  it('shows "Add trip" after the PIN is entered', async () => {
    await pressControl('Caregiver', 'tab');
    await enterPin();
    await pressControl('Trips', 'tab');

    expect(screen.getByRole('button', { name: 'Add trip' })).toBeOnTheScreen();
  });
});

describe('acceptance 12: delete all data', () => {
  async function requestDeletion() {
    const app = await renderApp({ trips: [buildTripDraft()], isCaregiverMode: true });
    await app.container.rideLogs.saveRideLog(buildRideLog());
    await app.services.photoStore.savePhoto('file:///cache/library.jpg');
    await pressControl('Caregiver', 'tab');
    await pressControl(/^Settings/);
    await pressControl('Delete all data');
    return app;
  }

  it('returns to first run when confirmed', async () => {
    await requestDeletion();
    await pressControl('Delete everything');

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });

  it.each([
    ['trip', 'Ask your helper to add a trip'],
    ['helper', 'No helper to call yet'],
  ])('leaves no %s after a new first run', async (_name, expectedText) => {
    await requestDeletion();
    await pressControl('Delete everything');
    await advanceFirstRunTo('Trips');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['record', ({ storage }) => storage.items],
    ['PIN', ({ secureStorage }) => secureStorage.items],
    ['photo', ({ photoStore }) => photoStore.files],
  ])('leaves no %s on the phone', async (_name, getCollection) => {
    const { services } = await requestDeletion();
    expect(getCollection(services).size).toBeGreaterThan(0);

    await pressControl('Delete everything');

    expect(getCollection(services).size).toBe(0);
  });

  it('keeps the data when canceled', async () => {
    const { services } = await requestDeletion();
    await pressControl('Keep my data');
    const { container } = await restartApp(services);

    expect(container.trips.store.getState().trips).toHaveLength(1);
  });

  it('shows a failure to delete the records', async () => {
    const { services } = await requestDeletion();
    services.storage.shouldFailRemovals = true;
    await pressControl('Delete everything');

    expect(screen.getByText('Some data was not deleted')).toBeOnTheScreen();
  });

  it('shows a failure to delete the photos over first run', async () => {
    const { services } = await requestDeletion();
    services.photoStore.shouldFail = true;
    await pressControl('Delete everything');

    expect(screen.getByText('Some data was not deleted')).toBeOnTheScreen();
  });
});
