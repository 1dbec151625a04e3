import { ImageManipulator } from 'expo-image-manipulator';

import { createDevicePhotoStore } from '../../src/services/devicePhotoStore';
import { contentsByUri, resetFileSystem } from '../fakes/fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../fakes/fakeFileSystem'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///cache/Camera/source.jpg';
const store = createDevicePhotoStore();

function mockSourcePhoto({ width = 4000, height = 3000, uri = SOURCE_URI } = {}) {
  contentsByUri.set(uri, 'pixels and EXIF');
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => {
      contentsByUri.set('file:///cache/encoded.jpg', 'pixels');
      return { uri: 'file:///cache/encoded.jpg' };
    }),
  };
  const context = { resize: jest.fn().mockReturnThis(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

beforeEach(resetFileSystem);

it('stores the re-encoded photo in the documents directory, under the returned name', async () => {
  mockSourcePhoto();
  const fileName = await store.savePhoto(SOURCE_URI);
  expect(store.getPhotoUri(fileName)).toBe('file:///documents/photos/encoded.jpg');
  expect(contentsByUri.get(store.getPhotoUri(fileName))).toBe('pixels');
});

it.each([
  [4000, 3000, 1280],
  [3000, 4000, 960],
  [640, 480, 640],
])('resizes a %i x %i photo to width %i', async (width, height, expectedWidth) => {
  const { context } = mockSourcePhoto({ width, height });
  await store.savePhoto(SOURCE_URI);
  expect(context.resize).toHaveBeenCalledWith({ width: expectedWidth });
});

it('deletes the cached source with its EXIF data', async () => {
  mockSourcePhoto();
  await store.savePhoto(SOURCE_URI);
  expect(contentsByUri.has(SOURCE_URI)).toBe(false);
});

it('keeps a source outside the cache', async () => {
  const uri = 'file:///library/source.jpg';
  mockSourcePhoto({ uri });
  await store.savePhoto(uri);
  expect(contentsByUri.has(uri)).toBe(true);
});

it('keeps the source when encoding fails', async () => {
  mockSourcePhoto().image.saveAsync.mockRejectedValue(new Error('Disk full'));
  await expect(store.savePhoto(SOURCE_URI)).rejects.toThrow('Disk full');
  expect(contentsByUri.has(SOURCE_URI)).toBe(true);
});

it('lists no photos before the directory exists', async () => {
  expect(await store.listPhotos()).toEqual([]);
});

it('lists a saved photo by file name', async () => {
  mockSourcePhoto();
  const fileName = await store.savePhoto(SOURCE_URI);
  expect(await store.listPhotos()).toEqual([fileName]);
});

it('deletes a photo', async () => {
  mockSourcePhoto();
  await store.deletePhoto(await store.savePhoto(SOURCE_URI));
  expect(await store.listPhotos()).toEqual([]);
});

it('accepts the deletion of a missing photo', async () => {
  await expect(store.deletePhoto('missing.jpg')).resolves.toBeUndefined();
});
