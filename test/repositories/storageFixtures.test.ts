import { createFakeStorage } from '../fakes/fakeStorage';
import secureFixture from '../fixtures/secureStorageV1.json';
import fixture from '../fixtures/storageV1.json';
import minimalFixture from '../fixtures/storageV1Minimal.json';
import { startDataControllers } from '../harness/dataControllers';

// The fixtures are what installed phones hold. If a test here fails, add a migration and leave them unchanged.

function openFixture(envelopes) {
  const entries = Object.entries(envelopes).map(([key, envelope]) => [key, JSON.stringify(envelope)]);
  return startDataControllers({ storage: createFakeStorage(Object.fromEntries(entries)) });
}

describe('version 1 data', () => {
  it('opens without quarantining a record', async () => {
    const { data } = await openFixture(fixture);
    expect(data.store.getState()).toEqual({ status: 'ready', quarantinedCount: 0 });
  });

  it('keeps the settings', async () => {
    const { settings } = await openFixture(fixture);
    expect(settings.store.getState()).toMatchObject(fixture['settings:current'].data);
  });

  it('keeps the trips and checkpoints', async () => {
    const { trips } = await openFixture(fixture);
    expect(trips.store.getState().trips).toMatchObject([
      { ...fixture['trip:trip-1'].data, checkpoints: [fixture['checkpoint:trip-1:checkpoint-1'].data] },
      fixture['trip:trip-2'].data,
    ]);
  });

  it('keeps the helpers', async () => {
    const { helpers } = await openFixture(fixture);
    expect(helpers.store.getState().helpers).toMatchObject([
      { name: 'Maria', phone: '+13605550142', photoFile: 'maria.jpg', isPrimary: true },
      { name: 'Dan', phone: '+13605550143', photoFile: null, isPrimary: false },
    ]);
  });

  it('keeps the ride logs', async () => {
    const { rideLogs } = await openFixture(fixture);
    expect(await rideLogs.loadRideLogs()).toMatchObject([fixture['rideLog:ride-1'].data]);
  });

  it('keeps the ride number and study day of the export', async () => {
    const { rideLogs } = await openFixture(fixture);
    expect((await rideLogs.createExport()).rows[0].slice(0, 3)).toEqual(['NB-7KM2-X9PA', 4, 3]);
  });

  it.each([
    ['unlockWithPin', '4826'],
    ['verifyRecoveryCode', 'H3TR-8WCN'],
  ])('keeps the secret for %s', async (methodName, secret) => {
    const { services, pin } = await openFixture(fixture);
    services.secureStorage.items.set('caregiverPin', JSON.stringify(secureFixture.caregiverPin));
    expect(await pin[methodName](secret)).toEqual({ result: 'accepted' });
    pin.lockCaregiverMode();
  });
});

describe('version 1 data without the optional fields', () => {
  it('opens a trip with defaults', async () => {
    const { trips } = await openFixture(minimalFixture);
    expect(trips.store.getState().trips).toMatchObject([
      {
        ...minimalFixture['trip:trip-1'].data,
        outboundTripId: null,
        arrivalInstruction: '',
        arrivalPhotoFile: null,
        packingList: [],
      },
    ]);
  });

  it('opens the settings with an empty driver note', async () => {
    const { settings } = await openFixture(minimalFixture);
    expect(settings.store.getState()).toMatchObject({
      ...minimalFixture['settings:current'].data,
      driverCardNote: '',
    });
  });
});

it('opens a stored trip whose name exceeds the form limit', async () => {
  const name = 'n'.repeat(200);
  const { trips } = await openFixture({
    'trip:trip-2': { version: 1, data: { ...fixture['trip:trip-2'].data, name } },
  });
  expect(trips.store.getState().trips[0].name).toBe(name);
});
