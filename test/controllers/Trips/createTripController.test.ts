import { buildCheckpointDraft, buildTripDraft } from '../../builders/records';
import { START_MS } from '../../builders/startTime';
import { startDataControllers } from '../../harness/dataControllers';

let services;
let trips;

beforeEach(async () => {
  jest.useFakeTimers({ now: START_MS });
  ({ services, trips } = await startDataControllers());
});
afterEach(() => jest.useRealTimers());

const saveTrip = (overrides) => trips.saveTrip(buildTripDraft(overrides));
const savePhoto = () => services.photoStore.savePhoto('file:///cache/a.jpg');
const loadTripsAfterRestart = async () => (await startDataControllers(services)).trips.store.getState().trips;
const getNames = (tripList) => tripList.map(({ name }) => name);

describe('saveTrip', () => {
  it('persists a trip with its checkpoints in order', async () => {
    const trip = await saveTrip({
      checkpoints: [buildCheckpointDraft({ id: 'b' }), buildCheckpointDraft({ id: 'a' })],
    });
    expect(trip.checkpoints).toMatchObject([
      { id: 'b', order: 0 },
      { id: 'a', order: 1 },
    ]);
    expect(await loadTripsAfterRestart()).toEqual([trip]);
  });

  it('writes the trip and its checkpoints in one call', async () => {
    const { id } = await saveTrip({ checkpoints: [buildCheckpointDraft({ id: 'a' })] });
    expect(services.storage.writes).toEqual([[`trip:${id}`, `checkpoint:${id}:a`]]);
  });

  it.each([
    ['keeps createdAt', { createdAt: '2026-10-05T17:00:00.000Z' }],
    ['advances updatedAt', { updatedAt: '2026-10-06T09:00:00.000Z' }],
  ])('%s on an edit', async (_name, expected) => {
    const trip = await saveTrip();
    jest.setSystemTime(new Date('2026-10-06T09:00:00Z'));
    await trips.saveTrip({ ...trip, name: 'Pool' });
    expect(trips.store.getState().trips).toMatchObject([{ name: 'Pool', ...expected }]);
  });

  it('removes the record of a deleted checkpoint', async () => {
    const trip = await saveTrip({ checkpoints: [buildCheckpointDraft()] });
    await trips.saveTrip({ ...trip, checkpoints: [] });
    expect([...services.storage.items.keys()]).toEqual([`trip:${trip.id}`]);
  });

  it('keeps checkpoints with the same id in two trips apart', async () => {
    await saveTrip({ checkpoints: [buildCheckpointDraft({ id: 'a', side: 'left' })] });
    await saveTrip({ checkpoints: [buildCheckpointDraft({ id: 'a', side: 'right' })] });
    expect((await loadTripsAfterRestart()).map((trip) => trip.checkpoints[0].side)).toEqual([
      'left',
      'right',
    ]);
  });

  it('keeps its state when the write fails', async () => {
    services.storage.shouldFailWrites = true;
    await expect(saveTrip()).rejects.toThrow('write failed');
    expect(trips.store.getState().trips).toEqual([]);
  });

  it('trims typed text', async () => {
    const trip = await saveTrip({
      name: ' Pool ',
      arrivalInstruction: 'Blue door\n',
      packingList: [' Towel'],
      checkpoints: [buildCheckpointDraft({ description: ' Tower ' })],
    });
    expect(trip).toMatchObject({
      name: 'Pool',
      arrivalInstruction: 'Blue door',
      packingList: ['Towel'],
      checkpoints: [{ description: 'Tower' }],
    });
  });

  it.each([
    ['a blank name', { name: '  ' }, 'Give the trip a name'],
    ['a long name', { name: 'n'.repeat(41) }, '40 characters'],
    ['a long arrival instruction', { arrivalInstruction: 'n'.repeat(81) }, '80 characters'],
    ['a blank packing item', { packingList: [' '] }, 'something to bring'],
    ['a long packing list', { packingList: Array(9).fill('Keys') }, 'up to 8'],
    ['a blank description', { checkpoints: [buildCheckpointDraft({ description: '' })] }, 'Describe'],
    ['a small radius', { checkpoints: [buildCheckpointDraft({ radiusM: 29 })] }, 'radiusM'],
    ['a position that could not be read back', { checkpoints: [buildCheckpointDraft({ lat: NaN })] }, 'lat'],
  ])('rejects %s', async (_name, overrides, message) => {
    await expect(saveTrip(overrides)).rejects.toThrow(message);
  });
});

