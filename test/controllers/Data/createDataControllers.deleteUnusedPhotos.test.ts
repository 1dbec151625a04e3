import { buildHelperDraft, buildTripDraft } from '../../builders/records';
import { startDataControllers } from '../../harness/dataControllers';

async function startControllersWithPhoto() {
  const app = await startDataControllers();
  return { ...app, photoFile: await app.services.photoStore.savePhoto('file:///cache/a.jpg') };
}

it('deletes a photo that no record names', async () => {
  const { services, data } = await startControllersWithPhoto();
  await data.deleteUnusedPhotos();
  expect(await services.photoStore.listPhotos()).toEqual([]);
});

it("keeps a helper's photo", async () => {
  const { services, data, helpers, photoFile } = await startControllersWithPhoto();
  await helpers.saveHelper(buildHelperDraft({ photoFile }));
  await data.deleteUnusedPhotos();
  expect(await services.photoStore.listPhotos()).toEqual([photoFile]);
});

it.each(['quarantine:trip:a:0', 'activeRideSetup:current'])('keeps a photo named at %s', async (key) => {
  const { services, data, photoFile } = await startControllersWithPhoto();
  services.storage.items.set(key, `{"photoFile":"${photoFile}`);
  await data.deleteUnusedPhotos();
  expect(await services.photoStore.listPhotos()).toEqual([photoFile]);
});

it('keeps the photo of a save in progress', async () => {
  const { services, data, trips, photoFile } = await startControllersWithPhoto();
  await Promise.all([
    trips.saveTrip(buildTripDraft({ arrivalPhotoFile: photoFile })),
    data.deleteUnusedPhotos(),
  ]);
  expect(await services.photoStore.listPhotos()).toEqual([photoFile]);
});

it('keeps a photo taken during the cleanup', async () => {
  const { services, data } = await startControllersWithPhoto();
  const cleanup = data.deleteUnusedPhotos();
  const newFile = await services.photoStore.savePhoto('file:///cache/b.jpg');
  await cleanup;
  expect(await services.photoStore.listPhotos()).toEqual([newFile]);
});

it('deletes nothing when storage cannot be read', async () => {
  const { services, data, photoFile } = await startControllersWithPhoto();
  services.storage.shouldFailReads = true;
  await data.deleteUnusedPhotos();
  expect(await services.photoStore.listPhotos()).toEqual([photoFile]);
});

it('resolves when the photos cannot be listed', async () => {
  const { services, data } = await startControllersWithPhoto();
  services.photoStore.shouldFail = true;
  await expect(data.deleteUnusedPhotos()).resolves.toBeUndefined();
});
