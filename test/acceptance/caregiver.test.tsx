import { screen } from '@testing-library/react-native';

import { buildRideLog, buildTripDraft } from '../builders/records';
import { advanceFirstRunTo, createUnaskedServices } from './firstRunSteps';
import { enterPin, launchApp, pressControl, renderApp, restartApp } from './renderApp';

describe('acceptance 1: no trips yet', () => {
  beforeEach(async () => {
    await launchApp(createUnaskedServices());
    await advanceFirstRunTo('Trips');
  });

  test('Trips shows the empty message after first run', () => {
    expect(screen.getByText('Ask your helper to add a trip')).toBeOnTheScreen();
  });

  test('"Add trip" is absent before the PIN is entered', () => {
    expect(screen.queryByRole('button', { name: 'Add trip' })).toBeNull();
  });

  test('"Add trip" appears after the PIN is entered', async () => {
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

  test('confirming returns to first run', async () => {
    await requestDeletion();
    await pressControl('Delete everything');

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });

  test('no trip or helper remains after a new first run', async () => {
    await requestDeletion();
    await pressControl('Delete everything');
    await advanceFirstRunTo('Trips');

    expect(screen.getByText('Ask your helper to add a trip')).toBeOnTheScreen();
    expect(screen.getByText('No helper to call yet')).toBeOnTheScreen();
  });

  test('no record, PIN or photo remains on the phone', async () => {
    const { services } = await requestDeletion();
    await pressControl('Delete everything');

    expect([
      ...services.storage.items,
      ...services.secureStorage.items,
      ...services.photoStore.files,
    ]).toEqual([]);
  });

  test('cancelling keeps the data', async () => {
    const { services } = await requestDeletion();
    await pressControl('Keep my data');
    const { container } = await restartApp(services);

    expect(container.trips.store.getState().trips).toHaveLength(1);
  });

  test('a failure to delete the records is shown', async () => {
    const { services } = await requestDeletion();
    services.storage.failRemovals = true;
    await pressControl('Delete everything');

    expect(screen.getByText('Some data was not deleted')).toBeOnTheScreen();
  });

  test('a failure to delete the photos is shown over first run', async () => {
    const { services } = await requestDeletion();
    services.photoStore.shouldFail = true;
    await pressControl('Delete everything');

    expect(screen.getByText('Some data was not deleted')).toBeOnTheScreen();
  });
});