describe('order', () => {
  it('is the order of creation, even if the clock is set back', async () => {
    await saveTrip({ name: 'First' });
    jest.setSystemTime(new Date('2026-10-01T00:00:00Z'));
    await saveTrip({ name: 'Second' });
    expect(getNames(await loadTripsAfterRestart())).toEqual(['First', 'Second']);
  });

  it('puts a return trip directly after its outbound trip', async () => {
    const outbound = await saveTrip({ name: 'Library' });
    await saveTrip({ name: 'Pool' });
    await saveTrip({ name: 'Home', outboundTripId: outbound.id });
    expect(getNames(trips.store.getState().trips)).toEqual(['Library', 'Home', 'Pool']);
  });
});

describe('deleteTrip', () => {
  it('removes the trip and its checkpoints', async () => {
    const { id } = await saveTrip({ checkpoints: [buildCheckpointDraft()] });
    await trips.deleteTrip(id);
    expect(services.storage.items.size).toBe(0);
  });

  it('makes the return trip an ordinary trip', async () => {
    const { id } = await saveTrip();
    await saveTrip({ name: 'Home', outboundTripId: id });
    await trips.deleteTrip(id);
    expect(await loadTripsAfterRestart()).toMatchObject([{ name: 'Home', outboundTripId: null }]);
  });

  it('keeps its state when the removal fails', async () => {
    const trip = await saveTrip();
    services.storage.shouldFailRemovals = true;
    await expect(trips.deleteTrip(trip.id)).rejects.toThrow('removal failed');
    expect(trips.store.getState().trips).toEqual([trip]);
  });
});

describe('photos', () => {
  it('deletes every photo of a deleted trip', async () => {
    const { id } = await saveTrip({
      destinationPhotoFile: await savePhoto(),
      boardStopPhotoFile: await savePhoto(),
      alightStopPhotoFile: await savePhoto(),
      arrivalPhotoFile: await savePhoto(),
      checkpoints: [buildCheckpointDraft({ photoFile: await savePhoto() })],
    });
    await trips.deleteTrip(id);
    expect(await services.photoStore.listPhotos()).toEqual([]);
  });

  it('deletes a replaced photo', async () => {
    const trip = await saveTrip({ destinationPhotoFile: await savePhoto() });
    const newFile = await savePhoto();
    await trips.saveTrip({ ...trip, destinationPhotoFile: newFile });
    expect(await services.photoStore.listPhotos()).toEqual([newFile]);
  });

  it('keeps a photo that the return trip shares', async () => {
    const photoFile = await savePhoto();
    const { id } = await saveTrip({ boardStopPhotoFile: photoFile });
    await saveTrip({ outboundTripId: id, alightStopPhotoFile: photoFile });
    await trips.deleteTrip(id);
    expect(await services.photoStore.listPhotos()).toEqual([photoFile]);
  });

  it('keeps the photo of an unsaved draft', async () => {
    const trip = await saveTrip();
    const draftFile = await savePhoto();
    await trips.saveTrip(trip);
    expect(await services.photoStore.listPhotos()).toEqual([draftFile]);
  });

  it('deletes the trip when its photo cannot be deleted', async () => {
    const { id } = await saveTrip({ destinationPhotoFile: await savePhoto() });
    services.photoStore.shouldFail = true;
    await trips.deleteTrip(id);
    expect(trips.store.getState().trips).toEqual([]);
  });
});
